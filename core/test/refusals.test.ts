import { describe, expect, test } from "vitest";
import { goalDraft, LIMITS, stepDraft, titleSchema } from "../src";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "./support";

const READ = idOf("read");
const NEW = idOf("new");
const DATE = "2027-03-01";
const tick = (memberId) => ({ type: "tick.set", stepId: READ, date: DATE, memberId });
const editMember = (memberId, fields) => ({ type: "member.edit", memberId, fields });
const addMember = (ageBand) => ({
  type: "member.add",
  memberId: NEW,
  fields: { displayName: "Zoë", ageBand, color: "#0369a1" },
});
const addStep = (fields = {}, plan = {}) =>
  stepDraft(
    { stepId: NEW, goalId: GOAL },
    { title: "New", ...fields },
    { ownerId: KID, firstDay: DATE, ...plan },
  );

function refusalOf(draft, sending = {}) {
  const family = new TestFamily();
  family.addStep("read");
  return family.try(draft, sending);
}

test.each([
  ["a stranger ticks", tick(KID), { by: NEW }, "notAMember"],
  ["a teen ticks another's step for them", tick(KID), { by: TEEN }, "notYourStep"],
  ["a teen ticks another's step as their own", tick(TEEN), { by: TEEN }, "notYourStep"],
  ["a teen claims child view", tick(KID), { by: TEEN, as: KID }, "adultsOnly"],
  ["a teen offers back another's tick", tick(KID), { by: TEEN, firstBy: KID }, "adultsOnly"],
  ["an adult acts as another adult", tick(KID), { as: GUARDIAN }, "notAChild"],
  ["child view adds a step", addStep(), { as: KID }, "adultsOnly"],
  ["a tick names another family's member", tick(NEW), {}, "unknownRecord"],
  ["a step names another family's owner", addStep({}, { ownerId: NEW }), {}, "unknownRecord"],
  [
    "a goal is set for an adult",
    goalDraft(NEW, { title: "Goal", childId: GUARDIAN }),
    {},
    "notAChild",
  ],
  ["a goal takes a member's id", goalDraft(TEEN, { title: "Goal", childId: KID }), {}, "invalid"],
  ["an adult is added without a code", addMember("Adult"), {}, "notAChild"],
  ["a role is edited", editMember(TEEN, { role: "organizer" }), {}, "invalid"],
  ["a teen is made an adult", editMember(TEEN, { ageBand: "Adult" }), {}, "ageBandFixed"],
  ["a signed-in teen is made a kid", editMember(TEEN, { ageBand: "Kid" }), {}, "teenHasSignIn"],
  [
    "the Organizer is removed",
    { type: "member.remove", memberId: ORGANIZER },
    { by: GUARDIAN },
    "organizerStays",
  ],
  [
    "an adult purges themself",
    { type: "member.purge", memberId: GUARDIAN },
    { by: GUARDIAN },
    "cannotRemoveSelf",
  ],
  [
    "a child cheers their own step",
    { type: "cheer.send", stepId: READ, date: DATE, toId: KID, emoji: "👏" },
    { as: KID },
    "ownStep",
  ],
])("refused when %s", (_name, draft, sending, code) => {
  expect(refusalOf(draft, sending)?.code).toBe(code);
});

test("no child is saved before consent", () => {
  const family = new TestFamily();
  family.data = { ...family.data, family: { ...family.data.family, consentId: null } };
  expect(family.try(addMember("Kid"))).toEqual({ code: "consentNeeded" });
});

test("a goal holds a limited number of steps, restored ones too", () => {
  const family = new TestFamily();
  for (let n = 0; n < LIMITS.stepsPerGoal; n++) family.addStep(`s${n}x`);
  expect(family.try(addStep())).toEqual({ code: "tooManyStepsInGoal" });
  const first = { type: "step.delete", stepId: idOf("s0x") } as const;
  family.do({ ...first, deleted: true }).do(addStep());
  expect(family.try({ ...first, deleted: false })).toEqual({ code: "tooManyStepsInGoal" });
});

describe("bad input names its field and cause", () => {
  test.each([
    [{ title: " \u200b " }, {}, { field: "fields.title", code: "required" }],
    [{ title: "a".repeat(81) }, {}, { field: "fields.title", code: "tooLong", max: 80 }],
    [{ dueDate: "2027-02-30" }, {}, { field: "fields.dueDate", code: "badDate" }],
    [{ timeOfDay: "24:00" }, {}, { field: "fields.timeOfDay", code: "badTime" }],
    [{}, { recurrence: "weekly" }, { field: "plan.weekdays", code: "noWeekday" }],
    [{}, { weekdays: Array(490_000).fill(1) }, { field: "plan.weekdays", code: "tooMany" }],
    [
      { title: "e" + "\u0301\u0316".repeat(50_000) },
      {},
      { field: "fields.title", code: "tooLong", max: 80 },
    ],
    [
      {},
      { recurrence: "weekly", weekdays: [1], every: 9 },
      { field: "plan.every", code: "badInterval" },
    ],
    [{}, { recurrence: "monthly" }, { field: "plan.monthDay", code: "badMonthDay" }],
    [{}, { recurrence: "flexible" }, { field: "plan.timesPerWeek", code: "badTimesPerWeek" }],
    [
      {},
      { recurrence: "daily", lastDay: "2027-02-28" },
      { field: "plan.lastDay", code: "endsBeforeStart" },
    ],
    [{}, { recurrence: "daily", turns: [KID] }, { field: "plan.turns", code: "tooFewTurns" }],
    [{}, { turns: [KID, TEEN] }, { field: "plan.turns", code: "takesNoTurns" }],
    [{}, { targetCount: 366 }, { field: "plan.targetCount", code: "badCount" }],
    [{}, { ownerId: "" }, { field: "plan.ownerId", code: "required" }],
    [{}, { ownerId: "constructor" }, { field: "plan.ownerId", code: "invalid" }],
  ])("%j %j", (fields, plan, problem) => {
    expect(refusalOf(addStep(fields, plan))).toEqual({ code: "invalid", problem });
  });
});

test.each([
  ["  Brush \n teeth ", "Brush teeth"],
  ["Zoe\u0308", "Zoë"],
  ["👩🏽‍🚀 Zoë", "👩🏽‍🚀 Zoë"],
  ["a\u0000b\ud800", "ab"],
  ["🏊".repeat(80), "🏊".repeat(80)],
])("typed text %j is kept as %j", (typed, kept) => {
  expect(titleSchema.parse(typed)).toBe(kept);
});
