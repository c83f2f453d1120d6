import * as z from "zod";
import type { RunSql } from "../lib/database";
import { HttpError } from "../lib/errors";
import { declareRoute, type Route } from "../lib/route";

export function healthRoute(runSql: RunSql): Route {
  return declareRoute({
    method: "get",
    path: "/health",
    summary: "Says whether the server and its database answer",
    needsSession: false,
    response: z.object({ status: z.literal("ok") }),
    async handle() {
      await runSql("SELECT 1").catch(() => {
        throw new HttpError(503, "unavailable", "The database does not answer.");
      });
      return { status: "ok" as const };
    },
  });
}
