import { LIMITS, logOf, stepDraft, untickDraft } from "@family-trail/core";
import { GOAL, GUARDIAN, idOf, KID, TEEN } from "@family-trail/core/testing";
import { describe, expect, test, vi } from "vitest";
import { accountOpened } from "@/src/store/accountSlice";
import { retryParked } from "@/src/store/commitDrafts";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectParked, selectQueuedCount } from "@/src/store/selectors";
import { countTicks, scene, tickOf } from "./scene";
import { signedInPhone } from "./simulatedPhone";

const YEAR = 365 * 86_400_000;
const rename = (name: string) => ({ type: "family.rename", name }) as const;
const posts = (world) => world.requests.filter(({ method }) => method === "POST");

describe("making changes", () => {
  test("a tick changes only its step's history, and its acknowledgement nothing", async () => {
    const { phone, swim, read, pass } = await scene();
    phone.commit(tickOf(read, 0, TEEN));
    await pass();
    const before = phone.data;
    phone.commit(tickOf(swim));
    const ticked = phone.data;
    expect(countTicks(ticked, swim)).toBe(1);
    expect(ticked.steps).toBe(before.steps);
    expect(ticked.history[read]).toBe(before.history[read]);
    await pass();
    expect(selectQueuedCount(phone.state)).toBe(0);
    expect(phone.data).toBe(ticked);
    expect(Object.isFrozen(ticked.history)).toBe(false);
  });

  test("a phone's ticks share a tag, unless that day may have had it", async () => {
    const { world, phone, swim, pass } = await scene();
    const tagOn = (daysAgo: number, { data } = phone) =>
      logOf(data, swim).ticksOn(tickOf(swim, daysAgo).date)[0].tag;
    phone.commit(tickOf(swim, 1), tickOf(swim, 2));
    const usual = tagOn(1);
    expect(tagOn(2)).toBe(usual);

    const tablet = await signedInPhone(world, phone.memberId);
    tablet.commit(tickOf(swim, 3));
    expect(tagOn(3, tablet)).not.toBe(usual);

    phone.commit(untickDraft(phone.data, tickOf(swim, 1)));
    await pass();
    phone.commit(tickOf(swim, 1));
    expect(tagOn(1)).not.toBe(usual);
  });

  test("a tick counts after one that was taken back and that the disk never kept", async () => {
    const { world, phone, swim, pass } = await scene();
    world.weather.failedWrite = 1;
    phone.commit(tickOf(swim));
    phone.commit(untickDraft(phone.data, tickOf(swim)));
    await pass();
    phone.setOnline(false);
    phone.launch();
    world.weather.failedWrite = 0;
    await pass();
    phone.commit(tickOf(swim));
    phone.setOnline(true);
    await pass();
    expect(countTicks(await world.readFamily(), swim)).toBe(1);
  });

  test("drafts are made all together or not at all", async () => {
    const { phone, swim } = await scene();
    const before = phone.state;
    expect(phone.commit(tickOf(swim), rename(" "))).toMatchObject({ code: "invalid" });
    expect(phone.state).toBe(before);
  });

  test("in child view a tick is the child's, and planning is refused", async () => {
    const { world, phone, swim, pass } = await scene();
    phone.app.store.dispatch(prefsChanged({ childViewMemberId: KID }));
    expect(phone.commit(rename("Ours"))).toEqual({ code: "adultsOnly" });
    phone.commit(tickOf(swim));
    await pass();
    expect(logOf(await world.readFamily(), swim).ticks()).toMatchObject([{ byMemberId: KID }]);
  });

  test("a refused change is parked across a restart while the rest go on, and can be retried", async () => {
    const { world, phone, swim, read, pass } = await scene();
    const other = await signedInPhone(world, GUARDIAN);
    const { plan } = phone.data.steps[swim].plans[0];
    phone.setOnline(false);
    phone.commit({
      type: "step.edit",
      stepId: swim,
      fields: {},
      plan: { ...plan, recurrence: "once" },
    });
    phone.commit(tickOf(read, 0, TEEN));
    other.commit(tickOf(swim));
    await pass();
    phone.setOnline(true);
    await pass();
    phone.launch();
    await pass();
    const [parked] = selectParked(phone.state);
    expect(parked.refusal).toEqual({ code: "staysRecurring" });
    expect(countTicks(other.data, read)).toBe(1);
    expect(phone.app.store.dispatch(retryParked(parked.change))).toEqual(parked.refusal);

    other.commit({
      type: "tick.unset",
      stepId: swim,
      seen: logOf(other.data, swim)
        .ticks()
        .map(({ date, tag }) => ({ date, tag })),
    });
    await pass();
    expect(phone.app.store.dispatch(retryParked(parked.change))).toBeNull();
    await pass();
    expect(selectParked(phone.state)).toEqual([]);
    expect(other.data.steps[swim].plans.at(-1).plan.recurrence).toBe("once");
  });
});

describe("a long queue", () => {
  async function queued(count: number, options?) {
    const set = await scene(options);
    set.phone.setOnline(false);
    for (let day = 0; day < count; day++) set.phone.commit(tickOf(set.swim, day));
    await set.pass(60_000);
    return set;
  }

  test("drains in full batches through a rate limit, and the screen's data never changes", async () => {
    const { world, phone, swim, pass } = await queued(1500, { requestsPerMinute: 5 });
    phone.launch();
    await pass();
    const shown = new Set([phone.data]);
    phone.app.store.subscribe(() => shown.add(phone.data));
    phone.setOnline(true);
    await pass(300_000);
    expect(countTicks(await world.readFamily(), swim)).toBe(1500);
    expect(selectQueuedCount(phone.state)).toBe(0);
    const batches = new Set(posts(world).map(({ body }) => body.changes[0].id));
    expect(batches.size).toBe(Math.ceil(1500 / LIMITS.changesPerRequest));
    expect(shown.size).toBe(1);
  });

  test("is cut by size as well as by count", async () => {
    const { world, phone, pass } = await queued(0);
    const jpeg = "/9j/".padEnd(LIMITS.photoBase64, "A");
    for (let n = 0; n < 12; n++) phone.commit({ type: "photo.set", memberId: KID, jpeg });
    phone.setOnline(true);
    await pass(20_000);
    expect(selectQueuedCount(phone.state)).toBe(0);
    for (const { body } of posts(world)) {
      expect(JSON.stringify(body).length).toBeLessThan(LIMITS.requestBytes);
    }
  });

  test("gets through a proxy with a small limit, and parks what never could", async () => {
    const { world, phone, swim, pass } = await queued(40);
    const { request } = world.server;
    world.server.request = async (sent) =>
      JSON.stringify(sent).length > 2000 ? { status: 413, body: "<html>" } : request(sent);
    phone.commit({ type: "photo.set", memberId: KID, jpeg: "/9j/".padEnd(4000, "A") });
    phone.commit(tickOf(swim, 40));
    phone.setOnline(true);
    await pass(60_000);
    expect(countTicks(await world.readFamily(), swim)).toBe(41);
    expect(selectParked(phone.state)).toMatchObject([{ change: { type: "photo.set" } }]);
  });
});

describe("clocks", () => {
  test("a phone that was a year ahead keeps its own order, and does not win for ever", async () => {
    const { world, phone, pass } = await scene();
    const other = await signedInPhone(world, GUARDIAN);
    phone.setOnline(false);
    phone.clockErrorMs = YEAR;
    phone.commit(rename("First"));
    phone.clockErrorMs = 0;
    phone.commit(rename("Second"));
    phone.setOnline(true);
    await pass();
    expect(other.data.family.name).toBe("Second");

    phone.setOnline(false);
    phone.commit(rename("Third"));
    await pass();
    other.commit(rename("Fourth"));
    phone.setOnline(true);
    await pass();
    expect(phone.data.family.name).toBe("Fourth");
  });

  test("a phone that is a year behind can still replace what it has seen", async () => {
    const { world, phone, pass } = await scene();
    const other = await signedInPhone(world, GUARDIAN);
    phone.clockErrorMs = -YEAR;
    other.commit(rename("Theirs"));
    await pass();
    phone.commit(rename("Mine"));
    await pass();
    expect(other.data.family.name).toBe("Mine");
  });
});

describe("a restored backup", () => {
  test.each([0, 1])("does not decide between equal stamps (phone %i first)", async (first) => {
    const { world, phone, pass } = await scene();
    const phones = [phone, await signedInPhone(world, GUARDIAN)];
    // One event gives both the same latest stamp, and their slow clocks then count on from it.
    (await signedInPhone(world, GUARDIAN)).commit(rename("Ours"));
    await pass();
    for (const [index, each] of phones.entries()) {
      Object.assign(each, { clockErrorMs: -60_000 }).setOnline(false);
      each.commit(rename(["The Riveras", "The Okafors"][index]));
    }
    expect(new Set(phones.map((each) => each.data.family.stamps.name)).size).toBe(1);

    const backups = [];
    for (const each of [phones[first], phones[1 - first]]) {
      each.setOnline(true);
      await pass();
      backups.push(world.backUp());
    }
    expect(phones.map((each) => each.data.family.name)).toEqual(["The Riveras", "The Riveras"]);
    backups[0]();
    phones.forEach((each) => each.cutSockets());
    await pass(10_000);
    expect((await world.readFamily()).family.name).toBe("The Riveras");
  });

  test.each(["teen", "parent"])("loses nothing when the %s connects first", async (first) => {
    const { world, phone, pass } = await scene();
    const teen = await signedInPhone(world, TEEN);
    const restore = world.backUp();
    const stepId = idOf("piano");
    const plan = { ownerId: TEEN, recurrence: "daily" as const, firstDay: "2027-02-01" };
    phone.commit(
      stepDraft({ stepId, goalId: GOAL }, { title: "Piano" }, plan),
      tickOf(stepId, 1, KID),
    );
    await pass();
    phone.setOnline(false);
    teen.commit(tickOf(stepId, 0, TEEN));
    teen.commit({ type: "cheer.send", stepId, date: "2027-02-28", toId: KID, emoji: "⭐" });
    await pass();
    teen.setOnline(false);
    const held = teen.data;
    restore();

    for (const each of first === "teen" ? [teen, phone] : [phone, teen]) {
      each.setOnline(true);
      await pass(5000);
      each.launch();
      await pass(5000);
    }
    expect(await world.readFamily()).toEqual(held);
    expect(phone.data).toEqual(held);
    expect(selectParked(teen.state)).toEqual([]);
  });
});

describe("the end of a session", () => {
  async function sealedWithQueue() {
    const set = await scene();
    const wiped = vi.fn();
    set.phone.app.onWipe(wiped);
    set.phone.setOnline(false);
    set.phone.commit(tickOf(set.swim));
    set.world.server.endSession(set.phone.token);
    set.phone.setOnline(true);
    await set.pass();
    expect(wiped).not.toHaveBeenCalled();
    return set;
  }

  test("a 401 hides the cache and keeps the queue for the next sign-in", async () => {
    const { world, phone, swim, pass } = await sealedWithQueue();
    phone.launch();
    await pass();
    expect(phone.state.account).toMatchObject({ status: "signedOut", endedBy: "sealed" });
    expect(phone.data.steps).toEqual({});
    phone.signInAs();
    await pass();
    expect(countTicks(await world.readFamily(), swim)).toBe(1);
  });

  test("another account neither sends a sealed queue nor erases it", async () => {
    const { world, phone, swim, pass } = await sealedWithQueue();
    const owner = phone.memberId;
    phone.app.store.dispatch(accountOpened({ accountId: "new", familyId: null, memberId: null }));
    phone.signInAs(TEEN);
    await pass();
    phone.launch();
    await pass();
    expect(countTicks(phone.data, swim)).toBe(0);
    phone.signInAs(owner);
    await pass();
    expect(countTicks(await world.readFamily(), swim)).toBe(1);
  });

  test.each([true, false])("deleting the family wipes a phone (online: %s)", async (isOnline) => {
    const { world, phone, swim, pass } = await scene();
    const wiped = vi.fn();
    phone.app.onWipe(wiped);
    phone.app.store.dispatch(prefsChanged({ tourDone: true, drafts: { goal: "Mia's secret" } }));
    phone.setOnline(isOnline);
    phone.commit(tickOf(swim));
    await pass();
    world.server.deleteFamily(world.familyId);
    if (!isOnline) phone.setOnline(true);
    await pass();
    expect(wiped).toHaveBeenCalledOnce();
    expect(phone.state.account.endedBy).toBe("family_deleted");
    expect(phone.state.prefs.tourDone).toBe(true);
    expect([...phone.disk.values()].join()).not.toMatch(/Mia|Swim|tick/);
  });
});
