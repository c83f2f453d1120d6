/** The current time in epoch milliseconds. Passed in everywhere, so that tests can move it. */
export type Clock = () => number;
