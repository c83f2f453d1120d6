import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import * as z from "zod";
import { CONTROL_FILE } from "./files";

const sealSchema = z.record(z.string(), z.string());

export const sealFileOf = (folder: string): string => `${folder}.checksums`;

async function checksumOf(folder: string, file: string): Promise<string | undefined> {
  const hash = createHash("sha1");
  const read = pipeline(createReadStream(path.join(folder, file)), hash);
  return read.then(() => hash.digest("hex")).catch(() => undefined);
}

/** Notes a checksum of each file of a database that has stopped cleanly. */
export async function sealFolder(folder: string): Promise<void> {
  const seal: Record<string, string | undefined> = {};
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const file = path.relative(folder, path.join(entry.parentPath, entry.name));
    if (entry.isFile()) seal[file] = await checksumOf(folder, file);
  }
  await writeFile(sealFileOf(folder), JSON.stringify(seal));
}

/** Call before opening. The empty file still shows that a database belongs here. */
export const breakSeal = (folder: string): Promise<void> => writeFile(sealFileOf(folder), "");

/** The files that differ from the seal. Nothing when the database has run since it was sealed. */
export async function changedSinceSeal(folder: string): Promise<string[] | undefined> {
  const seal = await readFile(sealFileOf(folder), "utf8")
    .then((text) => sealSchema.parse(JSON.parse(text)))
    .catch(() => undefined);
  if (!seal || seal[CONTROL_FILE] !== (await checksumOf(folder, CONTROL_FILE))) return undefined;
  const changed = [];
  for (const [file, checksum] of Object.entries(seal)) {
    if (checksum !== (await checksumOf(folder, file))) changed.push(file);
  }
  return changed;
}
