import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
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

let original;
afterAll(() => original?.remove());

/** A stopped database with one row, and where that row's files are. */
async function folderWithFamily() {
  if (!original) {
    original = await freshEmbeddedDatabase();
    const database = await openTestDatabase(original.env);
    await database.runScript("INSERT INTO families VALUES ('a', 0, '')");
    await database.compact();
    [original.files] = await database.runSql(`SELECT 'PG_VERSION' AS version, 'pg_wal' AS log,
      pg_relation_filepath('families') AS table, pg_relation_filepath('families_pkey') AS index`);
    await database.close();
  }
  const DATA_DIR = temporaryFolder();
  onTestFinished(() => fs.rmSync(DATA_DIR, { recursive: true }));
  fs.cpSync(original.env.DATA_DIR, DATA_DIR, { recursive: true });
  const placed = ([name, file]) => [name, path.join(DATA_DIR, "database", file)];
  return {
    env: { DATA_DIR },
    files: Object.fromEntries(Object.entries(original.files).map(placed)),
  };
}

function checksumOf(folder) {
  const hash = createHash("sha1");
  for (const name of fs.readdirSync(folder, { recursive: true }).sort()) {
    const file = path.join(folder, name);
    hash.update(name).update(fs.statSync(file).isFile() ? fs.readFileSync(file) : "");
  }
  return hash.digest("hex");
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

  const DAMAGE = {
    "without its version file": [(at) => fs.rmSync(at.version), "PG_VERSION is missing"],
    "without its log": [(at) => fs.rmSync(at.log, { recursive: true }), "pg_wal"],
    "without a table's file": [(at) => fs.rmSync(at.table), "base/"],
    "with a table cut short": [(at) => fs.truncateSync(at.table, 0), /base\/|families/],
    "with a blanked table": [
      (at) => fs.writeFileSync(at.table, Buffer.alloc(8192)),
      /base\/|families/,
    ],
    "with a garbled index": [(at) => fs.writeFileSync(at.index, Buffer.alloc(16384, "x")), "base/"],
  };

  describe.each(["a clean stop", "a crash"])("after %s", (stop) => {
    test.each(Object.keys(DAMAGE))("refuses a folder %s, and changes nothing", async (name) => {
      const [damage, cause] = DAMAGE[name];
      const { env, files } = await folderWithFamily();
      if (stop === "a crash") fs.rmSync(path.join(env.DATA_DIR, "database.checksums"));
      damage(files);
      const before = checksumOf(env.DATA_DIR);

      const { message } = await openTestDatabase(env).catch((error) => error);
      expect(message).toMatch(/It is damaged: .* Nothing was changed\./);
      expect(message.split("damaged")[1]).toMatch(cause);
      expect(checksumOf(env.DATA_DIR)).toBe(before);
    });
  });

  test("never starts empty where a family's data was, or beside it", async () => {
    const { DATA_DIR } = await freshFolder();
    const [folder, nested] = ["database", "data"].map((name) => path.join(DATA_DIR, name));
    await expect(openTestDatabase({ DATA_DIR: folder })).rejects.toThrow(`${DATA_DIR} does`);

    fs.mkdirSync(nested);
    fs.renameSync(folder, path.join(nested, "database"));
    await expect(openTestDatabase({ DATA_DIR })).rejects.toThrow("the folder is missing");
    fs.rmSync(`${folder}.checksums`);
    await expect(openTestDatabase({ DATA_DIR })).rejects.toThrow(`${nested} does`);

    const { code, errors } = await spawnServer({ HOME: DATA_DIR }, { cwd: DATA_DIR }).ended;
    expect([code, errors]).toEqual([1, expect.stringContaining(`There is data in ${nested}`)]);
    expect(fs.readdirSync(DATA_DIR)).toEqual(["data"]);
  });

  test("is made in the home folder, wherever the command is run, and the place is printed", async () => {
    const HOME = temporaryFolder();
    onTestFinished(() => fs.rmSync(HOME, { recursive: true }));
    const cwd = fs.mkdtempSync(path.join(HOME, "elsewhere"));
    const server = spawnServer({ HOME }, { cwd });
    await server.ready;
    const place = path.join(HOME, ".family-trail");
    expect((await server.stop()).output).toContain(`Its data is in ${place}\n`);
    expect(fs.readdirSync(place)).toContain("database");
    expect(fs.readdirSync(cwd)).toEqual([]);
  });
});
