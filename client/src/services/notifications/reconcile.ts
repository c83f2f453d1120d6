import { shallowEqual } from "react-redux";
import type { AppStore } from "@/src/store/createAppStore";
import type { PhoneState } from "@/src/store/rootReducer";
import { selectHasFamily } from "@/src/store/selectors";
import { notifier } from "./notifier";
import type { PendingNotice, TimedNotice } from "./notifier.types";
import { askOnce, checkPermission } from "./permission";
import { reminderNotices } from "./reminderNotices";

/** Android may hold a notice back this long. One that is still owed is left to arrive. */
const LATE_BY_MS = 3_600_000;
/** iOS rounds a trigger down to its second, and throws for one that is not ahead. */
const LEAD_MS = 1000;

export const selectShowsNotices = (state: PhoneState): boolean =>
  selectHasFamily(state) && state.health.disk !== "elsewhere";

const isSame = (held: PendingNotice | undefined, wanted: TimedNotice) =>
  held?.title === wanted.title &&
  held.body === wanted.body &&
  shallowEqual(held.target, wanted.target);

async function reconcileNow(store: AppStore, rewrite: boolean): Promise<void> {
  const permission = await checkPermission();
  const pending = await notifier.pending();
  const state = store.getState();
  if (!selectShowsNotices(state)) return notifier.clear();
  if (permission !== "granted" && state.prefs.reminderAsked && pending.length === 0) return;

  const wanted = reminderNotices(state, Date.now() - LATE_BY_MS, notifier.capacity);
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const held = new Map(pending.map((notice) => [notice.id, notice]));
  for (const id of held.keys()) {
    if (!wantedIds.has(id)) await notifier.cancel(id);
  }
  if (permission !== "granted") {
    // Not awaited: a prompt can stay open for long, and an answer starts a new round.
    if (wanted.length > 0) void askOnce(store);
    return;
  }
  for (const notice of wanted) {
    if (notice.at > Date.now() + LEAD_MS && (rewrite || !isSame(held.get(notice.id), notice))) {
      await notifier.schedule(notice);
    }
  }
}

let latestRound: Promise<unknown> = Promise.resolve();

/**
 * Makes the system's pending notices match the plan, touching only those that differ unless told to
 * rewrite all. Rounds run one after another, so an older plan never overwrites a newer one.
 */
export function reconcileReminders(store: AppStore, { rewrite = false } = {}): Promise<void> {
  const round = latestRound.then(() => reconcileNow(store, rewrite));
  latestRound = round.catch(() => undefined);
  return round;
}
