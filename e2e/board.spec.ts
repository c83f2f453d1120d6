import { AxeBuilder } from "@axe-core/playwright";
import { allCheers, allTicks, shiftDay } from "@family-trail/core";
import { GUARDIAN, idOf, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import type { Locator, Page } from "@playwright/test";
import {
  awkwardFamily,
  column,
  enterPin,
  giveVoices,
  kitchenFamily,
  NOOR,
  ON_BOARD,
  TABLET,
} from "./boardFamily";
import { boxesOf, choice, heading, row } from "./dailySteps";
import { expect, test, TODAY } from "./support";
import { button, expectToday } from "./support/accountSteps";

test.use({ startsAt: new Date(`${TODAY}T18:00`) });

/** Both fingers are down before either lifts. */
async function tapTogether(page: Page, ...targets: Locator[]) {
  const browser = await page.context().newCDPSession(page);
  const boxes = await Promise.all(targets.map((target) => target.boundingBox()));
  const fingers = boxes.map(({ x, y, width, height }, id) => ({
    id,
    x: x + width / 2,
    y: y + height / 2,
  }));
  const send = (type, touchPoints) =>
    browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  await Promise.all([
    send("touchStart", fingers.slice(0, 1)),
    send("touchStart", fingers),
    send("touchEnd", []),
  ]);
}

const tickersToday = async (family, ...steps) => {
  const ticks = allTicks(await family.read()).filter(({ date }) => date === TODAY);
  return steps.map((step) => ticks.find(({ stepId }) => stepId === idOf(step))?.byMemberId);
};

test.describe("the family board", { tag: "@board" }, () => {
  test("an evening and a night on the kitchen tablet", async ({ seed, clock }) => {
    const family = await seed(kitchenFamily().data);
    const page = await family.open(ORGANIZER, { viewport: TABLET });
    await button(page, "Family board").click();
    await page.getByRole("checkbox", { name: "Leo", exact: true }).click();
    await button(page, "Start the board").click();
    await enterPin(page, "24682468");
    await expect(heading(page, "Wednesday evening")).toBeVisible();
    await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Mia", "Noor"]);
    await expect(row(page, "Make my bed")).toBeVisible();
    await expect(row(page, "Fresh water")).toBeHidden();
    await button(column(page, "Noor"), "The rest").click();
    await expect(row(page, "Fresh water")).toBeChecked();

    await page.context().setOffline(true);
    await tapTogether(page, row(page, "Tidy up toys"), row(page, "Feed the dog"));
    await expect(row(page, "Tidy up toys")).toBeChecked();
    await expect(row(page, "Feed the dog")).toBeChecked();
    await row(page, "Blow bubbles").click();
    await choice(column(page, "Noor"), "Cheer").click();
    await button(page, "Cheer Mia for Tidy up toys").click();
    await page.context().setOffline(false);
    await expect
      .poll(async () => allCheers(await family.read()))
      .toMatchObject([{ fromId: NOOR, toId: KID }]);
    expect(await tickersToday(family, "Tidyuptoys", "Feedthedog", "Blowbubbles")).toEqual([
      KID,
      NOOR,
      KID,
    ]);
    await expect(button(column(page, "Mia"), "Cheers, 1 new")).toBeVisible();
    await button(column(page, "Noor"), "Album").click();
    await expect(heading(page, "Noor's album")).toBeVisible();
    await button(page, "Back").click();

    await page.setViewportSize({ width: TABLET.height, height: TABLET.width });
    await family.send(GUARDIAN, {
      type: "tick.set",
      stepId: idOf("Bath"),
      date: TODAY,
      memberId: KID,
    });
    await expect(row(page, "Bath")).toBeChecked();

    await clock.moveTo(TODAY, "21:05");
    await button(page, "Tap to wake the board").dblclick({ position: { x: 110, y: 330 } });
    await expect(row(page, "Lay the table")).toBeChecked();
    await clock.moveTo(shiftDay(TODAY, 1), "07:00");
    await expect(heading(page, "Thursday morning")).toBeVisible();
    await expect(row(page, "Get dressed")).not.toBeChecked();
    await page.reload();
    await button(page, /leave the board/).click();
    await enterPin(page, "2468");
    await expectToday(page);
  });

  test("on a phone, for a child who cannot read", async ({ seed }) => {
    const family = await seed(kitchenFamily().data);
    const page = await family.open(ORGANIZER, { prefs: { ...ON_BOARD, tickSound: true } });
    const online = { name: "Online", localService: false };
    await giveVoices(page, [online]);
    await choice(page, "Noor").click();
    await expect(row(page, "Feed the dog")).toBeVisible();
    await expect(button(page, /^Read aloud/)).toHaveCount(0);

    await giveVoices(page, [online, { name: "Own", localService: true }]);
    await choice(page, "Noor").click();
    await choice(page, "One at a time").click();
    await button(page, "Read aloud: Feed the dog").click();
    await expect.poll(() => page.evaluate(() => window.spoken)).toEqual(["Own: Feed the dog"]);

    await expect(page.getByRole("checkbox")).toHaveCount(1);
    await expect(button(page, "Next: Read")).toBeVisible();
    const sound = page.waitForResponse(/tick.*\.wav/);
    await row(page, "Feed the dog").tap();
    expect((await sound).ok()).toBe(true);
    await expect(row(page, "Read")).not.toBeChecked();
    await expect.poll(() => tickersToday(family, "Feedthedog")).toEqual([NOOR]);
  });

  test("long titles leave every tick in sight at 320 px and 200% text", async ({ seed }) => {
    const family = await seed(awkwardFamily().data);
    const page = await family.open(ORGANIZER, {
      viewport: { width: 320, height: 640 },
      prefs: ON_BOARD,
    });
    const browser = await page.context().newCDPSession(page);
    await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
    await giveVoices(page, [{ name: "Own", localService: true }]);
    for (const view of ["Steps", "One at a time", "Leo", "Cheer"]) {
      await choice(page, view).click();
      const parts = await boxesOf(page.locator("[role=checkbox], [role=checkbox] *"));
      expect(parts.filter(({ left, right }) => left < 0 || right > 320)).toEqual([]);
      const controls = await boxesOf(page.locator("[role=checkbox], [role=radio], [role=button]"));
      expect(
        controls.filter(({ width, height, right }) => Math.min(width, height) < 44 || right > 320),
      ).toEqual([]);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(
        violations.filter(({ impact }) => impact === "serious" || impact === "critical"),
      ).toEqual([]);
    }
  });

  test("memory stays flat over a week", async ({ seed, clock }) => {
    test.slow();
    const family = await seed(kitchenFamily().data);
    // Without quiet hours nothing is ever unmounted for the night.
    const prefs = { ...ON_BOARD, quietStart: "00:00", quietEnd: "00:00" };
    const page = await family.open(ORGANIZER, { viewport: TABLET, prefs });
    const browser = await page.context().newCDPSession(page);
    await expect(heading(page, "Wednesday evening")).toBeVisible();

    async function live(date) {
      for (const [time, own, elsewhere] of [
        ["07:30", "Get dressed", "Pack lunch"],
        ["18:30", "Lay the table", "Maths practice"],
      ]) {
        await clock.moveTo(date, time);
        await row(page, own).click();
        const stepId = idOf(elsewhere.replace(" ", ""));
        await family.send(TEEN, { type: "tick.set", stepId, date, memberId: TEEN });
        await expect(row(page, elsewhere)).toBeChecked();
      }
      await clock.moveTo(date, "20:00");
      await browser.send("HeapProfiler.collectGarbage");
      return {
        ...(await browser.send("Memory.getDOMCounters")),
        ...(await browser.send("Runtime.getHeapUsage")),
      };
    }

    const days = [];
    for (let day = 1; day <= 9; day++) days.push(await live(shiftDay(TODAY, day)));
    // The first two days compile the code.
    const [before, after] = [days[1], days[8]];
    expect(after.nodes).toBeLessThan(before.nodes * 1.2);
    expect(after.jsEventListeners).toBeLessThan(before.jsEventListeners * 1.1);
    expect(after.usedSize).toBeLessThan(before.usedSize * 1.15);
  });
});
