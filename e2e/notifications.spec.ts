import { allTicks } from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { expect, test, TODAY } from "./support";
import { openFromMenu } from "./support/accountSteps";

/** A headless browser draws no notifications, so they are recorded, across reloads too. */
async function recordNotifications(page: Page, permission = "granted", answer = permission) {
  const shown: string[] = [];
  await page.exposeFunction("recordNotification", (text) => shown.push(text));
  await page.addInitScript(
    ([permission, answer]) => {
      window.Notification = class {
        static permission = permission;
        static requestPermission = async () => (this.permission = answer);
        constructor(title, { body }) {
          window.latestNotification = this;
          window.recordNotification(`${title} | ${body}`);
        }
        close() {}
      };
    },
    [permission, answer],
  );
  await page.reload();
  await expect(page.getByRole("button", { name: /^Cheers/ })).toBeVisible();
  return { shown, tapLatest: () => page.evaluate(() => window.latestNotification.onclick()) };
}

const row = (page: Page, title: string) => page.getByRole("checkbox", { name: title });

test("a cheer reaches a teen once, live or after being offline @check8", async ({ seed }) => {
  const plan = new TestFamily(TODAY);
  const stepId = plan.addStep("Run", { ownerId: TEEN });
  const family = await seed(plan.data);
  const [teen, adult] = await Promise.all([family.open(TEEN), family.open(ORGANIZER)]);
  const { shown, tapLatest } = await recordNotifications(teen);

  await row(teen, "Run").click();
  await adult.getByLabel("Whose list").getByLabel("Leo").click();
  await adult.getByRole("button", { name: "Cheer Leo for Run" }).click();
  await expect(adult.getByRole("button", { name: "Cheered Leo with 👏" })).toBeDisabled();
  await expect.poll(() => shown).toEqual(["👏 Sam cheered you | Run"]);
  await expect(teen.getByRole("button", { name: "Cheers, 1 new" })).toBeVisible();

  await tapLatest();
  await expect(teen.getByLabel("New, Sam cheered you, 👏, Run")).toBeVisible();
  await teen.reload();
  await expect(teen.getByRole("button", { name: "Cheers", exact: true })).toBeVisible();

  await teen.context().setOffline(true);
  await expect(teen.getByText("Offline")).toBeVisible();
  await family.send(GUARDIAN, { type: "cheer.send", stepId, date: TODAY, toId: TEEN, emoji: "💪" });
  await teen.context().setOffline(false);
  await expect.poll(() => shown).toEqual(["👏 Sam cheered you | Run", "💪 Alex cheered you | Run"]);
});

test("a reminder comes at 18:00 unless its step is done first @check9", async ({ seed, clock }) => {
  const plan = new TestFamily(TODAY);
  plan.addStep("Read", {}, { picture: "📖", timeOfDay: "18:00", reminder: true });
  plan.addStep(
    "Tidy",
    { ownerId: ORGANIZER },
    { picture: "🧹", timeOfDay: "18:30", reminder: true },
  );
  const page = await (await seed(plan.data)).open(ORGANIZER);
  const { shown, tapLatest } = await recordNotifications(page);
  const chooseList = (name) => page.getByLabel("Whose list").getByLabel(name).click();

  await chooseList("Sam");
  await clock.moveTo(TODAY, "17:55");
  await expect(row(page, "Tidy")).toBeVisible();
  expect(shown).toEqual([]);
  await clock.moveTo(TODAY, "18:00");
  await expect.poll(() => shown).toEqual(["📖 Read | For Mia · 18:00"]);
  await tapLatest();
  await expect(row(page, "Read")).toBeVisible();
  await expect(row(page, "Tidy")).toBeHidden();

  await clock.moveTo("2027-03-04", "17:00");
  await expect(page.getByRole("button", { name: /4 March.*choose another day/ })).toBeVisible();
  await row(page, "Read").first().click();
  await expect(row(page, "Read").first()).toBeChecked();
  await clock.run(2000);
  await clock.moveTo("2027-03-04", "18:30");
  // The later reminder proves that 18:00 has been dealt with.
  await expect.poll(() => shown.slice(1)).toEqual(["🧹 Tidy | For you · 18:30"]);
});

test("the editor asks for permission, and tells of a no and of quiet hours", async ({ seed }) => {
  const plan = new TestFamily(TODAY);
  plan.addStep("Read", {}, { timeOfDay: "21:30" });
  const page = await (await seed(plan.data)).open(ORGANIZER);
  await recordNotifications(page, "default", "denied");
  await page.getByRole("tab", { name: "Schedule" }).click();
  await page.getByRole("button", { name: /^Read, Wednesday/ }).click();
  expect(await page.evaluate(() => Notification.permission)).toBe("default");
  await page.getByRole("switch", { name: "Reminder" }).click();
  await expect(page.getByText("Notifications are blocked in this browser")).toBeVisible();
  await expect(page.getByText("the reminder comes at 7:00 the next day")).toBeVisible();
});

test("Settings moves a reminder past quiet hours and mutes a child", async ({ seed, clock }) => {
  const plan = new TestFamily(TODAY);
  const reminded = { picture: "📖", timeOfDay: "18:00", reminder: true };
  plan.addStep("Read", {}, reminded);
  plan.addStep("Choose a book", { ownerId: ORGANIZER }, reminded);
  const page = await (await seed(plan.data)).open(ORGANIZER);
  const { shown } = await recordNotifications(page);
  await openFromMenu(page, "Settings");
  await page.getByLabel("Quiet from").fill("17:30");
  await page.getByRole("switch", { name: "Remind me of Mia's steps" }).click();
  await clock.advance(5000);
  await clock.moveTo(TODAY, "18:05");
  await clock.moveTo("2027-03-04", "07:00");
  await expect.poll(() => shown).toEqual(["📖 Choose a book | For you · Wed 3 Mar, 18:00"]);
});

test("a phone's browser shows a reminder from the service worker @honest", async ({
  seed,
  clock,
}) => {
  const plan = new TestFamily(TODAY);
  plan.addStep("Read", {}, { picture: "📖", timeOfDay: "18:00", reminder: true });
  const page = await (
    await seed(plan.data)
  ).open(ORGANIZER, { serviceWorkers: "allow", permissions: ["notifications"] });
  await page.evaluate(() => navigator.serviceWorker.ready);
  const [worker] = page.context().serviceWorkers();
  const shown = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ title, body }) => `${title} | ${body}`),
    );
  await page.getByRole("tab", { name: "Goals" }).click();
  await clock.run(2000);
  await clock.moveTo(TODAY, "18:00");
  await expect.poll(shown).toEqual(["📖 Read | For Mia · 18:00"]);

  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent("notificationclick", { notification }));
  });
  await expect(row(page, "Read").first()).toBeVisible();
  await expect.poll(shown).toEqual([]);
});

test("a reminder opened after midnight in child view credits its own day @earned", async ({
  seed,
  clock,
}) => {
  const plan = new TestFamily(TODAY);
  plan.addStep("Read", {}, { picture: "📖", timeOfDay: "23:59", reminder: true });
  const family = await seed(plan.data);
  const prefs = { childViewMemberId: KID, quietStart: "00:00", quietEnd: "00:00" };
  const page = await family.open(ORGANIZER, { prefs });
  const { shown, tapLatest } = await recordNotifications(page);
  await clock.run(2000);
  await clock.moveTo(TODAY, "23:59");
  await expect.poll(() => shown).toEqual(["📖 Read | For Mia · 23:59"]);
  await clock.moveTo("2027-03-04", "00:10");
  await tapLatest();
  await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  await row(page, "Read").click();
  await expect.poll(async () => allTicks(await family.read())).toMatchObject([{ date: TODAY }]);
  await page.getByRole("button", { name: "Back to today" }).click();
  await expect(row(page, "Read")).not.toBeChecked();
});
