import { goalsOf, isArchived, currentPlan, stepsOf } from "@family-trail/core";
import { GOAL, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { navigationRef } from "@/src/navigation/navigationRef";
import { commitDrafts } from "@/src/store/commitDrafts";
import { renderApp, setToday } from "../support/render";

const TODAY = "2027-03-01";
let family: TestFamily;
beforeEach(() => {
  setToday(TODAY);
  family = new TestFamily(TODAY);
});

const open = (name: string, params?: object) =>
  renderApp({ data: family.data }, { name: "UnsentChanges" }, { name, params });
const press = (name: string | RegExp, role = "button") =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const route = () => navigationRef.getCurrentRoute()?.name;
const titles = (app) => stepsOf(app.family(), GOAL).map((step) => step.title);
const sent = (app) => app.store.getState().localCopy.queue.map((entry) => entry.change ?? entry);

describe("the Step editor", () => {
  it("saves a weekly step with one owner and a picture from its title", async () => {
    const app = open("StepEditor", { goalId: GOAL });
    await type("Step title", "  Swimming lesson ");
    await press("Sam", "radio");
    await press("Weekly", "radio");
    await press("Thursday", "checkbox");
    await press("Monday", "checkbox");
    await type("How many times?", "8");
    await press("Reminder", "switch");
    expect(
      screen.getByText("Sam, Mondays and Thursdays at 17:00, 8 times, until about 25 March"),
    ).toBeTruthy();
    await press("Save step");

    const [step] = stepsOf(app.family(), GOAL);
    expect(step).toMatchObject({
      title: "Swimming lesson",
      picture: "🏊",
      timeOfDay: "17:00",
      reminder: true,
      dueDate: null,
    });
    expect(currentPlan(step)).toEqual({
      ownerId: ORGANIZER,
      recurrence: "weekly",
      weekdays: [1, 4],
      targetCount: 8,
      keepGoing: false,
      firstDay: TODAY,
    });
    expect(route()).toBe("UnsentChanges");
  });

  it("keeps a chosen picture when the title changes", async () => {
    const app = open("StepEditor", { goalId: GOAL });
    await press("Picture: Star");
    await press("Violin", "radio");
    await type("Step title", "Brush teeth");
    await press("Save step");
    expect(stepsOf(app.family(), GOAL)[0]).toMatchObject({ picture: "🎻", dueDate: TODAY });
  });

  it("says what is wrong by each field, and keeps what was typed", async () => {
    const app = open("StepEditor", { goalId: GOAL });
    await type("Step title", "🏊".repeat(81));
    await press("Weekly", "radio");
    await type("How many times?", "1e2");
    await press("Save step");
    for (const message of [
      /Keep it to 80 characters/,
      "Choose at least one day.",
      /whole number from 1 to 365/,
    ]) {
      expect(screen.getByText(message)).toBeTruthy();
    }
    expect(screen.getByLabelText("Step title")).toHaveDisplayValue("🏊".repeat(81));
    expect(titles(app)).toEqual([]);

    await type("Step title", "🏊".repeat(80));
    await press("Once", "radio");
    await press("Save step");
    expect(titles(app)).toEqual(["🏊".repeat(80)]);
  });

  it("sends only what was edited, so a change that arrives meanwhile survives", async () => {
    const stepId = family.addStep("Lesson");
    const app = open("StepEditor", { stepId });
    await type("Step title", "Pool lesson");
    const plan = { ...currentPlan(family.data.steps[stepId]), ownerId: TEEN };
    act(
      () =>
        void app.store.dispatch(
          commitDrafts([{ type: "step.edit", stepId, fields: { timeOfDay: "08:00" }, plan }]),
        ),
    );
    await press("Save step");
    expect(sent(app).at(-1).fields).toEqual({ title: "Pool lesson" });
    expect(app.family().steps[stepId].timeOfDay).toBe("08:00");
    expect(currentPlan(app.family().steps[stepId]).ownerId).toBe(TEEN);
  });

  it.each(["once", "daily"] as const)(
    "sends nothing for an untouched %s step from an earlier day",
    async (recurrence) => {
      const stepId = family.addStep("Lesson", { recurrence });
      setToday("2027-03-09");
      const app = open("StepEditor", { stepId });
      await press("Save step");
      expect(sent(app)).toEqual([]);
      expect(route()).toBe("UnsentChanges");
    },
  );

  it.each([
    ["once", "Daily", /stays a once step/],
    ["daily", "Once", /keeps repeating/],
  ] as const)("says why a ticked %s step cannot become %s", (recurrence, choice, reason) => {
    const stepId = family.addStep("Lesson", { recurrence });
    family.tick(stepId);
    open("StepEditor", { stepId });
    expect(screen.getByRole("radio", { name: choice })).toBeDisabled();
    expect(screen.getByText(reason)).toBeTruthy();
  });

  it("asks before unsaved edits are left", async () => {
    const app = open("StepEditor", { stepId: family.addStep("Lesson") });
    await type("Step title", "Lessons");
    await press("Back");
    await press("Keep editing");
    expect(screen.getByLabelText("Step title")).toHaveDisplayValue("Lessons");
    await press("Back");
    await press("Discard changes");
    expect(route()).toBe("UnsentChanges");
    expect(titles(app)).toEqual(["Lesson"]);
  });

  it("deletes with undo, without asking about edits", async () => {
    const app = open("StepEditor", { stepId: family.addStep("Lesson") });
    await type("Step title", "Lessons");
    await press("Delete step");
    expect([route(), titles(app)]).toEqual(["UnsentChanges", []]);
    await press("Undo");
    expect(titles(app)).toEqual(["Lesson"]);
  });

  it("says so when the step no longer exists", () => {
    open("StepEditor", { stepId: "0123456789abcdef" });
    expect(screen.getByText("This step is no longer here")).toBeTruthy();
  });

  it.each(["step", "goal"])("says so when a %s has gone with its child", (kind) => {
    const stepId = family.addStep("Pack the bag", { ownerId: ORGANIZER });
    family.do({ type: "member.remove", memberId: KID });
    if (kind === "step") open("StepEditor", { stepId });
    else open("GoalEditor", { goalId: GOAL });
    expect(screen.getByText(`This ${kind} is no longer here`)).toBeTruthy();
  });
});

describe("the Goal editor", () => {
  async function draftStep(title: string, owner: string) {
    await press("Add a step");
    await type("Step title", title);
    await press(owner, "radio");
    await press("Save step");
  }

  it("holds a new goal's steps until it is saved, and moves the child's with the goal", async () => {
    const app = open("GoalEditor", { childId: KID });
    await type("Goal title", "Ride a bike");
    await draftStep("Practise", "Mia");
    await draftStep("Pump the tyres", "Sam");
    await press("Delete Practise");
    await press("Undo");
    await press("Leo", "radio");
    expect(sent(app)).toEqual([]);
    await press("Save goal");

    const goal = goalsOf(app.family()).at(-1);
    expect(goal).toMatchObject({ title: "Ride a bike", childId: TEEN, notes: null });
    expect(
      stepsOf(app.family(), goal.id).map((step) => [step.title, currentPlan(step).ownerId]),
    ).toEqual([
      ["Practise", TEEN],
      ["Pump the tyres", ORGANIZER],
    ]);
    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
      "UnsentChanges",
      "GoalDetail",
    ]);
  });

  it("reorders by buttons", async () => {
    ["One", "Two", "Three"].forEach((title) => family.addStep(title));
    const app = open("GoalEditor", { goalId: GOAL });
    await press("Reorder");
    expect(screen.getByRole("button", { name: "Move One up" })).toBeDisabled();
    await press("Move Three up");
    expect(titles(app)).toEqual(["One", "Three", "Two"]);
    expect(screen.getByText("Three is now 2 of 3")).toBeTruthy();
  });

  it("archives and restores, and saves only the edited field", async () => {
    const app = open("GoalEditor", { goalId: GOAL });
    await type("Notes (optional)", "Goggles are in the blue bag");
    await press(/^Archive goal/);
    expect(isArchived(app.family().goals[GOAL])).toBe(true);
    await press(/^Restore goal/);
    expect(isArchived(app.family().goals[GOAL])).toBe(false);
    await press("Save goal");
    expect(sent(app).at(-1).fields).toEqual({ notes: "Goggles are in the blue bag" });
  });

  it("leads to adding a child when there is none", async () => {
    family
      .do({ type: "member.remove", memberId: KID })
      .do({ type: "member.remove", memberId: TEEN });
    open("GoalEditor");
    await press("Add child");
    expect(route()).toBe("MemberEditor");
  });
});
