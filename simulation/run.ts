import { forChildren } from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { deepStrictEqual, equal, ok } from "node:assert/strict";
import { retryParked } from "@/src/store/commitDrafts";
import { parkedDiscarded } from "@/src/store/localCopy";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectHasFamily, selectParked, selectQueuedCount } from "@/src/store/selectors";
import { Dice } from "./dice";
import { randomDrafts } from "./randomDrafts";
import { SimulatedPhone } from "./simulatedPhone";
import { CALM, createWorld, FIRST_DAY, type Sabotage, type World } from "./world";

const TURNS = 200;
const HOUR = 3_600_000;
const CLOCK_ERRORS = [0, 0, 20_000, -20_000, 5 * HOUR, -30 * HOUR, 400 * 24 * HOUR];

function startingFamily() {
  const family = new TestFamily("2027-02-20");
  family.tick(family.addStep("Swim"));
  family.addStep("Read", { ownerId: TEEN });
  family.addStep("Cook", { ownerId: GUARDIAN });
  family.today = FIRST_DAY;
  return family.data;
}

/** Opens the app and signs in where needed. True when there is a family on the screen. */
function wake(phone: SimulatedPhone): boolean {
  if (!phone.isRunning) phone.launch();
  const { health, account } = phone.state;
  ok(["opening", "ready", "full"].includes(health.disk), `A phone's disk is ${health.disk}.`);
  if (health.disk !== "opening" && account.status === "signedOut") phone.signInAs();
  return selectHasFamily(phone.state);
}

function act(phone: SimulatedPhone, { dice, logbook }: World): void {
  const { dispatch } = phone.app.store;
  const [parked] = selectParked(phone.state);
  if (parked && dice.chance(0.1)) {
    dispatch(retryParked(parked.change));
  } else if (parked?.refusal.code === "purged") {
    dispatch(parkedDiscarded([parked.change.id]));
    logbook.noteDiscarded(parked.change.id);
  } else {
    const inChildView = phone.memberId !== TEEN && dice.chance(0.1);
    dispatch(prefsChanged({ childViewMemberId: inChildView ? KID : null }));
    phone.commit(...randomDrafts(phone.data, dice));
  }
}

function meetMishap(phone: SimulatedPhone, { dice, server }: World): void {
  dice.pick([
    () => phone.setOnline(false),
    () => phone.setOnline(true),
    () => phone.setOnline(true),
    () => (phone.isOnline = true),
    () => phone.cutSockets(),
    () => phone.kill(),
    () => (phone.writesUntilKill = dice.between(1, 12)),
    () => (phone.writesUntilKill = dice.between(1, 12)),
    () => (phone.clockErrorMs = dice.pick(CLOCK_ERRORS)),
    () => server.endSession(phone.token),
  ])();
}

async function live(world: World, phones: SimulatedPhone[]): Promise<void> {
  const { dice, timeline, weather } = world;
  const mishaps = Object.keys(CALM).map((name) => [name, dice.pick([0, 0.03, 0.15])]);
  // A change that no disk could keep, on a server that then loses it too, is beyond saving.
  const hasRestores = dice.chance(0.5);
  Object.assign(weather, Object.fromEntries(mishaps), {
    failedWrite: hasRestores ? 0 : dice.pick([0, 0.03]),
  });

  const backups = [world.backUp()];
  for (let turn = 0; turn < TURNS; turn++) {
    const phone = dice.pick(phones);
    if (dice.chance(0.2)) meetMishap(phone, world);
    else if (wake(phone)) act(phone, world);

    if (dice.chance(0.02)) backups.push(world.backUp());
    if (hasRestores && dice.chance(0.012)) {
      dice.pick(backups)();
      if (dice.chance(0.7)) phones.forEach((each) => each.cutSockets());
    }
    await timeline.pass(dice.pick([0, 3, 40, 400, 2000, 6000]));
  }
}

/** The weather clears and people open their apps. Nobody tells a phone to sync. */
async function settle(world: World, phones: SimulatedPhone[]): Promise<void> {
  Object.assign(world.weather, CALM);
  for (const phone of phones) Object.assign(phone, { isOnline: true, writesUntilKill: Infinity });
  for (let round = 0; round < 4; round++) {
    for (const phone of phones) {
      // A lost event shows only as a gap before a later one, so each phone makes one more.
      if (wake(phone) && round === 1) {
        phone.app.store.dispatch(prefsChanged({ childViewMemberId: null }));
        phone.commit({ type: "review.write", weekStart: "2027-03-08", text: world.dice.id() });
      }
    }
    await world.timeline.pass(60_000);
  }
}

async function check(world: World, phones: SimulatedPhone[]): Promise<void> {
  const onServer = await world.readFamily();
  const parked = phones.flatMap((phone) => selectParked(phone.state));
  for (const [index, phone] of phones.entries()) {
    equal(selectQueuedCount(phone.state), 0, `Phone ${index} still has a queue.`);
    const owed = phone.memberId === TEEN ? forChildren(onServer) : onServer;
    deepStrictEqual(phone.data, owed, `Phone ${index} differs from the server.`);
    phone.isOnline = false;
    phone.launch();
    await world.timeline.pass(100);
    deepStrictEqual(phone.data, owed, `Phone ${index}'s disk differs from the server.`);
  }
  world.logbook.audit(onServer, new Set(parked.map(({ change }) => change.id)));
}

/** One family's bad day. Throws if anything was lost; gives the number of accepted changes. */
export async function simulate(seed: number, sabotage?: Sabotage): Promise<number> {
  const setup = new Dice(-seed);
  const pageBytes = setup.pick([300, 2000, Infinity]);
  const world = await createWorld(startingFamily(), { seed, sabotage, pageBytes });
  const phones = [ORGANIZER, GUARDIAN, TEEN, ORGANIZER, TEEN]
    .slice(0, setup.between(3, 5))
    .map((memberId) => new SimulatedPhone(world, memberId));
  for (const phone of phones) phone.clockErrorMs = setup.pick(CLOCK_ERRORS);

  await live(world, phones);
  await settle(world, phones);
  await check(world, phones);
  return world.logbook.acceptedCount;
}
