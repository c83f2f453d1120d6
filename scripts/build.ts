import { buildWeb } from "./lib/build";
import { command } from "./lib/run";

command(buildWeb);
