import { momentOf } from "@family-trail/core";
import { getCalendars } from "expo-localization";
import { currentDay } from "@/src/services/localDay";

const QUARTER_HOUR_MS = 900_000;
const zoneAtLaunch = getCalendars()[0].timeZone;

/** How far the phone's wall clock is ahead of `Date`'s. Hermes keeps the zone that it started in. */
export function zoneDrift(): number {
  const { timeZone } = getCalendars()[0];
  if (!timeZone || timeZone === zoneAtLaunch) return 0;
  const time = new Date().toLocaleTimeString("en-GB", {
    timeZone,
    hour: "2-digit",
    minute: "2-digit",
  });
  // Some engines call the first hour of the day 24.
  const drift = momentOf(currentDay(), time.replace(/^24/, "00")).getTime() - Date.now();
  return Math.round(drift / QUARTER_HOUR_MS) * QUARTER_HOUR_MS || 0;
}
