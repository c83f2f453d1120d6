import {
  eventNameOf,
  forChildren,
  FORMAT,
  idSchema,
  isAdult,
  membersOf,
  memoByKey,
  visibleTo,
  type SyncAnswer,
  type SyncRequest,
} from "@family-trail/core";
import { noFamily } from "../accounts/access";
import { applyBatch, type Batch } from "./batch";
import { commitOf, readCursor, serverTimeOf, writeCursor, type Commit } from "./commits";
import { departureIn } from "./departures";
import type { Snapshot } from "./familyCache";
import { pull } from "./pull";
import type { FamilyStore, LockedStore } from "./store";
import type { Membership, Relay, SyncParts } from "./types";

type Push = Omit<SyncParts, "relay"> & Membership & SyncRequest;

async function prepareCommit(request: Push, before: Snapshot, appliedIds: string[] = []) {
  const { familyId, memberId: senderId, changes, clock, logger } = request;
  if (!before.data.members[senderId]?.hasSignIn) throw noFamily();
  const now = clock();
  const jsonOf = memoByKey<unknown, string>(JSON.stringify);
  const batch = await applyBatch(before, changes, { senderId, now, appliedIds, jsonOf, logger });
  const { patch, accepted, pushes, latestStamp } = batch;
  const changeIds = accepted.map(({ id }) => id);
  const facts = { familyId, from: before.head, changeIds, pushes, latestStamp, savedAt: now };
  const departure = (patch.members ?? patch.gone) && departureIn(before.data, patch, now);
  return { batch, departure, commit: commitOf(patch, facts, jsonOf) };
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
  const outcome = before && (await prepareCommit(request, before));
  if (!outcome || outcome.departure || outcome.batch.results.some(({ refusal }) => refusal)) return;
  return (await store.save(outcome.commit)) ? outcome : undefined;
}

/** Every other case. It saves nothing only when the server is behind the sender. */
async function saveWithLock(request: Push, store: LockedStore) {
  const before = await currentFamily(request, store);
  if (!before) return undefined;
  const ids = request.changes.map(({ id }) => id).filter((id) => idSchema.safeParse(id).success);
  const outcome = await prepareCommit(request, before, await store.findApplied(ids));
  await store.save(outcome.commit);
  if (outcome.departure) await store.endAccess(outcome.departure);
  return outcome;
}

/** Tells the family's connected phones of a commit that has been saved. */
export function announce(
  relay: Relay,
  { familyId, from, to, changeIds, pushes, savedAt, latestStamp }: Commit,
  { data, patch, accepted }: Pick<Batch, "data" | "patch" | "accepted">,
): void {
  if (to.seq === from.seq) return;
  const name = eventNameOf(accepted);
  const event = {
    format: FORMAT,
    from: writeCursor(from),
    cursor: writeCursor(to),
    patch,
    changeIds,
    pushes,
    serverTime: serverTimeOf(savedAt, latestStamp),
  };
  const childrensPatch = forChildren(patch);
  if (childrensPatch === patch) return relay.emit([{ familyId }], name, event);

  const phonesOf = (areAdults: boolean) =>
    membersOf(data)
      .filter((member) => isAdult(member) === areAdults)
      .map(({ id }) => ({ familyId, memberId: id }));
  relay.emit(phonesOf(true), name, event);
  relay.emit(phonesOf(false), name, { ...event, patch: childrensPatch });
}

export async function push(
  parts: SyncParts,
  sender: Membership,
  { since, changes }: SyncRequest,
): Promise<SyncAnswer> {
  const { store, cache, relay, clock, logger } = parts;
  const { familyId, memberId } = sender;
  const request = { store, cache, clock, logger, familyId, memberId, since, changes };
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
    for (const id of departure?.unlinkedIds ?? []) {
      relay.close({ familyId, memberId: id }, "sign_in_unlinked");
    }
    announce(relay, commit, batch);
    return outcome;
  });

  if (!saved || since !== writeCursor(saved.commit.from)) {
    return { ...(await pull(parts, sender, since)), results: saved?.batch.results ?? [] };
  }
  // The phone was up to date, so its own changes are all that is new. That saves a read.
  const { commit, batch } = saved;
  return {
    format: FORMAT,
    patch: visibleTo(batch.data.members[memberId], batch.patch),
    cursor: writeCursor(commit.to),
    more: false,
    behind: false,
    pushes: commit.pushes.filter(({ toId }) => toId === memberId),
    serverTime: serverTimeOf(commit.savedAt, commit.latestStamp),
    results: batch.results,
  };
}
