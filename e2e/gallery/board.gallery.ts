import { GUARDIAN, KID, ORGANIZER } from "@family-trail/core/testing";
import { awkwardFamily, column, giveVoices, kitchenFamily, ON_BOARD, TABLET } from "../boardFamily";
import { choice, row } from "../dailySteps";
import { test, TODAY } from "../support";
import { button } from "../support/accountSteps";
import { shoot } from "./shoot";

test.use({ startsAt: new Date(`${TODAY}T18:05`) });

const VOICES = [{ name: "Own", localService: true }];

const SCREENS = {
  "tablet-wide": TABLET,
  "tablet-upright": { width: TABLET.height, height: TABLET.width },
  "phone-wide": { width: 844, height: 390 },
  "phone-upright": { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

for (const colorScheme of ["light", "dark"] as const) {
  test(`the family board, ${colorScheme}`, async ({ seed, clock }) => {
    const family = await seed(kitchenFamily().data);
    const page = await family.open(ORGANIZER, { colorScheme, prefs: ON_BOARD });
    const as = (name: string) => shoot(page, `board-${name}-${colorScheme}`);
    await giveVoices(page, VOICES);
    for (const [name, viewport] of Object.entries(SCREENS)) {
      await page.setViewportSize(viewport);
      await as(name);
    }
    await page.setViewportSize(TABLET);
    for (const title of ["Feed the dog", "Read"]) await row(page, title).click();
    await choice(column(page, "Mia"), "One at a time").click();
    await choice(column(page, "Leo"), "Cheer").click();
    await choice(column(page, "Noor"), "One at a time").click();
    await as("views");
    await clock.moveTo(TODAY, "21:30");
    await as("night");
  });

  test(`child view and its lock, ${colorScheme}`, async ({ seed }) => {
    const family = await seed(kitchenFamily().data);
    const page = await family.open(ORGANIZER, { colorScheme, prefs: { childViewMemberId: KID } });
    const as = (name: string, on = page) => shoot(on, `child-${name}-${colorScheme}`);
    await giveVoices(page, VOICES);
    await as("steps");
    await choice(page, "One at a time").click();
    await as("one-at-a-time");
    for (const name of ["Leave child view", "Forgot the PIN?", "Ask to unlock"]) {
      await button(page, name).click();
    }
    await as("forgot-pin");
    const adult = await family.open(GUARDIAN, { colorScheme });
    await button(adult, "Approve").waitFor();
    await as("unlock-request", adult);
    await button(adult, /^Decide later/).click();
    await button(adult, "Family board").click();
    await as("board-setup", adult);
  });
}

test("the family board with long titles, at 200% text", async ({ seed }) => {
  const page = await (await seed(awkwardFamily().data)).open(ORGANIZER, { prefs: ON_BOARD });
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  await giveVoices(page, VOICES);
  for (const name of ["tablet-wide", "small"]) {
    await page.setViewportSize(SCREENS[name]);
    await shoot(page, `board-${name}-large-text`);
  }
});
