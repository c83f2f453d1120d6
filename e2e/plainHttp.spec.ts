import { choice, everydayFamily, heading, row } from "./dailySteps";
import { expect, test } from "./support";
import { button, expectToday, signInLocally } from "./support/accountSteps";

// The test browser finds names under .test on the loopback, and gives them no secure context.
const HOST = "home.test";

test.use({ serverEnv: { HOME_NETWORK_TRIAL: "true" } });

test("the try-out works over plain HTTP, child view's PIN included", async ({
  seed,
  server,
  browser,
  clock,
}) => {
  await seed(everydayFamily().data);
  const phone = await browser.newContext();
  await clock.drive(phone);
  const page = await phone.newPage();
  await page.goto(Object.assign(new URL(server.link), { hostname: HOST }).href);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await signInLocally(page, "Sam");
  await button(page, "Skip tour").click();

  await choice(page, "Mia").click();
  await button(page, "Child view for Mia").click();
  for (const digit of "24682468") await button(page, digit).click();
  await expect(heading(page, "Hello, Mia!")).toBeVisible();
  await row(page, "Brush teeth").click();
  await button(page, "Leave child view").click();
  for (const digit of "2468") await button(page, digit).click();
  await expectToday(page);
  await button(page, "Morning, 1 done").click();
  await expect(row(page, "Brush teeth")).toBeChecked();
  await phone.close();
});
