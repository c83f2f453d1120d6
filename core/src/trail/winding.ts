import { LANDMARK_SIZE, type Course } from "./course";
import { between, clampTo, cycled, type Size } from "./geometry";
import { seededDice } from "./random";
import { routeThrough } from "./route";
import { stretchAt, stretchCount } from "./stretches";

const PHONE_WIDTH = 390;
const LARGEST_SCALE = 1.4;
const WIDEST_PATH = 520;
const STRETCH_HEIGHT = 620;
const SHORTEST_SCENE = 390;
const FEW_STONES = 5;

/** Scales to 44 points on the narrowest phone. */
const STONE_RADIUS = 27;
const LARGE_STONE_RADIUS = 36;

/**
 * The size of one stretch in drawing units, and the points per unit. Every phone is the same
 * number of units wide, so each shows the same place; a tablet sees more land at the sides.
 */
export interface TrailFrame extends Size {
  seed: string;
  total: number;
  scale: number;
}

export function frameTrail(seed: string, total: number, view: Size): TrailFrame {
  const few = total <= FEW_STONES;
  const byWidth = Math.min(view.width / PHONE_WIDTH, LARGEST_SCALE);
  const byHeight = few
    ? Math.max(view.height / SHORTEST_SCENE, 320 / PHONE_WIDTH)
    : Math.max(view.height / STRETCH_HEIGHT, 1.15);
  const scale = Math.min(byWidth, byHeight);
  const fitted = Math.max(view.height / scale, few ? SHORTEST_SCENE : 280 + total * 30);
  const height = stretchCount(total) === 1 ? fitted : STRETCH_HEIGHT;
  return { seed, total, scale, width: view.width / scale, height };
}

type Sweep = readonly [number, ...number[]];

/** One swing of the path there and back, as shares of its width, by how many stones must fit. */
function sweepFor(count: number): Sweep {
  if (count <= FEW_STONES) return [0.96, 0.5, 0.04, 0.5];
  if (count <= 8) return [1, 0.7, 0.3, 0, 0.3, 0.7];
  return [1, 0.78, 0.5, 0.22, 0, 0.22, 0.5, 0.78];
}

/** One stretch of the full trail: a path that winds up from the foot of the picture. */
export function windingCourse(frame: TrailFrame, index: number): Course {
  const { width, height } = frame;
  const stretch = stretchAt(frame.total, index);
  const dice = seededDice(`${frame.seed}/course/${index}`);
  const few = stretch.count <= FEW_STONES;
  const sweep = sweepFor(stretch.count);
  const mirrored = dice() < 0.5;
  const phase = !few && dice() < 0.4 ? 1 : 0;

  const span = Math.min(width, WIDEST_PATH) - 112;
  const across = (share: number) => width / 2 + (share - 0.5) * span * (mirrored ? -1 : 1);
  const horizon = Math.max(height * (few ? 0.33 : 0.3), height - 190 - stretch.count * 70);
  const size = clampTo((horizon + 4) / LANDMARK_SIZE.height, 0.7, stretch.isLast ? 1.2 : 1.05);
  const landmark = { x: across(Math.min(cycled(sweep, phase), 0.86)), y: horizon + 22, size };

  // Laid from the landmark downwards. The path climbs most around a bend, to keep its arms apart.
  const half = sweep.length / 2;
  let depth = 0;
  const turns = Array.from({ length: stretch.count + 1 }, (_, back) => {
    const at = phase + back + 1;
    const bends = at % half <= 1;
    depth += back === 0 ? 0.9 : bends ? 1 : 0.42;
    return { x: across(cycled(sweep, at)) + dice(-3, 3), depth };
  });
  const rise = (height - (index === 0 ? 40 : 52) - landmark.y) / depth;
  const radius = few ? clampTo(rise * 0.9, STONE_RADIUS, LARGE_STONE_RADIUS) : STONE_RADIUS;
  const waypoints = turns.reverse().map((turn) => ({
    x: turn.x,
    y: landmark.y + turn.depth * rise,
    radius: radius * between(0.74, 1.04, turn.depth / depth),
  }));

  const [trailhead = { ...landmark, radius }, ...stops] = waypoints;
  const entry = {
    x: between(trailhead.x, across(cycled(sweep, phase + stretch.count + 2)), 0.6),
    y: height + 30,
    radius: radius * 1.25,
  };
  const door = { x: landmark.x, y: landmark.y - 4, radius: 9 };
  return {
    stretch,
    width,
    height,
    horizon,
    landmark,
    trailhead,
    stones: stops.map(({ x, y }, at) => ({ x, y, radius, place: stretch.before + at + 1 })),
    route: routeThrough([entry, ...waypoints, door]),
  };
}
