import { goalDraft, LIMITS } from "@family-trail/core";
import { GOAL, GUARDIAN, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { BACKENDS, failure, rename } from "./support/contract";
import {
  asChange,
  eventually,
  filled,
  newTestId,
  seedFamily,
  tickOf,
  TODAY,
} from "./support/phones";

const PER_MINUTE = 40;
let now = Date.now() + 30 * 60_000;
const clock = () => now;

const cheer = (stepId, toId) =>
  asChange({ type: "cheer.send", stepId, date: TODAY, toId, emoji: "❤️" });

describe.each(Object.keys(BACKENDS))("%s", (name) => {
  let backend;
  beforeAll(async () => {
    backend = await BACKENDS[name]({ clock, env: { SYNC_REQUESTS_PER_MINUTE: `${PER_MINUTE}` } });
  });
  afterAll(() => backend.close?.());

  describe("pulling", () => {
    test("gives the whole family first, then only what changed", async () => {
      const { data, organizer, teen, kidStep } = await seedFamily(backend);
      expect(teen.data).toEqual(filled(data));
      expect((await teen.pullPage()).patch).toEqual({});

      const answer = await organizer.send(tickOf(kidStep));
      const page = await teen.pullPage();
      expect(Object.keys(page.patch)).toEqual(["history"]);
      expect(page).toMatchObject({ patch: answer.patch, cursor: answer.cursor, serverTime: now });
    });

    test("pages a large family, and misses nothing that changes between pages", async () => {
      const { familyId, organizer, phoneOf } = await seedFamily(backend, (family) => {
        for (let n = 0; n < 400; n++) {
          family.do(
            goalDraft(newTestId(), { title: "Long", childId: KID, notes: "n".repeat(2000) }),
          );
        }
      });
      await organizer.send(rename("Written last"));

      const phone = await phoneOf(GUARDIAN);
      const first = await phone.pullPage();
      expect(first).toMatchObject({ more: true, patch: { family: { name: "Written last" } } });
      await organizer.send(
        asChange({ type: "goal.edit", goalId: GOAL, fields: { title: "Dive" } }),
      );
      await phone.pull();
      expect(first.patch.goals[GOAL].title).toBe("Learn to swim");
      expect(phone.data).toEqual(filled(await backend.readFamily(familyId)));
    });

    test.each(["1.abcdef", "999999.abcdef", "nonsense\u0000"])(
      "is behind the unknown cursor %j, starts over and applies nothing",
      async (since) => {
        const { data, organizer, kidStep } = await seedFamily(backend);
        const restart = { behind: true, patch: filled(data), cursor: organizer.cursor };
        expect((await organizer.get(since)).body.data).toMatchObject(restart);
        const answer = await organizer.post([tickOf(kidStep)], since);
        expect(answer.body.data).toMatchObject({ ...restart, results: [] });
        expect((await organizer.pull()).ticksOf(kidStep)).toEqual([]);
      },
    );
  });

  describe("pushing", () => {
    test("brings a phone that was out of date up to date", async () => {
      const { organizer, guardian, kidStep } = await seedFamily(backend);
      await organizer.send(tickOf(kidStep, 1), rename("Renamed"));
      await guardian.send(tickOf(kidStep, 2));
      expect(guardian.ticksOf(kidStep)).toHaveLength(2);
      expect(guardian.data).toEqual((await organizer.pull()).data);
    });

    test("does nothing the second time that a change arrives", async () => {
      const { organizer, guardian, kidStep } = await seedFamily(backend);
      // Both stamps are held to the same server time, so only its id stops the repeat winning.
      const early = rename("First", { at: now + 5000 });
      await organizer.send(early);
      await guardian.send(rename("Second", { at: now + 5000 }));

      const tick = tickOf(kidStep);
      const { results } = await organizer.send(early, tick, tick);
      expect(results).toEqual([{ id: early.id }, { id: tick.id }, { id: tick.id }]);
      expect(organizer.data.family.name).toBe("Second");
      expect(organizer.ticksOf(kidStep)).toHaveLength(1);
    });

    test("refuses a malformed or forbidden change alone", async () => {
      const { teen, kidStep, teenStep } = await seedFamily(backend);
      const { results } = await teen.send(
        { id: "\u0000 not an id", type: "tick.set" },
        { ...tickOf(teenStep, 0, TEEN), date: "2027-02-30" },
        rename("Mine"),
        tickOf(kidStep),
        tickOf(newTestId(), 0, TEEN),
        tickOf(teenStep, 0, TEEN),
      );
      expect(results.map(({ refusal }) => refusal?.code)).toEqual([
        ...["invalid", "invalid", "adultsOnly", "notYourStep", "unknownRecord"],
        undefined,
      ]);
      expect(teen.ticksOf(teenStep)).toHaveLength(1);
    });

    test("holds a stamp from next year to its own time", async () => {
      const { organizer, guardian } = await seedFamily(backend);
      await organizer.send(rename("From the future", { at: now + 365 * 86_400_000 }));
      now += 1000;
      await guardian.send(rename("A second later", { at: now }));
      expect(guardian.data.family.name).toBe("A second later");
    });

    test("keeps the order of held stamps while its clock stands still", async () => {
      const { organizer, guardian } = await seedFamily(backend);
      let at = now + 86_400_000;
      // In both orders, since a tie would go to one of the two names.
      for (const names of [
        ["A", "B"],
        ["D", "C"],
      ]) {
        await organizer.send(...names.map((each) => rename(each, { at: at++ })));
        expect(organizer.data.family.name).toBe(names[1]);
        for (const each of names) {
          await organizer.send(rename(each, { at: at++ }));
          expect(organizer.data.family.name).toBe(each);
        }
      }
      // A phone stamps its next change later than the time that it last heard.
      for (const each of ["Z", "A"]) {
        const { serverTime } = await guardian.pullPage();
        await guardian.send(rename(each, { at: serverTime + 1 }));
        expect(guardian.data.family.name).toBe(each);
      }
    });

    test("comes back with its clock, after that was a month ahead", async () => {
      const { organizer, kidStep } = await seedFamily(backend);
      const month = 30 * 86_400_000;
      now += month;
      await organizer.send(rename("Next month", { at: now }));
      now -= month;
      expect((await organizer.pullPage()).serverTime).toBe(now);
      await organizer.send({ ...tickOf(kidStep), at: now + month });
      expect(organizer.ticksOf(kidStep)).toMatchObject([{ completedAt: now }]);
    });

    test("keeps any text as the sender's phone was told it", async () => {
      const { organizer, guardian } = await seedFamily(backend);
      const text = `'"\\u0000 %s \u0000 \ud83d 🏊 שלום\n);--`;
      const { results } = await organizer.send(
        asChange({ type: "review.write", weekStart: TODAY, text }),
      );
      expect(results[0].refusal).toBeUndefined();
      expect((await guardian.pull()).data.reviews).toEqual(organizer.data.reviews);
    });

    test("loses none of many simultaneous writes", async () => {
      const { organizer, guardian, kidStep } = await seedFamily(backend);
      const ticks = Array.from({ length: 30 }, (_, day) => tickOf(kidStep, day));
      await Promise.all(ticks.flatMap((tick) => [organizer.post([tick]), guardian.post([tick])]));
      expect((await organizer.pull()).ticksOf(kidStep)).toHaveLength(30);
    });

    test("keeps families apart, even when their ids are alike", async () => {
      const [ours, theirs] = [await seedFamily(backend), await seedFamily(backend)];
      const heard = await theirs.organizer.listen();
      const tick = tickOf(ours.kidStep);
      await ours.organizer.send(tick, rename("Ours"));
      await theirs.organizer.send(tick);
      await eventually(() => expect(heard.map((event) => event.name)).toEqual(["completion:set"]));
      expect(theirs.organizer.data.family.name).toBe("Made-up family");
      expect((await theirs.organizer.get(ours.organizer.cursor)).body.data.behind).toBe(true);
    });
  });

  describe("events", () => {
    test("name each commit and chain their cursors", async () => {
      const { organizer, teen, kidStep } = await seedFamily(backend);
      const heard = await teen.listen();
      const tick = tickOf(kidStep);
      await organizer.send(tick);
      await organizer.send(tick);
      await organizer.send(cheer(kidStep, KID));
      const seen = organizer.ticksOf(kidStep).map(({ date, tag }) => ({ date, tag }));
      await organizer.send(asChange({ type: "tick.unset", stepId: kidStep, seen }));
      await organizer.send(asChange({ type: "goal.archive", goalId: GOAL, archived: true }));
      await organizer.send(rename("Renamed"));

      await eventually(() => expect(heard.at(-1)?.cursor).toBe(organizer.cursor));
      expect(heard.map((event) => event.name)).toEqual([
        ...["completion:set", "cheer:new", "completion:removed", "goal:changed", "family:changed"],
      ]);
      const cursors = [teen.cursor, ...heard.map((event) => event.cursor)];
      expect(heard.map((event) => event.from)).toEqual(cursors.slice(0, -1));
      expect(heard[0].changeIds).toEqual([tick.id]);
    });

    test("queue a cheer once for each device of its recipient, and for nobody else", async () => {
      const { organizer, guardian, teen, phoneOf, kidStep, teenStep } = await seedFamily(backend);
      const tablet = await (await phoneOf(TEEN)).pull();
      const heard = await teen.listen();
      await organizer.send(tickOf(teenStep, 0, TEEN), tickOf(kidStep));
      await organizer.send(cheer(teenStep, TEEN), cheer(kidStep, KID));
      await organizer.send(cheer(teenStep, TEEN));

      const push = { stepId: teenStep, date: TODAY, fromId: ORGANIZER, toId: TEEN, emoji: "❤️" };
      await eventually(() => expect(heard.flatMap((event) => event.pushes)).toEqual([push]));
      expect((await (await tablet.pull()).pull()).pushes).toEqual([push]);
      for (const phone of [organizer, guardian, await phoneOf(TEEN)]) {
        expect((await phone.pull()).pushes).toEqual([]);
      }
    });
  });

  describe("limits", () => {
    test("name the field of a bad request", async () => {
      const { organizer, kidStep } = await seedFamily(backend);
      const tooMany = Array.from({ length: LIMITS.changesPerRequest + 1 }, () => tickOf(kidStep));
      for (const changes of [tooMany, "all of them", [{}]]) {
        const { status, body } = await organizer.post(changes);
        expect([status, body.error.code]).toEqual([400, "bad_request"]);
        expect(body.error.message).toMatch(/^changes/);
      }
    });

    test.runIf(name === "the real server")(
      "slow one phone down, and let it go on a minute later",
      async () => {
        const { organizer, guardian, kidStep } = await seedFamily(backend);
        now += 60_000;
        for (let day = 0; day < PER_MINUTE; day++) await organizer.send(tickOf(kidStep, day));
        expect(await organizer.post([rename("Too soon")])).toEqual(failure(429, "rate_limited"));
        expect(await organizer.get()).toEqual(failure(429, "rate_limited"));
        expect((await guardian.pull()).data.family.name).toBe("Made-up family");

        now += 60_000;
        await organizer.send(rename("In time"));
      },
    );

    test("let a month's queue drain", async () => {
      const { organizer, kidStep } = await seedFamily(backend);
      for (let sent = 0; sent < 2000; sent += LIMITS.changesPerRequest) {
        const length = LIMITS.changesPerRequest;
        await organizer.send(...Array.from({ length }, (_, n) => tickOf(kidStep, sent + n)));
      }
      expect(organizer.ticksOf(kidStep)).toHaveLength(2000);
    });
  });

  test("reports its health", async () => {
    expect(await backend.request({ method: "GET", path: "/health" })).toEqual({
      status: 200,
      body: { success: true, data: { status: "ok" } },
    });
  });
});
