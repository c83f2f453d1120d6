import type { PushMessage } from "@family-trail/core";
import { afterLaunch } from "@/src/services/launch";
import { createPersistedStore } from "@/src/services/storage/persistedStore";
import type { KeyValueStore } from "@/src/services/storage/shardStore";
import type { AccountState } from "@/src/store/accountSlice";
import type { ClockAndIds } from "@/src/store/createAppStore";
import { connectionChanged } from "@/src/store/healthSlice";
import type { Network } from "./network";
import { SyncSession } from "./syncSession";

export interface PhoneParts extends Network {
  storage: KeyValueStore;
  clockAndIds: ClockAndIds;
}

export type Phone = ReturnType<typeof createPhone>;

function listen<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The store, its disk and its sync, with nothing of the platform: Node runs this as it is. */
export function createPhone({ storage, ...parts }: PhoneParts) {
  const persisted = createPersistedStore(storage, parts.clockAndIds);
  const { store, ready, flush } = persisted;
  const wipeListeners = new Set<() => void>();
  const pushListeners = new Set<(message: PushMessage) => void>();
  /** The pull at launch can finish before anything listens. */
  let unheard: PushMessage[] = [];

  function announce(pushes: PushMessage[]): void {
    const own = pushes.filter(({ toId }) => toId === store.getState().account.memberId);
    if (pushListeners.size === 0) unheard.push(...own);
    for (const message of own) pushListeners.forEach((listener) => listener(message));
  }

  let session: SyncSession | null = null;
  let account: AccountState | null = null;
  const reconnect = (): void => void session?.reconnect();

  /** Each sign-in gets a session of its own, so that an answer to an earlier one is never taken. */
  function follow(): void {
    const state = store.getState();
    const [before, now] = [account, state.health.disk === "elsewhere" ? null : state.account];
    if (before === now) return;
    account = now;
    unheard = [];
    session?.stop();
    session =
      now?.status === "inFamily" ? new SyncSession({ ...parts, store, flush, announce }) : null;
    afterLaunch(reconnect);
    if (state.health.connection !== "online") store.dispatch(connectionChanged("online"));
    if (before?.accountId && now && !now.accountId) wipeListeners.forEach((listener) => listener());
  }

  const started = ready.then(() => {
    follow();
    store.subscribe(follow);
  });

  return {
    ...persisted,
    ready: started,

    /** Resolves to true when the phone is up to date and has saved what it learned. Never rejects. */
    async syncNow(): Promise<boolean> {
      await started;
      const isCurrent = (await session?.sync()) ?? false;
      await flush();
      return isCurrent;
    },

    /** The server's clock, from a fresh answer. Null when there is none. */
    async askServerTime(): Promise<number | null> {
      await started;
      const asked = session;
      return asked && (await asked.sync()) ? asked.serverTime : null;
    },

    reconnect,

    onWipe: (listener: () => void) => listen(wipeListeners, listener),

    onPush(listener: (message: PushMessage) => void): () => void {
      const stop = listen(pushListeners, listener);
      announce(unheard.splice(0));
      return stop;
    },
  };
}
