import { type Day, memoByKey, momentOf, monthOf, sundayOf } from "@family-trail/core";
import { format } from "date-fns/format";
import { t } from "i18next";
import { localeTag, uses24HourClock } from "./region";

/** "Wed 3 Mar", "Wednesday 3 March", "3 Mar", "3 Mar 27", "3 March", "3 March 2027" and "March 2027". */
export type DayStyle = "short" | "long" | "brief" | "briefWithYear" | "dayMonth" | "full" | "month";

const WEEKDAY_PATTERNS = { long: "EEEE", short: "EEE", narrow: "EEEEE" };

/** The words are the app's own, and their order is that of the phone's region. */
const dateOrderOf = memoByKey((locale: string) => {
  const numeric = { month: "numeric", day: "numeric", timeZone: "UTC" } as const;
  const november22nd = new Intl.DateTimeFormat(locale, numeric).format(Date.UTC(2000, 10, 22));
  return /11.*22/.test(november22nd) ? "monthFirst" : "dayFirst";
});

type Pattern = DayStyle | "rangeStart" | "rangeEnd";

// A week's grid names the same seven days on every line.
const wordedBy = memoByKey((pattern: `${ReturnType<typeof dateOrderOf>}.${Pattern}`) =>
  memoByKey((day: Day) => format(momentOf(day), t(`common.datePatterns.${pattern}`))),
);

const formatAs = (day: Day, pattern: Pattern) =>
  wordedBy(`${dateOrderOf(localeTag())}.${pattern}`)(day);

export const formatDay = (day: Day, style: DayStyle = "short"): string => formatAs(day, style);

/** "22 – 28 February", or "29 March – 4 April", with its year unless that is today's. */
export function formatWeek(monday: Day, today: Day): string {
  const sunday = sundayOf(monday);
  const inOneMonth = monthOf(monday) === monthOf(sunday);
  const days = t("common.range", {
    from: formatAs(monday, inOneMonth ? "rangeStart" : "dayMonth"),
    to: formatAs(sunday, inOneMonth ? "rangeEnd" : "dayMonth"),
  });
  const year = sunday.slice(0, 4);
  return today.startsWith(year) ? days : t("common.inYear", { days, year });
}

/** "17:00" or "5:00 pm", as the phone is set. Takes "HH:mm" or a timestamp. */
export function formatTime(time: string | number): string {
  const [hours, minute] = (typeof time === "string" ? time : format(time, "HH:mm")).split(":");
  const hour = Number(hours);
  if (uses24HourClock()) return t("common.time.24", { hour, minute });
  return t(hour < 12 ? "common.time.am" : "common.time.pm", { hour: hour % 12 || 12, minute });
}

/** Weekdays run from 1 (Monday) to 7 (Sunday). */
export function weekdayName(
  weekday: number,
  width: keyof typeof WEEKDAY_PATTERNS = "long",
): string {
  return format(momentOf(`2024-01-0${weekday}`), WEEKDAY_PATTERNS[width]);
}
