/** Rows that a day's list offers or mentions although they are not due that day. */
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { isClosedOn } from "./closings";
import { dueRangeOf, stepsFrom, stepsInMonth } from "./dueRange";
import { monthOf } from "./days";
import { goalsOf } from "./goals";
import { listsFor } from "./lists";
import { isAdult } from "./members";
import {
  isRestingOn,
  isSkippedOn,
  type Occurrence,
  occurrenceOf,
  occurrenceOn,
} from "./occurrences";
import { awaitedSteps } from "./oneMore";
import { currentPlan, isOnceStep } from "./plans";

/** The extra tick that a recurring step can take on a day when it has no row. */
export function extraRow(data: FamilyData, step: Step, day: Day): Occurrence | null {
  if (isOnceStep(step) || day < currentPlan(step).firstDay) return null;
  if (isClosedOn(data, step, day) || occurrenceOn(data, step, day)) return null;
  return { ...occurrenceOf(data, step, day, day), extra: true };
}

/** The running steps that have a day off. */
export const dayOffList = (data: FamilyData, day: Day): Occurrence[] =>
  stepsFrom(data, day)
    .filter((step) => dueRangeOf(data, step).last >= day)
    .flatMap((step) => extraRow(data, step, day) ?? []);

/** Where the occurrence that was planned for a day has gone, if it was moved. */
export const movedTo = (data: FamilyData, stepId: string, day: Day): Day | null =>
  logOf(data, stepId).moves().from.get(day)?.movedTo ?? null;

/** The open rows that were moved off a day, each with the date that it has now. */
export const movedAwayList = (data: FamilyData, day: Day): Occurrence[] =>
  stepsInMonth(data, monthOf(day)).flatMap((step) => {
    const to = movedTo(data, step.id, day);
    const row = to && occurrenceOn(data, step, to);
    return row && !row.tick && row.movedFrom === day ? row : [];
  });

/** Adults' steps that are all that a goal waits for, and that today's list does not have. */
export function awaitedList(data: FamilyData, today: Day): Occurrence[] {
  const steps = goalsOf(data).flatMap((goal) => awaitedSteps(data, goal.id, today));
  if (steps.length === 0) return [];
  const { stillOpen, thisWeek, later } = listsFor(data, null, today);
  const listed = [...stillOpen, ...thisWeek, ...later];
  function rowOf(step: Step) {
    if (isOnceStep(step)) return listed.find((row) => row.stepId === step.id);
    const row = extraRow(data, step, today);
    const isPutOff = isSkippedOn(data, step, today) || movedTo(data, step.id, today);
    return row && !isPutOff && !isRestingOn(data, step, row.ownerId, today) ? row : undefined;
  }
  return steps.flatMap((step) => {
    const row = rowOf(step);
    const owner = row && data.members[row.ownerId];
    return owner && isAdult(owner) ? row : [];
  });
}
