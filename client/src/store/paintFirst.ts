import { memoByIdentity } from "@family-trail/core";
import type { AppStore } from "./createAppStore";

/** Those who have yet to hear of a change. Null while nobody is held. */
let held: Set<() => void> | null = null;

function release() {
  const listeners = held;
  held = null;
  listeners?.forEach((listener) => listener());
}

/**
 * Keeps news of changes from the screens until the next frame is painted, so that what was tapped
 * answers before the rest. The state, the disk and the server do not wait.
 */
export function holdScreensForAFrame(): void {
  if (held) return;
  held = new Set();
  requestAnimationFrame(() => setTimeout(release, 0));
}

/** The store as screens hear of it. `source` is for listeners that must never wait. */
export const storeForScreens = memoByIdentity((source: AppStore) => ({
  ...source,
  source,
  subscribe: (listener: () => void) =>
    source.subscribe(() => (held ? held.add(listener) : listener())),
}));
