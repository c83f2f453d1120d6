/** The current time in epoch milliseconds. Passed in everywhere, so that tests can move it. */
export type Clock = () => number;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
