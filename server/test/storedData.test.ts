import { readdirSync, readFileSync } from "node:fs";
import { GUARDIAN, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { expect, onTestFinished, test } from "vitest";
import { Prisma } from "../src/generated/prisma/client";
import { networkAccess } from "./support/backends";
import { openTestDatabase } from "./support/databases";
import { freshDatabase, launchTestServer } from "./support/harness";
import { BarePhone, tickOf } from "./support/phones";

const FIXTURES = new URL("fixtures/", import.meta.url);

test.each(readdirSync(FIXTURES))(
  "a database written by release %s opens whole",
  async (release) => {
    const fixture = (name) => readFileSync(new URL(`${release}/${name}`, FIXTURES), "utf8");
    const { now, tokens, cursor, changes, code, data } = JSON.parse(fixture("expected.json"));
    const database = await freshDatabase();
    onTestFinished(database.remove);
    const loader = await openTestDatabase(database.env);
    await loader.runScript(
      `DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${fixture("database.sql")}`,
    );
    await loader.close();

    const server = await launchTestServer({ database, clock: () => now });
    onTestFinished(server.close);
    const backend = networkAccess(server.url);
    const phoneOf = (memberId) => new BarePhone(backend, tokens[memberId]);
    for (const model of Object.keys(Prisma.ModelName))
      await server.context.prisma[model].findMany();

    const organizer = await phoneOf(ORGANIZER).pull();
    expect(organizer.data).toEqual(data);
    expect((await phoneOf(TEEN).get(cursor)).body.data).toMatchObject({
      behind: false,
      pushes: [{ toId: TEEN }],
    });
    expect((await phoneOf(GUARDIAN).get()).body.error.code).toBe("member_removed");
    const codes = await backend.request({
      method: "GET",
      path: "/family/codes",
      token: organizer.token,
    });
    expect(codes.body.data).toEqual([code]);

    const [stepId] = Object.keys(data.steps);
    const ticksBefore = organizer.ticksOf(stepId).length;
    await organizer.send(...changes, tickOf(stepId, 5));
    expect(organizer.ticksOf(stepId)).toHaveLength(ticksBefore + 1);
  },
);
