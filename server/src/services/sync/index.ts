import { FORMAT, type PullAnswer, type SyncAnswer, type SyncRequest } from "@family-trail/core";
import { HttpError } from "../../lib/errors";
import { announce, type Announcer } from "./announce";
import { commitChanges, type CommitParts } from "./commitChanges";
import { writeCursor } from "./cursor";
import { createGate, uncounted, type GateParts, type Token } from "./gate";
import type { Seat, Visit } from "./ledger";
import { PAGE_BYTES, readPage } from "./pages";

export interface SyncParts extends GateParts, CommitParts, Announcer {
  pageBytes?: number;
}

/** `GET /sync` and `POST /sync`, free of HTTP. A refusal is thrown as an `HttpError`. */
export interface SyncService {
  admit(token: Token): Promise<Seat>;
  /** The same check for a socket that is already open. It does not count as a request. */
  readmit(token: Token): Promise<Seat>;
  pull(token: Token, since?: string): Promise<PullAnswer>;
  push(token: Token, request: SyncRequest): Promise<SyncAnswer>;
}

export function createSyncService(parts: SyncParts): SyncService {
  const { ledger, clock, snapshots, pageBytes = PAGE_BYTES } = parts;
  const gate = createGate(parts);

  async function pageFor(seat: Seat, since: string): Promise<PullAnswer> {
    const { head: _head, ...page } = await readPage(ledger, { ...seat, pageBytes }, since);
    return { ...page, format: FORMAT, serverTime: clock() };
  }

  /** Resolves to nothing when the session does not hold that seat. */
  async function pushAs(token: Token, seat: Seat, visit: Visit, request: SyncRequest) {
    const result = await snapshots.inTurn(seat.familyId, async () => {
      const tried = await commitChanges(parts, { seat, visit }, request);
      if (tried.outcome === "done") {
        announce(parts, tried.write, tried.batch.patch, tried.batch.accepted);
      }
      return tried;
    });
    if (result.outcome === "turnedAway") return undefined;
    if (result.outcome === "limited") return gate.refuse(token, result);
    if (result.outcome === "behind")
      return { ...(await pageFor(seat, request.since)), results: [] };

    const { write, batch } = result;
    if (request.since !== writeCursor(write.from)) {
      return { ...(await pageFor(seat, request.since)), results: batch.results };
    }
    // The phone was up to date, so its own changes are all the news. That saves a read.
    return {
      patch: batch.patch,
      cursor: writeCursor(write.to),
      more: false,
      behind: false,
      pushes: write.pushes.filter(({ toId }) => toId === seat.memberId),
      format: FORMAT,
      serverTime: clock(),
      results: batch.results,
    };
  }

  /** A family can be deleted under a request, and then its sessions have an explanation waiting. */
  async function explained<Result>(token: Token, work: Promise<Result>): Promise<Result> {
    try {
      return await work;
    } catch (error) {
      if (error instanceof HttpError && error.status === 404) await parts.authenticate(token);
      throw error;
    }
  }

  return {
    admit: (token) => gate.admit(token),

    readmit: (token) => gate.admit(token, uncounted(gate.visitOf(token))),

    pull: async (token, since = "") => explained(token, pageFor(await gate.admit(token), since)),

    async push(token, request) {
      const visit = gate.visitOf(token);
      const tryAs = (seat: Seat, as: Visit) => explained(token, pushAs(token, seat, as, request));
      const guess = gate.guessSeat(visit);
      return (
        (guess && (await tryAs(guess, visit))) ??
        (await tryAs(await gate.admit(token, visit), uncounted(visit))) ??
        gate.refuse(token, { outcome: "turnedAway" })
      );
    },
  };
}
