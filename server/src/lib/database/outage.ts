import { errorCodeOf, HttpError } from "../errors";

export const diskFull = () => new HttpError(503, "unavailable", "The server's disk is full.", 5);
export const noAnswer = () => new HttpError(503, "unavailable", "The database does not answer.", 5);

// By their words, since Prisma passes on the text of a driver's error but not always its code.
const NO_ROOM = /no space left on device|file too large|quota exceeded/i;
const NO_CONNECTION =
  /ECONNREFUSED|ECONNRESET|P1001|P1017|connection terminated|terminating connection|not queryable|timeout exceeded when trying to connect|the database system is|unable to start a transaction/i;

/** The 503 for a failure of the disk or the database that will pass. Nothing for any other. */
export function outageOf(error: unknown): HttpError | undefined {
  const words = `${errorCodeOf(error)} ${String(error)}`;
  if (NO_ROOM.test(words)) return diskFull();
  return NO_CONNECTION.test(words) ? noAnswer() : undefined;
}
