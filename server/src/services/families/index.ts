import { applyPatch, FORMAT, type Patch } from "@family-trail/core";
import { commitOf, ORIGIN, type Commit } from "../sync/commits";
import type { Snapshot } from "../sync/familyCache";
import { announce } from "../sync/push";
import type { SqlStore } from "../sync/sqlStore";
import type { LockedStore } from "../sync/store";
import type { SyncParts } from "../sync/types";
import type { Families } from "./types";

export function createFamilies({ store, cache, relay, clock }: SyncParts<SqlStore>): Families {
  async function save(
    locked: LockedStore,
    familyId: string,
    { head: from, latestStamp }: Pick<Snapshot, "head" | "latestStamp">,
    patch: Patch,
  ): Promise<Commit> {
    const facts = { familyId, from, changeIds: [], pushes: [], latestStamp, savedAt: clock() };
    // Merging drops any record that the same patch purges.
    const commit = commitOf(applyPatch({}, patch), facts);
    await locked.save(commit);
    return commit;
  }

  return {
    create: (familyId, make) =>
      store.lock(familyId, async (locked) => {
        await locked.tx.familyCounter.create({ data: { id: familyId, ...ORIGIN, format: FORMAT } });
        await save(locked, familyId, { head: ORIGIN, latestStamp: 0 }, await make(locked.tx));
      }),

    read: async (familyId) => (await cache.catchUp(store, familyId)).data,

    update: (familyId, edit) =>
      cache.inTurn(familyId, async () => {
        const { commit, result, ...written } = await store.lock(familyId, async (locked) => {
          const before = await cache.catchUp(locked, familyId);
          const { patch = {}, result } = await edit(before.data, locked.tx);
          const commit = await save(locked, familyId, before, patch);
          return { commit, result, patch, data: applyPatch(before.data, patch), accepted: [] };
        });
        announce(relay, commit, written);
        return result;
      }),

    remove: (familyId, alongside) =>
      cache.inTurn(familyId, async () => {
        const result = await store.lock(familyId, async (locked) => {
          const outcome = await alongside((await cache.catchUp(locked, familyId)).data, locked.tx);
          await locked.tx.familyCounter.delete({ where: { id: familyId } });
          return outcome;
        });
        cache.forget(familyId);
        relay.close({ familyId }, "family_deleted");
        return result;
      }),
  };
}
