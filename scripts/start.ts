import path from "node:path";
import { buildWeb } from "./lib/build";
import { runCommandLine } from "./lib/commandLine";
import { ROOT } from "./lib/paths";
import { command } from "./lib/run";

// A checkout keeps its data to itself, apart from that of an installed command.
if (!process.env.DATA_DIR?.trim()) process.env.DATA_DIR = path.join(ROOT, "data");

command(() =>
  runCommandLine({ typedIn: process.env.INIT_CWD, beforeServing: () => buildWeb("release") }),
);
