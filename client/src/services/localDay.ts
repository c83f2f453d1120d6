import { type Day, dayOf } from "@family-trail/core";
import { lightFormat } from "date-fns/lightFormat";
import { AppState } from "react-native";
import { wallClock } from "./wallClock";

/** Nothing tells an app that the clock was set, so an open screen looks at each half minute. */
const LOOK_EVERY_MS = 30_000;

/** The phone's local date at a moment. */
export const dayAt = (instant: number): Day => dayOf(wallClock().wallTimeOf(instant));

export const currentDay = (): Day => dayAt(Date.now());

/** What the phone's clock shows, as "HH:mm". */
export const currentTime = (): string => lightFormat(wallClock().wallTimeOf(Date.now()), "HH:mm");

const listeners = new Set<() => void>();
let watchedDay: Day | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let resumes: { remove(): void } | undefined;

function look(): void {
  const now = Date.now();
  watchedDay = dayAt(now);
  clearTimeout(timer);
  timer = setTimeout(look, LOOK_EVERY_MS - (now % LOOK_EVERY_MS));
  listeners.forEach((listener) => listener());
}

/** The date that watchers were last told of, so that every part of a screen agrees on it. */
export const shownToday = (): Day => watchedDay ?? currentDay();

/** Calls back at each half minute and on resume. All watchers share one timer. */
export function watchClock(listener: () => void): () => void {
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

/** Calls back when the local date changes. */
export function watchDay(listener: () => void): () => void {
  let day = shownToday();
  return watchClock(() => {
    if (day === shownToday()) return;
    day = shownToday();
    listener();
  });
}
