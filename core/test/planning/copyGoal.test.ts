import { describe, expect, it } from "vitest";
import { currentPlan, goalProgress, nextDates, stepsOf } from "../../src";
import { copyGoal } from "../../src/planning";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "../support";

/** A week after the family began. */
const TODAY = "2027-03-08";

function copyFor(family: TestFamily, childId = TEEN) {
  family.today = TODAY;
  let made = 0;
  const request = { childId, today: TODAY, newId: () => idOf(`copy${made++}x`) };
  const { goalId, drafts } = copyGoal(family.data, family.data.goals[GOAL], request);
  for (const draft of drafts) family.do(draft);
  const steps = stepsOf(family.data, goalId);
  return { goalId, steps, plans: steps.map(currentPlan) };
}

describe("a copy of a goal", () => {
  it("has its steps in order, without ticks, hand-overs or what was deleted", () => {
    const family = new TestFamily();
    const [float, dive] = [family.addStep("Float"), family.addStep("Dive")];
    const book = family.addStep("Book", { recurrence: "once" }, { dueDate: family.today });
    family.tick(float).do({ type: "step.delete", stepId: dive, deleted: true });
    family.do({ type: "occurrence.hand", stepId: book, date: family.today, toId: GUARDIAN });
    family.do({ type: "goal.edit", goalId: GOAL, fields: { stepOrder: [book, float] } });
    const { goalId, steps, plans } = copyFor(family);
    expect(steps.map(({ title }) => title)).toEqual(["Book", "Float"]);
    expect(plans.map(({ ownerId }) => ownerId)).toEqual([TEEN, TEEN]);
    expect([GOAL, goalId].map((id) => goalProgress(family.data, id).stones)).toEqual([1, 0]);
  });

  it("keeps the adults' steps and everyone's turns, except for someone who has left", () => {
    const family = new TestFamily();
    family.addStep("Drive", { ownerId: ORGANIZER });
    family.addStep("Dishes", { turns: [KID, TEEN, GUARDIAN] });
    family.addStep("Bins", { turns: [GUARDIAN, KID] });
    family.do({ type: "member.remove", memberId: GUARDIAN });
    expect(copyFor(family).plans.map(({ turns, ownerId }) => turns ?? ownerId)).toEqual([
      ORGANIZER,
      [TEEN, KID],
      TEEN,
    ]);
  });

  it("keeps dates that lie ahead, and plans those that have passed afresh", () => {
    const family = new TestFamily();
    family.addStep("Book", { recurrence: "once" }, { dueDate: "2027-03-03" });
    family.addStep("Gala", { recurrence: "once" }, { dueDate: "2027-03-20" });
    family.addStep("Last term", { lastDay: "2027-03-05" });
    family.addStep("Next term", { firstDay: "2027-04-12", lastDay: "2027-07-16" });
    const { steps, plans } = copyFor(family, KID);
    expect(steps.map(({ dueDate }) => dueDate)).toEqual(["2027-03-10", "2027-03-20", null, null]);
    expect(plans.slice(2).map(({ firstDay, lastDay }) => [firstDay, lastDay])).toEqual([
      [TODAY, undefined],
      ["2027-04-12", "2027-07-16"],
    ]);
  });

  it("keeps alternate weeks the same weeks", () => {
    const family = new TestFamily();
    family.addStep("Bins", { recurrence: "weekly", weekdays: [2], every: 2 });
    expect(nextDates(copyFor(family).plans[0], TODAY, 2)).toEqual(["2027-03-16", "2027-03-30"]);
  });
});
