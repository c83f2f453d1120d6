import { spawnSync } from "node:child_process";
import { buildWeb } from "./lib/build";
import { aptInstall, findOnPath, isRootOnDebian } from "./lib/programs";
import { ROOT } from "./lib/paths";
import { command } from "./lib/run";

const PACKAGES = "webkit2gtk-driver xvfb xauth";

command(async () => {
  if (!findOnPath("WebKitWebDriver") || !findOnPath("xvfb-run")) {
    if (!isRootOnDebian()) throw new Error(`WebKit is needed. On Debian: apt install ${PACKAGES}`);
    aptInstall(PACKAGES);
  }
  await buildWeb("quick");
  const checks = [process.execPath, "--import", "tsx", "e2e/webkit/main.ts"];
  process.exit(
    spawnSync("xvfb-run", ["--auto-servernum", ...checks], { cwd: ROOT, stdio: "inherit" })
      .status ?? 1,
  );
});
