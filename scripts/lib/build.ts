import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { WEB_DIR } from "./paths";
import { runTool } from "./run";
import { buildIfStale, filesUnder, hashFiles } from "./stamp";

export function buildWeb() {
  const sources = ["client", "core/src", "package-lock.json", "scripts/lib/build.ts"];
  return buildIfStale({ sources, outDir: WEB_DIR }, async () => {
    console.log("Building the web app. The first build takes a minute or two.");
    await runTool("expo", ["export", "--platform", "web", "--output-dir", WEB_DIR]);
    describeBuildToServiceWorker();
  });
}

function describeBuildToServiceWorker() {
  const worker = path.join(WEB_DIR, "service-worker.js");
  const files = filesUnder(WEB_DIR).filter((file) => file !== worker);
  const urls = files.map((file) => `/${path.relative(WEB_DIR, file).split(path.sep).join("/")}`);
  const build = JSON.stringify({ id: hashFiles(files), files: urls });
  writeFileSync(worker, `const BUILD = ${build};\n${readFileSync(worker, "utf8")}`);
}
