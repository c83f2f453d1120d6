import { expect, test } from "vitest";
import { openEmbedded } from "../src/lib/database/embedded";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

test("a transaction that fails at its commit is reported", { timeout: 120_000 }, async () => {
  const folder = await mkdtemp(path.join(tmpdir(), "family-trail-"));
  const { prisma, runScript, runSql, close } = await openEmbedded(folder);
  try {
    await runScript("CREATE TABLE late (n int UNIQUE DEFERRABLE INITIALLY DEFERRED)");
    const insert = (a, b) =>
      prisma.$transaction((tx) => tx.$executeRaw`INSERT INTO late VALUES (${a}), (${b})`);
    await expect(insert(1, 1)).rejects.toThrow();
    await insert(1, 2);
    expect(await runSql("SELECT n FROM late ORDER BY n")).toEqual([{ n: 1 }, { n: 2 }]);
  } finally {
    await close();
    await rm(folder, { recursive: true });
  }
});
