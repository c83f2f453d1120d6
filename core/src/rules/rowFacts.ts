import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import { isOnce, weeklyQuota } from "../rhythm";
import { dayAfter, mondayOf, sundayOf } from "./days";
import { nextDue } from "./dueRange";
import type { Occurrence } from "./occurrences";
import { planOn } from "./plans";

/** What a row can say beyond its title and time. */
export interface RowFacts {
  /** For a flexible step: "1 of 3 this week". */
  week: { done: number; of: number } | null;
  /** For turns: the next occurrence that is someone else's. */
  nextTurn: Occurrence | null;
  /** Once this is ticked, the step is never due again. */
  isLastTime: boolean;
}

const NO_FACTS: RowFacts = { week: null, nextTurn: null, isLastTime: false };

export function rowFacts(
  data: FamilyData,
  { stepId, date, ownerId, extra }: Omit<Occurrence, "tick">,
): RowFacts {
  const step = data.steps[stepId];
  const plan = step && date && planOn(step, date);
  if (!step || !date || !plan || isOnce(plan)) return NO_FACTS;
  const log = logOf(data, stepId);
  const quota = weeklyQuota(plan);
  const doneInWeek = () =>
    log.countBefore(dayAfter(sundayOf(date))) - log.countBefore(mondayOf(date));
  const meetsTarget = !plan.keepGoing && log.countBefore(date) + 1 === plan.targetCount;
  const isLastTime =
    !extra && (meetsTarget || (!!plan.lastDay && !nextDue(data, step, dayAfter(date))));
  return {
    week: quota === null ? null : { done: doneInWeek(), of: quota },
    nextTurn:
      plan.turns && !isLastTime
        ? nextDue(data, step, dayAfter(date), (row) => row.ownerId !== ownerId)
        : null,
    isLastTime,
  };
}
