import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { LaunchError } from "../errors";
import type { Database } from "./types";

// Processes that start together take turns. The number only has to be the same in all of them.
const TAKE_TURN = "SELECT pg_advisory_xact_lock(7246117);";

async function appliedNames(database: Database): Promise<string[]> {
  const rows = await database.runSql<{ name: string }>("SELECT name FROM applied_migrations");
  return rows.map((row) => row.name);
}

async function applyFile(database: Database, folder: string, name: string): Promise<void> {
  const script = await readFile(path.join(folder, name), "utf8");
  try {
    await database.runScript(
      `${TAKE_TURN} INSERT INTO applied_migrations (name) VALUES ('${name}');\n${script}`,
    );
  } catch (error) {
    // The insert fails, before anything else has run, when another process had its turn first.
    if (!(await appliedNames(database)).includes(name)) throw error;
  }
}

/** Applies the SQL files that this database lacks, in order of name, each as one transaction. */
export async function applyMigrations(database: Database, folder: string): Promise<void> {
  await database.runScript(`${TAKE_TURN}
    CREATE TABLE IF NOT EXISTS applied_migrations (
      name text PRIMARY KEY,
      applied_at timestamptz(3) NOT NULL DEFAULT now()
    )`);
  const known = (await readdir(folder)).filter((name) => /^\w+\.sql$/.test(name)).sort();
  const applied = await appliedNames(database);

  const unknown = applied.find((name) => !known.includes(name));
  if (unknown) {
    throw new LaunchError(`A newer release wrote this database (${unknown}). Update the server.`);
  }
  for (const name of known) {
    if (!applied.includes(name)) await applyFile(database, folder, name);
  }
}
