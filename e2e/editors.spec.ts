import { goalProgress, goalsOf, currentPlan, stepsOf } from "@family-trail/core";
import { GOAL, GUARDIAN, KID, ORGANIZER, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { expect, type SeededFamily, test, TODAY } from "./support";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const radio = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });
const titlesOn = (family: SeededFamily) =>
  expect.poll(async () => stepsOf(await family.read(), GOAL).map((step) => step.title));

function familyWith(...titles: string[]) {
  const family = new TestFamily(TODAY);
  titles.forEach((title) => family.addStep(title));
  return family.data;
}

async function openGoalEditor(page: Page) {
  await page.getByRole("tab", { name: "Goals" }).click();
  await page
    .getByRole("button", { name: /Learn to swim/ })
    .first()
    .click();
  await button(page, "Edit goal").click();
}

test.describe("the editors", { tag: "@daily" }, () => {
  test("write a goal whose steps reach their owners", async ({ seed }) => {
    const family = await seed(familyWith());
    const page = await family.open(ORGANIZER, { locale: "en-GB" });
    await page.getByRole("tab", { name: "Goals" }).click();
    await button(page, "Add a goal").click();
    await page.getByRole("button", { name: /^Write your own/ }).click();
    await page.getByLabel("Goal title").fill("Play the piano");

    await button(page, "Add a step").click();
    await page.getByLabel("Step title").fill("x".repeat(81));
    await radio(page, "Weekly").click();
    await button(page, "Add to goal").click();
    await expect(page.getByText("Keep it to 80 characters")).toBeInViewport();
    await expect(page.getByText("Choose at least one day.")).toBeVisible();

    await page.getByLabel("Step title").fill("Piano lesson");
    await page.getByRole("checkbox", { name: "Monday" }).click();
    await page.getByRole("checkbox", { name: "Thursday" }).press("Space");
    await page.getByLabel("How many times?").fill("7");
    await page.getByRole("switch", { name: "Keep going" }).click();
    await page.getByLabel("Time of day (optional)").fill("17:00");
    await expect(page.getByTestId("plan-sentence")).toHaveText(
      "Mia, Mondays and Thursdays at 17:00, 7 times, until about 25 March",
    );
    await button(page, "Add to goal").click();

    await button(page, "Add a step").click();
    await page.getByLabel("Step title").fill("Call the teacher");
    await radio(page, "Alex").click();
    await button(page, "Add to goal").click();
    await button(page, "Save goal").click();
    await expect(page.getByRole("heading", { name: "Play the piano" })).toBeVisible();

    const other = await family.open(GUARDIAN);
    await other.getByRole("radio", { name: /^Alex/ }).click();
    await expect(other.getByRole("checkbox", { name: /Call the teacher/ })).toBeVisible();
    await expect(other.getByRole("checkbox", { name: /Piano lesson/ })).toHaveCount(0);
    const data = await family.read();
    const steps = stepsOf(data, goalsOf(data).at(-1)?.id ?? "");
    expect(steps.map((step) => [step.picture, currentPlan(step).ownerId])).toEqual([
      ["🎹", KID],
      ["📞", GUARDIAN],
    ]);
  });

  test("reorder by drag, past the screen's edge and by keyboard", async ({ seed }) => {
    const [a, b, c, ...others] = [..."ABCDEFGHIJKLMNOP"].map((letter) => `Step ${letter}`);
    const family = await seed(familyWith(a, b, c, ...others));
    const page = await family.open(ORGANIZER);
    await openGoalEditor(page);
    const row = (title) => button(page, new RegExp(`^Edit ${title},`));
    const topOf = async (title) => (await row(title).boundingBox()).y;
    const widthOf = async (title) => (await row(title).boundingBox()).width;
    async function drag(title, y, past) {
      const wasAbove = (await topOf(title)) < (await topOf(past));
      // The list takes no drag until it has measured itself and the last row has settled.
      await expect(async () => {
        await page.mouse.up();
        await expect.poll(() => widthOf(title)).toBe(await widthOf(past));
        await row(title).locator("..").getByTestId("step-grip").hover();
        await page.mouse.down();
        await expect
          .poll(() => widthOf(title), { timeout: 2000 })
          .toBeGreaterThan(await widthOf(past));
      }).toPass();
      await page.mouse.move(40, y, { steps: 12 });
      await expect(row(past)).toBeInViewport();
      await expect.poll(async () => (await topOf(title)) < (await topOf(past))).toBe(!wasAbove);
      await page.mouse.up();
    }
    const shown = (...titles) =>
      expect(button(page, /^Edit Step/)).toHaveText(titles.map((title) => new RegExp(title)));

    await drag(a, (await topOf(c)) + 60, c);
    await shown(b, c, a, ...others);
    await drag(b, 840, "Step P");
    await shown(c, a, ...others, b);
    await drag(b, 2, c);
    await shown(b, c, a, ...others);

    await button(page, "Reorder").click();
    await button(page, "Move Step B down").press("Enter");
    await shown(c, b, a, ...others);
    await page.keyboard.press("Enter");
    await shown(c, a, b, ...others);
    await button(page, "Save goal").click();
    await titlesOn(family).toEqual([c, a, b, ...others]);
  });

  test("ask before edits are lost, and keep another phone's edit", async ({ seed }) => {
    const family = await seed(familyWith("Float"));
    const page = await family.open(ORGANIZER, { locale: "en-US" });
    await openGoalEditor(page);
    await button(page, /^Edit Float/).click();
    await page.getByLabel("Time of day (optional)").fill("21:30");
    await expect(page.getByTestId("plan-sentence")).toContainText("every day at 9:30 pm");
    await page.getByRole("switch", { name: "Reminder" }).click();
    await expect(page.getByText(/quiet hours/i)).toContainText("7:00 am");

    await button(page, "Back").click();
    await expect(page.getByRole("dialog", { name: "Leave without saving?" })).toBeVisible();
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);

    const [{ id: stepId } = { id: "" }] = stepsOf(await family.read(), GOAL);
    await family.send(GUARDIAN, { type: "step.edit", stepId, fields: { title: "Star float" } });
    await button(page, "Update step").click();
    await expect(button(page, /^Edit Star float, Mia, every day at 9:30 pm/)).toBeVisible();
    await button(page, "Save goal").click();
    await expect
      .poll(async () => (await family.read()).steps[stepId])
      .toMatchObject({ title: "Star float", timeOfDay: "21:30", reminder: true });
  });
});

test("a deletion waits for Save, takes one step, and can be restored later @honest @earned", async ({
  seed,
}) => {
  const plan = new TestFamily(TODAY);
  plan.tick(plan.addStep("Float"));
  plan.addStep("Kick");
  const family = await seed(plan.data);
  const page = await family.open(ORGANIZER);
  await openGoalEditor(page);
  await button(page, "Delete Kick").click();
  await button(page, "Back").click();
  await button(page, "Discard changes").click();

  await button(page, "Edit goal").click();
  await button(page, "Delete Float").dblclick();
  await button(page, "Add a step").click();
  await page.getByLabel("Step title").fill("Dive");
  await button(page, "Add to goal").dblclick();
  await expect(button(page, /^Edit (Kick|Dive),/)).toHaveCount(2);
  await titlesOn(family).toEqual(["Float", "Kick"]);
  await button(page, "Save goal").dblclick();
  await titlesOn(family).toEqual(["Kick", "Dive"]);
  expect(goalProgress(await family.read(), GOAL)).toMatchObject({ stones: 1, done: 0 });

  await button(page, "Edit goal").click();
  await button(page, "Steps to bring back, 1").click();
  await button(page, "Restore Float").click();
  await button(page, "Save goal").click();
  await titlesOn(family).toEqual(["Float", "Kick", "Dive"]);
  expect(goalProgress(await family.read(), GOAL)).toMatchObject({ stones: 1, done: 1 });
});
