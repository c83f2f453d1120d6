import { KID, ORGANIZER } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { addBusyWeek, AWKWARD_TITLE } from "./albumFamily";
import { openAlbum, printedBy } from "./albumSteps";
import { expect, test } from "./support";
import { addTrail, familyWithoutGoals } from "./trailFamily";

const tag = "@keepsakes";

test(
  "a child picks a companion, and a landmark reached elsewhere fills her album",
  { tag },
  async ({ seed }) => {
    const family = familyWithoutGoals();
    addTrail(family, { title: "Tie my shoes", stones: 5, done: 5, category: "independence" });
    const { ticksAhead } = addTrail(family, {
      title: "Swim",
      stones: 900,
      done: 809,
      category: "safety",
    });
    const phones = await seed(family.data);
    const page = await phones.open(ORGANIZER, {
      prefs: { childViewMemberId: KID },
      reducedMotion: "reduce",
    });
    const press = (name: string | RegExp) => page.getByRole("button", { name }).first().click();

    await press(/album/i);
    await expect(page.getByRole("heading", { name: "Mia's album" })).toBeVisible();
    await expect(page.getByRole("button", { name: "Print a page" })).toHaveCount(0);
    await page.context().setOffline(true);
    await press("Change companion and look");
    await page.getByRole("radio", { name: "Dragon" }).dblclick();
    await press(/^Done$/);
    await press("Say hello to Dragon");
    await expect(page.getByRole("button", { name: "Dragon is glad to see you" })).toBeVisible();
    await page.context().setOffline(false);
    await expect.poll(async () => (await phones.read()).members[KID].companion).toBe("dragon");

    await expect(
      page.getByRole("button", { name: "Next keepsake: 1 stone more on Swim" }),
    ).toBeVisible();
    await phones.send(ORGANIZER, ticksAhead[0]);
    await expect(
      page.getByRole("button", { name: "Next keepsake: 10 stones more on Swim" }),
    ).toBeVisible();
    await expect(page.getByRole("button", { name: /Tie my shoes/ })).toBeVisible();

    await press("All 82 keepsakes");
    await expect(page.getByRole("heading", { name: "Mia's keepsakes" })).toBeVisible();
    const tiles = page.getByRole("button", { name: /, found on / });
    await tiles.first().click();
    await expect(page.getByRole("dialog")).toContainText(/Found at the .+ on \d+ March 2027/);
    await press("Close");
    expect(await tiles.count()).toBeLessThan(50);
  },
);

async function expectOneSheet(paper: Page) {
  for (const format of ["A4", "Letter"]) {
    const pdf = await paper.pdf({ format });
    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g), format).toHaveLength(1);
  }
  const cutOff = await paper
    .locator("article, main, aside")
    .evaluateAll((parts) =>
      parts
        .filter(
          (part) =>
            part.scrollHeight > part.clientHeight + 1 || part.scrollWidth > part.clientWidth + 1,
        )
        .map((part) => part.tagName),
    );
  expect(cutOff).toEqual([]);
  await expect(paper.locator("img")).toHaveCount(0);
}

test(
  "each printed page is one sheet of A4 or Letter, on which titles stay text",
  { tag },
  async ({ seed }) => {
    const family = familyWithoutGoals();
    addTrail(family, { title: AWKWARD_TITLE, stones: 60, done: 60 });
    addBusyWeek(family, 30);
    const page = await (await seed(family.data)).open(ORGANIZER);
    await openAlbum(page);
    await page.getByRole("button", { name: "Print a page" }).click();

    const week = await printedBy(page, /^Next week in pictures/);
    await expect(week.getByRole("heading")).toHaveText("Mia's week");
    await expect(week.getByText(AWKWARD_TITLE)).toBeVisible();
    await expect(week.locator("footer")).toContainText("4 more steps are in the app.");
    await expectOneSheet(week);

    for (const button of [/stones to colour in$/, /to keep$/]) {
      const paper = await printedBy(page, button);
      await expect(paper.getByRole("heading")).toHaveText(AWKWARD_TITLE);
      await expectOneSheet(paper);
    }
  },
);
