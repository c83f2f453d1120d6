import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  cameraOn,
  type Course,
  discMeetsBox,
  boxesMeet,
  frameTrail,
  hangBanners,
  isAtLandmark,
  landmarkAhead,
  landmarkBox,
  placeFlags,
  scatterScenery,
  stretchAt,
  stretchCount,
  stretchesNear,
  stretchHolding,
  stripCourse,
  stripPan,
  walkerAt,
  walkerOnTrail,
  windingCourse,
} from "../../src/trail";

const RUNS = { seed: 4, numRuns: 300 };
const totals = fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 0, max: 20_000 }));
const share = fc.integer({ min: 0, max: 1000 }).map((n) => n / 1000);
const views = fc.record({
  width: fc.oneof(fc.constantFrom(320, 390), fc.integer({ min: 320, max: 1366 })),
  height: fc.oneof(fc.constant(320), fc.integer({ min: 320, max: 1100 })),
});
const scenes = fc.tuple(fc.string(), totals, views, share).map(([seed, total, view, along]) => {
  const frame = frameTrail(seed, total, view);
  const done = Math.round(total * along);
  return { frame, view, done, course: windingCourse(frame, stretchHolding(total, done).index) };
});

const placesOn = ({ stretch }: Course) =>
  Array.from({ length: stretch.count + 1 }, (_, n) => stretch.before + n);
const squareAround = ({ x, y, radius }) => ({
  x: x - radius,
  y: y - radius,
  width: radius * 2,
  height: radius * 2,
});
const isInside = (box, { width, height }) =>
  box.x >= 0 && box.y >= 0 && box.x + box.width <= width && box.y + box.height <= height;

function hidesNextStone(course: Course) {
  return course.stones.some((next) => {
    const head = walkerAt(course, next.place - 1);
    return Math.hypot(head.x - next.x, head.y - next.y) < head.radius + next.radius;
  });
}

describe("stretches", () => {
  it("share out every stone once, evenly and about ten at a time", () => {
    fc.assert(
      fc.property(totals, (total) => {
        const all = Array.from({ length: stretchCount(total) }, (_, n) => stretchAt(total, n));
        const counts = all.map(({ count }) => count);
        expect(
          all.every(({ before, count }, n) => before + count === (all[n + 1]?.before ?? total)),
        ).toBe(true);
        expect(all[0].before).toBe(0);
        expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
        expect(Math.max(...counts)).toBeLessThanOrEqual(12);
        expect(Math.min(...counts)).toBeGreaterThanOrEqual(Math.min(total, 6));
      }),
      RUNS,
    );
  });

  it("find the stretch that holds any stone", () => {
    fc.assert(
      fc.property(totals, share, (total, along) => {
        const place = Math.ceil(total * along);
        fc.pre(place > 0);
        const { before, count } = stretchHolding(total, place);
        expect(place).toBeGreaterThan(before);
        expect(place).toBeLessThanOrEqual(before + count);
      }),
      RUNS,
    );
  });

  it("count the stones to the next landmark", () => {
    expect(landmarkAhead(30, 7)).toMatchObject({ remaining: 3, stretch: { index: 0 } });
    expect(landmarkAhead(30, 10)).toMatchObject({ remaining: 10, stretch: { index: 1 } });
    expect([0, 9, 10, 11, 30].map((done) => isAtLandmark(30, done))).toEqual([
      false,
      false,
      true,
      false,
      true,
    ]);
  });
});

describe("the full trail", () => {
  it("has one numbered stone per tick, each 44 points wide, in bounds and clear of the others", () => {
    fc.assert(
      fc.property(scenes, ({ frame, view, course }) => {
        const targets = course.stones.map(squareAround);
        expect(course.stones.map(({ place }) => place)).toEqual(placesOn(course).slice(1));
        expect(course.width * frame.scale).toBeCloseTo(view.width);
        targets.forEach((target, n) => {
          expect(target.width * frame.scale).toBeGreaterThanOrEqual(44);
          expect(isInside(target, course)).toBe(true);
          expect(targets.slice(n + 1).filter((other) => boxesMeet(target, other))).toEqual([]);
        });
      }),
      RUNS,
    );
  });

  it("keeps the landmark and the walker in bounds, and the walker off the next stone", () => {
    fc.assert(
      fc.property(scenes, ({ course }) => {
        expect(isInside(landmarkBox(course), course)).toBe(true);
        expect(
          placesOn(course).every((at) => isInside(squareAround(walkerAt(course, at)), course)),
        ).toBe(true);
        expect(hidesNextStone(course)).toBe(false);
      }),
      RUNS,
    );
  });

  it("keeps scenery off the path, the stones and other scenery", () => {
    fc.assert(
      fc.property(scenes, ({ frame, course }) => {
        const boxes = scatterScenery(frame.seed, course).map(({ box }) => box);
        // Halfway points too, since the path runs on between the route's points.
        const halfway = course.route.slice(1).map((to, n) => {
          const from = course.route[n];
          return {
            x: (from.x + to.x) / 2,
            y: (from.y + to.y) / 2,
            radius: Math.min(from.radius, to.radius),
          };
        });
        const path = [...course.route, ...halfway, ...course.stones];
        expect(boxes.length).toBeGreaterThan(10);
        expect(boxes.filter((box) => path.some((disc) => discMeetsBox(disc, box)))).toEqual([]);
        expect(boxes.filter((box, n) => boxes.slice(n + 1).some((b) => boxesMeet(box, b)))).toEqual(
          [],
        );
      }),
      { ...RUNS, numRuns: 100 },
    );
  });

  it("fits up to five stones without scrolling", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 5 }), views, (total, view) => {
        const { height, scale } = frameTrail("goal", total, view);
        expect(stretchCount(total) * height * scale).toBeCloseTo(view.height);
      }),
      RUNS,
    );
  });

  it("opens with the walker in view, and needs only a few stretches there", () => {
    fc.assert(
      fc.property(scenes, ({ frame, view, done }) => {
        const viewHeight = view.height / frame.scale;
        const top = cameraOn(frame, viewHeight, done);
        const { y } = walkerOnTrail(frame, done);
        expect(y).toBeGreaterThan(top + 20);
        expect(y).toBeLessThan(top + viewHeight - 20);
        const { from, to } = stretchesNear(frame, top, viewHeight, 0);
        expect(to - from).toBeLessThanOrEqual(3);
      }),
      RUNS,
    );
  });

  it("shows the same place on a small and a large phone, and another for another goal", () => {
    const scenery = (seed: string, width: number, height: number) =>
      scatterScenery(seed, windingCourse(frameTrail(seed, 900, { width, height }), 41)).map(
        ({ kind, x, y }) => [kind, x.toFixed(3), y.toFixed(3)],
      );
    expect(scenery("swim", 320, 330)).toEqual(scenery("swim", 430, 620));
    expect(scenery("swim", 390, 560)).not.toEqual(scenery("read", 390, 560));
  });

  it("flies a flag clear of a walker who has just passed it", () => {
    for (const seed of "abcdefgh") {
      const course = windingCourse(frameTrail(seed, 30, { width: 390, height: 570 }), 0);
      for (let place = 1; place < 10; place++) {
        const { banners } = hangBanners(
          course,
          [{ stepId: "float", place, planted: true }],
          place + 1,
        );
        const covering = banners.filter((banner) =>
          discMeetsBox(walkerAt(course, place + 1), banner),
        );
        expect(covering, `${seed} ${place}`).toEqual([]);
      }
    }
  });

  it("flies every flag inside the picture, with no name over a stone or another name", () => {
    fc.assert(
      fc.property(scenes, ({ course }) => {
        const flags = course.stones.map(({ place }) => ({
          stepId: `${place}`,
          place,
          planted: false,
        }));
        const { banners, pennants } = hangBanners(course, flags, course.stretch.before);
        expect(banners.length + pennants.length).toBe(flags.length);
        for (const banner of banners) {
          expect(course.stones.filter((stone) => discMeetsBox(stone, banner))).toEqual([]);
          expect(banners.filter((other) => boxesMeet(other, banner))).toEqual([banner]);
        }
        expect(banners.filter((banner) => !isInside(banner, course))).toEqual([]);
      }),
      RUNS,
    );
  });

  it("finds room for the name of nearly every lone flag", () => {
    const hung = fc
      .sample(scenes, RUNS)
      .flatMap(({ course, done }) =>
        course.stones.map(({ place }) =>
          hangBanners(course, [{ stepId: "float", place, planted: false }], done),
        ),
      );
    expect(hung.filter(({ banners }) => banners.length === 1).length / hung.length).toBeGreaterThan(
      0.95,
    );
  });
});

describe("the low card", () => {
  it("moves the walker forward with every tick, and keeps it and the next stone in view", () => {
    fc.assert(
      fc.property(
        totals,
        share,
        fc.integer({ min: 340, max: 1100 }),
        fc.constantFrom(146, 165),
        (total, along, width, height) => {
          const { index } = stretchHolding(total, Math.round(total * along));
          const course = stripCourse("goal", total, index, { width, height });
          const seenAt = placesOn(course).map(
            (at) => walkerAt(course, at).x - stripPan(course, width, at),
          );
          seenAt.forEach((x, n) => {
            expect(x).toBeGreaterThan(n === 0 ? 22 : seenAt[n - 1] + 12);
            const next = course.stones[n];
            if (next)
              expect(next.x + next.radius - stripPan(course, width, next.place - 1)).toBeLessThan(
                width,
              );
          });
          expect(hidesNextStone(course)).toBe(false);
        },
      ),
      RUNS,
    );
  });
});

describe("waiting flags", () => {
  it("stand ahead of the walker, in order, each on a stone of its own", () => {
    fc.assert(
      fc.property(totals, share, fc.integer({ min: 1, max: 12 }), (total, along, wanted) => {
        const done = Math.floor(total * along);
        const waiting = Array.from({ length: Math.min(wanted, total - done) }, (_, n) => ({
          stepId: `${n}`,
          earnedAt: null,
        }));
        const places = placeFlags(waiting, done, total).map(({ place }) => place);
        expect(places.every((place, n) => place > (places[n - 1] ?? done) && place <= total)).toBe(
          true,
        );
      }),
      RUNS,
    );
  });
});
