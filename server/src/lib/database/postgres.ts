import { randomUUID } from "node:crypto";
import { PrismaPg } from "@prisma/adapter-pg";
import pg from "pg";
import { PrismaClient } from "../../generated/prisma/client";
import { errorCodeOf, LaunchError } from "../errors";
import type { Logger } from "../logger";
import { TRANSACTION_OPTIONS, type Database } from "./types";

function poolFor(address: pg.PoolConfig, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...address,
    max: size,
    connectionTimeoutMillis: 10_000,
    // A connection holds the compiled sync functions and their plans, so idle ones are kept.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: 60_000,
  });
  // A connection that drops, idle or checked out, would otherwise end the process.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ error }, "database connection lost"));
  });
  return pool;
}

/** A PostgreSQL server, which several processes may share. */
export async function openPostgres(url: string, size: number, logger: Logger): Promise<Database> {
  const address = { connectionString: url, application_name: `family-trail ${randomUUID()}` };
  const pool = poolFor(address, size, logger);
  try {
    await pool.query("SELECT 1");
  } catch (error) {
    await pool.end();
    const reason = (error instanceof Error && error.message) || errorCodeOf(error);
    throw new LaunchError(`DATABASE_URL: cannot connect to PostgreSQL (${reason}).`);
  }

  const prisma = new PrismaClient({
    adapter: new PrismaPg(pool),
    transactionOptions: TRANSACTION_OPTIONS,
  });
  const statementNames = new Map<string, string>();

  return {
    prisma,
    openPool: (extraSize) => poolFor(address, extraSize, logger),
    async runSql(text, values) {
      const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
      statementNames.set(text, name);
      return (await pool.query({ name, text, values })).rows;
    },
    async runScript(script) {
      await pool.query(script);
    },
    probe: async () => void (await pool.query("SELECT 1")),
    compact: async () => undefined,
    async isUsedByOthers() {
      const { rows } = await pool.query(`SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND application_name LIKE 'family-trail %'
          AND application_name <> current_setting('application_name')`);
      return rows.length > 0;
    },
    async close() {
      await prisma.$disconnect();
      await pool.end();
    },
  };
}
