import fc from "fast-check";
import rrule from "rrule";
import { expect, test } from "vitest";
import { daysFrom, dueOn, NTHS, nextDates, currentPlan, settingsOf, shiftDay } from "../src";
import { GUARDIAN, KID, TEEN, TestFamily } from "./support";

const { RRule, Weekday } = rrule;
const ZONES = ["UTC", "America/Santiago", "Australia/Lord_Howe", "Pacific/Kiritimati"];
/** Shortly before week 53, a leap day, short months and clock changes. */
const STARTS = ["2026-12-01", "2028-01-20", "2027-08-25", "2032-11-28", "2027-02-20"];

const upTo = (max) => fc.integer({ min: 1, max });
const ofKind = (kind, settings) => fc.record({ kind: fc.constant(kind), ...settings });

const timetable = fc.record({
  zone: fc.constantFrom(...ZONES),
  firstDay: fc
    .tuple(fc.constantFrom(...STARTS), fc.oneof(fc.nat(45), fc.nat(3000)))
    .map(([start, days]) =>
      new Date(Date.parse(start) + days * 86_400_000).toISOString().slice(0, 10),
    ),
  rhythm: fc.oneof(
    ofKind("daily", { every: fc.oneof(upTo(1), upTo(30)) }),
    ofKind("weekly", {
      every: fc.oneof(upTo(1), upTo(8)),
      weekdays: fc.uniqueArray(upTo(7), { minLength: 1 }),
    }),
    ofKind("monthlyByDate", { monthDay: fc.oneof(upTo(31), fc.integer({ min: 28, max: 31 })) }),
    ofKind("monthlyByWeekday", { weekday: upTo(7), nth: fc.constantFrom(...NTHS) }),
  ),
  length: fc.integer({ min: 60, max: 430 }),
});

function byRrule(rhythm, firstDay, lastDay) {
  const range = { dtstart: new Date(firstDay), until: new Date(lastDay), wkst: RRule.MO };
  const weekly = {
    ...range,
    freq: RRule.WEEKLY,
    byweekday: rhythm.weekdays?.map((day) => day - 1),
  };
  const options = {
    daily: () => ({ freq: RRule.DAILY, interval: rhythm.every }),
    // rrule counts weeks from its start, and ours count from the first occurrence.
    weekly: () => ({ ...weekly, interval: rhythm.every, dtstart: new RRule(weekly).all()[0] }),
    monthlyByDate: () => ({
      freq: RRule.MONTHLY,
      bymonthday: [28, 29, 30, rhythm.monthDay].filter((date) => date <= rhythm.monthDay),
      bysetpos: -1,
    }),
    monthlyByWeekday: () => ({
      freq: RRule.MONTHLY,
      byweekday: new Weekday(rhythm.weekday - 1, rhythm.nth),
    }),
  }[rhythm.kind]();
  return new RRule({ ...range, ...options }).all().map((date) => date.toISOString().slice(0, 10));
}

function planned({ zone, firstDay, rhythm, length }, plan) {
  process.env.TZ = zone;
  const lastDay = shiftDay(firstDay, length);
  const family = new TestFamily(shiftDay(firstDay, -3));
  const stepId = family.addStep("step", { ...settingsOf(rhythm), firstDay, lastDay, ...plan });
  const days = daysFrom(family.today, shiftDay(lastDay, 60));
  const rowOn = (day) => dueOn(family.data, family.data.steps[stepId], day);
  return { family, stepId, days, rowOn, expected: byRrule(rhythm, firstDay, lastDay) };
}

test("a step that is ticked whenever due falls on the days that rrule gives", () => {
  fc.assert(
    fc.property(timetable, upTo(20), fc.boolean(), (given, targetCount, keepGoing) => {
      const { family, stepId, days, rowOn, expected } = planned(given, { targetCount, keepGoing });
      expect(nextDates(currentPlan(family.data.steps[stepId]), family.today, 3)).toEqual(
        expected.slice(0, 3),
      );
      let ticksLeft = targetCount + 2;
      const due = days.filter(
        (day) => rowOn(day) && (ticksLeft-- <= 0 || family.tick(stepId, day)),
      );
      expect(due).toEqual(keepGoing ? expected : expected.slice(0, targetCount));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("turns go round those days, each time or each week that has one", () => {
  const turns = [KID, TEEN, GUARDIAN];
  const weekOf = (day) => Math.floor((Date.parse(day) - Date.parse("2024-01-01")) / 604_800_000);
  fc.assert(
    fc.property(timetable, fc.constantFrom("time", "week"), (given, turnBy) => {
      const { rowOn, expected } = planned(given, { turns, turnBy });
      const weeks = [...new Set(expected.map(weekOf))];
      const turnOn = (day, index) =>
        turns[(turnBy === "time" ? index : weeks.indexOf(weekOf(day))) % 3];
      expect(expected.map((day) => rowOn(day).ownerId)).toEqual(expected.map(turnOn));
    }),
    { seed: 2, numRuns: 200 },
  );
});
