import {
  applyChange,
  applyPatch,
  eventNameOf,
  FORMAT,
  holdToServerTime,
  idSchema,
  pushOf,
  readChange,
  type Change,
  type ChangeResult,
  type Patch,
  type PushMessage,
  type Refusal,
  type SyncAnswer,
  type SyncRequest,
} from "@family-trail/core";
import { noFamily } from "../accounts/access";
import { checkPhoto } from "../photos";
import { commitOf, growthOf, readCursor, serverTimeOf, writeCursor, type Commit } from "./commits";
import { departureIn } from "./departures";
import type { Snapshot } from "./familyCache";
import { pull } from "./pull";
import type { FamilyStore, LockedStore } from "./store";
import type { Membership, Relay, SyncParts } from "./types";

type Push = SyncParts & Membership & SyncRequest;

/** What a request's changes come to so far. */
interface Batch extends Omit<Snapshot, "head"> {
  patch: Patch;
  accepted: Change[];
  pushes: PushMessage[];
}

/** Checks one change and adds it to the batch, or says why not. */
function addChange(
  batch: Batch,
  input: unknown,
  senderId: string,
  now: number,
): Refusal | undefined {
  let read = readChange(input);
  if (read.ok && read.change.type === "photo.set") read = checkPhoto(read.change);
  if (!read.ok) return read.refusal;

  // Stamps that are held back keep their order, even when the clock has not moved.
  const serverTime = serverTimeOf(now, batch.latestStamp + 1);
  const change = holdToServerTime(read.change, serverTime);
  const applied = applyChange(batch.data, change, senderId);
  if (!applied.ok) return applied.refusal;
  const { patch } = applied;

  batch.bytes += growthOf(batch.data, patch);
  batch.data = applyPatch(batch.data, patch);
  batch.patch = applyPatch(batch.patch, patch);
  batch.latestStamp = Math.min(serverTime, Math.max(batch.latestStamp, change.at));
  batch.accepted.push(change);
  const push = pushOf(change, patch, senderId);
  // Someone without a sign-in has no device, and finds the cheer in the inbox.
  if (push && batch.data.members[push.toId]?.hasSignIn) batch.pushes.push(push);
  return undefined;
}

/** Applies the changes in order, each standing or falling alone. Nothing is saved yet. */
function applyChanges(request: Push, before: Snapshot, appliedIds: string[] = []) {
  const { familyId, memberId, changes, clock, logger } = request;
  if (!before.data.members[memberId]?.hasSignIn) throw noFamily();
  const now = clock();
  const batch: Batch = { ...before, patch: {}, accepted: [], pushes: [] };
  const doneIds = new Set(appliedIds);
  const results: ChangeResult[] = [];
  for (const input of changes) {
    const { id } = input;
    try {
      const refusal = doneIds.has(id) ? undefined : addChange(batch, input, memberId, now);
      if (!refusal) doneIds.add(id);
      results.push(refusal ? { id, refusal } : { id });
    } catch (error) {
      // A 500 would be retried for ever, and hold up the rest of that phone's queue.
      logger.error({ error }, "a change could not be applied");
      results.push({ id, refusal: { code: "invalid" } });
    }
  }
  const { patch, accepted, pushes, latestStamp } = batch;
  const changeIds = accepted.map(({ id }) => id);
  const facts = { familyId, from: before.head, changeIds, pushes, latestStamp, savedAt: now };
  const departure = (patch.members ?? patch.gone) && departureIn(before.data, patch, now);
  return { batch, results, departure, commit: commitOf(patch, facts) };
}

/** The family as it is now, or nothing if its history lacks the sender's cursor. */
async function currentFamily({ cache, familyId, since }: Push, store: FamilyStore) {
  const family = await cache.catchUp(store, familyId);
  if (since === writeCursor(family.head)) return family;
  const read = await store.read({ familyId, ...readCursor(since), after: family.head.seq });
  return read === "unknownPosition" ? undefined : family;
}

/** The usual case needs no lock: new changes, all accepted, and no other write in between. */
async function saveWithoutLock(request: Push) {
  const { store, cache, familyId, since } = request;
  const cached = cache.get(familyId);
  const isLevel = cached && since === writeCursor(cached.head);
  const before = isLevel ? cached : await currentFamily(request, store);
  const outcome = before && applyChanges(request, before);
  if (!outcome || outcome.departure || outcome.results.some(({ refusal }) => refusal)) return;
  return (await store.save(outcome.commit)) ? outcome : undefined;
}

/** Every other case. It saves nothing only when the server is behind the sender. */
async function saveWithLock(request: Push, store: LockedStore) {
  const before = await currentFamily(request, store);
  if (!before) return undefined;
  const ids = request.changes.map(({ id }) => id).filter((id) => idSchema.safeParse(id).success);
  const outcome = applyChanges(request, before, await store.findApplied(ids));
  await store.save(outcome.commit);
  if (outcome.departure) await store.endAccess(outcome.departure);
  return outcome;
}

/** Tells the family's connected phones of a commit that has been saved. */
export function announce(
  relay: Relay,
  { familyId, from, to, changeIds, pushes, savedAt, latestStamp }: Commit,
  { patch, accepted }: Pick<Batch, "data" | "patch" | "accepted">,
): void {
  if (to.seq === from.seq) return;
  relay.emit([{ familyId }], eventNameOf(accepted), {
    format: FORMAT,
    from: writeCursor(from),
    cursor: writeCursor(to),
    patch,
    changeIds,
    pushes,
    serverTime: serverTimeOf(savedAt, latestStamp),
  });
}

export async function push(
  parts: SyncParts,
  sender: Membership,
  { since, changes }: SyncRequest,
): Promise<SyncAnswer> {
  const { store, cache, relay } = parts;
  const { familyId, memberId } = sender;
  const request = { ...parts, familyId, memberId, since, changes };
  const saved = await cache.inTurn(familyId, async () => {
    const outcome =
      (await saveWithoutLock(request)) ??
      (await store.lock(familyId, (locked) => saveWithLock(request, locked)));
    if (!outcome) return undefined;
    const { commit, batch, departure } = outcome;
    cache.advance(commit, batch);
    for (const id of departure ? [...departure.removedIds, ...departure.purgedIds] : []) {
      relay.close({ familyId, memberId: id }, "member_removed");
    }
    announce(relay, commit, batch);
    return outcome;
  });

  if (!saved || since !== writeCursor(saved.commit.from)) {
    return { ...(await pull(parts, sender, since)), results: saved?.results ?? [] };
  }
  // The phone was up to date, so its own changes are all that is new. That saves a read.
  const { commit, batch, results } = saved;
  return {
    format: FORMAT,
    patch: batch.patch,
    cursor: writeCursor(commit.to),
    more: false,
    behind: false,
    pushes: commit.pushes.filter(({ toId }) => toId === memberId),
    serverTime: serverTimeOf(commit.savedAt, commit.latestStamp),
    results,
  };
}
