import { AppState } from "react-native";
import type { AppStore } from "@/src/store/createAppStore";
import { prefsChanged } from "@/src/store/prefsSlice";
import { notifier } from "./notifier";
import type { NoticePermission } from "./notifier.types";

let known: NoticePermission | null = null;
const listeners = new Set<() => void>();

function remember(permission: NoticePermission): NoticePermission {
  if (permission !== known) {
    known = permission;
    listeners.forEach((listener) => listener());
  }
  return permission;
}

/** The system's last answer, or null before the first. */
export const knownPermission = (): NoticePermission | null => known;

export const checkPermission = async () => remember(await notifier.permission());

/** Prompts only while the system still allows a prompt. */
export const askForPermission = async () =>
  (await checkPermission()) === "undecided" ? remember(await notifier.askPermission()) : known;

export function watchPermission(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/**
 * For a phone whose first reminder or cheer comes from another, as a teen's does. It waits while
 * the app is out of sight, on its tour or in a child's hands.
 */
export async function askOnce(store: AppStore): Promise<void> {
  const { reminderAsked, tourDone, childViewMemberId } = store.getState().prefs;
  if (reminderAsked || !tourDone || childViewMemberId || AppState.currentState !== "active") return;
  store.dispatch(prefsChanged({ reminderAsked: true }));
  await askForPermission();
}
