import type { Tick } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import type { ChangeType } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import type { Member, Step } from "../model/records";
import type { RefusalCode } from "../model/refusals";
import type { Day } from "../model/values";
import { isOnce, type Recurrence } from "../rhythm";
import { daysBetween, laterDay } from "./days";
import { isAdult } from "./members";
import { ticksOf } from "./occurrences";
import { assignmentOn, plannedAssignment } from "./owners";
import { isOnceStep } from "./plans";
import { dayDone } from "./progress";

/** Who is making a change. */
export interface Actor {
  member: Member;
  inChildView: boolean;
}

const FOR_CHILDREN: ChangeType[] = ["tick.set", "tick.unset", "cheer.send", "member.style"];
const IN_CHILD_VIEW: ChangeType[] = [...FOR_CHILDREN, "pin.ask", "pin.answer"];
const FOR_TEENS: ChangeType[] = [...FOR_CHILDREN, "review.write", "text.dismiss"];

export const mayMake = ({ member, inChildView }: Actor, type: ChangeType): boolean =>
  isAdult(member) || (inChildView ? IN_CHILD_VIEW : FOR_TEENS).includes(type);

interface TappedRow {
  step: Step;
  date: Day;
  ownerId: string;
}

/** Whether the row is the member's, or was on a phone that has not yet heard of a change. */
function mayHaveHeld(data: FamilyData, { step, date, ownerId }: TappedRow, today: Day): boolean {
  const day = isOnceStep(step) ? laterDay(step.dueDate ?? today, today) : date;
  const planned = plannedAssignment(data, step, day);
  return (
    [planned.ownerId, planned.coveringFor, assignmentOn(data, step, day).ownerId].includes(
      ownerId,
    ) ||
    ticksOf(data, step, date).some((tick) => tick.memberId === ownerId) ||
    !!step.formerOwners?.some(
      ({ memberId, until }) =>
        memberId === ownerId && daysBetween(until, today) <= LIMITS.formerOwnerDays,
    )
  );
}

const ageRefusal = (day: Day, today: Day): RefusalCode | null =>
  daysBetween(day, today) > LIMITS.childPastDays ? "tooLongAgo" : null;

/** Why the actor may not tick this row, or null if they may. */
export function newTickRefusal(
  data: FamilyData,
  { member, inChildView }: Actor,
  row: TappedRow,
  today: Day,
): RefusalCode | null {
  if (isAdult(member)) return null;
  if (row.ownerId !== member.id || !mayHaveHeld(data, row, today)) return "notYourStep";
  const once = isOnceStep(row.step);
  if (row.date > today && (inChildView || !once)) return "notYet";
  // An open once step stays on its owner's list however old its date is.
  return once ? null : ageRefusal(row.date, today);
}

/** A child takes back only their own ticks of the last seven days. */
export function untickRefusal(
  { member }: Actor,
  step: Step,
  tick: Tick,
  today: Day,
): RefusalCode | null {
  if (isAdult(member)) return null;
  if (tick.memberId !== member.id) return "notYourStep";
  if (!isOnceStep(step) && tick.date > today) return "notYet";
  return ageRefusal(dayDone(step, tick), today);
}

/** Why a tap on this row would be refused, whether it would tick or untick. */
export function tickRefusal(
  data: FamilyData,
  actor: Actor,
  row: TappedRow,
  today: Day,
): RefusalCode | null {
  const tick = ticksOf(data, row.step, row.date).find(({ memberId }) => memberId === row.ownerId);
  return tick
    ? untickRefusal(actor, row.step, tick, today)
    : newTickRefusal(data, actor, row, today);
}

/** Once a step has a tick, changing between once and recurring would change what that tick meant. */
export function recurrenceRefusal(
  data: FamilyData,
  step: Step,
  recurrence: Recurrence,
): RefusalCode | null {
  const wasOnce = isOnceStep(step);
  if (wasOnce === isOnce({ recurrence }) || logOf(data, step.id).count === 0) return null;
  return wasOnce ? "staysOnce" : "staysRecurring";
}

/** A ticked once step keeps its date, so that the day it made stays made. */
export const isDateLocked = (data: FamilyData, step: Step): boolean =>
  isOnceStep(step) && logOf(data, step.id).count > 0;
