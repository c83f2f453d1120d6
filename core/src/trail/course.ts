import { standingBox, type Box, type Disc, type Point, type Size } from "./geometry";
import { POINTS_PER_HOP } from "./route";
import { endOf, type Scene } from "./scenes";

/** The room that a landmark's drawing takes at size 1. */
export const LANDMARK_SIZE: Size = { width: 150, height: 160 };

export interface Stone extends Disc {
  /** Its number along the whole trail, from 1. */
  place: number;
}

/** Where a landmark or the destination stands. */
export interface Site extends Point {
  size: number;
}

/** Where everything of one scene lies, in drawing units. It does not depend on progress. */
export interface Course extends Size {
  scene: Scene;
  /** Where the ground meets the distance. */
  horizon: number;
  /** Where the walker stands before the scene's first stone. */
  trailhead: Disc;
  stones: Stone[];
  /** From outside the picture, through the trailhead and every stone, to the scene's end. */
  route: Disc[];
  /** How many hops of the route lie before the trailhead. */
  leadIn: number;
  landmark: Site | null;
  destination: Site | null;
}

export const sitesOf = ({ landmark, destination }: Pick<Course, "landmark" | "destination">) =>
  [landmark, destination].filter((site) => site !== null);

export function siteBox({ x, y, size }: Site): Box {
  const { width, height } = LANDMARK_SIZE;
  return standingBox({ x, y: y + 6 }, { width: width * size, height: height * size + 6 });
}

/** The part of the route that lies behind a walker at `place`. */
export function walkedRoute(
  { route, leadIn, scene }: Pick<Course, "route" | "leadIn" | "scene">,
  place: number,
): Disc[] {
  if (place < scene.before) return [];
  if (place >= endOf(scene) && place > 0) return route;
  return route.slice(0, (leadIn + place - scene.before) * POINTS_PER_HOP + 1);
}

/** Where the walker's feet are, and whether it faces the start (-1) or the end (1) of a line. */
export interface Stand extends Point {
  facing: number;
}

/** The walker stands on a stone's far rim, so that the stone's picture stays in view. */
export function standAt(course: Course, place: number): Stand {
  const passed = Math.min(place - course.scene.before, course.stones.length);
  const stone = course.stones[passed - 1];
  const { x, y } = stone ?? course.trailhead;
  const next = course.stones[Math.max(0, passed)] ?? course.destination ?? course.landmark;
  return { x, y: y - (stone?.radius ?? 0) * 0.6, facing: next && next.x < x ? -1 : 1 };
}

/** The side of the walker's square on the full trail. */
export const WALKER_SIZE = 62;
