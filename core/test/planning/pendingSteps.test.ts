import { describe, expect, it } from "vitest";
import { dayList, LIMITS, stepsOf } from "../../src";
import {
  NOTHING_PENDING,
  pendingDrafts,
  roomForSteps,
  shownSteps,
  type StepChange,
  withStepChange,
} from "../../src/planning";
import { GOAL, GUARDIAN, TestFamily } from "../support";

const pendingOf = (...changes: StepChange[]) => changes.reduce(withStepChange, NOTHING_PENDING);

function save(family: TestFamily, pending) {
  for (const draft of pendingDrafts(family.data, GOAL, pending)) family.do(draft);
  return stepsOf(family.data, GOAL);
}

describe("changes to steps that are not saved yet", () => {
  it("show another phone's changes beneath them, and undo none of those when saved", () => {
    const family = new TestFamily();
    const [one, two, three] = ["One", "Two", "Three"].map((title) => family.addStep(title));
    const pending = pendingOf(
      { kind: "edit", stepId: one, edit: { fields: { title: "First" }, plan: {} } },
      { kind: "edit", stepId: one, edit: { fields: { milestone: true }, plan: {} } },
      { kind: "reorder", order: [three, two, one] },
    );
    family.do({ type: "step.edit", stepId: one, fields: { timeOfDay: "08:00" } });
    family.do({ type: "step.delete", stepId: two, deleted: true });
    family.addStep("Four");

    const expected = [
      { title: "Three" },
      { title: "First", milestone: true, timeOfDay: "08:00" },
      { title: "Four" },
    ];
    expect(shownSteps(family.data, GOAL, pending).map(({ fields }) => fields)).toMatchObject(
      expected,
    );
    expect(save(family, pending)).toMatchObject(expected);
  });

  it("put a once step on its new date, though it was once skipped there", () => {
    const family = new TestFamily();
    const date = "2027-03-05";
    const stepId = family.addStep("Post", { recurrence: "once" }, { dueDate: date });
    family.do({ type: "occurrence.skip", stepId, date, skipped: true });
    family.do({ type: "step.edit", stepId, fields: { dueDate: null } });
    save(
      family,
      pendingOf({ kind: "edit", stepId, edit: { fields: { dueDate: date }, plan: {} } }),
    );
    expect(dayList(family.data, date)).toMatchObject([{ stepId }]);
  });

  it("come to nothing when a restored step is deleted again", () => {
    const family = new TestFamily();
    const stepId = family.addStep("One");
    family.do({ type: "step.delete", stepId, deleted: true });
    const pending = pendingOf({ kind: "restore", stepId }, { kind: "delete", stepId });
    expect(pendingDrafts(family.data, GOAL, pending)).toEqual([]);
  });

  it("restore a step to a full goal once another makes room", () => {
    const family = new TestFamily();
    const old = family.addStep("Old");
    family.do({ type: "step.delete", stepId: old, deleted: true });
    family.addStep("Ownerless", { ownerId: GUARDIAN });
    family.do({ type: "member.remove", memberId: GUARDIAN });
    const [first] = Array.from({ length: LIMITS.stepsPerGoal - 1 }, (_, n) =>
      family.addStep(`Step ${n}x`),
    );
    expect(roomForSteps(family.data, GOAL)).toBe(0);
    expect(roomForSteps(family.data, GOAL, pendingOf({ kind: "delete", stepId: first }))).toBe(1);

    const pending = pendingOf({ kind: "delete", stepId: first }, { kind: "restore", stepId: old });
    expect(roomForSteps(family.data, GOAL, pending)).toBe(0);
    expect(save(family, pending).slice(0, 2)).toMatchObject([
      { title: "Old" },
      { title: "Step 1x" },
    ]);
  });
});
