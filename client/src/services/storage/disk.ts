/** Saves the state as shards, writing only those that changed. */
import { isEmpty, memoByIdentity } from "@family-trail/core";
import { NOTHING_FETCHED, type Queued } from "@/src/store/localCopy";
import {
  FLAT_TABLES,
  fromSections,
  joinShards,
  type Records,
  revived,
  type Sections,
  type StoredState,
} from "./readState";
import { type KeyValueStore, openShards, StoreRefusal } from "./shardStore";

export interface Disk {
  /** What was there at opening. If `damaged`, what could be rescued of it. */
  state: StoredState;
  damaged: boolean;
  /** Removes what a killed commit left behind. */
  tidy(): Promise<void>;
  /** Writes what differs from the disk. False when there was room only for the unsent changes. */
  save(state: StoredState): Promise<boolean>;
}

const byChangeId = memoByIdentity((entries: Queued[]) =>
  Object.fromEntries(entries.map((entry) => [entry.change.id, entry])),
);

const copiesIn = ({ localCopy, sealedCopies }: StoredState) =>
  localCopy ? [localCopy, ...sealedCopies] : sealedCopies;

const copyOf = (memberId: string, state: StoredState) =>
  copiesIn(state).find((copy) => copy.memberId === memberId);

/** Leaves out the histories that `other` shares, so that a tick need not compare every step. */
function toSections(state: StoredState, other?: StoredState): Sections {
  const sections: Sections = new Map<string, Records>([
    ["account", state.account],
    ["prefs", state.prefs],
  ]);
  for (const copy of copiesIn(state)) {
    const { memberId, confirmed, unread, queue, parked, visible: _derived, ...progress } = copy;
    sections.set(`${memberId}/progress`, { ...progress, family: confirmed?.family });
    sections.set(`${memberId}/queue`, byChangeId(queue));
    sections.set(`${memberId}/parked`, byChangeId(parked));
    if (!confirmed) continue;
    sections.set(`${memberId}/unread`, unread);
    for (const table of FLAT_TABLES) sections.set(`${memberId}/${table}`, confirmed[table]);
    const shared = other && copyOf(memberId, other)?.confirmed?.history;
    if (shared === confirmed.history) continue;
    for (const stepId in confirmed.history) {
      const months = confirmed.history[stepId];
      if (months && months !== shared?.[stepId])
        sections.set(`${memberId}/history/${stepId}`, months);
    }
  }
  return sections;
}

const NO_RECORDS: Records = {};
const BUCKETS = 32;

function bucketOf(id: string): string {
  let hash = 0;
  for (let index = 0; index < id.length; index++)
    hash = (hash * 33 + id.charCodeAt(index)) % 65_521;
  return String(hash % BUCKETS);
}

/** Records that change together share a shard, and no shard grows with the years. */
function groupOf(kind: string | undefined, key: string): string {
  switch (kind) {
    case "history":
      return key.slice(0, 4);
    case "goals":
    case "steps":
    case "rests":
    case "reviews":
    case "gone":
    case "unread":
      return bucketOf(key);
    case "prefs":
    case "photos":
    case "queue":
    case "parked":
      return key;
    default:
      return "all";
  }
}

/** The shards that differ, found by identity. An emptied shard is given as null. */
function changedShards(before: Sections, after: Sections): Map<string, string | null> {
  const changes = new Map<string, string | null>();
  for (const section of new Set([...before.keys(), ...after.keys()])) {
    const [old, now] = [before.get(section) ?? NO_RECORDS, after.get(section) ?? NO_RECORDS];
    if (old === now) continue;
    const [owner, kind = owner] = section.split("/");
    const changed = new Map<string, Records>();
    for (const key of [...Object.keys(old), ...Object.keys(now)]) {
      if (old[key] !== now[key]) changed.set(groupOf(kind, key), {});
    }
    if (changed.size === 0) continue;
    for (const key in now) {
      const shard = changed.get(groupOf(kind, key));
      if (shard) shard[key] = now[key];
    }
    for (const [group, shard] of changed) {
      changes.set(`${section}/${group}`, isEmpty(shard) ? null : JSON.stringify(shard));
    }
  }
  return changes;
}

/** The state with the server's data as it is on disk. The server can send the rest again. */
function withSavedData(state: StoredState, saved: StoredState): StoredState {
  const { localCopy: copy } = state;
  if (!copy) return state;
  const { confirmed, unread, cursor, whole, fetchedIn } =
    copyOf(copy.memberId, saved) ?? NOTHING_FETCHED;
  return { ...state, localCopy: { ...copy, confirmed, unread, cursor, whole, fetchedIn } };
}

/** Reads the stored state without writing anything. Calls to the result must not overlap. */
export async function openDisk(storage: KeyValueStore): Promise<Disk> {
  const { texts, version, intact, writer } = await openShards(storage);
  const { sections, garbled } = joinShards(texts);
  const found = fromSections(sections, false);
  const damaged = !intact || garbled.length > 0 || !found.isWhole;

  let saved = damaged ? fromSections(sections, true).state : found.state;
  /** What is on disk, while that is not `saved`. */
  let onDisk: Sections | undefined = damaged ? sections : undefined;
  /** Shards that a failed commit may or may not have changed, or that could not be read. */
  let doubtful = new Set(garbled);

  async function write(state: StoredState): Promise<void> {
    const changes = onDisk
      ? changedShards(onDisk, toSections(state))
      : changedShards(toSections(saved, state), toSections(state, saved));
    if (doubtful.size > 0) {
      const everything = changedShards(new Map(), toSections(state));
      for (const name of doubtful) changes.set(name, everything.get(name) ?? null);
    }
    doubtful = new Set(changes.keys());
    if (changes.size > 0) await writer.commit(changes);
    [saved, onDisk, doubtful] = [state, undefined, new Set()];
  }

  return {
    state: revived(saved, version),
    damaged,
    tidy: () => writer.tidy(),
    async save(state) {
      try {
        await write(state);
        return true;
      } catch (error) {
        if (error instanceof StoreRefusal) throw error;
      }
      if (!state.localCopy && state.sealedCopies.length === 0) {
        // A wipe must go through even where there is no room to record it.
        onDisk = new Map();
        await writer.erase();
      }
      await write(withSavedData(state, saved));
      return !state.localCopy;
    },
  };
}
