import { AppState } from "react-native";
import { shallowEqual } from "react-redux";
import { watchDay } from "@/src/services/localDay";
import { announceCheer } from "@/src/services/push/announceCheer";
import type { PushChannel } from "@/src/services/push/pushChannel";
import type { AppStore } from "@/src/store/createAppStore";
import type { PhoneState } from "@/src/store/rootReducer";
import { selectFamily } from "@/src/store/selectors";
import { notifier } from "./notifier";
import { watchPermission } from "./permission";
import { reconcileReminders, selectShowsNotices } from "./reconcile";

/** Long enough for a tick to be drawn and saved first, and for a burst of them to share one round. */
export const PLAN_AFTER_MS = 600;

function planInputs(state: PhoneState) {
  const { quietStart, quietEnd, mutedMemberIds, tourDone } = state.prefs;
  return [selectFamily(state), quietStart, quietEnd, mutedMemberIds, tourDone];
}

/** The next change or resume tries again, and the app works without its notices. */
export const noteFailure = (error: unknown) =>
  console.warn("A notification could not be updated.", error);

/** Keeps reminders in step with the plan and announces cheers. Gives the way to stop. */
export function keepNotifying(store: AppStore, channel: PushChannel): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let inputs = planInputs(store.getState());

  function planNow(rewrite = false) {
    clearTimeout(timer);
    timer = undefined;
    reconcileReminders(store, { rewrite }).catch(noteFailure);
  }

  function planSoon() {
    // Timers stop in the background, which is where a phone goes right after a tick.
    if (AppState.currentState === "background") planNow();
    else timer ??= setTimeout(() => planNow(), PLAN_AFTER_MS);
  }

  const appStates = AppState.addEventListener("change", (status) => {
    if (status === "active") planNow(notifier.losesAlarms);
    else if (timer) planNow();
  });
  const stops = [
    () => appStates.remove(),
    watchDay(planSoon),
    watchPermission(planSoon),
    channel.onMessage((message) => void announceCheer(store, message).catch(noteFailure)),
    store.subscribe(() => {
      const before = inputs;
      inputs = planInputs(store.getState());
      if (!shallowEqual(before, inputs)) planSoon();
    }),
  ];
  timer = setTimeout(() => planNow(notifier.losesAlarms), PLAN_AFTER_MS);

  return () => {
    stops.forEach((stop) => stop());
    if (timer || !selectShowsNotices(store.getState())) planNow();
  };
}
