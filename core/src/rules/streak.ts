import { isSameValue } from "../collections";
import { countDays, dayBit, daysUpTo, lastDateIn } from "../history/dayMask";
import { logOf } from "../history/stepLog";
import { memoByIdentity } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import { type Day, LAST_DAY } from "../model/values";
import { dateInMonth, dayBefore, dayInMonth, earlierDay, monthOf } from "./days";
import { dueRangeOf, mayOwn, stepsInMonth } from "./dueRange";
import { listedSteps } from "./goals";
import { outcomeOn } from "./misses";

const endOfMonthBefore = (day: Day): Day => dayBefore(dayInMonth(monthOf(day), 1));

/**
 * The walk from `end` back to the first of its month. A ticked day cannot be a miss, so once a day
 * is known to count, only the steps that left it unticked are asked about it.
 */
function walkMonth(data: FamilyData, memberId: string, end: Day, today: Day) {
  const month = monthOf(end);
  let walked = daysUpTo(dateInMonth(end));
  let done = 0;
  let isBroken = false;
  for (const step of stepsInMonth(data, month)) {
    if (!mayOwn(data, step, memberId, month)) continue;
    let toAsk = walked & ~(done & logOf(data, step.id).tickedDaysIn(month));
    while (toAsk) {
      const date = lastDateIn(toAsk);
      toAsk ^= dayBit(date);
      const day = dayInMonth(month, date);
      const outcome = outcomeOn(data, step, memberId, day);
      if (!outcome) continue;
      if (outcome === "done") done |= dayBit(date);
      else if (day === today) walked ^= dayBit(date);
      else [walked, toAsk, isBroken] = [walked & ~daysUpTo(date), 0, true];
    }
  }
  return { days: countDays(done & walked), isBroken };
}

const firstDueDay = memoByIdentity((data: FamilyData) =>
  listedSteps(data).reduce((day, step) => earlierDay(day, dueRangeOf(data, step).first), LAST_DAY),
);

function walkBack(data: FamilyData, memberId: string, from: Day, today: Day): number {
  const firstDue = firstDueDay(data);
  let streak = 0;
  for (let end = from; end >= firstDue; end = endOfMonthBefore(end)) {
    const { days, isBroken } = walkMonth(data, memberId, end, today);
    streak += days;
    if (isBroken) break;
  }
  return streak;
}

/** Whether two states of the same steps, goals and members agree on every day up to a month's end. */
function haveSamePast(before: FamilyData, data: FamilyData, end: Day): boolean {
  const isUnchanged = (step: Step) => {
    const [was, is] = [before.history[step.id], data.history[step.id]];
    if (was === is) return true;
    // A tick of any date makes a once step's own day done.
    if (step.dueDate && step.dueDate <= end) return false;
    // A move is kept under the month that it left.
    const movedIn = (of: FamilyData) =>
      [...logOf(of, step.id).moves().onto].filter(([day]) => day <= end);
    if (!isSameValue(movedIn(before), movedIn(data))) return false;
    return Object.keys({ ...was, ...is }).every(
      (month) => month > end || was?.[month] === is?.[month],
    );
  };
  return before.rests === data.rests && listedSteps(data).every(isUnchanged);
}

const pastStreaks = memoByIdentity(
  (_steps: Step[]) => new Map<string, { data: FamilyData; end: Day; streak: number }>(),
);

/** The streak as it stood at the end of last month, which this month's ticks leave alone. */
function pastStreakOf(data: FamilyData, memberId: string, today: Day): number {
  const end = endOfMonthBefore(today);
  const byMember = pastStreaks(listedSteps(data));
  const known = byMember.get(memberId);
  const streak =
    known?.end === end && haveSamePast(known.data, data, end)
      ? known.streak
      : walkBack(data, memberId, end, today);
  byMember.set(memberId, { data, end, streak });
  return streak;
}

/** Days in a row, back from today, on which the member did everything that was due. */
export function streakOf(data: FamilyData, memberId: string, today: Day): number {
  const { days, isBroken } = walkMonth(data, memberId, today, today);
  return isBroken ? days : days + pastStreakOf(data, memberId, today);
}
