import { groupBy } from "../collections";
import { memoByKey } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Member, Step } from "../model/records";
import type { Day } from "../model/values";
import { isOnce, nextDates, type Timetable } from "../rhythm";
import { dayAfter, dayBefore, dayOf, earlierDay, momentOf, shiftDay } from "./days";
import { mayOwn, nextDue, stepsFrom } from "./dueRange";
import { isAdult, membersOf } from "./members";
import type { Occurrence } from "./occurrences";

export interface QuietHours {
  quietStart: string;
  quietEnd: string;
}

export const DEFAULT_QUIET_HOURS: QuietHours = { quietStart: "21:00", quietEnd: "07:00" };

/** The start is inside and the end outside; equal times turn quiet hours off. */
export function isQuietAt(time: string, { quietStart, quietEnd }: QuietHours): boolean {
  return quietStart <= quietEnd
    ? quietStart <= time && time < quietEnd
    : quietStart <= time || time < quietEnd;
}

function reminderMoment(date: Day, time: string, quiet: QuietHours): number {
  if (!isQuietAt(time, quiet)) return momentOf(date, time).getTime();
  return momentOf(time < quiet.quietEnd ? date : dayAfter(date), quiet.quietEnd).getTime();
}

const remindsSince = ({ createdAt, stamps }: Step): number =>
  Math.max(createdAt, stamps.reminder ?? 0, stamps.timeOfDay ?? 0, stamps.dueDate ?? 0);

/** Whether a reminder set now would ever fire: it needs a time, and a day on which that is ahead. */
export function canRemind(
  { dueDate, timeOfDay }: Pick<Step, "dueDate" | "timeOfDay">,
  plan: Timetable,
  now: Date,
): boolean {
  if (!timeOfDay) return false;
  const dates = isOnce(plan) ? [dueDate] : nextDates(plan, dayOf(now), 2);
  return dates.some((date) => date && momentOf(date, timeOfDay) > now);
}

/** Whose steps a phone can remind of: its own member's and, for adults, children's without a sign-in. */
export const remindableMembers = (data: FamilyData, viewer: Member): Member[] =>
  membersOf(data).filter(
    (member) =>
      member.id === viewer.id || (isAdult(viewer) && !isAdult(member) && !member.hasSignIn),
  );

export interface Reminder {
  stepId: string;
  /** The occurrence's own date, also when quiet hours moved the reminder to the next morning. */
  date: Day;
  ownerId: string;
  at: number;
}

/** All the reminders of one moment. */
export interface ReminderNotice {
  at: number;
  reminders: Reminder[];
}

export interface ReminderRequest {
  now: Date;
  memberIds: string[];
  quiet: QuietHours;
  /** How many notices to plan. iOS keeps 64. */
  limit?: number;
}

const DEFAULT_LIMIT = 60;
/** Ends the search among steps that recur for ever but for other people. */
const HORIZON_DAYS = 400;

/** A step that may still remind, with its next due occurrence. */
interface Pending {
  step: Step;
  time: string;
  due: Occurrence | null;
}

/** The soonest notices after `now`, in order. */
export function planReminders(data: FamilyData, request: ReminderRequest): ReminderNotice[] {
  const { now, memberIds, quiet, limit = DEFAULT_LIMIT } = request;
  const horizon = shiftDay(dayOf(now), HORIZON_DAYS);
  // Yesterday evening's reminders may still wait for the end of quiet hours.
  const yesterday = dayBefore(dayOf(now));
  const pending = stepsFrom(data, yesterday).flatMap((step): Pending[] => {
    const due = step.reminder ? nextDue(data, step, yesterday) : null;
    if (!due || !step.timeOfDay) return [];
    const isWanted = memberIds.some((id) => mayOwn(data, step, id));
    return isWanted ? [{ step, time: step.timeOfDay, due }] : [];
  });
  const reminders: Reminder[] = [];
  const moments = new Set<number>();
  // One day past the limit, because that day's first notice may merge with the evening before.
  for (let isFull = false; !isFull;) {
    isFull = moments.size >= limit;
    const dates = pending.flatMap(({ due }) => due?.date ?? []);
    if (dates.length === 0) break;
    const date = dates.reduce(earlierDay);
    const momentFor = memoByKey((time: string) => reminderMoment(date, time, quiet));
    for (const entry of pending) {
      const { step, time, due } = entry;
      if (due?.date !== date) continue;
      entry.due = date < horizon ? nextDue(data, step, dayAfter(date)) : null;
      const at = momentFor(time);
      if (due.tick || !memberIds.includes(due.ownerId) || at <= now.getTime()) continue;
      // Quiet hours must not bring back a time that had passed before the reminder was set.
      if (isQuietAt(time, quiet) && momentOf(date, time).getTime() < remindsSince(step)) continue;
      reminders.push({ stepId: step.id, date, ownerId: due.ownerId, at });
      moments.add(at);
    }
  }
  return [...groupBy(reminders, (reminder) => reminder.at)]
    .map(([at, together]) => ({ at, reminders: together }))
    .sort((a, b) => a.at - b.at)
    .slice(0, limit);
}
