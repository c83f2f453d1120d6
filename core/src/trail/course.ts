import { standingBox, type Box, type Disc, type Point, type Size } from "./geometry";
import { POINTS_PER_HOP } from "./route";
import type { Stretch } from "./stretches";

/** The room that a landmark's drawing takes at size 1. */
export const LANDMARK_SIZE: Size = { width: 150, height: 160 };

export interface Stone extends Disc {
  /** Its number along the whole trail, from 1. */
  place: number;
}

/** Where everything of one stretch lies, in drawing units. It does not depend on progress. */
export interface Course extends Size {
  stretch: Stretch;
  /** Where the ground meets the distance. */
  horizon: number;
  /** Where the walker waits before the stretch's first stone. */
  trailhead: Disc;
  stones: Stone[];
  /** From outside the picture, through the trailhead and every stone, to the landmark. */
  route: Disc[];
  landmark: Point & { size: number };
}

export function landmarkBox({ landmark }: Course): Box {
  const { width, height } = LANDMARK_SIZE;
  const foot = { x: landmark.x, y: landmark.y + 6 };
  return standingBox(foot, { width: width * landmark.size, height: height * landmark.size + 6 });
}

/** The part of the route that lies behind a walker at `done`. */
export function walkedRoute({ route, stretch }: Course, done: number): Disc[] {
  const passed = done - stretch.before;
  if (passed >= stretch.count && stretch.count > 0) return route;
  return passed < 0 ? [] : route.slice(0, (passed + 1) * POINTS_PER_HOP + 1);
}

export const WALKER_RADIUS = 22;
const WALKER_POINTER = 5;

/** The walker's round head floats over its stone, so that the stone's picture stays in view. */
export function walkerAt({ stones, stretch, trailhead }: Course, place: number): Disc {
  const stone = stones[Math.min(place - stretch.before, stones.length) - 1];
  const { x, y } = stone ?? trailhead;
  const lift = stone ? stone.radius * 0.72 : 0;
  return { x, y: y - lift - WALKER_POINTER - WALKER_RADIUS, radius: WALKER_RADIUS };
}
