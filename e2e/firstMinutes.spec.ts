import { allTicks } from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TestFamily } from "@family-trail/core/testing";
import UPNG from "@pdf-lib/upng";
import { everydayFamily, row } from "./dailySteps";
import { expect, test, TODAY } from "./support";
import {
  button,
  expectToday,
  expectWelcome,
  openFromMenu,
  signInLocally,
  textbox,
} from "./support/accountSteps";

test("an invitation link outlasts sign-in, and both sides see its role @honest", async ({
  seed,
  newPhone,
}) => {
  const family = await seed(new TestFamily(TODAY).data);
  const sam = await family.open(ORGANIZER, { permissions: ["clipboard-read", "clipboard-write"] });
  await openFromMenu(sam, "Family");
  await button(sam, "Invite adult").click();
  await expect(sam.getByText("Whoever uses this becomes a parent or guardian")).toBeVisible();
  await expect(sam.getByRole("img", { name: "QR code" })).toBeVisible();
  await button(sam, "Share invitation").click();
  await expect(sam.getByText("Copied.")).toBeVisible();
  const [link, code] = /http\S+#(\w{8})/.exec(
    await sam.evaluate(() => navigator.clipboard.readText()),
  );

  const jo = await newPhone();
  const addresses = [];
  jo.on("request", (request) =>
    addresses.push(request.url().split("#")[0], request.headers().referer),
  );
  await expectWelcome(jo);
  await jo.goto(link);
  const policy = jo.context().waitForEvent("page");
  await jo.getByRole("link", { name: "Privacy policy" }).click();
  await expect((await policy).getByRole("heading", { name: "For how long" })).toBeVisible();
  await (await policy).close();
  await signInLocally(jo, "Jo", "Accept the invitation");
  await expect(
    jo.getByText("You are joining Made-up family as a parent or guardian"),
  ).toBeVisible();
  expect(Object.keys((await family.read()).members)).toHaveLength(4);
  await textbox(jo, "Your name").fill("Jo");
  await button(jo, "Join family").click();
  await expectToday(jo);
  expect([jo.url(), ...addresses].join()).not.toContain(code);
  await expect(sam.getByText("Code for an adult")).toHaveCount(0);

  const stranger = await newPhone();
  await signInLocally(stranger, "Robin", "Already in a family? Sign in");
  await button(stranger, "Join with a code").click();
  await textbox(stranger, "Code").fill(link);
  await button(stranger, "Check code").click();
  await expect(stranger.getByText("Code invalid or expired")).toBeVisible();
});

test("a new family's tour ends with a first goal and a first tick @honest", async ({ seed }) => {
  const family = await seed({ ...new TestFamily(TODAY).data, goals: {} });
  const page = await family.open(ORGANIZER, { prefs: { tourDone: false } });
  const card = page.getByRole("dialog", { name: "Tour" });
  await button(page, "Choose a first goal").click();
  await button(page, /^Ride a bike,/).click();
  await button(page, "Save goal for Mia").dblclick({ delay: 40 });
  await expect(card).toContainText("Each goal is a trail");
  await button(page, "Next").click();
  await expect(page.getByTestId("schedule-line").first()).toBeVisible();
  await button(page, "Next").click();
  await expect(card).toContainText("Tick the first step");
  await page.getByRole("checkbox").first().click();
  await expect(card).toContainText("That was the first stone");
  await button(page, "Got it").click();
  await expect(card).toBeHidden();
  await expect.poll(async () => Object.keys((await family.read()).goals).length).toBe(1);
});

test("a second tap does not act on what lay beneath, and Save stays above the keyboard @honest", async ({
  seed,
}) => {
  const plan = everydayFamily();
  for (const title of ["Sweep", "Dust", "Fold", "Sort", "Wipe", "Rake"]) plan.addStep(title);
  const family = await seed(plan.data);
  const page = await family.open(ORGANIZER, {
    prefs: { shownMemberId: KID },
    reducedMotion: "reduce",
  });
  await button(page, "Options for Read together").first().click();
  await button(page, /^Not today/).dblclick({ delay: 40 });
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
  await row(page, "Brush teeth").click();
  await expect.poll(async () => allTicks(await family.read()).length).toBe(1);

  await openFromMenu(page, "Family");
  await button(page, "Add child").click();
  await textbox(page, "Child's name").click();
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, "height", { value: 500 });
    visualViewport.dispatchEvent(new Event("resize"));
  });
  const { y, height } = await button(page, "Save").boundingBox();
  expect(y + height).toBeLessThanOrEqual(500);
});

test("a see-through photo that is saved at once is kept, on white @honest", async ({ seed }) => {
  const family = await seed(new TestFamily(TODAY).data);
  const page = await family.open(ORGANIZER);
  await openFromMenu(page, "Family");
  await button(page, /^Mia,/).click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose photo").click();
  await button(page, "Save").click();
  const buffer = Buffer.from(UPNG.default.encode([new ArrayBuffer(300 * 300 * 4)], 300, 300, 0));
  await (await chooser).setFiles({ name: "clear.png", mimeType: "image/png", buffer });
  await expect.poll(async () => (await family.read()).photos[KID]).toBeTruthy();
  const corner = await page.evaluate(
    async (jpeg) => {
      const picture = await createImageBitmap(
        await (await fetch(`data:image/jpeg;base64,${jpeg}`)).blob(),
      );
      const canvas = new OffscreenCanvas(1, 1).getContext("2d");
      canvas.drawImage(picture, 0, 0);
      return [...canvas.getImageData(0, 0, 1, 1).data];
    },
    (await family.read()).photos[KID].jpeg,
  );
  expect(corner).toEqual([255, 255, 255, 255]);
});

test("a lost answer is no failure, and a failed deletion moves no step @honest", async ({
  seed,
}) => {
  const family = await seed(everydayFamily().data);
  const page = await family.open(ORGANIZER);
  await page.route("**/family/organizer", async (route) => {
    await route.fetch({ headers: await route.request().allHeaders() });
    await route.abort();
  });
  await openFromMenu(page, "Family");
  await button(page, /^Alex,/).click();
  await button(page, /^Make Organizer/).click();
  await button(page, "Hand over").click();
  await expect(page.getByText("Alex is now the Organizer.")).toBeVisible();
  const { steps, family: record } = await family.read();
  expect(record.organizerId).toBe(GUARDIAN);

  await page.route("**/account?*", (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await openFromMenu(page, "Settings");
  await button(page, "Delete my account").click();
  await button(page, "Delete account").click();
  await expect(page.getByText(/did not work|needs a connection/)).toBeVisible();
  expect((await family.read()).steps).toEqual(steps);
});
