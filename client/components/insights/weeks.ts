import { dateInMonth, type Day, monthOf, sundayOf } from "@family-trail/core";
import { t } from "i18next";
import { formatDay } from "@/src/i18n/dates";

export const REVIEW_DRAFT_PREFIX = "review:";

/** "22 – 28 February 2027", or "29 March – 4 April 2027". */
export function weekRange(weekStart: Day): string {
  const sunday = sundayOf(weekStart);
  const from =
    monthOf(weekStart) === monthOf(sunday)
      ? dateInMonth(weekStart)
      : formatDay(weekStart, "dayMonth");
  return t("review.range", { from, to: formatDay(sunday, "full") });
}
