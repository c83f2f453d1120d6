import type { ErrorRequestHandler, RequestHandler, Response } from "express";
import { outageOf } from "../lib/database/outage";
import { HttpError } from "../lib/errors";
import type { Logger } from "../lib/logger";

export const refuseUnknownRoute: RequestHandler = (request) => {
  throw new HttpError(404, "not_found", `There is no ${request.method} ${request.path}.`);
};

/** Express and its body parser mark the caller's mistakes with a 4xx `status`. */
function asCallersMistake(error: unknown): HttpError | undefined {
  if (!(error instanceof Error && "status" in error && typeof error.status === "number")) return;
  if (error.status >= 500) return;
  if (error.status === 413 && "limit" in error) {
    return new HttpError(413, "too_large", `The body is larger than ${error.limit} bytes.`);
  }
  const message = error instanceof SyntaxError ? "The body is not valid JSON." : error.message;
  return new HttpError(error.status, "bad_request", message);
}

function sendFailure(response: Response, error: HttpError): void {
  const { status, code, message, retryAfterSeconds } = error;
  if (retryAfterSeconds) response.setHeader("Retry-After", retryAfterSeconds);
  response.status(status).type("json").set("Cache-Control", "no-store");
  response.json({ success: false, error: { code, message } });
}

export function answerFailures(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const refusal = error instanceof HttpError ? error : asCallersMistake(error);
    const outage = outageOf(error);
    if (!refusal) {
      const facts = { error, method: request.method, route: request.route?.path };
      logger.error(facts, outage?.message ?? "request failed");
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    sendFailure(
      response,
      refusal ?? outage ?? new HttpError(500, "internal", "The server had a problem."),
    );
  };
}
