import { existsSync } from "node:fs";
import path from "node:path";
import { MIGRATIONS_DIR } from "../../paths";
import { LaunchError } from "../errors";
import { createLogger, type Logger } from "../logger";
import { databaseFolderIn } from "./files";
import { applyMigrations } from "./migrate";
import { openPostgres } from "./postgres";
import type { Database } from "./types";

export type { Database, RunSql, Transaction } from "./types";

interface DatabaseSettings {
  DATA_DIR: string;
  DATABASE_URL?: string;
  DATABASE_POOL_SIZE: number;
}

/** Where the data is, for the operator. A password is left out. */
export function placeOf({ DATABASE_URL, DATA_DIR }: DatabaseSettings): string {
  if (!DATABASE_URL) return path.resolve(DATA_DIR);
  return `PostgreSQL at ${DATABASE_URL.replace(/^.*?\/\/(.*@)?|\?.*/g, "")}`;
}

/** PostgreSQL when `DATABASE_URL` is set, else the embedded database, as it is. */
export async function connect(settings: DatabaseSettings, logger: Logger): Promise<Database> {
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger)
    : (await import("./embedded")).openEmbedded(settings.DATA_DIR, logger);
}

export const hasDatabase = ({ DATABASE_URL, DATA_DIR }: DatabaseSettings): boolean =>
  DATABASE_URL !== undefined || existsSync(databaseFolderIn(DATA_DIR));

/** For a command that only reads, beside a server that may be running. */
export async function connectToRead(settings: DatabaseSettings): Promise<Database> {
  return settings.DATABASE_URL
    ? connect(settings, createLogger("silent"))
    : (await import("./embedded")).openEmbeddedCopy(settings.DATA_DIR);
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings: DatabaseSettings, logger: Logger): Promise<Database> {
  const database = await connect(settings, logger);
  try {
    await applyMigrations(database, MIGRATIONS_DIR);
    return database;
  } catch (error) {
    await database.close();
    if (error instanceof LaunchError || !(error instanceof Error)) throw error;
    throw new LaunchError(`The database could not be set up: ${error.message}.`);
  }
}
