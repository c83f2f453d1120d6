import { goalsOf, shiftDay } from "@family-trail/core";
import { GOAL, GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { expect, test, TODAY } from "./support";
import {
  addTrail,
  detail,
  expectWalkerOn,
  familyWithoutGoals,
  openGoal,
  stone,
} from "./trailFamily";

const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).last().click();
const companion = (page: Page, pose: string) =>
  detail(page).getByTestId(new RegExp(`^companion-.*-${pose}$`));

/** Mia has kicked on each of the days before today. */
function practising(days: number, targetCount: number) {
  const family = new TestFamily(TODAY);
  const kick = family.addStep("Kick", { targetCount, firstDay: shiftDay(TODAY, -days) });
  for (let ago = days; ago > 0; ago--) family.tick(kick, shiftDay(TODAY, -ago));
  return { family, kick };
}

test(
  "a trail goes on past its target, to a treat, to “We did it” and beyond",
  { tag: "@keepsakes" },
  async ({ seed }) => {
    const { family } = practising(9, 8);
    family.addStep("Book the gala", { recurrence: "once", ownerId: GUARDIAN });
    const { open, read } = await seed(family.data);
    const page = await open(ORGANIZER);
    await openGoal(page, "Learn to swim");
    await expect(detail(page)).toContainText(
      "One step is with Alex, for when there is time: Book the gala",
    );

    await press(page, /^After stone 10:/);
    await press(page, "Put a treat here");
    await page.getByRole("radio", { name: "Pancake breakfast" }).click();
    await press(page, "Save treat");
    await expect(detail(page).getByTestId("treat")).toHaveText("🥞");
    await detail(page).getByRole("checkbox", { name: /^Kick/ }).press("Space");
    await expectWalkerOn(page, 10);
    await expect(companion(page, "glad")).toBeVisible();
    await expect(detail(page)).toContainText("Time for a treat: Pancake breakfast");
    await expect(page.getByTestId("goal-percent")).toHaveText("88%");

    await press(page, "Show steps and cheers");
    await expect(detail(page)).toContainText(/For the album: \w/);
    await press(page, /^We did it/);
    await expect(page.getByTestId("celebration")).toContainText(
      "10 stones, all the way to the castle",
    );
    await press(page, "Show steps and cheers");
    await page.getByRole("button", { name: /^Take back/ }).press("Enter");
    await expect(page.getByTestId("goal-percent")).toHaveText("88%");
    await expect(page.getByTestId("celebration")).toHaveCount(0);
    await press(page, /^We did it/);
    await expect(page.getByTestId("celebration")).toContainText("Mia made it!");

    await press(page, "Show steps and cheers");
    await press(page, /^Keep the habit/);
    await page.getByRole("switch", { name: "Kick" }).click();
    await press(page, "Close");
    await expect(detail(page)).toContainText("One step keeps going");
    await page.getByRole("button", { name: /^The same again/ }).dblclick();
    await expect(page.getByTestId("goal-percent")).toHaveText("0%");
    await expect.poll(async () => goalsOf(await read()).length).toBe(2);
  },
);

test(
  "a teen's map can be switched, and its long flags can be read in full",
  { tag: "@keepsakes" },
  async ({ seed }) => {
    const family = familyWithoutGoals();
    const { goalId } = addTrail(family, { title: "Run 5 km", stones: 10, done: 5, childId: TEEN });
    const title = "Run all the way round the lake without a stop, and still be able to talk";
    for (const { id: stepId, milestone } of Object.values(family.data.steps)) {
      if (milestone) family.do({ type: "step.edit", stepId, fields: { title } });
    }
    const { open, send } = await seed(family.data);
    const page = await open(TEEN, {
      viewport: { width: 320, height: 568 },
      reducedMotion: "reduce",
    });
    await expect(page.getByTestId("mini-trail")).toContainText("5 to the finish");
    await openGoal(page, "Run 5 km");
    await expect(companion(page, ".*")).toHaveCount(0);
    await expect(page.getByTestId("flag-name").first()).toHaveText(title);
    const cutOff = await page
      .getByTestId("flag-name")
      .evaluateAll(
        (names) => names.filter((name) => name.scrollHeight > name.clientHeight + 4).length,
      );
    expect(cutOff).toBe(0);
    await press(page, /^Milestone ahead/);
    await expect(page.getByRole("dialog")).toContainText(title);
    await press(page, "Close");

    await press(page, "Show steps and cheers");
    await page.getByRole("switch", { name: "Map look" }).click();
    await expect(companion(page, "standing")).toBeAttached();
    await send(GUARDIAN, { type: "goal.pause", goalId, through: TODAY });
    await expect(companion(page, "resting")).toBeAttached();
  },
);

test(
  "a pause has Undo, can be changed, and ends by itself",
  { tag: "@timetables" },
  async ({ seed, clock }) => {
    const page = await (await seed(practising(2, 30).family.data)).open(ORGANIZER);
    await openGoal(page, "Learn to swim");
    await press(page, "Show steps and cheers");
    const kick = detail(page).getByRole("checkbox", { name: /^Kick/ });
    await press(page, /^Pause this goal/);
    await press(page, /^Pause$/);
    await expect(kick).toHaveCount(0);
    await press(page, "Change the pause");
    await page.getByRole("radio", { name: "2 weeks" }).click();
    await press(page, "Save the pause");
    await expect(detail(page)).toContainText("Paused through Tuesday 16 March");
    await press(page, "Undo");
    await expect(detail(page)).toContainText("next Wed 10 Mar");
    await clock.moveTo(shiftDay(TODAY, 7), "09:00");
    await expect(kick).toBeVisible();
  },
);

test(
  "a deleted step's stones and cheers stay, and child view shows no notes",
  { tag: "@earned" },
  async ({ seed }) => {
    const { family, kick: stepId } = practising(3, 30);
    family.addStep("Paddle");
    family.do({ type: "cheer.send", stepId, date: shiftDay(TODAY, -1), toId: KID, emoji: "👏" });
    family.do({ type: "goal.edit", goalId: GOAL, fields: { notes: "She fears the deep end" } });
    const { open, send } = await seed(family.data);
    const page = await open(ORGANIZER, { prefs: { childViewMemberId: KID } });
    await page.getByTestId("mini-trail").click();
    await send(GUARDIAN, { type: "step.delete", stepId, deleted: true });
    await expect(page.getByTestId("goal-percent")).toHaveText("0%");
    await expect(stone(page, 3)).toHaveAccessibleName(/Kick, Mia, Tuesday 2 March, 1 cheer/);
    await press(page, "Show steps and cheers");
    await expect(detail(page).getByRole("button", { name: /^Kick, Mia/ })).toHaveCount(3);
    await expect(detail(page)).toContainText("Sam cheered Mia");
    await expect(detail(page)).not.toContainText(/deep end|We did it/);
  },
);
