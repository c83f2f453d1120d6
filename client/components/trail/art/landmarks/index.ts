import type { LandmarkKind } from "@family-trail/core/trail";
import type { Drawing } from "../drawing";
import * as buildings from "./buildings";
import * as towers from "./towers";
import * as wonders from "./wonders";

/** Each has its name under the same key in the locale file. */
export const LANDMARKS: Record<LandmarkKind, () => Drawing> = {
  ...towers,
  ...wonders,
  ...buildings,
};
