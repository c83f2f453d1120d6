import { shiftDay } from "@family-trail/core";
import { GOAL, GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { expect, test, TODAY } from "./support";
import {
  addTrail,
  detail,
  expectWalkerOn,
  familyWithoutGoals,
  openGoal,
  stone,
} from "./trailFamily";

test(
  "a once step and two of four weekly ticks show 60%",
  { tag: ["@check2", "@trail"] },
  async ({ seed, clock }) => {
    const family = new TestFamily(TODAY);
    family.addStep("Buy goggles", { recurrence: "once" }, { dueDate: TODAY });
    family.addStep("Lesson", { recurrence: "weekly", weekdays: [3], targetCount: 4 });
    const page = await (await seed(family.data)).open(ORGANIZER);
    await openGoal(page, "Learn to swim");
    const lesson = detail(page).getByRole("checkbox", { name: /^Lesson/ });

    await detail(page)
      .getByRole("checkbox", { name: /^Buy goggles/ })
      .click();
    await lesson.click();
    await expect(page.getByTestId("goal-percent")).toHaveText("40%");
    await clock.moveTo(shiftDay(TODAY, 7), "09:00");
    await expect(lesson).not.toBeChecked();
    await lesson.click();

    await expect(page.getByTestId("goal-percent")).toHaveText("60%");
    await expect(page.getByTestId("stone")).toHaveCount(3);
    await expectWalkerOn(page, 3);
  },
);

test.describe("the trail", { tag: "@trail" }, () => {
  test("keeps up with quick ticks, steps back on an untick and leaves the scenery alone", async ({
    seed,
  }) => {
    const family = new TestFamily(TODAY);
    const titles = ["Kick", "Paddle", "Splash"];
    for (const title of titles) family.addStep(title, { targetCount: 3 });
    family.addStep("float", { recurrence: "once" }, { milestone: true });
    const page = await (await seed(family.data)).open(ORGANIZER);
    await openGoal(page, "Learn to swim");
    await expect(page.getByRole("button", { name: "Milestone ahead: float" })).toBeAttached();
    const landscape = page.getByTestId("scene").locator("svg").first();
    const before = await landscape.innerHTML();
    const tick = (name: string) => detail(page).getByRole("checkbox", { name }).click();

    for (const title of titles) await tick(title);
    await expectWalkerOn(page, 3);
    await expect(page.getByRole("img", { name: "3 of 10, next milestone: float" })).toBeVisible();
    await tick("Kick");
    await expectWalkerOn(page, 2);
    await expect(stone(page, 1)).toHaveAccessibleName(/Paddle, Mia, Wednesday 3 March/);
    await tick("float");
    await expect(page.getByRole("button", { name: "Milestone reached: float" })).toBeVisible();
    expect(await landscape.innerHTML()).toBe(before);
  });

  test("a stone tells its story and takes a cheer", async ({ seed }) => {
    const family = new TestFamily(TODAY);
    family.tick(family.addStep("Kick", { targetCount: 5 }), TODAY, KID, { by: GUARDIAN });
    const page = await (await seed(family.data)).open(ORGANIZER);
    await openGoal(page, "Learn to swim");
    await stone(page, 1).click();
    const sheet = page.getByRole("dialog");
    await expect(sheet).toContainText("Wednesday 3 March · ticked by Alex");
    await sheet.getByRole("button", { name: "Cheer Mia for Kick" }).click();
    await expect(sheet).toContainText("Sam cheered");
    await sheet.getByRole("button", { name: "Close" }).click();
    await expect(stone(page, 1)).toHaveAccessibleName(/1 cheer$/);
  });

  test("900 stones open at the walker, draw only what is near and follow another phone", async ({
    seed,
  }) => {
    const family = familyWithoutGoals();
    const { ticksAhead } = addTrail(family, { title: "Long way", stones: 900, done: 449 });
    const { open, send } = await seed(family.data);
    const page = await open(ORGANIZER);
    await openGoal(page, "Long way");
    await expectWalkerOn(page, 449);
    await expect(page.getByTestId("goal-percent")).toHaveText("49%");
    expect(await page.getByTestId("scene").count()).toBeLessThanOrEqual(4);

    await send(GUARDIAN, ticksAhead[0]);
    await expect(detail(page).getByRole("heading", { name: /^Reached the/ })).toBeVisible();
    await send(GUARDIAN, ...ticksAhead.slice(1, 9));
    await expectWalkerOn(page, 458);

    const overview = page.getByRole("slider", { name: "The whole trail" });
    await overview.click({ position: { x: 1, y: 22 } });
    await expect(stone(page, 10)).toBeInViewport();
    await expect(stone(page, 458)).toHaveCount(0);
    await overview.press("ArrowRight");
    await expect(overview).toHaveAttribute("aria-valuetext", "Stones 11 to 20 of 900");
    await page.getByRole("button", { name: "Back to Mia" }).click();
    await expectWalkerOn(page, 458);
  });

  test("five stones fit the smallest phone, and each finish is celebrated once", async ({
    seed,
  }) => {
    const family = familyWithoutGoals();
    addTrail(family, { title: "Short way", stones: 5, done: 4 });
    const page = await (
      await seed(family.data)
    ).open(ORGANIZER, { viewport: { width: 320, height: 568 }, reducedMotion: "reduce" });
    await openGoal(page, "Short way");
    expect(
      await page.getByTestId("trail").evaluate((view) => view.scrollHeight - view.clientHeight),
    ).toBeLessThanOrEqual(1);
    const last = detail(page).getByRole("checkbox", { name: /^First try/ });

    await last.click();
    await expect(page.getByTestId("celebration")).toContainText("Mia made it!");
    await expectWalkerOn(page, 5);
    await last.click();
    await expect(page.getByTestId("celebration")).toHaveCount(0);
    await last.click();
    await expect(page.getByTestId("goal-percent")).toHaveText("100%");
    await expect(page.getByTestId("celebration")).toContainText("Mia made it!");

    await page.getByRole("button", { name: "Back", exact: true }).click();
    await expect(page.getByTestId("goal-card")).toHaveCount(0);
    await page.getByRole("button", { name: "Short way, finished by Mia" }).click();
    await expectWalkerOn(page, 5);
    await page.clock.runFor(2000);
    await expect(page.getByTestId("celebration")).toHaveCount(0);
  });

  test("a deletion that finishes a goal keeps its stones and is not celebrated", async ({
    seed,
  }) => {
    const family = new TestFamily(TODAY);
    family.tick(family.addStep("Goggles", { recurrence: "once" }));
    const stepId = family.addStep("Lesson");
    const { open, send } = await seed(family.data);
    const page = await open(ORGANIZER);
    await openGoal(page, "Learn to swim");
    await send(GUARDIAN, { type: "step.delete", stepId, deleted: true });
    await expect(page.getByTestId("goal-percent")).toHaveText("100%");
    await expectWalkerOn(page, 1);
    await page.clock.runFor(2000);
    await expect(page.getByTestId("celebration")).toHaveCount(0);

    await send(GUARDIAN, { type: "goal.delete", goalId: GOAL, deleted: true });
    await expect(page.getByText("This goal is no longer here")).toBeVisible();
  });

  test("a teenager sees a sibling's trail and no edit controls", async ({ seed }) => {
    const family = new TestFamily(TODAY);
    family.addStep("Kick");
    const page = await (await seed(family.data)).open(TEEN);
    await page.getByRole("tab", { name: "Goals" }).click();
    await page.getByRole("radio", { name: "Everyone's trails" }).click();
    await expect(page.getByRole("button", { name: /^Add a goal/ })).toHaveCount(0);
    await openGoal(page, "Learn to swim");
    await expect(detail(page).getByRole("checkbox", { name: /^Kick/ })).toBeDisabled();
    await expect(page.getByRole("button", { name: /Edit goal|Add a step/ })).toHaveCount(0);
  });
});
