import { ORGANIZER } from "@family-trail/core/testing";
import { everydayFamily, heading } from "./dailySteps";
import { expect, test } from "./support";
import { button, openFromMenu, textbox } from "./support/accountSteps";

test("the browser's Back undoes one thing at a time, and then leaves", async ({ seed }) => {
  const page = await (await seed(everydayFamily().data)).open(ORGANIZER);
  const back = () => page.evaluate(() => history.back());
  const question = page.getByRole("dialog", { name: "Leave without saving?" });
  await page.getByRole("tab", { name: "Goals" }).click();
  await openFromMenu(page, "Family");
  await button(page, "Rename family").click();
  await back();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await button(page, "Add child").click();
  await textbox(page, "Child's name").fill("Noor");
  await back();
  await expect(question).toBeVisible();
  await back();
  await expect(question).toBeHidden();
  await expect(textbox(page, "Child's name")).toHaveValue("Noor");
  await back();
  await button(page, "Discard changes").click();

  for (const screen of ["Family", "Goals"]) {
    await expect(heading(page, screen)).toBeVisible();
    await back();
  }
  await expect(page.getByRole("tab", { name: "Today" })).toHaveAttribute("aria-selected", "true");
  await page.evaluate(() => void setTimeout(() => history.back()));
  await expect(page).toHaveURL("about:blank");
});

test("a screen that could not be fetched says so, and opens on a second try", async ({ demo }) => {
  const page = await demo.open(demo.cast.organizer);
  const laterScreens = /\/screens-[^/]+\.js/;
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await page.route(laterScreens, (route) => route.abort());
  await page.reload();

  await page.getByRole("tab", { name: "Goals" }).click();
  await expect(page.getByText("This screen has not arrived yet")).toBeVisible();
  await page.unroute(laterScreens);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("heading", { name: "Goals" })).toBeVisible();
});
