import { createHash, randomBytes } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import { openDatabase } from "../../src/lib/database";
import { createLogger } from "../../src/lib/logger";
import { MIGRATIONS_DIR } from "../../src/paths";
import serverPackage from "../../package.json" with { type: "json" };

/** A PostgreSQL in which tests may create databases. Without it they use the embedded one. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export interface TestDatabase {
  /** The settings that point a server at this database. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

export function temporaryFolder(): string {
  return fs.mkdtempSync(path.join(tmpdir(), "family-trail-test-"));
}

export function openTestDatabase(env: TestDatabase["env"]) {
  return openDatabase({ ...env, DATABASE_POOL_SIZE: 4 }, createLogger("silent"));
}

/** Creating an embedded database takes seconds and copying one does not, so one is kept. */
async function embeddedTemplate(): Promise<string> {
  const hash = createHash("sha256").update(serverPackage.dependencies["@electric-sql/pglite"]);
  for (const name of fs.readdirSync(MIGRATIONS_DIR).sort()) {
    hash.update(name).update(fs.readFileSync(path.join(MIGRATIONS_DIR, name)));
  }
  const template = path.join(tmpdir(), `family-trail-sealed-${hash.digest("hex").slice(0, 16)}`);
  if (fs.existsSync(template)) return template;

  const draft = temporaryFolder();
  await (await openTestDatabase({ DATA_DIR: draft })).close();
  try {
    fs.renameSync(draft, template);
  } catch {
    // Another test process finished its copy first.
    fs.rmSync(draft, { recursive: true });
  }
  return template;
}

export async function administerPostgres(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freshEmbeddedDatabase(): Promise<TestDatabase> {
  const DATA_DIR = temporaryFolder();
  fs.cpSync(await embeddedTemplate(), DATA_DIR, { recursive: true });
  return { env: { DATA_DIR }, remove: () => fs.promises.rm(DATA_DIR, { recursive: true }) };
}

/** An empty database of the kind that this test run is for. */
export async function freshDatabase(): Promise<TestDatabase> {
  if (!TEST_DATABASE_URL) return freshEmbeddedDatabase();

  const name = `family_trail_test_${randomBytes(6).toString("hex")}`;
  await administerPostgres(`CREATE DATABASE ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  const DATA_DIR = temporaryFolder();
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administerPostgres(`DROP DATABASE ${name} WITH (FORCE)`);
      fs.rmSync(DATA_DIR, { recursive: true });
    },
  };
}
