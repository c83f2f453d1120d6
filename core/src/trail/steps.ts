/** A goal's steps as they are listed under its trail. */
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { isClosedOn } from "../rules/closings";
import { dayAfter } from "../rules/days";
import { dueRangeOf, nextDue } from "../rules/dueRange";
import { stepsOf } from "../rules/goals";
import {
  dueOn,
  occurrenceOf,
  occurrenceOn,
  onceOccurrence,
  type Occurrence,
} from "../rules/occurrences";
import { extraRow } from "../rules/offDay";
import { oneMoreList } from "../rules/oneMore";
import { currentPlan, isOnceStep } from "../rules/plans";
import { goalProgress, isStepMet, stepProgress } from "../rules/progress";
import { rowFacts } from "../rules/rowFacts";

/** Today's row of a step, or a once step's only one. */
export interface StepStanding extends Omit<Occurrence, "tick"> {
  /** The row is on a list, or is offered as "One more". */
  isOffered: boolean;
  /** It is not, but could be ticked all the same. */
  takesExtra: boolean;
  isDone: boolean;
  /** When a recurring step is due after today. */
  next: Day | null;
}

export function standingOf(data: FamilyData, step: Step, today: Day): StepStanding {
  const isOpen = !isClosedOn(data, step, today);
  const listed =
    onceOccurrence(data, step, today) ??
    occurrenceOn(data, step, today) ??
    oneMoreList(data, today).find(({ stepId }) => stepId === step.id);
  const { tick, ...row }: Occurrence = listed ?? {
    ...occurrenceOf(data, step, today, today),
    extra: true,
  };
  const hasNext = !isOnceStep(step) && !rowFacts(data, row).isLastTime;
  return {
    ...row,
    isOffered: !!listed && (isOpen || tick?.tickedOn === today),
    isDone: !!tick,
    takesExtra: !listed && !!extraRow(data, step, today),
    next: (hasNext && nextDue(data, step, dayAfter(today))?.date) || null,
  };
}

function isMetOn(data: FamilyData, step: Step, day: Day): boolean {
  const metOn =
    onceOccurrence(data, step, day)?.tick?.tickedOn ??
    logOf(data, step.id).nthDay(stepProgress(data, step).target);
  return metOn === day;
}

/** Those due today, then those still to come, then those finished on an earlier day. */
export function stepsInTurn(data: FamilyData, goalId: string, today: Day): Step[] {
  const all = stepsOf(data, goalId);
  const due = all.filter((step) => dueOn(data, step, today));
  // A step finished today keeps its place, so that rows do not jump under a finger.
  const toCome = all.filter((step) => !isStepMet(data, step) || isMetOn(data, step, today));
  return [...new Set([...due, ...toCome, ...all])];
}

/** Active, or finished with a step that keeps its trail going. */
export function isUnderWay(data: FamilyData, goalId: string, today: Day): boolean {
  const { status } = goalProgress(data, goalId);
  if (status !== "completed") return status === "active";
  const keepsGoing = (step: Step) =>
    currentPlan(step).keepGoing && !isOnceStep(step) && dueRangeOf(data, step).last >= today;
  return stepsOf(data, goalId).some(keepsGoing);
}
