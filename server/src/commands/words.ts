import { outageOf } from "../lib/database/outage";
import { errorCodeOf, HttpError, LaunchError } from "../lib/errors";

export const familiesIn = (count: number): string =>
  count === 1 ? "1 family" : `${count} families`;

/** A failure as one line. A database's own message is left out, since it can quote a record. */
export function failed(what: string, error: unknown): LaunchError {
  const known =
    error instanceof LaunchError || error instanceof HttpError ? error : outageOf(error);
  const cause = known ? `. ${known.message}` : ` (${errorCodeOf(error) ?? "unknown cause"}).`;
  return new LaunchError(what + cause, { cause: error });
}
