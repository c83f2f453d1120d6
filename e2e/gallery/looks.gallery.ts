import { type Category, shiftDay, stepsOf } from "@family-trail/core";
import { busyFamily } from "@family-trail/core/sample";
import { KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { test, TODAY } from "../support";
import { button } from "../support/accountSteps";
import { addTrail, familyWithoutGoals, openGoal } from "../trailFamily";
import { shoot } from "./shoot";

/** One trail in each state that has a look of its own. */
function familyInEveryState(childId: string) {
  const family = familyWithoutGoals();
  const add = (title: string, stones: number, done: number, category: Category) =>
    addTrail(family, { title, stones, done, category, childId }).goalId;
  const treat = { title: "Pancake breakfast", picture: "🥞" };
  family.do({ type: "treat.set", goalId: add("Treat", 30, 16, "safety"), place: "2", treat });
  family.do({ type: "treat.set", goalId: add("Nearly", 10, 9, "learning"), place: "end", treat });
  family.do({ type: "goal.pause", goalId: add("Paused", 36, 23, "feelings"), through: TODAY });
  add("Landmark", 27, 20, "money");
  add("New", 24, 0, "making");
  const beyond = add("Beyond", 13, 13, "health");
  const [habit] = stepsOf(family.data, beyond);
  family.tick(habit.id, shiftDay(TODAY, -1), childId).tick(habit.id, TODAY, childId);
  return family;
}

for (const colorScheme of ["light", "dark"] as const) {
  for (const [look, childId] of Object.entries({ storybook: KID, map: TEEN })) {
    test(`the ${look} look, ${colorScheme}`, async ({ seed }) => {
      const { data } = familyInEveryState(childId);
      const page = await (await seed(data)).open(ORGANIZER, { colorScheme });
      const as = (name: string) => shoot(page, `look-${look}-${name.toLowerCase()}-${colorScheme}`);
      await page.getByTestId("mini-trail").waitFor();
      await as("today");
      await page.getByRole("tab", { name: "Goals" }).click();
      await as("cards");
      await page.getByRole("radio", { name: "Everyone's trails" }).click();
      await as("small");
      for (const { title } of Object.values(data.goals)) {
        await openGoal(page, title);
        await as(title);
        await button(page, "Back").click();
      }
    });
  }
}

for (const [width, textSize] of [
  [390, 100],
  [320, 200],
]) {
  test(`Goal detail at ${width} px and ${textSize}% text`, async ({ seed }) => {
    const { data, cast } = busyFamily({ today: TODAY });
    const page = await (
      await seed(data)
    ).open(cast.sam, { viewport: { width, height: width * 2 } });
    const browser = await page.context().newCDPSession(page);
    await browser.send("Page.setFontSizes", { fontSizes: { standard: (16 * textSize) / 100 } });
    await page.reload();
    const as = (name: string) => shoot(page, `detail-${width}-${name}`);
    await page.getByRole("tab", { name: "Goals" }).click();
    await as("1-goals");
    await page.getByTestId("goal-card").first().click();
    await as("2-trail");
    await button(page, "Show steps and cheers").click();
    await as("3-steps");
    await button(page, /^Pause this goal/).click();
    await as("4-pause");
    await button(page, "Close").click();
    await as("5-actions");
    await button(page, /^Add a treat/)
      .first()
      .click();
    await page.getByRole("radio", { name: "Film night" }).click();
    await as("6-treat");
    await button(page, "Save treat").click();
    await button(page, /^We did it/).press("Enter");
    await page.getByTestId("celebration").waitFor();
    await as("7-finished");
    await button(page, "Show steps and cheers").press("Enter");
    await as("8-next");
  });
}
