import type * as z from "zod";

/** A refusal that the caller is told about, in the error envelope. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** A reason why the server cannot start, worded as one line for the operator. */
export class LaunchError extends Error {}

export const cannotWriteTo = (dataDir: string, error: unknown) =>
  new LaunchError(`DATA_DIR: cannot write to ${dataDir} (${errorCodeOf(error)}).`);

/** The `code` that Node, pg and Prisma put on their errors. */
export function errorCodeOf(error: unknown): string | undefined {
  return error instanceof Error && "code" in error ? String(error.code) : undefined;
}

/** The first thing wrong with an input, as "path: reason". */
export function firstIssueOf({ issues: [issue] }: z.core.$ZodError): string {
  const problem = [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
  const limit =
    issue?.code === "too_big" ? issue.maximum : issue?.code === "custom" && issue.params?.max;
  return limit && !problem.includes(`${limit}`) ? `${problem} (at most ${limit})` : problem;
}
