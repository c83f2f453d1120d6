import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { WEB_DIR } from "../scripts/lib/paths";
import { expect, test as base } from "./support";
import { expectToday } from "./support/accountSteps";

/** The server gets a copy of the build, which a test can turn into a new release. */
const test = base.extend({
  serverEnv: async ({ browserName: _any }, use) => {
    const copy = mkdtempSync(path.join(tmpdir(), "family-trail-web-"));
    cpSync(WEB_DIR, copy, { recursive: true });
    await use({ WEB_DIR: copy });
    rmSync(copy, { recursive: true });
  },
});

test("the web app opens without its server, and takes a new release when there is one", async ({
  demo,
  server,
  serverEnv,
}) => {
  const page = await demo.open(demo.cast.teen, { serviceWorkers: "allow" });
  const builds = () => page.evaluate(() => caches.keys());
  const rewrite = (name, from, to) => {
    const file = path.join(serverEnv.WEB_DIR, name);
    writeFileSync(file, readFileSync(file, "utf8").replace(from, to));
  };
  await expectToday(page);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await server.close();
  await page.reload();
  await expect(page.getByRole("checkbox", { name: /^Listen and repeat/ }).first()).toBeVisible();

  rewrite("index.html", '<html lang="en"', '<html lang="en" data-release="next"');
  rewrite("service-worker.js", /"id":"\w+"/, '"id":"next"');
  await server.restart();
  await page.reload();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(builds).toEqual(["next"]);

  await server.close();
  await page.reload();
  await expect(page.locator("html")).toHaveAttribute("data-release", "next");
  await expectToday(page);
});
