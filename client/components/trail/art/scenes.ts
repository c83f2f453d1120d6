/** Puts sky, distance, ground, path and props together. */
import { groupBy, memoByIdentity } from "@family-trail/core";
import {
  between,
  cycled,
  endOf,
  routeThrough,
  sceneryOn,
  seededDice,
  sitesOf,
  STRETCH_HORIZON,
  type Country,
  type Course,
  type Site,
  type Size,
  type Spot,
  type WindingCourse,
} from "@family-trail/core/trail";
import { blend, shaded, sunlit } from "./colour";
import { DISTANCES, skyline, treeLine } from "./distance";
import { coat, floodlit, joined, placed, type Drawing, type Layer } from "./drawing";
import { LANDMARKS } from "./landmarks";
import type { Land } from "./lands/land";
import { paintEmptyStones } from "./markers";
import { slope } from "./outline";
import { paintPath, paintWalked, spurOf } from "./path";
import { destinationSetting, settingOf, type Setting } from "./sceneries";
import { fireflies, paintCloudBank, paintSky } from "./sky";

type View = Size & { horizon: number };
export type Vista = View & { landmark: Site };

/** How far below a stretch's horizon the crests of its nearer folds lie. */
const FOLDS = [141, 250, 358];
/** Kinds that share their colours are drawn together. */
const PROP_LAYERS = { patch: 0, lamp: 0, grove: 1, tall: 1, low: 2, tuft: 2 };
const LAMPLIGHT = { landmark: 0.5, smallLandmark: 0.75, props: 0.12 };

/** The ground in folds, each lit along its crest and darker where the next one hides it. */
function paintGround(
  { ground: [far, near] }: Land,
  seed: string,
  view: View,
  crests: number[],
): Drawing {
  const { width, height, horizon } = view;
  const folds = [horizon + 6, ...crests]
    .map((y, fold) => ({ y, fold, swell: fold === 0 ? Math.min(14, horizon / 7) : 54 }))
    .filter(({ y, fold, swell }) => fold === 0 || y - swell > horizon + 24);
  return folds.map(({ y, fold, swell }, at) => {
    const colour = blend(far, near, fold / FOLDS.length);
    const crest = skyline(width, y, swell, 210, seededDice(`${seed}/fold/${fold}`));
    return coat(sunlit(colour, 0.24), slope(crest, folds[at + 1]?.y ?? Math.max(y, height + 32)), {
      fade: shaded(blend(colour, near, 0.85), 0.1),
    });
  });
}

/** The sky and what lies far off. The sun takes the open side, from 0 to 1. */
function paintBackdrop(
  { land, sky }: Setting,
  seed: string,
  { width, horizon }: View,
  openSide: number,
): Drawing {
  const dice = seededDice(`${seed}/backdrop`);
  const [shape, colour] = land.distance;
  const far = { width, base: horizon, rise: Math.min(horizon * 0.58, 130), haze: sky.haze, dice };
  return [
    ...paintSky(sky, { width, horizon, openSide, dice: seededDice(`${seed}/sky`) }, land.sight),
    ...DISTANCES[shape]({ ...far, colour }),
    ...(land.woods ? treeLine(land.woods[0], { ...far, colour: land.woods[1] }) : []),
  ];
}

const paintLandmark = ({ landmark }: Setting, site: Site | null): Drawing =>
  site
    ? placed(
        floodlit(
          LANDMARKS[landmark](),
          site.size < 0.7 ? LAMPLIGHT.smallLandmark : LAMPLIGHT.landmark,
        ),
        site.x,
        site.y,
        site.size,
      )
    : [];

const paintSites = (country: Country, { scene, landmark, destination }: Course): Drawing => [
  ...paintLandmark(settingOf(country, scene.stretch), landmark),
  ...paintLandmark(destinationSetting(country, scene.stretch), destination),
];

const propsOf = memoByIdentity((land: Land) => land.props());

function paintProps(land: Land, spots: readonly Omit<Spot, "box">[]): Drawing {
  const props = propsOf(land);
  const standing = spots.map(({ kind, pick, x, y, size }) =>
    placed(cycled(props[kind], pick), x, y, size),
  );
  return floodlit(joined(standing), LAMPLIGHT.props);
}

const paintWay = ({ ground }: Land, course: Course): Drawing => [
  ...joined([course.route, spurOf(course)].map((route) => paintPath(route, ground[1]))),
  ...paintEmptyStones(course.stones),
];

/** One scene of the full trail, without anything that a tick changes. */
export function paintScene(country: Country, course: WindingCourse): Layer[] {
  const { width, height, horizon, top, scene } = course;
  const setting = settingOf(country, scene.stretch);
  const seed = `${country.seed}/${scene.stretch}`;
  const [site, second] = sitesOf(course);
  const openSide = second ? 0.5 : Number(!!site && site.x < width / 2);
  const crests = FOLDS.map((depth) => STRETCH_HORIZON + depth - top);
  const kinds = groupBy(sceneryOn(country.seed, course), ({ kind }) => PROP_LAYERS[kind]);
  return [
    () => paintBackdrop(setting, seed, course, openSide),
    () => [...paintGround(setting.land, seed, course, crests), ...paintWay(setting.land, course)],
    () => paintSites(country, course),
    ...[...kinds.values()].map((spots) => () => paintProps(setting.land, spots)),
    () => fireflies(width, horizon, height, seededDice(seed)),
  ];
}

/** The clouds at a scene's edges, which lie over the path. */
export function paintSeams(seed: string, { width, height, scene }: Course): Drawing {
  const bank = (place: number, y: number) =>
    paintCloudBank(width, y, seededDice(`${seed}/seam/${place}`));
  return [
    ...(scene.isLast ? [] : bank(endOf(scene), 0)),
    ...(scene.index === 0 ? [] : bank(scene.before, height)),
  ];
}

/** Few kinds, since each kind of prop costs a small picture as many nodes as a large one. */
const ROW = ["tall", "tall", "low", "tall", "low"] as const;

/** A low, wide view, with a row of scenery leading up to where its landmark will stand. */
function paintCountryside(setting: Setting, seed: string, vista: Vista, openSide: number): Drawing {
  const { width, height, horizon, landmark } = vista;
  const dice = seededDice(`${seed}/row`);
  const room = landmark.x - 75 * landmark.size;
  const count = Math.max(1, Math.floor(room / (landmark.size * 104)));
  const row = Array.from({ length: count }, (_, n) => ({
    kind: cycled(ROW, n),
    pick: 0,
    x: between(0, room, (n + 0.55) / count) + dice(-26, 26) * landmark.size,
    y: horizon + dice(16, 26) * landmark.size,
    size: landmark.size * dice(0.75, 1.1),
  }));
  return [
    ...paintBackdrop(setting, seed, vista, openSide),
    ...paintGround(setting.land, seed, vista, []),
    ...paintProps(setting.land, row),
    ...fireflies(width, horizon - 10, height, dice),
  ];
}

export const paintVista = (setting: Setting, seed: string, vista: Vista): Drawing => [
  ...paintCountryside(setting, seed, vista, Number(vista.landmark.x < vista.width / 2)),
  ...paintLandmark(setting, vista.landmark),
];

/** The small trail, without anything that a tick changes. Its sun keeps clear of the words. */
export function paintStrip(country: Country, course: Course): Layer[] {
  const setting = settingOf(country, course.scene.stretch);
  const seed = `${country.seed}/${course.scene.stretch}`;
  return [
    () =>
      sitesOf(course).flatMap((landmark) =>
        paintCountryside(setting, seed, { ...course, landmark }, 1),
      ),
    () => [...paintWay(setting.land, course), ...paintSites(country, course)],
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
