import { applyPatch } from "@family-trail/core";
import { unlinkNowPatch } from "@family-trail/core/accounts";
import { GUARDIAN, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { closingOf, dataOf, HOUR, launchWorld, outcomeOf, type World } from "../support/households";
import { newTestId } from "../support/phones";

let world: World;
beforeAll(async () => void (world = await launchWorld()));
afterAll(() => world.server.close());

const INVALID = "400 code_invalid";
const LOCKED = "429 code_locked";

const issue = (adult, kind, targetMemberId = null) =>
  adult.call("POST /family/codes", { kind, targetMemberId });

async function familyAwaiting(memberId, kind) {
  const home = await world.household((family) => {
    family.data = applyPatch(family.data, unlinkNowPatch(family.data.members[memberId], 0));
  });
  return { ...home, ...dataOf(await issue(home.organizer, kind, memberId)) };
}

const tryAsNewcomer = async (code, more?) =>
  outcomeOf(await (await world.newcomer()).join(code, more));

describe("a teen code", () => {
  test("links the teen, typed in any case with spaces or dashes", async () => {
    const { code, familyId, read } = await familyAwaiting(TEEN, "teen");
    expect(code).toMatch(/^[A-Z2-9]{8}$/);
    const leo = await world.newcomer();
    const typed = ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)} `;
    expect(dataOf(await leo.join(typed)).membership).toEqual({ familyId, memberId: TEEN });
    expect((await read()).members[TEEN]).toMatchObject({ hasSignIn: true, role: "child" });
  });

  test("is only for a Teen without a sign-in", async () => {
    const { organizer } = await world.household();
    for (const target of [KID, TEEN, GUARDIAN, null]) {
      expect(outcomeOf(await issue(organizer, "teen", target))).toBe("409 no_code_for_member");
    }
    expect(outcomeOf(await issue(organizer, "adult", KID))).toBe("409 no_code_for_member");
    expect(outcomeOf(await issue(organizer, "teen", newTestId()))).toBe("404 unknown_member");
  });

  test.each([
    ["made a Kid again", { type: "member.edit", memberId: TEEN, fields: { ageBand: "Kid" } }],
    ["removed", { type: "member.remove", memberId: TEEN }],
    ["erased", { type: "member.purge", memberId: TEEN }],
  ])("stops working when the teen is %s", async (_how, draft) => {
    const { code, organizer } = await familyAwaiting(TEEN, "teen");
    expect(await organizer.change(draft)).toBe("ok");
    expect(dataOf(await organizer.call("GET /family/codes"))).toEqual([]);
    expect(await tryAsNewcomer(code)).toBe(INVALID);
  });

  test("replaces the teen's earlier one", async () => {
    const { code, organizer } = await familyAwaiting(TEEN, "teen");
    const newer = dataOf(await issue(organizer, "teen", TEEN));
    expect(dataOf(await organizer.call("GET /family/codes"))).toEqual([newer]);
    expect(await tryAsNewcomer(code)).toBe(INVALID);
  });
});

describe("an adult code", () => {
  test("asks for a name without being used up, then adds a guardian", async () => {
    const { organizer, read } = await world.household();
    const { code } = dataOf(await issue(organizer, "adult"));
    const jo = await world.newcomer();
    expect(outcomeOf(await jo.join(code))).toBe("422 name_needed");
    const { memberId } = dataOf(await jo.join(code, { displayName: "Jo" })).membership;
    const joined = { displayName: "Jo", role: "guardian", ageBand: "Adult", hasSignIn: true };
    expect((await read()).members[memberId]).toMatchObject(joined);
  });

  test("can give a sign-in back to an adult who has none, as after a restore", async () => {
    const { code } = await familyAwaiting(GUARDIAN, "adult");
    expect(dataOf(await (await world.newcomer()).join(code)).membership.memberId).toBe(GUARDIAN);
  });

  test("lets exactly one of several racing phones in", async () => {
    const { organizer, read } = await world.household();
    const { code } = dataOf(await issue(organizer, "adult"));
    const racers = await Promise.all([1, 2, 3, 4, 5].map(() => world.newcomer()));
    const replies = await Promise.all(racers.map((each) => each.join(code, { displayName: "Jo" })));
    expect(replies.map(outcomeOf).sort()).toEqual(["200", INVALID, INVALID, INVALID, INVALID]);
    expect(Object.keys((await read()).members)).toHaveLength(5);
  });

  test("dies with the removal of the adult who issued it, or when cancelled", async () => {
    const { organizer, guardian } = await world.household();
    const theirs = dataOf(await issue(guardian, "adult"));
    const cancelled = dataOf(await issue(organizer, "adult"));
    await organizer.change({ type: "member.remove", memberId: GUARDIAN });
    dataOf(await organizer.call("POST /family/codes/cancel", cancelled));
    expect(await tryAsNewcomer(theirs.code, { displayName: "Jo" })).toBe(INVALID);
    expect(await tryAsNewcomer(cancelled.code, { displayName: "Jo" })).toBe(INVALID);
  });
});

test("a code lasts 48 hours, and used, expired and unknown ones get the same answer", async () => {
  const [used, expired] = [await familyAwaiting(TEEN, "teen"), await familyAwaiting(TEEN, "teen")];
  world.advance(47.9 * HOUR);
  expect(await tryAsNewcomer(used.code)).toBe("200");
  const answers = [await (await world.newcomer()).join(used.code)];
  world.advance(0.1 * HOUR);
  for (const code of [expired.code, "ZZZZZZZZ", "short", "\u0000😀"]) {
    answers.push(await (await world.newcomer()).join(code));
  }
  const error = { code: "code_invalid", message: "Code invalid or expired" };
  expect(answers).toEqual(answers.map(() => ({ status: 400, body: { success: false, error } })));
});

describe("five wrong codes in an hour", () => {
  test("count look-ups too, which name the role and do not use the code up", async () => {
    const { code } = await familyAwaiting(TEEN, "teen");
    const guesser = await world.newcomer();
    const lookUp = (typed) =>
      guesser.call("POST /join/preview", { code: typed, deviceId: newTestId() });
    const role = { kind: "teen", familyName: "Made-up family", memberName: "Leo" };
    expect(dataOf(await lookUp(`Join us: https://trail.example/join#${code}\n`))).toEqual(role);
    for (const guess of [lookUp, lookUp, lookUp, guesser.join, guesser.join]) {
      expect(outcomeOf(await guess("ZZZZZZZZ"))).toBe(INVALID);
    }
    expect([outcomeOf(await lookUp(code)), outcomeOf(await guesser.join(code))]).toEqual([
      LOCKED,
      LOCKED,
    ]);
    expect(await tryAsNewcomer(code)).toBe("200");
  });

  test("lock the account on any device, even for a right code, until the hour is over", async () => {
    const { code } = await familyAwaiting(TEEN, "teen");
    const guesser = await world.newcomer();
    for (let wrong = 0; wrong < 5; wrong++) {
      expect(outcomeOf(await guesser.join("ZZZZZZZZ"))).toBe(INVALID);
    }
    world.advance(0.9 * HOUR);
    expect(outcomeOf(await guesser.join(code))).toBe(LOCKED);
    world.advance(0.1 * HOUR);
    expect(outcomeOf(await guesser.join(code))).toBe("200");
  });

  test("lock the device for any account, and no other device", async () => {
    const { code } = await familyAwaiting(TEEN, "teen");
    const device = { deviceId: newTestId() };
    for (let wrong = 0; wrong < 5; wrong++) await tryAsNewcomer("ZZZZZZZZ", device);
    expect(await tryAsNewcomer(code, device)).toBe(LOCKED);
    expect(await tryAsNewcomer(code)).toBe("200");
  });

  test("are all that guesses sent at once get", async () => {
    const guesser = await world.newcomer();
    const replies = await Promise.all(Array.from({ length: 20 }, () => guesser.join("ZZZZZZZZ")));
    const locked = replies.filter((reply) => outcomeOf(reply) === LOCKED);
    expect(locked.length).toBeGreaterThanOrEqual(15);
  });

  test("still count after the account is deleted and made again", async () => {
    const guesser = await world.newcomer();
    for (let wrong = 0; wrong < 5; wrong++) await guesser.join("ZZZZZZZZ");
    dataOf(await guesser.call("DELETE /account"));
    expect(outcomeOf(await (await world.newcomer(guesser.name)).join("ZZZZZZZZ"))).toBe(LOCKED);
  });
});

describe("roles", () => {
  test("unlinking signs the teen out, keeps their history and allows a new code", async () => {
    const { guardian, teen, read, data } = await world.household();
    const closing = closingOf(await teen.connect());
    dataOf(await guardian.call("POST /family/unlink", { memberId: TEEN }));
    expect(await closing).toBe("sign_in_unlinked");
    expect(outcomeOf(await teen.call("GET /sync"))).toBe("410 sign_in_unlinked");
    expect((await read()).steps).toEqual(data.steps);

    const { code } = dataOf(await issue(guardian, "teen", TEEN));
    expect(outcomeOf(await (await world.newcomer(teen.name)).join(code))).toBe("200");
  });

  test("an adult cannot be unlinked", async () => {
    const { guardian } = await world.household();
    const reply = await guardian.call("POST /family/unlink", { memberId: ORGANIZER });
    expect(outcomeOf(reply)).toBe("409 not_a_teen");
  });

  test("handing over leaves exactly one Organizer, who is an adult with a sign-in", async () => {
    const { organizer, read } = await world.household();
    const handTo = async (memberId) =>
      outcomeOf(await organizer.call("POST /family/organizer", { memberId }));
    for (const id of [TEEN, KID, ORGANIZER]) expect(await handTo(id)).toBe("409 not_a_guardian");
    expect(await handTo(GUARDIAN)).toBe("200");

    const { family, members } = await read();
    expect(family.organizerId).toBe(GUARDIAN);
    expect([members[GUARDIAN].role, members[ORGANIZER].role]).toEqual(["organizer", "guardian"]);
    expect(outcomeOf(await organizer.call("DELETE /family"))).toBe("403 organizer_only");
    expect(outcomeOf(await organizer.call("DELETE /account"))).toBe("200");
  });
});
