import fs from "node:fs";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { expect, onTestFinished, test, vi } from "vitest";
import { networkAccess } from "../support/backends";
import { backupForTest, databaseForTest } from "../support/backups";
import { freshEmbeddedDatabase, TEST_DATABASE_URL } from "../support/databases";
import { launchTestServer } from "../support/harness";
import { asChange, BarePhone, tickOf, TODAY } from "../support/phones";
import { runCommand } from "../support/processes";
import { seededDatabase } from "../support/seededDatabase";

const linesOf = (file) => gunzipSync(fs.readFileSync(file)).toString().trimEnd().split("\n");

const rowsIn = (file) =>
  linesOf(file)
    .map((line) => JSON.parse(line))
    .flatMap(({ table, rows = [] }) => rows.map((row) => table + JSON.stringify(row)))
    .sort();

async function pullFrom(database, token) {
  const server = await launchTestServer({ database });
  return new BarePhone(networkAccess(server.url), token).pull().finally(server.close);
}

test("a backup beside a busy server holds all that was acknowledged, and moves between databases", async () => {
  const { database, organizer, kidStep, teenStep } = await seededDatabase();
  const backup = backupForTest();
  const server = await launchTestServer({ database, env: { SYNC_REQUESTS_PER_MINUTE: "100000" } });
  onTestFinished(server.close);
  organizer.backend = networkAccess(server.url);
  const text = `Zoë 👩‍👧 "a"\n\\ b\u2028c $script$`;
  await organizer.send(asChange({ type: "review.write", weekStart: TODAY, text }));
  const tickPair = (daysAgo) => organizer.send(tickOf(kidStep, daysAgo), tickOf(teenStep, daysAgo));
  await tickPair(0);

  fs.writeFileSync(backup.file, "an older backup", { mode: 0o644 });
  let isDone = false;
  const taken = backup.takeFrom(database).finally(() => (isDone = true));
  for (let daysAgo = 1; !isDone && daysAgo < 200; daysAgo++) await tickPair(daysAgo);
  await taken;
  expect(fs.readdirSync(backup.folder)).toEqual(["trail.backup"]);
  expect(fs.statSync(backup.file).mode & 0o777).toBe(0o600);
  await expect(backup.restoreInto(database)).rejects.toThrow(/server is using/);
  await server.close();

  const written = rowsIn(backup.file);
  const embedded = await databaseForTest(freshEmbeddedDatabase);
  await backup.restoreInto(embedded);
  await backup.takeFrom(embedded);
  expect(rowsIn(backup.file)).toEqual(written);
  await backup.restoreInto(database);

  const phone = await pullFrom(database, organizer.token);
  const datesOf = (stepId) =>
    phone
      .ticksOf(stepId)
      .map(({ date }) => date)
      .sort();
  expect(datesOf(kidStep)).toContain(TODAY);
  expect(datesOf(teenStep)).toEqual(datesOf(kidStep));
  expect(Object.values(phone.data.reviews)).toMatchObject([{ text }]);
});

test("a backup that fails leaves the last one, and a bad file is refused before anything is opened", async () => {
  const { database } = await seededDatabase();
  const backup = backupForTest();
  await backup.takeFrom(database);
  const whole = fs.readFileSync(backup.file);

  const noSpace = Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
  const full = ["write", "writev"].map((name) =>
    vi.spyOn(fs, name).mockImplementation((...call) => call.at(-1)(noSpace)),
  );
  const failing = backup.takeFrom(database).finally(() => full.forEach((spy) => spy.mockRestore()));
  await expect(failing).rejects.toThrow(/No backup was written.*disk is full/);
  expect(fs.readdirSync(backup.folder)).toEqual(["trail.backup"]);
  expect(fs.readFileSync(backup.file)).toEqual(whole);

  const [header, ...rest] = linesOf(backup.file);
  const packed = (...lines) => gzipSync(lines.join("\n"));
  const DATA_DIR = path.join(backup.folder, "untouched");
  for (const [bytes, words] of [
    [whole.subarray(0, -9), /damaged/],
    [whole.map((byte, index) => (index === whole.length - 6 ? ~byte : byte)), /damaged/],
    [packed(header, ...rest.slice(1)), /damaged or cut short/],
    [packed(header, ...rest.slice(0, -1)), /damaged or cut short/],
    [packed(header.replace("]", ',"9000_later.sql"]'), ...rest), /A newer release/],
    [packed(header, '{"table":"pg_authid","rows":[]}', ...rest), /a table that is not ours/],
    ['{"format":"family-trail-export"}', /not made by "family-trail backup"/],
    ["", /not made by/],
  ]) {
    fs.writeFileSync(backup.file, bytes);
    await expect(backup.restoreInto({ env: { DATA_DIR } })).rejects.toThrow(words);
  }
  await expect(backup.takeFrom({ env: { DATA_DIR } })).rejects.toThrow("There is no database");
  expect(fs.existsSync(DATA_DIR)).toBe(false);
});

test("restore asks first, and replaces all of the data or none", async () => {
  const { database, organizer, kidStep } = await seededDatabase();
  const backup = backupForTest();
  await backup.takeFrom(database);
  const lines = linesOf(backup.file);

  const unanswered = await runCommand(database.env, ["restore", backup.file]);
  expect(unanswered.output).toMatch(/holds 1 family.*\nReplace the 1 family in .*\? \[y\/N\] $/);
  expect(unanswered).toMatchObject({
    code: 1,
    errors: expect.stringContaining("Nothing was changed"),
  });

  // Whole as a file, but the database refuses its last rows.
  const orphaned = lines.join("\n").replaceAll('"account_id":"', '"account_id":"x');
  fs.writeFileSync(backup.file, gzipSync(orphaned));
  const failed = await runCommand(database.env, ["restore", backup.file], " Yes\r\n");
  expect(failed).toMatchObject({
    code: 1,
    errors: expect.stringContaining("nothing was replaced"),
  });
  expect((await pullFrom(database, organizer.token)).data.steps[kidStep].title).toBe("Float");
});

test.skipIf(TEST_DATABASE_URL)(
  "restore sets a damaged folder aside, which backup refuses",
  async () => {
    const { database, organizer, kidStep } = await seededDatabase();
    const backup = backupForTest();
    await backup.takeFrom(database);
    fs.rmSync(path.join(database.env.DATA_DIR, "database/base"), { recursive: true });

    await expect(backup.takeFrom(database)).rejects.toThrow("It is damaged");
    await backup.restoreInto(database);
    expect(fs.readdirSync(database.env.DATA_DIR)).toContainEqual(expect.stringMatching(/damaged/));
    expect((await pullFrom(database, organizer.token)).data.steps[kidStep].title).toBe("Float");
  },
);
