import type { Goal, Treat } from "../model/records";
import type { Course, Site } from "./course";
import type { Disc } from "./geometry";
import { endOf, STONES_PER_LANDMARK, type Scene, type Way } from "./scenes";

/** A landmark by its number, or the destination. */
export type SiteId = number | "end";

/** What a scene leads to. Where it has both, the destination counts. */
export const siteEnding = (scene: Scene): SiteId =>
  scene.hasDestination ? "end" : endOf(scene) / STONES_PER_LANDMARK;

/** The stone that reaches it. */
export const placeOfSite = (way: Way, site: SiteId): number =>
  site === "end" ? way.destination : site * STONES_PER_LANDMARK;

export const treatAt = (treats: Goal["treats"], site: SiteId): Treat | null =>
  treats?.[site]?.treat ?? null;

export const sitesWithTreats = (treats: Goal["treats"] = {}): SiteId[] =>
  Object.keys(treats)
    .map((site) => (site === "end" ? site : Number(site)))
    .filter((site) => treatAt(treats, site));

const LEAST_SIZE = 0.7;

/** A treat waits at its landmark's foot, on the side away from the walker's way in. */
export function treatSpot(
  { stones, trailhead, width, height }: Course,
  { x, y, size }: Site,
): Disc {
  // It would hide a small trail's landmark, so there it takes the corner below.
  if (size < LEAST_SIZE) return { x: width - 18, y: height - 17, radius: 13 };
  const side = x >= (stones.at(-1) ?? trailhead).x ? 1 : -1;
  return { x: x + side * 48 * size, y: y + 6 - 22 * size, radius: 21 * size };
}
