import type { WatchUncaught } from "./uncaught.types";

/** A fatal error ends the app, so the report gets this long to leave first. */
const HEAD_START_MS = 1000;

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

/** React Native tracks rejections in development only, where they reach the global handler. */
function trackRejections(onUnhandled: (reason: unknown) => void): void {
  if (__DEV__) return;
  const { HermesInternal: hermes } = globalThis as { HermesInternal?: Hermes | null };
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => onUnhandled(reason),
  });
}

export const watchUncaught: WatchUncaught = (report) => {
  const standard = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const timeUp = new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
    void Promise.race([report(error, "global"), timeUp]).then(() => standard(error, isFatal));
  });
  trackRejections((reason) => void report(reason, "promise"));
  return () => {
    ErrorUtils.setGlobalHandler(standard);
    trackRejections(() => undefined);
  };
};
