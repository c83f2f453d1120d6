import { allCheers, allTicks, stepDraft } from "@family-trail/core";
import { idOf, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { boxesOf, choice, everydayFamily, fromMenu, goToDay, heading, row } from "./dailySteps";
import { expect, test, TODAY } from "./support";
import { button } from "./support/accountSteps";

test.describe("Today", { tag: "@daily" }, () => {
  test("ticks offline, cheers once, and no row moves", async ({ seed }) => {
    const data = everydayFamily();
    const otherGoal = idOf("othergoal");
    data.do({
      type: "goal.add",
      goalId: otherGoal,
      fields: {
        title: "A tidy room",
        childId: KID,
        category: null,
        templateId: null,
        targetDate: null,
        notes: null,
        stepOrder: [],
      },
    });
    data.do(
      stepDraft(
        { stepId: idOf("toys"), goalId: otherGoal },
        { title: "Toys away", dueDate: TODAY },
        { ownerId: KID, firstDay: TODAY },
      ),
    );
    const family = await seed(data.data);
    const page = await family.open(ORGANIZER, { viewport: { width: 390, height: 1000 } });
    await choice(page, "Mia, 3 steps").click();
    await expect(page.getByRole("heading", { level: 3 })).toHaveText([
      "Morning",
      "Evening",
      "Any time",
    ]);
    const places = await boxesOf(page.getByTestId("step-row"));

    await page.context().setOffline(true);
    for (const title of ["Brush teeth", "Read together", "Toys away"]) await row(page, title).tap();
    await expect(page.getByText("All done for today")).toBeVisible();
    await expect(page.getByTestId("mini-trail")).toContainText("A tidy room");
    await expect(row(page, "Brush teeth")).toHaveAccessibleName(
      "Brush teeth, 7:30, Calm days, 1 of 8, ticked by Sam",
    );
    await button(page, "Cheer Mia for Brush teeth").click();
    await expect(button(page, /^Cheered Mia/)).toBeDisabled();
    await page.context().setOffline(false);
    await expect.poll(async () => allCheers(await family.read()).length).toBe(1);
    expect(await boxesOf(page.getByTestId("step-row"))).toEqual(places);

    await row(page, "Toys away").tap();
    await expect(choice(page, "Mia, 2 of 3 done")).toBeVisible();
    await expect.poll(async () => allTicks(await family.read()).length).toBe(2);
  });

  test("a step set aside, handed over or rested is on one list or none, and comes back", async ({
    seed,
  }) => {
    const family = await seed(everydayFamily().data);
    const page = await family.open(ORGANIZER);
    const teen = await family.open(TEEN);
    await expect(teen.getByRole("checkbox")).toHaveCount(1);
    await expect(teen.getByRole("radiogroup", { name: "Whose list" })).toHaveCount(0);
    await expect(button(teen, /^Options/)).toHaveCount(0);
    await choice(page, "Mia").click();

    await fromMenu(page, "Brush teeth", "Not today");
    await expect(row(page, "Brush teeth")).toHaveCount(0);
    await button(page, "Put back Brush teeth").click();

    await fromMenu(page, "Brush teeth", "Hand to someone");
    await page.getByRole("radio", { name: "Leo", exact: true }).click();
    await button(page, "Just this day").click();
    await expect(row(page, "Brush teeth")).toHaveCount(0);
    await button(page, "Undo").click();
    await expect(row(page, "Brush teeth")).toBeVisible();

    await fromMenu(page, "Brush teeth", "Hand to someone");
    await page.getByRole("radio", { name: "Leo", exact: true }).click();
    await button(page, "From now on").click();
    await expect(row(teen, "Brush teeth")).toBeVisible();
    await button(page, /choose another day/).click();
    await expect(choice(page, "Tuesday 2 March, 2 steps")).toBeVisible();
    await expect(choice(page, "Thursday 4 March, 1 step")).toBeVisible();
    await button(page, "Close").click();

    await fromMenu(page, "Read together", "Rest days for Mia");
    await page.getByLabel("First day").fill("2027-03-02");
    await button(page, "Add rest days").click();
    await expect(page.getByText("Mia is resting")).toBeVisible();
    await button(page, "Rest days").click();
    await button(page, /^End now/).click();
    await page.keyboard.press("Escape");
    await expect(row(page, "Read together")).toBeVisible();
    await button(page, /choose another day/).click();
    await expect(choice(page, "Tuesday 2 March, Resting")).toBeVisible();
  });

  test("a forgotten step of an earlier week is credited to its own day", async ({ seed }) => {
    const family = await seed(everydayFamily(TODAY, "2027-02-01").data);
    const page = await family.open(ORGANIZER);
    await goToDay(page, "Tuesday 2 March");
    await button(page, "Earlier week").click();
    await expect(heading(page, "Sunday")).toBeVisible();
    await row(page, "Brush teeth").click();
    await goToDay(page, "Tuesday 9 February");
    await row(page, "Brush teeth").click();
    await button(page, "Back to today").click();
    await expect(row(page, "Brush teeth")).not.toBeChecked();
    await expect
      .poll(async () => allTicks(await family.read()).map(({ date }) => date))
      .toEqual(["2027-02-28", "2027-02-09"]);
  });

  test(
    "quick add keeps a title through a slip, and folds are remembered",
    { tag: "@honest" },
    async ({ seed }) => {
      const data = new TestFamily("2027-03-01");
      data.addStep("Buy goggles", { recurrence: "once" }, { dueDate: data.today });
      const page = await (await seed(data.data)).open(ORGANIZER);
      await choice(page, "Mia").click();
      await expect(page.getByText("Nothing planned today")).toBeVisible();
      await button(page, "Add a step").click();
      await page.getByLabel("What is the step?").fill("x".repeat(81));
      await button(page, "Add").click();
      await expect(page.getByText("Keep it to 80 characters")).toBeVisible();
      const browser = await page.context().newCDPSession(page);
      await page.getByLabel("What is the step?").fill("");
      await browser.send("Input.imeSetComposition", {
        text: "たお",
        selectionStart: 2,
        selectionEnd: 2,
      });
      await page.keyboard.press("Escape");
      await expect(page.getByRole("dialog")).toBeVisible();
      await browser.send("Input.insertText", { text: "" });
      await page.getByLabel("What is the step?").fill("Find a towel");
      await page.keyboard.press("Escape");
      await button(page, "Add a step").click();
      await button(page, "Add").click();
      await expect(row(page, "Find a towel, Learn to swim")).toBeVisible();

      await row(page, "Buy goggles").click();
      await button(page, "Still open, 1").click();
      await expect(row(page, "Buy goggles")).toHaveCount(0);
      await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .toContain("today.stillOpen");
      await page.reload();
      await expect(button(page, "Still open, 1")).toHaveAttribute("aria-expanded", "false");
    },
  );

  test("works by keyboard, and says each row in full", async ({ seed }) => {
    const page = await (await seed(everydayFamily().data)).open(ORGANIZER);
    const tabTo = async (target) => {
      await expect(target).toBeVisible();
      for (let tabs = 0; tabs < 60; tabs++) {
        if (await target.evaluate((part) => part === document.activeElement)) return;
        await page.keyboard.press("Tab");
      }
      await expect(target).toBeFocused();
    };
    await tabTo(choice(page, "Mia"));
    await page.keyboard.press("Space");
    await tabTo(row(page, "Brush teeth"));
    await page.keyboard.press("Space");
    await expect(row(page, "Brush teeth")).toBeChecked();
    await expect(row(page, "Brush teeth")).toBeFocused();
    await expect(row(page, "Read together")).toHaveAccessibleName(
      "Read together, 19:15, Calm days, 0 of 30, milestone",
    );
    await tabTo(button(page, "Options for Read together"));
    await page.keyboard.press("Enter");
    await tabTo(button(page, /^Not today/));
    await page.keyboard.press("Enter");
    await expect(page.locator("[aria-live]", { hasText: "All done for today" })).toBeVisible();
  });

  for (const textSize of [16, 32]) {
    test(`six members and 30 steps fit 320 px at ${(textSize / 16) * 100}% text`, async ({
      seed,
    }) => {
      const data = new TestFamily(TODAY);
      const zoe = idOf("zoe");
      for (const [memberId, displayName] of [
        [zoe, "👩🏽‍🚀 Zoë"],
        [idOf("long"), "W".repeat(30)],
      ]) {
        data.do({
          type: "member.add",
          memberId,
          fields: { displayName, ageBand: "Kid", color: "#4d7c0f" },
        });
      }
      data.addStep("W".repeat(80), { ownerId: zoe, targetCount: 365 }, { timeOfDay: "06:00" });
      for (let n = 1; n < 30; n++) data.addStep(`Chore ${n} of the day`, { ownerId: zoe });
      const page = await (
        await seed(data.data)
      ).open(ORGANIZER, { viewport: { width: 320, height: 568 } });
      const browser = await page.context().newCDPSession(page);
      await browser.send("Page.setFontSizes", { fontSizes: { standard: textSize } });
      await page.reload();

      await choice(page, "👩🏽‍🚀 Zoë, 30 steps").click();
      const height = async () => (await boxesOf(page.getByTestId("step-row")))[0].height;
      const before = await height();
      await row(page, "WWW").press("Space");
      await expect(button(page, /^Cheer .* for WWW/)).toBeVisible();
      expect(await height()).toBe(before);

      const list = page.getByTestId("day-list");
      await expect(async () => {
        const parts = list.locator('[data-testid="step-row"] *, [data-testid="person-heading"] *');
        expect((await boxesOf(parts)).filter((box) => box.left < 0 || box.right > 320)).toEqual([]);
        await list.evaluate((scroller) => (scroller.scrollTop += 2000));
        await expect(button(page, /^Later/)).toBeInViewport({ timeout: 300 });
      }).toPass({ intervals: [100] });
      await expect(page.getByTestId("mini-trail")).toBeInViewport({ ratio: 0.9 });
      expect(await list.evaluate((scroller) => scroller.scrollWidth)).toBe(320);
      await row(page, "Chore 29").click();
      await expect(row(page, "Chore 29")).toBeChecked();
    });
  }
});
