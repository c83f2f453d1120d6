import type { Request, RequestHandler, Response } from "express";
import * as z from "zod";
import { type JsonPieces, parseInput, sendData } from "./envelope";

/** What the API reference says about a route. */
interface RouteFacts<Query = unknown, Body = unknown, Data = unknown> {
  method: "get" | "post" | "delete";
  path: string;
  summary: string;
  needsSession: boolean;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The shape of `data`. Left out by a route that answers by itself, with a page or a redirect. */
  response?: z.ZodType<Data>;
}

interface RouteDeclaration<Query, Body, Data> extends RouteFacts<Query, Body, Data> {
  /** Middleware that runs first, such as a rate limit. */
  before?: RequestHandler[];
  handle(call: {
    query: Query;
    body: Body;
    request: Request;
    response: Response;
  }): NoInfer<Data> | Promise<NoInfer<Data> | JsonPieces>;
}

export interface Route extends RouteFacts {
  handlers: RequestHandler[];
}

const UNCHECKED = z.any();

/** Declares a route once, for Express and for the API reference. Its input arrives checked. */
export function declareRoute<Query = unknown, Body = unknown, Data = unknown>({
  before = [],
  handle,
  ...facts
}: RouteDeclaration<Query, Body, Data>): Route {
  const answer: RequestHandler = async (request, response) => {
    const data = await handle({
      query: parseInput(facts.query ?? UNCHECKED, facts.query && request.query),
      body: parseInput(facts.body ?? UNCHECKED, request.body ?? {}),
      request,
      response,
    });
    if (!response.headersSent) await sendData(response, data ?? null);
  };
  return { ...facts, handlers: [...before, answer] };
}
