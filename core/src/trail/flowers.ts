import type { Stone } from "./course";
import type { Point } from "./geometry";

/** Angles around a stone's lower rim, in the order that they fill. */
const BEDS = [0.8, 2.35, 1.25, 1.9, 0.35];

/** One flower per cheer, until the rim is full; the stone's sheet lists them all. */
export function flowersBeside(stone: Stone, cheers: number): Point[] {
  return BEDS.slice(0, cheers).map((angle) => ({
    x: stone.x + Math.cos(angle) * (stone.radius + 9),
    y: stone.y + Math.sin(angle) * (stone.radius + 4) + 11,
  }));
}
