// Rows go out and come back as JSON made by the database, so nothing here names a column.
import type { Database } from "../../lib/database";
import { atomically } from "../../lib/database/atomically";
import {
  appliedMigrations,
  applyMigrations,
  createdBy,
  migrationsIn,
} from "../../lib/database/migrate";
import { LaunchError } from "../../lib/errors";
import { MIGRATIONS_DIR } from "../../paths";
import { BACKUP_FORMAT, readBackupFile, writeBackupFile, type Batch } from "./backupFile";

const ROWS_PER_BATCH = 1000;

export interface BackupFacts {
  madeAt: number;
  familyCount: number;
}

/** Unlogged tables hold only what matters for a minute. */
const lastingTables = (migrations: string[]) => createdBy(MIGRATIONS_DIR, migrations, "TABLE");

async function areKnown(migrations: string[]): Promise<boolean> {
  const known = await migrationsIn(MIGRATIONS_DIR);
  return migrations.every((name, index) => name === known[index]);
}

async function* batchesOf(
  { runScript, runSql }: Database,
  tables: string[],
): AsyncGenerator<Batch> {
  for (const table of tables) {
    await runScript(`DECLARE dump CURSOR FOR SELECT row_to_json(t)::text AS json FROM ${table} t`);
    for (;;) {
      const found = await runSql<{ json: string }>(`FETCH ${ROWS_PER_BATCH} FROM dump`);
      if (found.length === 0) break;
      yield { table, rows: found.map(({ json }) => JSON.parse(json)) };
    }
    await runScript("CLOSE dump");
  }
}

/** Writes every table as it stood at one moment. A database of an older release stays as it is. */
export function dumpTables(database: Database, file: string, madeAt: number): Promise<BackupFacts> {
  return atomically(database, async (inside) => {
    await inside.prisma.$executeRaw`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`;
    const migrations = await appliedMigrations(inside);
    if (migrations.length === 0) throw new LaunchError("This database holds nothing to back up.");
    if (!(await areKnown(migrations))) {
      throw new LaunchError("A newer release wrote this database. Back it up with that one.");
    }
    const header = { ...BACKUP_FORMAT, madeAt: new Date(madeAt).toISOString(), migrations };
    await writeBackupFile(file, header, batchesOf(inside, await lastingTables(migrations)));
    return { madeAt, familyCount: await inside.prisma.familyCounter.count() };
  });
}

/** Reads a backup to its end, and throws unless this release can restore it. */
export async function checkBackup(file: string): Promise<BackupFacts> {
  const { header, batches } = await readBackupFile(file);
  if (header.version !== BACKUP_FORMAT.version || !(await areKnown(header.migrations))) {
    throw new LaunchError(`A newer release wrote ${file}. Update the server first.`);
  }
  const tables = await lastingTables(header.migrations);
  let familyCount = 0;
  for await (const { table, rows } of batches) {
    if (!tables.includes(table)) throw new LaunchError(`${file} holds a table that is not ours.`);
    if (table === "families") familyCount += rows.length;
  }
  return { madeAt: Date.parse(header.madeAt), familyCount };
}

/** Builds the tables as they were at a checked backup, fills them, and brings them up to date. */
export async function replaceTables(inside: Database, file: string): Promise<void> {
  const all = await migrationsIn(MIGRATIONS_DIR);
  const [tables, functions] = await Promise.all([
    createdBy(MIGRATIONS_DIR, all, "(?:UNLOGGED )?TABLE"),
    createdBy(MIGRATIONS_DIR, all, "FUNCTION"),
  ]);
  await inside.runScript(`DROP FUNCTION IF EXISTS ${functions.join()};
    DROP TABLE IF EXISTS applied_migrations, ${tables.join()}`);

  const { header, batches } = await readBackupFile(file);
  await applyMigrations(inside, MIGRATIONS_DIR, header.migrations.length);
  for await (const { table, rows } of batches) {
    await inside.runSql(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1::text::json)`,
      [JSON.stringify(rows)],
    );
  }
  await applyMigrations(inside, MIGRATIONS_DIR);
}
