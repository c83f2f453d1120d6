/** The fixtures are made-up phones as release 0.1.0 stored them. */
import { currentPlan, logOf, lostTextsOf, upgradePatch } from "@family-trail/core";
import { GOAL, GUARDIAN, idOf, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { expect, test } from "vitest";
import { HEAD_KEY, STORED_VERSION } from "@/src/services/storage/shardStore";
import { selectParked, selectQueue } from "@/src/store/selectors";
import household from "./fixtures/household-0.1.0.json";
import { countTicks } from "./scene";
import { signedInPhone, SimulatedPhone } from "./simulatedPhone";
import { createWorld } from "./world";

const [SWIM, READ] = [idOf("swim"), idOf("read")];

/** An upgraded server, the other parent's phone, and an old phone that has not been opened yet. */
async function upgradedHousehold(stored: Record<string, string>, memberId: string) {
  const world = await createWorld(upgradePatch(household.server));
  await world.timeline.pass(3_600_000);
  const other = await signedInPhone(world, GUARDIAN);
  const phone = new SimulatedPhone(world, memberId);
  phone.token = world.server.openSession({ familyId: world.familyId, memberId });
  // A real upgrade keeps the server's cursors, and this server has just made its own.
  const cursor = `"cursor":"${other.state.localCopy.cursor}"`;
  for (const [key, text] of Object.entries(stored)) {
    phone.disk.set(key, text.replace(/"cursor":"[^"]+"/, cursor));
  }
  return { world, phone, other, pass: () => world.timeline.pass(10_000) };
}

test("an old queue is sent, and undoes nothing that another parent set", async () => {
  const { world, phone, other, pass } = await upgradedHousehold(household.parent, ORGANIZER);
  const earlier = { at: world.timeline.now - 3_500_000, day: "2027-03-01" };
  const changes = [
    { type: "step.edit", stepId: SWIM, fields: {}, plan: { ownerId: TEEN } },
    { type: "goal.edit", goalId: GOAL, fields: { notes: "Armbands are in the car." } },
  ].map((change) => ({ ...change, ...earlier, id: world.dice.id() }));
  const body = { since: "", changes };
  await world.server.request({ method: "POST", path: "/sync", token: other.token, body });

  phone.launch();
  await pass();
  const data = await world.readFamily();
  expect(currentPlan(data.steps[SWIM])).toMatchObject({
    ownerId: TEEN,
    weekdays: [1, 4],
    targetCount: 12,
  });
  expect(countTicks(data, SWIM)).toBe(3);
  expect(data.goals[GOAL].notes).toBe("Ask for the small pool.");
  expect(lostTextsOf(data, GUARDIAN)).toMatchObject([{ text: "Armbands are in the car." }]);
  expect(phone.data).toEqual(data);
  expect(selectParked(phone.state)).toEqual([]);
});

test("everything is pulled again, once, since the old app may have stripped fields", async () => {
  const stripped = JSON.parse(
    JSON.stringify(household.parent).replaceAll(',\\"milestone\\":false', ""),
  );
  const { world, phone, pass } = await upgradedHousehold(stripped, ORGANIZER);
  Object.assign(phone, { isOnline: false }).launch();
  await pass();
  expect(phone.data.steps[READ].milestone).toBeUndefined();

  world.requests.length = 0;
  for (let launch = 1; launch <= 2; launch++) {
    Object.assign(phone, { isOnline: true }).launch();
    await pass();
    expect(phone.data.steps[READ].milestone).toBe(false);
  }
  expect(world.requests.filter(({ query }) => query?.since === "")).toHaveLength(1);
});

test("an updated phone can still offer back to a restored server", async () => {
  const world = await createWorld(upgradePatch(household.backup));
  await world.timeline.pass(3_600_000);
  const phone = new SimulatedPhone(world, ORGANIZER);
  Object.assign(phone, { disk: new Map(Object.entries(household.parent)) }).launch();
  await phone.app.ready;
  phone.signInAs();
  await world.timeline.pass(10_000);

  const data = await world.readFamily();
  expect(countTicks(data, SWIM)).toBe(3);
  expect(logOf(data, SWIM).cheers()).toHaveLength(1);
  expect(logOf(data, SWIM).exceptionOn("2027-02-27").skipped).toBe(true);
  expect(currentPlan(data.steps[READ]).targetCount).toBe(50);
  expect(Object.values(data.reviews)).toMatchObject([{ text: "We all went swimming." }]);
  expect(phone.data).toEqual(data);
});

test("a teen's phone loses the goals' notes as it opens, even offline, and keeps its tick", async () => {
  const { world, phone, pass } = await upgradedHousehold(household.teen, TEEN);
  const stored = () => [...phone.disk.values()].join();
  expect(stored()).toContain("deep end");
  Object.assign(phone, { isOnline: false }).launch();
  await pass();
  expect(phone.data.goals[GOAL].notes).toBeNull();
  expect(stored()).not.toContain("deep end");

  phone.setOnline(true);
  await pass();
  expect(stored()).not.toContain("deep end");
  expect(countTicks(await world.readFamily(), READ)).toBe(1);
});

test("a migration that is killed at any write, or finds no room, runs again", async () => {
  async function openTwice(mishap: Partial<SimulatedPhone>) {
    const { phone, pass } = await upgradedHousehold(household.parent, ORGANIZER);
    const version = () => JSON.parse(phone.disk.get(HEAD_KEY)).version;
    Object.assign(phone, { isOnline: false, ...mishap }).launch();
    await pass();
    const [wasKilled, versionThen] = [!phone.isRunning, version()];
    Object.assign(phone, { writesUntilKill: Infinity, obstacle: undefined }).launch();
    await pass();
    expect(version()).toBe(STORED_VERSION);
    return { wasKilled, versionThen, held: [phone.data, selectQueue(phone.state)] };
  }

  const { held } = await openTwice({});
  const versionsAtKill = new Set();
  for (let write = 1; ; write++) {
    const run = await openTwice({ writesUntilKill: write });
    if (!run.wasKilled) break;
    expect(run.held).toEqual(held);
    versionsAtKill.add(run.versionThen);
  }
  expect([...versionsAtKill]).toEqual([1, 2]);

  const obstacle = (operation: string, key: string) => {
    if (operation === "write" && key.includes("/history/")) throw new Error("Disk full");
  };
  expect((await openTwice({ obstacle })).held).toEqual(held);
});
