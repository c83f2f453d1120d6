import type { Database, RunSql, Transaction } from "../../lib/database";
import { membersLeft } from "../accounts/departures";
import { groupCommits } from "./groupCommit";
import type { Ledger } from "./ledger";

export interface SqlLedger extends Ledger {
  exclusively<Result>(
    familyId: string,
    work: (ledger: Ledger, tx: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

/** One of the functions in 0003_sync_functions.sql, called once for each argument, in order. */
function sqlFunction(runSql: RunSql, name: string) {
  const text = `SELECT ${name}(value)::text AS result FROM jsonb_array_elements($1::text::jsonb)`;
  return async (calls: object[]) => {
    const rows = await runSql<{ result: string }>(text, [JSON.stringify(calls)]);
    return rows.map(({ result }) => JSON.parse(result));
  };
}

function callsThrough(runSql: RunSql): Omit<Ledger, "exclusively"> {
  function call(name: string) {
    const callEach = sqlFunction(runSql, name);
    return async (argument: object) => (await callEach([argument]))[0];
  }
  return { admit: call("admit_visit"), read: call("read_page"), commit: call("commit_write") };
}

export function createSqlLedger({ prisma, runSql }: Database): SqlLedger {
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

  const commitInGroup = groupCommits(sqlFunction(runSql, "commit_write"));
  return {
    ...callsThrough(runSql),
    // Someone's sessions end in the same transaction that removes them.
    commit: (write) =>
      write.departure
        ? prisma.$transaction((tx) => inside(tx).commit(write))
        : commitInGroup(write),
    exclusively: (familyId, work) =>
      prisma.$transaction(async (tx) => {
        await tx.$executeRaw`SELECT FROM families WHERE id = ${familyId} FOR NO KEY UPDATE`;
        return work(inside(tx), tx);
      }),
  };
}
