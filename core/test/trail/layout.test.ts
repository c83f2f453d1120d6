import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { LOOKS } from "../../src";
import {
  boxesMeet,
  cameraOn,
  contourLines,
  discMeetsBox,
  endOf,
  frameStrip,
  frameTrail,
  heightBelow,
  replayScenes,
  sceneAt,
  sceneCount,
  sceneHolding,
  sceneIndexAt,
  sceneryOn,
  siteBox,
  sitesOf,
  standAt,
  standOnTrail,
  stripCourse,
  trailHeight,
  treatSpot,
  walkerBox,
  windingCourse,
  wordsBox,
} from "../../src/trail";
import { isInside, placesOn, RUNS, scenes, squareAround, ways } from "./samples";

const straight = (stones: number) => ({ destination: stones, length: stones });

describe("scenes", () => {
  it("share out every stone once, with a landmark at every tenth and one destination", () => {
    fc.assert(
      fc.property(ways, (way) => {
        const all = Array.from({ length: sceneCount(way) }, (_, n) => sceneAt(way, n));
        expect([0, ...all.map(endOf)]).toEqual([...all.map(({ before }) => before), way.length]);
        expect(all.filter((scene) => scene.hasDestination).map(endOf)).toEqual([way.destination]);
        expect(all.filter((scene) => scene.hasLandmark).map(endOf)).toEqual(
          Array.from({ length: Math.floor(way.length / 10) }, (_, n) => (n + 1) * 10),
        );
      }),
      { ...RUNS, numRuns: 100 },
    );
  });

  it("find the scene that holds any stone", () => {
    fc.assert(
      fc.property(scenes, ({ place, course: { scene } }) => {
        fc.pre(place > 0);
        expect(place).toBeGreaterThan(scene.before);
        expect(place).toBeLessThanOrEqual(endOf(scene));
      }),
      RUNS,
    );
  });

  it("replay a finished trail from its start to its destination, in four at most", () => {
    const ends = (destination, length = destination) =>
      replayScenes({ destination, length }).map(endOf);
    expect([ends(0), ends(7), ends(23, 40), ends(900)]).toEqual([
      [0],
      [7],
      [10, 20, 23],
      [10, 310, 600, 900],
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

  it("keeps landmarks and the walker in bounds, landmarks off every stone and the walker off the next", () => {
    fc.assert(
      fc.property(scenes, ({ course }) => {
        const sites = sitesOf(course).map(siteBox);
        const walkers = placesOn(course).map((place) => walkerBox(course, place));
        expect([...sites, ...walkers].filter((box) => !isInside(box, course))).toEqual([]);
        const isHidden = (stone, n) =>
          [...sites, walkers[n]].some((box) => discMeetsBox(stone, box));
        expect(course.stones.filter(isHidden)).toEqual([]);
      }),
      RUNS,
    );
  });

  it("keeps a stretch's scenery off the path, the stones and other scenery", () => {
    fc.assert(
      fc.property(scenes, ({ frame, course }) => {
        fc.pre(course.scene.count === 10);
        const boxes = sceneryOn(frame.seed, course).map(({ box }) => box);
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

  it("fits up to five stones on the smallest phone without scrolling", () => {
    fc.assert(
      fc.property(fc.string(), fc.integer({ min: 0, max: 5 }), (seed, stones) => {
        const frame = frameTrail(seed, straight(stones), { width: 320, height: 366 });
        expect(trailHeight(frame) * frame.scale).toBeCloseTo(366);
      }),
      RUNS,
    );
  });

  it("stacks scenes without a gap, and opens with the walker in view among a few of them", () => {
    fc.assert(
      fc.property(scenes, ({ frame, place, course: { scene, height } }) => {
        expect(heightBelow(frame, scene.index) + height).toBeCloseTo(
          scene.isLast ? trailHeight(frame) : heightBelow(frame, scene.index + 1),
        );
        const top = cameraOn(frame, place);
        const { y } = standOnTrail(frame, place);
        expect(y).toBeGreaterThan(top + 70);
        expect(y).toBeLessThan(top + frame.height - 40);
        expect(sceneIndexAt(frame, y)).toBe(scene.index);
        expect(
          sceneIndexAt(frame, top) - sceneIndexAt(frame, top + frame.height),
        ).toBeLessThanOrEqual(3);
      }),
      RUNS,
    );
  });

  it("shows the same place on a small and a large phone, and another for another goal", () => {
    const scenery = (seed: string, width: number, height: number) =>
      sceneryOn(seed, windingCourse(frameTrail(seed, straight(900), { width, height }), 41));
    expect(scenery("swim", 320, 330)).toEqual(scenery("swim", 430, 620));
    expect(scenery("swim", 390, 560)).not.toEqual(scenery("read", 390, 560));
  });
});

describe("the small trail", () => {
  const strips = fc
    .tuple(
      scenes,
      fc.integer({ min: 260, max: 640 }),
      fc.constantFrom(88, 108, 128),
      fc.constantFrom(...LOOKS),
    )
    .map(([{ frame, place }, width, height, look]) =>
      stripCourse(sceneHolding(frame, place), frameStrip({ width, height }), look),
    );

  it("moves the walker forward with every tick, and holds its stones, landmark and treat", () => {
    fc.assert(
      fc.property(strips, (course) => {
        const seenAt = placesOn(course).map((place) => standAt(course, place).x);
        expect(seenAt.filter((x, n) => x < (seenAt[n - 1] ?? 0) + 20)).toEqual([]);
        const [site] = sitesOf(course);
        const boxes = [...course.stones, treatSpot(course, site)].map(squareAround);
        expect(boxes.filter((box) => !isInside(box, course))).toEqual([]);
      }),
      RUNS,
    );
  });

  it("always has room for its words", () => {
    fc.assert(
      fc.property(strips, (course) => {
        const widths = placesOn(course).map((place) => wordsBox(course, place).width);
        expect(Math.min(...widths)).toBeGreaterThan(100);
      }),
      RUNS,
    );
  });
});

it("draws a cone's contours as one ring at each level's radius", () => {
  const survey = { origin: { x: -60, y: -60 }, cell: 6, columns: 21, rows: 21 };
  const rings = contourLines((x, y) => 5 - Math.hypot(x, y) / 10, survey, [1, 3, 6]);
  const radii = rings.map((lines) =>
    lines.map((line) => [...new Set(line.map(({ x, y }) => Math.round(Math.hypot(x, y))))]),
  );
  expect(radii).toEqual([[[40]], [[20]], []]);
});
