import { copyFile, mkdir, readdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import { errorCodeOf } from "../errors";
import { CONTROL_FILE } from "./files";

const LOG_FOLDER = "pg_wal";
const MOST_TRIES = 5;

async function copyTree(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  const entries = await readdir(from, { withFileTypes: true });
  entries.sort((a, b) => Number(a.name === LOG_FOLDER) - Number(b.name === LOG_FOLDER));
  for (const entry of entries) {
    const copy = entry.isDirectory() ? copyTree : copyFile;
    await copy(path.join(from, entry.name), path.join(to, entry.name)).catch((error: unknown) => {
      if (errorCodeOf(error) !== "ENOENT") throw error;
    });
  }
}

/**
 * Copies the embedded database, even while a server writes to it, and without holding that up.
 * The write-ahead log is copied last, so opening the copy replays it over whatever was caught half
 * written, as after a power cut. Only a checkpoint meanwhile spoils that, and then it starts over.
 */
export async function copyDatabaseFolder(folder: string, copy: string): Promise<void> {
  const readControl = () => readFile(path.join(folder, CONTROL_FILE));
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    await rm(copy, { recursive: true, force: true });
    const before = await readControl();
    await copyTree(folder, copy);
    if (before.equals(await readControl())) return;
  }
  throw new Error("it changes faster than it can be copied");
}
