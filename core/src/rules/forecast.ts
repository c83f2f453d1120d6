import type { StepLog } from "../history/stepLog";
import type { Plan } from "../model/plan";
import type { Day } from "../model/values";
import { datesFrom, weeklyQuota } from "../rhythm";
import { mondayOf, weekNumber } from "./days";

/**
 * The day on which a recurring plan reaches its target if nothing more is missed. Null when it
 * has reached it already, never recurs, or meets its last day first.
 */
export function expectedLastDay(
  plan: Plan,
  today: Day,
  log?: Pick<StepLog, "count" | "isTicked">,
): Day | null {
  let left = plan.targetCount - (log?.count ?? 0);
  if (left <= 0) return null;
  const quota = weeklyQuota(plan) ?? Infinity;
  let [week, doneInWeek] = [NaN, 0];
  for (const day of datesFrom(plan, mondayOf(today))) {
    if (weekNumber(day) !== week) [week, doneInWeek] = [weekNumber(day), 0];
    if (log?.isTicked(day)) doneInWeek++;
    else if (day >= today && doneInWeek++ < quota && --left === 0) return day;
  }
  return null;
}
