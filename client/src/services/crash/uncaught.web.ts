import type { WatchUncaught } from "./uncaught.types";

export const watchUncaught: WatchUncaught = (report) => {
  const watching = new AbortController();
  const { signal } = watching;
  addEventListener("error", (event) => void report(event.error, "global"), { signal });
  addEventListener("unhandledrejection", (event) => void report(event.reason, "promise"), {
    signal,
  });
  return () => watching.abort();
};
