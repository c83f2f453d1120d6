import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { LaunchError } from "../errors";
import type { Database } from "./types";

// Processes that start together take turns. The number only has to be the same in all of them.
const TAKE_TURN = "SELECT pg_advisory_xact_lock(7246117);";

export async function appliedMigrations({ runSql }: Database): Promise<string[]> {
  const [isSetUp] = await runSql("SELECT 1 WHERE to_regclass('applied_migrations') IS NOT NULL");
  const rows = isSetUp ? await runSql<{ name: string }>("SELECT name FROM applied_migrations") : [];
  return rows.map((row) => row.name).sort();
}

export async function migrationsIn(folder: string): Promise<string[]> {
  return (await readdir(folder)).filter((name) => /^\w+\.sql$/.test(name)).sort();
}

/** The names of what some migrations create, each after all that it refers to. */
export async function createdBy(folder: string, migrations: string[], kind: string) {
  const scripts = await Promise.all(migrations.map((name) => readFile(path.join(folder, name))));
  const statement = new RegExp(
    `(?<=^CREATE (?:OR REPLACE )?${kind} (?:IF NOT EXISTS )?)[a-z_\\d]+`,
    "gm",
  );
  return [...new Set(scripts.join("\n").match(statement))];
}

async function applyFile(database: Database, folder: string, name: string): Promise<void> {
  const script = await readFile(path.join(folder, name), "utf8");
  try {
    await database.runScript(
      `${TAKE_TURN} INSERT INTO applied_migrations (name) VALUES ('${name}');\n${script}`,
    );
  } catch (error) {
    // The insert fails, before anything else has run, when another process had its turn first.
    if (!(await appliedMigrations(database)).includes(name)) throw error;
  }
}

/** Applies the SQL files that this database lacks, in order of name, each as one transaction. */
export async function applyMigrations(
  database: Database,
  folder: string,
  firstSoMany = Infinity,
): Promise<void> {
  await database.runScript(`${TAKE_TURN}
    CREATE TABLE IF NOT EXISTS applied_migrations (
      name text PRIMARY KEY,
      applied_at timestamptz(3) NOT NULL DEFAULT now()
    )`);
  const known = (await readdir(folder)).filter((name) => /^\w+\.sql$/.test(name)).sort();
  const applied = await appliedMigrations(database);

  const unknown = applied.find((name) => !known.includes(name));
  if (unknown) {
    throw new LaunchError(`A newer release wrote this database (${unknown}). Update the server.`);
  }
  for (const name of known.slice(0, firstSoMany)) {
    if (!applied.includes(name)) await applyFile(database, folder, name);
  }
}
