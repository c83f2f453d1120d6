import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { expect, test } from "vitest";
import { ROOT } from "../lib/paths";

const RUNS_A_MINUTE = `
  const { command } = await import("./scripts/lib/run.ts");
  process.on("SIGTERM", () => (console.error("told to stop"), process.exit()));
  command(async () => (setTimeout(() => {}, 60_000), console.log("running")));`;

test("a command stops when the shell that npm ran it in is ended", async () => {
  const line = '"$0" --import tsx --input-type=module -e "$1"; true';
  const shell = spawn("sh", ["-c", line, process.execPath, RUNS_A_MINUTE], { cwd: ROOT });
  await once(shell.stdout, "data");
  shell.kill();
  expect(await text(shell.stderr)).toBe("told to stop\n");
});
