import { landmarkBox, walkerAt, type Course, type Stone } from "./course";
import { boxesMeet, clampTo, discMeetsBox, type Box, type Point } from "./geometry";

export interface Milestone {
  stepId: string;
  /** The stone whose tick completed it, or null while it waits. */
  earnedAt: number | null;
}

export interface Flag {
  stepId: string;
  place: number;
  planted: boolean;
}

/**
 * Earned milestones stand where they were earned. Waiting ones are spread along the trail in
 * their order and stay put, unless the walker would pass them: then they keep just ahead.
 */
export function placeFlags(milestones: readonly Milestone[], done: number, total: number): Flag[] {
  let waiting = milestones.filter(({ earnedAt }) => earnedAt === null).length;
  let previous = done;
  return milestones.map(({ stepId, earnedAt }, order) => {
    if (earnedAt !== null) return { stepId, place: earnedAt, planted: true };
    const home = Math.round((total * (order + 1)) / (milestones.length + 0.5));
    previous = clampTo(home, previous + 1, total - --waiting);
    return { stepId, place: previous, planted: false };
  });
}

const BANNER_SIZE = { width: 104, height: 32 };

export interface Banner<Flying extends Flag = Flag> extends Box {
  flag: Flying;
  /** The foot of the pole, at one end of the banner. */
  pole: Point;
}

/** Heights of a banner's top, best first. */
const LIFTS = [-58, -40, -76, -18, -98, 6, -120, 28];
const CLEAR_OF_STONE = -76;

function bannerChoices<Flying extends Flag>(stone: Stone, flag: Flying): Banner<Flying>[] {
  // Near the picture's edge there is room only for a tall pole behind the stone.
  const poles = [
    ...LIFTS.map((lift) => ({ lift, out: stone.radius + 2 })),
    ...LIFTS.filter((lift) => lift <= CLEAR_OF_STONE).map((lift) => ({ lift, out: 0 })),
  ];
  return poles.flatMap(({ lift, out }) =>
    [1, -1].map((side) => {
      const pole = { x: stone.x + side * out, y: stone.y + Math.max(2, lift + 44) };
      const x = side > 0 ? pole.x : pole.x - BANNER_SIZE.width;
      return { ...BANNER_SIZE, x, y: stone.y + lift, flag, pole };
    }),
  );
}

/**
 * Each flag's name flies where it hides no stone, no other name and not the walker. A flag with no
 * such place is a nameless pennant.
 */
export function hangBanners<Flying extends Flag>(
  course: Course,
  flags: readonly Flying[],
  done: number,
) {
  const inTheWay = [walkerAt(course, done), ...course.stones];
  const landmark = landmarkBox(course);
  const banners: Banner<Flying>[] = [];
  const pennants: { flag: Flying; stone: Stone }[] = [];
  const isClear = (banner: Banner) =>
    banner.x >= 0 &&
    banner.x + banner.width <= course.width &&
    banner.pole.y <= course.height &&
    !inTheWay.some((disc) => discMeetsBox(disc, banner)) &&
    !banners.some((other) => boxesMeet(other, banner));

  for (const flag of flags) {
    const stone = course.stones[flag.place - course.stretch.before - 1];
    if (!stone) continue;
    const walkerBefore = walkerAt(course, flag.place - 1);
    const cost = (banner: Banner) =>
      (boxesMeet(landmark, banner) ? 2 : 0) + (discMeetsBox(walkerBefore, banner) ? 1 : 0);
    const [best] = bannerChoices(stone, flag)
      .filter(isClear)
      .sort((a, b) => cost(a) - cost(b));
    if (best) banners.push(best);
    else pennants.push({ flag, stone });
  }
  return { banners, pennants };
}
