import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { offerBack } from "@family-trail/core";
import { ORGANIZER } from "@family-trail/core/testing";
import { expect, onTestFinished, test } from "vitest";
import { networkAccess } from "./support/backends";
import { launchTestServer } from "./support/harness";
import { asChange, tickOf } from "./support/phones";
import { seededDatabase } from "./support/seededDatabase";

/** The steps of docs/hosting.md, as the owner of the database. PostgreSQL is restored under the running server. */
function backupSteps({ DATA_DIR, DATABASE_URL }, whileStopped) {
  const [live, copy] = ["database", "backup"].map((name) => path.join(DATA_DIR, name));
  if (DATABASE_URL) {
    return {
      backUp: () => execFileSync("pg_dump", ["--format=custom", `--file=${copy}`, DATABASE_URL]),
      restore: () =>
        execFileSync("pg_restore", [
          "--clean",
          "--if-exists",
          "--single-transaction",
          "--no-owner",
          `--dbname=${DATABASE_URL}`,
          copy,
        ]),
    };
  }
  return {
    backUp: () => whileStopped(() => fs.cpSync(live, copy, { recursive: true })),
    restore: () =>
      whileStopped(() => {
        fs.renameSync(live, `${live}.old`);
        fs.cpSync(copy, live, { recursive: true });
      }),
  };
}

test("a restore is recognised even after the counter passes the phone's, and loses nothing", async () => {
  const { database, familyId, organizer, guardian, kidStep } = await seededDatabase();
  let server;
  async function relaunch(between = () => {}) {
    await server?.close();
    between();
    server = await launchTestServer({ database });
    organizer.backend = guardian.backend = networkAccess(server.url);
  }
  await relaunch();
  onTestFinished(() => server.close());
  const { backUp, restore } = backupSteps(database.env, relaunch);

  await guardian.send(tickOf(kidStep, 0));
  await backUp();
  await organizer.send(tickOf(kidStep, 1), asChange({ type: "family.rename", name: "After" }));
  const held = await server.context.families.read(familyId);
  await restore();

  // The guardian's phone saw nothing after the backup, so for it nothing has happened.
  for (const daysAgo of [2, 3, 4]) {
    expect(await guardian.send(tickOf(kidStep, daysAgo))).toMatchObject({ behind: false });
  }
  expect(guardian.ticksOf(kidStep)).toHaveLength(4);
  expect(parseInt(guardian.cursor)).toBeGreaterThan(parseInt(organizer.cursor));

  expect(await organizer.send(tickOf(kidStep, 5))).toMatchObject({ behind: true, results: [] });
  const restored = await server.context.families.read(familyId);
  await organizer.send(
    ...offerBack(held, restored, ORGANIZER, () => asChange({})),
    tickOf(kidStep, 5),
  );
  await guardian.pull();
  expect(guardian.ticksOf(kidStep)).toHaveLength(6);
  expect(guardian.data.family.name).toBe("After");
});
