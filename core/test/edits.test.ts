import { expect, test } from "vitest";
import * as core from "../src";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "./support";

const TODAY = "2027-03-10";

/** Made up: bins every other Tuesday and Friday in turns, and a form that was due last week. */
function household() {
  const family = new TestFamily();
  const bins = family.addStep("bins", {
    recurrence: "weekly",
    weekdays: [2, 5],
    every: 2,
    turns: [KID, TEEN, GUARDIAN],
  });
  const form = family.addStep("form", { recurrence: "once" }, { dueDate: "2027-03-04" });
  family.tryAll(
    core.addRest(idOf("away"), {
      memberId: TEEN,
      from: "2027-03-08",
      to: "2027-03-14",
      repeatWeeks: 3,
    }).drafts,
  );
  family.today = TODAY;
  return {
    family,
    data: family.data,
    bins: family.data.steps[bins],
    form: family.data.steps[form],
  };
}

const shown = ({ data }) => [
  core.daysFrom("2027-03-01", "2027-05-01").flatMap((day) => core.dayList(data, day)),
  core.listsFor(data, null, TODAY),
];

test.each<[string, (home: ReturnType<typeof household>) => core.Undoable]>([
  [
    "a new rhythm",
    ({ bins }) => core.editPlan(bins, { recurrence: "flexible", timesPerWeek: 2 }, TODAY),
  ],
  ["new turns", ({ bins }) => core.editPlan(bins, { turns: [TEEN, KID], turnBy: "week" }, TODAY)],
  [
    "a hand-over for good",
    ({ data, bins }) => core.handOverForGood(data, bins, "2027-03-05", ORGANIZER, TODAY),
  ],
  ["a hand-over", ({ data, form }) => core.handOverRow(data, form, form.dueDate, TEEN, TODAY)],
  ["a move", ({ data, bins }) => core.moveRow(data, bins, "2027-03-16", "2027-04-01")],
  ["a new date", ({ data, form }) => core.moveRow(data, form, form.dueDate, TODAY)],
  ["a pause", ({ data }) => core.pauseGoal(data.goals[GOAL], "2027-03-20", TODAY)],
  ["an early finish", () => core.finishGoal(GOAL, true)],
  ["the end of a rest", ({ data }) => core.endRests(data, TEEN, TODAY)],
  [
    "a rest for all",
    ({ data, family }) =>
      core.restEveryone(data, { from: TODAY, to: "2027-03-20" }, () => family.envelope().id),
  ],
  [
    "a day's ticks",
    ({ data }) => core.tickRows(core.dayList(data, "2027-03-05"), TODAY, () => "usual"),
  ],
])("%s changes the lists, and Undo brings them back", (_name, edit) => {
  const home = household();
  const [before, { drafts, undo }] = [shown(home.family), edit(home)];
  expect(home.family.tryAll(drafts)).toBeNull();
  expect(shown(home.family)).not.toEqual(before);
  expect(home.family.tryAll(undo)).toBeNull();
  expect(shown(home.family)).toEqual(before);
});

test("a moved turn keeps its owner and says where it came from, and later turns stay", () => {
  const { family, data, bins } = household();
  family.tryAll(core.moveRow(data, bins, "2027-03-16", "2027-03-20").drafts);
  const rows = core
    .daysFrom("2027-03-15", "2027-03-21")
    .flatMap((day) => core.dayList(family.data, day));
  expect(rows).toMatchObject([
    { date: "2027-03-19", ownerId: KID },
    { date: "2027-03-20", ownerId: GUARDIAN, movedFrom: "2027-03-16" },
  ]);
  const moveAgain = (to) =>
    family.tryAll(core.moveRow(family.data, bins, "2027-03-20", to).drafts)?.code;
  expect(["2027-04-16", "2027-03-19", "2027-04-15"].map(moveAgain)).toEqual([
    "movedTooFar",
    "dayTaken",
    undefined,
  ]);
});

test("an earlier first day keeps the cycle and the turns", () => {
  const family = new TestFamily("2027-03-10");
  const stepId = family.addStep("cat", { every: 3, turns: [KID, TEEN] });
  family.do({ type: "step.edit", stepId, fields: {}, plan: { firstDay: "2027-03-05" } });
  const rows = core
    .daysFrom("2027-03-01", "2027-03-13")
    .flatMap((day) => core.dayList(family.data, day));
  expect(rows.map(({ date, ownerId }) => [date, ownerId])).toEqual([
    ["2027-03-07", TEEN],
    ["2027-03-10", KID],
    ["2027-03-13", TEEN],
  ]);
});

test("a restored step leaves the days between empty", () => {
  const family = new TestFamily();
  const stepId = family.addStep("read");
  family.do({ type: "step.delete", stepId, deleted: true }, { day: "2027-03-02" });
  family.do({ type: "step.delete", stepId, deleted: false }, { day: "2027-03-05" });
  const due = core
    .daysFrom("2027-03-01", "2027-03-05")
    .filter((day) => core.dayList(family.data, day).length);
  expect(due).toEqual(["2027-03-01", "2027-03-05"]);
});

test("a row knows its week's count, the next turn and its last time", () => {
  const family = new TestFamily();
  family.tick(family.addStep("piano", { recurrence: "flexible", timesPerWeek: 3 }));
  family.addStep("table", { turns: [KID, TEEN], turnBy: "week" });
  family.tick(family.addStep("cards", { targetCount: 2 }));
  family.addStep("term", { lastDay: "2027-03-02" });
  expect(
    core.dayList(family.data, "2027-03-02").map((row) => core.rowFacts(family.data, row)),
  ).toMatchObject([
    { week: { done: 1, of: 3 }, isLastTime: false },
    { nextTurn: { ownerId: TEEN, date: "2027-03-08" }, isLastTime: false },
    { isLastTime: true },
    { isLastTime: true },
  ]);
});

test('"One more" is offered on the usual days while the goal waits for an adult', () => {
  const family = new TestFamily();
  const glide = family.addStep("glide", { recurrence: "weekly", weekdays: [1, 3], targetCount: 1 });
  const shop = family.addStep("shop", { recurrence: "once", ownerId: ORGANIZER });
  const offered = () =>
    core
      .daysFrom("2027-03-01", "2027-03-08")
      .filter((day) => core.oneMoreList(family.data, day).length);
  expect([offered(), core.awaitedSteps(family.data, GOAL, family.today)]).toEqual([[], []]);
  family.tick(glide);
  expect(offered()).toEqual(["2027-03-03", "2027-03-08"]);
  expect(core.awaitedSteps(family.data, GOAL, family.today)).toMatchObject([{ id: shop }]);
  expect(core.streakOf(family.data, KID, "2027-03-09")).toBe(1);
  family.tick(shop, family.today, ORGANIZER);
  expect(offered()).toEqual([]);
});

test("a tick leaves other steps' rows the same objects", () => {
  const family = new TestFamily();
  const [read] = [family.addStep("read"), family.addStep("swim")];
  const lastRows = () =>
    Object.values(core.listsFor(family.data, KID, family.today)).map((rows) => rows.at(-1));
  const before = lastRows();
  family.tick(read);
  lastRows().forEach((row, index) => expect(row).toBe(before[index]));
});

test("one sender cheers an undated step once, on whichever day it is ticked again", () => {
  const family = new TestFamily();
  const stepId = family.addStep("float", { recurrence: "once" });
  for (family.today of ["2027-03-01", "2027-04-02"]) {
    family.do(core.untickDraft(family.data, { stepId, date: null })).tick(stepId);
    family.do({ type: "cheer.send", stepId, date: family.today, toId: KID, emoji: "👏" });
  }
  expect(core.allCheers(family.data)).toHaveLength(1);
  expect(core.cheersOn(family.data, { stepId, memberId: KID, date: family.today })).toHaveLength(1);
});

test("a time that had passed inside quiet hours gives no reminder next morning", () => {
  const family = new TestFamily();
  const now = core.momentOf(family.today, "22:30");
  family.advanceTo(now.getTime());
  const stepId = family.addStep("read", {}, { timeOfDay: "21:30", reminder: true });
  const step = family.data.steps[stepId];
  const [first] = core.planReminders(family.data, {
    now,
    memberIds: [KID],
    quiet: core.DEFAULT_QUIET_HOURS,
  });
  expect(first.reminders).toMatchObject([{ date: "2027-03-02" }]);
  const once = { ...core.currentPlan(step), recurrence: "once" } as const;
  const fires = (dueDate) => core.canRemind({ ...step, dueDate }, once, now);
  expect([null, "2027-03-01", "2027-03-02"].map(fires)).toEqual([false, false, true]);
});
