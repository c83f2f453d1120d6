import fc from "fast-check";
import { expect, it } from "vitest";
import { allTemplates } from "../../src/templates";
import {
  boxesMeet,
  discMeetsBox,
  hangBanners,
  placeFlags,
  sitesOf,
  treatSpot,
  walkerBox,
} from "../../src/trail";
import { isInside, RUNS, scenes, squareAround } from "./samples";

const READY_MADE = allTemplates()
  .flatMap(({ steps }) => steps.filter((step) => step.milestone))
  .map(({ title }) => title);
const titles = fc.oneof(
  fc.constantFrom(...READY_MADE),
  fc.string({ unit: "grapheme", minLength: 1, maxLength: 80 }),
);

it("shows every flag, with no label over another, over a stone or over the walker", () => {
  const placed = fc.array(fc.tuple(fc.nat(9), titles, fc.boolean()), { maxLength: 12 });
  fc.assert(
    fc.property(scenes, placed, ({ course, place }, chosen) => {
      const flags = chosen.flatMap(([at, title, planted], n) =>
        course.stones[at] ? { stepId: `${n}`, place: course.stones[at].place, title, planted } : [],
      );
      const { banners, pennants } = hangBanners(course, flags, place);
      expect(banners.length + pennants.length).toBe(flags.length);
      const labels = [
        ...banners,
        ...sitesOf(course).map((site) => squareAround(treatSpot(course, site))),
      ];
      for (const label of labels) {
        expect(isInside(label, course)).toBe(true);
        expect(labels.filter((other) => boxesMeet(other, label))).toEqual([label]);
        expect(course.stones.filter((stone) => discMeetsBox(stone, label))).toEqual([]);
      }
      expect(banners.filter((banner) => boxesMeet(banner, walkerBox(course, place)))).toEqual([]);
    }),
    RUNS,
  );
});

it("finds room for the whole name of nearly every ready-made milestone", () => {
  const hung = fc.sample(scenes, RUNS).flatMap(({ course, place: walkerAt }, n) =>
    course.stones.map(({ place }) => {
      const title = READY_MADE[(n + place) % READY_MADE.length];
      return hangBanners(course, [{ stepId: "float", place, planted: false, title }], walkerAt);
    }),
  );
  expect(hung.filter(({ banners }) => banners.length === 1).length / hung.length).toBeGreaterThan(
    0.95,
  );
});

it("stands waiting flags ahead of the walker, in order, each on a stone of its own", () => {
  fc.assert(
    fc.property(
      fc.nat(900),
      fc.nat(900),
      fc.integer({ min: 1, max: 12 }),
      (done, ahead, wanted) => {
        const waiting = Array.from({ length: Math.min(wanted, ahead) }, (_, n) => ({
          stepId: `${n}`,
          earnedAt: null,
        }));
        const places = placeFlags(waiting, done, done + ahead).map(({ place }) => place);
        expect(
          places.filter((place, n) => place <= (places[n - 1] ?? done) || place > done + ahead),
        ).toEqual([]);
      },
    ),
    RUNS,
  );
});
