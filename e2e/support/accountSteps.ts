import { expect, type Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const textbox = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });

export const expectWelcome = (page: Page) => expect(button(page, "Start a family")).toBeVisible();

export const expectToday = (page: Page) =>
  expect(page.getByRole("tab", { name: "Today" })).toBeVisible();

export async function openFromMenu(page: Page, screen: "Family" | "Settings") {
  await button(page, /^Menu/).click();
  await button(page, new RegExp(`^${screen},`)).click();
}

/** Answers the local provider's sheet. */
export async function giveLocalName(page: Page, name: string) {
  await textbox(page, "Sign-in name").fill(name);
  await button(page, "Continue").click();
}

/** From Welcome, through the local provider. */
export async function signInLocally(page: Page, name: string, door = "Start a family") {
  await button(page, door).click();
  await button(page, "Continue with Google").click();
  await giveLocalName(page, name);
}

/** Fills in the Consent screen, up to the second sign-in. */
export async function signConsent(page: Page) {
  await page.getByRole("checkbox", { name: /I agree/ }).click();
  await textbox(page, "Your full name").fill("Sam Rivera");
  await button(page, "Confirm and agree").click();
}

export async function setUpFamily(page: Page, childName?: string) {
  await textbox(page, "Family name").fill("The Riveras");
  await textbox(page, "Your name").fill("Sam");
  if (childName) await textbox(page, "Child's name").fill(childName);
  await button(page, "Create family").click();
  await expectToday(page);
}
