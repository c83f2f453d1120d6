import fc from "fast-check";
import { expect, test } from "vitest";
import {
  dayBefore,
  dayList,
  daysFrom,
  dueOn,
  allTicks,
  isOnceStep,
  goalProgress,
  listedSteps,
  listsFor,
  planReminders,
  DEFAULT_QUIET_HOURS,
  remindableMembers,
  shiftDay,
  ticksOf,
} from "../src";
import { GOAL, KID, ORGANIZER, TEEN, TestFamily } from "./support";
import { EVERYONE, familyActions, playActions } from "./support/randomFamily";

const forRandomFamilies = (check: (family: TestFamily) => void) =>
  fc.assert(
    fc.property(familyActions, (actions) => check(playActions(actions))),
    { seed: 2, numRuns: 200, endOnFailure: true },
  );

test("each occurrence is on exactly one person's list", () => {
  let dueCount = 0;
  forRandomFamilies(({ data, today }) => {
    for (const day of daysFrom(shiftDay(today, -4), shiftDay(today, 4))) {
      const rows = EVERYONE.flatMap((id) => Object.values(listsFor(data, id, day)).flat());
      // One that two phones ticked for different members shows as done for the second too.
      const isOwners = ({ stepId, date, tick }) =>
        !tick || tick === ticksOf(data, data.steps[stepId], date)[0];
      const keys = rows.filter(isOwners).map((row) => `${row.stepId} ${row.date}`);
      expect(new Set(keys).size).toBe(keys.length);
      for (const step of listedSteps(data).filter((each) => dueOn(data, each, day))) {
        expect(keys).toContain(`${step.id} ${day}`);
        dueCount++;
      }
    }
  });
  expect(dueCount).toBeGreaterThan(500);
});

test("there is one stone for each completion, and for a once step one for each member", () => {
  forRandomFamilies(({ data }) => {
    const keys = allTicks(data).map(
      ({ stepId, memberId, date }) =>
        stepId + memberId + (isOnceStep(data.steps[stepId]) ? "" : date),
    );
    expect(goalProgress(data, GOAL).stones).toBe(new Set(keys).size);
  });
});

test("a new plan never changes an earlier day", () => {
  forRandomFamilies((family) => {
    const past = daysFrom("2027-02-20", dayBefore(family.today));
    const before = past.map((day) => dayList(family.data, day));
    for (const step of listedSteps(family.data).filter((s) => s.plans[0].from < family.today)) {
      const { firstDay, ...settings } = step.plans[0].plan;
      const plan = { ...settings, ownerId: TEEN, weekdays: [3], targetCount: 1 };
      family.try({ type: "step.edit", stepId: step.id, fields: {}, plan });
    }
    expect(past.map((day) => dayList(family.data, day))).toEqual(before);
  });
});

test("899 of 900 is 99%", () => {
  const family = new TestFamily();
  for (const name of ["a", "b", "c"]) {
    const stepId = family.addStep(name, { targetCount: 300 });
    const days = daysFrom(family.today, shiftDay(family.today, name === "c" ? 298 : 299));
    for (const day of days) family.tick(stepId, day);
  }
  expect(goalProgress(family.data, GOAL)).toEqual({
    done: 899,
    total: 900,
    percent: 99,
    status: "active",
    stones: 899,
    ahead: 1,
  });
});

test("rows are in time order, and keep it when ticked", () => {
  const family = new TestFamily();
  const anyTime = family.addStep("any");
  const evening = family.addStep("evening", {}, { timeOfDay: "19:00" });
  const morning = family.addStep("morning", {}, { timeOfDay: "07:30" });
  family.tick(morning);
  const order = dayList(family.data, family.today).map((row) => row.stepId);
  expect(order).toEqual([morning, evening, anyTime]);
});

test("reminders of one moment share a notice, and the plan stops at 60", () => {
  const family = new TestFamily();
  const late = family.addStep("late", {}, { timeOfDay: "22:00", reminder: true });
  const early = family.addStep("early", {}, { timeOfDay: "06:00", reminder: true });
  family.addStep("teens", { ownerId: TEEN }, { timeOfDay: "12:00", reminder: true });
  const memberIds = remindableMembers(family.data, family.data.members[ORGANIZER]).map((m) => m.id);
  expect(memberIds).toEqual([KID, ORGANIZER]);

  const now = new Date(2027, 2, 1, 9);
  const notices = planReminders(family.data, { now, memberIds, quiet: DEFAULT_QUIET_HOURS });
  expect(notices).toHaveLength(60);
  expect(notices.every(({ reminders }) => reminders.length === 2)).toBe(true);
  expect(notices[0]).toMatchObject({
    at: new Date(2027, 2, 2, 7).getTime(),
    reminders: [
      { stepId: late, date: "2027-03-01" },
      { stepId: early, date: "2027-03-02" },
    ],
  });
});
