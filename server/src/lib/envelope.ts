import compression from "compression";
import type { Response } from "express";
import type * as z from "zod";
import { HttpError } from "./errors";

/** A smaller answer fits in a packet or two anyway. */
const COMPRESS_FROM_BYTES = 2048;
const compress = compression();

// Ticks are most of the traffic, so an answer passes no middleware that it does not need.
function sendJson(response: Response, status: number, value: object): void {
  const text = JSON.stringify(value);
  const length = Buffer.byteLength(text);
  if (length >= COMPRESS_FROM_BYTES) compress(response.req, response, () => undefined);
  response.statusCode = status;
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  response.setHeader("Content-Length", length);
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("X-Content-Type-Options", "nosniff");
  response.end(text);
}

export function sendData(response: Response, data: unknown): void {
  sendJson(response, 200, { success: true, data });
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
