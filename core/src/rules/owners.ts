/** Who is meant to do an occurrence, before anyone has ticked it. */
import type { Exception } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { isOnce, recursOn } from "../rhythm";
import { isPresent } from "./members";
import { isOnceStep, planOn, planVersionOn } from "./plans";
import { firstFree, turnOrderOn } from "./turns";

/** Whether this is a once step's only occurrence, which no date pins down. */
export const isSoleOccurrence = (step: Step, date: Day | null): boolean =>
  date === null || (isOnceStep(step) && isOnce(planOn(step, date)));

/** The move that brought an occurrence to a day. The day's own occurrence comes first. */
export function moveOnto(data: FamilyData, step: Step, day: Day): Exception | undefined {
  const moves = logOf(data, step.id).moves();
  const move = moves.onto.get(day);
  if (!move) return undefined;
  const plan = planOn(step, day);
  return isOnce(plan) || (recursOn(plan, day) && !moves.from.has(day)) ? undefined : move;
}

/** What was done to the occurrence that is now on a day. It travels with a move. */
export const exceptionFor = (data: FamilyData, step: Step, day: Day): Exception | undefined =>
  moveOnto(data, step, day) ?? logOf(data, step.id).exceptionOn(day);

/** Whom an occurrence was handed to, even if they have since left. */
export function handedTo(data: FamilyData, step: Step, day: Day): string | null {
  const { plan, stamps } = planVersionOn(step, day);
  if (!isOnce(plan)) return exceptionFor(data, step, day)?.handedTo ?? null;
  // A once step keeps its hand-over through a new date, and loses it to a new owner.
  const recurring = step.plans.find((version) => version.from > day && !isOnce(version.plan));
  const onceUntil = recurring?.stamps.recurrence ?? Infinity;
  let latest: Pick<Exception, "handedTo" | "handedAt"> = {
    handedTo: null,
    handedAt: Math.max(stamps.ownerId ?? 0, stamps.recurrence ?? 0),
  };
  for (const exception of logOf(data, step.id).exceptions()) {
    const isMeant = exception.date === day || exception.handedAt < onceUntil;
    if (isMeant && exception.handedAt > latest.handedAt) latest = exception;
  }
  return latest.handedTo;
}

export interface Assignment {
  ownerId: string;
  /** Whose turn it really is. They are resting, or have left the family. */
  coveringFor?: string;
}

/** Whose it is by the plan and its turns, before any hand-over. */
export function plannedAssignment(data: FamilyData, step: Step, day: Day): Assignment {
  const { plan, stamps } = planVersionOn(step, day);
  const move = moveOnto(data, step, day);
  // A moved occurrence keeps its owner until the step gets a new one.
  const kept = move && move.movedAt > (stamps.ownerId ?? 0) ? move.movedFor : null;
  const order = turnOrderOn(step, kept && move ? move.date : day);
  const ownerId = kept ?? order?.[0] ?? plan.ownerId;
  const free = order && firstFree(data, [ownerId, ...order], day);
  return free && free !== ownerId ? { ownerId: free, coveringFor: ownerId } : { ownerId };
}

/** Whoever it was handed to, else whose it is by the plan of that day. */
export function assignmentOn(data: FamilyData, step: Step, day: Day): Assignment {
  const ownerId = handedTo(data, step, day);
  return ownerId && isPresent(data, ownerId) ? { ownerId } : plannedAssignment(data, step, day);
}
