import { crashReportSchema } from "@family-trail/core/accounts";
import * as z from "zod";
import type { ServerContext } from "../context";
import { declareRoute, type Route } from "../lib/route";

export function crashRoute({ logger, limitRate }: ServerContext): Route {
  return declareRoute({
    method: "post",
    path: "/crash",
    summary: "Writes a crash report, which can hold no text, to the server's log",
    needsSession: false,
    before: [limitRate({ name: "crash", limit: 30, windowMs: 60_000 })],
    body: crashReportSchema,
    response: z.null(),
    handle({ body }) {
      logger.warn({ crash: body }, "the app crashed");
      return null;
    },
  });
}
