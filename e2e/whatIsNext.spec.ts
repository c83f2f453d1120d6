import AxeBuilder from "@axe-core/playwright";
import { allTicks, dayList, momentOf, restOn, streakOf } from "@family-trail/core";
import { busyFamily } from "@family-trail/core/sample";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import type { Locator, Page } from "@playwright/test";
import { boxesOf, choice, everydayFamily, fromMenu, goToDay, heading, row } from "./dailySteps";
import { expect, test, TODAY } from "./support";
import { button } from "./support/accountSteps";

test.use({ startsAt: momentOf(TODAY, "18:00") });

const toast = (page: Page) => page.getByRole("alert");

/** How many of these a finger reaches without scrolling. */
const reachable = (all: Locator) =>
  all.evaluateAll(
    (parts) =>
      parts.filter((part) => {
        const { left, top, bottom } = part.getBoundingClientRect();
        return [top + 8, bottom - 8].every((y) =>
          part.contains(document.elementFromPoint(left + 30, y)),
        );
      }).length,
  );

test("the evening opens on what is next, and stays still", { tag: "@board" }, async ({ seed }) => {
  const { data, cast } = busyFamily({ today: TODAY });
  const family = await seed(data);
  const table = Object.values(data.steps).find(({ title }) => title === "Lay the table");
  await family.send(cast.sam, {
    type: "occurrence.hand",
    stepId: table.id,
    date: TODAY,
    toId: cast.mia,
  });
  const page = await family.open(cast.sam);
  const open = page.getByRole("checkbox", { checked: false });

  await expect(button(page, "Sam's list, Nothing planned")).toBeVisible();
  expect(await reachable(page.getByTestId("person-heading"))).toBe(5);
  expect(await reachable(open)).toBe(5);
  await expect(button(page, "Mia's list, 6 left")).toContainText("🏊 🍽️ 🧸 🛁 🪥 📖");

  await button(page, /^Mia's list/).click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(new RegExp(`shownMemberId\\W+${cast.mia}`));
  await page.reload();
  await expect(choice(page, "Mia")).toBeChecked();
  await expect(button(page, "Morning, 6 done")).toHaveAttribute("aria-expanded", "false");
  expect(await reachable(open)).toBe(7);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual([]);

  const trail = page.getByTestId("mini-trail");
  const before = await trail.getAttribute("aria-label");
  const places = await boxesOf(page.getByTestId("step-row"));
  await row(page, "Tidy up toys").tap();
  await expect(trail).not.toHaveAttribute("aria-label", before);
  await expect(trail).toBeInViewport({ ratio: 1 });

  await button(page, "All done, Evening").dblclick();
  await expect(toast(page)).toContainText("5 steps ticked");
  await expect(open).toHaveAccessibleName(/^Piano.*2 of 3 this week/);
  await expect(page.getByText("All done for today")).toBeVisible();
  expect(await boxesOf(page.getByTestId("step-row"))).toEqual(places);
  await button(page, "Undo").click();
  await expect(open).toHaveCount(6);
  await expect(row(page, "Tidy up toys")).toBeChecked();
});

test(
  "a forgotten day is ticked at once, and today comes back",
  { tag: "@board" },
  async ({ seed, clock }) => {
    const plan = everydayFamily();
    for (let n = 1; n <= 9; n++)
      plan.addStep(`Early ${n} x`, { firstDay: TODAY }, { timeOfDay: "07:00" });
    const family = await seed(plan.data);
    const page = await family.open(ORGANIZER, { prefs: { shownMemberId: KID } });
    await expect.poll(() => reachable(row(page, "Read together"))).toBe(1);

    await goToDay(page, "Tuesday 2 March");
    await button(page, /^All done that day/).click();
    await expect(toast(page)).toContainText("2 steps ticked");
    expect(await reachable(button(page, "Back to today"))).toBe(1);

    await clock.advance(10 * 60_000);
    await expect(heading(page, "Today")).toBeVisible();

    await clock.moveTo(TODAY, "23:58");
    await goToDay(page, "Monday 1 March");
    await expect(heading(page, "Monday")).toBeVisible();
    await clock.moveTo("2027-03-04", "00:00");
    await expect(heading(page, "Today")).toBeVisible();
    await row(page, "Early 1").click();
    await expect
      .poll(async () =>
        allTicks(await family.read())
          .map(({ date }) => date)
          .sort(),
      )
      .toEqual(["2027-03-02", "2027-03-02", "2027-03-04"]);
  },
);

test("a lesson moves, and a child has two homes", { tag: "@timetables" }, async ({ seed }) => {
  const plan = new TestFamily(TODAY);
  plan.addStep("Lesson", { recurrence: "weekly", weekdays: [3] });
  plan.addStep("Dishes", { turns: [KID, TEEN] });
  plan.addStep("Pack the bag", { ownerId: ORGANIZER });
  const family = await seed(plan.data);
  const page = await family.open(ORGANIZER);
  const teen = await family.open(TEEN);
  await expect(row(page, "Dishes")).toContainText("Leo's turn tomorrow");

  await page.context().setOffline(true);
  await fromMenu(page, "Lesson", "Move");
  await button(page, "Tomorrow").click();
  await expect(toast(page)).toContainText("On Mia's list for tomorrow: Lesson");
  await goToDay(page, "Thursday 4 March");
  await expect(row(page, "Lesson")).toContainText("moved from Wednesday");
  expect(await reachable(button(page, "Back to today"))).toBe(1);
  await button(page, "Back to today").click();
  await button(page, "Put back Lesson").press("Enter");

  await fromMenu(page, "Lesson", "Rest days for Mia");
  await page.getByRole("switch", { name: "Repeat" }).click();
  await page.getByRole("switch", { name: "Take the adults' steps along" }).click();
  await button(page, "at the other home").click();
  await button(page, "Add rest days").click();
  await expect(button(page, "Mia's list, at the other home")).toBeVisible();
  await expect(row(page, "Pack the bag")).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(row(teen, "Dishes")).toContainText("covering for Mia");
  const data = await family.read();
  expect(["10", "17"].map((date) => !!restOn(data, KID, `2027-03-${date}`))).toEqual([false, true]);
});

test("handing over old rows costs their receiver nothing", { tag: "@earned" }, async ({ seed }) => {
  const plan = new TestFamily("2027-02-27");
  const own = plan.addStep("Stretch", { ownerId: GUARDIAN });
  plan.addStep("Feed the cat");
  plan.addStep("Buy goggles", { recurrence: "once" }, { dueDate: "2027-03-01" });
  plan.today = TODAY;
  for (const date of ["2027-02-28", "2027-03-01", "2027-03-02"]) plan.tick(own, date, GUARDIAN);
  const family = await seed(plan.data);
  const page = await family.open(ORGANIZER, { prefs: { shownMemberId: KID } });
  async function handToAlex(title: string, how: string) {
    await fromMenu(page, title, "Hand to someone");
    await page.getByRole("dialog").getByRole("radio", { name: "Alex" }).click();
    await button(page, how).click();
  }

  await handToAlex("Buy goggles", "Hand it over");
  await expect(toast(page)).toContainText("On Alex's list under Still open: Buy goggles");
  await goToDay(page, "Tuesday 2 March");
  await handToAlex("Feed the cat", "From now on");

  const ownersYesterday = async () =>
    dayList(await family.read(), "2027-03-02").map((r) => r.ownerId);
  await expect.poll(ownersYesterday).toEqual([GUARDIAN, GUARDIAN]);
  expect(streakOf(await family.read(), GUARDIAN, TODAY)).toBe(3);
});
