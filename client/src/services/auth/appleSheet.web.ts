import type { AppleSheet } from "./appleSheet.types";

/** A browser signs in on Apple's own page instead. */
export const appleSheet: AppleSheet = {
  isAvailable: () => Promise.resolve(false),
  ask: () => Promise.resolve(null),
};
