import fc from "fast-check";
import { expect, it } from "vitest";
import {
  type ChangeDraft,
  dayList,
  type FamilyData,
  goalProgress,
  shiftDay,
  stepDraft,
  tickDraft,
} from "../../src";
import {
  endOf,
  frameTrail,
  marksOn,
  sceneCount,
  sceneHolding,
  sceneryOn,
  standOnTrail,
  storyOf,
  windingCourse,
} from "../../src/trail";
import { keepsakesOfGoal } from "../../src/album";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "../support";
import { familyActions, playActions } from "../support/randomFamily";

const frameOf = (data: FamilyData) =>
  frameTrail(GOAL, storyOf(data, GOAL).way, { width: 390, height: 570 });

function coursesOf(data: FamilyData) {
  const frame = frameOf(data);
  return Array.from({ length: sceneCount(frame) }, (_, index) => windingCourse(frame, index));
}

const facesOf = (data: FamilyData) =>
  coursesOf(data).flatMap(({ scene }) => marksOn(data, GOAL, scene).faces);

it("lays exactly one more stone for each new completion, and moves the walker on to it", () => {
  fc.assert(
    fc.property(familyActions, (actions) => {
      const family = playActions(actions);
      for (let days = 0; days < 4; days++) {
        for (const row of dayList(family.data, family.today).filter(({ tick }) => !tick)) {
          const before = facesOf(family.data);
          const after = facesOf(family.do(tickDraft(row, family.today)).data);
          expect(after).toEqual([...before, expect.objectContaining({ day: family.today })]);
          const [from, to] = [before, after].map(({ length }) =>
            standOnTrail(frameOf(family.data), length),
          );
          expect(to.y).toBeLessThan(from.y);
        }
        expect(facesOf(family.data)).toHaveLength(goalProgress(family.data, GOAL).stones);
        family.today = shiftDay(family.today, 1);
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});

/** Every stone, landmark and piece of scenery up to the walker, by its place in its stretch. */
function walkedPart(data: FamilyData) {
  const { ticks, way } = storyOf(data, GOAL);
  const walkerIn = sceneHolding(way, ticks.length);
  const courses = coursesOf(data).slice(0, walkerIn.index + 1);
  const { stones, top } = courses[walkerIn.index];
  const walkerY = stones[ticks.length - walkerIn.before - 1].y + top;
  const things = courses.flatMap((course) => {
    const { scene, landmark } = course;
    const at = ({ x, y }) => `${scene.stretch} ${x.toFixed(2)} ${(y + course.top).toFixed(2)}`;
    const isBehind = ({ y }) => scene.stretch < walkerIn.stretch || y + course.top >= walkerY;
    return [
      ...marksOn(data, GOAL, scene).faces.map(
        (face, n) => `${at(course.stones[n])} ${JSON.stringify(face)}`,
      ),
      ...sceneryOn(GOAL, course)
        .filter(isBehind)
        .map((spot) => `${at(spot)} ${spot.kind} ${spot.pick}`),
      ...(landmark && endOf(scene) <= ticks.length
        ? [`${at(landmark)} landmark ${landmark.size}`]
        : []),
    ];
  });
  // The castle is this goal's destination, which follows the plan.
  const landmarks = keepsakesOfGoal(data, data.goals[GOAL]).filter(({ kind }) => kind !== "castle");
  return { things: [...new Set(things)].sort(), landmarks };
}

const STEPS = ["Kick", "Paddle", "Splash"];
const stepId = fc.constantFrom(...STEPS.map(idOf));
const count = fc.integer({ min: 1, max: 20 });
const ownerId = fc.constantFrom(KID, TEEN, ORGANIZER, GUARDIAN);
const planEdits: fc.Arbitrary<ChangeDraft> = fc.oneof(
  fc.record({ type: fc.constant("step.delete" as const), stepId, deleted: fc.boolean() }),
  fc.record({
    type: fc.constant("step.edit" as const),
    stepId,
    fields: fc.constant({}),
    plan: fc.record(
      { targetCount: count, ownerId, keepGoing: fc.boolean() },
      { requiredKeys: ["targetCount"] },
    ),
  }),
  fc.record({
    type: fc.constant("goal.finish" as const),
    goalId: fc.constant(GOAL),
    finished: fc.boolean(),
  }),
  fc
    .record({ targetCount: count, ownerId })
    .map((plan) =>
      stepDraft(
        { stepId: idOf(`new${plan.targetCount}x`), goalId: GOAL },
        { title: "New" },
        { ...plan, recurrence: "daily", firstDay: "2027-03-01" },
      ),
    ),
);

it("keeps what was walked through any edit of the plan", () => {
  const lives = fc.array(fc.record({ targetCount: count, days: fc.integer({ min: 1, max: 12 }) }), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(lives, fc.array(planEdits, { minLength: 1, maxLength: 4 }), (steps, edits) => {
      const family = new TestFamily("2027-03-20");
      steps.forEach(({ targetCount, days }, n) => {
        const id = family.addStep(STEPS[n], { targetCount, firstDay: "2027-03-01" });
        for (let day = 0; day < days; day++) family.tick(id, shiftDay("2027-03-01", day));
      });
      const walked = walkedPart(family.data);
      for (const edit of edits) {
        family.try(edit);
        expect(walkedPart(family.data)).toEqual(walked);
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});
