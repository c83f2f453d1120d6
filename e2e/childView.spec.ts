import { allCheers, allTicks } from "@family-trail/core";
import { idOf, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { enterPin } from "./boardFamily";
import { choice, everydayFamily, heading, row, TEETH } from "./dailySteps";
import { expect, test, TODAY } from "./support";
import { button, expectToday } from "./support/accountSteps";

async function handOver(page: Page) {
  await choice(page, "Mia").click();
  await button(page, "Child view for Mia").click();
  await enterPin(page, "2468");
  await enterPin(page, "2468");
  await expect(heading(page, "Hello, Mia!")).toBeVisible();
}

const untilSaved = (page: Page, text: string) =>
  expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join().replaceAll("\\", "")))
    .toContain(text);

test.describe("child view", { tag: "@daily" }, () => {
  test("a child ticks, cheers and reads cheers in their own name", async ({ seed }) => {
    const family = await seed(everydayFamily().tick(idOf("Walkthedog"), TODAY, TEEN).data);
    const page = await family.open(ORGANIZER);
    await handOver(page);
    await expect(page.getByRole("checkbox")).toHaveCount(2);
    await row(page, "Brush teeth").dblclick({ position: { x: 30, y: 30 } });
    await expect(row(page, "Brush teeth")).toBeChecked();
    await choice(page, "Cheer").click();
    await button(page, "Cheer Leo for Walk the dog").click();
    await choice(page, "Steps").click();
    await expect
      .poll(async () => allCheers(await family.read()))
      .toMatchObject([{ fromId: KID, toId: TEEN }]);
    expect(allTicks(await family.read()).find(({ stepId }) => stepId === TEETH)?.byMemberId).toBe(
      KID,
    );

    await family.send(TEEN, {
      type: "cheer.send",
      stepId: TEETH,
      date: TODAY,
      toId: KID,
      emoji: "🎉",
    });
    await expect(row(page, "Brush teeth")).toHaveAccessibleName(/1 cheer$/);
    await button(page, "Cheers, 1 new").click();
    await expect(page.getByText(/Leo/).filter({ visible: true })).toBeVisible();
    await button(page, "Back").click();
    await button(page, /^This week/).click();
    await expect(row(page, "Brush teeth").nth(1)).toBeDisabled();
    await button(page, "Our trails").click();
    await expect(page.getByText("Calm days").filter({ visible: true })).toBeVisible();
  });

  test("a child can cheer a milestone that someone reached today", async ({ seed }) => {
    const plan = everydayFamily();
    plan.tick(plan.addStep("Dive", { recurrence: "once", ownerId: TEEN }), TODAY, TEEN);
    const family = await seed(plan.data);
    const page = await family.open(ORGANIZER);
    await handOver(page);
    await choice(page, "Cheer").click();
    await button(page, "Cheer Leo for Dive").click();
    await expect
      .poll(async () => allCheers(await family.read()))
      .toMatchObject([{ fromId: KID, toId: TEEN }]);
  });

  test("keeps an adult's Undo and the browser's Back from the child", async ({ seed }) => {
    const page = await (await seed(everydayFamily().data)).open(ORGANIZER);
    await button(page, "Options for Pack lunch").click();
    await button(page, /^Not today/).click();
    await expect(button(page, "Undo")).toBeVisible();
    await handOver(page);
    expect(await button(page, "Undo").count()).toBe(0);

    await button(page, "Our trails").click();
    for (let press = 0; press < 4; press++) {
      await page.goBack();
      await expect(heading(page, "Hello, Mia!")).toBeVisible();
      await page.waitForFunction(() => history.state?.depth > 0);
    }
  });

  test("stays locked across a restart, and wrong guesses wait across one too", async ({
    seed,
    clock,
  }) => {
    const page = await (await seed(everydayFamily().data)).open(ORGANIZER);
    await handOver(page);
    await button(page, "Leave child view").click();
    for (const tries of [1, 2, 3]) {
      await enterPin(page, "1111");
      await untilSaved(page, `"wrongTries":${tries}`);
    }
    await page.reload();
    await expect(heading(page, "Hello, Mia!")).toBeVisible();
    await expect(page.getByRole("tab")).toHaveCount(0);
    await button(page, "Leave child view").click();
    await expect(button(page, "2")).toBeDisabled();
    await clock.advance(31_000);
    await enterPin(page, "2468");
    await expectToday(page);
  });
});
