/** The two ways to draw one layout. */
import type { Look } from "@family-trail/core";
import {
  endOf,
  walkedRoute,
  type Country,
  type Course,
  type SceneMarks,
  type StripCourse,
  type WindingCourse,
} from "@family-trail/core/trail";
import { lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";
import { joined, type Drawing, type Layer } from "./drawing";
import {
  paintLaidWaypoint,
  paintMapScene,
  paintMapStrip,
  paintTrackAcross,
  paintTrackUp,
} from "./map";
import { paintEachLaid, paintFlowers, paintLaidStone, paintNextStone } from "./markers";
import { paintWalked, spurOf } from "./path";
import { paintScene, paintSeams, paintStrip } from "./scenes";

/** What a picture needs to know of its trail. */
export interface Subject extends Country {
  look: Look;
  /** The child's. */
  color: string;
}

interface Painter<Laid extends Course> {
  /** All that no tick changes. */
  landscape: (country: Country, course: Laid) => Layer[];
  progress: (course: Laid, marks: SceneMarks, subject: Subject) => Drawing;
}

function paintFootsteps(course: Course, { walked, faces }: SceneMarks): Drawing {
  const { scene, stones } = course;
  const next = stones[walked - scene.before];
  const routes = [walkedRoute(course, walked), walked < endOf(scene) ? [] : spurOf(course)];
  return [
    ...joined(routes.map(paintWalked)),
    ...(next ? paintNextStone(next) : []),
    ...paintEachLaid(stones, faces, paintLaidStone),
    ...paintEachLaid(stones, faces, paintFlowers),
  ];
}

const SCENES: Record<Look, Painter<WindingCourse>> = {
  storybook: {
    landscape: paintScene,
    progress: (course, marks, { seed }) => [
      ...paintFootsteps(course, marks),
      ...paintSeams(seed, course),
    ],
  },
  map: {
    landscape: paintMapScene,
    progress: (course, marks, { color }) => [
      ...paintTrackUp(course, marks, color),
      ...paintEachLaid(course.stones, marks.faces, paintLaidWaypoint),
    ],
  },
};

const STRIPS: Record<Look, Painter<StripCourse>> = {
  storybook: { landscape: paintStrip, progress: paintFootsteps },
  map: {
    landscape: paintMapStrip,
    progress: (course, marks, { color }) => [
      ...paintTrackAcross(course, marks, color),
      ...paintEachLaid(course.stones, marks.faces, paintLaidWaypoint),
    ],
  },
};

/** The size of a step's picture, as a share of its stone's radius. */
export const PICTURE_SHARE: Record<Look, number> = { storybook: 0.98, map: 0.7 };

export interface Picture<Laid extends Course> {
  subject: Subject;
  course: Laid;
  landscape: Layer[];
  progress: (marks: SceneMarks) => Drawing;
}

interface Order<Laid extends Course> {
  subject: Subject;
  course: Laid;
  key: string;
}

/** Keeps the pictures last seen, so that scrolling back or opening a goal again draws nothing anew. */
function gallery<Laid extends Course>(painters: Record<Look, Painter<Laid>>, maxSize: number) {
  const kept = lruMemoize(
    ({ subject, course }: Order<Laid>): Picture<Laid> => {
      const { landscape, progress } = painters[subject.look];
      return {
        subject,
        course,
        landscape: landscape(subject, course).map((layer) => weakMapMemoize(layer)),
        progress: (marks) => progress(course, marks, subject),
      };
    },
    { maxSize, equalityCheck: (a: Order<Laid>, b: Order<Laid>) => a.key === b.key },
  );
  return ({ goalId, seed, scenery, look, color }: Subject, course: Laid) => {
    const subject = { goalId, seed, scenery, look, color };
    const key = JSON.stringify([subject, course.width, course.height, course.scene]);
    return kept({ subject, course, key });
  };
}

export const scenePicture = gallery(SCENES, 12);
export const stripPicture = gallery(STRIPS, 24);
