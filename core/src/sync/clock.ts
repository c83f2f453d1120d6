/** A stamp later than any this phone has made or seen. `now` is its estimate of the server's time. */
export const nextStamp = (latest: number, now: number): number =>
  Math.max(latest + 1, Math.floor(now));

/** No change is later than the server's time, so a phone set to next year cannot win for ever. */
export const holdToServerTime = <Stamped extends { at: number }>(
  change: Stamped,
  serverTime: number,
): Stamped => (change.at > serverTime ? { ...change, at: serverTime } : change);
