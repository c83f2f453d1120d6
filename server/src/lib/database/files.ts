import fs from "node:fs";
import path from "node:path";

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
