import { momentOf, type Day } from "@family-trail/core";
import { format } from "date-fns/format";
import { t } from "i18next";
import { uses24HourClock } from "./clockHabit";

/** "Wed 3 Mar", "Wednesday 3 March", "3 March", "3 March 2027" and "March 2027". */
export type DayStyle = "short" | "long" | "dayMonth" | "full" | "month";

const WEEKDAY_PATTERNS = { long: "EEEE", short: "EEE", narrow: "EEEEE" };

/** A time of day, on a Monday in January when no clock changes. */
export function timeAsDate(time: string): Date {
  return momentOf("2024-01-01", time);
}

export function formatDay(day: Day, style: DayStyle = "short"): string {
  return format(momentOf(day), t(`common.datePatterns.${style}`));
}

/** "17:00" or "5:00 pm", as the phone is set. Takes "HH:mm" or a timestamp. */
export function formatTime(time: string | number): string {
  const pattern = t(
    uses24HourClock() ? "common.datePatterns.time24" : "common.datePatterns.time12",
  );
  return format(typeof time === "string" ? timeAsDate(time) : time, pattern);
}

/** Weekdays run from 1 (Monday) to 7 (Sunday). */
export function weekdayName(
  weekday: number,
  width: keyof typeof WEEKDAY_PATTERNS = "long",
): string {
  return format(momentOf(`2024-01-0${weekday}`), WEEKDAY_PATTERNS[width]);
}
