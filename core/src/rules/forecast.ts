import type { StepLog } from "../history/stepLog";
import type { Plan } from "../model/plan";
import type { Day } from "../model/values";
import { datesFrom, weeklyQuota } from "../rhythm";
import { mondayOf, weekNumber } from "./days";

type Ticks = Pick<StepLog, "count" | "isTicked">;

/** The days that would bring a plan to its target if none were missed, as far as it runs. */
function datesToTarget(plan: Plan, today: Day, log?: Ticks): Day[] {
  const left = plan.targetCount - (log?.count ?? 0);
  const quota = weeklyQuota(plan) ?? Infinity;
  const dates: Day[] = [];
  let [week, doneInWeek] = [NaN, 0];
  for (const day of datesFrom(plan, mondayOf(today))) {
    if (dates.length >= left) break;
    if (weekNumber(day) !== week) [week, doneInWeek] = [weekNumber(day), 0];
    if (log?.isTicked(day)) doneInWeek++;
    else if (day >= today && doneInWeek++ < quota) dates.push(day);
  }
  return dates;
}

/** The ticks that a recurring plan can still come to. Below its target when its last day is too near. */
export const reachableCount = (plan: Plan, today: Day, log?: Ticks): number =>
  (log?.count ?? 0) + datesToTarget(plan, today, log).length;

/**
 * The day on which a recurring plan reaches its target if nothing more is missed. Null when it
 * has reached it already, never recurs, or meets its last day first.
 */
export const expectedLastDay = (plan: Plan, today: Day, log?: Ticks): Day | null =>
  datesToTarget(plan, today, log)[plan.targetCount - (log?.count ?? 0) - 1] ?? null;
