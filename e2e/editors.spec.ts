import { goalsOf, currentPlan, stepsOf } from "@family-trail/core";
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
    await button(page, "Save step").click();
    await expect(page.getByText("Keep it to 80 characters")).toBeInViewport();
    await expect(page.getByText("Choose at least one day.")).toBeVisible();

    await page.getByLabel("Step title").fill("Piano lesson");
    await page.getByRole("checkbox", { name: "Monday" }).click();
    await page.getByRole("checkbox", { name: "Thursday" }).press("Space");
    await page.getByLabel("How many times?").fill("7");
    await page.getByLabel("Time of day (optional)").fill("17:00");
    await expect(page.getByTestId("plan-sentence")).toHaveText(
      "Mia, Mondays and Thursdays at 17:00, 7 times, until about 25 March",
    );
    await button(page, "Save step").click();

    await button(page, "Add a step").click();
    await page.getByLabel("Step title").fill("Call the teacher");
    await radio(page, "Alex").click();
    await button(page, "Save step").click();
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

  test("reorder by drag and by keyboard, and undo a deletion", async ({ seed }) => {
    const family = await seed(familyWith("Float", "Kick", "Dive"));
    const page = await family.open(ORGANIZER);
    await openGoalEditor(page);

    const grips = page.getByTestId("step-grip");
    await grips.first().dragTo(grips.last(), { steps: 5, force: true });
    await titlesOn(family).toEqual(["Kick", "Dive", "Float"]);

    await button(page, "Reorder").click();
    await button(page, "Move Kick down").press("Enter");
    await page.keyboard.press("Enter");
    await titlesOn(family).toEqual(["Dive", "Float", "Kick"]);

    await button(page, "Done reordering").click();
    await button(page, "Delete Float").click();
    await titlesOn(family).toEqual(["Dive", "Kick"]);
    await button(page, "Undo").click();
    await titlesOn(family).toEqual(["Dive", "Float", "Kick"]);
  });

  test("a step held at the screen's edge travels the length of a long list", async ({ seed }) => {
    const [first, ...others] = [..."ABCDEFGHIJKLMNOP"].map((letter) => `Step ${letter}`);
    const family = await seed(familyWith(first, ...others));
    const page = await family.open(ORGANIZER);
    await openGoalEditor(page);
    async function hold(grip, y, untilPassed) {
      await grip.hover();
      await page.mouse.down();
      await page.mouse.move(40, y, { steps: 5 });
      // It has stepped aside, so it is passed.
      const passed = page.getByRole("listitem").filter({ has: button(page, untilPassed) });
      await expect(passed).toHaveCSS("transform", /[1-9]\d(\.\d+)?\)$/);
      await expect(passed).toBeInViewport();
    }
    const grips = page.getByTestId("step-grip");

    await hold(grips.first(), 840, /^Edit Step P,/);
    await page.mouse.up();
    await titlesOn(family).toEqual([...others, first]);
    await hold(grips.last(), 2, /^Edit Step B,/);
    await page.mouse.up();
    await titlesOn(family).toEqual([first, ...others]);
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
    await button(page, "Save step").click();
    await expect(button(page, /^Edit Star float, Mia, every day at 9:30 pm/)).toBeVisible();
  });
});
