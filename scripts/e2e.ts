import { buildWeb } from "./lib/build";
import { ensureChromium } from "./lib/chromium";
import { command, runTool } from "./lib/run";

command(async () => {
  await ensureChromium();
  await buildWeb("quick");
  await runTool("playwright", ["test", ...process.argv.slice(2)]);
});
