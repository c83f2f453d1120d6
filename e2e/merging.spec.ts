import { currentPlan, goalProgress, logOf } from "@family-trail/core";
import { GOAL, GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { fromMenu, row } from "./dailySteps";
import { expect, test, TODAY } from "./support";
import { button, textbox } from "./support/accountSteps";

async function editGoal(page: Page, notes: string, editStep?: () => Promise<void>) {
  await button(page, "Edit goal").click();
  await textbox(page, "Notes (optional)").fill(notes);
  if (editStep) {
    await button(page, /^Edit Swim,/).click();
    await editStep();
    await button(page, "Update step").click();
  }
  await button(page, "Save goal").click();
}

test.describe("two phones", { tag: "@earned" }, () => {
  test("two parents' edits cross, and neither loses a setting or a word", async ({ seed }) => {
    const made = new TestFamily(TODAY);
    const swim = made.addStep("Swim", { recurrence: "weekly", weekdays: [3] });
    const family = await seed(made.data);
    const sam = await family.open(ORGANIZER, {
      permissions: ["clipboard-read", "clipboard-write"],
    });
    const alex = await family.open(GUARDIAN);
    for (const page of [sam, alex]) {
      await page.getByRole("tab", { name: "Goals" }).click();
      await button(page, /Learn to swim/)
        .first()
        .click();
    }

    await sam.context().setOffline(true);
    await editGoal(sam, "Bring goggles", () => sam.getByRole("radio", { name: "Leo" }).click());
    await editGoal(alex, "Small pool", () =>
      alex.getByRole("checkbox", { name: "Friday" }).click(),
    );
    await sam.context().setOffline(false);
    await button(sam, "Review").click();
    expect(currentPlan((await family.read()).steps[swim])).toMatchObject({
      ownerId: TEEN,
      weekdays: [3, 5],
    });
    await button(sam, /^Copy: Your notes/).click();
    expect(await sam.evaluate(() => navigator.clipboard.readText())).toBe("Bring goggles");
    await button(sam, /^Keep both/).click();
    const notes = async () => (await family.read()).goals[GOAL].notes;
    await expect.poll(notes).toBe("Small pool\n\nBring goggles");

    await button(sam, "Back").click();
    await sam.context().setOffline(true);
    await editGoal(sam, "Lessons move to May");
    await family.send(GUARDIAN, { type: "goal.delete", goalId: GOAL, deleted: true });
    await sam.context().setOffline(false);
    await button(sam, "Review").click();
    await expect(sam.getByText("Lessons move to May")).toBeVisible();
    await expect(sam.getByText("“Learn to swim” was deleted on another phone.")).toBeVisible();
    await button(sam, /^Bring it back/).click();
    await expect.poll(notes).toBe("Lessons move to May");
  });

  test("a review written on two phones of one author is offered back", async ({ seed }) => {
    const family = await seed(new TestFamily(TODAY).data);
    const [phone, tablet] = [await family.open(TEEN), await family.open(TEEN)];
    for (const [page, text] of [
      [phone, "I ran 3 km"],
      [tablet, "Maths went well"],
    ] as const) {
      await button(page, /^Menu/).click();
      await button(page, /^Week review,/).click();
      await page.getByRole("textbox", { name: /^What went well/ }).fill(text);
      await page.context().setOffline(page === phone);
      await button(page, "Save").click();
    }
    await phone.context().setOffline(false);
    await button(tablet, "Review").click();
    await button(tablet, /^Use mine/).click();
    await expect
      .poll(async () => Object.values((await family.read()).reviews))
      .toMatchObject([{ text: "I ran 3 km" }]);
    await expect(phone.getByRole("textbox", { name: /^What went well/ })).toHaveValue("I ran 3 km");
  });

  test("a teen's offline tick meets a hand-over, and each child keeps their own", async ({
    seed,
  }) => {
    const made = new TestFamily(TODAY);
    const stepId = made.addStep("Feed the dog", { ownerId: TEEN });
    made.addStep("Read", { ownerId: TEEN });
    const family = await seed(made.data);
    const [sam, leo] = [await family.open(ORGANIZER), await family.open(TEEN)];
    await expect(row(leo, "Feed the dog")).toBeVisible();
    await leo.context().setOffline(true);
    await row(leo, "Feed the dog").click();

    await fromMenu(sam, "Feed the dog", "Hand to someone");
    await sam.getByRole("radio", { name: "Mia", exact: true }).click();
    await button(sam, "Just this day").click();
    await row(sam, "Feed the dog").click();
    const log = async () => logOf(await family.read(), stepId);
    await expect.poll(async () => (await log()).count).toBe(1);
    await family.send(GUARDIAN, {
      type: "cheer.send",
      stepId,
      date: TODAY,
      toId: KID,
      emoji: "👏",
    });

    await leo.context().setOffline(false);
    await expect(sam.getByRole("checkbox", { name: /^Feed the dog/, checked: true })).toHaveCount(
      2,
    );
    await expect(row(leo, "Feed the dog")).toBeChecked();
    expect((await log()).cheers()).toMatchObject([{ toId: KID }]);
    expect(goalProgress(await family.read(), GOAL)).toMatchObject({ stones: 2, done: 1 });

    await row(leo, "Feed the dog").click();
    await expect.poll(async () => (await log()).ticks()).toMatchObject([{ memberId: KID }]);
  });
});
