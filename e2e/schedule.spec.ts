import { busyFamily } from "@family-trail/core/sample";
import { TEEN, TestFamily } from "@family-trail/core/testing";
import { expect, test, TODAY } from "./support";
import { button } from "./support/accountSteps";

test("Schedule shows a busy family's week as it falls, in two screens @timetables", async ({
  seed,
}) => {
  const { data, cast } = busyFamily({ today: TODAY });
  const page = await (await seed(data)).open(cast.sam);
  await page.getByRole("tab", { name: "Schedule" }).click();
  const grid = page.getByTestId("schedule-grid");
  const cell = (member, words) =>
    grid.getByRole("group", { name: member, exact: true }).getByRole("button", { name: words });

  await expect(cell("Mia", "Tuesday 2 March, Swimming lesson, moved")).toBeVisible();
  await expect(cell("Leo", "Friday 5 March, Lay the table, resting")).toBeVisible();
  await expect(cell("Mia", "Friday 5 March, Lay the table, planned")).toBeVisible();
  await expect(grid.getByText("at the other home Fri – Sun")).toBeVisible();
  await expect(grid.getByRole("heading")).toHaveText(["Mia", "Leo", "Ava", "Sam", "Alex"]);
  const height = await grid.evaluate(
    (list) => list.getBoundingClientRect().top + list.scrollHeight,
  );
  expect(height).toBeLessThanOrEqual(2 * 844);

  await button(page, "Morning, 6 steps").click();
  await expect(cell("Mia", "Wednesday 3 March, Shoes on, done")).toBeVisible();
  await button(page, "Later week").click();
  await expect(page.getByText("8 – 14 March")).toBeVisible();
  await cell("Mia", "Tuesday 9 March, Swimming lesson, planned").click();
  await expect(page.getByLabel("Step title")).toHaveValue("Swimming lesson");
});

test("a teen sees the family's routine and no edit controls @check12", async ({ seed }) => {
  const plan = new TestFamily("2027-03-01");
  plan.addStep("Swim", { recurrence: "weekly", weekdays: [1, 7] });
  plan.addStep("Run", { ownerId: TEEN });
  const page = await (await seed(plan.data)).open(TEEN, { viewport: { width: 320, height: 568 } });
  await page.getByRole("tab", { name: "Schedule" }).click();

  const cells = page.getByRole("group", { name: "Swim, planned" });
  await expect(cells).toHaveCount(2);
  await expect(cells.last()).toBeInViewport({ ratio: 1 });
  await cells.last().click();
  await page.getByRole("group", { name: "Run, every day" }).click();
  const names = (buttons) => buttons.map((each) => each.ariaLabel);
  expect(await page.getByRole("button").evaluateAll(names)).toEqual([
    "Cheers",
    "Menu",
    "Earlier week",
    "Later week",
  ]);
  await expect(page.getByLabel("Step title")).toBeHidden();
});
