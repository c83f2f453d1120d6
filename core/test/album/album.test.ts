import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { CATEGORIES, goalDraft, shiftDay, stepDraft, untickDraft } from "../../src";
import {
  FINDS,
  finishedGoals,
  keepsakeAt,
  keepsakeCount,
  keepsakesOf,
  nextKeepsake,
} from "../../src/album";
import { GOAL, idOf, KID, ORGANIZER, TEEN, TestFamily } from "../support";

const START = "2027-03-01";

/** Ticks a step once a day, and leaves the family on the morning after. */
function practise(family: TestFamily, stepId: string, days: number) {
  for (let day = 0; day < days; day++) {
    family.tick(stepId);
    family.today = shiftDay(family.today, 1);
  }
}

function swimmer(days: number, plan = {}) {
  const family = new TestFamily(START);
  const stepId = family.addStep("Swim", plan);
  practise(family, stepId, days);
  const found = () => keepsakesOf(family.data, KID);
  const next = () => nextKeepsake(family.data, KID, family.today);
  return { family, stepId, found, next };
}

describe("keepsakes", () => {
  it("come from every tenth stone, with its day, to the goal's child alone", () => {
    const { family, found } = swimmer(25);
    expect(found()).toMatchObject([
      { place: 20, day: "2027-03-20", land: "deepWoods" },
      { place: 10, day: "2027-03-10", land: "meadow" },
    ]);
    expect(keepsakesOf(family.data, TEEN)).toEqual([]);
  });

  it("are what the album promised, and go and come back with the stone that earned them", () => {
    const { family, stepId, found, next } = swimmer(9);
    const { stonesLeft, ...promised } = next();
    expect([stonesLeft, found()]).toEqual([1, []]);
    family.tick(stepId);
    expect(found()).toMatchObject([{ ...promised, day: family.today }]);
    family.do(untickDraft(family.data, { stepId, date: family.today }));
    expect([found(), next()]).toEqual([[], { ...promised, stonesLeft }]);
  });

  it("stay when steps come and go and when the goal is archived, but not once it is deleted", () => {
    const { family, stepId, found } = swimmer(25);
    const before = found();
    family.addStep("Float");
    family.do({ type: "step.delete", stepId, deleted: true });
    family.do({ type: "goal.archive", goalId: GOAL, archived: true });
    expect(found()).toEqual(before);
    family.do({ type: "goal.delete", goalId: GOAL, deleted: true });
    expect(found()).toEqual([]);
  });

  it("include the destination, so that a goal of three stones leaves one too", () => {
    const { family, stepId, found, next } = swimmer(2, { targetCount: 3 });
    expect(next()).toMatchObject({ kind: "castle", stonesLeft: 1 });
    expect(finishedGoals(family.data, KID)).toEqual([]);
    family.tick(stepId);
    expect(found()).toMatchObject([{ kind: "castle", day: "2027-03-03" }]);
    expect(finishedGoals(family.data, KID)).toMatchObject([{ id: GOAL }]);
    expect(next()).toBeUndefined();
  });

  it("go on beyond the destination while the habit is kept", () => {
    const { family, found, next } = swimmer(23, { targetCount: 5, keepGoing: true });
    expect(found().map(({ place }) => place)).toEqual([20, 10, 5]);
    expect(keepsakeCount(family.data, KID)).toBe(3);
    expect(keepsakesOf(family.data, KID, 2)).toEqual(found().slice(0, 2));
    expect(next()).toMatchObject({ place: 30, stonesLeft: 7 });
  });

  it("lie in the order found, also when two goals leave one on the same day", () => {
    const { family, stepId, found } = swimmer(9);
    const [goalId, visit] = [idOf("dentist"), idOf("visit")];
    family.do(goalDraft(goalId, { title: "Dentist", childId: KID }));
    family.do(
      stepDraft(
        { stepId: visit, goalId },
        { title: "Visit" },
        { ownerId: KID, recurrence: "once", firstDay: START },
      ),
    );
    family.tick(visit).tick(stepId);
    expect(found().map((keepsake) => keepsake.goalId)).toEqual([GOAL, goalId]);
  });

  it("belong to their land, and six months at three stones a day bring no find twice", () => {
    const country = fc.record({
      goalId: fc.stringMatching(/^[a-z0-9]{16}$/),
      scenery: fc.constantFrom(...CATEGORIES, "scratch"),
    });
    fc.assert(
      fc.property(country, (where) => {
        const all = Array.from({ length: 54 }, (_, index) => keepsakeAt(where, index + 1));
        const finds = all.filter(({ kind, landmark }) => kind !== landmark);
        for (const { land, kind } of finds) expect(FINDS[land]).toContain(kind);
        expect(new Set(finds.map(({ kind }) => kind)).size).toBe(finds.length);
        expect(finds.length).toBeGreaterThanOrEqual(39);
      }),
      { seed: 16, numRuns: 40 },
    );
  });
});

describe("the next keepsake", () => {
  it("is on a trail of today's list, even if a stalled one is nearer", () => {
    const { family, next } = swimmer(4);
    const goalId = idOf("stalled");
    family.do(goalDraft(goalId, { title: "Stalled", childId: KID }));
    family.do(
      stepDraft(
        { stepId: idOf("book"), goalId },
        { title: "Book" },
        { ownerId: ORGANIZER, recurrence: "once", firstDay: START },
      ),
    );
    expect(next()).toMatchObject({ goalId: GOAL, stonesLeft: 6 });
  });

  it("is not on a paused goal, nor on one without steps", () => {
    expect(nextKeepsake(new TestFamily().data, KID, START)).toBeUndefined();
    const { family, next } = swimmer(4);
    family.do({ type: "goal.pause", goalId: GOAL, through: "2027-04-01" });
    expect(next()).toBeUndefined();
  });
});
