import { beforeEach, expect, test } from "vitest";
import {
  addRest,
  dayList,
  daysFrom,
  endRest,
  handOverForGood,
  handOverRow,
  removeRest,
  restsOf,
  setSkipped,
} from "../src";
import { GUARDIAN, idOf, KID, TEEN, TestFamily } from "./support";

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = daysFrom("2027-03-01", "2027-03-05");
const INITIALS = { [KID]: "M", [TEEN]: "L", [GUARDIAN]: "A" };

let family;
let stepId;
beforeEach(() => {
  family = new TestFamily(MONDAY);
  stepId = family.addStep("Feed the cat");
  family.today = WEDNESDAY;
});

/** Whose list holds the step from Monday to Friday. */
const week = () =>
  daysFrom(MONDAY, FRIDAY)
    .map((day) => INITIALS[dayList(family.data, day)[0]?.ownerId] ?? "-")
    .join("");
const make = (drafts) => drafts.forEach((draft) => family.do(draft));
const forGood = (date, toId) =>
  handOverForGood(family.data, family.data.steps[stepId], date, toId, WEDNESDAY);
const forDay = (date, toId) =>
  handOverRow(family.data, family.data.steps[stepId], date, toId, WEDNESDAY);
const rest = (from, to) => addRest(idOf("rest"), { memberId: KID, from, to });

function expectUndoable(edit, after) {
  const before = week();
  make(edit.drafts);
  expect(week()).toBe(after);
  make(edit.undo);
  expect(week()).toBe(before);
}

test("Not today takes off one day", () =>
  expectUndoable(setSkipped(stepId, WEDNESDAY, true), "MM-MM"));

test("a day is handed over, and on to someone else", () => {
  expectUndoable(forDay(THURSDAY, TEEN), "MMMLM");
  make(forDay(THURSDAY, TEEN).drafts);
  expectUndoable(forDay(THURSDAY, GUARDIAN), "MMMAM");
  expectUndoable(forDay(THURSDAY, KID), "MMMMM");
});

test("from now on leaves earlier days, but takes the row that was tapped", () => {
  expectUndoable(forGood(WEDNESDAY, TEEN), "MMLLL");
  expectUndoable(forGood(MONDAY, TEEN), "LMLLL");
  make(forDay(WEDNESDAY, GUARDIAN).drafts);
  expectUndoable(forGood(WEDNESDAY, TEEN), "MMLLL");
});

test("a finished day stays with whoever did it", () => {
  family.tick(stepId);
  expectUndoable(forGood(WEDNESDAY, TEEN), "MMMLL");
});

test("rest days are backdated, ended and removed", () => {
  expectUndoable(rest(TUESDAY, THURSDAY), "M---M");
  make(rest(TUESDAY, THURSDAY).drafts);
  expectUndoable(endRest(restsOf(family.data, KID)[0], WEDNESDAY), "M-MMM");
  expectUndoable(removeRest(restsOf(family.data, KID)[0]), "MMMMM");
});

test("ending a rest on its first day leaves none of it", () => {
  make(rest(WEDNESDAY, FRIDAY).drafts);
  expectUndoable(endRest(restsOf(family.data, KID)[0], WEDNESDAY), "MMMMM");
});
