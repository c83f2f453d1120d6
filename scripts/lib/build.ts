import { build } from "esbuild";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { ROOT, SERVER_BUNDLE, WEB_DIR } from "./paths";
import { runTool } from "./run";
import { buildIfStale, filesUnder, hashFiles } from "./stamp";

export const TREE_SHAKING = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
  EXPO_UNSTABLE_TREE_SHAKING: "1",
};

/** A release drops unused code, which Metro cannot cache. A quick build takes seconds when warm. */
export function buildWeb(kind: "release" | "quick") {
  const sources = ["client", "core/src", "package-lock.json", "scripts/lib/build.ts"];
  const isRelease = kind === "release";
  return buildIfStale({ sources, outDir: WEB_DIR, variant: isRelease ? kind : "" }, async () => {
    console.log("Building the web app. This can take a few minutes.");
    const env = isRelease ? TREE_SHAKING : {};
    await runTool("expo", ["export", "--platform", "web", "--output-dir", WEB_DIR], { env });
    describeBuildToServiceWorker();
  });
}

/** The `family-trail` command in one file. PGlite stays outside it, with its WebAssembly. */
export async function bundleServer() {
  await build({
    entryPoints: [path.join(ROOT, "scripts/family-trail.ts")],
    outfile: SERVER_BUNDLE,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: ["@electric-sql/pglite"],
    // Express and other CommonJS packages call require() for Node's own modules.
    banner: {
      js: 'import { createRequire as makeRequire } from "node:module"; const require = makeRequire(import.meta.url);',
    },
  });
}

function describeBuildToServiceWorker() {
  const worker = path.join(WEB_DIR, "service-worker.js");
  const files = filesUnder(WEB_DIR).filter((file) => file !== worker);
  const urls = files.map((file) => `/${path.relative(WEB_DIR, file).split(path.sep).join("/")}`);
  const build = JSON.stringify({ id: hashFiles(files), files: urls });
  writeFileSync(worker, `const BUILD = ${build};\n${readFileSync(worker, "utf8")}`);
}
