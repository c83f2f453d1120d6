import { lightFormat } from "date-fns/lightFormat";
import { modulo } from "../collections";
import { memoByKey } from "../memo";
import type { Day } from "../model/values";

/** The local date of a moment. */
export const dayOf = (moment: Date | number): Day => lightFormat(moment, "yyyy-MM-dd");

/** A day at a local wall-clock time. Noon by default, which no clock change moves to another day. */
export function momentOf(day: Day, time = "12:00"): Date {
  const [year = NaN, month = NaN, date = NaN] = day.split("-").map(Number);
  return new Date(year, month - 1, date, Number(time.slice(0, 2)), Number(time.slice(3)));
}

// Labels are counted on UTC's calendar, where all days are equally long. No moment is converted.
const DAY_MS = 86_400_000;
const A_MONDAY = Date.UTC(2024, 0, 1);

// Lists and streaks ask these for every step and day.
/** Days count from a Monday, so that seven of them make a week. */
export const dayNumber = memoByKey((day: Day) => {
  const start = Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, dateInMonth(day));
  return (start - A_MONDAY) / DAY_MS;
});
export const dayFromNumber = memoByKey((number: number): Day =>
  new Date(A_MONDAY + number * DAY_MS).toISOString().slice(0, 10),
);

export const shiftDay = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);
export const dayAfter = (day: Day): Day => shiftDay(day, 1);
export const dayBefore = (day: Day): Day => shiftDay(day, -1);

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: Day): number => modulo(dayNumber(day), 7) + 1;
export const weekNumber = (day: Day): number => Math.floor(dayNumber(day) / 7);

export const mondayOf = (day: Day): Day => shiftDay(day, 1 - weekdayOf(day));
export const sundayOf = (day: Day): Day => shiftDay(day, 7 - weekdayOf(day));

/** Both ends included. */
export function daysFrom(from: Day, to: Day): Day[] {
  const days: Day[] = [];
  for (let day = from; day <= to; day = dayAfter(day)) days.push(day);
  return days;
}

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);
export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

/** Remembered, because a fresh string has to be hashed before it can look up a month. */
export const monthOf = memoByKey((day: Day) => day.slice(0, 7));
export const dateInMonth = (day: Day): number => Number(day.slice(8));
export const dayInMonth = (month: string, date: number): Day =>
  `${month}-${date < 10 ? "0" : ""}${date}`;
