import {
  currentPlan,
  goalProgress,
  goalsOf,
  isArchived,
  lostTextsOf,
  stepsOf,
} from "@family-trail/core";
import { GOAL, GUARDIAN, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { screen } from "@testing-library/react-native";
import { navigationRef } from "@/src/navigation/navigationRef";
import { family, meanwhile, open, press, route, sent, type } from "./editing";

const owners = (app, goalId) =>
  stepsOf(app.family(), goalId).map((step) => [step.title, currentPlan(step).ownerId]);

async function addStep(title: string, owner: string) {
  await press("Add a step");
  await type("Step title", title);
  await press(owner, "radio");
  await press("Add to goal");
}

it("holds a new goal's steps until it is saved, and moves the child's with the goal", async () => {
  const app = open("GoalEditor", { childId: KID });
  await type("Goal title", "Ride a bike");
  await addStep("Practise", "Mia");
  await addStep("Pump the tyres", "Sam");
  await addStep("Race", "Mia");
  await press("Delete Race");
  await press("Delete Practise");
  await press("Undo deleting Practise");
  await press("Leo", "radio");
  expect(sent(app)).toEqual([]);
  await press("Save goal");

  const goal = goalsOf(app.family()).at(-1);
  expect(goal).toMatchObject({ title: "Ride a bike", childId: TEEN, notes: null });
  expect(owners(app, goal.id)).toEqual([
    ["Practise", TEEN],
    ["Pump the tyres", ORGANIZER],
  ]);
  expect(sent(app)).toHaveLength(3);
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
    "UnsentChanges",
    "GoalDetail",
  ]);
});

describe("every kind of change to a saved goal", () => {
  async function changeEverything() {
    ["One", "Two", "Three", "Four"].forEach((title) => family.addStep(title));
    const app = open("GoalEditor", { goalId: GOAL });
    await press("Delete One");
    await press(/^Edit Two/);
    await press("Delete step");
    await press(/^Edit Three/);
    await type("Step title", "Third");
    await press("Update step");
    await press(/^Edit Four/);
    await press("Duplicate step");
    await press("Sam", "radio");
    await press("Add to goal");
    await press("Reorder");
    expect(screen.getByRole("button", { name: "Move One up" })).toBeDisabled();
    await press("Move Third down");
    expect(screen.getByText("Third is now 4 of 5")).toBeTruthy();
    await press("Archive goal", "switch");
    expect(screen.getByText("Your changes to the steps are not saved yet.")).toBeTruthy();
    return app;
  }

  it("is dropped by Discard", async () => {
    const app = await changeEverything();
    await press("Back");
    await press("Discard changes");
    expect([route(), sent(app)]).toEqual(["UnsentChanges", []]);
  });

  it("is kept by Save", async () => {
    const app = await changeEverything();
    await press("Save goal");
    expect(owners(app, GOAL)).toEqual([
      ["Four", KID],
      ["Third", KID],
      ["Four", ORGANIZER],
    ]);
    expect(isArchived(app.family().goals[GOAL])).toBe(true);
  });
});

it("says that notes are for adults, and keeps another writer's that they replace unseen", async () => {
  const app = open("GoalEditor", { goalId: GOAL });
  expect(screen.getByText(/^For adults only/)).toBeTruthy();
  await type("Notes (optional)", "Goggles are in the blue bag");
  meanwhile(app, {
    type: "goal.edit",
    goalId: GOAL,
    fields: { notes: "Pool shut" },
    replaces: null,
  });
  await press("Save goal");
  expect(sent(app).at(-1).fields).toEqual({ notes: "Goggles are in the blue bag" });
  expect(lostTextsOf(app.family(), ORGANIZER)).toMatchObject([{ text: "Pool shut" }]);
});

it("restores a deleted step with its ticks, and one whose owner has left with a new owner", async () => {
  const float = family.addStep("Float");
  family.addStep("Drive", { ownerId: GUARDIAN });
  family.addStep("Kick");
  family.tick(float).do({ type: "step.delete", stepId: float, deleted: true });
  family.do({ type: "member.remove", memberId: GUARDIAN });
  const app = open("GoalEditor", { goalId: GOAL });
  await press("Steps to bring back, 2");
  expect(screen.getByText("Deleted on 1 March · 1 stone")).toBeTruthy();
  await press("Restore Float");
  await press("Restore Drive");
  await press("Sam", "radio");
  expect(sent(app)).toEqual([]);
  await press("Save goal");
  expect(owners(app, GOAL)).toEqual([
    ["Float", KID],
    ["Drive", ORGANIZER],
    ["Kick", KID],
  ]);
  expect(goalProgress(app.family(), GOAL).done).toBe(1);
});

it("copies a goal to a sibling, without its history", async () => {
  family.tick(family.addStep("Float"));
  family.addStep("Drive", { ownerId: ORGANIZER });
  const app = open("GoalEditor", { goalId: GOAL });
  await press(/^Copy goal/);
  await press("Save goal");

  const copy = goalsOf(app.family()).at(-1);
  expect(copy).toMatchObject({ title: "Learn to swim", childId: TEEN });
  expect(owners(app, copy.id)).toEqual([
    ["Float", TEEN],
    ["Drive", ORGANIZER],
  ]);
  expect([GOAL, copy.id].map((id) => goalProgress(app.family(), id).done)).toEqual([1, 0]);
});

it("leads to adding a child when there is none", async () => {
  family.do({ type: "member.remove", memberId: KID }).do({ type: "member.remove", memberId: TEEN });
  open("GoalEditor");
  await press("Add child");
  expect(route()).toBe("MemberEditor");
});
