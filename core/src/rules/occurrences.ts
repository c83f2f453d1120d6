import type { Tick } from "../history/page";
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { laterDay } from "./days";
import { isPresent, restOn } from "./members";
import { isArchivedOn, isOnce, currentPlan, planOn, recursOn } from "./plans";

/** One step on one day, and so one row on one person's list. */
export interface Occurrence {
  stepId: string;
  /** Null for a once step without a date. */
  date: Day | null;
  ownerId: string;
  tick: Tick | null;
}

/** The ticks that make an occurrence done. Any tick does that for a once step. */
export function ticksOf(data: FamilyData, step: Step, date: Day | null): Tick[] {
  const log = logOf(data, step.id);
  return date === null || isOnce(planOn(step, date)) ? log.ticks() : log.ticksOn(date);
}

/** Who is meant to do it: whoever it was handed to, else the step's owner on `ownerDay`. */
export function assigneeOf(data: FamilyData, step: Step, date: Day | null, ownerDay: Day): string {
  const handedTo = date && logOf(data, step.id).exceptionOn(date)?.handedTo;
  return handedTo && isPresent(data, handedTo) ? handedTo : planOn(step, ownerDay).ownerId;
}

/** The occurrence, due or not. Open once steps pass today as `ownerDay`, to follow a new owner. */
export function occurrenceOf(
  data: FamilyData,
  step: Step,
  date: Day | null,
  ownerDay: Day,
): Occurrence {
  const tick = ticksOf(data, step, date)[0] ?? null;
  const ownerId = tick?.memberId ?? assigneeOf(data, step, date, ownerDay);
  return { stepId: step.id, date, ownerId, tick };
}

function isDeletedOn(data: FamilyData, step: Step, day: Day): boolean {
  const goalDeletedOn = data.goals[step.goalId]?.deletedOn;
  return (!!step.deletedOn && step.deletedOn <= day) || (!!goalDeletedOn && goalDeletedOn <= day);
}

export function isClosedOn(data: FamilyData, step: Step, day: Day): boolean {
  const goal = data.goals[step.goalId];
  return !goal || isDeletedOn(data, step, day) || isArchivedOn(goal, day);
}

/** Whether the plan asks for this day, before "Not today" and rest days. */
export function isPlannedOn(data: FamilyData, step: Step, day: Day): boolean {
  const plan = planOn(step, day);
  if (isOnce(plan) ? step.dueDate !== day : !recursOn(plan, day)) return false;
  if (isClosedOn(data, step, day)) return false;
  if (isOnce(plan) || plan.keepGoing) return true;
  return day <= (logOf(data, step.id).nthDay(plan.targetCount) ?? day);
}

export const isSkippedOn = (data: FamilyData, step: Step, day: Day): boolean =>
  logOf(data, step.id).exceptionOn(day)?.skipped ?? false;

/** The step's occurrence on a day if it is due then, done or not. */
export function dueOn(data: FamilyData, step: Step, day: Day): Occurrence | null {
  if (!isPlannedOn(data, step, day) || isSkippedOn(data, step, day)) return null;
  const occurrence = occurrenceOf(data, step, day, day);
  return restOn(data, occurrence.ownerId, day) ? null : occurrence;
}

/** The step's row on a day: it is due, or it recurs and was ticked all the same. */
export function occurrenceOn(data: FamilyData, step: Step, day: Day): Occurrence | null {
  const due = dueOn(data, step, day);
  if (due || !logOf(data, step.id).isTicked(day)) return due;
  if (isOnce(planOn(step, day)) || isDeletedOn(data, step, day)) return null;
  return occurrenceOf(data, step, day, day);
}

/** A once step's only occurrence, wherever its date lies. Null for a recurring step. */
export function onceOccurrence(data: FamilyData, step: Step, today: Day): Occurrence | null {
  if (!isOnce(currentPlan(step))) return null;
  return occurrenceOf(data, step, step.dueDate, laterDay(step.dueDate ?? today, today));
}
