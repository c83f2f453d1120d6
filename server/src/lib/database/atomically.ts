import { HOUR_MS } from "../clock";
import type { Database, Transaction } from "./types";

/**
 * Runs `work` as one transaction, for as long as it takes. The database that it is given can be
 * handed to any service: the transactions that they open become part of this one.
 */
export function atomically<Result>(
  database: Database,
  work: (inside: Database) => Promise<Result>,
): Promise<Result> {
  function inside(tx: Transaction): Database {
    const joinIn = (nested: (tx: Transaction) => unknown) => nested(tx);
    return {
      ...database,
      prisma: new Proxy(database.prisma, {
        get: (_outside, key) => (key === "$transaction" ? joinIn : Reflect.get(tx, key)),
      }),
      runSql: (text, values = []) => tx.$queryRawUnsafe(text, ...values),
      // Prisma sends one statement at a time, and this one runs many.
      async runScript(script) {
        await tx.$executeRawUnsafe(`DO $do$ BEGIN EXECUTE $script$${script}$script$; END $do$`);
      },
    };
  }
  return database.prisma.$transaction((tx) => work(inside(tx)), { timeout: 24 * HOUR_MS });
}
