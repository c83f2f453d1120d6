import { clampTo } from "./geometry";

/** A stretch is this many stones and ends at a landmark, whatever the plan. */
export const STONES_PER_LANDMARK = 10;

/** How far a trail is drawn, in stones. They are numbered from 1, and 0 is the trailhead. */
export interface Way {
  /** The destination stands after this stone. */
  destination: number;
  /** The destination, or a landmark beyond it. */
  length: number;
}

/** One picture of the trail: a stretch, or its part before or beyond the destination. */
export interface Scene {
  index: number;
  stretch: number;
  /** How many stones lie before this scene. */
  before: number;
  count: number;
  hasLandmark: boolean;
  hasDestination: boolean;
  isLast: boolean;
}

export const isLandmarkPlace = (place: number) => place > 0 && place % STONES_PER_LANDMARK === 0;

/** The place of the first landmark after a stone. */
export const landmarkAfter = (place: number) =>
  (Math.floor(place / STONES_PER_LANDMARK) + 1) * STONES_PER_LANDMARK;

export const stretchHolding = (place: number) =>
  Math.max(0, Math.ceil(place / STONES_PER_LANDMARK) - 1);

const isSplit = ({ destination, length }: Way) =>
  length > destination && !isLandmarkPlace(destination);

export const sceneCount = (way: Way) => stretchHolding(way.length) + (isSplit(way) ? 2 : 1);

export function sceneAt(way: Way, index: number): Scene {
  const arriving = stretchHolding(way.destination);
  const stretch = isSplit(way) && index > arriving ? index - 1 : index;
  const before = index === arriving + 1 ? way.destination : stretch * STONES_PER_LANDMARK;
  const end = index === arriving ? way.destination : landmarkAfter(before);
  return {
    index,
    stretch,
    before,
    count: end - before,
    hasLandmark: isLandmarkPlace(end),
    hasDestination: index === arriving,
    isLast: index === sceneCount(way) - 1,
  };
}

export function sceneHolding(way: Way, place: number): Scene {
  const index = stretchHolding(place) + (isSplit(way) && place > way.destination ? 1 : 0);
  return sceneAt(way, clampTo(index, 0, sceneCount(way) - 1));
}

/** The scene's last stone. */
export const endOf = ({ before, count }: Pick<Scene, "before" | "count">) => before + count;

/** A finished trail in four scenes at most: the first, the last and two between. */
export function replayScenes(way: Way): [Scene, ...Scene[]] {
  const last = sceneHolding(way, way.destination).index;
  const later = new Set([1, 2, 3].map((third) => Math.round((last * third) / 3)));
  return [
    sceneAt(way, 0),
    ...[...later].filter((index) => index > 0).map((index) => sceneAt(way, index)),
  ];
}
