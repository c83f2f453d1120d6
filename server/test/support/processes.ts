import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath, pathToFileURL } from "node:url";
import { onTestFinished } from "vitest";

const COMMAND = fileURLToPath(new URL("../../../scripts/family-trail.ts", import.meta.url));
const TSX = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;

type Environment = Record<string, string | undefined>;

/** Runs `family-trail ARGS` to its end. Whatever it asks is answered with `typed`. */
export const runCommand = (env: Environment, args: string[], typed = "") =>
  spawnServer(env, { args, typed }).ended;

/** The real server as a process of its own, which is killed when the test ends. */
export function spawnServer(
  env: Environment,
  { args = [], typed = "", cwd = undefined, under = [] } = {},
) {
  const [file, ...rest] = [...under, process.execPath, "--import", TSX, COMMAND, ...args];
  const child = spawn(file, rest, {
    cwd,
    env: { PATH: process.env.PATH, PORT: "0", HOST: "127.0.0.1", ...env },
  });
  child.stdin.end(typed);
  let output = "";
  let errors = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (errors += chunk));
  const ended = once(child, "close").then(([code]) => ({ code, output, errors }));

  const ready = new Promise<string>((resolve, reject) => {
    child.stdout.on("data", () => {
      const url = /is ready: (http:\/\/[\w.]+:\d+)/.exec(output)?.[1];
      if (url) resolve(url);
    });
    void ended.then(() => reject(new Error(`The server ended: ${errors}`)));
  });
  // A test that expects the server to refuse never waits for it to be ready.
  ready.catch(() => undefined);

  const signal = (name: NodeJS.Signals) => child.kill(name);
  const stop = (name: NodeJS.Signals = "SIGTERM") => (signal(name), ended);
  onTestFinished(async () => void (await stop("SIGKILL")));
  return { pid: child.pid, ready, ended, signal, stop };
}
