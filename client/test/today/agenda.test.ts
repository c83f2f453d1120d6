import {
  dayList,
  laterList,
  shiftDay,
  skippedList,
  stillOpenList,
  thisWeekList,
  untickDraft,
} from "@family-trail/core";
import { GOAL, idOf, KID, TEEN, TestFamily } from "@family-trail/core/testing";
import fc from "fast-check";
import { listedRows, rowKey, tallyOf } from "@/components/today/agenda";

const TODAY = "2027-03-03";
const CORE_LISTS = {
  day: dayList,
  skipped: skippedList,
  stillOpen: stillOpenList,
  thisWeek: thisWeekList,
  later: laterList,
};

function busyFamily() {
  const family = new TestFamily(shiftDay(TODAY, -3));
  const steps = [
    family.addStep("Twice only", { targetCount: 2 }),
    family.addStep("Fridays", {
      recurrence: "weekly",
      weekdays: [5],
      targetCount: 1,
      ownerId: TEEN,
    }),
    family.addStep("Overdue", { recurrence: "once" }, { dueDate: family.today }),
    family.addStep("Undated", { recurrence: "once" }),
  ];
  family.today = TODAY;
  return { family, steps };
}

test("remembered lists equal core's after any run of ticks, skips, hand-overs and edits", () => {
  const move = fc.record({
    kind: fc.nat(6),
    step: fc.nat(3),
    offset: fc.integer({ min: -3, max: 6 }),
    on: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(move, { minLength: 5, maxLength: 25 }), (moves) => {
      const { family, steps } = busyFamily();
      for (const { kind, step, offset, on } of moves) {
        const row = { stepId: steps[step], date: shiftDay(TODAY, offset) };
        family.try(
          [
            { type: "tick.set", ...row, memberId: on ? KID : TEEN },
            untickDraft(family.data, row),
            { type: "occurrence.skip", ...row, skipped: on },
            { type: "occurrence.hand", ...row, toId: on ? TEEN : null },
            {
              type: "rest.set",
              restId: idOf("rest"),
              fields: { memberId: KID, from: row.date, to: row.date, cancelled: on },
            },
            { type: "goal.archive", goalId: GOAL, archived: on && step === 0 },
            { type: "step.edit", stepId: row.stepId, fields: { timeOfDay: on ? "07:00" : null } },
          ][kind],
        );
        for (const [name, list] of Object.entries(CORE_LISTS)) {
          expect(listedRows(family.data, name, TODAY).map(rowKey)).toEqual(
            list(family.data, TODAY).map(rowKey),
          );
        }
      }
    }),
    { seed: 3, numRuns: 60 },
  );
});

test("a tick that moves no row keeps every list and changes the tally", () => {
  const { family, steps } = busyFamily();
  const lists = () => Object.keys(CORE_LISTS).map((name) => listedRows(family.data, name, TODAY));
  const before = lists();
  family.tick(steps[0]);
  lists().forEach((rows, index) => expect(rows).toBe(before[index]));
  expect(tallyOf(family.data, KID, TODAY)).toEqual({ done: 1, total: 1 });
  expect(tallyOf(family.data, TEEN, TODAY)).toEqual({ done: 0, total: 0 });
});
