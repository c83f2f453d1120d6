import fc from "fast-check";
import {
  type Course,
  frameTrail,
  landmarkAfter,
  sceneHolding,
  windingCourse,
} from "../../src/trail";

export const RUNS = { seed: 4, numRuns: 300 };

const destinations = fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 0, max: 20_000 }));
const share = fc.integer({ min: 0, max: 1000 }).map((n) => n / 1000);

/** Trails that end at their destination, and trails that go on beyond it. */
export const ways = fc
  .tuple(destinations, fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 25 })))
  .map(([destination, beyond]) => ({
    destination,
    length: beyond ? landmarkAfter(destination + beyond) : destination,
  }));

const views = fc.record({
  width: fc.oneof(fc.constantFrom(320, 390), fc.integer({ min: 320, max: 1366 })),
  height: fc.oneof(fc.constant(320), fc.integer({ min: 320, max: 1100 })),
});

export const scenes = fc.tuple(fc.string(), ways, views, share).map(([seed, way, view, along]) => {
  const frame = frameTrail(seed, way, view);
  const place = Math.round(way.length * along);
  return { frame, view, place, course: windingCourse(frame, sceneHolding(way, place).index) };
});

export const placesOn = ({ scene }: Course) =>
  Array.from({ length: scene.count + 1 }, (_, n) => scene.before + n);

export const squareAround = ({ x, y, radius }) => ({
  x: x - radius,
  y: y - radius,
  width: radius * 2,
  height: radius * 2,
});

export const isInside = (box, { width, height }) =>
  box.x >= 0 && box.y >= 0 && box.x + box.width <= width && box.y + box.height <= height;
