/** Gives the next number of a fixed sequence, between `min` and `max`. */
export type Dice = (min?: number, max?: number) => number;

/** The same seed rolls the same numbers on every phone: only integer arithmetic is used. */
export function seededDice(seed: string): Dice {
  let state = 0x811c9dc5;
  for (let at = 0; at < seed.length; at++) {
    state = Math.imul(state ^ seed.charCodeAt(at), 0x01000193);
  }
  return (min = 0, max = 1) => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return min + (((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32) * (max - min);
  };
}
