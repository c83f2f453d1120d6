import type { BrowserContextOptions, Page } from "@playwright/test";
import { expect, type test } from "./support";

type Fixtures = Parameters<Parameters<typeof test.beforeEach>[1]>[0];

interface Walker extends Pick<Fixtures, "demo" | "newPhone"> {
  options: BrowserContextOptions;
  /** Called on each screen or sheet once it shows. */
  look(page: Page, name: string): Promise<void>;
}

function guide(page: Page, look: Walker["look"]) {
  const press = (name: string | RegExp, role: "button" | "tab" | "radio" = "button") =>
    page.getByRole(role, { name, exact: true }).first().click();
  async function see(name: string, heading: string | RegExp = name) {
    await expect(page.getByRole("heading", { name: heading }).first()).toBeVisible();
    await look(page, name);
  }
  async function peek(opener: string | RegExp, name: string) {
    await press(opener);
    await expect(page.getByRole("dialog")).toBeVisible();
    await look(page, name);
    await press("Close");
  }
  async function fromMenu(name: string) {
    await press("Menu");
    await press(new RegExp(`^${name},`));
    await see(name);
  }
  return { press, see, peek, fromMenu };
}

/** Between them, these walks pass every screen of the app and its main sheets. */
export const WALKS: Record<string, (walker: Walker) => Promise<void>> = {
  async "first open"({ newPhone, options, look }) {
    const page = await newPhone({ ...options, prefs: { tourDone: false } });
    const { press, see } = guide(page, look);
    await see("Welcome", "Family Trail");
    await press("Join with a code");
    await see("Sign in");
    await press("Continue with Google");
    await page.getByLabel("Sign-in name").fill("Robin");
    await see("Local sign-in");
    await press("Continue");
    await see("Code entry", "Join with a code");
    await press("Start a family instead");
    await see("Consent", "Your consent");
    await press("Not now");
    await see("Family setup", "Set up your family");
    await page.getByLabel("Family name").fill("Made-up family");
    await page.getByLabel("Your name").fill("Robin");
    await press("Create family");
    await see("Tour", "Everyone has their own list");
    await press("Skip tour");
    await see("Empty Today", "Today");
  },

  async "the tabs"({ demo, options, look }) {
    const page = await demo.open(demo.cast.organizer, options);
    const { press, see, peek } = guide(page, look);
    await see("Today");
    await peek(/^Options for/, "Row menu");
    await peek(/^Add a step/, "Quick add");
    await press(/^Alex/, "radio");
    await peek(/^Rest days/, "Rest days");
    await peek("Menu", "Menu");
    await press("Schedule", "tab");
    await see("Schedule");
    await press("Goals", "tab");
    await see("Goals");
    await press(/^Cheers/);
    await see("Cheers");
  },

  async planning({ demo, options, look }) {
    const page = await demo.open(demo.cast.organizer, options);
    const { press, see, peek } = guide(page, look);
    await press("Goals", "tab");
    await press("Add a goal");
    await press(/^Choose a ready-made goal/);
    await see("Template picker", "Ready-made goals");
    await press(/^Learn to swim/);
    await see("Template preview", "Learn to swim");
    await press(/^Save goal/);
    await expect(page.getByRole("button", { name: "Edit goal" })).toBeVisible();
    await see("Goal detail", "Learn to swim");
    await press("Edit goal");
    await see("Goal editor", "Edit goal");
    await press("Add a step");
    await press("Weekly", "radio");
    await press("Save step");
    await see("Step editor", "New step");
    await peek(/^Picture/, "Pictures");
    await press("Back");
    await see("Question", "Leave without saving?");
  },

  async "the menu"({ demo, options, look }) {
    const page = await demo.open(demo.cast.organizer, options);
    const { press, see, fromMenu } = guide(page, look);
    for (const name of ["Insights", "Week review"]) {
      await fromMenu(name);
      await press("Back");
    }
    await fromMenu("Family");
    await press("Add child");
    await see("Member editor", "Add child");
    await press("Back");
    await press("Back");
    await fromMenu("Settings");
    await press(/^Review/);
    await see("Review data", /data/i);
    await press("Back");
    await press("Back");
    await page.context().setOffline(true);
    await page.getByRole("checkbox").first().click();
    await fromMenu("Unsent changes");
  },

  async "child view"({ demo, options, look }) {
    const page = await demo.open(demo.cast.organizer, options);
    const { press, see } = guide(page, look);
    await press("Child view for Mia");
    await see("Choose a PIN", "Hand the phone to Mia");
    for (const digit of "24682468") await press(digit);
    await see("Child home", "Hello, Mia!");
    await press("Our trails");
    await see("Child trails", "Our trails");
    await press("Back");
    await press("Leave child view");
    await see("Child unlock", "For grown-ups");
  },
};
