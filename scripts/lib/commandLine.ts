import { existsSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import manifest from "../../package.json" with { type: "json" };
import { LaunchError } from "../../server/src/lib/errors";
import { readSettings, usualDataDir } from "../../server/src/settings";

const HELP = `Usage: family-trail [command] [options]

Without a command, runs the Family Trail server with its web app, and prints the link to open.

  backup FILE          Write everything to one file, whether or not the server runs
  restore FILE         Replace everything with a backup, while the server is stopped
  check                Test the settings, and say what phones still need to sign in

  --port <number>      The port to listen on (PORT; default 3000)
  --data-dir <folder>  Where the embedded database is kept (DATA_DIR; default ~/.family-trail)
  -y, --yes            Restore without asking
  -v, --version        Print the version
  -h, --help           Print this help

Every other setting is an environment variable: see docs/hosting.md.`;

function refuseUsage(cause: string): never {
  console.error(`${cause}. See family-trail --help.`);
  process.exit(2);
}

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        port: { type: "string" },
        "data-dir": { type: "string" },
        yes: { type: "boolean", short: "y", default: false },
        version: { type: "boolean", short: "v" },
        help: { type: "boolean", short: "h" },
      },
    });
  } catch (error) {
    refuseUsage((error instanceof Error && error.message.split(/\.\s/)[0]) || "Bad options");
  }
}

/** Release 0.1.0 kept its data in `./data`. Passing over that would look as if all was lost. */
function refuseToOverlookData(): void {
  const isPlaceGiven = process.env.DATA_DIR?.trim() || process.env.DATABASE_URL?.trim();
  if (isPlaceGiven || !existsSync("data/database")) return;
  throw new LaunchError(
    `There is data in ${path.resolve("data")}, but the usual place is ${usualDataDir()}. Move the folder there, or add --data-dir data.`,
  );
}

function load() {
  // Ending through `exit` lets a command take its half-written files away.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(1));
  return import("../../server/src/commands");
}

interface Checkout {
  /** The folder in which the command was typed, which npm leaves. */
  typedIn?: string;
  beforeServing?(): Promise<void>;
}

export async function runCommandLine({ typedIn = ".", beforeServing }: Checkout = {}) {
  const { values: options, positionals } = readArguments();
  if (options.help) return console.log(HELP);
  if (options.version) return console.log(manifest.version);
  if (options.port) process.env.PORT = options.port;
  if (options["data-dir"]) process.env.DATA_DIR = options["data-dir"];

  const [name = "", ...files] = positionals;
  const file = path.resolve(typedIn, ...files);
  const settings = () => readSettings(process.env);
  const commands = new Map<string, [fileCount: number, run: () => Promise<unknown>]>([
    ["", [0, async () => (await beforeServing?.(), import("../../server/src/main"))]],
    ["backup", [1, async () => (await load()).backUp(settings(), file)]],
    ["restore", [1, async () => (await load()).restore(settings(), file, options)]],
    ["check", [0, async () => (await load()).check(settings())]],
  ]);
  const [fileCount, run] = commands.get(name) ?? refuseUsage(`Unknown command '${name}'`);
  if (files.length !== fileCount) refuseUsage(`'${name}' takes ${fileCount ? "one" : "no"} file`);

  try {
    refuseToOverlookData();
    await run();
  } catch (error) {
    if (!(error instanceof LaunchError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
