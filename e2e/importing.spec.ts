import { stonesOf } from "@family-trail/core";
import { GUARDIAN, ORGANIZER, TestFamily } from "@family-trail/core/testing";
import { expect, test, TODAY } from "./support";
import {
  button,
  expectToday,
  giveLocalName,
  openFromMenu,
  signConsent,
  signInLocally,
  textbox,
} from "./support/accountSteps";

test("an export made offline starts the family again, and the others rejoin", async ({
  seed,
  newPhone,
  server,
}) => {
  const made = new TestFamily(TODAY);
  made.tick(made.addStep("Blow bubbles"));
  made.addStep("Pack the towels", { ownerId: GUARDIAN });
  made.addStep("Book lessons", { ownerId: ORGANIZER });
  const oldPhone = await (await seed(made.data)).open(GUARDIAN);
  await openFromMenu(oldPhone, "Settings");
  await button(oldPhone, "Back").click();
  await oldPhone.context().setOffline(true);
  await oldPhone
    .getByRole("checkbox", { name: /Pack the towels/ })
    .first()
    .click();
  await openFromMenu(oldPhone, "Settings");
  const download = oldPhone.waitForEvent("download");
  await button(oldPhone, /^Export data/).click();
  await expect(oldPhone.getByText(/Made from this phone's copy/)).toBeVisible();

  const alex = await newPhone();
  await signInLocally(alex, "Alex anew");
  await button(alex, "Not now").click();
  await button(alex, "Start from an export").click();
  await button(alex, "Give consent").click();
  await signConsent(alex);
  await giveLocalName(alex, "Alex anew");
  const chooser = alex.waitForEvent("filechooser");
  await button(alex, "Choose the file").click();
  await (await chooser).setFiles(await (await download).path());
  await expect(alex.getByText("4 members · 1 goal · 2 ticks")).toBeVisible();
  await alex.getByRole("radio", { name: "Alex" }).click();
  await button(alex, "Bring the family back").click();
  await expect(alex.getByRole("checkbox", { name: /Pack the towels/ }).first()).toBeChecked();

  await openFromMenu(alex, "Family");
  const issued = alex.waitForResponse(
    (reply) => reply.url().endsWith("/codes") && reply.request().method() === "POST",
  );
  await button(alex, /code.*Sam/).click();
  const { code, familyId } = (await (await issued).json()).data;
  const sam = await newPhone();
  await signInLocally(sam, "Sam anew", "Join with a code");
  await textbox(sam, "Code").fill(code);
  await button(sam, "Check code").click();
  await button(sam, "Join family").click();
  await expectToday(sam);
  await expect(sam.getByRole("checkbox", { name: /Book lessons/ }).first()).toBeVisible();

  const data = await server.context.families.read(familyId);
  expect(Object.keys(data.members)).toHaveLength(4);
  expect(Object.keys(data.goals).map((id) => stonesOf(data, id).length)).toEqual([2]);
});
