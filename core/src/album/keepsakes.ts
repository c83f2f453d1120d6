/** What each landmark leaves. Nothing is stored or drawn by chance: every phone derives the same. */
import { cycled } from "../trail/geometry";
import { landmarkAt } from "../trail/landmarks";
import { SCENERIES, stopAt, type Country, type LandId, type LandmarkKind } from "../trail/places";
import { seededDice } from "../trail/random";
import { stretchHolding } from "../trail/scenes";

/** Keepsakes are picked by place in these lists, so changing one changes what children hold. */
export const FINDS = {
  autumnValley: ["mapleLeaf", "umbrella", "pumpkin", "rainBoot"],
  beach: ["starfish", "sandcastle", "bottle", "iceCream"],
  blossomGarden: ["blossom", "fan", "goldfish", "paperLantern"],
  canyon: ["gem", "cactusFlower", "fossil", "oldKey"],
  coast: ["shell", "littleBoat", "crab", "lifeRing"],
  deepWoods: ["acorn", "toadstool", "pineCone", "campLantern"],
  farmland: ["chick", "sunflower", "tractor", "carrot"],
  heath: ["kite", "thistle", "wool", "snail"],
  highlands: ["compass", "feather", "rucksack", "mountainFlower"],
  jungle: ["toucan", "pineapple", "chameleon", "hibiscus"],
  meadow: ["butterfly", "clover", "ladybird", "nest"],
  orchard: ["apple", "bee", "cherries", "jam"],
  savanna: ["toyGiraffe", "drum", "watermelon", "sunHat"],
  snowfield: ["snowflake", "mitten", "sledge", "cocoa"],
  village: ["bell", "cupcake", "pinwheel", "teapot"],
} as const satisfies Record<LandId, readonly string[]>;

export type FindKind = (typeof FINDS)[LandId][number];

export interface Keepsake {
  /** A thing of the land, or the landmark itself in a glass globe. */
  kind: FindKind | LandmarkKind;
  /** Picks its colours, so that one that comes again looks different. */
  variant: number;
  goalId: string;
  /** The stone that earns it. */
  place: number;
  land: LandId;
  landmark: LandmarkKind;
}

/** A trail gives each of a land's finds and one globe before it gives any of them again. */
export function keepsakeAt(country: Country, number: number): Keepsake {
  const { goalId, seed } = country;
  const { land, place, kind: landmark } = landmarkAt(country, number);
  const kinds = [...FINDS[land], landmark] as const;
  const turn =
    Math.floor(seededDice(`${seed}/${land}`)(0, 1000)) + stopAt(country, number - 1).visit;
  const variant = Math.floor(turn / kinds.length);
  return { kind: cycled<Keepsake["kind"]>(kinds, turn), variant, goalId, place, land, landmark };
}

/** A finished trail leaves its destination in a globe. */
export function destinationKeepsake(country: Country, place: number): Keepsake {
  const kind = SCENERIES[country.scenery].destination;
  const { land } = stopAt(country, stretchHolding(place));
  return { kind, variant: 0, goalId: country.goalId, place, land, landmark: kind };
}

export const keepsakeKey = ({ goalId, place, kind }: Keepsake): string =>
  `${goalId}/${place}/${kind}`;
