import type { Page } from "@playwright/test";
import { choice, row } from "./dailySteps";
import { expect, test } from "./support";
import {
  button,
  expectToday,
  giveLocalName,
  setUpFamily,
  signConsent,
  signInLocally,
  textbox,
} from "./support/accountSteps";

async function writeStep(page: Page, title: string, owner: string) {
  await button(page, "Add a step").click();
  await textbox(page, "Step title").fill(title);
  await page.getByRole("radio", { name: owner, exact: true }).click();
  await page.getByRole("radio", { name: "Once", exact: true }).click();
  await button(page, "Add to goal").click();
}

const trail = (page: Page) => page.getByTestId("mini-trail");

test("a new user plans a goal, ticks a step and sees the trail move on a second phone", async ({
  newPhone,
  server,
}) => {
  const first = await newPhone();
  await signInLocally(first, "Sam");
  await signConsent(first);
  await giveLocalName(first, "Sam");
  await setUpFamily(first, "Mia");

  await button(first, "Write your own").click();
  await textbox(first, "Goal title").fill("Learn to swim");
  await writeStep(first, "Blow bubbles", "Mia");
  await writeStep(first, "Book the lessons", "Sam");
  await button(first, "Save goal").click();
  await expect(first.getByTestId("goal-detail")).toBeVisible();
  await button(first, "Back").click();

  await choice(first, "Sam").click();
  await expect(first.getByRole("checkbox")).toHaveAccessibleName(/^Book the lessons/);
  await choice(first, "Mia").click();
  await expect(first.getByRole("checkbox")).toHaveAccessibleName(/^Blow bubbles/);

  const second = await newPhone();
  await signInLocally(second, "Sam");
  await expect(trail(second)).toHaveAccessibleName(/0 of 2/);

  await row(first, "Blow bubbles").click();
  for (const phone of [first, second]) {
    await expect(row(phone, "Blow bubbles")).toBeChecked();
    await expect(trail(phone)).toHaveAccessibleName(/1 of 2/);
  }

  // The first browser starts again from its own disk; a third has only the server's.
  await server.restart();
  const reopened = await first.context().newPage();
  await first.close();
  await reopened.goto(server.url);
  const third = await newPhone();
  await signInLocally(third, "Sam");
  await expect(choice(reopened, "Mia")).toBeChecked();
  await choice(reopened, "Everyone").click();
  for (const phone of [reopened, third]) {
    await expectToday(phone);
    await expect(row(phone, "Blow bubbles")).toBeChecked();
    await expect(row(phone, "Book the lessons")).not.toBeChecked();
    await expect(trail(phone)).toHaveAccessibleName(/1 of 2/);
  }
});
