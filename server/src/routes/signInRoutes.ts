import {
  accountSchema,
  codeExchangeSchema,
  consentRequestSchema,
  identityProofSchema,
  idTokenSchema,
  localTokenRequestSchema,
  sessionRequestSchema,
  sessionSchema,
  signInOptionsSchema,
  type IdentityProof,
} from "@family-trail/core/accounts";
import * as z from "zod";
import type { ServerContext } from "../context";
import { HttpError } from "../lib/errors";
import { declareRoute, type Route } from "../lib/route";
import { clearSessionCookie, setSessionCookie } from "../middleware/sessionCookie";
import { recordConsent } from "../services/accounts/consent";
import type { Identity } from "../services/accounts/identity";
import {
  accountOf,
  closeSession,
  hashToken,
  openSession,
  renewSession,
  sessionTokenOf,
  type Caller,
} from "../services/accounts/sessions";
import { callbackRoutes } from "./callback";

export function signInRoutes(context: ServerContext, identity: Identity): Route[] {
  // Only failures count, so that a household or a school behind one address is never held up.
  const before = [
    context.limitRate({ name: "sign-in", limit: 120, windowMs: 60_000, failuresOnly: true }),
  ];

  /** A failure here is a 403, since a 401 would sign the phone out. */
  async function reauthenticate(caller: Caller, proof: IdentityProof): Promise<void> {
    const accountId = await identity.verify(proof).catch((error: unknown) => {
      const isRefusal = error instanceof HttpError && error.status === 401;
      throw isRefusal ? new HttpError(403, error.code, error.message) : error;
    });
    if (accountId !== caller.accountId) {
      throw new HttpError(403, "other_account", "Sign in again with the same account.");
    }
  }

  return [
    declareRoute({
      method: "get",
      path: "/auth/providers",
      summary: "Lists the ways to sign in",
      needsSession: false,
      response: signInOptionsSchema,
      handle: async ({ request }) => ({
        ...(await identity.providers()),
        hasToken: sessionTokenOf(request.headers) !== undefined,
      }),
    }),
    declareRoute({
      method: "post",
      path: "/auth/local-token",
      summary: "Issues an ID token from the local provider, while no real one is set up",
      needsSession: false,
      before,
      body: localTokenRequestSchema,
      response: idTokenSchema,
      handle: async ({ body }) => ({
        idToken: await identity.issueLocalToken(body.key, body.name, body.secret),
      }),
    }),
    ...callbackRoutes(context.settings),
    declareRoute({
      method: "post",
      path: "/auth/token",
      summary: "Swaps a provider's authorization code for its ID token",
      needsSession: false,
      before,
      body: codeExchangeSchema,
      response: idTokenSchema,
      handle: async ({ body }) => ({ idToken: await identity.exchange(body) }),
    }),
    declareRoute({
      method: "post",
      path: "/auth/session",
      summary: "Verifies an ID token and opens a session",
      needsSession: false,
      before,
      body: sessionRequestSchema,
      response: sessionSchema,
      async handle({ body, request, response }) {
        const session = await openSession(context, await identity.verify(body), body.provider);
        if (body.transport === "bearer") return session;
        setSessionCookie(request, response, session.token);
        return { ...session, token: null };
      },
    }),
    declareRoute({
      method: "get",
      path: "/auth/session",
      summary: "Describes the caller's account and renews the session",
      needsSession: true,
      response: accountSchema,
      async handle({ caller, request, response }) {
        await renewSession(context, caller.sessionId);
        const cookieToken = !request.get("Authorization") && sessionTokenOf(request.headers);
        if (cookieToken) setSessionCookie(request, response, cookieToken);
        return accountOf(caller);
      },
    }),
    declareRoute({
      method: "delete",
      path: "/auth/session",
      summary: "Signs this device out, whatever has become of its session",
      needsSession: false,
      response: z.null(),
      async handle({ request, response }) {
        const token = sessionTokenOf(request.headers);
        if (token) await closeSession(context, hashToken(token));
        if (token) clearSessionCookie(request, response);
        return null;
      },
    }),
    declareRoute({
      method: "post",
      path: "/auth/reauthenticate",
      summary: "Checks that a fresh ID token belongs to the caller",
      needsSession: true,
      before,
      body: identityProofSchema,
      response: z.null(),
      async handle({ caller, body }) {
        await reauthenticate(caller, body);
        return null;
      },
    }),
    declareRoute({
      method: "post",
      path: "/consent",
      summary: "Records an adult's consent, given with a fresh ID token",
      needsSession: true,
      before,
      body: consentRequestSchema,
      response: accountSchema,
      async handle({ caller, body }) {
        await reauthenticate(caller, body.proof);
        return recordConsent(context, caller, body);
      },
    }),
  ];
}
