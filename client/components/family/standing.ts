import { dayOf, type Member } from "@family-trail/core";
import { PURGE_AFTER_DAYS } from "@family-trail/core/accounts";
import { addDays } from "date-fns/addDays";
import { t } from "i18next";
import { formatDay } from "@/src/i18n/dates";

/** A member's place in the family, in a few words. */
export function wordStanding({ role, ageBand, hasSignIn, removedAt }: Member): string {
  if (removedAt !== null) {
    const date = formatDay(dayOf(addDays(removedAt, PURGE_AFTER_DAYS)), "dayMonth");
    return t("family.standing.removed", { date });
  }
  if (role === "organizer") return t("family.standing.organizer");
  if (ageBand === "Kid") return t("family.standing.kid");
  const kind = role === "guardian" ? "guardian" : "teen";
  return t(hasSignIn ? `family.standing.${kind}` : `family.standing.${kind}Without`);
}
