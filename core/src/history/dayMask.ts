/** Some days of one month, as the bits of a number. The lowest bit is the 1st. */

export const dayBit = (date: number): number => 1 << (date - 1);

/** The 1st to `date`, both included. None for 0. */
export const daysUpTo = (date: number): number => 2 ** date - 1;

/** 0 for no days. */
export const lastDateIn = (mask: number): number => 32 - Math.clz32(mask);

export function countDays(mask: number): number {
  let count = 0;
  for (let rest = mask; rest; rest &= rest - 1) count++;
  return count;
}

/** Counts from 1. */
export function nthDateIn(mask: number, n: number): number {
  let rest = mask;
  for (let passed = 1; passed < n; passed++) rest &= rest - 1;
  return lastDateIn(rest & -rest);
}
