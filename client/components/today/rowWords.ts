import { t } from "i18next";
import { formatTime } from "@/src/i18n/dates";
import { spoken } from "@/src/i18n/lists";
import type { ShownRow } from "./useRow";

export const timeWords = ({ step }: ShownRow): string =>
  step.timeOfDay ? formatTime(step.timeOfDay) : "";

export const countWords = ({ isCounted, done, target }: ShownRow): string =>
  isCounted ? t("today.row.count", { done, target }) : "";

export const rowNotes = (_facts: ShownRow): string => "";

/** What a screen reader says for a row: all of it, however little fits on the screen. */
export const spokenRow = (facts: ShownRow, detail: string): string =>
  spoken(
    facts.step.title,
    detail.replaceAll(" · ", t("common.listSeparator")),
    countWords(facts),
    facts.step.milestone && t("today.row.milestone"),
    facts.tickedBy && t("today.row.tickedBy", { name: facts.tickedBy }),
    facts.cheerCount > 0 && t("today.row.cheers", { count: facts.cheerCount }),
  );
