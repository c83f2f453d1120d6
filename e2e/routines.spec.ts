import { currentPlan, dayList, goalsOf, stepsOf } from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { expect, test, TODAY } from "./support";

const control = (page: Page, role, name: string | RegExp) =>
  page.getByRole(role, { name, exact: true });

test.describe("entering a family's week", { tag: "@timetables" }, () => {
  test("a six-step routine takes nine actions beyond its titles", async ({ seed }) => {
    const family = await seed(new TestFamily(TODAY).data);
    const page = await family.open(ORGANIZER);
    let actions = 0;
    const counted = (action: Promise<void>) => action.then(() => actions++);
    const tap = (role, name) => counted(control(page, role, name).click());

    await tap("tab", "Goals");
    await tap("button", "Add a goal");
    await tap("button", /^Write your own,/);
    // Each box has the focus already, so typing takes no tap.
    await expect(page.getByLabel("Goal title")).toBeFocused();
    await page.keyboard.insertText("Calm mornings");
    await tap("button", "Add several");
    await expect(page.getByLabel("Steps, one on each line")).toBeFocused();
    await page.keyboard.insertText(
      "1. Get dressed\n2) Eat breakfast\n\n• Brush teeth\n- [ ] Make the bed\n  Pack school bag \n🦖 Shoes on\n",
    );
    await tap("radio", "Leo");
    await tap("radio", "Weekly");
    await counted(page.getByLabel("Time of day (optional)").fill("07:30"));
    await tap("button", "Add 6 steps to goal");
    await tap("button", "Save goal");
    expect(actions).toBe(9);

    await expect
      .poll(async () => {
        const data = await family.read();
        return stepsOf(data, goalsOf(data).at(-1).id).map((step) => ({
          ...step,
          ...currentPlan(step),
        }));
      })
      .toMatchObject(
        [
          ["👕", "Get dressed"],
          ["🥣", "Eat breakfast"],
          ["🪥", "Brush teeth"],
          ["🛏️", "Make the bed"],
          ["🎒", "Pack school bag"],
          ["🦖", "Shoes on"],
        ].map(([picture, title]) => ({
          ...{ picture, title, ownerId: TEEN, timeOfDay: "07:30" },
          ...{ weekdays: [1, 2, 3, 4, 5], keepGoing: true },
        })),
      );
  });

  test("a Schedule cell leads to that day alone, or to turns on alternate weeks", async ({
    seed,
  }) => {
    const plan = new TestFamily(TODAY);
    const stepId = plan.addStep("Bins", { recurrence: "weekly", weekdays: [4] });
    const family = await seed(plan.data);
    const page = await family.open(ORGANIZER);
    const tap = (role, name) => control(page, role, name).click();
    await tap("tab", "Schedule");
    await tap("button", /^Thursday 4 March, Bins/);
    await tap("button", /^Only this day/);
    await tap("button", /^Not this day/);
    await expect(page.getByLabel("Step title")).toBeHidden();
    await expect(control(page, "button", "Undo")).toBeVisible();

    await tap("button", /^Bins/);
    await tap("button", /^More rhythms/);
    await tap("radio", "Every few weeks");
    await tap("switch", "Take turns");
    await page.getByLabel("Last day (optional)", { exact: true }).fill("2027-02-01");
    await page.getByLabel("Step title").fill("Bins out");
    await tap("button", "Save step");
    await expect(page.getByText("The last day cannot come before the first.")).toBeInViewport();
    await page.getByLabel("Last day (optional)", { exact: true }).fill("2027-04-20");
    await expect(page.getByTestId("plan-sentence")).toContainText(
      "Mia and Leo in turn, every other Thursday",
    );
    await expect(page.getByTestId("next-dates")).toHaveText(
      "Next: Thu 18 Mar (Leo) · Thu 1 Apr (Mia) · Thu 15 Apr (Leo)",
    );

    await page.context().setOffline(true);
    await tap("button", "Save step");
    await family.send(GUARDIAN, { type: "step.edit", stepId, fields: {}, plan: { weekdays: [5] } });
    await page.context().setOffline(false);
    const fridays = ["03-05", "03-12", "03-19", "04-02", "04-30"].map((day) => `2027-${day}`);
    await expect
      .poll(async () => {
        const data = await family.read();
        return fridays.map((day) => dayList(data, day)[0]?.ownerId);
      })
      .toEqual([KID, undefined, TEEN, KID, undefined]);
  });
});
