import { STATE_SEPARATOR } from "@family-trail/core/accounts";
import { urlencoded, type Response } from "express";
import * as z from "zod";
import { HttpError } from "../lib/errors";
import { declareRoute, type Route } from "../lib/route";
import type { Settings } from "../settings";

const APP_RETURN_URL = "familytrail://signed-in";

const answerSchema = z.object({
  state: z.string().max(1000),
  code: z.string().max(2048).optional(),
  error: z.string().max(200).optional(),
});

/** Providers redirect only to an HTTPS address, so the server passes their answer on to the app. */
export function callbackRoutes({ PUBLIC_URL, APP_RETURN_URLS }: Settings): Route[] {
  const webReturnUrls = PUBLIC_URL ? [new URL("/signed-in.html", PUBLIC_URL).href] : [];
  const allowed = [APP_RETURN_URL, ...webReturnUrls, ...APP_RETURN_URLS];

  function forward({ state, code, error }: z.infer<typeof answerSchema>, response: Response) {
    const returnUrl = state.slice(state.indexOf(STATE_SEPARATOR) + 1);
    if (!allowed.includes(returnUrl)) {
      throw new HttpError(400, "bad_return_url", "The state names no allowed return address.");
    }
    const answer = new URLSearchParams({ state, ...(code && { code }), ...(error && { error }) });
    response.redirect(303, `${returnUrl}#${answer}`);
  }

  const facts = { path: "/auth/callback", needsSession: false };
  return [
    declareRoute({
      ...facts,
      method: "get",
      summary: "Forwards a provider's redirect to the app",
      query: answerSchema,
      handle: ({ query, response }) => forward(query, response),
    }),
    declareRoute({
      ...facts,
      method: "post",
      summary: "Forwards a provider's form post to the app",
      before: [urlencoded({ limit: "16kb" })],
      body: answerSchema,
      handle: ({ body, response }) => forward(body, response),
    }),
  ];
}
