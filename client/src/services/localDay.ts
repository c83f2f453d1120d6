import { type Day, dayAfter, dayOf, momentOf } from "@family-trail/core";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

/** Nothing tells an app that the clock was set, so an open screen also looks this often. */
const LOOK_EVERY_MS = 30_000;

const systemZone = () => getCalendars()[0].timeZone;
const zoneAtLaunch = systemZone();

/** The phone's local date, now. */
export function currentDay(): Day {
  const timeZone = systemZone();
  if (!timeZone || timeZone === zoneAtLaunch) return dayOf(Date.now());
  // Hermes keeps the zone that it started in, so after a journey `Date` would give the old one.
  const [month, date, year] = new Date()
    .toLocaleDateString("en-US", { timeZone, year: "numeric", month: "2-digit", day: "2-digit" })
    .split("/");
  return `${year}-${month}-${date}`;
}

const listeners = new Set<() => void>();
let watchedDay: Day | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let resumes: { remove(): void } | undefined;

function look(): void {
  const [before, day] = [watchedDay, currentDay()];
  watchedDay = day;
  const untilMidnight = momentOf(dayAfter(day), "00:00").getTime() - Date.now();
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
