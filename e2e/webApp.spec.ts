import { logOf, UPDATE_REQUIRED } from "@family-trail/core";
import { ORGANIZER, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { WEB_DIR } from "../scripts/lib/paths";
import { filesUnder } from "../scripts/lib/stamp";
import { expect, test as base, TODAY } from "./support";

/** The server gets a copy of the build, which a test can turn into a new release. */
const test = base.extend({
  serverEnv: async ({ browserName: _any }, use) => {
    const copy = mkdtempSync(path.join(tmpdir(), "family-trail-web-"));
    cpSync(WEB_DIR, copy, { recursive: true });
    await use({ WEB_DIR: copy });
    rmSync(copy, { recursive: true });
  },
});

/** Gives every script a new name, as a release does. They arrive when the result is called. */
function beginRelease(folder: string): () => void {
  const renamed = (text: string) => text.replace(/(-[0-9a-f]{31})[0-9a-f]\.js/g, "$1x.js");
  const scripts = new Map<string, string>();
  for (const file of filesUnder(folder).filter((name) => /\.(js|html)$/.test(name))) {
    const text = renamed(readFileSync(file, "utf8"))
      .replace('<html lang="en"', '$& data-release="next"')
      .replace(/^(const BUILD = \{"id":")\w+/, "$1next");
    rmSync(file);
    if (renamed(file) === file) writeFileSync(file, text);
    else scripts.set(renamed(file), text);
  }
  return () => scripts.forEach((text, file) => writeFileSync(file, text));
}

const fileBeforeRelease = (name: string) => new RegExp(`/${name}-[0-9a-f]{32}\\.js`);

const UNTRANSLATED_KEY = /\b[a-z]+\.[a-z]+/;
const swim = (page: Page) => page.getByRole("checkbox", { name: /^Swim/ }).first();
const nextRelease = (page: Page) => page.locator("html[data-release=next]");

async function openFamily(seed, options?) {
  const made = new TestFamily(TODAY);
  const [stepId] = [made.addStep("Swim"), made.addStep("Read")];
  const family = await seed(made.data);
  const page: Page = await family.open(ORGANIZER, options);
  await expect(swim(page)).toBeVisible();
  return { page, ticksOnServer: async () => logOf(await family.read(), stepId).count };
}

test("an interrupted update leaves the last version working, and an outdated one updates itself", async ({
  seed,
  server,
  serverEnv,
}) => {
  const { page, ticksOnServer } = await openFamily(seed, { serviceWorkers: "allow" });
  await page.evaluate(() => navigator.serviceWorker.ready);

  const finishRelease = beginRelease(serverEnv.WEB_DIR);
  await page.reload();
  await expect(swim(page)).toBeVisible();
  await server.close();
  await page.reload();
  await swim(page).click();
  await expect(nextRelease(page)).toHaveCount(0);

  await page.context().route("**/sync*", (route) =>
    route.fulfill({
      status: UPDATE_REQUIRED.status,
      json: { success: false, error: { code: UPDATE_REQUIRED.code, message: "" } },
    }),
  );
  await server.restart();
  await expect(page.getByText("Update the app")).toBeVisible();
  finishRelease();
  await expect(nextRelease(page)).toHaveCount(1, { timeout: 30_000 });
  await expect(swim(page)).toBeChecked();
  expect(await ticksOnServer()).toBe(0);
  await page.context().unroute("**/sync*");
  await expect.poll(ticksOnServer).toBe(1);
  expect(await page.evaluate(() => caches.keys())).toEqual(["next"]);

  await server.close();
  await page.reload();
  await expect(swim(page)).toBeChecked();
  await expect(nextRelease(page)).toHaveCount(1);
});

test("without a service worker, Try again recovers a page and a screen that did not load", async ({
  seed,
  serverEnv,
}) => {
  const { page } = await openFamily(seed);
  await page.route("**/_expo/**", (route) => route.abort());
  await page.reload();
  await page.unrouteAll();
  await page.route(fileBeforeRelease("screens"), (route) => route.abort());
  await page.getByRole("link", { name: "Try again" }).click();

  await page.getByRole("tab", { name: "Goals" }).click();
  const retry = page.getByRole("button", { name: "Try again" });
  // That failure looked for a new release too, and must not be the one to find it.
  await page.route(page.url(), (route) => route.abort());
  await retry.click();
  beginRelease(serverEnv.WEB_DIR)();
  await retry.click({ trial: true });
  await page.unroute(page.url());
  await retry.click();
  await expect(nextRelease(page)).toHaveCount(1);
  await page.getByRole("tab", { name: "Goals" }).click();
  await expect(page.getByRole("heading", { name: "Goals" })).toBeVisible();
});

test("Today works before the later files arrive, and its tick is sent though a release took them away", async ({
  seed,
  serverEnv,
}) => {
  const { page, ticksOnServer } = await openFamily(seed);
  await page.route(fileBeforeRelease("(clients|screens)"), (route) => route.abort());
  await page.reload();
  await swim(page).click();
  await expect(swim(page)).toBeChecked();
  await expect(page.getByText("Offline – changes will sync")).toBeVisible();
  expect(await page.locator("body").ariaSnapshot()).not.toMatch(UNTRANSLATED_KEY);
  await page.getByRole("button", { name: /choose another day/ }).click();
  await expect(page.getByText("This screen has not arrived yet")).toBeVisible();

  beginRelease(serverEnv.WEB_DIR)();
  await expect(nextRelease(page)).toHaveCount(1, { timeout: 30_000 });
  await expect.poll(ticksOnServer).toBe(1);
});

test("the web app can be installed, says how, and asks to keep its storage @honest", async ({
  seed,
}) => {
  const { page } = await openFamily(seed, { serviceWorkers: "allow" });
  await page.addInitScript(() => {
    navigator.storage.persist = async () => !!(document.body.dataset.kept = "asked");
  });
  await page.reload();
  await expect(page.locator("body")).toHaveAttribute("data-kept", "asked");

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send("Page.getInstallabilityErrors");
  // Playwright's browsers are private windows, in which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

  await page.getByRole("button", { name: "Menu" }).click();
  await page.getByRole("button", { name: /^Settings/ }).click();
  await expect(page.getByText(/Tap Share, then “Add to Home Screen”/)).toBeVisible();
});
