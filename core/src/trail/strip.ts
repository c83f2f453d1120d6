import { LANDMARK_SIZE, type Course } from "./course";
import { clampTo, type Size } from "./geometry";
import { seededDice } from "./random";
import { routeThrough } from "./route";
import { stretchAt } from "./stretches";

const STONE_RADIUS = 22;
const STONE_PITCH = 58;
const TRAILHEAD_X = 36;

/**
 * One stretch seen from the side, for a low card. It may be wider than the view,
 * which then pans along it.
 */
export function stripCourse(seed: string, total: number, index: number, view: Size): Course {
  const stretch = stretchAt(total, index);
  const dice = seededDice(`${seed}/strip/${index}`);
  const { height } = view;
  const horizon = height - 74;
  const size = Math.min((horizon + 8) / LANDMARK_SIZE.height, 0.85);
  const margin = (LANDMARK_SIZE.width * size) / 2 + 10;
  const fixed = TRAILHEAD_X + margin;
  const width = Math.max(view.width, fixed + (stretch.count + 1) * STONE_PITCH);
  const pitch = (width - fixed) / (stretch.count + 1);
  const swing = dice(0, Math.PI * 2);
  const stop = (at: number) => ({
    x: TRAILHEAD_X + at * pitch,
    y: height - 33 + Math.sin(swing + at * 1.15) * 5,
    radius: 17,
  });

  const stops = Array.from({ length: stretch.count }, (_, at) => stop(at + 1));
  const landmark = { x: width - margin, y: horizon + 14, size };
  const door = { x: landmark.x, y: landmark.y - 2, radius: 7 };
  return {
    stretch,
    width,
    height,
    horizon,
    landmark,
    trailhead: stop(0),
    stones: stops.map((at, n) => ({ ...at, radius: STONE_RADIUS, place: stretch.before + n + 1 })),
    route: routeThrough([{ ...stop(0), x: -20 }, stop(0), ...stops, door]),
  };
}

/** The view pans more slowly than the walker walks, so every tick moves the walker forward in it. */
export function stripPan(course: Course, viewWidth: number, place: number): number {
  const { before, count } = course.stretch;
  return (course.width - viewWidth) * clampTo((place - before) / Math.max(1, count), 0, 1);
}
