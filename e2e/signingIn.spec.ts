import { ORGANIZER, TestFamily } from "@family-trail/core/testing";
import { startMockProviders } from "../server/test/support/mockProviders";
import { expect, test, TODAY } from "./support";
import { addressSettings } from "./support/address";
import {
  button,
  expectToday,
  expectWelcome,
  giveLocalName,
  openFromMenu,
  setUpFamily,
  signConsent,
  signInLocally,
  textbox,
} from "./support/accountSteps";

test("a new adult consents, sets up a family and finds it again", async ({ newPhone, server }) => {
  const page = await newPhone();
  await signInLocally(page, "Sam");
  await button(page, "Confirm and agree").click();
  await expect(page.getByText("Tick the box to agree.")).toBeVisible();
  await signConsent(page);
  await giveLocalName(page, "Somebody else");
  await expect(page.getByText("That was a different account.")).toBeVisible();
  await button(page, "Confirm and agree").click();
  await giveLocalName(page, "Sam");

  await expect(textbox(page, "Child's name")).toBeVisible();
  await page.reload();
  await textbox(page, "Child's name").fill("M".repeat(31));
  await button(page, "Create family").click();
  await expect(page.getByText("Keep it to 30 characters")).toBeVisible();
  await expect(textbox(page, "Child's name")).toHaveValue("M".repeat(31));
  await setUpFamily(page, "Mia");
  expect(await page.evaluate(() => document.cookie + location.hash)).toBe("");

  await server.restart();
  const secondPhone = await newPhone();
  await signInLocally(secondPhone, "sam", "Already in a family? Sign in");
  await openFromMenu(secondPhone, "Family");
  await expect(button(secondPhone, /^Mia, Kid/)).toBeVisible();
});

test(
  "Add child leads to Consent until it is given",
  { tag: "@check1" },
  async ({ newPhone, server }) => {
    const page = await newPhone();
    const consentHeading = page.getByRole("heading", { name: "Your consent" });
    const memberCount = () =>
      server.context.prisma.familyRecord.count({ where: { kind: "members" } });
    await signInLocally(page, "Sam");
    await button(page, "Not now").click();
    await button(page, "Add child").click();
    await expect(consentHeading).toBeVisible();
    await button(page, "Not now").click();
    await setUpFamily(page);

    await button(page, "Add child").click();
    await expect(consentHeading).toBeVisible();
    await button(page, "Back").click();
    await openFromMenu(page, "Family");
    await button(page, "Add child").click();
    await expect(consentHeading).toBeVisible();
    await expect(textbox(page, "Child's name")).toHaveCount(0);
    expect(await memberCount()).toBe(1);

    await signConsent(page);
    await giveLocalName(page, "Sam");
    await textbox(page, "Child's name").fill("Mia");
    await button(page, "Save").click();
    await expect.poll(memberCount).toBe(2);
  },
);

test("the local sign-in asks for the link when it was opened without it", async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await signInLocally(page, "Sam");
  await textbox(page, "Link from the server").fill(`${server.url}/#key=wrong`);
  await button(page, "Continue").click();
  await expect(page.getByText("This is not the link of the running server.")).toBeVisible();
  await textbox(page, "Link from the server").fill(server.link);
  await button(page, "Continue").click();
  await expect(page.getByRole("heading", { name: "Your consent" })).toBeVisible();
});

test("sign-in waits for the server, retries, and cancels back to Welcome", async ({
  newPhone,
  server,
}) => {
  const page = await newPhone();
  await expectWelcome(page);
  // The sign-in screen comes in a second file, which must arrive before the server goes.
  await page.reload({ waitUntil: "commit" });
  await page.waitForEvent("requestfinished", (request) => request.url().includes("/screens-"));
  await expectWelcome(page);
  await server.close();
  await button(page, "Start a family").click();
  await expect(page.getByText("Waiting for the server…")).toBeVisible();
  await server.restart();
  await button(page, "Continue with Apple").click();
  await button(page, "Close").click();
  await expectWelcome(page);

  await page.route("**/auth/session", (route) => route.fulfill({ status: 503 }), { times: 2 });
  await signInLocally(page, "Sam");
  await expect(page.getByRole("heading", { name: "Your consent" })).toBeVisible();
});

test("signing out offline asks about unsent changes, and lasts", async ({ seed, server }) => {
  const page = await (await seed(new TestFamily(TODAY).data)).open(ORGANIZER);
  const sessionCount = () => server.context.prisma.session.count();
  await openFromMenu(page, "Family");
  await page.context().setOffline(true);
  await button(page, "Invite adult").click();
  await expect(page.getByText("This needs a connection.")).toBeVisible();
  await button(page, "Rename family").click();
  await textbox(page, "Family name").fill("Unsent name");
  await button(page, "Save").click();
  await button(page, "Back").click();
  await openFromMenu(page, "Settings");
  await button(page, /^Sign out,/).click();
  await expect(page.getByText("One change on this phone has not reached")).toBeVisible();
  await button(page, "Sign out anyway").click();
  await expectWelcome(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Mia");

  const before = await sessionCount();
  await page.context().setOffline(false);
  await page.reload();
  await expect.poll(sessionCount).toBe(before - 1);
  await expectWelcome(page);
});

const withProviders = test.extend<{ mocks: Awaited<ReturnType<typeof startMockProviders>> }>({
  mocks: async ({ clock }, use) => {
    const mocks = await startMockProviders(clock.now);
    await use(mocks);
    await mocks.stop();
  },
  otherOrigins: ({ mocks }, use) => use([mocks.google.url, mocks.apple.url]),
  serverEnv: async ({ mocks }, use) => {
    await use({ ...mocks.env, ...(await addressSettings()) });
  },
});

for (const [provider, label] of [
  ["google", "Continue with Google"],
  ["apple", "Continue with Apple"],
] as const) {
  withProviders(
    `${label} goes to an independent provider and back, keeping the form @honest`,
    async ({ newPhone, mocks, server }) => {
      const page = await newPhone();
      const { service } = mocks[provider].server;
      const signInThroughProvider = async () => {
        await button(page, "Start a family").click();
        await button(page, label).click();
      };

      const cancelOnce = () =>
        service.once("beforeAuthorizeRedirect", ({ url }) => {
          url.searchParams.delete("code");
          url.searchParams.set("error", "access_denied");
        });
      cancelOnce();
      await signInThroughProvider();
      await expectWelcome(page);

      await signInThroughProvider();
      await expect(textbox(page, "Your full name")).toBeVisible();
      cancelOnce();
      await Promise.all([page.waitForRequest("**/signed-in.js"), signConsent(page)]);
      await expect(textbox(page, "Your full name")).toHaveValue("Sam Rivera");
      await button(page, "Confirm and agree").click();
      await setUpFamily(page, "Mia");
      const consent = await server.context.prisma.consentRecord.findFirstOrThrow();
      expect(consent.method).toContain(provider);
      expect(mocks[provider].tokenRequests).toHaveLength(2);

      await openFromMenu(page, "Settings");
      await button(page, /^Sign out,/).click();
      await signInThroughProvider();
      await expectToday(page);
      expect(page.context().pages()).toHaveLength(1);
      expect((await page.reload()).headers()["cross-origin-opener-policy"]).toBe("same-origin");
    },
  );
}
