/** Positions along the whole trail, in drawing units from its top. */
import { walkerAt } from "./course";
import { clampTo, type Point } from "./geometry";
import { stretchCount, stretchHolding } from "./stretches";
import { windingCourse, type TrailFrame } from "./winding";

/** The trail climbs, so the first stretch is the lowest. */
export function stretchTop(frame: TrailFrame, index: number): number {
  return (stretchCount(frame.total) - 1 - index) * frame.height;
}

/** The stretches that show, or are about to, in a view scrolled to `top`. */
export function stretchesNear(frame: TrailFrame, top: number, viewHeight: number, margin: number) {
  const last = stretchCount(frame.total) - 1;
  const at = (y: number) => clampTo(last - Math.floor(y / frame.height), 0, last);
  return { from: at(top + viewHeight + margin), to: at(top - margin) };
}

export function walkerOnTrail(frame: TrailFrame, place: number): Point {
  const { index } = stretchHolding(frame.total, place);
  const { x, y } = walkerAt(windingCourse(frame, index), place);
  return { x, y: y + stretchTop(frame, index) };
}

const ROOM_BELOW_WALKER = 112;
const CLOUD_BANK = 34;

/** The top of the view that shows a stretch's sky, just under the clouds that lead to the next. */
export function skyTop(frame: TrailFrame, index: number): number {
  const top = stretchTop(frame, index);
  return top === 0 ? 0 : top + CLOUD_BANK;
}

/** The top of the view that holds the walker and as much as fits of the way to its landmark. */
export function cameraOn(frame: TrailFrame, viewHeight: number, place: number): number {
  const landmarkTop = skyTop(frame, stretchHolding(frame.total, place).index);
  const lowest = walkerOnTrail(frame, place).y + ROOM_BELOW_WALKER - viewHeight;
  const end = stretchCount(frame.total) * frame.height - viewHeight;
  return clampTo(Math.max(landmarkTop, lowest), 0, Math.max(0, end));
}
