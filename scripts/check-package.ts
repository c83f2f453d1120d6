// Installs the package outside the checkout, and does the main job with it in a browser.
// With --git it installs the last commit from a git URL instead of a packed file.
import { chromium, expect } from "@playwright/test";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import {
  button,
  setUpFamily,
  signConsent,
  signInLocally,
  giveLocalName,
  textbox,
} from "../e2e/support/accountSteps";
import manifest from "../package.json" with { type: "json" };
import { chromiumOptions, ensureChromium } from "./lib/chromium";
import { ROOT } from "./lib/paths";
import { command } from "./lib/run";

const folder = mkdtempSync(path.join(tmpdir(), "family-trail-package-"));
const bin = path.join(folder, "node_modules/.bin/family-trail");
process.on("exit", () => rmSync(folder, { recursive: true, force: true }));

// What `npm run` adds to the environment would point npm back at the checkout.
const { npm_config_local_prefix: _root, INIT_CWD: _typedIn, ...env } = process.env;
const run = (cwd: string, file: string, ...args: string[]) =>
  execFileSync(file, args, { cwd, env, encoding: "utf8" }).trim();

function packageSource() {
  if (process.argv.includes("--git")) {
    return `git+${pathToFileURL(ROOT)}#${run(ROOT, "git", "rev-parse", "HEAD")}`;
  }
  run(ROOT, "npm", "pack", "--silent", "--pack-destination", folder);
  return `./${manifest.name}-${manifest.version}.tgz`;
}

async function startCommand() {
  const server = spawn(bin, ["--port", "0", "--data-dir", "kept"], { cwd: folder });
  process.on("exit", () => server.kill());
  server.stderr.pipe(process.stderr);
  const [output] = await Promise.race([once(server.stdout, "data"), once(server, "exit")]);
  const link = /http:\S+/.exec(String(output))?.[0];
  if (!link) throw new Error("The installed command printed no link.");
  return { link, stop: () => (server.kill(), once(server, "exit")) };
}

command(async () => {
  writeFileSync(path.join(folder, "package.json"), "{}");
  run(folder, "npm", "install", "--no-audit", "--no-fund", "--loglevel=error", packageSource());
  expect(run(folder, bin, "--version")).toBe(manifest.version);
  expect(run(folder, bin, "--help")).toContain("--data-dir");

  await ensureChromium();
  const browser = await chromium.launch(chromiumOptions());
  async function signedInPage(link: string) {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    await page.goto(link);
    await signInLocally(page, "Sam");
    return page;
  }

  const server = await startCommand();
  const page = await signedInPage(server.link);
  await signConsent(page);
  await giveLocalName(page, "Sam");
  await setUpFamily(page, "Mia");
  await button(page, /^Skip/).click();
  await page.getByRole("tab", { name: "Goals" }).click();
  await button(page, "Add a goal").click();
  await button(page, /^Write your own/).click();
  await textbox(page, "Goal title").fill("Learn to whistle");
  await button(page, "Add a step").click();
  await textbox(page, "Step title").fill("Try once");
  await button(page, "Add to goal").click();
  await button(page, "Save goal").click();
  const saved = page.waitForResponse((reply) => !!reply.request().postData()?.includes("tick.set"));
  await page.getByRole("checkbox", { name: /Try once/ }).click();
  await expect(page.getByTestId("goal-percent")).toHaveText("100%");
  await saved;
  run(folder, bin, "backup", "trail.backup", "--data-dir", "kept");
  await server.stop();
  run(folder, bin, "restore", "trail.backup", "--data-dir", "kept", "--yes");

  const restarted = await startCommand();
  const second = await signedInPage(restarted.link);
  await button(second, /^Skip/).click();
  await second.getByRole("checkbox", { name: /Try once/, checked: true }).waitFor();
  await browser.close();
  await restarted.stop();
  console.log("The installed package runs the main job.");
});
