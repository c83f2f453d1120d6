import { allTicks } from "@family-trail/core";
import { ORGANIZER } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { everydayFamily, heading, row } from "./dailySteps";
import { expect, test } from "./support";
import { button } from "./support/accountSteps";

const MINUTE = 60_000;

async function expectToday(page: Page, day: string) {
  await expect(button(page, `${day}, choose another day`)).toBeVisible();
  await expect(heading(page, "Today")).toBeVisible();
}

const CLOCK_CHANGES = [
  {
    change: "go forward",
    hours: 23,
    eve: "2027-03-27T23:50:00Z",
    days: ["27 March", "28 March", "29 March"],
    dates: ["2027-03-27", "2027-03-29"],
  },
  {
    change: "go back",
    hours: 25,
    eve: "2027-10-30T22:50:00Z",
    days: ["30 October", "31 October", "1 November"],
    dates: ["2027-10-30", "2027-11-01"],
  },
];

for (const { change, hours, eve, days, dates } of CLOCK_CHANGES) {
  test.describe(`when London's clocks ${change}`, { tag: "@daily" }, () => {
    test.use({ startsAt: new Date(eve) });

    test(`an open screen rolls over at both ends of the ${hours}-hour day`, async ({
      seed,
      clock,
    }) => {
      const family = await seed(everydayFamily().data);
      const page = await family.open(ORGANIZER, { timezoneId: "Europe/London" });
      await expectToday(page, `Saturday ${days[0]}`);
      await row(page, "Brush teeth").click();

      await clock.advance(10 * MINUTE);
      await expectToday(page, `Sunday ${days[1]}`);
      await expect(row(page, "Brush teeth")).not.toBeChecked();

      await clock.advance((hours * 60 - 10) * MINUTE);
      await expectToday(page, `Sunday ${days[1]}`);
      await clock.advance(10 * MINUTE);
      await expectToday(page, `Monday ${days[2]}`);
      await row(page, "Brush teeth").click();
      await expect
        .poll(async () => allTicks(await family.read()).map(({ date }) => date))
        .toEqual(dates);
    });
  });
}

test.describe("on a journey", { tag: "@daily" }, () => {
  test.use({ startsAt: new Date("2027-03-03T18:00:00Z") });

  test("an open screen follows the zone across the date line and back", async ({ seed, clock }) => {
    const page = await (await seed(everydayFamily().data)).open(ORGANIZER);
    const browser = await page.context().newCDPSession(page);
    for (const [timezoneId, day] of [
      ["Europe/London", "Wednesday 3 March"],
      ["Pacific/Auckland", "Thursday 4 March"],
      ["Pacific/Honolulu", "Wednesday 3 March"],
    ]) {
      await expect(row(page, "Brush teeth")).toBeVisible();
      await browser.send("Emulation.setTimezoneOverride", { timezoneId });
      await clock.advance(MINUTE);
      await expectToday(page, day);
    }
  });
});
