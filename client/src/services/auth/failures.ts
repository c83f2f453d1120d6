import { t } from "i18next";
import { ServerError } from "@/src/services/http";
import { outdatedSideFor } from "@/src/services/sync/failures";

export class ProviderUnavailable extends Error {}
export class AnswerLost extends Error {}

const WORDED_CODES = [
  "adults_only",
  "bad_photo",
  "code_invalid",
  "code_locked",
  "consent_needed",
  "export_damaged",
  "export_too_large",
  "export_too_new",
  "family_full",
  "https_required",
  "no_code_for_member",
  "not_a_guardian",
  "not_an_adult",
  "not_an_export",
  "organizer_only",
  "organizer_stays",
  "other_account",
  "provider_unreachable",
  "rate_limited",
  "too_many_codes",
  "unknown_member",
  "wrong_key",
] as const;

export const hasCode = (error: unknown, code: string): boolean =>
  error instanceof ServerError && error.code === code;

/** Why a call about the account or the family failed, as a sentence. */
export function wordFailure(error: unknown): string {
  if (error instanceof AnswerLost) return t("auth.failures.answerLost");
  if (error instanceof ProviderUnavailable) return t("auth.failures.provider_unreachable");
  if (hasCode(error, "bad_id_token") || hasCode(error, "bad_code")) {
    return t("auth.failures.refused");
  }
  const outdated = outdatedSideFor(error);
  if (outdated) return t(`sync.waiting.${outdated}.message`);
  const code = WORDED_CODES.find((each) => hasCode(error, each));
  if (code) return t(`auth.failures.${code}`);
  const isOffline = error instanceof ServerError && error.status === null;
  return t(isOffline ? "auth.failures.offline" : "auth.failures.other");
}
