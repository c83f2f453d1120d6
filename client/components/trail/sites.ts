import {
  isLandmarkPlace,
  placeOfSite,
  sceneHolding,
  siteEnding,
  STONES_PER_LANDMARK,
  type SiteId,
} from "@family-trail/core/trail";
import type { Trail } from "./useTrail";

/** The landmark or the destination at which a walker on this stone stands, if any. */
export function siteAt(trail: Trail, place = trail.stones): SiteId | null {
  if (trail.arrivedBy && place === trail.destination) return "end";
  return isLandmarkPlace(place) ? place / STONES_PER_LANDMARK : null;
}

export const siteAhead = (trail: Trail): SiteId =>
  siteEnding(sceneHolding(trail, trail.stones + 1));

export const isReached = (trail: Trail, site: SiteId): boolean =>
  site === "end" ? !!trail.arrivedBy : placeOfSite(trail, site) <= trail.stones;

/** The ticks that it takes to get there. Only those that count lead to the destination. */
export const ticksTo = (trail: Trail, site: SiteId): number =>
  site === "end" ? trail.ahead : placeOfSite(trail, site) - trail.stones;
