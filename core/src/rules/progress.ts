import { distinctBy } from "../collections";
import { completionKey, type Tick } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import { Timeline } from "../history/timeline";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import { type Day, FORMER_MEMBER } from "../model/values";
import { isArchived, isMetEarly } from "./closings";
import { everyStepOf, stepsOf } from "./goals";
import { currentPlan, isOnceStep, targetOf } from "./plans";

export interface StepCount {
  /** Never more than the target. */
  done: number;
  target: number;
}

/** What has been ticked, whether or not the goal was finished early. */
export function stepProgress(data: FamilyData, step: Step): StepCount {
  const target = targetOf(currentPlan(step));
  return { done: Math.min(logOf(data, step.id).count, target), target };
}

/** By its ticks, or by "We did it". */
export function isStepMet(data: FamilyData, step: Step): boolean {
  const goal = data.goals[step.goalId];
  const { done, target } = stepProgress(data, step);
  return done === target || (!!goal && isMetEarly(goal, step));
}

/** One stone for each completion. A once step lays one for a member, whatever dates its ticks have. */
export function stonesOfStep(data: FamilyData, step: Step): Timeline {
  const log = logOf(data, step.id);
  if (!isOnceStep(step) || log.completions < 2) return log.timeline();
  const whose = (tick: Tick) =>
    tick.memberId === FORMER_MEMBER ? completionKey(tick) : tick.memberId;
  return Timeline.of(distinctBy(log.ticks(), whose));
}

/** A goal's stones in the order earned. Those of deleted and ownerless steps stay. */
export const stonesOf = (data: FamilyData, goalId: string): Timeline =>
  Timeline.merge(everyStepOf(data, goalId).map((step) => stonesOfStep(data, step)));

/** The day that a stone shows: its row's, or for a once step the day it was really done. */
export const dayDone = (step: Step, tick: Tick): Day =>
  isOnceStep(step) ? tick.tickedOn : tick.date;

function stoneCount(data: FamilyData, step: Step): number {
  const { completions } = logOf(data, step.id);
  return completions > 1 && isOnceStep(step) ? stonesOfStep(data, step).length : completions;
}

export type GoalStatus = "active" | "completed" | "archived";

export interface Progress {
  done: number;
  total: number;
  /** Rounded down, so that 100 means finished. */
  percent: number;
  status: GoalStatus;
  /** The stones laid, which can be more than `total`, and those that wait. */
  stones: number;
  ahead: number;
}

export function goalProgress(data: FamilyData, goalId: string): Progress {
  let done = 0;
  let total = 0;
  for (const step of stepsOf(data, goalId)) {
    const count = stepProgress(data, step);
    done += isStepMet(data, step) ? count.target : count.done;
    total += count.target;
  }
  const percent = total ? Math.floor((done * 100) / total) : 0;
  const goal = data.goals[goalId];
  const status = goal && isArchived(goal) ? "archived" : percent === 100 ? "completed" : "active";
  const stones = everyStepOf(data, goalId).reduce((sum, step) => sum + stoneCount(data, step), 0);
  return { done, total, percent, status, stones, ahead: total - done };
}
