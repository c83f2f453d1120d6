import type { CrashReport } from "@family-trail/core/accounts";

/** Reports whatever nothing else caught, until the result is called. */
export type WatchUncaught = (
  report: (thrown: unknown, source: CrashReport["source"]) => Promise<void>,
) => () => void;
