import { clampTo } from "./geometry";

const USUAL_STONES = 10;
const MOST_STONES = 12;

/** A run of stones that ends at a landmark. Stones are numbered from 1 along the whole trail. */
export interface Stretch {
  index: number;
  /** How many stones lie before this stretch. */
  before: number;
  count: number;
  /** The last stretch ends at the goal's destination. */
  isLast: boolean;
}

export function stretchCount(total: number): number {
  return total <= MOST_STONES ? 1 : Math.max(2, Math.round(total / USUAL_STONES));
}

/** Stretches differ in length by one stone at most. */
export function stretchAt(total: number, index: number): Stretch {
  const stretches = stretchCount(total);
  const before = Math.floor((index * total) / stretches);
  const count = Math.floor(((index + 1) * total) / stretches) - before;
  return { index, before, count, isLast: index === stretches - 1 };
}

/** The stretch that holds a stone. Place 0, the trailhead, is in the first. */
export function stretchHolding(total: number, place: number): Stretch {
  const stretches = stretchCount(total);
  const index = Math.ceil((place * stretches) / Math.max(1, total)) - 1;
  return stretchAt(total, clampTo(index, 0, stretches - 1));
}

/** The stretch whose landmark comes next, and how many ticks away that is. */
export function landmarkAhead(total: number, done: number) {
  const stretch = stretchHolding(total, done + 1);
  return { stretch, remaining: stretch.before + stretch.count - done };
}

export function isAtLandmark(total: number, done: number): boolean {
  const { before, count } = stretchHolding(total, done);
  return done > 0 && done === before + count;
}
