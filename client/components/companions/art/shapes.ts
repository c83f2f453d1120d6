/** Outline helpers for things with two like sides, or with parts that swing. */
import type { Drawing } from "@/components/trail/art/drawing";
import { pair, repeated, shifted } from "@/components/trail/art/outline";

const POINTS_AFTER: Record<string, number> = { M: 1, L: 1, Q: 2, C: 3 };

/** The outline's reflection, traced backwards so that it still winds the same way. */
export function mirrored(outline: string): string {
  return outline.replace(/M[^M]+/g, (shape) => {
    const points = [...shape.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)]
      .map(([, x, y]) => pair(-Number(x), Number(y)))
      .reverse();
    const commands = ["M", ...(shape.match(/[LQC]/g) ?? []).reverse()];
    const traced = commands.map((name) => name + points.splice(0, POINTS_AFTER[name]).join(" "));
    return traced.join("") + (shape.endsWith("Z") ? "Z" : "");
  });
}

/** A right ear, eye or wing together with the left one. */
export const both = (outline: string) => outline + mirrored(outline);

/** A whole shape from its right half, which runs from top to bottom and ends on the middle line. */
export const symmetric = (half: string) => `${half}${mirrored(half).replace(/^M[^LQC]+/, "")}Z`;

/** Copies of an outline turned evenly about the origin, as petals are. */
export const around = (count: number, outline: string) =>
  repeated(count, (n) => shifted(outline, 0, 0, 1, (n * 2 * Math.PI) / count));

/** Where a part's origin goes, and how far it turns clockwise there, in radians. */
export type Joint = readonly [x: number, y: number, turn: number];

export const turned = (drawing: Drawing, [x, y, turn]: Joint): Drawing =>
  drawing.map((part) => ({ ...part, outline: shifted(part.outline, x, y, 1, turn) }));

export const flipped = (drawing: Drawing): Drawing =>
  drawing.map((part) => ({ ...part, outline: mirrored(part.outline) }));
