import type { Site, Stone } from "./course";

/** Angles around a stone's lower rim, in the order that they fill. */
const BEDS = [0.8, 2.35, 1.25, 1.9, 0.35];

/** One flower per cheer, until the rim is full; the stone's sheet lists them all. */
export function flowersBeside({ x, y, radius }: Stone, cheers: number): Site[] {
  return BEDS.slice(0, cheers).map((angle) => ({
    x: x + Math.cos(angle) * radius * 1.33,
    y: y + (Math.sin(angle) * 1.15 + 0.4) * radius,
    size: radius / 27,
  }));
}
