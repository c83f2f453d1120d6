import type { SoleWriter } from "./soleWriter.types";

/** A phone runs one copy of the app, and its background task shares that copy's store. */
export const soleWriter: SoleWriter = {
  claim: () => Promise.resolve(),
  reclaim: () => undefined,
};
