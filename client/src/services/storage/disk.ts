import { blankCopy } from "@/src/store/localCopy";
import { changedShards, joinShards, type Sections } from "./sections";
import { type KeyValueStore, openShards, StoreRefusal } from "./shardStore";
import { fromSections, copyIn, revived, type StoredState, toSections } from "./storedForm";

export interface Disk {
  /** What was there at opening. If `damaged`, what could be rescued of it. */
  state: StoredState;
  damaged: boolean;
  /** Removes what a killed commit left behind. */
  tidy(): Promise<void>;
  /** Writes what differs from the disk. False when there was room only for the unsent changes. */
  save(state: StoredState): Promise<boolean>;
}

/** The state with the server's data as it is on disk. The server can send the rest again. */
function withSavedData(state: StoredState, saved: StoredState): StoredState {
  if (!state.localCopy) return state;
  const { accountId, memberId } = state.localCopy;
  const { confirmed, cursor, whole } = copyIn(saved, memberId) ?? blankCopy(accountId, memberId);
  return { ...state, localCopy: { ...state.localCopy, confirmed, cursor, whole } };
}

/** Reads the stored state without writing anything. Calls to the result must not overlap. */
export async function openDisk(storage: KeyValueStore): Promise<Disk> {
  const { texts, intact, writer } = await openShards(storage);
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
    state: revived(saved),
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
