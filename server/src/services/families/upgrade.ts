import { FORMAT, upgradePatch } from "@family-trail/core";
import type { Database } from "../../lib/database";
import { ownCommitOf, patchOf } from "../sync/commits";
import { createSqlStore } from "../sync/sqlStore";
import type { LockedStore } from "../sync/store";

/** Upgrades some of the records between two counters, and gives the counter that it reached. */
async function upgradeSome(store: LockedStore, familyId: string, after: number, through: number) {
  const read = await store.read({ familyId, after });
  if (typeof read === "string") return through;
  const records = read.records.filter(([, , , seq]) => seq <= through);
  await store.save(ownCommitOf(familyId, read, upgradePatch(patchOf(records)), Date.now()));
  const [, , , reached = through] = read.records.at(-1) ?? [];
  return reached;
}

/**
 * Brings every family's records to the current format. They are written again as ordinary commits,
 * so a cursor stays valid and pulls them. Upgrading twice does no harm, so a run that was killed,
 * or that another process makes at the same time, needs no care.
 */
export async function upgradeFamilies(database: Database): Promise<void> {
  const store = createSqlStore(database);
  const families = database.prisma.familyCounter;
  for (const { id, seq } of await families.findMany({ where: { format: { lt: FORMAT } } })) {
    for (let reached = 0; reached < seq;) {
      reached = await store.lock(id, (locked) => upgradeSome(locked, id, reached, seq));
    }
    await families.updateMany({ where: { id }, data: { format: FORMAT } });
  }
}
