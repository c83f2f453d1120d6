import { pipeline } from "node:stream/promises";
import { setImmediate } from "node:timers/promises";
import compression from "compression";
import type { Response } from "express";
import type * as z from "zod";
import { errorCodeOf, HttpError } from "./errors";

/** A smaller answer fits in a packet or two anyway. */
const COMPRESS_FROM_BYTES = 2048;
const compress = compression();

function startJson(response: Response, status: number, isLarge: boolean): void {
  // Ticks are most of the traffic, so an answer passes no middleware that it does not need.
  if (isLarge) compress(response.req, response, () => undefined);
  response.statusCode = status;
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("X-Content-Type-Options", "nosniff");
}

function sendJson(response: Response, status: number, value: object): void {
  const text = JSON.stringify(value);
  const length = Buffer.byteLength(text);
  startJson(response, status, length >= COMPRESS_FROM_BYTES);
  response.setHeader("Content-Length", length);
  response.end(text);
}

/** Data that is JSON already, and too long to make in one go while other requests wait. */
export class JsonPieces {
  constructor(readonly pieces: Iterable<string>) {}
}

async function* enveloped({ pieces }: JsonPieces) {
  yield '{"success":true,"data":';
  for (const piece of pieces) yield await setImmediate(piece);
  yield "}";
}

export async function sendData(response: Response, data: unknown): Promise<void> {
  if (!(data instanceof JsonPieces)) return sendJson(response, 200, { success: true, data });
  startJson(response, 200, true);
  await pipeline(enveloped(data), response).catch((error: unknown) => {
    // A caller who hangs up is no fault of the server's.
    if (errorCodeOf(error) !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
}

export function sendFailure(response: Response, error: HttpError): void {
  const { status, code, message, retryAfterSeconds } = error;
  if (retryAfterSeconds) response.setHeader("Retry-After", retryAfterSeconds);
  sendJson(response, status, { success: false, error: { code, message } });
}

/** The first thing wrong with an input, as "path: reason". */
export function firstIssueOf({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
}

/** Checks a body or query, and answers 400 with the field at fault. */
export function parseInput<Shape extends z.ZodType>(shape: Shape, input: unknown): z.output<Shape> {
  const parsed = shape.safeParse(input);
  if (!parsed.success) throw new HttpError(400, "bad_request", firstIssueOf(parsed.error));
  return parsed.data;
}
