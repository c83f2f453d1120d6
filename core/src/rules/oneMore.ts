/** What is left of a goal once its child has done all their practice. */
import { logOf } from "../history/stepLog";
import { memoByIdentity, memoByKey, memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Goal, Step } from "../model/records";
import type { Day } from "../model/values";
import { recursOn, weeklyQuota } from "../rhythm";
import { isClosedOn, isGoalClosedOn } from "./closings";
import { goalsOf, stepsOf } from "./goals";
import {
  isPlannedOn,
  isSkippedOn,
  isTargetMetBefore,
  type Occurrence,
  occurrenceOf,
  ticksEarlierInWeek,
} from "./occurrences";
import { currentPlan, isOnceStep, ownersOf, planOn } from "./plans";
import { goalProgress, isStepMet } from "./progress";
import { restOn } from "./rests";

const isChildsOwn = (goal: Goal, step: Step) => ownersOf(currentPlan(step)).includes(goal.childId);

function isPracticeOver(data: FamilyData, step: Step, day: Day): boolean {
  const plan = planOn(step, day);
  return (plan.lastDay ?? day) < day || isTargetMetBefore(logOf(data, step.id), plan, day);
}

function isUsualDay(data: FamilyData, step: Step, day: Day): boolean {
  const plan = planOn(step, day);
  if (!recursOn(plan, day) || isClosedOn(data, step, day) || isSkippedOn(data, step, day))
    return false;
  return ticksEarlierInWeek(logOf(data, step.id), day) < (weeklyQuota(plan) ?? Infinity);
}

function findOffers(data: FamilyData, goal: Goal, day: Day): Occurrence[] {
  const practice = stepsOf(data, goal.id).filter(
    (step) => !isOnceStep(step) && isChildsOwn(goal, step),
  );
  if (!practice.every((step) => isPracticeOver(data, step, day))) return [];
  if (restOn(data, goal.childId, day) || goalProgress(data, goal.id).status !== "active") return [];
  return practice
    .filter((step) => isUsualDay(data, step, day) && !isPlannedOn(data, step, day))
    .map((step): Occurrence => ({ ...occurrenceOf(data, step, day, day), extra: true }))
    .filter((row) => row.ownerId === goal.childId);
}

const offers = memoBySources<Goal, Occurrence[]>();

const offersByDay = memoByIdentity((data: FamilyData) =>
  memoByKey((day: Day) =>
    goalsOf(data).flatMap((goal) => {
      if (isGoalClosedOn(goal, day)) return [];
      const steps = stepsOf(data, goal.id);
      const sources = [day, steps, data.rests, ...steps.map(({ id }) => data.history[id])];
      return offers(goal, sources, () => findOffers(data, goal, day));
    }),
  ),
);

/**
 * "One more": practice that is all met, on its usual days, while its goal is still active. A ticked
 * one stays here, and is also in `dayList` as any extra tick is: a screen shows it in one place.
 */
export const oneMoreList = (data: FamilyData, day: Day): Occurrence[] => offersByDay(data)(day);

/** The steps that a goal waits for, when none of them is its child's. Otherwise none. */
export function awaitedSteps(data: FamilyData, goalId: string, today: Day): Step[] {
  const goal = data.goals[goalId];
  if (!goal || isGoalClosedOn(goal, today)) return [];
  const left = stepsOf(data, goalId).filter((step) => !isStepMet(data, step));
  return left.some((step) => isChildsOwn(goal, step)) ? [] : left;
}
