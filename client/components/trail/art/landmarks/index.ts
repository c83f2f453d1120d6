import * as buildings from "./buildings";
import * as towers from "./towers";
import * as wonders from "./wonders";

/** Each has its name under the same key in the locale file. */
export const LANDMARKS = { ...towers, ...wonders, ...buildings };

export type LandmarkId = keyof typeof LANDMARKS;
