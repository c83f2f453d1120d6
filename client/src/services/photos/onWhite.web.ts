import { LIMITS } from "@family-trail/core";
import type { onWhite as onPhones } from "./onWhite";

const SIDE = LIMITS.photoPixels;

export const onWhite: typeof onPhones = (photo) =>
  photo.extent({ backgroundColor: "white", width: SIDE, height: SIDE }).renderAsync();
