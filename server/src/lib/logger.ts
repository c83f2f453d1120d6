import { pino, type DestinationStream, type Logger } from "pino";
import { errorCodeOf } from "./errors";

export type { Logger };

/** An error's message can quote query parameters or a request body, so only its origin is kept. */
function withoutMessage(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? "";
  const frames = stack
    .slice(stack.indexOf(error.message) + error.message.length)
    .split("\n")
    .filter((line) => line.startsWith("    at "));
  return { type: error.name, code: errorCodeOf(error), frames: frames.map((line) => line.trim()) };
}

/** Log an error as `logger.error({ error }, "fixed words")`. Never log names, text or tokens. */
export function createLogger(
  level: string,
  destination: DestinationStream = process.stdout,
): Logger {
  return pino({ level, serializers: { error: withoutMessage, err: withoutMessage } }, destination);
}
