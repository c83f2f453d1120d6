import { inboxOf } from "@family-trail/core";
import { benchFamily } from "@family-trail/core/sample";
import { expect, test, TODAY } from "./support";
import { button } from "./support/accountSteps";

test("three years of cheers are mounted only near the screen", async ({ seed }) => {
  const data = benchFamily("large", { today: TODAY, seed: 1 });
  const { organizerId } = data.family;
  expect(inboxOf(data, data.members[organizerId]).length).toBeGreaterThan(500);
  const page = await (await seed(data)).open(organizerId);
  await button(page, /^Cheers/).click();

  const rows = page.getByRole("group", { name: /cheered/ });
  await rows.nth(15).waitFor();
  const counts = [];
  const hasStoppedGrowing = async () =>
    counts.unshift(await rows.count()) && counts[0] === counts[1];
  await expect.poll(hasStoppedGrowing, { intervals: [500] }).toBe(true);
  expect(counts[0]).toBeLessThan(50);
});
