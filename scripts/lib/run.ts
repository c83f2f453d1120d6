import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { CLIENT_DIR, ROOT } from "./paths";

const TOOLS = {
  expo: "expo/bin/cli",
  jest: "jest/bin/jest",
  playwright: "@playwright/test/cli",
};

/** None of the tools needs the network or may report on its use. */
const QUIET_TOOLS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

const { resolve } = createRequire(import.meta.url);

export function startNode(args: string[], options: SpawnOptions = {}) {
  const env = { ...process.env, ...QUIET_TOOLS, ...options.env };
  return spawn(process.execPath, args, { cwd: ROOT, stdio: "inherit", ...options, env });
}

/** Starts a tool through Node itself, which works without a shell on every system. */
export function startTool(tool: keyof typeof TOOLS, args: string[], options: SpawnOptions = {}) {
  const cwd = tool === "expo" || tool === "jest" ? CLIENT_DIR : ROOT;
  return startNode([resolve(TOOLS[tool]), ...args], { cwd, ...options });
}

export async function runTool(...[tool, args, options]: Parameters<typeof startTool>) {
  const [code] = await once(startTool(tool, args, options), "exit");
  if (code !== 0) throw new Error(`${tool} ${args[0] ?? ""} failed; its output is above.`);
}

/** Runs a command's body, and turns a failure into one line and a failing exit code. */
export function command(body: () => Promise<unknown>) {
  body().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
