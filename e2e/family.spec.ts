import { applyPatch, currentPlan } from "@family-trail/core";
import { unlinkNowPatch } from "@family-trail/core/accounts";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { writeFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { sizeOfJpeg, withSegment } from "../server/test/support/pictures";
import { expect, test, TODAY } from "./support";
import {
  button,
  expectToday,
  expectWelcome,
  openFromMenu,
  signInLocally,
  textbox,
} from "./support/accountSteps";

// The crash report that one test sends would be logged as a warning.
test.use({ serverEnv: { LOG_LEVEL: "error" } });

function familyWithSteps() {
  const family = new TestFamily(TODAY);
  family.tick(family.addStep("Blow bubbles"));
  family.addStep("Swim a length", { ownerId: TEEN });
  const adultStep = family.addStep("Book lessons", { ownerId: GUARDIAN });
  return { data: family.data, adultStep };
}

const savedOn = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function shownCode(page: Page): Promise<string> {
  const code = await page.getByTestId("join-code").innerText();
  await button(page, "Close").click();
  return code;
}

async function enterCode(page: Page, name: string, code: string) {
  await signInLocally(page, name, "Join with a code");
  await textbox(page, "Code").fill(code);
  await button(page, "Check code").click();
}

async function takeTour(page: Page, firstWords: string) {
  const card = page.getByRole("dialog", { name: "Tour" });
  await expect(card).toContainText(firstWords);
  for (const [index, next] of ["Next", "Next", "Got it"].entries()) {
    await expect(card).toContainText(`${index + 1} of 3`);
    await expect(page.getByTestId("tour-spotlight")).toBeInViewport();
    await button(page, next).click();
  }
  await expect(card).toBeHidden();
}

test(
  "a teen joins with a code, which then works for nobody else",
  { tag: ["@check4", "@check5"] },
  async ({ seed, newPhone, server }) => {
    const { data } = familyWithSteps();
    const family = await seed(applyPatch(data, unlinkNowPatch(data.members[TEEN]!, 0)));
    const parent = await family.open(ORGANIZER);
    await openFromMenu(parent, "Family");
    await button(parent, "Issue teen code for Leo").click();
    const code = await shownCode(parent);

    const teen = await newPhone({ prefs: { tourDone: false } });
    await enterCode(teen, "Leo", code.toLowerCase());
    await expect(teen.getByText("You are joining Made-up family as Leo, a teen")).toBeVisible();
    await button(teen, "Join family").click();
    await takeTour(teen, "today's steps below");
    await expect(teen.getByRole("checkbox", { name: /Swim a length/ }).first()).toBeVisible();
    await expect(teen.getByRole("checkbox", { name: /Blow bubbles|Book lessons/ })).toHaveCount(0);
    await expect(teen.getByRole("radio", { name: /^Mia/ })).toHaveCount(0);
    await expect(button(parent, "Leo, Teen · has a sign-in")).toBeVisible();
    await expect(parent.getByText("Open codes")).toHaveCount(0);

    const stranger = await newPhone();
    await enterCode(stranger, "Stranger", code);
    await expect(stranger.getByText("Code invalid or expired")).toBeVisible();
    expect(await server.context.prisma.account.count({ where: { familyId: null } })).toBe(1);

    await button(parent, /^Leo,/).click();
    await button(parent, /^Unlink sign-in/).click();
    await button(parent, "Unlink").click();
    await expect(teen.getByText("A parent unlinked your sign-in.")).toBeVisible();
  },
);

test("a Kid gets no code, and appears in the switcher", { tag: "@check6" }, async ({ seed }) => {
  const page = await (await seed(familyWithSteps().data)).open(ORGANIZER);
  await openFromMenu(page, "Family");
  await button(page, "Add child").click();
  await textbox(page, "Child's name").fill("Noor");
  await page.getByRole("radio", { name: /^Kid/ }).click();
  await button(page, "Save").click();
  await expect(button(page, /^Noor, Kid/)).toBeVisible();
  await expect(button(page, /code/)).toHaveCount(0);
  await button(page, "Back").click();
  await expect(page.getByRole("radio", { name: /^Noor/ })).toBeVisible();

  await openFromMenu(page, "Family");
  await button(page, /^Noor, Kid/).click();
  await page.getByRole("radio", { name: /^Teen/ }).click();
  await button(page, "Save").click();
  await expect(button(page, "Issue teen code for Noor")).toBeVisible();
});

test("an invited adult joins and takes over as Organizer", async ({ seed, newPhone }) => {
  const family = await seed(familyWithSteps().data);
  const sam = await family.open(ORGANIZER);
  await openFromMenu(sam, "Family");
  await button(sam, "Invite adult").click();
  const jo = await newPhone({ prefs: { tourDone: false } });
  await enterCode(jo, "Jo", await shownCode(sam));
  await textbox(jo, "Your name").fill("Jo");
  await button(jo, "Join family").click();
  await takeTour(jo, "Tap a face");

  await button(sam, "Back").click();
  await openFromMenu(sam, "Settings");
  await button(sam, "Delete my account").click();
  await button(sam, "Jo").click();
  await button(sam, /^Make Organizer/).click();
  await button(sam, "Hand over").click();
  await expect(sam.getByText("Jo is now the Organizer.")).toBeVisible();
  await button(sam, "Back").click();
  await button(sam, "Delete my account").click();
  await button(sam, "Delete account").click();
  await expect(sam.getByText("Your account was deleted")).toBeVisible();
  const { family: record, members } = await family.read();
  expect(members[ORGANIZER]).toBeUndefined();
  expect(members[record.organizerId]?.displayName).toBe("Jo");
});

test("a removed adult's steps are passed on, and their data can go at once", async ({ seed }) => {
  const { data, adultStep } = familyWithSteps();
  const family = await seed(data);
  const [sam, alex] = [await family.open(ORGANIZER), await family.open(GUARDIAN)];
  await expectToday(alex);
  await openFromMenu(sam, "Family");
  await button(sam, /^Alex,/).click();
  await button(sam, "Remove from family").click();
  await expect(sam.getByRole("radio", { name: "Sam" })).toBeChecked();
  await button(sam, "Remove").click();
  await expect(alex.getByText("You are no longer in the family")).toBeVisible();
  await expect.poll(() => savedOn(alex)).not.toContain("Mia");

  await button(sam, "Back").click();
  await openFromMenu(sam, "Settings");
  await button(sam, /^Review data/).click();
  await button(sam, "Ticks, 1").click();
  await expect(sam.getByText("3 March 2027 · ticked by Sam")).toBeVisible();
  await sam.getByRole("radio", { name: "Alex" }).click();
  await expect(sam.getByText("Removed · erased on 2 April")).toBeVisible();
  await button(sam, "Delete Alex's data now").click();
  await button(sam, "Delete now").click();
  await expect.poll(async () => (await family.read()).gone[GUARDIAN]).toBe(true);
  await expect.poll(() => savedOn(sam)).not.toContain("Alex");
  expect(currentPlan((await family.read()).steps[adultStep]!).ownerId).toBe(ORGANIZER);
});

test("a photo becomes a 256 px avatar without its EXIF", async ({ seed }) => {
  const family = await seed(familyWithSteps().data);
  const page = await family.open(ORGANIZER);
  async function choose(name: string, buffer: Buffer) {
    // By its path, since sending a large buffer to the page takes many seconds.
    const file = test.info().outputPath(name);
    writeFileSync(file, buffer);
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Choose photo").click();
    await (await chooser).setFiles(file);
  }
  await openFromMenu(page, "Family");
  await button(page, /^Mia,/).click();

  await choose("notes.pdf", Buffer.from("%PDF"));
  await expect(page.getByText("That file is not a photo")).toBeVisible();
  await choose("huge.jpg", Buffer.alloc(31e6));
  await expect(page.getByText("larger than 30 MB")).toBeVisible();
  await choose("broken.jpg", Buffer.from("not a picture"));
  await expect(page.getByText("That file is not a photo")).toBeVisible();

  const photo = (await page.screenshot({ type: "jpeg" })).toString("base64");
  const tagged = withSegment(photo, 0xe1, "Exif\0\0placemarker");
  await choose("holiday.jpg", Buffer.from(tagged, "base64"));
  await expect(button(page, "Change photo")).toBeVisible();
  await button(page, "Save").click();
  await expect.poll(async () => (await family.read()).photos[KID]).toBeDefined();
  const jpeg = (await family.read()).photos[KID]?.jpeg ?? "";
  expect(sizeOfJpeg(jpeg)).toEqual({ width: 256, height: 256 });
  expect(atob(jpeg)).not.toContain("placemarker");

  const other = await family.open(GUARDIAN);
  await expectToday(other);
  await other.context().setOffline(true);
  await openFromMenu(other, "Family");
  const avatar = button(other, /^Mia,/).locator("img");
  await expect(avatar).toHaveJSProperty("naturalWidth", 256);
});

test("export, then deletion reaches every phone", { tag: "@check11" }, async ({ seed, server }) => {
  const family = await seed(familyWithSteps().data);
  const sam = await family.open(ORGANIZER);
  const [online, offline] = [await family.open(GUARDIAN), await family.open(TEEN)];
  await expectToday(online);
  await expect.poll(() => savedOn(offline)).toContain("Mia");
  await offline.context().setOffline(true);

  await openFromMenu(sam, "Settings");
  const download = sam.waitForEvent("download");
  await button(sam, /^Export data/).click();
  expect((await download).suggestedFilename()).toBe(`family-trail-${TODAY}.json`);
  const exported = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(exported).toMatchObject({
    version: 2,
    goals: [{ title: "Learn to swim" }],
    steps: [{ title: "Blow bubbles" }, { title: "Swim a length" }, { title: "Book lessons" }],
    completions: [{ memberId: KID, occurrenceDate: TODAY }],
  });

  await button(sam, /^Delete family/).click();
  await button(sam, "Delete everything").click();
  await expectWelcome(sam);
  await offline.context().setOffline(false);
  for (const page of [sam, online, offline]) {
    await expect(page.getByText("The family was deleted")).toBeVisible();
    await expect.poll(() => savedOn(page)).not.toMatch(/Mia|Learn to swim/);
  }
  const { prisma } = server.context;
  const tables = await prisma.$queryRaw<{ name: string }[]>`
    SELECT table_name::text AS name FROM information_schema.tables
    WHERE table_schema = current_schema() ORDER BY 1`;
  const filled: string[] = [];
  for (const { name } of tables) {
    const rows = await prisma.$queryRawUnsafe<unknown[]>(`SELECT 1 AS one FROM "${name}"`);
    if (rows.length > 0) filled.push(name);
  }
  // What stays names nobody: why a token died, and short-lived counts of requests under a hash.
  expect(filled).toEqual(["applied_migrations", "endings", "farewells", "rate_windows"]);
});

test("an uncaught error is reported without its message", async ({ seed, faults }) => {
  const page = await (await seed(familyWithSteps().data)).open(ORGANIZER);
  await expectToday(page);
  const answer = page.waitForResponse("**/crash");
  await page.evaluate(() => void Promise.reject(new RangeError("Mia cannot swim")));
  expect((await answer).status()).toBe(200);
  const report = (await answer).request().postData();
  expect(report).toContain("RangeError");
  expect(report).not.toContain("Mia");
  expect(faults.splice(0)).toHaveLength(1);
});
