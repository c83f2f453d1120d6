/** A day counts against someone only if the row was on their list that day. */
import { logOf } from "../history/stepLog";
import { memoByIdentity } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { isOnce, weeklyQuota } from "../rhythm";
import { isAdult } from "./members";
import { dueOn, isPlannedOn, type Occurrence } from "./occurrences";
import { handedTo, isSoleOccurrence } from "./owners";
import { planOn } from "./plans";
import { restOn } from "./rests";

const wasChangedLate = (data: FamilyData, step: Step, day: Day): boolean =>
  !!(step.lateDays?.includes(day) || data.goals[step.goalId]?.lateDays?.includes(day));

/** Each member's days that were rest days at the time, and were made ordinary only afterwards. */
const liftedRestDays = memoByIdentity(
  (rests: FamilyData["rests"]) =>
    new Set(
      Object.values(rests).flatMap(
        (rest) => rest.lateDays?.map((day) => rest.memberId + day) ?? [],
      ),
    ),
);

function wasResting(data: FamilyData, step: Step, ownerId: string, day: Day): boolean {
  const lifted = liftedRestDays(data.rests);
  const owner = data.members[ownerId];
  const childId = data.goals[step.goalId]?.childId;
  return lifted.has(ownerId + day) || (!!owner && isAdult(owner) && lifted.has(childId + day));
}

/** Whether a due row was left undone in a way that counts against its owner. */
export function isMiss(data: FamilyData, step: Step, row: Occurrence, day: Day): boolean {
  const { tick, ownerId, coveringFor } = row;
  if (tick || coveringFor || day <= step.createdOn) return false;
  const plan = planOn(step, day);
  if (weeklyQuota(plan) !== null) return false;
  if (wasChangedLate(data, step, day) || wasResting(data, step, ownerId, day)) return false;
  // It fell back to its owner when the one who had it left the family.
  if ((handedTo(data, step, day) ?? ownerId) !== ownerId) return false;
  if (!isOnce(plan)) return true;
  return !step.deletedOn && !data.goals[step.goalId]?.deletedOn && !restOn(data, ownerId, day);
}

/** What one step adds to a member's day: something done, something missed, or nothing. */
export function outcomeOn(
  data: FamilyData,
  step: Step,
  memberId: string,
  day: Day,
): "done" | "missed" | null {
  const log = logOf(data, step.id);
  const isSole = isSoleOccurrence(step, day);
  if (isSole ? log.count === 0 : !log.isTicked(day)) {
    const due = dueOn(data, step, day);
    return due?.ownerId === memberId && isMiss(data, step, due, day) ? "missed" : null;
  }
  // A streak asks this of every day for years, and `isTickedFor` seldom has to decode the month.
  const isTheirs = isSole
    ? log.ticks().some((tick) => tick.memberId === memberId)
    : log.isTickedFor(memberId, day);
  if (!isTheirs) return null;
  // A row that was done stays done when a change that arrives late takes its day away.
  const wasDue =
    isPlannedOn(data, step, day) ||
    (wasChangedLate(data, step, day) && (!isSole || day === step.dueDate));
  return wasDue ? "done" : null;
}
