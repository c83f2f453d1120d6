/** The days that a timetable names, whatever is ticked, skipped or moved. */
import { modulo } from "../collections";
import { memoByIdentity, memoByKey } from "../memo";
import { type Day, LAST_DAY } from "../model/values";
import {
  dayAfter,
  dayFromNumber,
  dayNumber,
  earlierDay,
  laterDay,
  weekNumber,
} from "../rules/days";
import { type Rhythm, rhythmOf } from "./rhythm";
import type { Timetable } from "./settings";

/** A rhythm's days, numbered without end both ways, so that no question needs a walk through them. */
interface Calendar {
  /** The index of the first occurrence on or after a day number. */
  indexFrom(day: number): number;
  dayAt(index: number): number;
  /** Of this many weeks, at most one has occurrences. */
  weeksApart: number;
}

const everyFewDays = (start: number, every: number): Calendar => ({
  indexFrom: (day) => Math.ceil((day - start) / every),
  dayAt: (index) => start + index * every,
  weeksApart: 1,
});

function onWeekdays(start: number, weekdays: number[], every: number): Calendar {
  const monday = start - modulo(start, 7);
  const period = 7 * every;
  return {
    indexFrom: (day) =>
      Math.floor((day - monday) / period) * weekdays.length +
      weekdays.filter((weekday) => weekday <= modulo(day - monday, period)).length,
    dayAt: (index) =>
      monday +
      Math.floor(index / weekdays.length) * period +
      (weekdays[modulo(index, weekdays.length)] ?? 1) -
      1,
    weeksApart: every,
  };
}

const firstOfMonth = memoByKey((month: number) =>
  dayNumber(`${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, "0")}-01`),
);

/** `choose` picks a day between a month's first and last. */
function onceAMonth(choose: (first: number, last: number) => number): Calendar {
  const dayAt = (month: number) => choose(firstOfMonth(month), firstOfMonth(month + 1) - 1);
  return {
    indexFrom(day) {
      const label = dayFromNumber(day);
      const month = Number(label.slice(0, 4)) * 12 + Number(label.slice(5, 7)) - 1;
      return dayAt(month) >= day ? month : month + 1;
    },
    dayAt,
    weeksApart: 1,
  };
}

function calendarFrom(rhythm: Rhythm, start: number): Calendar | null {
  switch (rhythm.kind) {
    case "once":
      return null;
    case "daily":
      return everyFewDays(start, rhythm.every);
    case "weekly":
      return rhythm.weekdays.length ? onWeekdays(start, rhythm.weekdays, rhythm.every) : null;
    case "monthlyByDate":
      return onceAMonth((first, last) => Math.min(first + rhythm.monthDay - 1, last));
    case "monthlyByWeekday":
      return onceAMonth((first, last) =>
        rhythm.nth < 0
          ? last - modulo(last - rhythm.weekday + 1, 7)
          : first + modulo(rhythm.weekday - 1 - first, 7) + 7 * (rhythm.nth - 1),
      );
    case "flexible":
      return everyFewDays(start, 1);
  }
}

/** The first occurrence of a cycle that starts afresh on a day. */
export function cycleStart(timetable: Timetable, from: Day): Day {
  const start = dayNumber(laterDay(from, timetable.firstDay));
  const unspaced = calendarFrom(rhythmOf({ ...timetable, every: 1 }), start);
  return earlierDay(dayFromNumber(unspaced?.dayAt(unspaced.indexFrom(start)) ?? start), LAST_DAY);
}

const calendarOf = memoByIdentity((timetable: Timetable) =>
  calendarFrom(
    rhythmOf(timetable),
    dayNumber(timetable.cycleFrom ?? cycleStart(timetable, timetable.firstDay)),
  ),
);

/** Whether a recurring timetable names this day. A flexible one names every day. */
export function recursOn(timetable: Timetable, day: Day): boolean {
  if (day < timetable.firstDay || day > (timetable.lastDay ?? LAST_DAY)) return false;
  const calendar = calendarOf(timetable);
  const number = dayNumber(day);
  return calendar?.dayAt(calendar.indexFrom(number)) === number;
}

/** The days that it names, from a day on. */
export function* datesFrom(timetable: Timetable, from: Day): Generator<Day> {
  const calendar = calendarOf(timetable);
  if (!calendar) return;
  const last = dayNumber(timetable.lastDay ?? LAST_DAY);
  let index = calendar.indexFrom(dayNumber(laterDay(from, timetable.firstDay)));
  for (; calendar.dayAt(index) <= last; index++) yield dayFromNumber(calendar.dayAt(index));
}

export function nextDates(timetable: Timetable, from: Day, count: number): Day[] {
  const dates: Day[] = [];
  for (const date of datesFrom(timetable, from)) if (dates.push(date) >= count) break;
  return dates;
}

/** The named days from `from` up to but without `before`, and the weeks that hold any. */
export function countBetween(timetable: Timetable, from: Day, before: Day) {
  const calendar = calendarOf(timetable);
  if (!calendar) return null;
  const afterLast = dayAfter(timetable.lastDay ?? LAST_DAY);
  const start = calendar.indexFrom(dayNumber(laterDay(from, timetable.firstDay)));
  const times = calendar.indexFrom(dayNumber(earlierDay(before, afterLast))) - start;
  if (times <= 0) return null;
  const weekAt = (index: number) => weekNumber(dayFromNumber(calendar.dayAt(index)));
  const [firstWeek, lastWeek] = [weekAt(start), weekAt(start + times - 1)];
  const weeks = Math.min(times, (lastWeek - firstWeek) / calendar.weeksApart + 1);
  return { times, weeks, firstWeek, lastWeek };
}
