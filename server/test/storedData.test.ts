import { readdirSync, readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import {
  applyPatch,
  compareText,
  FORMAT,
  mapValues,
  readPatch,
  upgradePatch,
} from "@family-trail/core";
import { GOAL, GUARDIAN, idOf, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { describe, expect, onTestFinished, test } from "vitest";
import { Prisma } from "../src/generated/prisma/client";
import { networkAccess } from "./support/backends";
import { backupForTest, databaseForTest } from "./support/backups";
import { openTestDatabase } from "./support/databases";
import { freshDatabase, launchTestServer } from "./support/harness";
import { BarePhone, tickOf } from "./support/phones";

const FIXTURES = new URL("fixtures/", import.meta.url);

const keyOf = (row) => row.id ?? row.code ?? row.stepId + row.date;
const sortedLists = (exported) =>
  mapValues(exported, (part) =>
    Array.isArray(part) ? part.toSorted((a, b) => compareText(keyOf(a), keyOf(b))) : part,
  );

describe.each(readdirSync(FIXTURES))("a database written by release %s", (release) => {
  const fixture = (name) => readFileSync(new URL(`${release}/${name}`, FIXTURES), "utf8");
  const { now, tokens, cursor, changes, code, data, exported } = JSON.parse(
    fixture("expected.json"),
  );

  async function load(more = "") {
    const database = await freshDatabase();
    onTestFinished(database.remove);
    const loader = await openTestDatabase(database.env);
    const emptied = "DROP SCHEMA public CASCADE; CREATE SCHEMA public;";
    await loader.runScript(emptied + fixture("database.sql") + more);
    await loader.close();
    return database;
  }

  async function launch(database) {
    const server = await launchTestServer({ database, clock: () => now });
    onTestFinished(server.close);
    const backend = networkAccess(server.url);
    const get = async (path) =>
      (await backend.request({ method: "GET", path, token: tokens[ORGANIZER] })).body.data;
    return { server, get, phoneOf: (memberId) => new BarePhone(backend, tokens[memberId]) };
  }

  test("opens whole, with its sessions, cursors, codes and export", async () => {
    const { server, get, phoneOf } = await launch(await load());
    for (const model of Object.keys(Prisma.ModelName))
      await server.context.prisma[model].findMany();

    const organizer = await phoneOf(ORGANIZER).pull();
    expect(organizer.data).toEqual(upgradePatch(data));
    expect(readPatch(organizer.data).passedOver).toBeNull();
    const { version: _version, ...held } = exported;
    expect(sortedLists(await get("/family/export"))).toMatchObject(sortedLists(held));
    expect(await get("/family/codes")).toEqual([code]);
    expect((await phoneOf(GUARDIAN).get()).body.error.code).toBe("member_removed");

    // An old cursor brings the upgraded records, which also takes the notes off a teen's phone.
    expect(applyPatch(data, (await organizer.get(cursor)).body.data.patch)).toEqual(organizer.data);
    expect((await phoneOf(TEEN).get(cursor)).body.data).toMatchObject({
      behind: false,
      pushes: [{ toId: TEEN }],
      patch: { goals: { [GOAL]: { notes: null } } },
    });

    const stepId = idOf("Float");
    const ticksBefore = organizer.ticksOf(stepId).length;
    const { results } = await organizer.send(...changes, { ...tickOf(stepId), date: "2027-02-24" });
    expect(results.filter(({ refusal }) => refusal)).toEqual([]);
    expect(organizer.ticksOf(stepId)).toHaveLength(ticksBefore + 1);
  });

  test("is backed up as it is, and upgraded by its restore", async () => {
    const [backup, target] = [backupForTest(), await databaseForTest()];
    await backup.takeFrom(await load());
    expect(gunzipSync(readFileSync(backup.file)).toString()).toContain('0003_sync_functions.sql"]');
    await backup.restoreInto(target);
    const organizer = await (await launch(target)).phoneOf(ORGANIZER).pull();
    expect(organizer.data).toEqual(upgradePatch(data));
  });

  test("is upgraded to the end after a run that stopped half-way, and then no more", async () => {
    // Copies of a step, so many that the upgrade takes several commits, and a fault in a late one.
    const copyId = (number) => String(number).padStart(16, "c");
    const database = await load(`
      INSERT INTO public.family_records
      SELECT family_id, kind, copy, 1000 + n, replace(body, id, copy)
      FROM public.family_records, generate_series(1, 2000) AS n, lpad(n::text, 16, 'c') AS copy
      WHERE kind = 'steps' AND id = '${idOf("Float")}';
      UPDATE public.families SET seq = 3000;
      INSERT INTO public.family_commits SELECT id, seq, mark FROM public.families;
      ALTER TABLE public.family_records ADD CONSTRAINT fault CHECK (id <> '${copyId(2000)}') NOT VALID;`);
    await expect(launch(database)).rejects.toThrow();
    const stopped = await openTestDatabase(database.env);
    const [halfWay] = await stopped.prisma.familyCounter.findMany();
    await stopped.runScript("ALTER TABLE family_records DROP CONSTRAINT fault");
    await stopped.close();
    expect(halfWay.seq).toBeGreaterThan(3000);
    expect(halfWay.format).toBeLessThan(FORMAT);

    const { server, phoneOf } = await launch(database);
    const organizer = await phoneOf(ORGANIZER).pull();
    const steps = { ...data.steps };
    for (let n = 1; n <= 2000; n++) steps[copyId(n)] = { ...steps[idOf("Float")], id: copyId(n) };
    expect(organizer.data).toEqual(upgradePatch({ ...data, steps }));

    await server.close();
    const again = await (await launch(database)).phoneOf(ORGANIZER).get(organizer.cursor);
    expect(again.body.data.cursor).toBe(organizer.cursor);
  });
});
