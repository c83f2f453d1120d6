import { applyPatch, FORMAT, LIMITS, readPatch, type Patch } from "@family-trail/core";
import { HttpError } from "../../lib/errors";
import { growthOf, ORIGIN, ownCommitOf } from "../sync/commits";
import { announce } from "../sync/push";
import type { SqlStore } from "../sync/sqlStore";
import type { SyncParts } from "../sync/types";
import type { Families } from "./types";

function checkReadable(patch: Patch): void {
  const [table] = Object.keys(readPatch(patch).passedOver ?? {});
  if (table) throw new HttpError(400, "bad_request", `${table}: a phone could not read a record.`);
}

function checkSize(family: Patch): void {
  if (growthOf({}, family) <= LIMITS.familyBytes) return;
  throw new HttpError(413, "too_large", `The family is larger than ${LIMITS.familyBytes} bytes.`);
}

export function createFamilies({ store, cache, relay, clock }: SyncParts<SqlStore>): Families {
  return {
    create: (familyId, make) =>
      store.lock(familyId, async (locked) => {
        await locked.tx.familyCounter.create({ data: { id: familyId, ...ORIGIN, format: FORMAT } });
        const family = await make(locked.tx);
        checkSize(family);
        checkReadable(family);
        await locked.save(ownCommitOf(familyId, { head: ORIGIN, latestStamp: 0 }, family, clock()));
      }),

    read: async (familyId) => (await cache.catchUp(store, familyId)).data,

    update: (familyId, edit) =>
      cache.inTurn(familyId, async () => {
        const { commit, result, ...written } = await store.lock(familyId, async (locked) => {
          const before = await cache.catchUp(locked, familyId);
          const { patch = {}, result } = await edit(before.data, locked.tx);
          checkReadable(patch);
          const commit = ownCommitOf(familyId, before, patch, clock());
          await locked.save(commit);
          const bytes = before.bytes + growthOf(before.data, patch);
          return {
            commit,
            result,
            patch,
            data: applyPatch(before.data, patch),
            bytes,
            accepted: [],
          };
        });
        cache.advance(commit, written);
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
