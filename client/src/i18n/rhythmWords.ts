import type { Rhythm } from "@family-trail/core";
import { format } from "date-fns/format";
import { t } from "i18next";
import { weekdayName } from "./dates";
import { formatList } from "./lists";

const LONGEST_MONTH = 31;

function weekdayWords(weekdays: number[]): string {
  if (weekdays.length === 7) return t("rhythm.said.everyDay");
  if (weekdays.join("") === "12345") return t("rhythm.said.weekdays");
  if (weekdays.join("") === "67") return t("rhythm.said.weekends");
  return formatList(
    weekdays.map((day) => t("rhythm.said.eachWeekday", { weekday: weekdayName(day) })),
  );
}

function weeklyWords(weekdays: number[], every: number): string {
  const [first, second] = weekdays;
  if (!first) return t("rhythm.said.weekly");
  if (every === 2 && !second)
    return t("rhythm.said.everyOtherWeekday", { weekday: weekdayName(first) });
  const days = weekdayWords(weekdays);
  if (every === 1) return days;
  return t(every === 2 ? "rhythm.said.everyOtherWeek" : "rhythm.said.everyFewWeeks", {
    days,
    every,
  });
}

/** A rhythm as part of a sentence: "every other Tuesday", "any 3 days a week". */
export function rhythmWords(rhythm: Rhythm): string {
  switch (rhythm.kind) {
    case "once":
      return t("rhythm.said.once");
    case "daily":
      if (rhythm.every === 1) return t("rhythm.said.everyDay");
      return t(
        rhythm.every === 2 ? "rhythm.said.everyOtherDay" : "rhythm.said.everyFewDays",
        rhythm,
      );
    case "weekly":
      return weeklyWords(rhythm.weekdays, rhythm.every);
    case "monthlyByDate":
      if (rhythm.monthDay >= LONGEST_MONTH) return t("rhythm.said.lastOfMonth");
      return t("rhythm.said.monthlyByDate", {
        date: format(new Date(2024, 0, rhythm.monthDay, 12), "do"),
      });
    case "monthlyByWeekday":
      return t("rhythm.said.monthlyByWeekday", {
        nth: t(`rhythm.nth.${rhythm.nth}`),
        weekday: weekdayName(rhythm.weekday),
      });
    case "flexible":
      return t("rhythm.said.flexible", { count: rhythm.timesPerWeek });
  }
}
