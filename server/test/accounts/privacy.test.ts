import { allCheers, allTicks, goalDraft } from "@family-trail/core";
import { buildCrashReport, CONSENT_POLICY_VERSION } from "@family-trail/core/accounts";
import { familyExportSchema } from "@family-trail/core/export";
import { benchFamily } from "@family-trail/core/sample";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { seedFamily } from "../../src/services/accounts/seeding";
import {
  closingOf,
  dataOf,
  DAY,
  HOUR,
  launchWorld,
  outcomeOf,
  type World,
} from "../support/households";
import { asChange, TODAY } from "../support/phones";
import { claimingWidth, sizeOfJpeg, TINY_JPEG, withSegment } from "../support/pictures";

let world: World;
beforeEach(async () => void (world = await launchWorld()));
afterEach(() => world.server.close());

const stored = async () => JSON.stringify(await world.tableRows());

/** A family with "marker" in every name and text, that has used every table. */
async function markedFamily() {
  const home = await world.household((family) => {
    for (const [memberId, name] of Object.entries({
      [KID]: "Kid",
      [TEEN]: "Teen",
      [GUARDIAN]: "Adult",
    })) {
      family.do({ type: "member.edit", memberId, fields: { displayName: `${name}marker` } });
    }
    family.addStep("Adultmarker step", { ownerId: GUARDIAN });
    family.do(goalDraft(idOf("teengoal"), { title: "Teenmarker goal", childId: TEEN }));
    family.do({ type: "family.rename", name: "Familymarker" });
    family.do({ type: "goal.edit", goalId: GOAL, fields: { notes: "Kidmarker notes" } });
  });
  const { organizer, guardian, teen, teenStep } = home;
  const outcomes = [
    await teen.change({ type: "tick.set", stepId: teenStep, date: TODAY, memberId: TEEN }),
    await guardian.change({
      type: "cheer.send",
      stepId: teenStep,
      date: TODAY,
      toId: TEEN,
      emoji: "👏",
    }),
    await teen.change({ type: "review.write", weekStart: TODAY, text: "Teenmarker review" }),
    await guardian.change({ type: "review.write", weekStart: TODAY, text: "Adultmarker review" }),
    await organizer.change({ type: "photo.set", memberId: TEEN, jpeg: TINY_JPEG }),
  ];
  expect(new Set(outcomes)).toEqual(new Set(["ok"]));
  const { code } = dataOf(await organizer.call("POST /family/codes", { kind: "adult" }));
  return { ...home, code };
}

describe("deleting the family", () => {
  test("leaves nothing of it in any table, and tells every phone", async () => {
    const { organizer, guardian, teen, familyId, tokens } = await markedFamily();
    await organizer.change({ type: "member.remove", memberId: KID });
    const payload = Buffer.from(`family:${familyId} Kidmarker`);
    await world.server.context.prisma.socketAttachment.create({ data: { payload } });
    const rowsBefore = await world.tableRows();
    expect(JSON.stringify(rowsBefore)).toMatch(/marker/);
    const closing = closingOf(await guardian.connect());

    dataOf(await organizer.call("DELETE /family"));

    expect(await closing).toBe("family_deleted");
    const { farewells, endings, rate_windows: counts = [], ...others } = await world.tableRows();
    expect(others).toEqual({});
    expect(farewells).toHaveLength(Object.keys(tokens).length);
    expect(endings.map((row) => /\w+/.exec(row)[0]).sort()).toEqual([
      "family_deleted",
      "member_removed",
    ]);
    const left = JSON.stringify([farewells, endings, counts]);
    expect(left).not.toMatch(new RegExp(`marker|${familyId}`));
    const knownHashes = JSON.stringify([rowsBefore.accounts, rowsBefore.sessions]).match(
      /[0-9a-f]{32,}/g,
    );
    expect(knownHashes.filter((hash) => JSON.stringify(farewells).includes(hash))).toEqual([]);

    world.advance(399 * DAY);
    await world.server.housekeep();
    expect(outcomeOf(await teen.call("GET /sync"))).toBe("410 family_deleted");
    await expect(teen.connect()).rejects.toEqual({ status: 410, code: "family_deleted" });

    world.advance(32 * DAY);
    await world.server.housekeep();
    expect(await world.tableRows()).toEqual({});
  });

  test("leaves another family alone, and its people free to start again", async () => {
    const [ours, theirs] = [await world.household(), await world.household()];
    dataOf(await ours.organizer.call("DELETE /family"));
    expect(dataOf(await theirs.teen.call("GET /sync")).patch.steps).toEqual(theirs.data.steps);
    const again = await world.newcomer(ours.guardian.name);
    const reply = await again.call("POST /family", { familyName: "New", displayName: "Alex" });
    expect(outcomeOf(reply)).toBe("200");
  });

  test("is never what a token unknown to the database hears", async () => {
    const stranger = world.personWith("a-token-from-another-database");
    expect(outcomeOf(await stranger.call("GET /sync"))).toBe("401 signed_out");
  });
});

describe("a member who leaves", () => {
  test("loses access at once, and is purged after 30 days on the server's clock", async () => {
    const { organizer, teen } = await markedFamily();
    const closing = closingOf(await teen.connect());
    await organizer.change({ type: "member.remove", memberId: TEEN, at: Date.now() - 90 * DAY });
    expect(await closing).toBe("member_removed");
    expect(outcomeOf(await teen.call("GET /sync"))).toBe("410 member_removed");

    world.advance(30 * DAY - HOUR);
    await world.server.housekeep();
    expect(await stored()).toContain("Teenmarker");

    const socket = await organizer.connect();
    const heard = new Promise((resolve) => socket.onAny((_name, event) => resolve(event)));
    world.advance(HOUR);
    await world.server.housekeep();
    expect(await stored()).not.toMatch(/Teenmarker|\/9j\//);
    expect(await heard).toMatchObject({ patch: { gone: { [TEEN]: true } } });
    expect((await world.tableRows()).accounts).toHaveLength(2);
    expect(await stored()).toContain("Kidmarker");
    socket.disconnect();
  });

  test("is erased at once on request", async () => {
    const { guardian, teen } = await markedFamily();
    expect(await guardian.change({ type: "member.purge", memberId: TEEN })).toBe("ok");
    expect(await stored()).not.toMatch(/Teenmarker|\/9j\//);
    expect(outcomeOf(await teen.call("GET /sync"))).toBe("410 member_removed");
  });

  test("by deleting an adult's account takes their records along", async () => {
    const { guardian } = await markedFamily();
    const { accountId } = dataOf(await guardian.call("GET /auth/session"));
    const otherPhone = await world.newcomer(guardian.name);
    const closing = closingOf(await otherPhone.connect());
    dataOf(await guardian.call("DELETE /account"));
    expect(await closing).toBe("account_deleted");
    expect(outcomeOf(await otherPhone.call("GET /sync"))).toBe("410 account_deleted");
    expect(await stored()).not.toMatch(new RegExp(`Adultmarker|${accountId}`));
  });

  test("by deleting an adult's account passes their steps on, or does neither", async () => {
    let stepId;
    const { guardian, read } = await world.household((family) => {
      stepId = family.addStep("Book lessons", { ownerId: GUARDIAN });
    });
    const leaveTo = async (heirId) => [
      outcomeOf(await guardian.call("DELETE /account", undefined, { heirId })),
      (await read()).steps[stepId].plans.at(-1).plan.ownerId,
    ];
    expect(await leaveTo("stranger00000000")).toEqual(["409 unknown_member", GUARDIAN]);
    expect(await leaveTo(ORGANIZER)).toEqual(["200", ORGANIZER]);
  });

  test("by deleting a teen's account leaves their records with the adults", async () => {
    const { teen, read } = await markedFamily();
    dataOf(await teen.call("DELETE /account"));
    expect((await read()).members[TEEN]).toMatchObject({ hasSignIn: false, removedAt: null });
    expect(allTicks(await read())).toHaveLength(1);
  });

  test("before starting a family has their signature deleted after 30 days", async () => {
    const sam = await world.newcomer();
    const proof = await world.localProof(sam.name);
    const consent = { agreed: true, policyVersion: CONSENT_POLICY_VERSION, proof };
    dataOf(await sam.call("POST /consent", { ...consent, signatureName: "Signaturemarker" }));
    world.advance(30 * DAY + HOUR);
    await world.server.housekeep();
    expect(await world.tableRows()).toEqual({});
  });
});

test("logs and crash reports hold no names, text, codes or tokens", async () => {
  const { organizer, tokens, code } = await markedFamily();
  const context = { source: "render", platform: "ios", appVersion: "1.0.0", systemVersion: "18.1" };
  const report = buildCrashReport(new TypeError("Kidmarker is not a function"), context);
  expect(outcomeOf(await organizer.call("POST /crash", report))).toBe("200");
  for (const smuggled of [
    { message: "Kidmarker" },
    { errorType: "Kidmarker" },
    { appVersion: "Kidmarker" },
  ]) {
    const reply = await organizer.call("POST /crash", { ...report, ...smuggled });
    expect(outcomeOf(reply)).toBe("400 bad_request");
  }
  await organizer.call("GET /Kidmarker");
  await organizer.call("POST /sync", { since: "", changes: [asChange({ type: "Kidmarker" })] });
  await (await world.newcomer()).join(code, { displayName: "Joinermarker" });
  // A database's error quotes the query's parameters.
  vi.spyOn(world.server.context.families, "update").mockRejectedValueOnce(
    new Error(`Failed with ('Kidmarker', '${code}')\n    at Kidmarker (${tokens[ORGANIZER]})`),
  );
  const failed = await organizer.call("POST /family/codes", { kind: "adult" });
  expect(outcomeOf(failed)).toBe("500 internal");

  const log = world.log.join("");
  expect(log).toContain("the app crashed");
  expect(log).toContain("request failed");
  for (const secret of ["marker", code, ...Object.values(tokens)])
    expect(log).not.toContain(secret);
});

test("the export has the records under their documented names", async () => {
  const { guardian, familyId, teenStep, code } = await markedFamily();
  const exported = dataOf(await guardian.call("GET /family/export"));
  const instant = expect.stringMatching(/^\d{4}-.*Z$/);
  const completionId = `${teenStep}:${TEEN}:${TODAY}`;

  expect(exported).toMatchObject({ version: 2, family: { id: familyId, organizerId: ORGANIZER } });
  expect(exported.completions).toEqual([
    {
      id: completionId,
      stepId: teenStep,
      memberId: TEEN,
      occurrenceDate: TODAY,
      completedAt: instant,
      byMemberId: TEEN,
      tickedOn: TODAY,
      tag: expect.stringMatching(/^\w{5}$/),
    },
  ]);
  expect(exported.cheers).toEqual([
    {
      id: expect.any(String),
      familyId,
      fromId: GUARDIAN,
      toId: TEEN,
      completionId,
      emoji: "👏",
      createdAt: instant,
    },
  ]);
  expect(exported.steps.find(({ id }) => id === teenStep)).toMatchObject({
    goalId: GOAL,
    ownerId: TEEN,
    title: "Lifeguard",
    recurrence: "daily",
    targetCount: 30,
    order: 1,
    deletedAt: null,
  });
  expect(exported.goals[0]).toMatchObject({ familyId, childId: KID, status: "active" });
  expect(exported.weekReviews).toHaveLength(2);
  expect(exported.joinCodes).toMatchObject([{ code, kind: "adult", usedAt: null }]);
  const memberOf = (id) => exported.members.find((member) => member.id === id);
  expect(memberOf(KID)).toMatchObject({ authUid: null, avatarPath: null, ageBand: "Kid" });
  expect(memberOf(TEEN).authUid).toMatch(/^[0-9a-f]{32}$/);
  expect(exported.avatars[memberOf(TEEN).avatarPath]).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  expect(JSON.stringify(exported)).not.toContain("stamps");
});

test("a long export arrives whole and compressed, also after a caller has hung up", async () => {
  const data = benchFamily("small", { today: TODAY });
  const tokens = await seedFamily(world.server.context, data);
  const ask = () =>
    fetch(`${world.server.url}/family/export`, {
      headers: { Authorization: `Bearer ${tokens[data.family.organizerId]}` },
    });
  await (await ask()).body.cancel();

  const response = await ask();
  const exported = familyExportSchema.parse((await response.json()).data);
  expect(response.headers.get("Content-Encoding")).toBe("gzip");
  expect(new Set(exported.completions.map(({ id }) => id)).size).toBe(500);
  expect(exported.cheers).toHaveLength(allCheers(data).length);
  expect(world.log).toEqual([]);
});

test("an avatar loses its metadata, and other files and sizes are refused by name", async () => {
  const { organizer, read } = await world.household();
  const problemWith = async (jpeg) => {
    const changes = [asChange({ type: "photo.set", memberId: KID, jpeg })];
    const { results } = dataOf(await organizer.call("POST /sync", { since: "", changes }));
    return results[0].refusal?.problem.code;
  };
  const tagged = withSegment(withSegment(TINY_JPEG, 0xe1, "Exif\0\0marker"), 0xfe, "marker");
  const trailed = Buffer.concat([Buffer.from(tagged, "base64"), Buffer.from("marker")]);
  expect(await problemWith(trailed.toString("base64"))).toBeUndefined();
  const { jpeg } = (await read()).photos[KID];
  expect(Buffer.from(jpeg, "base64").toString("latin1")).not.toMatch(/Exif|marker/);
  expect(sizeOfJpeg(jpeg)).toEqual({ width: 8, height: 8 });

  expect(await problemWith(claimingWidth(TINY_JPEG, 256))).toBeUndefined();
  expect(await problemWith(claimingWidth(TINY_JPEG, 257))).toBe("photoTooLarge");
  expect(await problemWith(`/9j/${"A".repeat(200_000)}`)).toBe("photoTooLarge");
  expect(await problemWith(btoa("<svg></svg>"))).toBe("notJpeg");
  for (const length of [4, 8, 220, 400, TINY_JPEG.length - 4]) {
    expect(await problemWith(TINY_JPEG.slice(0, length))).toBe("notJpeg");
  }
});
