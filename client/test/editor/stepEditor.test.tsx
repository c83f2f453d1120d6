import { currentPlan, listsFor, stepsOf } from "@family-trail/core";
import { GOAL, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { screen } from "@testing-library/react-native";
import { setToday } from "../support/render";
import {
  choose,
  family,
  meanwhile,
  open,
  press,
  route,
  sent,
  titles,
  TODAY,
  type,
} from "./editing";

describe("the Step editor", () => {
  it("saves a weekly step with one owner and a picture from its title", async () => {
    const app = open("StepEditor", { goalId: GOAL });
    await type("Step title", "  Swimming lesson ");
    await press("Sam", "radio");
    await press("Weekly", "radio");
    await press("Thursday", "checkbox");
    await press("Monday", "checkbox");
    await type("How many times?", "8");
    await press("Keep going", "switch");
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
    const stepId = family.addStep("Lesson", { recurrence: "weekly", weekdays: [2], every: 2 });
    const app = open("StepEditor", { stepId });
    await type("Step title", "Pool lesson");
    await press("Friday", "checkbox");
    const plan = { ownerId: TEEN };
    meanwhile(app, { type: "step.edit", stepId, fields: { timeOfDay: "08:00" }, plan });
    await press("Save step");
    expect(sent(app).at(-1).fields).toEqual({ title: "Pool lesson" });
    expect(sent(app).at(-1).plan).toEqual({ weekdays: [2, 5] });
    expect(app.family().steps[stepId].timeOfDay).toBe("08:00");
    expect(currentPlan(app.family().steps[stepId]).ownerId).toBe(TEEN);
  });

  it.each([
    ["Mia", KID],
    ["Sam", ORGANIZER],
  ])("shows who has a once step that was handed over, and gives it to %s", async (name, id) => {
    const date = "2027-02-24";
    const stepId = family.addStep("Post", { recurrence: "once" }, { dueDate: date });
    family.do({ type: "occurrence.hand", stepId, date, toId: TEEN });
    const app = open("StepEditor", { stepId });
    expect(screen.getByRole("radio", { name: "Leo" })).toBeChecked();
    expect(screen.getByText("It was handed over from Mia, so Leo has it now.")).toBeTruthy();
    await press(name, "radio");
    await press("Save step");
    expect(listsFor(app.family(), null, TODAY).stillOpen).toMatchObject([{ stepId, ownerId: id }]);
  });

  it("locks a once step's date when it is ticked, says why, and saves the rest", async () => {
    const stepId = family.addStep("Post", { recurrence: "once" }, { dueDate: TODAY });
    const app = open("StepEditor", { stepId });
    await type("Step title", "Post the card");
    await choose("Due date", "2027-03-05");
    meanwhile(app, { type: "tick.set", stepId, date: TODAY, memberId: KID });
    expect(screen.getByText(/has been ticked, so its date stays/)).toBeTruthy();
    await press("Save step");
    expect(app.family().steps[stepId]).toMatchObject({ title: "Post the card", dueDate: TODAY });
  });

  it("cannot switch on a reminder that would never fire", async () => {
    const app = open("StepEditor", { goalId: GOAL });
    const reminder = () => screen.getByRole("switch", { name: "Reminder" });
    await type("Step title", "Post");
    await choose("Time of day (optional)", "11:00");
    expect(reminder()).toBeDisabled();
    expect(screen.getByText(/needs a day and a time that are still to come/)).toBeTruthy();
    await choose("Due date", "2027-03-02");
    await press("Reminder", "switch");
    expect(reminder()).toBeChecked();

    await press("Clear Due date");
    expect(reminder()).toBeDisabled();
    expect(reminder()).not.toBeChecked();
    expect(screen.getByText("A reminder needs a due date.")).toBeTruthy();
    await press("Save step");
    expect(stepsOf(app.family(), GOAL)).toMatchObject([{ dueDate: null, reminder: false }]);
  });

  it("duplicates a step from today, without its ticks", async () => {
    const stepId = family.addStep("Teeth", {}, { timeOfDay: "07:30", picture: "🪥" });
    family.tick(stepId);
    setToday("2027-03-09");
    const app = open("StepEditor", { stepId });
    await press("Duplicate step");
    await choose("Time of day (optional)", "19:00");
    await press("Save step");
    const steps = stepsOf(app.family(), GOAL);
    expect(steps).toMatchObject([
      { timeOfDay: "07:30" },
      { timeOfDay: "19:00", title: "Teeth", picture: "🪥" },
    ]);
    expect(currentPlan(steps[1])).toEqual({ ...currentPlan(steps[0]), firstDay: "2027-03-09" });
    expect([route(), app.family().history[steps[1].id]]).toEqual(["UnsentChanges", undefined]);
  });

  it.each(["once", "daily"] as const)(
    "sends nothing for an untouched %s step from an earlier day",
    async (recurrence) => {
      const fields = { dueDate: TODAY, timeOfDay: "17:00", reminder: true };
      const stepId = family.addStep("Lesson", { recurrence }, fields);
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
