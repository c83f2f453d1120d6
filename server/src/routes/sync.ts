import { syncAnswerSchema, pullAnswerSchema, syncRequestSchema } from "@family-trail/core";
import { declareRoute, type Route } from "../lib/route";
import { sessionTokenOf } from "../services/accounts/sessionToken";
import type { SyncService } from "../services/sync";

export const syncQuerySchema = syncRequestSchema.pick({ since: true }).partial();

export function syncRoutes(sync: SyncService): Route[] {
  return [
    declareRoute({
      method: "post",
      path: "/sync",
      summary: "Applies queued changes, answers for each, and gives what changed after `since`",
      needsSession: true,
      body: syncRequestSchema,
      response: syncAnswerSchema,
      handle: ({ request, body }) => sync.push(sessionTokenOf(request.headers), body),
    }),
    declareRoute({
      method: "get",
      path: "/sync",
      summary: "Gives one page of what changed after `since`, or of everything without it",
      needsSession: true,
      query: syncQuerySchema,
      response: pullAnswerSchema,
      handle: ({ request, query }) => sync.pull(sessionTokenOf(request.headers), query.since),
    }),
  ];
}
