import { once } from "node:events";
import fs from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "../src/settings";
import { databaseForTest } from "./support/backups";
import { launchTestServer } from "./support/harness";
import { spawnServer } from "./support/processes";

async function takePort() {
  const holder = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  await once(holder, "listening");
  onTestFinished(() => void holder.close());
  return String(holder.address().port);
}

test("empty settings count as unset", () => {
  expect(readSettings({ PORT: "", DATABASE_URL: " " })).toEqual(readSettings({}));
});

test.each([
  [{ PORT: "http" }, "Bad setting PORT: must be a whole number from 0 to 65535."],
  [{ PORT: "70000" }, "Bad setting PORT: must be a whole number from 0 to 65535."],
  [
    { DATABASE_URL: "mysql://me:secret@localhost" },
    "Bad setting DATABASE_URL: must start with postgres:// or postgresql://.",
  ],
])("%j is refused by name", (env, line) => {
  expect(() => readSettings(env)).toThrow(line);
});

test("a busy port ends the process with one line, and frees the database", async () => {
  const database = await databaseForTest();
  const PORT = await takePort();
  expect(await spawnServer({ ...database.env, PORT }).ended).toEqual({
    code: 1,
    output: "",
    errors: `Port ${PORT} is already in use. Stop what is using it, or set PORT to another.\n`,
  });
  expect(fs.existsSync(path.join(database.env.DATA_DIR, "server.lock"))).toBe(false);
});

test("a database that does not answer is named without its password", async () => {
  const DATABASE_URL = `postgres://me:secret@127.0.0.1:${await takePort()}/trail`;
  const { code, errors } = await spawnServer({ DATABASE_URL }).ended;
  expect(code).toBe(1);
  expect(errors).toMatch(/^DATABASE_URL: cannot connect to PostgreSQL \(.*\)\.\n$/);
  expect(errors).not.toContain("secret");
});

test("a data folder that cannot be made is named, on either database", async () => {
  const database = await databaseForTest();
  const file = path.join(database.env.DATA_DIR, "a-file");
  fs.writeFileSync(file, "");
  const launch = launchTestServer({ database, env: { DATA_DIR: file } });
  await expect(launch).rejects.toThrow(`DATA_DIR: cannot write to ${file}`);
});

test("the local sign-in is never offered beyond loopback", async () => {
  await expect(launchTestServer({ env: { HOST: "0.0.0.0" } })).rejects.toThrow("Bad setting HOST");
});
