/** One scene of the trail on paper, from the layout and drawings that Goal detail uses. */
import type { FamilyData, Goal, Member } from "@family-trail/core";
import { companionOf } from "@family-trail/core/album";
import {
  countryOf,
  endOf,
  heightBelow,
  lookOf,
  marksOn,
  pennantsOn,
  siteEnding,
  standAt,
  storyOf,
  STRETCH_HEIGHT,
  treatAt,
  treatSpot,
  windingCourse,
  type Course,
  type SceneMarks,
  type Size,
  type TrailFrame,
} from "@family-trail/core/trail";
import { paintCompanion } from "@/components/companions/art/poses";
import { INK } from "@/components/trail/art/colour";
import { coat, placed } from "@/components/trail/art/drawing";
import { PICTURE_SHARE, scenePicture } from "@/components/trail/art/looks";
import { paintPennants } from "@/components/trail/art/markers";
import { oval } from "@/components/trail/art/outline";
import { paintWalked } from "@/components/trail/art/path";
import { inColour, inOutline, picture, sign } from "./drawings";
import { markup, type Markup } from "./markup";
import { PRINT_INK } from "./page";

export interface PrintedTrail {
  data: FamilyData;
  child: Member;
  goal: Goal;
}

/** `shape` is the panel's width over its height. A last scene lower than `least` gets more sky. */
function layOut({ data, child, goal }: PrintedTrail, index: number, shape: number, least: number) {
  const country = countryOf(goal);
  const frame: TrailFrame = {
    ...storyOf(data, goal.id).way,
    seed: country.seed,
    scale: 1,
    width: 0,
    height: 0,
  };
  const height = heightBelow(frame, index) + least;
  const width = Math.round(
    Math.max(least, windingCourse({ ...frame, height }, index).height) * shape,
  );
  const course = windingCourse({ ...frame, width, height }, index);
  const { landscape, progress } = scenePicture(
    { ...country, look: lookOf(child), color: child.color },
    course,
  );
  const marks = marksOn(data, goal.id, course.scene);
  return {
    course,
    marks,
    landscape: landscape.flatMap((layer) => layer()),
    progress: progress(marks),
  };
}

function framed({ width, height }: Size, id: string, content: Markup): Markup {
  const edge = markup`x="2" y="2" width="${width - 4}" height="${height - 4}" rx="22"`;
  return picture(
    width,
    height,
    markup`<clipPath id="${id}"><rect ${edge}/></clipPath><g clip-path="url(#${id})">${content}</g>
      <rect ${edge} fill="none" stroke="${PRINT_INK.black}" stroke-width="2"/>`,
  );
}

const stonePictures = ({ stones }: Course, { faces }: SceneMarks, share: number) =>
  stones.map(
    ({ x, y, radius }, at) => faces[at] && sign(faces[at].picture, x, y - 1, radius * share),
  );

/** Each stands on its stone's rim, which leaves the stone itself free. */
const pennants = (course: Course, { flags }: SceneMarks) =>
  paintPennants(
    pennantsOn(
      course,
      flags.map((flag) => ({ ...flag, planted: true })),
    ),
  );

function treatAtEnd({ treats }: Goal, course: Course) {
  const treat = treatAt(treats, siteEnding(course.scene));
  const site = course.destination ?? course.landmark;
  if (!treat || !site) return null;
  const { x, y, radius } = treatSpot(course, site);
  return sign(treat.picture, x, y, radius * 2);
}

/** Stones that are laid show their picture, and the others their number. */
export function panelToColour(trail: PrintedTrail, index: number, shape: number): Markup {
  const { course, marks, landscape } = layOut(trail, index, shape, STRETCH_HEIGHT);
  const stones = course.stones.map(({ x, y, radius }) =>
    coat(PRINT_INK.white, oval(x, y, radius, radius * 0.9)),
  );
  const numbers = course.stones
    .slice(marks.faces.length)
    .map(({ x, y, place }) => sign(place, x, y, place < 1000 ? 21 : 17, PRINT_INK.grey));
  return framed(
    course,
    `scene${index}`,
    markup`${lookOf(trail.child) === "map" ? inColour(landscape) : inOutline(landscape, 1, PRINT_INK.grey)}
      ${inOutline(stones, 3)}${inColour(pennants(course, marks))}
      ${stonePictures(course, marks, 1.1)}${numbers}${treatAtEnd(trail.goal, course)}`,
  );
}

/** In full colour, with the companion glad on the last stone. */
export function panelToKeep(trail: PrintedTrail, index: number, shape: number): Markup {
  const { data, child } = trail;
  const { course, marks, landscape, progress } = layOut(trail, index, shape, 440);
  const look = lookOf(child);
  const { x, y } = standAt(course, endOf(course.scene));
  const companion =
    look === "map"
      ? []
      : placed(paintCompanion(companionOf(data, child.id), "glad", child.color), x, y);
  // In grey, the gold path is as light as the grass.
  const edge = look === "storybook" && inOutline(paintWalked(course.route), 1.6, INK.bark);
  return framed(
    course,
    "arrival",
    markup`${inColour(landscape)}${edge}
      ${inColour([...progress, ...pennants(course, marks), ...companion])}
      ${stonePictures(course, marks, PICTURE_SHARE[look])}`,
  );
}
