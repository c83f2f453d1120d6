import { cycled, seededDice, type Stretch } from "@family-trail/core/trail";
import type { LandmarkId } from "./landmarks";
import type { Land, Some } from "./lands/land";
import { autumnValley, blossomGarden, farmland, meadow, orchard, village } from "./lands/settled";
import {
  beach,
  canyon,
  coast,
  deepWoods,
  heath,
  highlands,
  jungle,
  savanna,
  snowfield,
} from "./lands/wild";
import { SKIES, type Sky } from "./sky";

interface Scenery {
  destination: LandmarkId;
  /** In the order that a long trail crosses them. It starts and ends in the first. */
  lands: Some<Land>;
}

/** One for each group of goals, and one for goals written from scratch. */
export const SCENERIES = {
  safety: { destination: "lighthouse", lands: [coast, beach, village, deepWoods, heath] },
  learning: {
    destination: "observatory",
    lands: [snowfield, heath, deepWoods, highlands, autumnValley],
  },
  independence: { destination: "balloon", lands: [highlands, deepWoods, snowfield, canyon, coast] },
  making: { destination: "windmill", lands: [autumnValley, orchard, village, heath, farmland] },
  health: { destination: "waterfall", lands: [jungle, beach, savanna, highlands, blossomGarden] },
  feelings: { destination: "pagoda", lands: [blossomGarden, heath, meadow, jungle, autumnValley] },
  responsibility: {
    destination: "barn",
    lands: [farmland, orchard, meadow, autumnValley, snowfield],
  },
  helping: { destination: "clockTower", lands: [village, orchard, coast, blossomGarden, farmland] },
  money: { destination: "treasure", lands: [canyon, savanna, beach, jungle, village] },
  scratch: { destination: "castle", lands: [meadow, deepWoods, heath, highlands, coast] },
} satisfies Record<string, Scenery>;

export type SceneryId = keyof typeof SCENERIES;

/** What one stretch looks like. */
export interface Setting {
  land: Land;
  sky: Sky;
  landmark: LandmarkId;
}

const OTHER_SKIES: Some<Sky> = [SKIES.golden, SKIES.rose, SKIES.morning, SKIES.noon];

export function settingOf(
  scenery: SceneryId,
  seed: string,
  stretch: Pick<Stretch, "index" | "isLast">,
): Setting {
  const { destination, lands }: Scenery = SCENERIES[scenery];
  if (stretch.isLast) return { land: lands[0], sky: SKIES[lands[0].sky], landmark: destination };

  const land = cycled(lands, stretch.index);
  const lap = Math.floor(stretch.index / lands.length);
  const start = Math.floor(seededDice(seed)(0, 12));
  return {
    land,
    // A land that comes round again does so at another hour, and with another landmark.
    sky: lap === 0 ? SKIES[land.sky] : cycled(OTHER_SKIES, stretch.index),
    landmark: cycled(land.landmarks, start + lap),
  };
}
