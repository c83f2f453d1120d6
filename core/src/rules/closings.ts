/** What stops a step from being due: deleting, archiving, pausing and finishing early. */
import type { FamilyData } from "../model/familyData";
import type { Goal, Step } from "../model/records";
import { type Day, LAST_DAY } from "../model/values";
import { isOnce } from "../rhythm";
import { planOn, versionOn } from "./plans";

export const isArchivedOn = (goal: Goal, day: Day): boolean =>
  versionOn(goal.archiving, day)?.archived ?? false;

export const isArchived = (goal: Goal): boolean => isArchivedOn(goal, LAST_DAY);

/** The last day of the pause that holds on a day, if one does. */
export function pausedThrough(goal: Goal, day: Day): Day | null {
  const through = versionOn(goal.pausing, day)?.through;
  return through && through >= day ? through : null;
}

/** The "We did it" that holds on a day, or by default the one that has not been taken back. */
export function earlyFinishOf(goal: Goal, day = LAST_DAY) {
  const version = versionOn(goal.finishing, day);
  return version?.finished ? version : null;
}

/** "We did it" meets the steps that were there. One added afterwards opens the goal again. */
export const isMetEarly = (goal: Goal, step: Step, day = LAST_DAY): boolean =>
  step.createdAt <= (earlyFinishOf(goal, day)?.at ?? -1);

export const isDeletedOn = (item: Goal | Step, day: Day): boolean =>
  versionOn(item.deleting, day)?.deleted ?? false;

export const isGoalClosedOn = (goal: Goal, day: Day): boolean =>
  isDeletedOn(goal, day) || isArchivedOn(goal, day) || pausedThrough(goal, day) !== null;

export function isClosedOn(data: FamilyData, step: Step, day: Day): boolean {
  const goal = data.goals[step.goalId];
  if (!goal || isDeletedOn(step, day) || isGoalClosedOn(goal, day)) return true;
  if (!isMetEarly(goal, step, day)) return false;
  const plan = planOn(step, day);
  return isOnce(plan) || !plan.keepGoing;
}
