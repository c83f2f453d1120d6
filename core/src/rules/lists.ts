import { compareText } from "../collections";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { dayAfter, daysFrom, monthOf, sundayOf } from "./days";
import { nextDue, stepsFrom, stepsInMonth } from "./dueRange";
import { isPresent } from "./members";
import {
  isClosedOn,
  isPlannedOn,
  isSkippedOn,
  type Occurrence,
  occurrenceOf,
  occurrenceOn,
  onceOccurrence,
} from "./occurrences";

/** Sorts after every date and time. */
const ANY_TIME = "~";

/** Ordered by date, time and then the goals' own order. None of these changes with a tick. */
function rowsOf(
  data: FamilyData,
  steps: Step[],
  rowOf: (step: Step) => Occurrence | null,
): Occurrence[] {
  const rows: { row: Occurrence; when: string }[] = [];
  for (const step of steps) {
    const row = rowOf(step);
    if (!row || !isPresent(data, row.ownerId)) continue;
    rows.push({ row, when: (row.date ?? ANY_TIME) + (step.timeOfDay ?? ANY_TIME) });
  }
  return rows.sort((a, b) => compareText(a.when, b.when)).map(({ row }) => row);
}

/** Everyone's rows on one day. */
export const dayList = (data: FamilyData, day: Day): Occurrence[] =>
  rowsOf(data, stepsInMonth(data, monthOf(day)), (step) => occurrenceOn(data, step, day));

/** What "Not today" took off that day's lists, so that it can be put back. */
export const skippedList = (data: FamilyData, day: Day): Occurrence[] =>
  rowsOf(data, stepsInMonth(data, monthOf(day)), (step) =>
    isSkippedOn(data, step, day) && isPlannedOn(data, step, day) && !occurrenceOn(data, step, day)
      ? occurrenceOf(data, step, day, day)
      : null,
  );

/** A once step that waits on no day's list. Ticked, it stays for the rest of that day. */
function waitingRow(data: FamilyData, step: Step, today: Day): Occurrence | null {
  if (isClosedOn(data, step, today)) return null;
  const row = onceOccurrence(data, step, today);
  return row && (!row.tick || row.tick.tickedOn >= today) ? row : null;
}

export const stillOpenList = (data: FamilyData, today: Day): Occurrence[] =>
  rowsOf(data, stepsFrom(data, today), (step) =>
    step.dueDate && step.dueDate < today ? waitingRow(data, step, today) : null,
  );

export const thisWeekList = (data: FamilyData, today: Day): Occurrence[] =>
  daysFrom(dayAfter(today), sundayOf(today)).flatMap((day) => dayList(data, day));

export function laterList(data: FamilyData, today: Day): Occurrence[] {
  const nextMonday = dayAfter(sundayOf(today));
  return rowsOf(
    data,
    stepsFrom(data, today),
    (step) =>
      nextDue(data, step, nextMonday) ?? (step.dueDate ? null : waitingRow(data, step, today)),
  );
}

export interface MemberLists {
  today: Occurrence[];
  stillOpen: Occurrence[];
  thisWeek: Occurrence[];
  later: Occurrence[];
}

export function listsFor(data: FamilyData, memberId: string, today: Day): MemberLists {
  const own = (rows: Occurrence[]) => rows.filter((row) => row.ownerId === memberId);
  return {
    today: own(dayList(data, today)),
    stillOpen: own(stillOpenList(data, today)),
    thisWeek: own(thisWeekList(data, today)),
    later: own(laterList(data, today)),
  };
}

export type PartOfDay = "morning" | "afternoon" | "evening" | "anyTime";

export function partOfDay(timeOfDay: string | null): PartOfDay {
  if (timeOfDay === null) return "anyTime";
  return timeOfDay < "12:00" ? "morning" : timeOfDay < "17:00" ? "afternoon" : "evening";
}
