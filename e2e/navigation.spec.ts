import { expect, test } from "./support";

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
