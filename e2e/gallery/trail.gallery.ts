import { CATEGORIES } from "@family-trail/core";
import { ORGANIZER } from "@family-trail/core/testing";
import { test } from "../support";
import { addTrail, familyWithoutGoals, openGoal } from "../trailFamily";
import { shoot } from "./shoot";

const SCENERIES = [...CATEGORIES, null];
const SIZES = [1, 5, 30, 900];
const STAGES = { start: 0, midway: 0.55, finished: 1 };

for (const colorScheme of ["light", "dark"] as const) {
  const trails = [
    ...SIZES.flatMap((stones, row) =>
      Object.entries(STAGES).flatMap(([stage, share], column) =>
        // A single stone has no midway.
        stones === 1 && stage === "midway"
          ? []
          : {
              name: `size-${stones}-${stage}`,
              stones,
              done: Math.round(stones * share),
              category: SCENERIES[(row * 3 + column) % SCENERIES.length],
            },
      ),
    ),
    ...SCENERIES.map((category) => ({
      name: `scenery-${category ?? "scratch"}`,
      stones: 10,
      done: 6,
      category,
    })),
  ];

  for (const { name, ...trail } of trails) {
    test(`${name}, ${colorScheme}`, async ({ seed }) => {
      const family = familyWithoutGoals();
      addTrail(family, { ...trail, title: "A made-up goal" });
      const page = await (await seed(family.data)).open(ORGANIZER, { colorScheme });
      await openGoal(page, "A made-up goal");
      await shoot(page, `${name}-${colorScheme}`);
    });
  }

  const screens = {
    phone: { width: 390, height: 844 },
    small: { width: 320, height: 568 },
    tablet: { width: 1024, height: 768 },
  };
  for (const [device, viewport] of Object.entries(screens)) {
    test(`screens on a ${device}, ${colorScheme}`, async ({ demo }) => {
      const page = await demo.open(demo.cast.organizer, { colorScheme, viewport });
      const as = (screen: string) => shoot(page, `${device}-${screen}-${colorScheme}`);
      await page.getByRole("tab", { name: "Goals" }).click();
      await as("goals");
      await page.getByTestId("goal-card").first().click();
      await as("detail");
      await page.getByTestId("stone").last().click();
      await as("stone");
      await page.getByRole("button", { name: "Close" }).click();
      await page.getByRole("button", { name: "Show steps and cheers" }).click();
      await as("steps");
      await page.getByRole("button", { name: "Back", exact: true }).click();
      await page.getByRole("radio", { name: "Everyone's trails" }).click();
      await as("trails");
    });
  }
}
