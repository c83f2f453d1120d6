import { currentPlan, dayList, daysFrom, stepsOf } from "@family-trail/core";
import { GOAL, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { screen } from "@testing-library/react-native";
import { setToday } from "../support/render";
import { choose, family, open, press, sent, titles, TODAY, type } from "./editing";

const says = (sentence: string | RegExp, next: string) => {
  expect(screen.getByTestId("plan-sentence")).toHaveTextContent(sentence, { exact: false });
  expect(screen.getByTestId("next-dates")).toHaveTextContent(next);
};

async function newStep(choice: string) {
  const app = open("StepEditor", { goalId: GOAL });
  await type("Step title", "Bins");
  await press(/^More rhythms/);
  await press(choice, "radio");
  return app;
}

it("shows only once, daily and weekly until More is tapped", async () => {
  open("StepEditor", { stepId: family.addStep("Bins") });
  const further = [/^Every few weeks/, /^Take turns/, /^Last day/];
  expect(further.map((text) => screen.queryByText(text))).toEqual([null, null, null]);
  await press(/^More rhythms/);
  for (const text of further) expect(screen.getByText(text)).toBeTruthy();
});

it.each([
  {
    choice: "Every few days",
    set: () => type("Every how many days?", "14"),
    sentence: "every 14 days",
    next: "Next: Mon 1 Mar · Mon 15 Mar · Mon 29 Mar",
    plan: { recurrence: "daily", every: 14 },
  },
  {
    choice: "Every few weeks",
    set: () => press("Tuesday", "checkbox"),
    sentence: "every other Tuesday",
    next: "Next: Tue 2 Mar · Tue 16 Mar · Tue 30 Mar",
    plan: { recurrence: "weekly", weekdays: [2], every: 2 },
  },
  {
    choice: "Monthly by date",
    set: () => type("On which date?", "31"),
    sentence: "on the last day of each month",
    next: "Next: Wed 31 Mar · Fri 30 Apr · Mon 31 May",
    plan: { recurrence: "monthly", monthDay: 31 },
  },
  {
    choice: "Monthly by weekday",
    set: () => press("Saturday", "radio").then(() => press("Last", "radio")),
    sentence: "on the last Saturday of each month",
    next: "Next: Sat 27 Mar · Sat 24 Apr · Sat 29 May",
    plan: { recurrence: "monthly", nth: -1, weekdays: [6] },
  },
  {
    choice: "Any days of the week",
    set: () => type("How many days a week?", "4"),
    sentence: "any 4 days a week",
    next: "On offer: Mon 1 Mar · Tue 2 Mar · Wed 3 Mar",
    plan: { recurrence: "flexible", timesPerWeek: 4 },
  },
])(
  "says $choice back with its next dates, and keeps it going",
  async ({ choice, set, sentence, next, plan }) => {
    const app = await newStep(choice);
    await set();
    says(`Mia, ${sentence}, 10 times, then keeps going`, next);
    await press("Save step");
    expect(stepsOf(app.family(), GOAL).map(currentPlan)).toMatchObject([
      { ...plan, keepGoing: true },
    ]);
  },
);

it("lets the children take turns, and starts the round with whoever is chosen", async () => {
  const app = await newStep("Daily");
  await press("Take turns", "switch");
  await press("Sam", "checkbox");
  await press("Leo", "radio");
  says(
    "Leo, Sam and Mia in turn, every day",
    "Next: Mon 1 Mar (Leo) · Tue 2 Mar (Sam) · Wed 3 Mar (Mia)",
  );
  await press("Save step");
  const owners = daysFrom(TODAY, "2027-03-04").map((day) => dayList(app.family(), day)[0].ownerId);
  expect(owners).toEqual([TEEN, ORGANIZER, KID, TEEN]);
});

it("ends the turns when they are switched off", async () => {
  const stepId = family.addStep("Dishes", { turns: [KID, TEEN], turnBy: "week" });
  const app = open("StepEditor", { stepId });
  await press("Take turns", "switch");
  await press("Save step");
  expect(dayList(app.family(), "2027-03-08")).toMatchObject([{ ownerId: KID }]);
});

it("keeps alternate weeks through an edit, and leaves rest days out of the next dates", async () => {
  const stepId = family.addStep("Bins", { recurrence: "weekly", weekdays: [2], every: 2 });
  const fields = { memberId: KID, from: "2027-03-29", to: "2027-04-04", cancelled: false };
  family.do({ type: "rest.set", restId: "r".repeat(16), fields });
  setToday("2027-03-08");
  open("StepEditor", { stepId });
  for (const day of ["Tuesday", "Thursday"]) await press(day, "checkbox");
  says("every other Thursday", "Next: Thu 18 Mar · Thu 15 Apr · Thu 29 Apr");
});

it("puts a message beside each impossible setting, and keeps what was typed", async () => {
  const app = await newStep("Every few weeks");
  await press("Tuesday", "checkbox");
  await type("Every how many weeks?", "9");
  await press("Take turns", "switch");
  await press("Leo, 2", "checkbox");
  await choose("Last day (optional)", "2027-02-20");
  await press("Save step");
  for (const message of [
    /up to 8 weeks/,
    /needs at least two people/,
    /cannot come before the first/,
  ]) {
    expect(screen.getByText(message)).toBeTruthy();
  }
  expect(screen.getByLabelText("Every how many weeks?")).toHaveDisplayValue("9");
  expect(sent(app)).toEqual([]);

  await press("Once", "radio");
  await press("Save step");
  expect(titles(app)).toEqual(["Bins"]);
});

it("offers a count that fits before the last day", async () => {
  const app = await newStep("Weekly");
  await press("Tuesday", "checkbox");
  await choose("Last day (optional)", "2027-03-26");
  await press("Aim for 4 times");
  expect(screen.queryByText(/fit before the last day/)).toBeNull();
  await press("Save step");
  expect(stepsOf(app.family(), GOAL).map(currentPlan)).toMatchObject([
    { targetCount: 4, lastDay: "2027-03-26" },
  ]);
});

it("opens last week to ticks with an earlier first day", async () => {
  const stepId = family.addStep("Piano");
  const app = open("StepEditor", { stepId });
  await choose("First day", "2027-02-22");
  expect(screen.getByText(/days since then can be ticked/)).toBeTruthy();
  await press("Save step");
  expect(sent(app).map(({ plan }) => plan)).toEqual([{ firstDay: "2027-02-22" }]);
  expect(dayList(app.family(), "2027-02-22")).toMatchObject([{ stepId }]);
});

it("starts a once step that begins to recur on the day that the form shows", async () => {
  const later = "2027-03-20";
  const stepId = family.addStep(
    "Post",
    { recurrence: "once", firstDay: later },
    { dueDate: later },
  );
  const app = open("StepEditor", { stepId });
  await press("Daily", "radio");
  await press("Save step");
  expect(currentPlan(app.family().steps[stepId])).toMatchObject({
    firstDay: TODAY,
    targetCount: 10,
    keepGoing: true,
  });
});

describe("several steps at once", () => {
  const LIST = "Steps, one on each line";

  it("share their plan, and each has a picture that can be changed", async () => {
    const app = open("StepEditor", { goalId: GOAL });
    await type("Step title", "Bath");
    await press("Add several");
    expect(screen.getByLabelText(LIST)).toHaveDisplayValue(/^Bath/);
    await type(LIST, "Bath\r\n\r\n2) Zoom\r\n- Brush teeth");
    await press("Zoom, picture: Star");
    await press("Moon", "radio");
    await press("Leo", "radio");
    await press("Save 3 steps");
    expect(dayList(app.family(), "2027-03-07").map(({ ownerId }) => ownerId)).toEqual([
      TEEN,
      TEEN,
      TEEN,
    ]);
    expect(stepsOf(app.family(), GOAL).map(({ picture, title }) => picture + title)).toEqual([
      "🛁Bath",
      "🌙Zoom",
      "🪥Brush teeth",
    ]);
  });

  it.each([
    ["no line", "- \n", "Write at least one step."],
    ["a long line", `Bath\n${"Scrub ".repeat(14)}`, /^“Scrub Scrub .*Keep each line to 80/],
    [
      "too many lines",
      "Bath\n".repeat(200),
      "This goal has room for 199 more, and the list has 200.",
    ],
  ])("are refused with %s, which stays in the box", async (_what, text, message) => {
    family.addStep("Float");
    const app = open("StepEditor", { goalId: GOAL, several: true });
    await type(LIST, text);
    await press(/^Save/);
    expect(screen.getByText(message)).toBeTruthy();
    expect([screen.getByLabelText(LIST).props.value, sent(app)]).toEqual([text, []]);
  });
});
