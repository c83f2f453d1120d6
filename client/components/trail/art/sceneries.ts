import {
  cycled,
  SCENERIES,
  stopAt,
  type Country,
  type LandId,
  type LandmarkKind,
} from "@family-trail/core/trail";
import type { Land, Some } from "./lands/land";
import * as settled from "./lands/settled";
import * as wild from "./lands/wild";
import { SKIES, type Sky } from "./sky";

export const LANDS: Record<LandId, Land> = { ...settled, ...wild };

/** What one stretch looks like. */
export interface Setting {
  land: Land;
  sky: Sky;
  landmark: LandmarkKind;
}

const OTHER_SKIES: Some<Sky> = [SKIES.golden, SKIES.rose, SKIES.morning, SKIES.noon, SKIES.crisp];

export function settingOf(country: Country, stretch: number): Setting {
  const { land: landId, kind, visit } = stopAt(country, stretch);
  const land = LANDS[landId];
  // A land that comes round again does so at another hour.
  const sky = cycled(OTHER_SKIES, OTHER_SKIES.indexOf(SKIES[land.sky]) + visit);
  return { land, sky, landmark: kind };
}

/** A stretch with the trail's destination in it. */
export const destinationSetting = (country: Country, stretch: number): Setting => ({
  ...settingOf(country, stretch),
  landmark: SCENERIES[country.scenery].destination,
});
