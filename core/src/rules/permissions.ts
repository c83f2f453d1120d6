import { logOf } from "../history/stepLog";
import type { ChangeType } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import type { Member, Plan, Step } from "../model/records";
import type { RefusalCode } from "../model/refusals";
import type { Day } from "../model/values";
import { daysBetween } from "./days";
import { isAdult } from "./members";
import { assigneeOf, onceOccurrence, ticksOf } from "./occurrences";
import { isOnce, currentPlan } from "./plans";

/** Who is making a change. */
export interface Actor {
  member: Member;
  inChildView: boolean;
}

const IN_CHILD_VIEW: ChangeType[] = ["tick.set", "tick.unset", "cheer.send"];
const FOR_TEENS: ChangeType[] = [...IN_CHILD_VIEW, "review.write"];

export const mayMake = ({ member, inChildView }: Actor, type: ChangeType): boolean =>
  isAdult(member) || (inChildView ? IN_CHILD_VIEW : FOR_TEENS).includes(type);

/** Why the actor may not tick or untick this row, or null if they may. */
export function tickRefusal(
  data: FamilyData,
  { member, inChildView }: Actor,
  row: { step: Step; date: Day; ownerId: string },
  today: Day,
): RefusalCode | null {
  if (isAdult(member)) return null;
  const { step, date, ownerId } = row;
  if (ownerId !== member.id) return "notYourStep";
  if (inChildView && date > today) return "notYet";
  // An open once step stays on its owner's list however old its date is.
  if (onceOccurrence(data, step, today)?.ownerId === member.id) return null;
  const ticks = ticksOf(data, step, date);
  const isTheirs = ticks.length
    ? ticks.some((tick) => tick.memberId === member.id)
    : assigneeOf(data, step, date, date) === member.id;
  if (!isTheirs) return "notYourStep";
  return daysBetween(date, today) > LIMITS.childPastDays ? "tooLongAgo" : null;
}

/** Once a step has a tick, changing between once and recurring would change what that tick meant. */
export function recurrenceRefusal(
  data: FamilyData,
  step: Step,
  recurrence: Plan["recurrence"],
): RefusalCode | null {
  const wasOnce = isOnce(currentPlan(step));
  if (wasOnce === (recurrence === "once") || logOf(data, step.id).count === 0) return null;
  return wasOnce ? "staysOnce" : "staysRecurring";
}
