import { ServerError } from "@/src/services/http";

const PAUSES_MS = [500, 2000];

export const isUnreachable = (error: unknown): boolean =>
  error instanceof ServerError && (error.status === null || error.status >= 500);

/** Tries again while the server is slow or away. A refusal is final. */
export async function withRetries<Result>(call: () => Promise<Result>): Promise<Result> {
  for (const pause of PAUSES_MS) {
    try {
      return await call();
    } catch (error) {
      if (!isUnreachable(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, pause));
    }
  }
  return call();
}
