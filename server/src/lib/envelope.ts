import type { Response } from "express";
import type * as z from "zod";
import { HttpError } from "./errors";

export function sendData(response: Response, data: unknown, status = 200): void {
  response.status(status).json({ success: true, data });
}

export function sendFailure(response: Response, error: HttpError): void {
  if (error.retryAfterSeconds) response.set("Retry-After", String(error.retryAfterSeconds));
  response
    .status(error.status)
    .json({ success: false, error: { code: error.code, message: error.message } });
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
