import fs from "node:fs";
import path from "node:path";
import { onTestFinished, vi } from "vitest";
import { backUp, restore } from "../../src/commands";
import { readSettings } from "../../src/settings";
import { freshDatabase, temporaryFolder } from "./databases";

export async function databaseForTest(make = freshDatabase) {
  const database = await make();
  onTestFinished(database.remove);
  return database;
}

/** One backup file, written and restored by the real commands inside this process. */
export function backupForTest() {
  const folder = temporaryFolder();
  const printing = vi.spyOn(console, "log").mockImplementation(() => undefined);
  onTestFinished(() => (printing.mockRestore(), fs.rmSync(folder, { recursive: true })));
  const file = path.join(folder, "trail.backup");
  return {
    folder,
    file,
    takeFrom: ({ env }) => backUp(readSettings(env), file),
    restoreInto: ({ env }) => restore(readSettings(env), file, { yes: true }),
  };
}
