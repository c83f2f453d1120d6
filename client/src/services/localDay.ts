import { type Day, dayAfter, dayOf, momentOf } from "@family-trail/core";
import { AppState } from "react-native";
import { wallClock } from "./wallClock";

/** Nothing tells an app that the clock was set, so an open screen also looks this often. */
const LOOK_EVERY_MS = 30_000;

const wallTimeNow = () => wallClock().wallTimeOf(Date.now());

/** The phone's local date, now. */
export const currentDay = (): Day => dayOf(wallTimeNow());

const listeners = new Set<() => void>();
let watchedDay: Day | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let resumes: { remove(): void } | undefined;

function look(): void {
  const now = wallTimeNow();
  const [before, day] = [watchedDay, dayOf(now)];
  watchedDay = day;
  const untilMidnight = momentOf(dayAfter(day), "00:00").getTime() - now;
  clearTimeout(timer);
  timer = setTimeout(
    look,
    untilMidnight > 0 ? Math.min(untilMidnight, LOOK_EVERY_MS) : LOOK_EVERY_MS,
  );
  if (before && before !== day) listeners.forEach((listener) => listener());
}

/** The date that watchers were last told of, so that every part of a screen agrees on it. */
export const shownToday = (): Day => watchedDay ?? currentDay();

/** Calls back when the local date changes. All watchers share one timer. */
export function watchDay(listener: () => void): () => void {
  if (listeners.size === 0) {
    resumes = AppState.addEventListener("change", look);
    look();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    resumes?.remove();
    watchedDay = null;
  };
}
