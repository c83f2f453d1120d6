export interface Point {
  x: number;
  y: number;
}

export interface Disc extends Point {
  radius: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle by its top corner nearest the origin. */
export interface Box extends Point, Size {}

export const clampTo = (value: number, min: number, max: number) =>
  Math.max(min, Math.min(max, value));

export const between = (from: number, to: number, share: number) => from + (to - from) * share;

export function boxesMeet(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function discMeetsBox(disc: Disc, box: Box): boolean {
  const dx = disc.x - clampTo(disc.x, box.x, box.x + box.width);
  const dy = disc.y - clampTo(disc.y, box.y, box.y + box.height);
  return dx * dx + dy * dy < disc.radius * disc.radius;
}

/** The box of something that stands with the middle of its base on `foot`. */
export function standingBox(foot: Point, { width, height }: Size): Box {
  return { x: foot.x - width / 2, y: foot.y - height, width, height };
}

/** Repeats the list without end, so any whole number picks an item. */
export function cycled<T>(items: readonly [T, ...T[]], index: number): T {
  return items[index % items.length] ?? items[0];
}
