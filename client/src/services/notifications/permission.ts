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
