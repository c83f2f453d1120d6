import { SERVER_OUTDATED, UPDATE_REQUIRED } from "@family-trail/core";
import { WIPE_REASONS } from "@family-trail/core/accounts";
import type { UnknownAction } from "@reduxjs/toolkit";
import { ServerError } from "@/src/services/http/serverError";
import { accountSealed, accountWiped } from "@/src/store/accountSlice";

export const isWipeReason = (code: string | undefined): code is string =>
  WIPE_REASONS.some((each) => each === code);

/** Only the server's explicit word wipes. A server that does not know us gets a new sign-in. */
export function sessionEndFor(error: unknown): UnknownAction | null {
  if (!(error instanceof ServerError)) return null;
  if (error.status === 410 && isWipeReason(error.code)) return accountWiped(error.code);
  return error.status === 401 || error.code === "no_family" ? accountSealed() : null;
}

/** Which side has to be updated, if that is why a request failed. */
export function outdatedSideFor(error: unknown) {
  if (!(error instanceof ServerError)) return null;
  if (error.code === UPDATE_REQUIRED.code) return "appOutdated";
  return error.code === SERVER_OUTDATED.code ? "serverOutdated" : null;
}
