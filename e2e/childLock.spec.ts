import { shiftDay } from "@family-trail/core";
import { GOAL, GUARDIAN, KID, ORGANIZER, TestFamily } from "@family-trail/core/testing";
import { enterPin, ON_BOARD } from "./boardFamily";
import { everydayFamily, heading, row } from "./dailySteps";
import { expect, test, TODAY } from "./support";
import { button, expectToday, openFromMenu } from "./support/accountSteps";

test("a child sees no notes, and cannot undo an old milestone @earned", async ({ seed }) => {
  const plan = new TestFamily(shiftDay(TODAY, -10));
  plan.do({ type: "goal.edit", goalId: GOAL, fields: { notes: "She is scared of the deep end" } });
  plan.addStep("Kick");
  plan.tick(
    plan.addStep("Float", { recurrence: "once" }, { dueDate: TODAY, milestone: true }),
    TODAY,
  );
  const page = await (await seed(plan.data)).open(ORGANIZER, { prefs: ON_BOARD });
  await expect(row(page, "Float")).toBeChecked();
  await expect(row(page, "Float")).toBeDisabled();
  await page.getByTestId("mini-trail").click();
  await button(page, "Show steps and cheers").click();
  await expect(page.getByText("Kick").filter({ visible: true }).first()).toBeVisible();
  expect(await page.content()).not.toContain("deep end");
});

test("a forgotten PIN takes an adult's word or a day's wait @earned", async ({ seed, clock }) => {
  const family = await seed(everydayFamily().data);
  const page = await family.open(ORGANIZER, { prefs: { childViewMemberId: KID } });
  const other = await family.open(GUARDIAN);
  async function ask() {
    await button(page, "Forgot the PIN?").click();
    await button(page, "Ask to unlock").click();
    await expect(page.getByText("in 24 hours")).toBeVisible();
  }

  await button(page, "Leave child view").click();
  await ask();
  await button(other, "Cancel the request").click();
  await expect(page.getByText("An adult cancelled the request")).toBeVisible();
  await ask();
  await button(other, "Approve").click();
  await button(other, "Yes, unlock it").click();
  await expect(page.getByText("You can choose a new PIN now")).toBeVisible();
  await enterPin(page, "13571357");
  await other.context().close();

  await button(page, "Family board").click();
  await button(page, "Start the board").click();
  await button(page, /leave the board/).click();
  await ask();
  await page.clock.setSystemTime(clock.now() + 48 * 3_600_000);
  await page.reload();
  await expect(heading(page, "Friday morning")).toBeVisible();
  await button(page, /leave the board/).click();
  await expect(page.getByText("in 24 hours")).toBeVisible();
  await button(page, "Back").click();
  await clock.advance(24 * 3_600_000);
  await button(page, /leave the board/).click();
  await expect(page.getByText("You can choose a new PIN now")).toBeVisible();
});

test("the PIN is changed in Settings @honest", async ({ seed }) => {
  const page = await (await seed(everydayFamily().data)).open(ORGANIZER);
  await openFromMenu(page, "Settings");
  await button(page, /^Choose a PIN/).click();
  await enterPin(page, "24682468");
  await button(page, /^Change the PIN/).click();
  await enterPin(page, "13571357");
  await button(page, "Back").click();
  await button(page, "Family board").click();
  await button(page, "Start the board").click();
  await button(page, /leave the board/).click();
  await enterPin(page, "2468");
  await expect(page.getByText("That is not the PIN")).toBeVisible();
  await enterPin(page, "1357");
  await expectToday(page);
});
