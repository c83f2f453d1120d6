import { MIGRATIONS_DIR } from "../../paths";
import { LaunchError } from "../errors";
import type { Logger } from "../logger";
import { applyMigrations } from "./migrate";
import { openPostgres } from "./postgres";
import type { Database } from "./types";

export type { Database, RunSql, Transaction } from "./types";

interface DatabaseSettings {
  DATA_DIR: string;
  DATABASE_URL?: string;
  DATABASE_POOL_SIZE: number;
}

/** Opens PostgreSQL when `DATABASE_URL` is set, else the embedded database, and migrates it. */
export async function openDatabase(settings: DatabaseSettings, logger: Logger): Promise<Database> {
  const database = settings.DATABASE_URL
    ? await openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger)
    : await (await import("./embedded")).openEmbedded(settings.DATA_DIR);
  try {
    await applyMigrations(database, MIGRATIONS_DIR);
    return database;
  } catch (error) {
    await database.close();
    if (error instanceof LaunchError || !(error instanceof Error)) throw error;
    throw new LaunchError(`The database could not be set up: ${error.message}.`);
  }
}
