/** How long the board, or child view, has been left alone. */
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { watchClock } from "@/src/services/localDay";

export const IDLE_MS = {
  /** Tiles may move: a part of the day gives way to the next. */
  rearrange: 10_000,
  dim: 60_000,
  /** What one child left open is put away for the next. */
  tidy: 3 * 60_000,
};

let usedAt = 0;
const listeners = new Set<() => void>();

export function noteUse(): void {
  usedAt = Date.now();
  listeners.forEach((listener) => listener());
}

const isIdleFor = (ms: number) => Math.abs(Date.now() - usedAt) >= ms;

function watchIdleness(listener: () => void): () => void {
  const stopClock = watchClock(listener);
  listeners.add(listener);
  return () => {
    stopClock();
    listeners.delete(listener);
  };
}

export const useIsIdleFor = (ms: number): boolean =>
  useSyncExternalStore(watchIdleness, () => isIdleFor(ms));

/** Calls back at each look at the clock for as long as the screen has been left alone. */
export function useWhileIdle(ms: number, callback: () => void): void {
  const look = useEffectEvent(() => isIdleFor(ms) && callback());
  useEffect(() => watchClock(() => look()), []);
}
