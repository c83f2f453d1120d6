#!/usr/bin/env node
import { parseArgs } from "node:util";
import manifest from "../package.json" with { type: "json" };

const HELP = `Usage: family-trail [options]

Runs the Family Trail server with its web app, and prints the link to open.

  --port <number>      The port to listen on (PORT; default 3000)
  --data-dir <folder>  Where the embedded database is kept (DATA_DIR; default ./data)
  -v, --version        Print the version
  -h, --help           Print this help

Every other setting is an environment variable: see docs/hosting.md.`;

function readOptions() {
  try {
    return parseArgs({
      options: {
        port: { type: "string" },
        "data-dir": { type: "string" },
        version: { type: "boolean", short: "v" },
        help: { type: "boolean", short: "h" },
      },
    }).values;
  } catch (error) {
    const cause = error instanceof Error ? error.message.split(/\.\s/)[0] : "Bad options";
    console.error(`${cause}. See family-trail --help.`);
    process.exit(2);
  }
}

const options = readOptions();
if (options.help) {
  console.log(HELP);
} else if (options.version) {
  console.log(manifest.version);
} else {
  if (options.port) process.env.PORT = options.port;
  if (options["data-dir"]) process.env.DATA_DIR = options["data-dir"];
  await import("../server/src/main");
}
