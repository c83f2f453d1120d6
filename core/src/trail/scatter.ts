import {
  between,
  boxesMeet,
  discMeetsBox,
  standingBox,
  type Box,
  type Disc,
  type Point,
  type Size,
} from "./geometry";
import { seededDice } from "./random";
import { POINTS_PER_HOP } from "./route";

/** The room each kind of scenery takes at size 1, and how many fit on a phone's stretch at most. */
export const SPOT_KINDS = {
  patch: { width: 108, height: 50, most: 1 },
  grove: { width: 84, height: 78, most: 4 },
  lamp: { width: 16, height: 40, most: 4 },
  tall: { width: 42, height: 66, most: 9 },
  low: { width: 30, height: 24, most: 11 },
  tuft: { width: 13, height: 10, most: 22 },
} as const;

export type SpotKind = keyof typeof SPOT_KINDS;

/** Where one piece of scenery stands. The drawing is the app's choice, by `kind` and `pick`. */
export interface Spot extends Point {
  kind: SpotKind;
  size: number;
  pick: number;
  box: Box;
}

const LARGEST_FIRST: SpotKind[] = ["patch", "grove", "lamp", "tall", "low", "tuft"];
const PHONE_GROUND = 390 * 460;
const VERGE = 3;
const TRIES_EACH = 26;

interface Ground extends Size {
  horizon: number;
  route: Disc[];
  stones: Disc[];
  landmark: Box;
}

/** A hop's worth of discs at a time, each in a box that spares most tries a look at them. */
function inRuns(discs: Disc[]): { bounds: Box; run: Disc[] }[] {
  return Array.from({ length: Math.ceil(discs.length / POINTS_PER_HOP) }, (_, n) => {
    const run = discs.slice(n * POINTS_PER_HOP, (n + 1) * POINTS_PER_HOP);
    const xs = run.flatMap(({ x, radius }) => [x - radius, x + radius]);
    const ys = run.flatMap(({ y, radius }) => [y - radius, y + radius]);
    const [x, y] = [Math.min(...xs), Math.min(...ys)];
    return { run, bounds: { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y } };
  });
}

/** Scenery that is clear of the path, the stones, the landmark and each other. */
export function scatterScenery(seed: string, ground: Ground): Spot[] {
  const { width, height, horizon, route } = ground;
  const dice = seededDice(seed);
  const keepOff = inRuns(
    [...route, ...ground.stones].map((at) => ({ ...at, radius: at.radius + VERGE })),
  );
  const taken = [ground.landmark];
  const firstPick = Math.floor(dice(0, 12));
  const room = (width * (height - horizon)) / PHONE_GROUND;
  const spots: Spot[] = [];

  const footFor = (kind: SpotKind, share: [from: number, to: number]): Point => {
    // Each lamp lights its own part of the path.
    const beside = kind === "lamp" && route[Math.floor(dice(...share) * route.length)];
    if (beside) return { x: beside.x, y: beside.y - beside.radius - dice(6, 14) };
    const sunk = kind === "patch" ? 70 : 14;
    const margin = kind === "patch" ? 56 : 0;
    return { x: dice(margin, width - margin), y: dice(horizon + sunk, height - margin) };
  };

  function isFree(box: Box): boolean {
    for (const { bounds, run } of keepOff) {
      if (boxesMeet(bounds, box) && run.some((disc) => discMeetsBox(disc, box))) return false;
    }
    return !taken.some((other) => boxesMeet(box, other));
  }

  for (const kind of LARGEST_FIRST) {
    const shape = SPOT_KINDS[kind];
    const wanted = Math.round(shape.most * room);
    let placed = 0;
    for (let tries = wanted * TRIES_EACH + 90; tries > 0 && placed < wanted; tries--) {
      const foot = footFor(kind, [(placed + 0.25) / wanted, (placed + 0.9) / wanted]);
      // Further away is smaller.
      const size = between(0.72, 1.25, (foot.y - horizon) / 460) * dice(0.88, 1.12);
      const box = standingBox(foot, { width: shape.width * size, height: shape.height * size });
      if (foot.y < horizon + 14 || foot.y > height || foot.x < 0 || foot.x > width) continue;
      if (!isFree(box)) continue;
      taken.push(box);
      spots.push({ ...foot, kind, size, box, pick: firstPick + placed++ });
    }
  }
  return spots;
}
