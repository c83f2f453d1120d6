import {
  applyPatch,
  comingDays,
  DEFAULT_QUIET_HOURS,
  emptyFamilyData,
  goalProgress,
  inboxOf,
  listsFor,
  lostTextsOf,
  membersOf,
  oneMoreList,
  planReminders,
  readPatch,
  rowFacts,
  stonesOf,
  streakOf,
  weekSummary,
} from "@family-trail/core";
import { exportJsonOf } from "@family-trail/core/export";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { growthOf, ORIGIN, readCursor, writeCursor } from "../src/services/sync/commits";
import { realBackend } from "./support/backends";
import { launchWorld } from "./support/households";
import { BarePhone, filled, seedFamily, tickOf } from "./support/phones";
import { WILD_NOW, WILD_TODAY, wildChange } from "./support/wildChanges";

const seed = Number(process.env.FUZZ_SEED ?? 17);
const runs = (count) => ({
  seed,
  numRuns: count * Number(process.env.FUZZ_TIMES ?? 1),
  endOnFailure: true,
});

let world, backend;
beforeAll(async () => {
  world = await launchWorld({
    clock: () => WILD_NOW,
    env: { SYNC_REQUESTS_PER_MINUTE: "1000000" },
  });
  backend = realBackend(world.server);
});
afterAll(() => world.server.close());

function smallFamily() {
  const family = new TestFamily("2027-02-20");
  const stepId = family.addStep("Float", { recurrence: "weekly", weekdays: [1, 3, 6, 7] });
  family.addStep("Lifeguard", { ownerId: TEEN });
  family.today = WILD_TODAY;
  family
    .tick(stepId)
    .tick(stepId, "2027-03-07", TEEN)
    .do({ type: "cheer.send", stepId, date: WILD_TODAY, toId: KID, emoji: "❤️" })
    .do({ type: "tick.unset", stepId, seen: [{ date: WILD_TODAY, tag: "zzzzz", memberId: KID }] })
    .do({ type: "occurrence.hand", stepId, date: "2027-03-06", toId: TEEN })
    .do({ type: "occurrence.move", stepId, date: "2027-03-03", to: "2027-03-04" });
  return { data: family.data, stepId };
}

/** Works out all that the screens show, and the export. It throws if a phone would. */
function useAsAPhoneDoes(data) {
  const today = WILD_TODAY;
  const members = membersOf(data);
  const lists = listsFor(data, null, today);
  for (const row of [...lists.today, ...oneMoreList(data, today)]) rowFacts(data, row);
  for (const member of members) {
    expect(streakOf(data, member.id, today)).toBeGreaterThanOrEqual(0);
    inboxOf(data, member);
    lostTextsOf(data, member.id);
  }
  for (const goalId of Object.keys(data.goals)) {
    expect(goalProgress(data, goalId).percent).toBeLessThanOrEqual(100);
    stonesOf(data, goalId).slice();
  }
  weekSummary(data, today);
  comingDays(data, today);
  planReminders(data, {
    now: new Date(WILD_NOW),
    memberIds: members.map(({ id }) => id),
    quiet: DEFAULT_QUIET_HOURS,
  });
  const noAccounts = { authUids: {}, consentRecords: [], joinCodes: [] };
  JSON.parse([...exportJsonOf(data, noAccounts, WILD_NOW)].join(""));
}

/** A text with a few pieces cut out, put in or replaced. */
const garbled = (text, alphabet) =>
  fc
    .array(
      fc.tuple(
        fc.nat(text.length),
        fc.nat(3),
        fc.string({ unit: fc.constantFrom(...alphabet), maxLength: 3 }),
      ),
      { minLength: 1, maxLength: 3 },
    )
    .map((edits) =>
      edits.reduce((held, [at, cut, put]) => held.slice(0, at) + put + held.slice(at + cut), text),
    );

test("whatever changes the server accepts, a phone can read and use, and none is a fault", async () => {
  const request = fc.record({
    senderId: fc.constantFrom(ORGANIZER, ORGANIZER, GUARDIAN, TEEN),
    changes: fc.array(wildChange, { minLength: 20, maxLength: 20 }),
  });
  const acceptedTypes = new Set();
  let sent = 0;

  async function live(requests) {
    const { data } = smallFamily();
    const familyId = data.family.id;
    await world.server.context.prisma.familyCounter.deleteMany({ where: { id: familyId } });
    await world.server.context.prisma.account.deleteMany();
    await backend.addFamily(data);
    const phones = {};
    for (const memberId of [ORGANIZER, GUARDIAN, TEEN]) {
      phones[memberId] = await new BarePhone(
        backend,
        await backend.openSession({ familyId, memberId }),
      ).pull();
    }
    const watcher = await new BarePhone(backend, phones[ORGANIZER].token).pull();
    let [held, bytes] = [data, growthOf({}, data)];

    for (const { senderId, changes } of requests) {
      const sender = phones[held.members[senderId]?.hasSignIn ? senderId : ORGANIZER];
      const named = changes.map((change) => ({ ...change, id: `${++sent}`.padEnd(16, "x") }));
      const { results } = await sender.send(...named);
      results.forEach(({ refusal }, index) => refusal || acceptedTypes.add(changes[index].type));
      expect(world.log).toEqual([]);

      const answer = (await watcher.get()).body.data;
      const { patch, passedOver } = readPatch(answer.patch);
      expect(passedOver).toBeNull();
      [held, bytes, watcher.cursor] = [
        applyPatch(held, patch),
        bytes + growthOf(held, patch),
        answer.cursor,
      ];
      useAsAPhoneDoes(held);
    }
    const fresh = await new BarePhone(backend, watcher.token).pull();
    expect(fresh.data).toEqual(filled(held));
    expect(await backend.readFamily(familyId)).toEqual(held);
    expect(growthOf({}, fresh.data)).toBe(bytes);
  }

  await fc.assert(
    fc.asyncProperty(fc.array(request, { minLength: 15, maxLength: 15 }), live),
    runs(10),
  );
  expect(acceptedTypes.size).toBeGreaterThan(24);
});

test("a garbled month of history is either passed over or safe to use", () => {
  const { data, stepId } = smallFamily();
  const outcomes = new Set();
  fc.assert(
    fc.property(garbled(data.history[stepId]["2027-03"], "|;,-0129acemvz❤ \n"), (text) => {
      const { patch, passedOver } = readPatch({
        ...data,
        history: { [stepId]: { "2027-03": text } },
      });
      outcomes.add(passedOver === null);
      useAsAPhoneDoes(applyPatch(emptyFamilyData(data.family), patch));
    }),
    runs(1500),
  );
  expect(outcomes.size).toBe(2);
});

test("a cursor reads back as written, and any other text as no place at all", () => {
  const mark = fc.stringMatching(/^[0-9a-f]{12}$/);
  fc.assert(
    fc.property(fc.nat(999_999_999), fc.nat(999_999_999), mark, (a, b, mark) => {
      const [since, after] = [{ seq: Math.max(a, b), mark }, Math.min(a, b)];
      expect(readCursor(writeCursor(since, after))).toEqual({ since, after });
    }),
    runs(200),
  );
  fc.assert(
    fc.property(garbled("4120.9f2c07b1e4aa.377", ".-+e09afx\u0000\n"), (text) => {
      const { since, after } = readCursor(text);
      expect(since === ORIGIN ? after : writeCursor(since, after)).toBe(
        since === ORIGIN ? 0 : text,
      );
    }),
    runs(1000),
  );
});

test("a garbled cursor is answered, and starts over unless it names a commit", async () => {
  const { organizer, kidStep } = await seedFamily(backend);
  const cursors = fc.oneof(
    garbled(organizer.cursor, ".-9af'\u0000"),
    fc.string({ unit: "binary", minLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(cursors, async (since) => {
      fc.pre(!since.startsWith(organizer.cursor));
      expect((await organizer.get(since)).body.data.behind).toBe(true);
      expect((await organizer.post([tickOf(kidStep)], since)).body.data).toMatchObject({
        behind: true,
        results: [],
      });
    }),
    runs(40),
  );
});
