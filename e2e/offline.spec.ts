import { logOf } from "@family-trail/core";
import { GUARDIAN, ORGANIZER, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { expect, test, TODAY } from "./support";
import { button } from "./support/accountSteps";

const banner = (page: Page) => page.getByText("Offline – changes will sync");
const row = (page: Page, title: string) =>
  page.getByRole("checkbox", { name: new RegExp(`^${title}`) });

function twoSteps() {
  const family = new TestFamily(TODAY);
  return { swim: family.addStep("Swim"), read: family.addStep("Read"), data: family.data };
}

test("a tick made offline survives a reload, then reaches the other phone @check7", async ({
  seed,
}) => {
  const family = await seed(twoSteps().data);
  const other = await family.open(GUARDIAN);
  const phone = await family.open(ORGANIZER, { serviceWorkers: "allow" });
  await expect(row(other, "Swim")).not.toBeChecked();
  await expect(row(phone, "Swim")).not.toBeChecked();
  await phone.evaluate(() => navigator.serviceWorker.ready);
  const place = await row(phone, "Swim").boundingBox();

  await phone.context().setOffline(true);
  await expect(banner(phone)).toBeVisible();
  expect(await row(phone, "Swim").boundingBox()).toEqual(place);
  await row(phone, "Swim").click();
  await expect(row(phone, "Swim")).toBeChecked();

  await phone.reload();
  await expect(row(phone, "Swim")).toBeChecked();
  await expect(banner(phone)).toBeVisible();
  await expect(row(other, "Swim")).not.toBeChecked();

  await phone.context().setOffline(false);
  await expect(row(other, "Swim")).toBeChecked({ timeout: 2000 });
  await expect(banner(phone)).toBeHidden();
});

test("a tick made while the server is down is sent when it returns", async ({ seed, server }) => {
  const family = await seed(twoSteps().data);
  const [phone, other] = [await family.open(ORGANIZER), await family.open(GUARDIAN)];
  await expect(row(phone, "Swim")).toBeVisible();
  await expect(row(other, "Swim")).toBeVisible();

  await server.close();
  await expect(banner(phone)).toBeVisible();
  await row(phone, "Swim").click();
  await server.restart();
  await expect(row(other, "Swim")).toBeChecked({ timeout: 30_000 });
  await expect(banner(phone)).toBeHidden();
});

test("two tabs take turns, and the offline ticks of both are kept", async ({ seed, server }) => {
  const { data, swim, read } = twoSteps();
  const family = await seed(data);
  const first = await family.open(ORGANIZER);
  await expect(row(first, "Swim")).toBeVisible();
  await first.context().route("**/sync*", (route) => route.abort());
  await row(first, "Swim").click();

  const second = await first.context().newPage();
  await second.goto(server.url);
  await expect(first.getByText("Family Trail is open in another tab")).toBeVisible();
  await expect(row(second, "Swim")).toBeChecked();
  await row(second, "Read").click();

  await first.getByRole("button", { name: "Use it here" }).click();
  await expect(row(first, "Read")).toBeChecked();
  await first.context().unroute("**/sync*");
  const ticksOnServer = async () => {
    const held = await family.read();
    return [swim, read].map((stepId) => logOf(held, stepId).count);
  };
  await expect.poll(ticksOnServer, { timeout: 30_000 }).toEqual([1, 1]);
});

test("a full storage shows a toast and keeps the tick until there is room", async ({ seed }) => {
  const phone = await (await seed(twoSteps().data)).open(ORGANIZER);
  await expect(row(phone, "Swim")).toBeVisible();
  await phone.context().route("**/sync*", (route) => route.abort());
  await phone.evaluate(() => {
    for (let size = 2 ** 22, filler = ""; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(size));
        filler += "x".repeat(size);
      } catch {
        // Too large: the next piece is half the size.
      }
    }
  });

  await row(phone, "Swim").click();
  await expect(phone.getByText("Could not save on this phone")).toBeVisible();
  await expect(row(phone, "Swim")).toBeChecked();
  await phone.evaluate(() => localStorage.removeItem("filler"));
  await phone.getByRole("button", { name: "Try again" }).click();
  await expect(phone.getByText("This phone is out of room")).toBeHidden();
  await phone.reload();
  await expect(row(phone, "Swim")).toBeChecked();
});

test("a network that hangs raises the banner, lists what waits, and is not waited for @honest", async ({
  seed,
}) => {
  const family = await seed(twoSteps().data);
  const [phone, other] = [await family.open(ORGANIZER), await family.open(GUARDIAN)];
  // Nothing tells the browser, and what was open during the hang stays dead.
  let isHung = false;
  await phone.route("**/sync*", (route) => (isHung ? undefined : route.continue()));
  await phone.routeWebSocket(/socket\.io/, (socket) => {
    let isDead = false;
    const server = socket.connectToServer();
    server.onMessage((message) => (isDead ||= isHung) || socket.send(message));
    server.onClose(() => isDead || socket.close());
  });
  await expect(row(phone, "Swim")).toBeVisible();
  await phone.reload();
  await expect(row(phone, "Swim")).toBeVisible();

  isHung = true;
  await row(phone, "Swim").click();
  await expect(banner(phone)).toBeVisible({ timeout: 10_000 });
  await row(other, "Read").click();
  await button(phone, /^Menu/).click();
  await button(phone, /^Unsent changes/).click();
  await expect(phone.getByText("Tick: Swim")).toBeVisible();
  await button(phone, "Back").click();

  isHung = false;
  await Promise.all([
    expect(row(other, "Swim")).toBeChecked({ timeout: 10_000 }),
    expect(row(phone, "Read")).toBeChecked({ timeout: 10_000 }),
  ]);
  await expect(banner(phone)).toBeHidden();
});
