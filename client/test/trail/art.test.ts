import { LOOKS } from "@family-trail/core";
import {
  frameTrail,
  LANDMARK_KINDS,
  SCENERIES,
  stripCourse,
  windingCourse,
} from "@family-trail/core/trail";
import { atHour } from "@/components/trail/art/drawing";
import { scenePicture, stripPicture } from "@/components/trail/art/looks";
import words from "@/src/i18n/locales/en/trail.json";

const subjectOf = (scenery, look) => ({
  goalId: "goal",
  seed: "goal",
  scenery,
  look,
  color: "#c2410c",
});
const courseOf = (destination, index) =>
  windingCourse(
    frameTrail("goal", { destination, length: 50 }, { width: 390, height: 560 }),
    index,
  );

it.each(Object.keys(SCENERIES))(
  "draws %s in both looks with valid outlines and few nodes, day and night",
  (scenery) => {
    for (const look of LOOKS) {
      for (let index = 0; index < 6; index++) {
        const course = courseOf(43, index);
        const strip = stripCourse(course.scene, { width: 350, height: 88 }, look);
        const subject = subjectOf(scenery, look);
        for (const [picture, most] of [
          [scenePicture(subject, course), 130],
          [stripPicture(subject, strip), 70],
        ]) {
          const drawing = picture.landscape.flatMap((paint) => paint());
          for (const coats of [atHour(drawing, false), atHour(drawing, true)]) {
            expect(coats.length).toBeLessThan(most);
            expect(
              coats.filter(
                ({ outline, colour }) =>
                  !/^M[-\d. MLQCZ]+$/.test(outline) || !/^#[\da-f]{6}$/.test(colour),
              ),
            ).toEqual([]);
          }
        }
      }
    }
  },
);

it("makes a scene once, also when the destination moves elsewhere", () => {
  const [before, after] = [43, 47].map((end) =>
    scenePicture(subjectOf("money", "storybook"), courseOf(end, 1)),
  );
  expect(after).toBe(before);
  expect(after.landscape[0]()).toBe(before.landscape[0]());
});

it("names every landmark, and gives each scenery its own destination and home", () => {
  expect(Object.keys(words.landmarks).sort()).toEqual([...LANDMARK_KINDS].sort());
  const all = Object.values(SCENERIES);
  expect(new Set(all.map(({ destination }) => destination)).size).toBe(10);
  expect(new Set(all.map(({ lands }) => lands[0])).size).toBe(10);
});
