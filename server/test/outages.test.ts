import { spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import { connect, createServer } from "node:net";
import path from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { networkAccess } from "./support/backends";
import { launchTestServer, TEST_DATABASE_URL } from "./support/harness";
import { outcomeOf } from "./support/households";
import { asChange, BarePhone, eventually, tickOf } from "./support/phones";
import { spawnServer } from "./support/processes";
import { seededDatabase } from "./support/seededDatabase";

const health = (backend) => backend.request({ method: "GET", path: "/health" });
const FULL = { code: "unavailable", message: "The server's disk is full." };

const IN_OWN_MOUNTS = ["unshare", "--map-root-user", "--mount"];
const canMount =
  spawnSync("env", [...IN_OWN_MOUNTS, "mount", "-t", "tmpfs", "none", "/tmp"]).status === 0;

test.runIf(canMount && !TEST_DATABASE_URL)(
  "on a full disk the server answers 503, recovers once there is room, and stops when told",
  async () => {
    const { database, organizer } = await seededDatabase();
    // A small disk that only this server sees, and that goes with it.
    const disk = path.join(database.env.DATA_DIR, "disk");
    fs.mkdirSync(disk);
    const setUp =
      'mount -t tmpfs -o size=100m none "$0" && cp -r "$0"/../database* "$0" && exec "$@"';
    const server = spawnServer(
      { DATA_DIR: disk },
      { under: [...IN_OWN_MOUNTS, "sh", "-c", setUp, disk] },
    );
    const backend = (organizer.backend = networkAccess(await server.ready));
    const filler = `/proc/${server.pid}/root${disk}/filler`;

    const acknowledged = [];
    async function fillDisk() {
      expect(() => fs.writeFileSync(filler, Buffer.alloc(100 * 2 ** 20))).toThrow("ENOSPC");
      for (;;) {
        const weekStart = new Date(Date.UTC(2027, 2, 1 - 7 * acknowledged.length)).toISOString();
        const text = randomBytes(500).toString("hex");
        const change = asChange({ type: "review.write", weekStart: weekStart.slice(0, 10), text });
        const answer = await organizer.post([change]);
        if (answer.status !== 200) return { answer, change };
        acknowledged.push(text);
      }
    }

    const { answer, change } = await fillDisk();
    expect(answer).toMatchObject({ status: 503, body: { error: FULL } });
    expect(await health(backend)).toMatchObject({ status: 503, body: { error: FULL } });

    fs.rmSync(filler);
    await eventually(async () => expect(outcomeOf(await health(backend))).toBe("200"));
    await organizer.send(change);
    acknowledged.push(change.text);
    const stored = Object.values(organizer.data.reviews).map(({ text }) => text);
    expect(stored.sort()).toEqual(acknowledged.sort());

    await fillDisk();
    expect(await server.stop()).toMatchObject({
      code: 0,
      output: expect.stringContaining(FULL.message),
    });
  },
);

test.skipIf(TEST_DATABASE_URL)(
  "a commit whose log cannot be written is refused, and the database is opened again",
  async () => {
    const { database, organizer, kidStep } = await seededDatabase();
    let server = await launchTestServer({ database });
    onTestFinished(() => server.close());
    const backend = (organizer.backend = networkAccess(server.url));
    const issueCode = () =>
      backend.request({
        method: "POST",
        path: "/family/codes",
        token: organizer.token,
        body: { kind: "adult" },
      });
    function refuseWrites() {
      const spy = vi.spyOn(fs, "writeSync").mockImplementation(() => {
        throw Object.assign(new Error("no space"), { code: "ENOSPC" });
      });
      onTestFinished(() => spy.mockRestore());
      return spy;
    }

    // With their tables begun, the next tick and code write to nothing but the log.
    await organizer.send(tickOf(kidStep, 5));
    await issueCode();
    for (const [daysAgo, write] of [
      () => organizer.post([tickOf(kidStep, 9)]),
      issueCode,
    ].entries()) {
      await organizer.pull();
      const full = refuseWrites();
      for (const request of [write, write, () => health(backend)]) {
        expect(outcomeOf(await request())).toBe("503 unavailable");
      }
      full.mockRestore();
      await eventually(async () => expect(outcomeOf(await health(backend))).toBe("200"));
      await organizer.send(tickOf(kidStep, daysAgo));
    }

    const full = refuseWrites();
    await server.close();
    full.mockRestore();
    server = await launchTestServer({ database });
    const reader = await new BarePhone(networkAccess(server.url), organizer.token).pull();
    expect(reader.ticksOf(kidStep)).toHaveLength(3);
  },
);

/** A way to PostgreSQL that can stop passing bytes on while its connections stay open. */
async function freezableRoute(address) {
  const url = new URL(address);
  const target = { host: url.hostname, port: Number(url.port) };
  const route = { url, thawed: Promise.resolve() };
  const proxy = createServer((near) => {
    const far = connect(target);
    near.on("data", (chunk) => route.thawed.then(() => far.write(chunk)));
    far.pipe(near);
    for (const end of [near, far]) end.on("error", () => undefined);
    near.on("close", () => far.destroy());
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;
  return route;
}

test.runIf(TEST_DATABASE_URL)("/health answers 503 while PostgreSQL is frozen", async () => {
  const { database } = await seededDatabase();
  const route = await freezableRoute(database.env.DATABASE_URL);
  const server = await launchTestServer({ database, env: { DATABASE_URL: route.url.href } });
  onTestFinished(server.close);
  const backend = networkAccess(server.url);

  let thaw;
  route.thawed = new Promise((resolve) => (thaw = resolve));
  expect(outcomeOf(await health(backend))).toBe("503 unavailable");
  thaw();
  expect(outcomeOf(await health(backend))).toBe("200");
});
