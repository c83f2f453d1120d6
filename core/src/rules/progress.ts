import type { Tick } from "../history/page";
import { inOrderMade, logOf, type StepLog } from "../history/stepLog";
import { memoByIdentity } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import { stepsOf } from "./goals";
import { isArchived, planOf, targetOf } from "./plans";

export interface StepCount {
  /** Never more than the target. */
  done: number;
  target: number;
}

export function stepProgress(data: FamilyData, step: Step): StepCount {
  const target = targetOf(planOf(step));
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

const firstTickPerDate = memoByIdentity((log: StepLog) => {
  const dates = new Set<string>();
  return log.ticks().filter((tick) => !dates.has(tick.date) && dates.add(tick.date));
});

/** The ticks that count towards a goal, in the order they were earned: one per stone. */
export const earnedTicks = (data: FamilyData, goalId: string): Tick[] =>
  stepsOf(data, goalId)
    .flatMap((step) => firstTickPerDate(logOf(data, step.id)).slice(0, targetOf(planOf(step))))
    .sort(inOrderMade);
