// Generates the Prisma client into src/generated, unless it already matches the schema.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import "./emptyDatabase.mjs";

const require = createRequire(import.meta.url);
const serverDir = fileURLToPath(new URL("..", import.meta.url));
const schemaDir = path.join(serverDir, "prisma/schema");
const stampFile = path.join(serverDir, "src/generated/schema.sha256");

const hash = createHash("sha256").update(require("prisma/package.json").version);
for (const file of readdirSync(schemaDir).sort()) {
  hash.update(readFileSync(path.join(schemaDir, file)));
}
const stamp = hash.digest("hex");

if (!existsSync(stampFile) || readFileSync(stampFile, "utf8") !== stamp) {
  const cli = require.resolve("prisma/build/index.js");
  execFileSync(process.execPath, [cli, "generate", "--schema", schemaDir, "--no-hints"], {
    cwd: serverDir,
    stdio: ["ignore", "ignore", "inherit"],
    // Generating never runs the schema engine. Naming any executable stops its download.
    env: { ...process.env, PRISMA_SCHEMA_ENGINE_BINARY: process.execPath, CHECKPOINT_DISABLE: "1" },
  });
  writeFileSync(stampFile, stamp);
}
