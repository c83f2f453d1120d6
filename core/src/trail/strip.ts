/** The small trail: the stones that lead up to the next landmark, seen from the side. */
import type { Look } from "../model/records";
import { LANDMARK_SIZE, standAt, type Course } from "./course";
import { between, clampTo, type Size } from "./geometry";
import { routeThrough } from "./route";
import { endOf, STONES_PER_LANDMARK, type Scene } from "./scenes";

/** The least room that ten stones and a landmark need, in drawing units. */
const LEAST = { width: 350, height: 88 };
const LANDMARK_ROOM = 72;
const WIDEST_PITCH = 62;

/** A card's size in drawing units, and the points per unit. */
export function frameStrip(view: Size): Size & { scale: number } {
  const scale = Math.min(view.width / LEAST.width, view.height / LEAST.height);
  return { scale, width: Math.ceil(view.width / scale), height: Math.ceil(view.height / scale) };
}

export interface StripCourse extends Course {
  walkerSize: number;
}

/** A scene that the destination cuts short is filled up with the stones before it. */
function withLeadUp(scene: Scene): Scene {
  const count = Math.min(endOf(scene), STONES_PER_LANDMARK);
  return { ...scene, before: endOf(scene) - count, count };
}

/** On a map the route climbs across the card; in a landscape it runs along the foot. */
export function stripCourse(shown: Scene, { width, height }: Size, look: Look): StripCourse {
  const climbs = look === "map";
  const scene = withLeadUp(shown);
  const roomy = clampTo((height - LEAST.height) / 40, 0, 1);
  const lane = height - between(20, 27, roomy);
  const lastX = width - LANDMARK_ROOM;
  const pitch = Math.min((lastX - 22) / Math.max(1, scene.count), WIDEST_PITCH);
  const climb = climbs ? height * 0.36 : 0;
  const along = (x: number) => ({
    x,
    y: lane + Math.sin(scene.stretch + x / 38) * 1.6 - climb * (x / lastX) ** 2,
    radius: between(13.5, 18, roomy),
  });
  const stop = (at: number) => along(lastX - (scene.count - at) * pitch);

  // Stones lie on alternate sides of the path, which leaves each more room than the pitch.
  const sway = between(4.2, 7.5, roomy);
  const radius = Math.min(Math.hypot(pitch, sway * 2) / 2, between(14, 17.5, roomy));
  const stops = Array.from({ length: scene.count }, (_, at) => stop(at + 1));
  const stones = stops.map(({ x, y }, at) => {
    const place = scene.before + at + 1;
    return {
      place,
      radius,
      x,
      y: y + (climbs ? Math.sin(place * 1.9) * 5 - 3 : place % 2 ? sway : -sway),
    };
  });

  const { x, y } = along(width - 34);
  const size = Math.min((lane - 5) / LANDMARK_SIZE.height, 0.5);
  const site = { x, y: y - roomy * 10, size };
  return {
    scene,
    width,
    height,
    horizon: lane - between(26, 36, roomy),
    trailhead: stop(0),
    stones,
    route: routeThrough([
      along(-20),
      stop(0),
      ...stops,
      scene.isLast ? { ...site, radius: 5 } : along(width + 20),
    ]),
    leadIn: 1,
    landmark: scene.hasDestination ? null : site,
    destination: scene.hasDestination ? site : null,
    walkerSize: between(54, 64, roomy) * (climbs ? 0.75 : 1),
  };
}

const WORDS = { margin: 5, least: 112, depth: 36 };

/** Room for words in the sky: at the start, unless the walker is in the way there. */
export function wordsBox(course: StripCourse, place: number): { x: number; width: number } {
  const { x, y } = standAt(course, place);
  const { margin, least, depth } = WORDS;
  const end = course.width - LANDMARK_ROOM / 2;
  if (y - course.walkerSize * 0.9 > depth) return { x: margin, width: end - margin };
  const before = x - course.walkerSize * 0.66;
  // Without room behind the walker, its balloon floats ahead.
  const after = x + course.walkerSize * (before < 0 ? 0.7 : 0.42);
  return before > least ? { x: margin, width: before - margin } : { x: after, width: end - after };
}
