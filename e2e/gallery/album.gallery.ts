import { busyFamily } from "@family-trail/core/sample";
import { idOf, KID, ORGANIZER } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { addBusyWeek, AWKWARD_TITLE } from "../albumFamily";
import { openAlbum, printedBy } from "../albumSteps";
import { test, TODAY } from "../support";
import { addTrail, familyWithoutGoals } from "../trailFamily";
import { galleryFile, SCREENS, setTextSize, shoot } from "./shoot";

function familyWithTrails() {
  const family = familyWithoutGoals();
  family.do({ type: "member.style", memberId: KID, fields: { companion: "fox" } });
  addTrail(family, { title: "Tie my shoes", stones: 26, done: 26, category: "independence" });
  addTrail(family, { title: "First books", stones: 400, done: 123, category: "learning" });
  addTrail(family, { title: "Grow beans", stones: 8, done: 1, category: "responsibility" });
  addTrail(family, { title: "Save up", stones: 20, done: 3, category: "money" });
  const { goalId } = addTrail(family, {
    title: "Learn to swim",
    stones: 30,
    done: 6,
    category: "safety",
  });
  return family.do({
    type: "treat.set",
    goalId,
    place: "2",
    treat: { title: "Pancake breakfast", picture: "🥞" },
  });
}

const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();

for (const colorScheme of ["light", "dark"] as const) {
  for (const [device, viewport] of Object.entries(SCREENS)) {
    test(`the album on a ${device}, ${colorScheme}`, async ({ seed }) => {
      const page = await (
        await seed(familyWithTrails().data)
      ).open(ORGANIZER, { colorScheme, viewport });
      const as = (screen: string) => shoot(page, `${device}-${screen}-${colorScheme}`);
      await openAlbum(page);
      await as("album");
      await page.getByRole("button", { name: /Tie my shoes/ }).scrollIntoViewIfNeeded();
      await as("album-finished");
      await press(page, /^All \d+ keepsakes/);
      await as("album-all");
      await press(page, /, found on /);
      await as("album-keepsake");
      await press(page, "Close");
      await press(page, "Back");
      await press(page, "Change companion and look");
      await as("album-companions");
      await page.getByRole("switch").click();
      await as("album-look");
      await press(page, "Done");
      await as("album-map");
    });
  }
}

test("the album at 200% text", async ({ seed }) => {
  const { data, cast } = busyFamily({ today: TODAY });
  const page = await (await seed(data)).open(cast.sam, { viewport: { width: 320, height: 800 } });
  await setTextSize(page, 200);
  await openAlbum(page);
  await shoot(page, "album-large-text");
  await press(page, "Print a page");
  await shoot(page, "album-large-text-pages");
  await press(page, "Close");
  await press(page, "Change companion and look");
  await shoot(page, "album-large-text-companions");
});

test("an empty album on a rest day", async ({ seed }) => {
  const fields = { memberId: KID, from: TODAY, to: TODAY, cancelled: false };
  const family = familyWithoutGoals().do({ type: "rest.set", restId: idOf("rest"), fields });
  addTrail(family, { title: "Learn to swim", stones: 8, done: 0, category: "safety" });
  const page = await (await seed(family.data)).open(ORGANIZER, { viewport: SCREENS.tablet });
  await openAlbum(page);
  await shoot(page, "album-empty");
});

async function print(page: Page, pages: Record<string, RegExp>) {
  await openAlbum(page);
  await press(page, "Print a page");
  for (const [name, button] of Object.entries(pages)) {
    const paper = await printedBy(page, button);
    await paper.pdf({ format: "A4", path: galleryFile(`print-${name}.pdf`) });
    await paper.addStyleTag({ content: "html { filter: grayscale(1) }" });
    await shoot(paper, `print-${name}-grey`);
  }
}

test("printed trails", async ({ seed }) => {
  await print(await (await seed(familyWithTrails().data)).open(ORGANIZER), {
    "trail-8": /^Grow beans, The trail/,
    "trail-20": /^Save up, The trail/,
    "trail-30": /^Learn to swim, The trail/,
    "trail-400": /^First books, The trail/,
    finished: /to keep$/,
  });
});

test("printed maps", async ({ seed }) => {
  const family = familyWithTrails().do({
    type: "member.style",
    memberId: KID,
    fields: { look: "map" },
  });
  await print(await (await seed(family.data)).open(ORGANIZER), {
    "map-30": /^Learn to swim, The trail/,
    "map-finished": /to keep$/,
  });
});

test("a printed week", async ({ demo }) => {
  await print(await demo.open(demo.cast.organizer), { week: /^This week in/ });
});

test("crowded printed pages", async ({ seed }) => {
  const family = familyWithoutGoals();
  addTrail(family, { title: AWKWARD_TITLE, stones: 60, done: 60, category: "safety" });
  addBusyWeek(family, 30);
  await print(await (await seed(family.data)).open(ORGANIZER), {
    "crowded-week": /^Next week in/,
    "crowded-trail": /stones to colour in$/,
    "crowded-finished": /to keep$/,
  });
});
