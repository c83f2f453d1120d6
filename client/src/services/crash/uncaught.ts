import type { WatchUncaught } from "./uncaught.types";

/** A fatal error ends the app, so the report gets this long to leave first. */
const HEAD_START_MS = 1000;

export const watchUncaught: WatchUncaught = (report) => {
  const standard = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const timeUp = new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
    void Promise.race([report(error, "global"), timeUp]).then(() => standard(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(standard);
};
