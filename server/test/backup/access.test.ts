import { offerBack } from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { expect, onTestFinished, test } from "vitest";
import { networkAccess } from "../support/backends";
import { backupForTest, databaseForTest } from "../support/backups";
import { dataOf, launchWorld, outcomeOf } from "../support/households";
import { asChange, BarePhone } from "../support/phones";

async function worldOn(database) {
  const world = await launchWorld({ database });
  onTestFinished(world.server.close);
  const syncOf = async ({ token }) => outcomeOf(await world.personWith(token).call("GET /sync"));
  return {
    ...world,
    syncOf,
    afterSigningIn: async ({ name }) => syncOf(await world.newcomer(name)),
    dataOf: ({ familyId }) => world.server.context.families.read(familyId),
  };
}

const unlinkTeen = async ({ organizer }) =>
  dataOf(await organizer.call("POST /family/unlink", { memberId: TEEN }));

async function letIn(world, { organizer }, request, name?) {
  const { code } = dataOf(await organizer.call("POST /family/codes", request));
  const person = await world.newcomer(name);
  const { membership } = dataOf(await person.join(code, { displayName: "Robin" }));
  return { ...person, ...membership };
}
const AS_TEEN = { kind: "teen", targetMemberId: TEEN };

test("a restore undoes no ending, and keeps everyone who came since", async () => {
  const [database, backup] = [await databaseForTest(), backupForTest()];
  const before = await worldOn(database);
  const [deleted, thinned, rejoinedEarly, rejoinedLate, handedOver] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => before.household()),
  );
  await unlinkTeen(rejoinedEarly);
  const earlyTeen = await letIn(before, rejoinedEarly, AS_TEEN, rejoinedEarly.teen.name);
  const { code } = dataOf(await thinned.organizer.call("POST /family/codes", { kind: "adult" }));
  const visitor = await before.newcomer();
  await backup.takeFrom(database);

  dataOf(await deleted.organizer.call("DELETE /family"));
  dataOf(await visitor.call("DELETE /account"));
  await thinned.organizer.change({ type: "member.remove", memberId: GUARDIAN });
  await thinned.organizer.change({ type: "member.purge", memberId: KID });
  await unlinkTeen(thinned);
  dataOf(await thinned.organizer.call("POST /family/codes/cancel", { code }));
  const newPhone = await before.newcomer(thinned.organizer.name);
  await unlinkTeen(rejoinedLate);
  const lateTeen = await letIn(before, rejoinedLate, AS_TEEN);
  const successor = await letIn(before, handedOver, { kind: "adult" });
  dataOf(
    await handedOver.organizer.call("POST /family/organizer", { memberId: successor.memberId }),
  );
  dataOf(await handedOver.organizer.call("DELETE /account"));
  await before.server.close();

  // A second restore must not forget what the first one carried over.
  await backup.restoreInto(database);
  await backup.restoreInto(database);
  const after = await worldOn(database);

  for (const [person, outcome] of [
    [deleted.teen, "410 family_deleted"],
    [visitor, "410 account_deleted"],
    [thinned.guardian, "410 member_removed"],
    [thinned.teen, "410 sign_in_unlinked"],
    [rejoinedLate.teen, "410 sign_in_unlinked"],
    [handedOver.organizer, "410 account_deleted"],
  ]) {
    expect([await after.syncOf(person), await after.afterSigningIn(person)]).toEqual([
      outcome,
      "403 no_family",
    ]);
  }
  const staying = [thinned.organizer, newPhone, earlyTeen, lateTeen, successor, handedOver.teen];
  expect(await Promise.all(staying.map(after.syncOf))).toEqual(staying.map(() => "200"));

  expect(JSON.stringify(await after.tableRows())).not.toContain(deleted.familyId);
  const { members, gone } = await after.dataOf(thinned);
  expect([members[KID], gone[KID]]).toEqual([undefined, true]);
  expect(members[GUARDIAN]).toMatchObject({ hasSignIn: false, removedAt: expect.any(Number) });
  expect(members[TEEN]).toMatchObject({ hasSignIn: false, removedAt: null });
  expect((await after.dataOf(rejoinedLate)).members[TEEN].hasSignIn).toBe(true);
  expect(await after.dataOf(handedOver)).toMatchObject({
    family: { organizerId: successor.memberId },
    gone: { [ORGANIZER]: true },
  });
  const latecomer = await after.newcomer();
  expect(outcomeOf(await latecomer.join(code, { displayName: "Kim" }))).toBe("400 code_invalid");
});

test("where the old data is gone too, an adult's phone ends the access again", async () => {
  const [lost, backup] = [await databaseForTest(), backupForTest()];
  const before = await worldOn(lost);
  const [thinned, relinked] = [await before.household(), await before.household()];
  await backup.takeFrom(lost);
  await thinned.organizer.change({ type: "member.remove", memberId: GUARDIAN });
  await Promise.all([thinned, relinked].map(unlinkTeen));
  const held = new Map([
    [thinned, await thinned.read()],
    [relinked, await relinked.read()],
  ]);
  await before.server.close();

  const database = await databaseForTest();
  await backup.restoreInto(database);
  const after = await worldOn(database);
  const offerOf = async (home) =>
    offerBack(held.get(home), await after.dataOf(home), ORGANIZER, () => asChange({}));
  const send = ({ organizer }, changes) =>
    new BarePhone(networkAccess(after.server.url), organizer.token).send(...changes);

  const unlink = { type: "member.unlink", memberId: TEEN };
  expect(await after.personWith(thinned.teen.token).change(unlink)).toBe("adultsOnly");
  const guardian = after.personWith(thinned.guardian.token);
  expect(await guardian.change({ ...unlink, memberId: ORGANIZER })).toBe("notAChild");

  await send(thinned, await offerOf(thinned));
  expect(await after.syncOf(thinned.guardian)).toBe("410 member_removed");
  expect(await after.syncOf(thinned.teen)).toBe("410 sign_in_unlinked");
  expect(await after.afterSigningIn(thinned.teen)).toBe("403 no_family");

  // This phone's word arrives late, when the teen has been given a new sign-in.
  const lateOffer = await offerOf(relinked);
  const home = { organizer: after.personWith(relinked.organizer.token) };
  await unlinkTeen(home);
  const teen = await letIn(after, home, AS_TEEN);
  expect(lateOffer).toMatchObject([unlink]);
  await send(relinked, lateOffer);
  expect(await after.syncOf(teen)).toBe("200");
});
