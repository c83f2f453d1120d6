import fs from "node:fs";
import path from "node:path";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import {
  freshEmbeddedDatabase,
  openTestDatabase,
  temporaryFolder,
  TEST_DATABASE_URL,
} from "./support/databases";
import { spawnServer } from "./support/processes";

async function freshFolder() {
  const place = await freshEmbeddedDatabase();
  onTestFinished(place.remove);
  return place.env;
}

describe.skipIf(TEST_DATABASE_URL)("the embedded database", () => {
  test("flushes its write-ahead log before each commit returns", async () => {
    const env = await freshFolder();
    const database = await openTestDatabase(env);
    const walFolder = path.join(env.DATA_DIR, "database/pg_wal");
    const walFiles = fs
      .readdirSync(walFolder)
      .map((name) => fs.statSync(path.join(walFolder, name)).ino);
    const flushed = [];
    const spy = vi.spyOn(fs, "fsyncSync").mockImplementation((descriptor) => {
      flushed.push(fs.fstatSync(descriptor).ino);
    });

    for (const id of ["a", "b", "c"]) {
      flushed.length = 0;
      await database.runSql("INSERT INTO families VALUES ($1, 0, '')", [id]);
      expect(flushed.filter((file) => walFiles.includes(file))).toHaveLength(1);
    }
    spy.mockRestore();
    await database.close();
  });

  test("refuses a second process on its folder, even while the first is suspended", async () => {
    const env = await freshFolder();
    const first = spawnServer(env);
    await first.ready;
    first.signal("SIGSTOP");
    const longAgo = new Date(Date.now() - 60_000);
    fs.utimesSync(path.join(env.DATA_DIR, "server.lock"), longAgo, longAgo);

    const second = await spawnServer(env).ended;
    expect(second.code).toBe(1);
    expect(second.errors).toMatch(/^Another Family Trail server is using .*\n$/);
    await first.stop("SIGKILL");
  });

  test("refuses a folder whose holder it cannot see, as from another container", async () => {
    const env = await freshFolder();
    const first = await openTestDatabase(env);
    fs.writeFileSync(path.join(env.DATA_DIR, "server.pid"), "1 another-host");
    expect((await spawnServer(env).ended).errors).toContain("Another Family Trail server");
    await first.close();
  });

  test("opens after a kill during its very first start", async () => {
    const env = { DATA_DIR: temporaryFolder() };
    onTestFinished(() => fs.rmSync(env.DATA_DIR, { recursive: true }));
    const server = spawnServer(env);
    await vi.waitUntil(() => fs.existsSync(path.join(env.DATA_DIR, "database.new/global")), {
      timeout: 100_000,
      interval: 2,
    });
    await server.stop("SIGKILL");
    expect(fs.existsSync(path.join(env.DATA_DIR, "database"))).toBe(false);

    const database = await openTestDatabase(env);
    expect(await database.prisma.familyCounter.count()).toBe(0);
    await database.close();
  });

  test("leaves a damaged folder alone and says so", async () => {
    const env = await freshFolder();
    const controlFile = path.join(env.DATA_DIR, "database/global/pg_control");
    fs.writeFileSync(controlFile, "damaged");
    const { code, errors } = await spawnServer(env).ended;
    expect(code).toBe(1);
    expect(errors).toMatch(/^The database in .* does not open\..*\n$/);
    expect(fs.readFileSync(controlFile, "utf8")).toBe("damaged");
  });
});
