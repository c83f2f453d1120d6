import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { ROOT } from "./paths";

const NOT_SOURCE = /^(\..*|node_modules|dist|test|ios|android|.*\.tsbuildinfo)$/;

export function filesUnder(entry: string, skip?: RegExp): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name), skip));
}

export function hashFiles(files: string[]) {
  const hash = createHash("sha1");
  for (const file of files) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  return hash.digest("hex");
}

interface Target {
  /** Files and folders, from the root, that the output is made of. */
  sources: string[];
  outDir: string;
  /** Without one, any variant that was built from the same sources will do. */
  variant?: string;
}

/** Runs `build` unless `outDir` was already built from exactly these sources. */
export async function buildIfStale(target: Target, build: () => Promise<void>) {
  const files = target.sources.flatMap((source) => filesUnder(path.join(ROOT, source), NOT_SOURCE));
  const stamp = `${hashFiles(files)} ${target.variant ?? ""}`;
  const stampFile = path.join(target.outDir, ".stamp");
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8").startsWith(stamp)) return;
  await build();
  writeFileSync(stampFile, stamp);
}
