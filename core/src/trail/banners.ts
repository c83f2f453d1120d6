/** Where flags fly their names. */
import { siteBox, sitesOf, standAt, WALKER_SIZE, type Course, type Stone } from "./course";
import type { Flag } from "./flags";
import { boxesMeet, discMeetsBox, standingBox, type Box, type Point, type Size } from "./geometry";

export interface NamedFlag extends Flag {
  title: string;
}

export interface Banner extends Box {
  flag: NamedFlag;
  /** The foot of the pole, at one end of the banner. */
  pole: Point;
  lines: number;
}

export interface Pennant {
  flag: NamedFlag;
  stone: Stone;
}

/** Each flag on its stone, without its name. */
export const pennantsOn = ({ stones }: Course, flags: readonly NamedFlag[]): Pennant[] =>
  flags.flatMap((flag) =>
    stones.flatMap((stone) => (stone.place === flag.place ? { flag, stone } : [])),
  );

/** A banner's lettering, in drawing units. `letter` is a little over the font's mean width. */
export const BANNER_TEXT = { size: 11.5, line: 13, letter: 6.1, margin: 16 };

const WIDTHS = [84, 104, 124, 144, 164];
const MOST_LINES = 4;

/** Capitals are wider than most letters, and other scripts and emoji may be twice as wide. */
const widthOf = (word: string) =>
  [...word].reduce((sum, sign) => sum + (sign > "ɏ" ? 2.4 : /[A-Zmw]/.test(sign) ? 1.5 : 0.95), 0) *
  BANNER_TEXT.letter;

function linesFor(title: string, room: number): number {
  let [lines, used] = [0, Infinity];
  for (const width of title.split(/\s+/).map(widthOf)) {
    if (width > room) return Infinity;
    used += BANNER_TEXT.letter / 2 + width;
    if (used > room) [lines, used] = [lines + 1, width];
  }
  return lines;
}

type Cloth = Size & { lines: number };

/** The sizes that hold the whole name, the neatest first. */
function clothsFor(title: string): Cloth[] {
  const bulk = ({ width, height }: Size) => width + height * 2;
  return WIDTHS.map((width) => {
    const lines = linesFor(title, width - BANNER_TEXT.margin);
    return { width, lines, height: Math.max(24, lines * BANNER_TEXT.line + 7) };
  })
    .filter(({ lines }, at, all) => lines <= MOST_LINES && lines !== all[at - 1]?.lines)
    .sort((a, b) => bulk(a) - bulk(b));
}

/** How far a banner's lower edge is above its stone's middle, best first. */
const LIFTS = [26, 8, 44, -14, 66, -38, 88, -60];
const CLEAR_OF_STONE = 44;

function bannerChoices(stone: Stone, flag: NamedFlag): Banner[] {
  // Near the picture's edge there is room only for a tall pole behind the stone.
  const poles = [
    ...LIFTS.map((lift) => ({ lift, out: stone.radius * (lift > 20 ? 0.72 : 1.08) })),
    ...LIFTS.filter((lift) => lift >= CLEAR_OF_STONE).map((lift) => ({ lift, out: 0 })),
    // Inside a bend the room opens further from the stone.
    ...[-14, -26, -38].map((lift) => ({ lift, out: stone.radius * 3 })),
  ];
  const rimOf = (out: number) => -0.8 * Math.sqrt(stone.radius ** 2 - out ** 2);
  const cloths = clothsFor(flag.title);
  return poles.flatMap(({ lift, out }) =>
    cloths.flatMap((cloth) =>
      [1, -1].map((side) => {
        const pole = {
          x: stone.x + side * out,
          y: stone.y + (lift > 20 ? rimOf(out) : Math.max(2, 12 - lift)),
        };
        const x = side > 0 ? pole.x : pole.x - cloth.width;
        return { ...cloth, x, y: stone.y - lift - cloth.height, flag, pole };
      }),
    ),
  );
}

const poleOf = ({ pole, y }: Banner): Box => ({ x: pole.x - 2, y, width: 4, height: pole.y - y });

export const walkerBox = (course: Course, place: number): Box =>
  standingBox(standAt(course, place), { width: WALKER_SIZE * 0.92, height: WALKER_SIZE * 1.15 });

function balloonBox(course: Course, place: number): Box {
  const { x, y, facing } = standAt(course, place);
  const foot = { x: x - facing * WALKER_SIZE * 0.47, y: y - WALKER_SIZE * 0.58 };
  return standingBox(foot, { width: WALKER_SIZE * 0.42, height: WALKER_SIZE * 0.42 });
}

/**
 * A flag flies its whole name where that hides no stone, landmark or other name, and not the
 * walker. Where there is no such place it is a pennant on its own stone, and a tap gives its name.
 */
export function hangBanners(course: Course, flags: readonly NamedFlag[], walkerAt: number | null) {
  const taken = sitesOf(course).map(siteBox);
  if (walkerAt !== null) taken.push(walkerBox(course, walkerAt), balloonBox(course, walkerAt));
  const banners: Banner[] = [];
  const pennants: Pennant[] = [];
  const isClear = (banner: Banner) =>
    banner.x >= 0 &&
    banner.y >= 0 &&
    banner.x + banner.width <= course.width &&
    banner.pole.y <= course.height &&
    !course.stones.some((stone) => discMeetsBox(stone, banner)) &&
    !taken.some((box) => boxesMeet(box, banner)) &&
    !banners.some((other) => boxesMeet(other, poleOf(banner)));

  for (const { flag, stone } of pennantsOn(course, flags)) {
    const banner = bannerChoices(stone, flag).find(isClear);
    if (banner) {
      banners.push(banner);
      taken.push(banner, poleOf(banner));
    } else pennants.push({ flag, stone });
  }
  return { banners, pennants };
}
