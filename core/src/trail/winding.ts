/**
 * The full trail. A stretch is laid out from the goal's id and its own number alone, and a scene is
 * a window on it, so no edit of the plan can move a stone, a landmark or a tree.
 */
import { LANDMARK_SIZE, siteBox, type Course, type Site } from "./course";
import {
  between,
  boxesMeet,
  clampTo,
  cycled,
  discMeetsBox,
  type Disc,
  type Point,
  type Size,
} from "./geometry";
import { seededDice } from "./random";
import { POINTS_PER_HOP, routeThrough } from "./route";
import { scatterScenery, type Spot } from "./scatter";
import {
  endOf,
  sceneAt,
  sceneCount,
  STONES_PER_LANDMARK,
  stretchHolding,
  type Scene,
  type Way,
} from "./scenes";

const PHONE_WIDTH = 390;
const LARGEST_SCALE = 1.4;
const WIDEST_PATH = 520;
export const STRETCH_HEIGHT = 620;
export const STRETCH_HORIZON = 186;
/** A landmark's foot is this far below the horizon. */
const FOOTING = 22;
const LEAST_GROUND = 215;
/** Over the destination. A short trail's sky is as low as the view needs. */
const SKY = { usual: 204, least: 132 };

/** Scales to 44 points on the narrowest phone. */
const STONE_RADIUS = 27;

/** One swing of the path there and back, as shares of its width. */
const SWEEP = [1, 0.78, 0.5, 0.22, 0, 0.22, 0.5, 0.78] as const;

/**
 * The view in drawing units, and the points per unit. Every phone is the same number of units
 * wide, so each shows the same place; a tablet sees more land at the sides.
 */
export interface TrailFrame extends Size, Way {
  seed: string;
  scale: number;
}

export function frameTrail(seed: string, { destination, length }: Way, view: Size): TrailFrame {
  const byHeight = Math.max(view.height / STRETCH_HEIGHT, 1.15);
  const width = Math.max(PHONE_WIDTH, Math.round(view.width / Math.min(LARGEST_SCALE, byHeight)));
  const scale = view.width / width;
  return { seed, destination, length, scale, width, height: view.height / scale };
}

const doorOf = ({ x, y }: Point): Disc => ({ x, y: y - 4, radius: 9 });

/** A path that winds up from the foot of the picture: a trailhead, ten stones and a landmark. */
function layStretch({ seed, width }: Pick<TrailFrame, "seed" | "width">, stretch: number) {
  const dice = seededDice(`${seed}/course/${stretch}`);
  const mirrored = dice() < 0.5;
  const phase = dice() < 0.4 ? 1 : 0;
  const span = Math.min(width, WIDEST_PATH) - 112;
  const across = (share: number) => width / 2 + (share - 0.5) * span * (mirrored ? -1 : 1);
  const x = across(Math.min(cycled(SWEEP, phase), 0.86));
  const landmark: Site = { x, y: STRETCH_HORIZON + FOOTING, size: 1.05 };

  // Laid from the landmark downwards. The path climbs most around a bend, to keep its arms apart.
  let depth = 0;
  const turns = Array.from({ length: STONES_PER_LANDMARK + 1 }, (_, back) => {
    const at = phase + back + 1;
    const bends = at % (SWEEP.length / 2) <= 1;
    depth += back === 0 ? 0.9 : bends ? 1 : 0.42;
    return { x: across(cycled(SWEEP, at)) + dice(-3, 3), depth };
  });
  const rise = (STRETCH_HEIGHT - 52 - landmark.y) / depth;
  const stops = turns.reverse().map((turn) => ({
    x: turn.x,
    y: landmark.y + turn.depth * rise,
    radius: STONE_RADIUS * between(0.74, 1.04, turn.depth / depth),
  }));
  const entry = {
    x: between(stops[0]?.x ?? x, across(cycled(SWEEP, phase + STONES_PER_LANDMARK + 2)), 0.6),
    y: STRETCH_HEIGHT + 30,
    radius: STONE_RADIUS * 1.25,
  };
  return { stops, landmark, route: routeThrough([entry, ...stops, doorOf(landmark)]) };
}

type Laid = ReturnType<typeof layStretch>;

const slotOf = ({ stretch }: Scene, place: number) => place - stretch * STONES_PER_LANDMARK;

/**
 * The part of its stretch that a scene shows. Where the destination falls inside a stretch, the
 * horizon comes down to it, and the rest of the stretch is the next scene.
 */
function windowOn(way: Way, scene: Scene, { stops }: Laid) {
  const yOf = (place: number) => stops[slotOf(scene, place)]?.y ?? STRETCH_HEIGHT;
  const bottom = Math.min(Math.round(yOf(scene.before)) + 60, STRETCH_HEIGHT);
  if (scene.hasLandmark) return { top: 0, horizon: STRETCH_HORIZON, bottom };
  const foot = Math.min(Math.round(yOf(endOf(scene))) - 54, STRETCH_HEIGHT - LEAST_GROUND);
  const horizon = foot - FOOTING;
  return { top: horizon - (sceneCount(way) === 1 ? SKY.least : SKY.usual), horizon, bottom };
}

/** How far a scene's foot is above the trail's. Only the two at the destination are cut. */
export function heightBelow(frame: TrailFrame, index: number): number {
  const arriving = stretchHolding(frame.destination);
  return [arriving, arriving + 1]
    .filter((cut) => cut < index)
    .map((cut) => sceneAt(frame, cut))
    .map((scene) => windowOn(frame, scene, layStretch(frame, scene.stretch)))
    .reduce((sum, { top, bottom }) => sum + bottom - top - STRETCH_HEIGHT, index * STRETCH_HEIGHT);
}

/** The stretch's own path as far as the last stone, and from there up to the destination. */
function routeTo(destination: Site, { stops, route }: Laid, last: number): Disc[] {
  const from = Math.max(0, last - 1);
  const onward = stops.filter(({ y }, at) => at >= from && (at <= last || y > destination.y + 40));
  return [
    ...route.slice(0, (last + 1) * POINTS_PER_HOP),
    ...routeThrough([...onward, doorOf(destination)]).slice((last - from) * POINTS_PER_HOP),
  ];
}

function destinationOn({ stops, landmark }: Laid, width: number, horizon: number, sky: number) {
  const y = horizon + FOOTING;
  if (y === landmark.y)
    return { x: width / 2 + (landmark.x > width / 2 ? -104 : 104), y, size: 1.1 };
  const { x } = stops.find((stop) => stop.y <= y + 40) ?? landmark;
  const size = Math.min((sky + 4) / LANDMARK_SIZE.height, 1.2);
  return { x: clampTo(x, 96, width - 96), y, size };
}

export interface WindingCourse extends Course {
  /** Where the top of the scene lies in its stretch. */
  top: number;
  /** Where the stretch's landmark stands, even if that is outside the scene. */
  summit: Site;
}

export function windingCourse(frame: TrailFrame, index: number): WindingCourse {
  const scene = sceneAt(frame, index);
  const laid = layStretch(frame, scene.stretch);
  const { horizon, bottom, ...window } = windowOn(frame, scene, laid);
  // A trail that is lower than the view gets more sky.
  const spare = scene.isLast ? Math.max(0, frame.height - heightBelow(frame, index + 1)) : 0;
  const top = window.top - spare;
  const seen = <Thing extends Point>(thing: Thing): Thing => ({ ...thing, y: thing.y - top });

  const [first, last] = [slotOf(scene, scene.before), slotOf(scene, endOf(scene))];
  const [trailhead = doorOf(laid.landmark), ...stops] = laid.stops.slice(first, last + 1).map(seen);
  const destination = destinationOn(laid, frame.width, horizon, horizon - top);
  return {
    scene,
    top,
    summit: seen(laid.landmark),
    width: frame.width,
    height: bottom - top,
    horizon: horizon - top,
    trailhead,
    stones: stops.map((at, n) => ({ ...at, radius: STONE_RADIUS, place: scene.before + n + 1 })),
    route: (scene.hasLandmark ? laid.route : routeTo(destination, laid, last)).map(seen),
    leadIn: first + 1,
    landmark: scene.hasLandmark ? seen(laid.landmark) : null,
    destination: scene.hasDestination ? seen(destination) : null,
  };
}

/** The stretch's scenery that shows in a scene. Only what lies ahead makes way for the destination. */
export function sceneryOn(seed: string, course: WindingCourse): Spot[] {
  const { scene, width, height, horizon, top, destination } = course;
  const { stops, route, landmark } = layStretch({ seed, width }, scene.stretch);
  const spots = scatterScenery(`${seed}/scenery/${scene.stretch}`, {
    width,
    height: STRETCH_HEIGHT,
    horizon: STRETCH_HORIZON,
    route,
    stones: stops.map((stop) => ({ ...stop, radius: STONE_RADIUS })),
    landmark: siteBox(landmark),
  })
    .map((spot) => ({ ...spot, y: spot.y - top, box: { ...spot.box, y: spot.box.y - top } }))
    .filter(({ box }) => box.y < height);
  if (!destination) return spots;

  const lastStone = course.stones.at(-1) ?? course.trailhead;
  const hasRoom = ({ kind, y, box }: Spot) =>
    (kind === "patch" ? box.y : y) > horizon + 14 &&
    !boxesMeet(box, siteBox(destination)) &&
    !course.route.some((disc) => discMeetsBox(disc, box));
  return spots.filter((spot) => spot.y >= lastStone.y || hasRoom(spot));
}
