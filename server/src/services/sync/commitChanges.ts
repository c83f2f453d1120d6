import type { SyncRequest } from "@family-trail/core";
import type { Clock } from "../../lib/clock";
import type { Logger } from "../../lib/logger";
import { applyBatch, departureIn, type Batch } from "./batch";
import { readCursor } from "./cursor";
import { uncounted } from "./gate";
import type { Denial, Ledger, Seat, Visit, Write } from "./ledger";
import { writeOf, type Snapshots } from "./snapshots";

export interface CommitParts {
  ledger: Ledger;
  snapshots: Snapshots;
  clock: Clock;
  logger: Pick<Logger, "error">;
}

type Committed = { outcome: "done"; write: Write; batch: Batch } | { outcome: "behind" } | Denial;

/** After this many lost races a write takes the family's lock, so that it cannot starve. */
const RACES_BEFORE_LOCKING = 3;

/**
 * Applies a request's changes to the cached family and commits them, normally in one round trip.
 * It assumes that the cache is current and the changes are new, and starts over when it is wrong.
 */
export async function commitChanges(
  { ledger: sharedLedger, snapshots, clock, logger }: CommitParts,
  { seat, visit }: { seat: Seat; visit: Visit },
  request: SyncRequest,
): Promise<Committed> {
  const { familyId, memberId: senderId } = seat;
  const since = readCursor(request.since)?.head;
  const repeatedIds = new Set<string>();
  let sender = { seat, visit };
  let racesLost = 0;

  async function attempt(ledger: Ledger, catchUpFirst: boolean): Promise<Committed> {
    const guess = catchUpFirst ? undefined : snapshots.guess(familyId);
    const isPlausible = guess && guess.head.seq >= (since?.seq ?? 0);
    const before = isPlausible ? guess : await snapshots.catchUp(ledger, familyId);

    const now = clock();
    const rules = { senderId, now, repeatedIds, logger };
    const batch = applyBatch(before.data, request.changes, rules);
    const write: Write = {
      ...writeOf(familyId, before.head, batch.patch),
      sender,
      since,
      triedIds: batch.triedIds,
      acceptedIds: batch.accepted.map(({ id }) => id),
      pushes: batch.pushes,
      departure: departureIn(before.data, batch.patch, now),
    };
    const result = await ledger.commit(write);
    sender = { seat, visit: uncounted(visit) };

    switch (result.outcome) {
      case "done":
        snapshots.moveOn(before, write, batch.data);
        return { outcome: "done", write, batch };
      case "repeated":
        for (const id of result.ids) repeatedIds.add(id);
        return attempt(ledger, false);
      case "stale":
        return ++racesLost === RACES_BEFORE_LOCKING
          ? ledger.exclusively(familyId, (locked) => attempt(locked, true))
          : attempt(ledger, true);
      default:
        return result;
    }
  }

  return attempt(sharedLedger, false);
}
