import { goalDraft, shiftDay } from "@family-trail/core";
import { demoFamily } from "@family-trail/core/sample";
import { idOf, KID, ORGANIZER } from "@family-trail/core/testing";
import type { BrowserContextOptions, Page } from "@playwright/test";
import { expect, type test, TODAY } from "./support";
import { addTrail, familyWithoutGoals, openGoal } from "./trailFamily";

type Fixtures = Parameters<Parameters<typeof test.beforeEach>[1]>[0];

interface Walker extends Pick<Fixtures, "newPhone" | "seed"> {
  options: BrowserContextOptions;
  /** Called on each screen or sheet once it shows. */
  look(page: Page, name: string): Promise<void>;
}

/** Not the fixture, since a walk that seeds a family of its own would meet the same accounts. */
async function openDemo(
  seed: Walker["seed"],
  who: "organizer" | "teen",
  options: Walker["options"],
) {
  const { data, cast } = demoFamily({ today: TODAY });
  return (await seed(data)).open(cast[who], options);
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
    await press(/^Menu/);
    await press(new RegExp(`^${name},`));
    await see(name);
  }
  return { press, see, peek, fromMenu };
}

/** Between them, these walks pass every screen of the app and its sheets. */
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
    await press("Start from an export");
    await see("Start from an export", "Start from an export");
    await press("Back");
    await page.getByLabel("Family name").fill("Made-up family");
    await page.getByLabel("Your name").fill("Robin");
    await press("Create family");
    await see("Tour", "Start with one goal");
    await press("Skip tour");
    await see("Empty Today", "Today");
    await press("Schedule", "tab");
    await see("Empty Schedule", "Schedule");
    await press("Goals", "tab");
    await see("Goals without a child", "Goals");
    await press(/^Cheers/);
    await see("Empty Cheers", "Cheers");
  },

  async "the tabs"({ seed, options, look }) {
    const page = await openDemo(seed, "organizer", options);
    const { press, see, peek } = guide(page, look);
    await see("Today");
    await peek(/choose another day$/, "Calendar");
    await press(/^Mia/, "radio");
    await see("One list", "Today");
    await press(/^Morning, /);
    // A long press, because a narrow row has no button for the choice.
    await page
      .getByRole("button", { name: /^Cheer Mia/ })
      .first()
      .hover();
    await page.mouse.down();
    await see("Cheer choice", "Cheer Mia");
    await page.mouse.up();
    await press("Close");
    await press(/^Options for/);
    await look(page, "Row menu");
    await peek(/^Hand to someone/, "Hand over");
    await peek(/^Add a step/, "Quick add");
    await press(/^Alex/, "radio");
    await peek(/^Rest days/, "Rest days");
    await peek("Menu", "Menu");
    await press("Schedule", "tab");
    await see("Schedule");
    await press("Goals", "tab");
    await see("Goals");
    await press("Everyone's trails", "radio");
    await see("Everyone's trails", "Goals");
    await press(/^Cheers/);
    await see("Cheers");
  },

  async planning({ seed, options, look }) {
    const page = await openDemo(seed, "organizer", options);
    const { press, see, peek } = guide(page, look);
    await press("Goals", "tab");
    await peek(/^Add a goal for/, "New goal");
    await press("Add a goal");
    await press(/^Choose a ready-made goal/);
    await see("Template picker", "Ready-made goals");
    await press(/^Learn to swim/);
    await see("Template preview", "Learn to swim");
    await peek(/^Change Swimming lesson/, "Template step");
    await press(/^Save goal/);
    await expect(page.getByRole("button", { name: "Edit goal" })).toBeVisible();
    await see("Goal detail", "Learn to swim");
    await press("Edit goal");
    await see("Goal editor", "Edit goal");
    await press("Add a step");
    await press("Weekly", "radio");
    await press("Add to goal");
    await see("Step editor", "New step");
    await peek(/^Picture/, "Pictures");
    await press("Add several");
    await page.getByLabel("Steps, one on each line").fill("1. Pack the bag\n2. Shower");
    await see("Several steps");
    await press("Back");
    await see("Question", "Leave without saving?");
  },

  async "a first goal"({ seed, options, look }) {
    const family = familyWithoutGoals();
    const phone = await seed(family.data);
    const page = await phone.open(ORGANIZER, options);
    const { press, see } = guide(page, look);
    await press("Goals", "tab");
    await expect(page.getByRole("button", { name: "Plan the first goal" })).toBeVisible();
    await see("Empty Goals", "Goals");
    const plan = { childId: KID, targetDate: shiftDay(TODAY, 30), notes: "Start on the grass." };
    await phone.send(ORGANIZER, goalDraft(idOf("bike"), { title: "Ride a bike", ...plan }));
    await press(/^Ride a bike,/);
    await see("Goal without steps", "No steps yet");
    await press("Show steps and cheers");
    await expect(page.getByText(/^Hoping for/)).toBeVisible();
    await look(page, "Target date");
  },

  async keepsakes({ seed, options, look }) {
    const family = familyWithoutGoals();
    addTrail(family, { title: "Tie my shoes", stones: 30, done: 17, category: "independence" });
    addTrail(family, { title: "Bake bread", stones: 5, done: 5, category: "making" });
    const { goalId } = addTrail(family, {
      title: "Save up",
      stones: 9,
      done: 2,
      category: "money",
    });
    family.do({ type: "goal.archive", goalId, archived: true });
    const page = await (await seed(family.data)).open(ORGANIZER, options);
    const { press, see, peek } = guide(page, look);
    await openGoal(page, "Tie my shoes");
    await see("Trail", "Tie my shoes");
    await peek(/^Stone 14:/, "Stone");
    await peek(/^After stone 20:/, "Landmark");
    await press("Show steps and cheers");
    await see("Steps and cheers", "Done so far");
    await peek(/^Add a treat/, "Treat");
    await peek("Pause this goal", "Pause");
    await press("Back");
    await press(/^Bake bread, finished/);
    await expect(page.getByText("Mia made it!")).toBeVisible();
    await look(page, "Celebration");
    await press("Hooray");
    await press("Back");
    await press("Archived, 1");
    await see("Finished and archived", "Finished trails");
    await press(/^Save up,/);
    await see("Archived goal", "Save up");
  },

  async "the album"({ seed, options, look }) {
    const family = familyWithoutGoals();
    addTrail(family, { title: "Bake bread", stones: 5, done: 5, category: "making" });
    addTrail(family, { title: "First books", stones: 120, done: 93, category: "learning" });
    const page = await (await seed(family.data)).open(ORGANIZER, options);
    const { press, see, peek } = guide(page, look);
    await press("Goals", "tab");
    await press("Mia's album");
    await see("Album", "Mia's album");
    await peek("Change companion and look", "Companions");
    await peek("Print a page", "Pages to print");
    await peek(/, found on /, "Keepsake");
    await press("All 10 keepsakes");
    await see("All keepsakes", "Mia's keepsakes");
  },

  async "a teenager"({ seed, options, look }) {
    const page = await openDemo(seed, "teen", options);
    const { press, see, fromMenu } = guide(page, look);
    await see("Teen's Today", "Today");
    await press("Schedule", "tab");
    await see("Teen's Schedule", "Schedule");
    await fromMenu("Settings");
  },

  async "the menu"({ seed, options, look }) {
    const page = await openDemo(seed, "organizer", options);
    const { press, see, peek, fromMenu } = guide(page, look);
    for (const name of ["Insights", "Week review"]) {
      await fromMenu(name);
      await press("Back");
    }
    await fromMenu("Family");
    await peek("Rename family", "Rename");
    await peek("Invite adult", "Code");
    await press(/^Alex.*, Parent/);
    await see("Edit member");
    await peek("Remove from family", "Removing a member");
    await press("Back");
    await press("Add child");
    await see("Member editor", "Add child");
    await press("Back");
    await press("Back");
    await fromMenu("Settings");
    await peek("What is kept, and why", "Notice");
    await peek("Delete my account", "Organizer");
    await press(/^Review/);
    await see("Review data", /data/i);
    await press("Back");
    await press("Back");
    await page.context().setOffline(true);
    await page.getByRole("checkbox").first().click();
    await expect(page.getByText(/^Offline/)).toBeVisible();
    await look(page, "Offline");
    await fromMenu("Unsent changes");
  },

  async "child view"({ seed, options, look }) {
    const page = await openDemo(seed, "organizer", options);
    const { press, see, fromMenu } = guide(page, look);
    await press(/^Mia/, "radio");
    await press(/^Child view for Mia/);
    await see("Choose a PIN", "Hand the phone to Mia");
    for (const digit of "24682468") await press(digit);
    await see("Child home", "Hello, Mia");
    await press("Our trails");
    await see("Child trails", "Our trails");
    await press("Back");
    await press("Leave child view");
    await see("Child unlock", "For grown-ups");
    for (const digit of "2468") await press(digit);
    await fromMenu("Family board");
    await page.setViewportSize({ width: 1024, height: 768 });
    await press("Start the board");
    await see("Board", "Wednesday morning");
  },
};
