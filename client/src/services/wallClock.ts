/**
 * Hermes keeps the time zone that it started in, so after a journey `Date` reads the old one. A
 * "wall time" is the number whose `Date` fields show what the phone's own clock shows.
 */
import { memoByKey } from "@family-trail/core";
import { getCalendars } from "expo-localization";

const MINUTE_MS = 60_000;

const systemZone = () => getCalendars()[0].timeZone;
const zoneAtLaunch = systemZone();

const formatIn = memoByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hour12: false,
    }),
);

export interface WallClock {
  wallTimeOf(instant: number): number;
  instantOf(wallTime: number): number;
}

const UNMOVED: WallClock = { wallTimeOf: (instant) => instant, instantOf: (wallTime) => wallTime };

function clockIn(timeZone: string): WallClock {
  function wallTimeOf(instant: number): number {
    const digits = formatIn(timeZone).format(instant).match(/\d+/g) ?? [];
    const [date, month = NaN, year = NaN, hour = NaN, minute] = digits.map(Number);
    // Some engines call the first hour of the day 24.
    return new Date(year, month - 1, date, hour % 24, minute).getTime() + (instant % MINUTE_MS);
  }
  return {
    wallTimeOf,
    // The second round mends a first guess that fell across a clock change.
    instantOf(wallTime) {
      const closer = (guess: number) => guess + wallTime - wallTimeOf(guess);
      return closer(closer(wallTime));
    },
  };
}

/** The clock of the zone that the phone is in now. */
export function wallClock(): WallClock {
  const timeZone = systemZone();
  return !timeZone || timeZone === zoneAtLaunch ? UNMOVED : clockIn(timeZone);
}
