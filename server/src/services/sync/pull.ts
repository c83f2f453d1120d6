import {
  compareText,
  FORMAT,
  outlineOf,
  visibleTo,
  type Patch,
  type PullAnswer,
} from "@family-trail/core";
import { HttpError } from "../../lib/errors";
import { noFamily } from "../accounts/access";
import { patchOf, readCursor, serverTimeOf, writeCursor } from "./commits";
import type { FamilyStore, RecordQuery, RecordsRead } from "./store";
import type { Membership, SyncParts } from "./types";

export const missingFamily = () => new HttpError(404, "no_family", "There is no such family.");

/** What changed after a cursor, or the start of everything when our history lacks that cursor. */
export async function readSince(
  store: FamilyStore,
  whose: Pick<RecordQuery, "familyId" | "memberId">,
  cursor: string,
): Promise<RecordsRead & Pick<PullAnswer, "patch" | "cursor" | "more" | "behind">> {
  const read = await store.read({ ...whose, ...readCursor(cursor) });
  if (read === "noFamily") throw missingFamily();
  if (read === "unknownPosition") return { ...(await readSince(store, whose, "")), behind: true };

  const { head, records } = read;
  const [, , , reached = head.seq] = records.at(-1) ?? [];
  return {
    ...read,
    patch: patchOf(records),
    cursor: writeCursor(head, reached),
    more: reached < head.seq,
    behind: false,
  };
}

/** Gzip looks back only a few steps, and finds most in one member's from the same time of day. */
function withLikeStepsTogether(patch: Patch): Patch {
  if (!patch.history) return patch;
  const steps = Object.entries(patch.history).map((entry) => {
    const [month, packed = ""] = Object.entries(entry[1])[0] ?? [];
    const { soleMemberId, firstAt } = outlineOf(packed);
    return { entry, likeness: `${month} ${soleMemberId} ${firstAt}` };
  });
  steps.sort((a, b) => compareText(a.likeness, b.likeness));
  return { ...patch, history: Object.fromEntries(steps.map(({ entry }) => entry)) };
}

export async function pull(
  { store, clock }: SyncParts,
  member: Membership,
  since = "",
): Promise<PullAnswer> {
  const read = await readSince(store, member, since);
  const { reader, patch, cursor, more, behind, pushes, latestStamp } = read;
  if (!reader?.hasSignIn) throw noFamily();
  return {
    format: FORMAT,
    patch: withLikeStepsTogether(visibleTo(reader, patch)),
    cursor,
    more,
    behind,
    pushes,
    serverTime: serverTimeOf(clock(), latestStamp),
  };
}
