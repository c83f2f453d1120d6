import { applyPatch, purgePatch } from "@family-trail/core";
import { GOAL, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { familyActions, playActions } from "../../core/test/support/randomFamily";
import { realBackend } from "./support/backends";
import { launchTestServer } from "./support/harness";
import {
  asChange,
  eventually,
  filled,
  newTestId,
  seedFamily,
  tickOf,
  TODAY,
} from "./support/phones";

let now = Date.now();
let server, backend, families, prisma;
beforeAll(async () => {
  server = await launchTestServer({ clock: () => now });
  backend = realBackend(server);
  ({ families, prisma } = server.context);
});
afterAll(() => server.close());

const renamed = (data, name) => ({ family: { ...data.family, name } });

async function seedCheeredFamily(prepare?) {
  const seeded = await seedFamily(backend, prepare);
  const { organizer, teenStep: stepId } = seeded;
  await organizer.send(
    tickOf(stepId, 0, TEEN),
    asChange({ type: "cheer.send", stepId, date: TODAY, toId: TEEN, emoji: "❤️" }),
  );
  expect(await prisma.cheerPush.count({ where: { familyId: seeded.familyId } })).toBe(1);
  return seeded;
}

test("any family reads back as it was written, and again after a purge", async () => {
  await fc.assert(
    fc.asyncProperty(familyActions, async (actions) => {
      const played = playActions(actions).data;
      const familyId = newTestId();
      const data = { ...played, family: { ...played.family, id: familyId } };
      await backend.addFamily(data);
      expect(await families.read(familyId)).toEqual(data);

      const patch = purgePatch(data, TEEN);
      await families.update(familyId, async () => ({ patch }));
      const page = await server.sync.pull({ familyId, memberId: ORGANIZER });
      expect(page.patch).toEqual(filled(applyPatch(data, patch)));
    }),
    { seed: 11, numRuns: 25 },
  );
});

test("the server's own write reaches the phones and the next change", async () => {
  const { familyId, organizer, teen, kidStep } = await seedFamily(backend);
  const heard = await teen.listen();
  const result = await families.update(familyId, async (data) => ({
    patch: renamed(data, "New"),
    result: 7,
  }));
  expect(result).toBe(7);
  await eventually(() =>
    expect(heard).toMatchObject([{ name: "family:changed", from: teen.cursor }]),
  );
  await organizer.send(tickOf(kidStep));
  expect(organizer.data.family.name).toBe("New");
});

test("a write that throws takes its queries back", async () => {
  const { familyId, data } = await seedFamily(backend);
  const failing = async (_data, tx) => {
    await tx.account.deleteMany({ where: { familyId } });
    throw new Error("Changed my mind");
  };
  await expect(families.update(familyId, failing)).rejects.toThrow("Changed my mind");
  await expect(families.remove(familyId, failing)).rejects.toThrow("Changed my mind");
  expect(await prisma.account.count({ where: { familyId } })).toBe(3);
  expect(await families.read(familyId)).toEqual(data);
});

test("a purge leaves only ids behind", async () => {
  const { familyId, organizer, teenStep } = await seedCheeredFamily((family) =>
    family.do({ type: "goal.edit", goalId: GOAL, fields: { childId: TEEN } }),
  );
  await organizer.send(asChange({ type: "member.purge", memberId: TEEN }));

  const rows = await prisma.familyRecord.findMany({ where: { familyId } });
  const theirs = rows.filter(({ id }) => [TEEN, teenStep].includes(id));
  expect(theirs.map(({ kind, body }) => [kind, body])).toEqual([
    ["gone", "true"],
    ["gone", "true"],
  ]);
  expect(JSON.stringify(rows)).not.toMatch(/Leo|Lifeguard/);
  expect(rows.map(({ id }) => id)).toContain(KID);
  expect(await prisma.cheerPush.count({ where: { familyId } })).toBe(0);
});

test("deleting a family leaves no row of it, and tells its phones why", async () => {
  const { familyId, teen } = await seedCheeredFamily();
  const heard = await teen.listen();
  await families.remove(familyId, async () => undefined);

  for (const table of ["familyRecord", "familyCommit", "appliedChange", "cheerPush"]) {
    expect(await prisma[table].count({ where: { familyId } })).toBe(0);
  }
  await expect(families.read(familyId)).rejects.toMatchObject({ status: 404 });
  await eventually(() =>
    expect(heard[0]).toEqual({ name: "session:closed", code: "family_deleted" }),
  );
});

test("housekeeping drops month-old pushes and lapsed rate windows, and keeps the cheer", async () => {
  const { familyId, teen, teenStep } = await seedCheeredFamily();
  now += 29 * 86_400_000;
  await server.housekeep();
  expect(await prisma.cheerPush.count({ where: { familyId } })).toBe(1);
  expect(await prisma.rateWindow.count()).toBe(0);

  now += 2 * 86_400_000;
  await server.housekeep();
  await teen.pull();
  expect(teen.pushes).toEqual([]);
  expect(JSON.stringify(teen.data.history[teenStep])).toContain("❤️");
});
