import type * as Phone from "./region";

// A browser reveals its hour cycle only to a format that shows the hour.
const { hour12, locale } = new Intl.DateTimeFormat(undefined, {
  hour: "numeric",
}).resolvedOptions();

export const localeTag: typeof Phone.localeTag = () => locale;

export const uses24HourClock: typeof Phone.uses24HourClock = () => !hour12;
