import { getCalendars, getLocales } from "expo-localization";

export const localeTag = (): string => getLocales()[0].languageTag;

export const uses24HourClock = (): boolean => getCalendars()[0].uses24hourClock ?? true;
