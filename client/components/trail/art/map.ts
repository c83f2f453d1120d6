/** The older look: a contour map with a route. */
import {
  between,
  contourLines,
  endOf,
  reliefOf,
  routeThrough,
  sceneryOn,
  sitesOf,
  STRETCH_HEIGHT,
  walkedRoute,
  type Country,
  type Course,
  type Disc,
  type Point,
  type Relief,
  type SceneMarks,
  type Site,
  type Size,
  type Spot,
  type Stone,
  type StoneFace,
  type WindingCourse,
} from "@family-trail/core/trail";
import { blend, INK } from "./colour";
import { bright, coat, placed, stroke, type Drawing, type Layer } from "./drawing";
import { block, disc, each, pair, polygon, repeated, shifted, spire } from "./outline";

/** By day and by night. */
const MAP_INK = {
  woods: ["#d7e6cb", "#14272a"],
  paper: ["#eef1e6", "#18262f"],
  upland: ["#ece9d6", "#1e2e37"],
  summit: ["#e4dbc0", "#273942"],
  contour: ["#bcc3a4", "#34505a"],
  mainContour: ["#a0a984", "#456874"],
  water: ["#bfdfee", "#1d4660"],
  shore: ["#7fb4d1", "#3c7ba3"],
  trees: ["#7fa078", "#4c8270"],
  symbol: ["#334155", "#dbe4ee"],
} as const;

type Ink = keyof typeof MAP_INK;
const wash = (ink: Ink, outline: string) =>
  coat(MAP_INK[ink][0], outline, { night: MAP_INK[ink][1] });
const pen = (ink: Ink, width: number, outline: string, opacity?: number) =>
  stroke(MAP_INK[ink][0], width, outline, { night: MAP_INK[ink][1], opacity });

const LEVELS = Array.from({ length: 13 }, (_, n) => n * 0.22 - 0.75);

/** A closed line that rounds each corner. */
function loop(points: Point[]): string {
  const halfway = (at: number) => {
    const [from, to] = [points.at(at - 1), points[at % points.length]];
    return from && to ? pair((from.x + to.x) / 2, (from.y + to.y) / 2) : "";
  };
  return `M${halfway(0)}${points.map(({ x, y }, at) => `Q${pair(x, y)} ${halfway(at + 1)}`).join("")}Z`;
}

/** `top` is where the picture starts on its map, so that neighbours survey the same posts. */
function paintRelief(relief: Relief, { width, height }: Size, cell: number, top: number): Drawing {
  const origin = { x: -2 * cell, y: (Math.floor(top / cell) - 2) * cell - top };
  const survey = {
    origin,
    cell,
    columns: Math.ceil(width / cell) + 5,
    rows: Math.ceil(height / cell) + 6,
  };
  const lines = contourLines(relief, survey, LEVELS).map((loops) => loops.map(loop).join(""));
  const every = (isWanted: (level: number) => boolean) =>
    lines.filter((_, n) => isWanted(n)).join("");
  return [
    wash("woods", block(width / 2, height, width, height)),
    wash("paper", lines[2] ?? ""),
    wash("upland", lines[6] ?? ""),
    wash("summit", lines[10] ?? ""),
    pen(
      "contour",
      0.8,
      every((level) => level % 4 !== 2),
    ),
    pen(
      "mainContour",
      1.2,
      every((level) => level % 4 === 2),
    ),
  ];
}

const TARN =
  "M-34 -22C-36 -38 -14 -42 -2 -36C8 -31 20 -42 31 -33C42 -23 26 -11 10 -13C-4 -15 -31 -4 -34 -22Z";
const FIR = "M-4 -3L0 -13L4 -3ZM0 -3L0 0";

function paintSymbols(spots: Spot[]): Drawing {
  const all = (kind: Spot["kind"], outline: string) =>
    spots.map((spot) => (spot.kind === kind ? shifted(outline, spot.x, spot.y) : "")).join("");
  const copse = shifted(FIR, -11, -26) + shifted(FIR, 1, -36) + shifted(FIR, 9, -22);
  return [
    wash("water", all("patch", TARN)),
    pen("shore", 1, all("patch", TARN)),
    pen("trees", 1.2, all("grove", copse)),
  ];
}

const GRID = STRETCH_HEIGHT / 5;

function paintGrid({ width, height, top }: WindingCourse): Drawing {
  const first = Math.ceil(top / GRID) * GRID - top;
  const start = (width / 2 + GRID / 2) % GRID;
  const lines =
    repeated(
      height / GRID,
      (n) => `M${pair(0, first + n * GRID)}L${pair(width, first + n * GRID)}`,
    ) +
    repeated(
      width / GRID,
      (n) => `M${pair(start + n * GRID, 0)}L${pair(start + n * GRID, height)}`,
    );
  return [pen("shore", 0.6, lines, 0.4)];
}

const peak = (): Drawing => [
  pen("paper", 5, spire(0, 8, 22, 19)),
  wash("symbol", spire(0, 8, 22, 19)),
];

function finishFlag(): Drawing {
  const cloth = polygon(0, -34, 24, -34, 24, -16, 0, -16);
  const checks = each([0, 2, 5, 7, 8, 10], (n) =>
    block(3 + (n % 4) * 6, Math.floor(n / 4) * 6 - 28, 6, 6),
  );
  return [
    wash("paper", cloth + disc(0, 0, 8)),
    wash("symbol", checks + disc(0, 0, 5)),
    pen("symbol", 2, `${cloth}M0 0L0 -34`),
  ];
}

/** A site's symbol stands in the middle of the room that its drawing would take. */
const symbolAt = ({ x, y, size }: Site): Disc => ({
  x,
  y: y - Math.max(0, size - 0.5) * 130,
  radius: 0,
});

function paintSites({ landmark, destination }: Course): Drawing {
  const at = (site: Site | null, symbol: Drawing) =>
    site ? placed(symbol, symbolAt(site).x, symbolAt(site).y, Math.max(0.72, site.size)) : [];
  return [...at(landmark, peak()), ...at(destination, finishFlag())];
}

type Route = Pick<Course, "route" | "leadIn" | "scene">;

/** It leaves one scene and enters the next in the middle of their shared edge. */
function routeUp(course: Course): Route {
  const { scene, width, height, trailhead, stones } = course;
  const edge = (y: number) => ({ x: width / 2, y, radius: 0 });
  const entry = scene.index > 0 ? [edge(height)] : [];
  const exit = scene.isLast ? [] : [edge(0)];
  const route = routeThrough([
    ...entry,
    trailhead,
    ...stones,
    ...sitesOf(course).map(symbolAt),
    ...exit,
  ]);
  return { scene, route, leadIn: entry.length };
}

function routeAcross(course: Course): Route {
  const { scene, trailhead, stones } = course;
  const entry = scene.before > 0 ? [{ ...trailhead, x: 0 }] : [];
  const route = routeThrough([...entry, trailhead, ...stones, ...sitesOf(course).map(symbolAt)]);
  return { scene, route, leadIn: entry.length };
}

const DOT_PITCH = 7;

function paintDotted({ route }: Route): Drawing {
  let [dots, along] = ["", 0];
  route.forEach((to, at) => {
    const from = route[at - 1] ?? to;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    for (; along < length; along += DOT_PITCH) {
      const [x, y] = [between(from.x, to.x, along / length), between(from.y, to.y, along / length)];
      dots += `M${pair(x, y)}L${pair(x + 0.2, y)}`;
    }
    along -= length;
  });
  return [pen("symbol", 2.5, dots, 0.65)];
}

function paintWaypoints(stones: Stone[], radius: number): Drawing {
  const rings = stones.map(({ x, y }) => disc(x, y, radius)).join("");
  return [wash("paper", rings), pen("symbol", 1.4, rings, 0.75)];
}

export function paintMapScene({ seed }: Country, course: WindingCourse): Layer[] {
  const { top, scene, summit } = course;
  const north = top - scene.stretch * STRETCH_HEIGHT;
  const { x, y } = symbolAt(summit);
  const relief = reliefOf(seed, 105, { x, y: y + north, radius: 150 });
  return [
    () => paintRelief((atX, atY) => relief(atX, atY + north), course, 20, top),
    () => [...paintGrid(course), ...paintSymbols(sceneryOn(seed, course))],
    () => [
      ...paintDotted(routeUp(course)),
      ...paintWaypoints(course.stones, 11),
      ...paintSites(course),
    ],
  ];
}

export function paintMapStrip({ seed }: Country, course: Course): Layer[] {
  const [site = course.trailhead] = sitesOf(course);
  const relief = reliefOf(`${seed}/${course.scene.stretch}`, 62, { ...site, radius: 125 });
  return [
    () => paintRelief(relief, course, 11, 0),
    () => [
      ...paintDotted(routeAcross(course)),
      ...paintWaypoints(course.stones, 3),
      ...paintSites(course),
    ],
  ];
}

/** Members' colours are dark, so they are lifted for the night map. */
const afterDark = (colour: string) => ({ night: blend(colour, INK.white, 0.45) });

function paintLine(route: Point[], colour: string, width: number): Drawing {
  const line = route.map(({ x, y }, at) => (at ? "L" : "M") + pair(x, y)).join("");
  return [pen("paper", width + 4, line), stroke(colour, width, line, afterDark(colour))];
}

const HEART = "M0 4C-8 -1 -4 -7 0 -3C4 -7 8 -1 0 4Z";

export const paintLaidWaypoint = (
  { x, y, radius }: Stone,
  { color, cheers }: StoneFace,
): Drawing[] => [
  [
    coat(color ?? INK.slate, disc(x, y, radius * 0.66), afterDark(color ?? INK.slate)),
    bright(INK.white, disc(x, y, radius * 0.56)),
    ...(cheers > 0
      ? placed(
          [wash("paper", disc(0, 0, 7.5)), bright("#e0457f", HEART)],
          x + radius * 0.6,
          y + radius * 0.5,
          radius / 27,
        )
      : []),
  ],
];

/** The way walked. A symbol that it has reached is drawn again, over the line. */
const trackPainter =
  (routeOf: (course: Course) => Route, width: number) =>
  (course: Course, { walked }: SceneMarks, colour: string): Drawing => [
    ...paintLine(walkedRoute(routeOf(course), walked), colour, width),
    ...(walked === endOf(course.scene) ? paintSites(course) : []),
  ];

export const paintTrackUp = trackPainter(routeUp, 5);
export const paintTrackAcross = trackPainter(routeAcross, 3.5);

/** The last of a route, up to a peak or to the finish. */
export function paintMapVista(
  seed: string,
  size: Size,
  colour: string,
  finished: boolean,
): Drawing {
  const at = (x: number, y: number) => ({ x: size.width * x, y: size.height * y, radius: 0 });
  const top = at(0.68, 0.44);
  const route = routeThrough([at(-0.02, 0.9), at(0.2, 0.68), at(0.42, 0.78), at(0.54, 0.56), top]);
  return [
    ...paintRelief(reliefOf(seed, size.height * 0.6, { ...top, radius: size.height }), size, 16, 0),
    ...paintLine(route, colour, 5),
    ...placed(finished ? finishFlag() : peak(), top.x, top.y, 1.3),
  ];
}
