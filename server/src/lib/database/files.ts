import fs from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { EMPTY_DATABASE } from "../../paths";

export function flushPath(target: string): void {
  // Windows cannot open a folder, and flushes only files that are open for writing.
  const onWindows = process.platform === "win32";
  if (onWindows && fs.statSync(target).isDirectory()) return;
  const descriptor = fs.openSync(target, onWindows ? "r+" : "r");
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Gives a finished file or folder its name, so that a crash leaves all of it there or none. */
export function moveIntoPlace(draft: string, target: string): void {
  flushPath(draft);
  fs.renameSync(draft, target);
  flushPath(path.dirname(target));
}

export const databaseFolderIn = (dataDir: string): string => path.resolve(dataDir, "database");

/** PostgreSQL rewrites this file at each start, checkpoint and stop. */
export const CONTROL_FILE = path.join("global", "pg_control");

/** A kill half-way would leave a folder that never opens, so it is made aside and then renamed. */
export function createDatabaseFolder(folder: string): void {
  const draft = `${folder}.new`;
  fs.rmSync(draft, { recursive: true, force: true });
  fs.mkdirSync(draft, { mode: 0o700 });
  const entries: { name: string; gzip?: string }[] = JSON.parse(
    fs.readFileSync(EMPTY_DATABASE, "utf8"),
  );
  for (const { name, gzip } of entries) {
    if (gzip) fs.writeFileSync(path.join(draft, name), gunzipSync(Buffer.from(gzip, "base64")));
    else fs.mkdirSync(path.join(draft, name));
  }
  for (const { name } of entries) flushPath(path.join(draft, name));
  moveIntoPlace(draft, folder);
}
