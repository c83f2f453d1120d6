/**
 * Positions along the whole trail, in drawing units. Its foot is 0 and up is negative, so they hold
 * when the trail grows at its top.
 */
import { standAt, type Stand } from "./course";
import { clampTo } from "./geometry";
import { sceneCount, sceneHolding } from "./scenes";
import { heightBelow, STRETCH_HEIGHT, windingCourse, type TrailFrame } from "./winding";

export const trailHeight = (frame: TrailFrame): number =>
  Math.max(heightBelow(frame, sceneCount(frame)), frame.height);

const isTopScene = (frame: TrailFrame, index: number) => index === sceneCount(frame) - 1;

const sceneTop = (frame: TrailFrame, index: number): number =>
  isTopScene(frame, index) ? -trailHeight(frame) : -heightBelow(frame, index + 1);

export function sceneIndexAt(frame: TrailFrame, y: number): number {
  const last = sceneCount(frame) - 1;
  // The scenes at the destination are not of the usual height, so start just below the guess.
  let index = clampTo(Math.floor(-y / STRETCH_HEIGHT) - 1, 0, last);
  while (index < last && heightBelow(frame, index + 1) <= -y) index++;
  return index;
}

export function standOnTrail(frame: TrailFrame, place: number): Stand {
  const { index } = sceneHolding(frame, place);
  const stand = standAt(windingCourse(frame, index), place);
  return { ...stand, y: stand.y + sceneTop(frame, index) };
}

const ROOM_BELOW_WALKER = 84;
const CLOUD_BANK = 34;

const withinTrail = (frame: TrailFrame, top: number) =>
  clampTo(top, -trailHeight(frame), -frame.height);

/** The top of the view that shows a scene's sky, just under the clouds that lead to the next. */
export function skyTop(frame: TrailFrame, index: number): number {
  return withinTrail(frame, sceneTop(frame, index) + (isTopScene(frame, index) ? 0 : CLOUD_BANK));
}

/** The top of the view that holds the walker and as much as fits of the way to its landmark. */
export function cameraOn(frame: TrailFrame, place: number): number {
  const lowest = standOnTrail(frame, place).y + ROOM_BELOW_WALKER - frame.height;
  return withinTrail(frame, Math.max(skyTop(frame, sceneHolding(frame, place).index), lowest));
}
