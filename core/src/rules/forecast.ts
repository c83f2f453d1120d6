import type { StepLog } from "../history/stepLog";
import type { Plan } from "../model/records";
import type { Day } from "../model/values";
import { dayAfter, laterDay } from "./days";
import { isOnce, recursOn } from "./plans";

/**
 * The day on which a recurring plan reaches its target if nothing more is missed. Null when it
 * has reached it already, or never recurs.
 */
export function expectedLastDay(
  plan: Plan,
  today: Day,
  log?: Pick<StepLog, "count" | "isTicked">,
): Day | null {
  let left = plan.targetCount - (log?.count ?? 0);
  const neverRecurs = isOnce(plan) || (plan.recurrence === "weekly" && plan.weekdays.length === 0);
  if (left <= 0 || neverRecurs) return null;
  for (let day = laterDay(plan.firstDay, today); ; day = dayAfter(day)) {
    if (recursOn(plan, day) && !log?.isTicked(day) && --left === 0) return day;
  }
}
