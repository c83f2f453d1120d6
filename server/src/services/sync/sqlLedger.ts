import type { Database, RunSql, Transaction } from "../../lib/database";
import type { FamilyHooks } from "../families/types";
import type { Ledger } from "./ledger";

export interface SqlLedger extends Ledger {
  exclusively<Result>(
    familyId: string,
    work: (ledger: Ledger, tx: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

/** Calls the functions of prisma/migrations/0003_sync_functions.sql. */
function callsThrough(runSql: RunSql): Omit<Ledger, "exclusively"> {
  function call(name: string) {
    const text = `SELECT ${name}($1::text::jsonb)::text AS result`;
    return async (argument: object) => {
      const [row] = await runSql<{ result: string }>(text, [JSON.stringify(argument)]);
      return JSON.parse(row?.result ?? "");
    };
  }
  return { admit: call("admit_visit"), read: call("read_page"), commit: call("commit_write") };
}

export function createSqlLedger(
  { prisma, runSql }: Database,
  membersLeft: FamilyHooks["membersLeft"],
): SqlLedger {
  function inside(tx: Transaction): Ledger {
    const calls = callsThrough((text, values = []) => tx.$queryRawUnsafe(text, ...values));
    const ledger: Ledger = {
      ...calls,
      async commit(write) {
        const result = await calls.commit(write);
        if (result.outcome === "done" && write.departure) await membersLeft(tx, write.departure);
        return result;
      },
      exclusively: (_familyId, work) => work(ledger),
    };
    return ledger;
  }

  const direct = callsThrough(runSql);
  return {
    ...direct,
    // Someone's sessions end in the same transaction that removes them.
    commit: (write) =>
      write.departure
        ? prisma.$transaction((tx) => inside(tx).commit(write))
        : direct.commit(write),
    exclusively: (familyId, work) =>
      prisma.$transaction(async (tx) => {
        await tx.$executeRaw`SELECT FROM families WHERE id = ${familyId} FOR NO KEY UPDATE`;
        return work(inside(tx), tx);
      }),
  };
}
