import { GUARDIAN, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { choice, fromMenu, row } from "./dailySteps";
import { expect, test, TODAY } from "./support";
import { button, openFromMenu } from "./support/accountSteps";

const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

test("illness, a moved lesson, a hand-over and an offline day still finish the trail", async ({
  seed,
  clock,
}) => {
  const plan = new TestFamily(TODAY);
  const onWednesday = { recurrence: "weekly", weekdays: [3], targetCount: 1 } as const;
  plan.addStep("Blow bubbles", { targetCount: 2 });
  plan.addStep("Lesson", onWednesday);
  plan.addStep("Dry towels", { ...onWednesday, weekdays: [5], ownerId: ORGANIZER });
  plan.addStep("Race Mia", { ...onWednesday, weekdays: [6], ownerId: TEEN });
  plan.addStep("Buy goggles", { recurrence: "once", ownerId: GUARDIAN }, { dueDate: TODAY });
  const family = await seed(plan.data);
  const sam = await family.open(ORGANIZER);
  const alex = await family.open(GUARDIAN);
  const leo = await family.open(TEEN);
  async function wakeOn(day: number) {
    await clock.moveTo(`2027-03-0${day}`);
    for (const page of [sam, alex, leo])
      await expect(button(page, new RegExp(` ${day} March.*choose another day`))).toBeVisible();
  }

  await test.step("Wednesday: Mia is ill, so the lesson moves to Friday", async () => {
    await choice(sam, "Mia").click();
    await fromMenu(sam, "Lesson", "Move");
    await button(sam, "Fri 5 Mar").click();
    await button(sam, /^Rest days/).click();
    await button(sam, "Add rest days").click();
    await expect(alex.getByText("Resting", { exact: true })).toBeVisible();
  });

  await test.step("Thursday and Friday: Mia is better, and Alex does Sam's step", async () => {
    await wakeOn(4);
    await row(sam, "Blow bubbles").click();
    await wakeOn(5);
    for (const title of ["Blow bubbles", "Lesson"]) await row(sam, title).click();
    await choice(sam, "Sam").click();
    await fromMenu(sam, "Dry towels", "Hand to someone");
    await sam.getByRole("dialog").getByRole("radio", { name: "Alex" }).click();
    await button(sam, "Just this day").click();
    await choice(alex, "Alex").click();
    for (const title of ["Dry towels", "Buy goggles"]) await row(alex, title).click();
    await expect(leo.getByTestId("mini-trail")).toHaveAccessibleName(/5 of 6/);
  });

  await test.step("Saturday: Leo lays the last stone offline", async () => {
    await leo.context().setOffline(true);
    await wakeOn(6);
    await row(leo, "Race Mia").click();
    await wakeOn(8);
    await leo.context().setOffline(false);
    await openTab(sam, "Goals");
    await button(sam, /^Learn to swim, finished by Mia/).click();
    await expect(sam.getByTestId("goal-percent")).toHaveText("100%");
  });

  await test.step("Monday: each day went to whoever did it", async () => {
    await button(alex, "Add a step").click();
    await expect(alex.getByText("This trail is finished.")).toBeVisible();
    await button(alex, "Close").click();
    await openFromMenu(alex, "Insights");
    for (const streak of ["Mia: 2", "Leo: 1", "Sam: 0", "Alex: 2"])
      await expect(alex.getByLabel(`${streak} day streak`)).toBeVisible();
    await openFromMenu(leo, "Week review");
    await expect(leo.getByText(/^(\d steps? done|A quiet week)$/)).toHaveText([
      "3 steps done",
      "1 step done",
      "A quiet week",
      "2 steps done",
    ]);
  });
});
