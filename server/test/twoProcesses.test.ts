import { forChildren, goalDraft } from "@family-trail/core";
import { KID, TEEN } from "@family-trail/core/testing";
import { describe, expect, test, vi } from "vitest";
import { networkAccess } from "./support/backends";
import { administerPostgres, openTestDatabase, TEST_DATABASE_URL } from "./support/databases";
import { asChange, BarePhone, eventually, newTestId, tickOf } from "./support/phones";
import { spawnServer } from "./support/processes";
import { seededDatabase } from "./support/seededDatabase";

/** The organizer's phone is on one process, the guardian's and the teen's on the other. */
async function splitFamily(env = {}) {
  const family = await seededDatabase();
  const urls = [1, 2].map(() => spawnServer({ ...family.database.env, ...env }).ready);
  const [first, second] = (await Promise.all(urls)).map(networkAccess);
  family.organizer.backend = first;
  family.guardian.backend = family.teen.backend = second;
  return { ...family, first, second };
}

/** Together they are too large for a NOTIFY. */
const longGoals = () =>
  Array.from({ length: 20 }, () =>
    asChange(goalDraft(newTestId(), { title: "Long", childId: KID, notes: "n".repeat(2000) })),
  );

const dropConnections = ({ env }, which = "true") =>
  administerPostgres(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = '${new URL(env.DATABASE_URL).pathname.slice(1)}' AND ${which}`);

const RECONNECT = { name: "disconnect", reason: "transport close" };

describe.runIf(TEST_DATABASE_URL)("two processes on one PostgreSQL", () => {
  test("relay small and large commits, and lose no write in a race", async () => {
    const { organizer, guardian, teen, kidStep } = await splitFamily();
    const heard = await guardian.listen();
    const large = await organizer.send(...longGoals());
    await eventually(() =>
      expect(heard).toMatchObject([{ name: "goal:changed", patch: large.patch }]),
    );

    const ticks = Array.from({ length: 200 }, (_, day) => tickOf(kidStep, day));
    const answers = await Promise.all(
      ticks.map((tick, n) => (n % 2 ? organizer : guardian).post([tick])),
    );
    expect(answers.filter(({ status }) => status !== 200)).toEqual([]);
    await eventually(() => expect(heard).toHaveLength(201));
    expect((await teen.pull()).ticksOf(kidStep)).toHaveLength(200);
  });

  test("relay a goal to a teen without its notes", async () => {
    const { organizer, teen } = await splitFamily();
    const heard = await teen.listen();
    const [small, ...large] = longGoals();
    const answers = [await organizer.send(small), await organizer.send(...large)];
    await eventually(() => expect(heard).toHaveLength(2));
    for (const { patch } of answers) {
      expect(heard.map((event) => event.patch)).toContainEqual(forChildren(patch));
    }
    expect(JSON.stringify([heard, await teen.get()])).not.toContain("nnnn");
  });

  test("apply a change once when both receive it", async () => {
    const { organizer, teen, second } = await splitFamily();
    const twin = new BarePhone(second, organizer.token);
    for (let round = 1; round <= 20; round++) {
      const change = asChange({ type: "family.rename", name: `Name ${round}` });
      await Promise.all([organizer.post([change]), twin.post([change])]);
    }
    const before = parseInt(teen.cursor);
    expect(parseInt((await teen.pull()).cursor)).toBe(before + 20);
  });

  test("cut off a member that the other one removed", async () => {
    const { organizer, teen, teenStep } = await splitFamily();
    await teen.send(tickOf(teenStep, 0, TEEN));
    const heard = await teen.listen();
    await organizer.send(asChange({ type: "member.remove", memberId: TEEN }));

    expect((await teen.post([tickOf(teenStep, 1, TEEN)])).status).toBe(410);
    await eventually(() => expect(heard.at(-1)?.name).toBe("disconnect"));
    expect(heard.at(-2)).toEqual({ name: "session:closed", code: "member_removed" });
  });

  test("count a phone's requests together", async () => {
    const { organizer, first, second } = await splitFamily({ SYNC_REQUESTS_PER_MINUTE: "10" });
    const statuses = [];
    for (let n = 0; n < 12; n++) {
      organizer.backend = n % 2 ? first : second;
      statuses.push((await organizer.post([])).status);
    }
    expect(statuses.slice(0, 9)).toEqual(Array(9).fill(200));
    expect(statuses.slice(10)).toEqual([429, 429]);
  });

  test("outlive the loss of every database connection", async () => {
    const { database, organizer, teen, kidStep } = await splitFamily();
    let day = 0;
    // More rounds than the relay has connections, in case it leaks one each time.
    for (let round = 0; round < 4; round++) {
      await dropConnections(database);
      await eventually(async () => {
        const heard = await teen.listen();
        const tick = tickOf(kidStep, day++);
        await organizer.send(tick);
        await vi.waitFor(() => expect(heard[0]?.changeIds).toEqual([tick.id]));
      });
    }
  });

  test("have phones reconnect, and so pull, after a time without listening", async () => {
    const { database, teen } = await splitFamily();
    const heard = await teen.listen();
    await dropConnections(database, "query LIKE 'LISTEN%'");
    await eventually(() => expect(heard).toEqual([RECONNECT]));
  });

  test("have the other's phones reconnect when an event could not be passed on", async () => {
    const { database, organizer, teen } = await splitFamily();
    const heard = await teen.listen();
    const direct = await openTestDatabase(database.env);
    await direct.runScript("ALTER TABLE socket_io_attachments ADD CHECK (false)");
    await direct.close();
    await organizer.send(...longGoals());
    await eventually(() => expect(heard).toEqual([RECONNECT]));
  });
});
