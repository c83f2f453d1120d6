// npm runs this after every install. Only an install from a git URL, which works in a clone far
// from where the user typed the command, needs the package built.
import { execSync } from "node:child_process";
import { realpathSync } from "node:fs";
import path from "node:path";

const typedIn = realpathSync(process.env.INIT_CWD ?? ".");
if (path.relative(process.cwd(), typedIn).startsWith("..")) {
  execSync("npm run prepack", { stdio: "inherit" });
}
