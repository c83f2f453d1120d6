import { t } from "i18next";
import { formatTime } from "@/src/i18n/dates";
import { dotted, spoken } from "@/src/i18n/lists";
import { dayWord, weekdayOrDate } from "./dayWords";
import type { ShownRow } from "./useRow";

export const timeWords = ({ step }: ShownRow): string =>
  step.timeOfDay ? formatTime(step.timeOfDay) : "";

function weekWords({ weekDone: done, weekQuota: quota, isThisWeek }: ShownRow): string {
  if (!quota) return "";
  if (!isThisWeek && done === 0) return t("today.row.anyDays", { count: quota });
  const count = done > quota ? String(done) : t("today.row.count", { done, target: quota });
  return t(isThisWeek ? "today.row.thisWeek" : "today.row.thatWeek", { tally: count });
}

/** "3 of 8", "1 of 3 this week" for a flexible step, or "extra". */
export function countWords(facts: ShownRow): string {
  const { weekQuota, isCounted, done, target, isExtra } = facts;
  if (weekQuota) return weekWords(facts);
  if (isCounted) return t("today.row.count", { done, target });
  return isExtra ? t("today.row.extra") : "";
}

/** What sets this row apart from the step's usual ones. */
export function rowNotes(facts: ShownRow): string {
  const { today, movedFrom, coveringFor, nextTurnName, nextTurnOn } = facts;
  return dotted(
    weekWords(facts),
    movedFrom && t("today.row.movedFrom", { when: weekdayOrDate(movedFrom, today) }),
    coveringFor && t("today.row.coveringFor", { name: coveringFor }),
    nextTurnOn && t("today.row.nextTurn", { name: nextTurnName, when: dayWord(nextTurnOn, today) }),
    facts.isLastTime && t("today.row.lastTime"),
  );
}

/** What a screen reader says for a row: all of it, however little fits on the screen. */
export const spokenRow = (facts: ShownRow, detail: string): string =>
  spoken(
    facts.step.title,
    dotted(detail, rowNotes(facts)).replaceAll(" · ", t("common.listSeparator")),
    !facts.weekQuota && countWords(facts),
    facts.step.milestone && t("today.row.milestone"),
    facts.tickedBy && t("today.row.tickedBy", { name: facts.tickedBy }),
    facts.cheerCount > 0 && t("today.row.cheers", { count: facts.cheerCount }),
  );
