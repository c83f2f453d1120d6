import { setTimeout as sleep } from "node:timers/promises";
import type { ServerContext } from "../context";
import { noAnswer } from "../lib/database/outage";
import { HttpError } from "../lib/errors";

/** A frozen database keeps its connections open, so only a time limit tells. */
const PATIENCE_MS = 3000;

export async function checkHealth({ probeDatabase }: ServerContext): Promise<{ status: "ok" }> {
  const tooLate = sleep(PATIENCE_MS, noAnswer(), { ref: false });
  const failure = await Promise.race([probeDatabase().catch((error: unknown) => error), tooLate]);
  if (failure) throw failure instanceof HttpError ? failure : noAnswer();
  return { status: "ok" };
}
