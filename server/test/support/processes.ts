import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";

const MAIN = fileURLToPath(new URL("../../src/main.ts", import.meta.url));

/** The real server as a process of its own, which is killed when the test ends. */
export function spawnServer(env: Record<string, string | undefined>) {
  const child = spawn(process.execPath, ["--import", "tsx", MAIN], {
    env: { PATH: process.env.PATH, PORT: "0", HOST: "127.0.0.1", ...env },
  });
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
  return { ready, ended, signal, stop };
}
