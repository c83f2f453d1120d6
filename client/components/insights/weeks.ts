import { type Day, sundayOf } from "@family-trail/core";
import { t } from "i18next";
import { formatDay } from "@/src/i18n/dates";

export const REVIEW_DRAFT_PREFIX = "review:";

/** "22 February – 28 February 2027". */
export const weekRange = (weekStart: Day): string =>
  t("review.range", {
    from: formatDay(weekStart, "dayMonth"),
    to: formatDay(sundayOf(weekStart), "full"),
  });
