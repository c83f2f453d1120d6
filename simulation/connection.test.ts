import { FORMAT, SERVER_OUTDATED, UPDATE_REQUIRED } from "@family-trail/core";
import { GUARDIAN, KID, TEEN } from "@family-trail/core/testing";
import { expect, test, vi } from "vitest";
import { selectHasFamily, selectParked, selectQueuedCount } from "@/src/store/selectors";
import { countTicks, scene, tickOf } from "./scene";
import { signedInPhone, SimulatedPhone } from "./simulatedPhone";
import { FIRST_DAY } from "./world";

test("a tick reaches another phone by its socket alone", async () => {
  const { world, phone, swim, pass } = await scene();
  const other = await signedInPhone(world, GUARDIAN);
  world.requests.length = 0;
  phone.commit(tickOf(swim));
  await pass(60_000);
  expect(countTicks(other.data, swim)).toBe(1);
  expect(world.requests).toHaveLength(1);
});

test("a gap in the events, and a new connection, are each followed by a pull", async () => {
  const { world, phone, swim, pass } = await scene();
  const other = await signedInPhone(world, GUARDIAN);
  const tickUnheard = async (daysAgo: number) => {
    world.weather.lostEvent = 1;
    phone.commit(tickOf(swim, daysAgo));
    await pass();
    world.weather.lostEvent = 0;
  };
  await tickUnheard(0);
  expect(countTicks(other.data, swim)).toBe(0);
  phone.commit(tickOf(swim, 1));
  await pass();
  expect(countTicks(other.data, swim)).toBe(2);
  await tickUnheard(2);
  other.cutSockets();
  await pass();
  expect(countTicks(other.data, swim)).toBe(3);
});

test("where sockets are refused the phone pulls instead, and keeps trying", async () => {
  const { world, phone, swim, pass } = await scene();
  const connect = vi.spyOn(world.server, "connect").mockRejectedValue(new Error("Refused"));
  const other = await signedInPhone(world, GUARDIAN);
  phone.commit(tickOf(swim));
  await pass(11_000);
  expect(countTicks(other.data, swim)).toBe(1);
  expect(other.state.health.connection).toBe("online");
  connect.mockRestore();
  await pass(20_000);
  world.requests.length = 0;
  await pass(60_000);
  expect(world.requests).toEqual([]);
});

test.each([
  ["a failing server", { status: 503, body: "" }],
  ["a Wi-Fi login page", { status: 200, body: "<html>Log in</html>" }],
  ["a 410 that is not ours", { status: 410, body: "Gone" }],
])("%s counts as offline and is retried with backoff", async (_name, reply) => {
  const { world, phone, swim, pass } = await scene();
  const request = vi.spyOn(world, "receive").mockResolvedValue(reply);
  phone.commit(tickOf(swim));
  await pass(60_000);
  expect(phone.state.health.connection).toBe("offline");
  expect(request.mock.calls.length).toBeGreaterThan(5);
  expect(request.mock.calls.length).toBeLessThan(16);
  request.mockRestore();
  await pass(11_000);
  expect(phone.state.health.connection).toBe("online");
  expect(countTicks(await world.readFamily(), swim)).toBe(1);
});

test("when the network returns, a request that hangs is not waited for", async () => {
  const { world, phone, swim, pass } = await scene();
  world.weather.droppedRequest = 1;
  phone.commit(tickOf(swim));
  await pass(1000);
  world.weather.droppedRequest = 0;
  phone.setOnline(true);
  await pass(500);
  expect(countTicks(await world.readFamily(), swim)).toBe(1);
});

test("a first sync goes on from its last saved page, and shows nothing until it is whole", async () => {
  const { world, pass } = await scene({ pageBytes: 100 });
  const phone = new SimulatedPhone(world, GUARDIAN);
  phone.launch();
  await phone.app.ready;
  phone.signInAs();
  while (!phone.state.localCopy.confirmed?.members[KID]) await pass(50);
  phone.setOnline(false);
  await pass();
  expect(selectHasFamily(phone.state)).toBe(false);
  world.requests.length = 0;
  Object.assign(phone, { isOnline: true }).launch();
  await pass(10_000);
  expect(world.requests.map(({ query }) => query)).not.toContainEqual({ since: "" });
  expect(phone.data).toEqual(await world.readFamily());
});

test("a cheer is announced once to its recipient, also if it came while the app was closed", async () => {
  const { world, phone, read, pass } = await scene();
  const teen = await signedInPhone(world, TEEN);
  const [heard, overheard] = [vi.fn(), vi.fn()];
  const cheer = (date: string) =>
    phone.commit({ type: "cheer.send", stepId: read, date, toId: TEEN, emoji: "👏" });
  phone.app.onPush(overheard);
  teen.commit(tickOf(read, 0, TEEN), tickOf(read, 1, TEEN));
  await pass();
  teen.kill();
  cheer("2027-02-28");
  await pass();
  teen.launch();
  await pass();
  teen.app.onPush(heard);
  cheer(FIRST_DAY);
  await pass();
  expect(heard.mock.calls.map(([{ date }]) => date)).toEqual(["2027-02-28", FIRST_DAY]);
  expect(overheard).not.toHaveBeenCalled();
});

test("when the network hangs unannounced, the banner shows in 4 s and a tick is in time", async () => {
  for (let hangMs = 0; hangMs < 60_000; hangMs += 1700) {
    const { world, phone, swim, pass } = await scene({ seed: hangMs });
    const other = await signedInPhone(world, GUARDIAN);
    world.weather.droppedRequest = 1;
    phone.commit(tickOf(swim));
    await pass(4100);
    expect(phone.state.health.connection).toBe("offline");
    await pass(hangMs);
    world.weather.droppedRequest = 0;
    await pass(9000);
    expect(countTicks(other.data, swim)).toBe(1);
    expect(phone.state.health.connection).toBe("online");
  }
});

test("a link on which every answer takes 15 s still gets a tick through", async () => {
  const { world, phone, swim, pass } = await scene();
  phone.extraLagMs = 7500;
  phone.commit(tickOf(swim));
  await pass(16_000);
  expect(selectQueuedCount(phone.state)).toBe(0);
  expect(phone.state.health.connection).toBe("online");
  expect(countTicks(await world.readFamily(), swim)).toBe(1);
});

const refusing = ({ status, code }) => ({
  status,
  body: { success: false, error: { code, message: "" } },
});
const answering = (format?: number) => ({
  status: 200,
  body: { success: true, data: { format, patch: {}, cursor: "9", behind: true } },
});

test.each([
  ["refuses older apps", refusing(UPDATE_REQUIRED), "appOutdated"],
  ["answers in a later format", answering(FORMAT + 1), "appOutdated"],
  ["refuses newer apps", refusing(SERVER_OUTDATED), "serverOutdated"],
  ["names no format", answering(), "serverOutdated"],
])("with a server that %s, the phone says so and works on", async (_name, reply, connection) => {
  const { world, phone, swim, pass } = await scene();
  const request = vi.spyOn(world, "receive").mockResolvedValue(reply);
  phone.commit(tickOf(swim));
  await pass();
  phone.launch();
  await pass();
  phone.commit(tickOf(swim, 1));
  await pass(60_000);
  expect(phone.state.health.connection).toBe(connection);
  expect(countTicks(phone.data, swim)).toBe(2);
  expect(selectQueuedCount(phone.state)).toBe(2);
  expect(selectParked(phone.state)).toEqual([]);

  request.mockRestore();
  await pass(10_000);
  expect(phone.state.health.connection).toBe("online");
  expect(countTicks(await world.readFamily(), swim)).toBe(2);
});

test("the server's time does not follow the phone's clock, and is unknown offline", async () => {
  const { world, phone, pass } = await scene();
  const ask = async () => (await Promise.all([phone.app.askServerTime(), pass()]))[0];
  phone.clockErrorMs = 86_400_000;
  const askedAt = world.timeline.now;
  const time = await ask();
  expect(time).toBeGreaterThan(askedAt);
  expect(time).toBeLessThan(world.timeline.now);
  phone.setOnline(false);
  expect(await ask()).toBeNull();
});
