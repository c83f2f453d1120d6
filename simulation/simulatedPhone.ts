import {
  type ChangeDraft,
  type Day,
  dayOf,
  type FamilyData,
  type Refusal,
} from "@family-trail/core";
import { createPhone, type Phone } from "@/src/services/sync/phone";
import { accountOpened } from "@/src/store/accountSlice";
import { commitDrafts } from "@/src/store/commitDrafts";
import type { PhoneState } from "@/src/store/rootReducer";
import { selectFamily, selectQueue } from "@/src/store/selectors";
import { memoryStorage, type Obstacle } from "./memoryStorage";
import { type Handset, simulatedNetwork } from "./network";
import type { World } from "./world";

const never = new Promise<never>(() => undefined);

/** A phone that runs the app's own store, storage and sync code. */
export class SimulatedPhone implements Handset {
  readonly disk = new Map<string, string>();
  token = "";
  isOnline = true;
  extraLagMs = 0;
  clockErrorMs = 0;
  /** The app is killed just before the storage write that brings this to zero. */
  writesUntilKill = Infinity;
  /** Lets a test watch or hinder the storage. */
  obstacle?: Obstacle;
  private launched: { app: Phone; cutSockets(): void } | null = null;

  constructor(
    private readonly world: World,
    public memberId: string,
  ) {}

  get isRunning(): boolean {
    return this.launched !== null;
  }

  get app(): Phone {
    if (!this.launched) throw new Error("The app is not running.");
    return this.launched.app;
  }

  get state(): PhoneState {
    return this.app.store.getState();
  }

  get data(): FamilyData {
    return selectFamily(this.state);
  }

  get today(): Day {
    return dayOf(this.world.timeline.now + this.clockErrorMs);
  }

  launch(): void {
    this.kill();
    const { timeline, dice, weather } = this.world;
    const isAlive = () => this.launched?.app === app;
    const storage = memoryStorage(this.disk, async (operation, key, value) => {
      if (operation !== "read") {
        if (dice.chance(0.3)) await timeline.sleep(dice.between(1, 10));
        if (isAlive() && --this.writesUntilKill === 0) this.kill();
      }
      if (!isAlive()) await never;
      if (operation !== "read" && dice.chance(weather.failedWrite)) throw new Error("Disk full");
      await this.obstacle?.(operation, key, value);
    });
    const now = () => timeline.now + this.clockErrorMs;
    const { network, cutSockets } = simulatedNetwork(this.world, this, isAlive);
    const clockAndIds = { now, today: () => this.today, newId: dice.id };
    const app: Phone = createPhone({ ...network, storage, clockAndIds });
    this.launched = { app, cutSockets };
    void app.open();
  }

  kill(): void {
    this.cutSockets();
    this.launched = null;
  }

  cutSockets(): void {
    this.launched?.cutSockets();
  }

  signInAs(memberId = this.memberId): void {
    const membership = { familyId: this.world.familyId, memberId };
    this.memberId = memberId;
    this.token = this.world.server.openSession(membership);
    this.app.store.dispatch(accountOpened({ ...membership, accountId: `account of ${memberId}` }));
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) this.cutSockets();
    this.launched?.app.reconnect();
  }

  /** Makes changes as a screen does, and writes them into the logbook. */
  commit(...drafts: ChangeDraft[]): Refusal | null {
    const { app, data: seen, memberId } = this;
    const { logbook, timeline } = this.world;
    const queued = selectQueue(this.state).length;
    const refusal = app.store.dispatch(commitDrafts(drafts));
    if (refusal) return refusal;
    const made = selectQueue(this.state)
      .slice(queued)
      .map(({ change }) => change);
    for (const change of made) {
      const isTimely =
        change.day === dayOf(timeline.now) && Math.abs(change.at - timeline.now) < 60_000;
      logbook.noteMade({ change, senderId: memberId, seen, isTimely });
    }
    void app.flush().then(() => {
      if (app.store.getState().health.disk === "ready")
        made.forEach(({ id }) => logbook.noteSaved(id));
    });
    return null;
  }
}

/** A phone that has signed in and fetched its family. */
export async function signedInPhone(world: World, memberId: string): Promise<SimulatedPhone> {
  const phone = new SimulatedPhone(world, memberId);
  phone.launch();
  await phone.app.ready;
  phone.signInAs();
  await world.timeline.pass(30_000);
  return phone;
}
