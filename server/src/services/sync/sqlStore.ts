import type { Database, RunSql, Transaction } from "../../lib/database";
import { groupedSqlFunction, sqlFunction } from "../../lib/sqlFunctions";
import { membersLeft } from "../accounts/departures";
import type { LockableStore, LockedStore } from "./store";

export type SqlStore = LockableStore<LockedStore & { tx: Transaction }>;

export function createSqlStore({ prisma, runSql }: Database): SqlStore {
  return {
    read: sqlFunction(runSql, "read_records"),
    save: groupedSqlFunction(runSql, "save_commit"),
    lock: (familyId, work) =>
      prisma.$transaction(async (tx) => {
        await tx.$executeRaw`SELECT FROM families WHERE id = ${familyId} FOR NO KEY UPDATE`;
        const runInside: RunSql = (text, values = []) => tx.$queryRawUnsafe(text, ...values);
        return work({
          tx,
          read: sqlFunction(runInside, "read_records"),
          async save(commit) {
            const isSaved = await sqlFunction(runInside, "save_commit")(commit);
            if (!isSaved) throw new Error("A commit under the family's lock was not saved.");
            return true;
          },
          async findApplied(changeIds) {
            const where = { familyId, id: { in: changeIds } };
            return (await tx.appliedChange.findMany({ where })).map(({ id }) => id);
          },
          endAccess: (departure) => membersLeft(tx, departure),
        });
      }),
  };
}
