import { LRUCache } from "lru-cache";
import type { Clock } from "../../lib/clock";
import type { Database } from "../../lib/database";
import { tooManyRequests } from "../../lib/rateWindows";
import { groupedSqlFunction } from "../../lib/sqlFunctions";
import type { Commit } from "../sync/commits";
import type { OwedCheck } from "../sync/owedCheck";
import {
  describeAccount,
  hashToken,
  signedOut,
  whyEnded,
  type AccountFacts,
  type Caller,
} from "./sessions";

/**
 * Says whose token this is and counts the request, or throws a 401, 410 or 429. With `mayOweCheck`,
 * a member who was let in last time comes back unchecked, with the check as `owedCheck`.
 */
export type Authenticate = (
  token: string | undefined,
  options?: { mayOweCheck?: boolean },
) => Promise<Caller>;

const MOST_REMEMBERED = 20_000;

export function createAuthenticator(
  { prisma, runSql }: Database,
  clock: Clock,
  requestsPerMinute: number,
): Authenticate {
  const findSession = groupedSqlFunction<
    { sessionId: string; now: number; requestsPerMinute: number; commit?: Commit },
    { account: AccountFacts; waitMs?: number; isSaved?: boolean } | null
  >(runSql, "find_session");

  /** Leaving a family ends the account's sessions, so one that lives is still the same member's. */
  const lastLetIn = new LRUCache<string, Caller>({
    maxSize: MOST_REMEMBERED,
    sizeCalculation: () => 1,
  });

  async function check(sessionId: string, commit?: Commit) {
    const session = await findSession({ sessionId, now: clock(), requestsPerMinute, commit });
    if (!session) throw await whyEnded(prisma, sessionId);
    const { account, waitMs, isSaved = false } = session;
    if (waitMs !== undefined) throw tooManyRequests(waitMs);
    const caller = { sessionId, ...describeAccount(account) };
    if (caller.membership) lastLetIn.set(sessionId, caller);
    return { caller, isSaved };
  }

  return async (token, { mayOweCheck } = {}) => {
    if (!token) throw signedOut();
    const sessionId = hashToken(token);
    const known = lastLetIn.get(sessionId);
    // Good for one request, since a malformed one never gets as far as its check.
    lastLetIn.delete(sessionId);
    if (!known || !mayOweCheck) return (await check(sessionId)).caller;
    const owedCheck: OwedCheck = async (commit) => (await check(sessionId, commit)).isSaved;
    return { ...known, owedCheck };
  };
}
