import { buildWeb, bundleServer } from "./lib/build";
import { command } from "./lib/run";

command(async () => {
  if (!process.argv.includes("--release")) return buildWeb("quick");
  await buildWeb("release");
  await bundleServer();
});
