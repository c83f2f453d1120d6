import { applyPatch, type Patch } from "@family-trail/core";
import { announce, type Announcer } from "../sync/announce";
import { ORIGIN, type Position } from "../sync/cursor";
import type { Ledger, Write } from "../sync/ledger";
import { writeOf, type Snapshots } from "../sync/snapshots";
import type { SqlLedger } from "../sync/sqlLedger";
import type { Families } from "./types";

async function store(
  ledger: Ledger,
  familyId: string,
  head: Position,
  patch: Patch,
): Promise<Write> {
  // Merging drops any record that the same patch purges.
  const write = writeOf(familyId, head, applyPatch({}, patch));
  const { outcome } = await ledger.commit(write);
  if (outcome !== "done") throw new Error(`A write under the family's lock was ${outcome}.`);
  return write;
}

export function createFamilies(
  ledger: SqlLedger,
  snapshots: Snapshots,
  announcer: Announcer,
): Families {
  return {
    create: (familyId, make) =>
      ledger.exclusively(familyId, async (locked, tx) => {
        await tx.familyCounter.create({ data: { id: familyId, ...ORIGIN } });
        await store(locked, familyId, ORIGIN, await make(tx));
      }),

    read: async (familyId) => (await snapshots.catchUp(ledger, familyId)).data,

    update: (familyId, edit) =>
      snapshots.inTurn(familyId, async () => {
        const done = await ledger.exclusively(familyId, async (locked, tx) => {
          const before = await snapshots.catchUp(locked, familyId);
          const { patch = {}, result } = await edit(before.data, tx);
          const write = await store(locked, familyId, before.head, patch);
          snapshots.moveOn(before, write, applyPatch(before.data, patch));
          return { write, patch, result };
        });
        announce(announcer, done.write, done.patch);
        return done.result;
      }),

    remove: (familyId, alongside) =>
      snapshots.inTurn(familyId, async () => {
        const result = await ledger.exclusively(familyId, async (locked, tx) => {
          const outcome = await alongside((await snapshots.catchUp(locked, familyId)).data, tx);
          await tx.familyCounter.delete({ where: { id: familyId } });
          return outcome;
        });
        snapshots.forget(familyId);
        announcer.relay.close({ familyId }, "family_deleted");
        return result;
      }),
  };
}
