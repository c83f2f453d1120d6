import { readFileSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  dayDone,
  familyDataSchema,
  goalProgress,
  goalsOf,
  listsFor,
  lostTextsOf,
  membersOf,
  shiftDay,
  stepsOf,
  stonesOf,
  streakOf,
} from "../src";
import { companionOf, keepsakesOfGoal } from "../src/album";
import { exportJsonOf, ExportReader, familyExportSchema, NO_ACCOUNT_RECORDS } from "../src/export";
import { busyFamily } from "../src/sample";
import { familyActions, longLife, playActions, playLongLife } from "./support/randomFamily";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "./support/testFamily";

const NOW = Date.UTC(2030, 0, 1);

const exportOf = (data) => JSON.parse([...exportJsonOf(data, NO_ACCOUNT_RECORDS, NOW)].join(""));

let idCount = 0;
const newId = () => idOf(`new${(++idCount * 7919) % 100_000}x`);

function importOf(file, memberId = ORGANIZER, now = NOW) {
  const reader = new ExportReader(now);
  for (const [field, value] of Object.entries(file)) {
    const rows = typeof value === "object" ? Object.entries(value) : [];
    for (const [key, row] of rows) reader.takeRow(field, key, row);
    reader.takeField(field, value);
  }
  const finishing = reader.finish({ memberId, consentId: idOf("newconsent"), newId });
  for (;;) {
    const { done, value } = finishing.next();
    if (done) return value;
  }
}

const idsIn = ({ family, members, goals, steps, rests }) =>
  [family.id, ...[members, goals, steps, rests].flatMap(Object.keys)].sort();

/** All that a family sees around one day, with each id as its rank among the family's ids. */
function whatIsSeen(data, today) {
  const days = [-8, -2, -1, 0, 1, 9].map((offset) => shiftDay(today, offset));
  const seen = {
    members: membersOf(data).map(({ id }) => ({
      lists: days.map((day) => listsFor(data, id, day)),
      streaks: days.map((day) => streakOf(data, id, day)),
      companion: companionOf(data, id),
      keptTexts: lostTextsOf(data, id),
    })),
    goals: goalsOf(data).map(({ id, treats }) => ({
      treats,
      progress: goalProgress(data, id),
      keepsakes: keepsakesOfGoal(data, data.goals[id]),
      stones: stonesOf(data, id)
        .slice()
        .map((tick) => [tick, dayDone(data.steps[tick.stepId], tick)]),
    })),
  };
  const ranked = (text, id, rank) => text.replaceAll(id, `#${rank}`);
  return JSON.parse(idsIn(data).reduce(ranked, JSON.stringify(seen)));
}

function expectSameAfterRoundTrip({ data, today }) {
  const file = exportOf(data);
  expect(familyExportSchema.parse(file)).toEqual(file);
  const imported = importOf(file, data.family.organizerId);
  expect(familyDataSchema.parse(imported)).toEqual(imported);
  expect(idsIn(imported).filter((id) => idsIn(data).includes(id))).toEqual([]);
  expect(whatIsSeen(imported, today)).toEqual(whatIsSeen(data, today));
  return imported;
}

function familyWithEverything() {
  const family = new TestFamily("2027-03-01");
  const dishes = family.addStep("Dishes", { turns: [KID, TEEN], every: 2, lastDay: "2027-06-01" });
  const piano = family.addStep("Piano", { recurrence: "flexible", timesPerWeek: 3 });
  const book = family.addStep("Book", { recurrence: "once" }, { dueDate: "2027-03-09" });
  const rest = { memberId: KID, from: "2027-03-06", to: "2027-03-07", cancelled: false };
  const notes = (text) => ({
    type: "goal.edit",
    goalId: GOAL,
    fields: { notes: text },
    replaces: "",
  });
  return family
    .tick(dishes)
    .tick(piano)
    .tick(book, "2027-03-09")
    .do({ type: "cheer.send", stepId: piano, date: family.today, toId: KID, emoji: "❤️" })
    .do({ type: "occurrence.move", stepId: dishes, date: "2027-03-03", to: "2027-03-04" })
    .do({
      type: "rest.set",
      restId: idOf("away"),
      fields: { ...rest, repeatWeeks: 2, withGoals: true, label: "At Dad's" },
    })
    .do({ type: "treat.set", goalId: GOAL, place: "end", treat: { title: "Pool", picture: "🏊" } })
    .do({ type: "member.style", memberId: KID, fields: { companion: "frog", look: "map" } })
    .do({ type: "review.write", weekStart: family.today, text: "Went well" })
    .do(notes("Sam's words"))
    .do(notes("Alex's words"), { by: GUARDIAN })
    .do({ type: "goal.pause", goalId: GOAL, through: "2027-03-11" }, { day: "2027-03-10" })
    .do({ type: "goal.finish", goalId: GOAL, finished: true }, { day: "2027-03-13" });
}

describe("lists, stones and streaks are the same after an export and an import", () => {
  test("of some busy days", () => {
    const holds = (actions) => void expectSameAfterRoundTrip(playActions(actions));
    fc.assert(fc.property(familyActions, holds), { seed: 17, numRuns: 60, endOnFailure: true });
  });

  test("of months", () => {
    function holds(stretches) {
      let family;
      playLongLife(stretches, (soFar) => (family = soFar));
      expectSameAfterRoundTrip(family);
    }
    fc.assert(fc.property(longLife, holds), { seed: 17, numRuns: 15, endOnFailure: true });
  });

  test("of half a year with every rhythm, also when it is imported twice", () => {
    const today = "2027-03-03";
    const data = expectSameAfterRoundTrip({ ...busyFamily({ today }), today });
    expectSameAfterRoundTrip({ data, today });
  });

  test("of turns, moves, rests, pauses, treats, companions and kept texts", () => {
    const imported = expectSameAfterRoundTrip(familyWithEverything());
    expect(lostTextsOf(imported, imported.family.organizerId)).toMatchObject([
      { text: "Sam's words" },
    ]);
  });

  test("of two nameless ticks on one day, which are two stones", () => {
    const family = new TestFamily();
    const stepId = family.addStep("Dishes", { ownerId: TEEN });
    family.tick(stepId, family.today, TEEN).tick(stepId, family.today, GUARDIAN);
    for (const memberId of [TEEN, GUARDIAN]) family.do({ type: "member.purge", memberId });
    expect(new Set(exportOf(family.data).completions.map(({ id }) => id)).size).toBe(2);
    const imported = expectSameAfterRoundTrip(family);
    expect(stonesOf(imported, goalsOf(imported)[0].id).length).toBe(2);
  });
});

describe("a file that release 0.1.0 wrote", () => {
  const fixture = (name) =>
    JSON.parse(readFileSync(new URL(`fixtures/${name}`, import.meta.url), "utf8"));
  const file = fixture("export-0.1.0.json");

  test("starts the family that it showed", () => {
    const data = importOf(file, GUARDIAN);
    const [swim, shelved] = goalsOf(data);
    const mia = membersOf(data).find(({ displayName }) => displayName === "Mia");
    const { today: rows } = listsFor(data, mia.id, "2027-03-04");
    expect(rows.map((row) => [data.steps[row.stepId].title, !!row.tick])).toEqual([
      ["Flöat 🏊", true],
    ]);
    expect(stepsOf(data, swim.id).map(({ title }) => title)).toEqual(["Book", "Flöat 🏊"]);
    expect(goalProgress(data, swim.id)).toMatchObject({ stones: 4, percent: 36 });
    expect(goalProgress(data, shelved.id)).toMatchObject({ stones: 1, status: "archived" });
    expect(streakOf(data, mia.id, "2027-03-04")).toBe(3);
    expect(
      membersOf(data)
        .map((each) => `${each.displayName} ${each.role} ${each.hasSignIn}`)
        .sort(),
    ).toEqual(["Alex organizer true", "Leo child false", "Mia child false", "Sam guardian false"]);
  });

  test("has no field that version 2 lacks", () => {
    const fieldsOf = (value, path = "") =>
      Object.entries(value && typeof value === "object" ? value : {}).flatMap(([key, each]) =>
        Array.isArray(value)
          ? fieldsOf(each, path)
          : [path + key, ...fieldsOf(each, `${path + key}.`)],
      );
    const written = fieldsOf(exportOf(importOf(file)));
    const wanted = fieldsOf({ ...file, avatars: {}, consentRecords: [], joinCodes: [] });
    expect(wanted.filter((field) => !written.includes(field))).toEqual([]);
  });
});

test("rows may come in any order, and no time may lie ahead", () => {
  const { data, today } = familyWithEverything();
  const turned = Object.entries(exportOf(data)).map(([field, value]) => [
    field,
    value.reverse?.() ?? value,
  ]);
  const imported = importOf(Object.fromEntries(turned.reverse()));
  expect(whatIsSeen(imported, today)).toEqual(whatIsSeen(data, today));
  expect(JSON.stringify(exportOf(importOf(exportOf(data), ORGANIZER, 1000)))).not.toMatch(
    /2027-..-..T/,
  );
});

const copies = (row, length) =>
  Array.from({ length }, (_, index) => ({ ...row, id: idOf(`copy${index}x`) }));

test.each([
  ["not a Family Trail export", (file) => delete file.format],
  ["A newer release", (file) => (file.version = 3)],
  ["completions: the list is missing", (file) => delete file.completions],
  ["steps.1.title", (file) => (file.steps[1].title = "x".repeat(81))],
  ["steps.0.goalId", (file) => (file.steps[0].goalId = "constructor")],
  ["steps.0.plans", (file) => (file.steps[0].planVersions = [])],
  ["steps.1.id: used twice", (file) => (file.steps[1].id = KID)],
  ["goals.0.createdAt", (file) => (file.goals[0].createdAt = "1 March")],
  ["goals: no such member", (file) => (file.goals[0].childId = idOf("stranger"))],
  ["history: no such step", (file) => (file.completions[0].stepId = idOf("stranger"))],
  ["completions.2.occurrenceDate", (file) => (file.completions[2].occurrenceDate = "2027-02-30")],
  ["cheers.0.emoji", (file) => (file.cheers[0].emoji = "|;,")],
  ["weekReviews.0.weekStart", (file) => (file.weekReviews[0].weekStart = "2000-01-01")],
  ["restDays.0.to", (file) => (file.restDays[0].to = "2027-01-01")],
  ["members.1.avatarPath", (file) => (file.members[1].avatarPath = "avatars/lost.jpg")],
  ["members: more than 30", (file) => file.members.push(...copies(file.members[1], 27))],
  ["stepsPerGoal: more than 200", (file) => file.steps.push(...copies(file.steps[0], 198))],
  ["one of the file's adults", (file) => (file.members[0].ageBand = "Teen")],
])("a bad file is refused with “%s”", (words, spoil) => {
  const file = exportOf(familyWithEverything().data);
  spoil(file);
  expect(() => importOf(file)).toThrow(words);
});
