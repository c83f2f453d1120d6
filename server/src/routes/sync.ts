import { pullAnswerSchema, syncAnswerSchema, syncRequestSchema } from "@family-trail/core";
import type { Request } from "express";
import * as z from "zod/mini";
import type { ServerContext } from "../context";
import { errorCodeOf } from "../lib/errors";
import { declareRoute, type Route } from "../lib/route";
import { noFamily } from "../services/accounts/access";
import { sessionTokenOf, usualTagOf, type Caller } from "../services/accounts/sessions";
import type { SyncService } from "../services/sync";
import type { Membership } from "../services/sync/types";

export const syncQuerySchema = z.partial(z.pick(syncRequestSchema, { since: true }));

export function syncRoutes({ authenticate }: ServerContext, sync: SyncService): Route[] {
  async function asMember<Answer>(
    { caller, request }: { caller: Caller; request: Request },
    work: (member: Membership) => Promise<Answer>,
  ): Promise<Answer> {
    if (!caller.membership) throw noFamily();
    try {
      return await work(caller.membership);
    } catch (error) {
      // Access can end while a request is under way, and then the session has the reason.
      if (errorCodeOf(error) === "no_family") await authenticate(sessionTokenOf(request.headers));
      throw error;
    }
  }

  return [
    declareRoute({
      method: "post",
      path: "/sync",
      summary: "Applies queued changes, answers for each, and gives what changed after `since`",
      needsSession: true,
      mayOweCheck: true,
      body: syncRequestSchema,
      response: syncAnswerSchema,
      handle: (call) =>
        asMember(call, (sender) => sync.push(sender, call.body, call.caller.owedCheck)),
    }),
    declareRoute({
      method: "get",
      path: "/sync",
      summary: "Gives what changed after `since`, or everything without it",
      needsSession: true,
      query: syncQuerySchema,
      response: pullAnswerSchema,
      handle: async (call) => ({
        ...(await asMember(call, (member) => sync.pull(member, call.query.since))),
        usualTag: usualTagOf(call.caller.sessionId),
      }),
    }),
  ];
}
