import type { Request, RequestHandler } from "express";
import { ipKeyGenerator, rateLimit, type AugmentedRequest } from "express-rate-limit";
import type { Clock } from "../lib/clock";
import type { RunSql } from "../lib/database";
import type { HttpError } from "../lib/errors";
import { RateWindowStore, tooManyRequests } from "../lib/rateWindows";

export interface RateRule {
  /** Unique among the rules: it keeps their counts apart. */
  name: string;
  limit: number;
  windowMs: number;
  /** Whose requests are counted together. The default is the caller's address. */
  key?: (request: Request) => string;
  /** Counts only requests that were answered with an error. */
  failuresOnly?: boolean;
  refusal?: (waitMs: number) => HttpError;
}

export type LimitRate = (rule: RateRule) => RequestHandler;

const addressOf = (request: Request) => ipKeyGenerator(request.ip ?? "");

function resetTimeOf(request: Request & Partial<Pick<AugmentedRequest, "rateLimit">>): number {
  return request.rateLimit?.resetTime?.getTime() ?? 0;
}

export function createRateLimits(runSql: RunSql, clock: Clock): LimitRate {
  return ({ name, limit, windowMs, key = addressOf, failuresOnly, refusal = tooManyRequests }) =>
    rateLimit({
      limit,
      windowMs,
      store: new RateWindowStore(name, windowMs, runSql, clock),
      keyGenerator: key,
      skipSuccessfulRequests: failuresOnly ?? false,
      legacyHeaders: false,
      handler: (request, _response, next) => next(refusal(resetTimeOf(request) - clock())),
    });
}
