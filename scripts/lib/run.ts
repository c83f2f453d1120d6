import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { CLIENT_DIR, ROOT } from "./paths";

const TOOLS = {
  expo: "expo/bin/cli",
  jest: "jest/bin/jest.js",
  playwright: "@playwright/test/cli.js",
  vitest: "vitest/vitest.mjs",
};

/** None of the tools needs the network or may report on its use. */
const QUIET_TOOLS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Starts a tool through Node itself, which works without a shell on every system. */
export function startTool(tool: keyof typeof TOOLS, args: string[], options: SpawnOptions = {}) {
  const cwd = tool === "expo" || tool === "jest" ? CLIENT_DIR : ROOT;
  const env = { ...process.env, ...QUIET_TOOLS, ...options.env };
  const entry = path.join(ROOT, "node_modules", TOOLS[tool]);
  const child = spawn(process.execPath, [entry, ...args], {
    cwd,
    stdio: "inherit",
    ...options,
    env,
  });
  process.on("exit", () => child.kill());
  return child;
}

export async function runTool(...[tool, args, options]: Parameters<typeof startTool>) {
  const [code] = await once(startTool(tool, args, options), "exit");
  if (code !== 0) throw new Error(`${tool} failed; its output is above.`);
}

/** npm passes a signal on to its shell only, which ends and would leave this process behind. */
function endWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    if (!process.emit("SIGTERM")) process.exit(1);
  }, 500).unref();
}

/** Runs a command's body, and turns a failure into one line and a failing exit code. */
export function command(body: () => Promise<unknown>) {
  endWithParent();
  body().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
