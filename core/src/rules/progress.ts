import { logOf } from "../history/stepLog";
import { Timeline } from "../history/timeline";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import { stepsOf } from "./goals";
import { isArchived, currentPlan, targetOf } from "./plans";

export interface StepCount {
  /** Never more than the target. */
  done: number;
  target: number;
}

export function stepProgress(data: FamilyData, step: Step): StepCount {
  const target = targetOf(currentPlan(step));
  return { done: Math.min(logOf(data, step.id).count, target), target };
}

export type GoalStatus = "active" | "completed" | "archived";

export interface Progress {
  done: number;
  total: number;
  /** Rounded down, so that 100 means finished. */
  percent: number;
  status: GoalStatus;
}

export function goalProgress(data: FamilyData, goalId: string): Progress {
  let done = 0;
  let total = 0;
  for (const step of stepsOf(data, goalId)) {
    const count = stepProgress(data, step);
    done += count.done;
    total += count.target;
  }
  const percent = total ? Math.floor((done * 100) / total) : 0;
  const goal = data.goals[goalId];
  const status = goal && isArchived(goal) ? "archived" : percent === 100 ? "completed" : "active";
  return { done, total, percent, status };
}

/** A step's ticks that count towards its goal, in the order they were earned. */
export const earnedByStep = (data: FamilyData, step: Step): Timeline =>
  logOf(data, step.id)
    .timeline()
    .upTo(targetOf(currentPlan(step)));

/** The ticks that count towards a goal, in the order they were earned: one per stone. */
export const earnedTicks = (data: FamilyData, goalId: string): Timeline =>
  Timeline.merge(stepsOf(data, goalId).map((step) => earnedByStep(data, step)));
