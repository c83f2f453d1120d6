import { distinctBy } from "../collections";
import type { Tick } from "../history/packedMonth";
import { logOf, type StepLog } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Plan } from "../model/plan";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { isOnce, recursOn, weeklyQuota } from "../rhythm";
import { isClosedOn, isDeletedOn } from "./closings";
import { laterDay, mondayOf } from "./days";
import { isAdult } from "./members";
import { assignmentOn, exceptionFor, handedTo, isSoleOccurrence, moveOnto } from "./owners";
import { isOnceStep, planOn } from "./plans";
import { restOn, restsWithGoals } from "./rests";

/** One step on one day, and so one row on one person's list. */
export interface Occurrence {
  stepId: string;
  /** Null for a once step without a date. */
  date: Day | null;
  ownerId: string;
  tick: Tick | null;
  /** Where it was planned, if it was moved here. */
  movedFrom?: Day;
  /** Whose turn it really is. They are resting, or have left the family. */
  coveringFor?: string;
  /** Ticked, or offered, on a day when it is not due. */
  extra?: true;
}

/** The ticks that make an occurrence done. Any tick does that for a once step. */
export function ticksOf(data: FamilyData, step: Step, date: Day | null): Tick[] {
  const log = logOf(data, step.id);
  return date === null || isSoleOccurrence(step, date) ? log.ticks() : log.ticksOn(date);
}

/** The occurrence, due or not. Open once steps pass today as `ownerDay`, to follow a new owner. */
export function occurrenceOf(
  data: FamilyData,
  step: Step,
  date: Day | null,
  ownerDay: Day,
): Occurrence {
  const tick = ticksOf(data, step, date)[0] ?? null;
  const owner = tick ? { ownerId: tick.memberId } : assignmentOn(data, step, ownerDay);
  const row: Occurrence = { stepId: step.id, date, ...owner, tick };
  const move = date && moveOnto(data, step, date);
  return move ? { ...row, movedFrom: move.date } : row;
}

export const ticksEarlierInWeek = (log: Pick<StepLog, "countBefore">, day: Day): number =>
  log.countBefore(day) - log.countBefore(mondayOf(day));

/** Whether the ticks before a day have reached that day's target. */
export const isTargetMetBefore = (log: StepLog, plan: Plan, day: Day): boolean =>
  (log.nthDay(plan.targetCount) ?? day) < day;

/** Whether the plan, with its moves, asks for this day, before "Not today" and rest days. */
export function isPlannedOn(data: FamilyData, step: Step, day: Day): boolean {
  const plan = planOn(step, day);
  if (isOnce(plan)) return step.dueDate === day && !isClosedOn(data, step, day);
  const log = logOf(data, step.id);
  const moves = log.moves();
  const isNamed = moves.onto.has(day) || (recursOn(plan, day) && !moves.from.has(day));
  if (!isNamed || isClosedOn(data, step, day)) return false;
  if (!plan.keepGoing && isTargetMetBefore(log, plan, day)) return false;
  const quota = weeklyQuota(plan);
  return quota === null || ticksEarlierInWeek(log, day) < quota;
}

export const isSkippedOn = (data: FamilyData, step: Step, day: Day): boolean =>
  exceptionFor(data, step, day)?.skipped ?? false;

/** Whether a rest takes this owner's row of a step away: their own, or that of the goal's child. */
export function isRestingOn(data: FamilyData, step: Step, ownerId: string, day: Day): boolean {
  if (restOn(data, ownerId, day)) return true;
  const [goal, owner] = [data.goals[step.goalId], data.members[ownerId]];
  if (!goal || !owner || !isAdult(owner) || !restsWithGoals(data, goal.childId, day)) return false;
  return !planOn(step, day).turns && handedTo(data, step, day) !== ownerId;
}

/** The step's occurrence on a day if it is due then, done or not. */
export function dueOn(data: FamilyData, step: Step, day: Day): Occurrence | null {
  if (!isPlannedOn(data, step, day)) return null;
  const row = occurrenceOf(data, step, day, day);
  if (row.tick) return row;
  if (isSkippedOn(data, step, day)) return null;
  return isOnce(planOn(step, day)) || !isRestingOn(data, step, row.ownerId, day) ? row : null;
}

/** The step's row on a day: it is due, or it recurs and was ticked all the same. */
export function occurrenceOn(data: FamilyData, step: Step, day: Day): Occurrence | null {
  const due = dueOn(data, step, day);
  if (due || isOnceStep(step) || !logOf(data, step.id).isTicked(day)) return due;
  const goal = data.goals[step.goalId];
  if (!goal || isDeletedOn(goal, day) || isDeletedOn(step, day)) return null;
  return { ...occurrenceOf(data, step, day, day), extra: true };
}

/** A once step's only occurrence, wherever its date lies. Null for a recurring step. */
export function onceOccurrence(data: FamilyData, step: Step, today: Day): Occurrence | null {
  if (!isOnceStep(step)) return null;
  return occurrenceOf(data, step, step.dueDate, laterDay(step.dueDate ?? today, today));
}

/** An occurrence that two phones ticked for different members shows as done for each. */
export function forEachTicker(data: FamilyData, step: Step, row: Occurrence): Occurrence[] {
  if (!row.tick) return [row];
  const ticks = distinctBy(ticksOf(data, step, row.date), (tick) => tick.memberId);
  return ticks.map((tick) => (tick === row.tick ? row : { ...row, ownerId: tick.memberId, tick }));
}
