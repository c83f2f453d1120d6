/**
 * Outlines are SVG path data with absolute M, L, Q, C and Z only. Every number is then half of
 * a point, so an outline can be moved and joined to others, and many drawings share one node.
 * The helpers all wind clockwise, so that joined outlines add up rather than cut holes.
 */
import { memoByKey } from "@family-trail/core";
import type { Point } from "@family-trail/core/trail";

// Writing fractions as text is most of a drawing's work, and few different ones occur.
const tenthsAsText = memoByKey((tenths: number) => `${tenths / 10}`);
const tenth = (value: number) => tenthsAsText(Math.round(value * 10));
export const pair = (x: number, y: number) => `${tenth(x)} ${tenth(y)}`;

const ROUNDNESS = 0.5523;

export function oval(x: number, y: number, rx: number, ry: number): string {
  const [kx, ky] = [rx * ROUNDNESS, ry * ROUNDNESS];
  return (
    `${dome(x, y, rx, ry).slice(0, -1)}` +
    `C${pair(x + rx, y + ky)} ${pair(x + kx, y + ry)} ${pair(x, y + ry)}` +
    `C${pair(x - kx, y + ry)} ${pair(x - rx, y + ky)} ${pair(x - rx, y)}Z`
  );
}

/** The upper half of an oval, standing on `y`. */
export function dome(x: number, y: number, rx: number, ry = rx): string {
  const [kx, ky] = [rx * ROUNDNESS, ry * ROUNDNESS];
  return (
    `M${pair(x - rx, y)}C${pair(x - rx, y - ky)} ${pair(x - kx, y - ry)} ${pair(x, y - ry)}` +
    `C${pair(x + kx, y - ry)} ${pair(x + rx, y - ky)} ${pair(x + rx, y)}Z`
  );
}

export const disc = (x: number, y: number, radius: number) => oval(x, y, radius, radius);

/** Discs from a flat list of x, y and radius. */
export function discs(...values: number[]): string {
  let outline = "";
  for (let at = 0; at < values.length; at += 3) {
    const [x = 0, y = 0, radius = 0] = values.slice(at, at + 3);
    outline += disc(x, y, radius);
  }
  return outline;
}

/** A closed shape from a flat list of x and y. */
export function polygon(...values: number[]): string {
  const corners: string[] = [];
  let area = 0;
  for (let at = 0; at < values.length; at += 2) {
    const [x = 0, y = 0, nextX = values[0] ?? 0, nextY = values[1] ?? 0] = values.slice(at, at + 4);
    corners.push(pair(x, y));
    area += x * nextY - nextX * y;
  }
  return `M${(area < 0 ? corners.reverse() : corners).join("L")}Z`;
}

/** A block centred on `x` that stands on `y`. It may narrow towards its top. */
export function block(x: number, y: number, width: number, height: number, top = width): string {
  const roof = y - height;
  return polygon(x - width / 2, y, x - top / 2, roof, x + top / 2, roof, x + width / 2, y);
}

export const spire = (x: number, y: number, width: number, height: number) =>
  polygon(x - width / 2, y, x, y - height, x + width / 2, y);

/** A door or window with a round top. */
export const archway = (x: number, y: number, width: number, height: number) =>
  block(x, y, width, height - width / 2 + 0.3) + dome(x, y - height + width / 2, width / 2);

/** A pointed leaf from its stalk to its tip, bowed upwards. */
export function blade(x: number, y: number, tipX: number, tipY: number, width: number): string {
  const length = Math.hypot(tipX - x, tipY - y);
  const [nx, ny] = [((tipY - y) / length) * width, ((x - tipX) / length) * width];
  const [outer, inner] = tipX >= x ? [1.5, -0.1] : [0.1, -1.5];
  const bow = (by: number) => pair((x + tipX) / 2 + nx * by, (y + tipY) / 2 + ny * by);
  return `M${pair(x, y)}Q${bow(outer)} ${pair(tipX, tipY)}Q${bow(inner)} ${pair(x, y)}Z`;
}

export function sparkle(x: number, y: number, radius: number): string {
  const middle = pair(x, y);
  const tips = [pair(x + radius, y), pair(x, y + radius), pair(x - radius, y), pair(x, y - radius)];
  return `M${tips[3]}${tips.map((tip) => `Q${middle} ${tip}`).join("")}Z`;
}

/** The same outline at each of several positions. */
export const each = (values: readonly number[], draw: (value: number, index: number) => string) =>
  values.map(draw).join("");

export const repeated = (count: number, draw: (index: number) => string) =>
  Array.from({ length: Math.ceil(count) }, (_, index) => draw(index)).join("");

/** The land under a soft line through the points, down to `floor`. */
export function slope(points: readonly Point[], floor: number): string {
  const curve = points.map(({ x, y }, index) => {
    const from = points[index - 1];
    if (!from) return `M${pair(x, floor)}L${pair(x, y)}`;
    const middle = (from.x + x) / 2;
    return `C${pair(middle, from.y)} ${pair(middle, y)} ${pair(x, y)}`;
  });
  return `${curve.join("")}L${pair(points.at(-1)?.x ?? 0, floor)}Z`;
}

const POINT = /(-?[\d.]+) (-?[\d.]+)/g;

export function shifted(outline: string, x: number, y: number, size = 1, turn = 0): string {
  const [cos, sin] = [Math.cos(turn) * size, Math.sin(turn) * size];
  return outline.replace(POINT, (_, px: string, py: string) =>
    pair(x + +px * cos - +py * sin, y + +px * sin + +py * cos),
  );
}
