import fc from "fast-check";
import rrule from "rrule";
import { expect, test } from "vitest";
import { daysFrom, dueOn, shiftDay } from "../src";
import { TestFamily } from "./support";

const { RRule } = rrule;
const ZONES = ["UTC", "America/Santiago", "Australia/Lord_Howe", "Pacific/Kiritimati"];

test("a step that is ticked whenever due falls on the days that rrule gives", () => {
  const input = fc.record({
    zone: fc.constantFrom(...ZONES),
    start: fc.integer({ min: 0, max: 3000 }),
    weekdays: fc.option(fc.uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1 })),
    targetCount: fc.integer({ min: 1, max: 20 }),
    keepGoing: fc.boolean(),
  });
  fc.assert(
    fc.property(input, ({ zone, start, weekdays, targetCount, keepGoing }) => {
      process.env.TZ = zone;
      const firstDay = shiftDay("2026-01-01", start);
      const lastDay = shiftDay(firstDay, 150);
      const family = new TestFamily(shiftDay(firstDay, -3));
      const stepId = family.addStep("step", {
        recurrence: weekdays ? "weekly" : "daily",
        weekdays: weekdays ?? [],
        firstDay,
        targetCount,
        keepGoing,
      });
      const due = daysFrom(family.today, lastDay).filter(
        (day) => dueOn(family.data, family.data.steps[stepId], day) && family.tick(stepId, day),
      );

      const expected = new RRule({
        freq: weekdays ? RRule.WEEKLY : RRule.DAILY,
        byweekday: weekdays?.map((weekday) => weekday - 1),
        dtstart: new Date(firstDay),
        ...(keepGoing ? { until: new Date(lastDay) } : { count: targetCount }),
      });
      expect(due).toEqual(expected.all().map((date) => date.toISOString().slice(0, 10)));
    }),
    { seed: 1, numRuns: 150 },
  );
});
