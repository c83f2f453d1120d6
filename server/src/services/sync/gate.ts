import { LRUCache } from "lru-cache";
import type { Clock } from "../../lib/clock";
import { tooManyRequests } from "../../lib/rateWindows";
import { noFamily } from "../accounts/access";
import { hashToken } from "../accounts/sessionToken";
import type { Denial, Ledger, Seat, Visit } from "./ledger";

export type Token = string | undefined;

export interface GateParts {
  ledger: Ledger;
  clock: Clock;
  requestsPerMinute: number;
  /** Throws the 401 or 410 that a dead session is owed. */
  authenticate(token: Token): Promise<unknown>;
}

export type Gate = ReturnType<typeof createGate>;

/** Decides who may sync, and how often. */
export function createGate({ ledger, clock, requestsPerMinute, authenticate }: GateParts) {
  const seats = new LRUCache<string, Seat>({ max: 50_000 });

  function visitOf(token: Token): Visit {
    return { sessionId: hashToken(token ?? ""), now: clock(), perMinute: requestsPerMinute };
  }

  async function refuse(token: Token, denial: Denial): Promise<never> {
    if (denial.outcome === "limited") throw tooManyRequests(denial.waitMs);
    seats.delete(visitOf(token).sessionId);
    await authenticate(token);
    throw noFamily();
  }

  async function admit(token: Token, visit = visitOf(token)): Promise<Seat> {
    const admission = await ledger.admit(visit);
    if (admission.outcome !== "admitted") return refuse(token, admission);
    seats.set(visit.sessionId, admission.seat);
    return admission.seat;
  }

  /** The seat that a session last had. It saves a round trip; the commit checks it again. */
  const guessSeat = (visit: Visit): Seat | undefined => seats.get(visit.sessionId);

  return { visitOf, admit, guessSeat, refuse };
}

/** The same visit again, which must not count twice. */
export const uncounted = ({ sessionId, now }: Visit): Visit => ({ sessionId, now });
