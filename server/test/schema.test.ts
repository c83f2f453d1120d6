import fs from "node:fs";
import path from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { applyMigrations } from "../src/lib/database/migrate";
import { MIGRATIONS_DIR } from "../src/paths";
import { freshDatabase, openTestDatabase, TEST_DATABASE_URL } from "./support/databases";

const SQL_TYPES = {
  String: "text",
  Int: "int4",
  BigInt: "int8",
  Float: "float8",
  Boolean: "bool",
  Bytes: "bytea",
  DateTime: "timestamptz",
};

/** The columns, indexes and foreign keys that the Prisma files declare, one line each. */
function declaredInPrisma() {
  const folder = path.join(MIGRATIONS_DIR, "../schema");
  const source = fs.readdirSync(folder).map((name) => fs.readFileSync(path.join(folder, name)));
  const lines = [];
  for (const [, body] of source.join("\n").matchAll(/^model \w+ \{(.*?)^\}/gms)) {
    const table = /@@map\("(\w+)"\)/.exec(body)[1];
    const fields = [...body.matchAll(/^ +(\w+) +(\w+)(\??)(.*)$/gm)];
    const columnOf = Object.fromEntries(
      fields.map(([, name, , , rest]) => [name, /@map\("(\w+)"\)/.exec(rest)?.[1] ?? name]),
    );
    const columnsOf = (list) => list.split(", ").map((name) => columnOf[name]);

    for (const [, name, type, optional, rest] of fields) {
      const column = columnOf[name];
      if (type in SQL_TYPES) lines.push(`${table}.${column} ${SQL_TYPES[type]}${optional}`);
      for (const [, kind] of rest.matchAll(/@(id|unique)\b/g)) {
        lines.push(`${table} ${kind} ${column}`);
      }
      const foreignKey = /fields: \[(.*?)\]/.exec(rest);
      const cascades = rest.includes("onDelete: Cascade");
      if (foreignKey) lines.push(`${table} refers by ${columnsOf(foreignKey[1])} ${cascades}`);
    }
    for (const [, kind, list] of body.matchAll(/@@(id|unique|index)\(\[(.*?)\]/g)) {
      lines.push(`${table} ${kind} ${columnsOf(list)}`);
    }
  }
  return lines.sort();
}

const columnList = (table, numbers) => `(
  SELECT string_agg(attname, ',' ORDER BY place)
  FROM unnest(${numbers}) WITH ORDINALITY AS key (number, place)
  JOIN pg_attribute ON attrelid = ${table} AND attnum = number)`;

const FOUND_IN_DATABASE = `
  SELECT table_name || '.' || column_name || ' ' || udt_name
    || CASE is_nullable WHEN 'YES' THEN '?' ELSE '' END AS line
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION ALL
  SELECT relname || CASE WHEN indisprimary THEN ' id ' WHEN indisunique THEN ' unique '
    ELSE ' index ' END || ${columnList("indrelid", "indkey::int2[]")}
  FROM pg_index JOIN pg_class ON pg_class.oid = indrelid
  WHERE relnamespace = 'public'::regnamespace
  UNION ALL
  SELECT conrelid::regclass || ' refers by ' || ${columnList("conrelid", "conkey")}
    || ' ' || (confdeltype = 'c')
  FROM pg_constraint WHERE contype = 'f'`;

let place, database;
beforeAll(async () => {
  place = await freshDatabase();
  database = await openTestDatabase(place.env);
});
afterAll(async () => {
  await database.close();
  await place.remove();
});

function migrationsWith(name, script) {
  const folder = path.join(place.env.DATA_DIR, name);
  fs.cpSync(MIGRATIONS_DIR, folder, { recursive: true });
  fs.writeFileSync(path.join(folder, name), script);
  return folder;
}

test("the migrations build exactly the Prisma schema", async () => {
  const rows = await database.runSql(FOUND_IN_DATABASE);
  expect(rows.map((row) => row.line).sort()).toEqual(declaredInPrisma());
});

test("a migration that fails leaves nothing behind", async () => {
  const folder = migrationsWith("9000_bad.sql", "CREATE TABLE half (id int); SELECT 1 / 0;");
  await expect(applyMigrations(database, folder)).rejects.toThrow("division by zero");
  expect(await database.runSql("SELECT to_regclass('half') AS found")).toEqual([{ found: null }]);
  await applyMigrations(database, MIGRATIONS_DIR);
});

test("a later migration runs once, and the older release then refuses the database", async () => {
  const folder = migrationsWith("9001_next.sql", "CREATE TABLE later (id int);");
  await Promise.all([applyMigrations(database, folder), applyMigrations(database, folder)]);
  await expect(applyMigrations(database, MIGRATIONS_DIR)).rejects.toThrow(
    "A newer release wrote this database (9001_next.sql)",
  );
});

test.runIf(TEST_DATABASE_URL)(
  "servers that start together on an empty database all start",
  async () => {
    const empty = await freshDatabase();
    const opened = await Promise.all([1, 2, 3, 4].map(() => openTestDatabase(empty.env)));
    expect(await opened[0].prisma.appliedMigration.count()).toBe(
      fs.readdirSync(MIGRATIONS_DIR).length,
    );
    await Promise.all(opened.map((each) => each.close()));
    await empty.remove();
  },
);
