import { daysFrom, goalsOf, momentOf, currentPlan, stepsOf } from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { expect, test, TODAY } from "./support";
import { openFromMenu } from "./support/accountSteps";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const tab = (page: Page, name: string) => page.getByRole("tab", { name });

test("a ready-made goal is saved as a copy that can change @check3", async ({ seed }) => {
  const family = await seed(new TestFamily(TODAY).data);
  const page = await family.open(ORGANIZER);
  async function openPicker() {
    await button(page, /^Add a goal$/).click();
    await button(page, "Choose a ready-made goal").click();
  }
  await tab(page, "Goals").click();
  await openPicker();
  await expect(button(page, /, \d+ steps · about/)).toHaveCount(29);
  await expect(page.getByRole("heading", { level: 2 })).toHaveCount(9);

  await button(page, "Ride a bike, 8 steps").click();
  await expect(page.getByRole("radio", { name: "Mia" })).toBeChecked();
  await button(page, "Check the tyres, brakes and saddle height, Sam").click();
  await page.getByRole("dialog").getByRole("radio", { name: "Alex" }).click();
  await button(page, "Update step").click();
  await button(page, "Save goal for Mia").click();
  await expect(page.getByRole("heading", { name: "Ride a bike" })).toBeVisible();
  const savedSteps = async () => {
    const data = await family.read();
    return stepsOf(data, goalsOf(data).find((goal) => goal.templateId)?.id ?? "");
  };
  await expect
    .poll(async () => (await savedSteps()).map((step) => currentPlan(step).ownerId))
    .toEqual([ORGANIZER, KID, KID, GUARDIAN, KID, ORGANIZER, KID, KID]);

  await button(page, /^Back$/).click();
  await tab(page, "Schedule").click();
  await button(page, "Later week").click();
  await button(page, /^Play red light, green light/).click();
  await page.getByLabel("Step title").fill("Traffic lights in the park");
  await button(page, "Save step").click();
  await expect(button(page, /^Traffic lights in the park, Sunday/)).toBeVisible();

  await tab(page, "Goals").click();
  await openPicker();
  await button(page, "Ride a bike, 8 steps").click();
  await expect(button(page, "Change Play red light, green light")).toBeVisible();
  await expect(button(page, "Traffic lights in the park")).toBeHidden();
});

test("a streak of three ends the day after a missed step @check10", async ({ seed, clock }) => {
  const plan = new TestFamily("2027-03-01");
  const [read, brush] = [plan.addStep("Read"), plan.addStep("Brush")];
  for (plan.today of daysFrom("2027-03-01", TODAY)) plan.tick(read).tick(brush);
  const family = await seed(plan.data);
  const page = await family.open(ORGANIZER);
  await openFromMenu(page, "Insights");
  for (const figure of ["3 day streak", "6 done this week", "14 coming up"]) {
    await expect(page.getByLabel(`Mia: ${figure}`)).toBeVisible();
  }

  await clock.moveTo("2027-03-04");
  await family.send(GUARDIAN, {
    type: "tick.set",
    stepId: read,
    date: "2027-03-04",
    memberId: KID,
  });
  await expect(page.getByLabel("Mia: 7 done this week")).toBeVisible();
  await expect(page.getByLabel("Mia: 3 day streak")).toBeVisible();
  await clock.moveTo("2027-03-05");
  await expect(page.getByLabel("Mia: 0 day streak")).toBeVisible();
});

test("a week review's draft outlasts a restart and a new week @honest", async ({ seed, clock }) => {
  const plan = new TestFamily("2027-02-22");
  plan.tick(plan.addStep("Read"));
  const family = await seed(plan.data);
  const page = await family.open(ORGANIZER);
  const field = page.getByRole("textbox", { name: "What went well" });
  await openFromMenu(page, "Week review");
  await expect(page.getByText("1 step done")).toBeVisible();
  await field.fill("🎉".repeat(1001));
  await expect(button(page, /^Save$/)).toBeDisabled();
  await field.fill("Mia read to the cat");

  await clock.moveTo("2027-03-08");
  await page.reload();
  await openFromMenu(page, "Week review");
  await expect(field).toHaveAccessibleName("What went well last week, 1 – 7 March");
  await expect(field).toHaveValue("");
  await button(page, "Open your draft for 22 – 28 February").click();
  await expect(field).toHaveValue("Mia read to the cat");
  await page.context().setOffline(true);
  await button(page, /^Save$/).click();
  await expect(page.getByTestId("entries-2027-02-22")).toContainText("Mia read to the cat");
  await expect(page.getByText("Saved on this phone.")).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => Object.values((await family.read()).reviews))
    .toMatchObject([{ weekStart: "2027-02-22", text: "Mia read to the cat" }]);
});

test("a family's first week review opens on the week that it has lived", async ({ seed }) => {
  const plan = new TestFamily(TODAY);
  for (const title of ["Read", "Swim", "Tidy", "Draw"]) plan.tick(plan.addStep(title));
  const family = { ...plan.data.family, createdAt: momentOf(TODAY, "08:00").getTime() };
  const page = await (await seed({ ...plan.data, family })).open(ORGANIZER);
  await openFromMenu(page, "Week review");
  await expect(page.getByText("This week", { exact: true })).toBeVisible();
  await expect(page.getByText("× 1")).toHaveCount(4);
});

test("the tour covers three tabs for a teen, can be skipped and shows once", async ({ demo }) => {
  const firstOpen = { prefs: { tourDone: false } };
  const teen = await demo.open(demo.cast.teen, firstOpen);
  const card = teen.getByRole("dialog", { name: "Tour" });
  for (const [index, name] of ["Today", "Goals", "Schedule"].entries()) {
    await expect(card).toContainText(`${index + 1} of 3`);
    await expect(tab(teen, name)).toHaveAttribute("aria-selected", "true");
    await expect(teen.getByTestId("tour-spotlight")).toBeInViewport();
    await card.getByRole("button", { name: /Next|Got it/ }).click();
  }
  await expect(card).toBeHidden();
  await teen.reload();
  await expect(tab(teen, "Today")).toBeVisible();
  await expect(card).toBeHidden();

  const adult = await demo.open(demo.cast.guardian, firstOpen);
  await button(adult, "Skip tour").click();
  await expect(adult.getByRole("dialog", { name: "Tour" })).toBeHidden();
});
