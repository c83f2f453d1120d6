import type { Pool } from "pg";
import type { Prisma, PrismaClient } from "../../generated/prisma/client";

export type Transaction = Prisma.TransactionClient;

/** Runs one statement. Its text must be a constant, since it is prepared once per connection. */
export type RunSql = <Row extends object>(text: string, values?: unknown[]) => Promise<Row[]>;

/** What the embedded database and a PostgreSQL server both offer. */
export interface Database {
  prisma: PrismaClient;
  /** Goes straight to the driver, for the few statements on the path of every tick. */
  runSql: RunSql;
  /** Runs several statements as one transaction. */
  runScript(script: string): Promise<void>;
  /** Resolves if the database answers and has room to write. */
  probe(): Promise<void>;
  /** Reclaims space where the database does not do so by itself. */
  compact(): Promise<void>;
  /** Opens more connections, which the caller ends. Set when processes can share the database. */
  openPool?(size: number): Pool;
  /** Whether another of our processes is connected. The embedded database has a lock instead. */
  isUsedByOthers?(): Promise<boolean>;
  close(): Promise<void>;
}

/** Prisma's defaults of 2 and 5 seconds are too short to export or delete years of history. */
export const TRANSACTION_OPTIONS = { maxWait: 10_000, timeout: 30_000 };
