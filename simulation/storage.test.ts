import { logOf } from "@family-trail/core";
import { benchFamily } from "@family-trail/core/sample";
import { KID } from "@family-trail/core/testing";
import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { HEAD_KEY } from "@/src/services/storage/shardStore";
import { accountWiped } from "@/src/store/accountSlice";
import { notifyingLater } from "@/src/store/notifyingLater";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectQueuedCount } from "@/src/store/selectors";
import { TINY_JPEG } from "../server/test/support/pictures";
import { countTicks, scene, tickOf } from "./scene";
import { signedInPhone, SimulatedPhone } from "./simulatedPhone";
import { createWorld, FIRST_DAY, type World } from "./world";

const bytesOf = ([key, value = ""]: [string, string?]) => Buffer.byteLength(key + value);
const sum = (sizes: number[]) => sizes.reduce((a, b) => a + b, 0);

function watchWrites(phone: SimulatedPhone) {
  const writes: [string, string?][] = [];
  phone.obstacle = (operation, key, value) => {
    if (operation !== "read") writes.push([key, value]);
  };
  return writes;
}

const failing = (kind: string) => (operation: string) => {
  if (operation === kind) throw new Error("The storage failed.");
};

/** A phone with one confirmed tick and one that is still queued. */
async function phoneWithQueue() {
  const { phone, swim, pass, ...rest } = await scene();
  phone.commit(tickOf(swim, 1));
  await pass();
  phone.setOnline(false);
  phone.commit(tickOf(swim));
  await pass();
  return { phone, swim, pass, before: new Map(phone.disk), ...rest };
}

afterEach(() => vi.useRealTimers());

test("a tapped tick is on the disk before the screens hear of it", async () => {
  const { phone, swim, pass } = await scene();
  phone.setOnline(false);
  await pass();
  vi.useFakeTimers({ toFake: ["setTimeout"] });
  const screens = vi.fn();
  phone.app.store.subscribe(screens);
  notifyingLater(() => phone.commit(tickOf(swim)));
  await pass(200);
  expect(screens).not.toHaveBeenCalled();

  phone.kill();
  vi.useRealTimers();
  phone.launch();
  await pass();
  expect(countTicks(phone.data, swim)).toBe(1);
});

describe("with 50,000 completions", () => {
  let world: World;
  let phone: SimulatedPhone;
  beforeAll(async () => {
    const data = benchFamily("large", { today: FIRST_DAY });
    world = await createWorld(data);
    phone = await signedInPhone(world, data.family.organizerId);
    expect(sum(Object.keys(data.steps).map((id) => countTicks(phone.data, id)))).toBe(50_000);
  });

  test("all is under 3 MB and no entry is over 500 KB", () => {
    const sizes = [...phone.disk].map(bytesOf);
    expect(sum(sizes)).toBeLessThan(3_000_000);
    expect(Math.max(...sizes)).toBeLessThan(500_000);
  });

  test("a tick and its acknowledgement write under 20 KB, even into the fullest year", async () => {
    const [fullest] = [...phone.disk]
      .filter(([key]) => key.includes("/history/"))
      .sort((a, b) => b[1].length - a[1].length);
    const [, stepId, year] = /history\/(\w+)\/(\d+)/.exec(fullest[0]);
    const { memberId } = logOf(phone.data, stepId).ticks()[0];
    const writes = watchWrites(phone);
    phone.commit({ type: "tick.set", stepId, date: `${year}-06-15`, memberId });
    await world.timeline.pass(2000);
    expect(selectQueuedCount(phone.state)).toBe(0);
    expect(writes.some(([key]) => key.includes(`${stepId}/${year}`))).toBe(true);
    expect(sum(writes.map(bytesOf))).toBeLessThan(20_000);
  });

  test("a launch and its first pull write nothing", async () => {
    const writes = watchWrites(phone);
    const asked = world.requests.length;
    phone.launch();
    await world.timeline.pass(60_000);
    expect(world.requests.length).toBeGreaterThan(asked);
    expect(phone.data).toEqual(await world.readFamily());
    expect(writes).toEqual([]);
  });
});

test("a kill between any two writes leaves all of a save or none of it", async () => {
  const counts = new Set();
  for (let write = 1; write <= 16; write++) {
    const { world, phone, swim, read, pass } = await scene();
    phone.writesUntilKill = write;
    phone.commit(tickOf(swim), tickOf(read));
    await pass();
    Object.assign(phone, { isOnline: false, writesUntilKill: Infinity }).launch();
    await pass();
    const count = countTicks(phone.data, swim);
    expect(phone.state.health.disk).toBe("ready");
    expect(countTicks(phone.data, read)).toBe(count);
    expect(countTicks(await world.readFamily(), swim)).toBeLessThanOrEqual(count);
    const names = [...phone.disk.keys()].map((key) => key.split("@")[0]);
    expect(new Set(names).size).toBe(names.length);
    counts.add(count);
  }
  expect([...counts]).toEqual([0, 1]);
});

test("a change is not sent until it is on disk", async () => {
  const { world, phone, swim, pass } = await scene();
  phone.obstacle = (operation) => (operation === "write" ? world.timeline.sleep(3000) : undefined);
  phone.commit(tickOf(swim));
  await pass(5000);
  expect(countTicks(await world.readFamily(), swim)).toBe(0);
  await pass(30_000);
  expect(countTicks(await world.readFamily(), swim)).toBe(1);
});

test("a read that is slower than redux-persist's time-out loses nothing", async () => {
  const { world, phone, swim, pass, before } = await phoneWithQueue();
  vi.useFakeTimers({ toFake: ["setTimeout", "setInterval", "clearInterval"] });
  phone.obstacle = () => world.timeline.sleep(20_000);
  phone.launch();
  await vi.advanceTimersByTimeAsync(10_000);
  await pass(10_000);
  expect(phone.state.health.disk).toBe("opening");
  await pass(100_000);
  expect(countTicks(phone.data, swim)).toBe(2);
  expect(phone.disk).toEqual(before);
});

test("a failed read writes nothing, and a retry finds everything", async () => {
  const { phone, swim, pass, before } = await phoneWithQueue();
  phone.obstacle = failing("read");
  phone.launch();
  await pass();
  phone.obstacle = undefined;
  phone.app.store.dispatch(prefsChanged({ tourDone: true }));
  await pass();
  expect(phone.state.health.disk).toBe("unreadable");
  expect(phone.disk).toEqual(before);
  await phone.app.open();
  await pass();
  expect(countTicks(phone.data, swim)).toBe(2);
});

test("a store from a later release is left alone", async () => {
  const { phone, pass, before } = await phoneWithQueue();
  for (const disk of [phone.disk, before]) disk.set(HEAD_KEY, '{"version":3}');
  phone.launch();
  await pass();
  expect(phone.state.health.disk).toBe("tooNew");
  expect(phone.disk).toEqual(before);
});

test.each([
  ["a garbled shard", (disk, key) => disk.set(key, '{"2027-0')],
  ["a missing shard", (disk, key) => disk.delete(key)],
  ["a garbled head", (disk) => disk.set(HEAD_KEY, "\0\0")],
])("%s is not written over until asked, and the queue is rescued", async (_name, damage) => {
  const { world, phone, swim, pass } = await phoneWithQueue();
  damage(
    phone.disk,
    [...phone.disk.keys()].find((key) => key.includes("/history/")),
  );
  const damaged = new Map(phone.disk);
  Object.assign(phone, { isOnline: true }).launch();
  await pass();
  expect(phone.state.health.disk).toBe("damaged");
  expect(phone.disk).toEqual(damaged);

  phone.app.rescue();
  await pass(5000);
  Object.assign(phone, { isOnline: false }).launch();
  await pass();
  expect(countTicks(phone.data, swim)).toBe(2);
  expect(phone.data).toEqual(await world.readFamily());
});

test("a failed write is reported, keeps the edit and the old data, and can be retried", async () => {
  const { phone, swim, pass, before } = await phoneWithQueue();
  phone.obstacle = failing("write");
  phone.commit(tickOf(swim, 2));
  await pass();
  expect(phone.state.health.disk).toBe("full");
  expect(countTicks(phone.data, swim)).toBe(3);
  expect(phone.disk).toEqual(before);

  phone.obstacle = undefined;
  void phone.app.syncNow();
  await pass();
  expect(phone.state.health.disk).toBe("ready");
  phone.launch();
  await pass();
  expect(countTicks(phone.data, swim)).toBe(3);
});

test("a write that lands but reports a failure does no harm", async () => {
  const { phone, swim, pass } = await phoneWithQueue();
  phone.obstacle = (operation, key, value) => {
    if (operation !== "write" || key !== HEAD_KEY) return;
    phone.disk.set(key, value);
    throw new Error("Timed out.");
  };
  phone.commit(tickOf(swim, 2));
  await pass();
  phone.obstacle = undefined;
  phone.commit(tickOf(swim, 3));
  await pass();
  phone.launch();
  await pass();
  expect(countTicks(phone.data, swim)).toBe(4);
});

test("with no room for the server's data, unsent changes are still saved", async () => {
  const { phone, swim, pass } = await scene();
  phone.obstacle = (operation, key) =>
    key.includes("/photos/") ? failing("write")(operation) : undefined;
  phone.commit({ type: "photo.set", memberId: KID, jpeg: TINY_JPEG });
  await pass();
  phone.setOnline(false);
  phone.commit(tickOf(swim));
  await pass();
  expect(phone.state.health.disk).toBe("full");
  phone.launch();
  await pass();
  expect(countTicks(phone.data, swim)).toBe(1);
});

test("a phone that can write nothing still sends its changes, and can still be wiped", async () => {
  const { world, phone, swim, pass } = await scene();
  phone.obstacle = failing("write");
  phone.commit(tickOf(swim));
  await pass();
  expect(countTicks(await world.readFamily(), swim)).toBe(1);
  phone.app.store.dispatch(accountWiped(null));
  await pass();
  expect([...phone.disk]).toEqual([]);
});

test("a second tab that has written makes the first stand down", async () => {
  const { world, phone, swim, read, pass } = await phoneWithQueue();
  const tab = new SimulatedPhone(world, phone.memberId);
  Object.assign(tab, { disk: phone.disk, isOnline: false }).launch();
  await pass();
  tab.commit(tickOf(swim, 2));
  await pass();
  const written = new Map(phone.disk);
  phone.commit(tickOf(read));
  await pass();
  expect(phone.state.health.disk).toBe("elsewhere");
  expect(phone.disk).toEqual(written);
});

test("an unreadable preference takes its default and spares the others", async () => {
  const { phone, pass } = await scene();
  phone.app.store.dispatch(prefsChanged({ tourDone: true, quietStart: "25:99" }));
  await pass();
  phone.launch();
  await pass();
  expect(phone.state.prefs).toMatchObject({ tourDone: true, quietStart: "21:00" });
});
