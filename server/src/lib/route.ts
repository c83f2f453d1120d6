import { constants } from "node:zlib";
import { LIMITS } from "@family-trail/core";
import compression from "compression";
import { json, type Request, type RequestHandler, type Response } from "express";
import * as z from "zod";
import type { Authenticate } from "../services/accounts/authenticator";
import { sessionTokenOf, type Caller } from "../services/accounts/sessions";
import { firstIssueOf, HttpError } from "./errors";
import { JsonPieces } from "./jsonPieces";

/** What the API reference says about a route. */
interface RouteFacts<Query = unknown, Body = unknown, Data = unknown, SignedIn = boolean> {
  method: "get" | "post" | "delete";
  path: string;
  summary: string;
  /** The session is checked before the body is read. */
  needsSession: SignedIn;
  query?: z.core.$ZodType<Query>;
  body?: z.core.$ZodType<Body>;
  /** The shape of `data`. Left out by a route that answers by itself, with a page or a redirect. */
  response?: z.core.$ZodType<Data>;
}

interface RouteDeclaration<Query, Body, Data, SignedIn> extends RouteFacts<
  Query,
  Body,
  Data,
  SignedIn
> {
  /** Middleware that runs first, such as a rate limit. */
  before?: RequestHandler[];
  /** The largest body, where the usual limit does not fit. */
  bodyBytes?: number;
  /** The handler makes `caller.owedCheck` itself, to spare a round trip to the database. */
  mayOweCheck?: boolean;
  handle(call: {
    caller: SignedIn extends true ? Caller : undefined;
    query: Query;
    body: Body;
    request: Request;
    response: Response;
  }): NoInfer<Data> | Promise<NoInfer<Data> | JsonPieces>;
}

export interface Route extends RouteFacts {
  handlers(authenticate: Authenticate): RequestHandler[];
}

/** Enough for an ID token, which is the most that anyone sends before signing in. */
const SIGNED_OUT_BODY_BYTES = 16_000;

/** Such an answer fits in a packet or two as it is. Most do, and so go no further. */
export const SHORT_ANSWER = 2048;

/** At the usual quality of 4, packed history comes out larger than by gzip; at 5, a fifth smaller. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const UNCHECKED = z.any();

/** Checks a body or query, and answers 400 with the field at fault. */
export function parseInput<Shape extends z.core.$ZodType>(
  shape: Shape,
  input: unknown,
): z.output<Shape> {
  const parsed = z.safeParse(shape, input);
  if (!parsed.success) throw new HttpError(400, "bad_request", firstIssueOf(parsed.error));
  return parsed.data;
}

function requireSession(authenticate: Authenticate, mayOweCheck?: boolean): RequestHandler {
  return async (request, response, next) => {
    response.locals.caller = await authenticate(sessionTokenOf(request.headers), { mayOweCheck });
    next();
  };
}

const sendLongAnswer: RequestHandler = async (_request, response) => {
  const body: string | JsonPieces = response.locals.body;
  if (typeof body === "string") response.end(body);
  else await body.send(response);
};

/** Declares a route once, for Express and for the API reference. Its input arrives checked. */
export function declareRoute<
  SignedIn extends boolean,
  Query = unknown,
  Body = unknown,
  Data = unknown,
>(declaration: RouteDeclaration<Query, Body, Data, SignedIn>): Route {
  const { before = [], bodyBytes, mayOweCheck, handle, ...facts } = declaration;
  const limit = bodyBytes ?? (facts.needsSession ? LIMITS.requestBytes : SIGNED_OUT_BODY_BYTES);

  const answer: RequestHandler = async (request, response, next) => {
    const data = await handle({
      caller: response.locals.caller,
      query: parseInput(facts.query ?? UNCHECKED, facts.query && request.query),
      body: parseInput(facts.body ?? UNCHECKED, request.body ?? {}),
      request,
      response,
    });
    if (response.headersSent) return;
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    response.setHeader("Cache-Control", "no-store");
    const body =
      data instanceof JsonPieces ? data : JSON.stringify({ success: true, data: data ?? null });
    if (typeof body === "string" && body.length < SHORT_ANSWER) return void response.end(body);
    response.locals.body = body;
    next();
  };

  return {
    ...facts,
    handlers: (authenticate) => [
      ...before,
      ...(facts.needsSession ? [requireSession(authenticate, mayOweCheck)] : []),
      ...(facts.body ? [json({ limit })] : []),
      answer,
      compression({ brotli: BROTLI }),
      sendLongAnswer,
    ],
  };
}
