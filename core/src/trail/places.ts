/** The lands that a trail crosses and the landmarks in them. The app holds their drawings. */
import { memoByKey } from "../memo";
import type { Goal } from "../model/records";
import type { Category } from "../model/values";
import { seededDice } from "./random";

/** The landmarks that can stand in each land. */
const LANDS = {
  autumnValley: ["watermill", "logCabin", "marketStall", "windmill"],
  beach: ["beachHuts", "sailingShip", "bigWheel", "treasure"],
  blossomGarden: ["gazebo", "fountain", "wishingWell", "pagoda"],
  canyon: ["rockArch", "marketStall", "crystalCave", "treasure"],
  coast: ["sailingShip", "lookout", "beachHuts", "lighthouse"],
  deepWoods: ["treehouse", "crystalCave", "campsite", "standingStones"],
  farmland: ["marketStall", "watermill", "barn", "windmill", "balloon"],
  heath: ["standingStones", "wishingWell", "gazebo", "observatory"],
  highlands: ["campsite", "logCabin", "lookout", "balloon"],
  jungle: ["treehouse", "lookout", "crystalCave", "waterfall"],
  meadow: ["wishingWell", "treehouse", "watermill", "castle"],
  orchard: ["treehouse", "gazebo", "marketStall", "barn"],
  savanna: ["lookout", "campsite", "rockArch", "balloon"],
  snowfield: ["igloo", "snowman", "logCabin", "crystalCave"],
  village: ["fountain", "marketStall", "bigWheel", "clockTower"],
} as const;

export type LandId = keyof typeof LANDS;
export type LandmarkKind = (typeof LANDS)[LandId][number];

export const LAND_IDS = Object.keys(LANDS) as LandId[];
export const LANDMARK_KINDS: LandmarkKind[] = [...new Set(Object.values(LANDS).flat())];

export type SceneryId = Category | "scratch";

interface Scenery {
  destination: LandmarkKind;
  /** A trail crosses these first, in this order. */
  lands: readonly LandId[];
}

/** One for each group of goals, and one for goals written from scratch. */
export const SCENERIES: Record<SceneryId, Scenery> = {
  safety: { destination: "lighthouse", lands: ["coast", "village", "beach", "heath", "deepWoods"] },
  learning: {
    destination: "observatory",
    lands: ["snowfield", "heath", "deepWoods", "highlands", "autumnValley"],
  },
  independence: {
    destination: "balloon",
    lands: ["highlands", "deepWoods", "snowfield", "canyon", "coast"],
  },
  making: {
    destination: "windmill",
    lands: ["autumnValley", "orchard", "village", "heath", "farmland"],
  },
  health: {
    destination: "waterfall",
    lands: ["jungle", "beach", "savanna", "highlands", "blossomGarden"],
  },
  feelings: {
    destination: "pagoda",
    lands: ["blossomGarden", "heath", "meadow", "jungle", "autumnValley"],
  },
  responsibility: {
    destination: "barn",
    lands: ["farmland", "orchard", "meadow", "autumnValley", "snowfield"],
  },
  helping: {
    destination: "clockTower",
    lands: ["village", "orchard", "coast", "blossomGarden", "farmland"],
  },
  money: { destination: "treasure", lands: ["canyon", "savanna", "beach", "jungle", "village"] },
  scratch: { destination: "castle", lands: ["meadow", "deepWoods", "heath", "highlands", "coast"] },
};

/** What decides a trail's country. No step and no tick is part of it. */
export interface Country {
  goalId: string;
  seed: string;
  scenery: SceneryId;
}

export const countryOf = ({
  id,
  category,
  trailSeed,
}: Pick<Goal, "id" | "category" | "trailSeed">): Country => ({
  goalId: id,
  seed: trailSeed ?? id,
  scenery: category ?? "scratch",
});

/** Where one stretch of ten stones lies, and the landmark at its end. */
export interface Stop {
  land: LandId;
  kind: LandmarkKind;
  /** How often the trail has crossed this land before. */
  visit: number;
}

/** A land comes round again only after this many others. */
const LANDS_BETWEEN = 10;

function* tour(seed: string, scenery: SceneryId): Generator<Stop, never> {
  const { destination, lands } = SCENERIES[scenery];
  const dice = seededDice(`${seed}/tour`);
  const lastSeen = new Map<LandId | LandmarkKind, number>();
  const visits = new Map<LandId, number>();
  const seenAt = (place: LandId | LandmarkKind) => lastSeen.get(place) ?? -LAND_IDS.length;
  for (let index = 0; ; index++) {
    const own = lands[index];
    const open = own ? [own] : LAND_IDS.filter((land) => seenAt(land) < index - LANDS_BETWEEN);
    // The landmark that has been out of sight for longest, with the dice to settle ties.
    const { land, kind } = open
      .flatMap((land) => LANDS[land].map((kind) => ({ land, kind, rank: seenAt(kind) + dice() })))
      .filter((choice) => choice.kind !== destination)
      .reduce((best, choice) => (choice.rank < best.rank ? choice : best));
    const visit = visits.get(land) ?? 0;
    visits.set(land, visit + 1);
    lastSeen.set(land, index).set(kind, index);
    yield { land, kind, visit };
  }
}

const tours = memoByKey((scenery: SceneryId) =>
  memoByKey((seed: string) => ({ coming: tour(seed, scenery), stops: [] as Stop[] })),
);

/** The stop of a stretch, counted from 0. Every phone gets the same. */
export function stopAt({ seed, scenery }: Omit<Country, "goalId">, stretch: number): Stop {
  const { coming, stops } = tours(scenery)(seed);
  for (;;) {
    const stop = stops[Math.max(0, stretch)];
    if (stop) return stop;
    stops.push(coming.next().value);
  }
}
