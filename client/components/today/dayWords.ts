import { type Day, daysBetween, weekdayOf } from "@family-trail/core";
import { t } from "i18next";
import { formatDay, weekdayName } from "@/src/i18n/dates";

const NEAR_DAYS = ["yesterday", "today", "tomorrow"] as const;

const nearDay = (day: Day, today: Day) => NEAR_DAYS[daysBetween(today, day) + 1];

/** "Today", "Yesterday", "Tomorrow", or nothing for a day further off. */
export function nearDayTitle(day: Day, today: Day): string | undefined {
  const near = nearDay(day, today);
  return near && t(`today.dayTitles.${near}`);
}

/** "Tomorrow" or "Friday 5 March", standing alone. */
export const dayTitle = (day: Day, today: Day): string =>
  nearDayTitle(day, today) ?? formatDay(day, "long");

/** "Friday" within six days of another day, and else "Fri 19 Mar". */
export const weekdayOrDate = (day: Day, near: Day): string =>
  Math.abs(daysBetween(near, day)) < 7 ? weekdayName(weekdayOf(day)) : formatDay(day);

/** Inside a sentence: "tomorrow", "Friday" or "Fri 19 Mar". */
export function dayWord(day: Day, today: Day): string {
  const near = nearDay(day, today);
  return near ? t(`today.dayWords.${near}`) : weekdayOrDate(day, today);
}
