import { buildWeb } from "./lib/build";
import { ensureChromium } from "./lib/chromium";
import { command, runTool } from "./lib/run";

// The build keeps one core busy for minutes, so it runs beside the first suites.
const webBuild = buildWeb("release");
webBuild.catch(() => undefined);

const SUITES = {
  "Core, server and simulation tests": () => runTool("vitest", ["run"]),
  "Component tests, for iOS and Android": () => runTool("jest", []),
  "Browser tests": async () => {
    await ensureChromium();
    await webBuild;
    await runTool("playwright", ["test"]);
  },
};

command(async () => {
  const failed: string[] = [];
  for (const [name, run] of Object.entries(SUITES)) {
    console.log(`\n== ${name}`);
    await run().catch((error: Error) => failed.push(`${name}: ${error.message}`));
  }
  if (failed.length > 0) throw new Error(`\n${failed.join("\n")}`);
  console.log("\nAll tests passed.");
});
