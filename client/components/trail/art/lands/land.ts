import type { SpotKind } from "@family-trail/core/trail";
import type { DISTANCES } from "../distance";
import type { Drawing } from "../drawing";
import type { SKIES, SKY_SIGHTS } from "../sky";

export type Some<T> = readonly [T, ...T[]];

/** One kind of country that a stretch of the trail can cross. */
export interface Land {
  sky: keyof typeof SKIES;
  sight?: keyof typeof SKY_SIGHTS;
  distance: readonly [shape: keyof typeof DISTANCES, colour: string];
  woods?: readonly [shape: "pointed" | "round", colour: string];
  /** Far and near. */
  ground: readonly [string, string];
  /** Drawn on demand, so that launching the app draws nothing. */
  props: () => Record<SpotKind, Some<Drawing>>;
}
