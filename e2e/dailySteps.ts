import { GOAL, idOf, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import type { Locator, Page } from "@playwright/test";
import { TODAY } from "./support";
import { button } from "./support/accountSteps";

const startingWith = (words: string) => new RegExp(`^${words}`);

export const row = (page: Page, title: string) =>
  page.getByRole("checkbox", { name: startingWith(title) });

/** A member of the switcher, or a day of the strip or calendar. */
export const choice = (page: Page, name: string) =>
  page.getByRole("radio", { name: startingWith(name) });

export const heading = (page: Page, name: string) =>
  page.getByRole("heading", { name, exact: true });

export async function fromMenu(page: Page, title: string, entry: string) {
  await button(page, `Options for ${title}`).click();
  await button(page, startingWith(entry)).click();
}

export async function goToDay(page: Page, day: string) {
  await button(page, /choose another day/).click();
  await page
    .getByRole("dialog")
    .getByRole("radio", { name: startingWith(day) })
    .click();
}

/** Where each is on the screen, and how large. */
export const boxesOf = (all: Locator) =>
  all.evaluateAll((parts) => parts.map((part) => part.getBoundingClientRect().toJSON()));

export const TEETH = idOf("Brushteeth");

/** Made up. Mia has two steps a day since Monday; Leo and Sam have one each. */
export function everydayFamily(today = TODAY, since = "2027-03-01") {
  const family = new TestFamily(since);
  family.addStep("Brush teeth", { targetCount: 8 }, { timeOfDay: "07:30", picture: "🪥" });
  family.addStep("Read together", {}, { timeOfDay: "19:15", picture: "📖", milestone: true });
  family.addStep("Walk the dog", { ownerId: TEEN });
  family.addStep("Pack lunch", { ownerId: ORGANIZER });
  family.today = today;
  return family.do({ type: "goal.edit", goalId: GOAL, fields: { title: "Calm days" } });
}
