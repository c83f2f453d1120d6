/** Puts sky, distance, ground, path and props together. */
import { groupBy, memoByIdentity } from "@family-trail/core";
import {
  between,
  cycled,
  routeThrough,
  scatterScenery,
  seededDice,
  type Course,
  type Dice,
  type Size,
  type Spot,
} from "@family-trail/core/trail";
import { blend, shaded, sunlit } from "./colour";
import { DISTANCES, skyline, treeLine } from "./distance";
import { coat, floodlit, joined, placed, type Drawing, type Layer } from "./drawing";
import { LANDMARKS } from "./landmarks";
import type { Land } from "./lands/land";
import { paintEmptyStones } from "./markers";
import { slope } from "./outline";
import { paintPath, paintWalked } from "./path";
import type { Setting } from "./sceneries";
import { fireflies, paintCloudBank, paintSky } from "./sky";

export type Vista = Size & Pick<Course, "horizon" | "landmark">;

const FOLD_DEPTH = 105;
const LAMPLIGHT = { landmark: 0.45, props: 0.12 };

/** The ground in folds, each lit along its crest and darker where the next one hides it. */
function paintGround(
  { ground: [far, near] }: Land,
  { width, height, horizon }: Vista,
  dice: Dice,
): Drawing {
  const folds = Math.max(2, Math.round((height - horizon) / FOLD_DEPTH));
  const depth = (height - horizon) / folds;
  return Array.from({ length: folds }, (_, fold) => {
    const colour = blend(far, near, fold / Math.max(2, folds - 1));
    const swell = fold === 0 ? 14 : Math.min(56, depth * 0.5);
    const y = horizon + 6 + fold * depth + (fold === 0 ? 0 : swell / 2);
    const floor = horizon + (fold + 1) * depth + 32;
    return coat(sunlit(colour, 0.24), slope(skyline(width, y, swell, 210, dice), floor), {
      fade: shaded(blend(colour, near, 0.85), 0.1),
    });
  });
}

/** Everything behind the path. */
function paintBackdrop({ land, sky }: Setting, seed: string, vista: Vista): Drawing {
  const { width, horizon, landmark } = vista;
  const dice = seededDice(`${seed}/backdrop`);
  const [shape, colour] = land.distance;
  const far = { width, base: horizon, rise: Math.min(horizon * 0.58, 130), haze: sky.haze, dice };
  const openSide = landmark.x > width / 2 ? 0 : 1;
  return [
    ...paintSky(sky, { width, horizon, openSide, dice: seededDice(`${seed}/sky`) }, land.sight),
    ...DISTANCES[shape]({ ...far, colour }),
    ...(land.woods ? treeLine(land.woods[0], { ...far, colour: land.woods[1] }) : []),
    ...paintGround(land, vista, dice),
  ];
}

function paintLandmark({ landmark }: Setting, { x, y, size }: Course["landmark"]): Drawing {
  return placed(floodlit(LANDMARKS[landmark](), LAMPLIGHT.landmark), x, y, size);
}

const propsOf = memoByIdentity((land: Land) => land.props());

function paintProps(land: Land, spots: readonly Omit<Spot, "box">[]): Drawing {
  const props = propsOf(land);
  const standing = spots.map(({ kind, pick, x, y, size }) =>
    placed(cycled(props[kind], pick), x, y, size),
  );
  return floodlit(joined(standing), LAMPLIGHT.props);
}

/** One stretch of the full trail, without anything that a tick changes. */
export function paintStretch(setting: Setting, seed: string, course: Course): Layer[] {
  const { width, height, horizon, stretch } = course;
  const own = `${seed}/${stretch.index}`;
  const kinds = groupBy(scatterScenery(seed, course), (spot) => spot.kind);
  return [
    () => paintBackdrop(setting, own, course),
    () => [...paintPath(course.route, setting.land.ground[1]), ...paintEmptyStones(course.stones)],
    () => paintLandmark(setting, course.landmark),
    ...[...kinds.values()].map((spots) => () => paintProps(setting.land, spots)),
    () => fireflies(width, horizon, height, seededDice(own)),
  ];
}

/** The clouds at a stretch's edges, which lie over the path. */
export function paintSeams(seed: string, { width, height, stretch }: Course): Drawing {
  const bank = (above: number, y: number) =>
    paintCloudBank(width, y, seededDice(`${seed}/seam/${above}`));
  return [
    ...(stretch.isLast ? [] : bank(stretch.index, 0)),
    ...(stretch.index === 0 ? [] : bank(stretch.index - 1, height)),
  ];
}

/** A low, wide view of a landmark, with a row of scenery leading up to it. */
export function paintVista(setting: Setting, seed: string, vista: Vista): Drawing {
  const { width, height, horizon, landmark } = vista;
  const dice = seededDice(`${seed}/row`);
  const room = landmark.x - 75 * landmark.size;
  const count = Math.max(1, Math.floor(room / 44));
  const kinds = ["grove", "low", "tall", "lamp", "tall", "low"] as const;
  const row = Array.from({ length: count }, (_, n) => ({
    kind: cycled(kinds, n),
    pick: Math.floor(n / 2),
    x: between(0, room, (n + 0.55) / count) + dice(-5, 5),
    y: horizon + dice(9, 18),
    size: landmark.size * dice(0.85, 1.05),
  }));
  return [
    ...paintBackdrop(setting, seed, vista),
    ...paintProps(setting.land, row),
    ...paintLandmark(setting, landmark),
    ...fireflies(width, horizon - 10, height, dice),
  ];
}

/** A vista with the last of the path curving up to its landmark. */
export function paintPostcard(
  setting: Setting,
  seed: string,
  { width, height }: Size,
  reached: boolean,
): Drawing {
  const horizon = height - 50;
  const landmark = { x: Math.max(width * 0.6, width - 96), y: horizon + 16, size: 0.8 };
  const route = routeThrough([
    { x: landmark.x - 150, y: height + 16, radius: 22 },
    { x: landmark.x - 46, y: height - 15, radius: 12 },
    { x: landmark.x, y: landmark.y + 2, radius: 6 },
  ]);
  return [
    ...paintVista(setting, seed, { width, height, horizon, landmark }),
    ...paintPath(route, setting.land.ground[1]),
    ...(reached ? paintWalked(route) : []),
  ];
}
