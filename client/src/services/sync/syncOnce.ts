import {
  applyPatch,
  emptyFamilyData,
  FORMAT,
  LIMITS,
  offerBack,
  type PushMessage,
  UPDATE_REQUIRED,
} from "@family-trail/core";
import type { AppStore, ClockAndIds } from "@/src/store/createAppStore";
import { connectionChanged, usualTagReceived } from "@/src/store/healthSlice";
import {
  type LocalCopy,
  queueReplayed,
  type ServerUpdate,
  serverUpdateReceived,
} from "@/src/store/localCopy";
import { unreadAfter } from "@/src/store/unreadRecords";
import type { Network } from "./network";
import { type Answer, formatError, syncRequests } from "./syncRequests";

export interface SyncParts extends Network {
  store: AppStore;
  clockAndIds: ClockAndIds;
  /** Resolves when the present state has been written to disk. */
  flush(): Promise<void>;
  announce(pushes: PushMessage[]): void;
}

/** A smaller change in the clock's offset is the network's delay, and not worth a write. */
const CLOCK_NOISE_MS = 2000;

/**
 * Sends the whole queue, takes in all that is new, and gives the server's time. After `signal` it
 * touches nothing more.
 */
export async function syncOnce(parts: SyncParts, signal: AbortSignal): Promise<number> {
  const { store, clockAndIds, flush, announce } = parts;
  let isRebaseOwed = false;
  let heardAt = 0;

  function localCopy(): LocalCopy {
    const held = store.getState().localCopy;
    if (signal.aborted || !held) throw new Error("The sync was called off.");
    return held;
  }

  const { pullPages, ask } = syncRequests(parts, signal, () => {
    // A first sync is large, and has a waiting screen of its own.
    if (localCopy().whole) store.dispatch(connectionChanged("offline"));
  });

  function takeIn(answer: Answer, details: Partial<ServerUpdate>): void {
    const { patch, unread, cursor, serverTime, pushes, usualTag } = answer;
    const { cursor: held, queue, clockOffset: heldOffset } = localCopy();
    heardAt = serverTime;
    if (usualTag && !store.getState().health.usualTag) store.dispatch(usualTagReceived(usualTag));
    const clockOffset = serverTime - clockAndIds.now();
    const answered = details.results?.length ?? 0;
    const isSameClock = Math.abs(clockOffset - heldOffset) < CLOCK_NOISE_MS;
    if (cursor === held && answered === 0 && isSameClock && !details.replaces) return;
    isRebaseOwed = answered > 0 && queue.length - answered >= LIMITS.changesPerRequest;
    const update = { patch, unread, cursor, serverTime, clockOffset, ...details };
    store.dispatch(serverUpdateReceived({ ...update, more: isRebaseOwed }));
    announce(pushes);
  }

  /**
   * Gives a restored server what it lost. The phone keeps its own data and cursor until the end, so
   * the screen never goes back in time, and after a kill it finds the server behind once more.
   */
  async function offerTo(restored: Answer): Promise<void> {
    const { confirmed, memberId } = localCopy();
    if (!confirmed || !restored.patch.family) throw new Error("There is nothing to compare.");
    let data = applyPatch(emptyFamilyData(restored.patch.family), restored.patch);
    const offers = offerBack(confirmed, data, memberId, () => ({
      id: clockAndIds.newId(),
      at: restored.serverTime,
      day: clockAndIds.today(),
    }));
    const unwanted: ServerUpdate["unwanted"] = [];
    let [answer, unread] = [restored, restored.unread ?? {}];
    for (let sent = 0; sent < offers.length; sent += answer.results.length) {
      answer = await ask(answer.cursor, offers.slice(sent));
      if (answer.behind) return offerTo(answer);
      data = applyPatch(data, answer.patch);
      unread = unreadAfter(unread, answer);
      for (const [index, { refusal }] of answer.results.entries()) {
        const change = offers[sent + index];
        if (change && refusal) unwanted.push({ change, refusal });
      }
    }
    takeIn({ ...answer, patch: data, unread }, { replaces: true, unwanted });
  }

  /** Each page is stored as it comes, so a first sync goes on where it stopped. */
  async function firstSync(): Promise<void> {
    if (localCopy().whole) return;
    await pullPages(localCopy().cursor ?? "", (page) => {
      if (page.unread?.family && !localCopy().confirmed) throw formatError(UPDATE_REQUIRED);
      takeIn(page, { replaces: page.behind, partial: page.more });
      if (localCopy().cursor !== page.cursor) throw new Error("The first page had no family.");
    });
  }

  /**
   * Replaces what an older app fetched. The old cursor is tried afterwards, because a server that
   * was restored meanwhile needs the old copy first.
   */
  async function fetchAgain(): Promise<void> {
    const everything = await ask("");
    const since = await ask(localCopy().cursor ?? "");
    if (since.behind) await offerTo(since);
    else takeIn(everything, { replaces: true });
  }

  const wasWhole = localCopy().whole;
  await firstSync();
  if (!wasWhole && localCopy().queue.length === 0) return heardAt;
  try {
    do {
      const { queue, cursor } = localCopy();
      const changes = queue.map(({ change }) => change);
      if (changes.length > 0) await flush();
      const answer = await ask(cursor ?? "", changes);
      if (answer.behind) await offerTo(answer);
      else takeIn(answer, { results: answer.results });
      if (localCopy().fetchedIn < FORMAT && localCopy().queue.length === 0) await fetchAgain();
    } while (localCopy().queue.length > 0);
  } finally {
    if (isRebaseOwed) store.dispatch(queueReplayed());
  }
  return heardAt;
}
