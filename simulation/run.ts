import { type ChangeType, dayOf, forChildren, isPresent, laterDay } from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { deepStrictEqual, equal, ok } from "node:assert/strict";
import { retryParked } from "@/src/store/commitDrafts";
import { parkedDiscarded } from "@/src/store/localCopy";
import { prefsChanged } from "@/src/store/prefsSlice";
import {
  selectHasFamily,
  selectParked,
  selectQueue,
  selectQueuedCount,
} from "@/src/store/selectors";
import { Dice } from "./dice";
import { checkOnceSteps } from "./principles";
import { randomDrafts } from "./randomDrafts";
import { SimulatedPhone } from "./simulatedPhone";
import { GRANDPARENT, startingFamily } from "./startingFamily";
import { CALM, createWorld, type Sabotage, type World } from "./world";

const TURNS = 200;
const HOUR = 3_600_000;
const CLOCK_ERRORS = [0, 0, 0, 0, 20_000, -20_000, 5 * HOUR, -30 * HOUR, 400 * 24 * HOUR];

/** Opens the app and signs in where needed. True when there is a family on the screen. */
async function wake(phone: SimulatedPhone, world: World): Promise<boolean> {
  const isMember =
    phone.memberId !== GRANDPARENT || isPresent(await world.readFamily(), GRANDPARENT);
  if (!phone.isRunning) phone.launch();
  const { health, account } = phone.state;
  ok(["opening", "ready", "full"].includes(health.disk), `A phone's disk is ${health.disk}.`);
  const isSignedOut = health.disk !== "opening" && account.status === "signedOut";
  if (isSignedOut && isMember) phone.signInAs();
  return selectHasFamily(phone.state);
}

function act(phone: SimulatedPhone, { dice, logbook, timeline, checkEach }: World): void {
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
    const [before, queued] = [phone.data, selectQueuedCount(phone.state)];
    phone.commit(...randomDrafts(before, dice, phone.memberId, phone.today));
    const made = selectQueue(phone.state).map(({ change }) => change);
    checkEach(before, made.slice(queued), phone.memberId);
  }
  // A phone whose clock is ahead dates its unsent changes ahead too, and shows that day.
  checkOnceSteps(phone.data, laterDay(phone.today, dayOf(timeline.now)));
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

async function live(world: World, phones: SimulatedPhone[], hasRestores: boolean): Promise<void> {
  const { dice, timeline, weather } = world;
  const mishaps = Object.keys(CALM).map((name) => [name, dice.pick([0, 0.03, 0.15])]);
  // A change that no disk could keep, on a server that then loses it too, is beyond saving.
  Object.assign(weather, Object.fromEntries(mishaps), {
    failedWrite: hasRestores ? 0 : dice.pick([0, 0.03]),
  });

  const backups = [world.backUp()];
  for (let turn = 0; turn < TURNS; turn++) {
    const phone = dice.pick(phones);
    if (dice.chance(0.2)) meetMishap(phone, world);
    else if (await wake(phone, world)) act(phone, world);

    if (dice.chance(0.02)) backups.push(world.backUp());
    if (hasRestores && dice.chance(0.012)) {
      dice.pick(backups)();
      if (dice.chance(0.7)) phones.forEach((each) => each.cutSockets());
    }
    if (dice.chance(0.025)) timeline.skip(24 * HOUR);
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
      if ((await wake(phone, world)) && round === 1) {
        phone.app.store.dispatch(prefsChanged({ childViewMemberId: null }));
        phone.commit({
          type: "member.style",
          memberId: phone.memberId,
          fields: { companion: world.dice.id() },
        });
      }
    }
    await world.timeline.pass(60_000);
  }
}

async function check(world: World, phones: SimulatedPhone[]): Promise<void> {
  const onServer = await world.readFamily();
  const parked = phones.flatMap((phone) => selectParked(phone.state));
  for (const [index, phone] of phones.entries()) {
    const stored = [...phone.disk.values()].join();
    if (!isPresent(onServer, phone.memberId)) {
      ok(!selectHasFamily(phone.state), "A removed member still sees the family.");
      continue;
    }
    const due = phone.memberId === TEEN ? forChildren(onServer) : onServer;
    ok(phone.memberId !== TEEN || !stored.includes("for adults"), "A teen's phone holds notes.");
    equal(selectQueuedCount(phone.state), 0, `Phone ${index} still has a queue.`);
    deepStrictEqual(phone.data, due, `Phone ${index} differs from the server.`);
    phone.isOnline = false;
    phone.launch();
    await world.timeline.pass(100);
    deepStrictEqual(phone.data, due, `Phone ${index}'s disk differs from the server.`);
  }
  world.logbook.audit(onServer, new Set(parked.map(({ change }) => change.id)));
}

/** One family's bad day. Throws if anything was lost; gives the kind of each accepted change. */
export async function simulate(seed: number, sabotage?: Sabotage): Promise<ChangeType[]> {
  const setup = new Dice(-seed);
  const pageBytes = setup.pick([300, 2000, Infinity]);
  const world = await createWorld(startingFamily(), {
    seed,
    sabotage,
    pageBytes,
    checksPrinciples: true,
  });
  const hasRestores = setup.chance(0.5);
  // A phone that is wiped takes along what only it could have given back to a restored server.
  const others = hasRestores ? [ORGANIZER, TEEN] : [GRANDPARENT, ORGANIZER];
  const phones = [ORGANIZER, GUARDIAN, TEEN, ...others]
    .slice(0, setup.between(3, 5))
    .map((memberId) => new SimulatedPhone(world, memberId));
  for (const phone of phones) phone.clockErrorMs = setup.pick(CLOCK_ERRORS);

  await live(world, phones, hasRestores);
  await settle(world, phones);
  await check(world, phones);
  return world.logbook.acceptedTypes;
}
