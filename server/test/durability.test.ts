import { once } from "node:events";
import { request } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { networkAccess } from "./support/backends";
import { asChange, BarePhone, eventually, tickOf } from "./support/phones";
import { spawnServer } from "./support/processes";
import { seededDatabase } from "./support/seededDatabase";

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);

test(
  `nothing acknowledged is lost in ${ROUNDS} rounds of kill -9`,
  { timeout: 60_000 * (ROUNDS + 1) },
  async () => {
    const { database, organizer, guardian, kidStep, teenStep } = await seededDatabase();
    const acknowledged = [];
    let sentCount = 0;

    // Each request ticks two steps, which must survive together or not at all.
    async function writeUntilKilled(phone) {
      for (;;) {
        const pair = [tickOf(kidStep, sentCount), tickOf(teenStep, sentCount++)];
        const answer = await phone.post(pair).catch(() => undefined);
        if (!answer) return;
        expect(answer.body.data.results).toEqual(pair.map(({ id }) => ({ id })));
        phone.cursor = answer.body.data.cursor;
        acknowledged.push(pair[0].date);
      }
    }

    for (let round = 0; ; round++) {
      const server = spawnServer({ ...database.env, SYNC_REQUESTS_PER_MINUTE: "1000000" });
      organizer.backend = guardian.backend = networkAccess(await server.ready);
      const reader = await new BarePhone(organizer.backend, organizer.token).pull();
      const datesOf = (stepId) => new Set(reader.ticksOf(stepId).map(({ date }) => date));
      const stored = datesOf(kidStep);
      expect(acknowledged.filter((date) => !stored.has(date))).toEqual([]);
      expect(datesOf(teenStep)).toEqual(stored);
      if (round === ROUNDS) break;

      const writers = Promise.all([organizer, guardian, organizer, guardian].map(writeUntilKilled));
      const enough = acknowledged.length + 20;
      await eventually(() => expect(acknowledged.length).toBeGreaterThan(enough));
      await sleep((round * 37) % 200);
      await server.stop("SIGKILL");
      await writers;
    }
  },
);

test("a shutdown answers the request under way, and lets phones reconnect", async () => {
  const { database, organizer, guardian } = await seededDatabase();
  const server = spawnServer(database.env);
  const url = await server.ready;
  guardian.backend = networkAccess(url);
  const heard = await guardian.listen();

  const slow = request(`${url}/sync`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${organizer.token}`,
      "Content-Type": "application/json",
      Expect: "100-continue",
    },
  });
  await once(slow, "continue");
  const ended = server.stop();
  await eventually(() =>
    expect(heard).toEqual([{ name: "disconnect", reason: "transport close" }]),
  );
  server.signal("SIGINT");
  const changes = [asChange({ type: "family.rename", name: "Just in time" })];
  const [response] = await once(
    slow.end(JSON.stringify({ since: organizer.cursor, changes })),
    "response",
  );
  expect(response.resume().statusCode).toBe(200);
  expect(await ended).toMatchObject({ code: 0, errors: "" });

  guardian.backend = networkAccess(await spawnServer(database.env).ready);
  expect((await guardian.pull()).data.family.name).toBe("Just in time");
});
