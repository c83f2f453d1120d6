import { offerBack } from "@family-trail/core";
import { ORGANIZER } from "@family-trail/core/testing";
import { expect, onTestFinished, test } from "vitest";
import { networkAccess } from "../support/backends";
import { backupForTest } from "../support/backups";
import { launchTestServer } from "../support/harness";
import { asChange, tickOf } from "../support/phones";
import { seededDatabase } from "../support/seededDatabase";

test("a restore is recognised even after the counter passes the phone's, and loses nothing", async () => {
  const { database, familyId, organizer, guardian, kidStep } = await seededDatabase();
  let server;
  async function relaunch(between = () => {}) {
    await server?.close();
    await between();
    server = await launchTestServer({ database });
    organizer.backend = guardian.backend = networkAccess(server.url);
  }
  await relaunch();
  onTestFinished(() => server.close());
  const backup = backupForTest();

  await guardian.send(tickOf(kidStep, 0));
  await backup.takeFrom(database);
  await organizer.send(tickOf(kidStep, 1), asChange({ type: "family.rename", name: "After" }));
  const held = await server.context.families.read(familyId);
  await relaunch(() => backup.restoreInto(database));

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
