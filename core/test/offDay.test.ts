import { beforeEach, expect, test } from "vitest";
import { addRest, awaitedList, dayOffList, daysFrom, movedAwayList } from "../src";
import { GOAL, GUARDIAN, idOf, KID, TEEN, TestFamily } from "./support";

const [MONDAY, TUESDAY, WEDNESDAY, , FRIDAY] = daysFrom("2027-03-01", "2027-03-05");
const ON_FRIDAYS = { recurrence: "weekly", weekdays: [5] };

let family;
beforeEach(() => void (family = new TestFamily(MONDAY)));

const titles = (list, day = WEDNESDAY) =>
  list(family.data, day).map((row) => `${family.data.steps[row.stepId].title} ${row.date}`);

test("a running step without a row that day can take an extra tick", () => {
  const swim = family.addStep("Swim", ON_FRIDAYS);
  family.addStep("Daily");
  family.addStep("Once", { recurrence: "once" });
  family.addStep("Not begun", { firstDay: FRIDAY });
  family.addStep("Ended", { lastDay: TUESDAY });
  family.tick(family.addStep("Met", { targetCount: 1 }));
  expect(titles(dayOffList)).toEqual([`Swim ${WEDNESDAY}`]);
  family.tick(swim, WEDNESDAY);
  expect(titles(dayOffList)).toEqual([]);
});

test("a moved row is found on the day that it left, until it is ticked", () => {
  const stepId = family.addStep("Swim", ON_FRIDAYS);
  family.do({ type: "occurrence.move", stepId, date: FRIDAY, to: WEDNESDAY });
  expect(titles(movedAwayList, FRIDAY)).toEqual([`Swim ${WEDNESDAY}`]);
  expect(titles(movedAwayList)).toEqual([]);
  family.tick(stepId, WEDNESDAY);
  expect(titles(movedAwayList, FRIDAY)).toEqual([]);
});

test("adults' steps are awaited once the child has done their part", () => {
  const practice = family.addStep("Practise", { targetCount: 1 });
  family.addStep("Book", { recurrence: "once", ownerId: GUARDIAN });
  family.addStep("Drive", { ...ON_FRIDAYS, ownerId: GUARDIAN });
  family.addStep("Due today", { ownerId: GUARDIAN });
  family.addStep("Sibling", { recurrence: "once", ownerId: TEEN });
  expect(titles(awaitedList)).toEqual([]);

  family.tick(practice);
  expect(titles(awaitedList)).toEqual(["Book null", `Drive ${WEDNESDAY}`]);

  const away = { memberId: KID, from: WEDNESDAY, to: FRIDAY, withGoals: true };
  family.do(addRest(idOf("away"), away).drafts[0]);
  expect(titles(awaitedList)).toEqual(["Book null"]);

  family.do({ type: "goal.pause", goalId: GOAL, through: FRIDAY });
  expect(titles(awaitedList)).toEqual([]);
});
