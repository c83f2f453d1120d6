import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { goalProgress, currentPlan } from "../../src";
import { isFinishedByTick, nextMilestone, stoneFace, storyOf, walkersOf } from "../../src/trail";
import { GOAL, GUARDIAN, KID, ORGANIZER, TestFamily } from "../support";
import { familyActions, playActions } from "../support/randomFamily";

function swimming() {
  const family = new TestFamily("2027-03-10");
  const early = { firstDay: "2027-03-01" };
  const lesson = family.addStep("Lesson", { ...early, targetCount: 3 }, { picture: "🏊" });
  const bag = family.addStep("Bag", { ...early, targetCount: 2, ownerId: ORGANIZER });
  const float = family.addStep("Float", { recurrence: "once" }, { milestone: true });
  return { family, lesson, bag, float };
}

describe("a goal's story", () => {
  it("fills exactly as many stones as progress counts, whatever happened", () => {
    fc.assert(
      fc.property(familyActions, (actions) => {
        const { data } = playActions(actions);
        const { done, total } = goalProgress(data, GOAL);
        const filled = Array.from({ length: total + 1 }, (_, n) => !!stoneFace(data, GOAL, n + 1));
        expect(filled).toEqual(filled.map((_, n) => n < done));
      }),
      { seed: 4, numRuns: 100 },
    );
  });

  it("lays stones in the order earned, with their picture, owner and cheers", () => {
    const { family, lesson, bag } = swimming();
    family.tick(bag, "2027-03-09", ORGANIZER).tick(lesson, "2027-03-02");
    family.do(
      { type: "cheer.send", stepId: lesson, date: "2027-03-02", toId: KID, emoji: "👏" },
      { by: GUARDIAN },
    );
    const { members } = family.data;
    expect(stoneFace(family.data, GOAL, 1)).toMatchObject({
      title: "Bag",
      color: members[ORGANIZER].color,
      cheers: 0,
    });
    expect(stoneFace(family.data, GOAL, 2)).toMatchObject({
      picture: "🏊",
      color: members[KID].color,
      cheers: 1,
    });
    expect(walkersOf(family.data, GOAL).map(({ id }) => id)).toEqual([KID, ORGANIZER]);
  });

  it("plants a milestone where it was earned, and keeps it there when the path grows", () => {
    const { family, lesson, float } = swimming();
    family.tick(lesson);
    expect(storyOf(family.data, GOAL).flags).toEqual([{ stepId: float, place: 4, planted: false }]);
    expect(nextMilestone(family.data, GOAL)?.title).toBe("Float");

    family.tick(float).addStep("Kick", { targetCount: 40 });
    expect(storyOf(family.data, GOAL).flags).toEqual([{ stepId: float, place: 2, planted: true }]);
    expect(nextMilestone(family.data, GOAL)).toBeUndefined();
  });

  it("is the same object until one of its own steps changes", () => {
    const { family, lesson } = swimming();
    const story = storyOf(family.data, GOAL);
    family.do({ type: "review.write", weekStart: "2027-03-08", text: "A good week" });
    expect(storyOf(family.data, GOAL)).toBe(story);
    expect(storyOf(family.tick(lesson).data, GOAL).ticks).toHaveLength(1);
  });
});

describe("finishing", () => {
  function allButTheBag() {
    const goal = swimming();
    for (const day of [1, 2, 3]) goal.family.tick(goal.lesson, `2027-03-0${day}`);
    goal.family.tick(goal.bag, "2027-03-01", ORGANIZER).tick(goal.float);
    return goal;
  }

  it("is earned by the last tick", () => {
    const { family, bag } = allButTheBag();
    expect(isFinishedByTick(family.data, GOAL)).toBe(false);
    expect(isFinishedByTick(family.tick(bag, "2027-03-02", ORGANIZER).data, GOAL)).toBe(true);
  });

  it.each(["deleting a step", "lowering a count"])("is not earned by %s", (how) => {
    const { family, bag: stepId } = allButTheBag();
    const plan = { ...currentPlan(family.data.steps[stepId]), targetCount: 1 };
    family.do(
      how === "deleting a step"
        ? { type: "step.delete", stepId, deleted: true }
        : { type: "step.edit", stepId, fields: {}, plan },
    );
    expect(goalProgress(family.data, GOAL).status).toBe("completed");
    expect(isFinishedByTick(family.data, GOAL)).toBe(false);
  });

  it("is still earned by a tick that follows a deletion", () => {
    const { family, lesson, bag, float } = swimming();
    for (const stepId of [lesson, bag]) family.do({ type: "step.delete", stepId, deleted: true });
    expect(isFinishedByTick(family.tick(float).data, GOAL)).toBe(true);
  });
});

it("stays finished by its tick through a later edit that lowers no target", () => {
  const family = new TestFamily();
  const stepId = family.addStep("Lesson", { targetCount: 1 });
  family.tick(stepId).today = "2027-03-02";
  const plan = { ...family.data.steps[stepId].plans[0].plan, keepGoing: true };
  family.do({ type: "step.edit", stepId, fields: {}, plan });
  expect(isFinishedByTick(family.data, GOAL)).toBe(true);
});
