import * as z from "zod";
import type { ServerContext } from "../context";
import { declareRoute, type Route } from "../lib/route";
import { checkHealth } from "../services/health";

export function healthRoute(context: ServerContext): Route {
  return declareRoute({
    method: "get",
    path: "/health",
    summary: "Says whether the server and its database answer",
    needsSession: false,
    response: z.object({ status: z.literal("ok") }),
    handle: () => checkHealth(context),
  });
}
