/** The made-up hills of the map look. */
import { between, type Disc, type Point } from "./geometry";
import { seededDice } from "./random";

/** The height of the land at a point: about -1 to 1, and up to 2 more on a peak. */
export type Relief = (x: number, y: number) => number;

/** Rolling land without end, with one peak that has no effect beyond its radius. */
export function reliefOf(seed: string, span: number, peak: Disc): Relief {
  const dice = seededDice(`${seed}/relief`);
  const waves = [1, 1.3, 1.9, 2.9, 4.3, 6.1].map((pitch, n) => {
    const angle = n * 1.1 + dice(0, 0.8);
    const [dx, dy] = [(Math.cos(angle) * pitch) / span, (Math.sin(angle) * pitch) / span];
    return { dx, dy, phase: dice(0, 7), height: 0.5 / pitch ** 1.25 };
  });
  return (x, y) => {
    const rolling = waves.reduce(
      (sum, w) => sum + Math.sin(x * w.dx + y * w.dy + w.phase) * w.height,
      0,
    );
    const near = Math.max(0, 1 - Math.hypot(x - peak.x, (y - peak.y) * 1.3) / peak.radius);
    return between(rolling, 2.2, near ** 1.5);
  };
}

export interface Survey {
  /** The corner of the first cell. */
  origin: Point;
  cell: number;
  columns: number;
  rows: number;
}

/**
 * Marching squares: for each level, the closed lines around all higher land, each running
 * clockwise. The survey's rim counts as low ground, so it should lie outside the picture.
 */
export function contourLines(relief: Relief, survey: Survey, levels: number[]): Point[][][] {
  const { origin, cell, columns, rows } = survey;
  const xOf = (post: number) => origin.x + (post % columns) * cell;
  const yOf = (post: number) => origin.y + Math.floor(post / columns) * cell;
  const heights = Array.from({ length: columns * rows }, (_, post) => {
    const onRim = (post + 1) % columns < 2 || post < columns || post >= columns * (rows - 1);
    return onRim ? -9 : relief(xOf(post), yOf(post));
  });
  const heightOf = (post: number) => heights[post] ?? -9;

  return levels.map((level) => {
    const isHigh = (post: number) => heightOf(post) > level;
    const turned = (way: number) => (Math.abs(way) === 1 ? way * columns : -way / columns);
    const traced = new Set<number>();
    const lines: Point[][] = [];
    for (let start = 0; start < heights.length; start++) {
      if (!isHigh(start) || isHigh(start - 1) || traced.has(start)) continue;
      // Walks between a high post and a low neighbour, `out` away, with the high one on the right.
      const line: Point[] = [];
      let [high, out] = [start, -1];
      do {
        if (out === -1) traced.add(high);
        const low = high + out;
        const share = (heightOf(high) - level) / (heightOf(high) - heightOf(low));
        line.push({
          x: between(xOf(high), xOf(low), share),
          y: between(yOf(high), yOf(low), share),
        });
        const ahead = turned(out);
        if (!isHigh(high + ahead)) out = ahead;
        else if (!isHigh(low + ahead)) high += ahead;
        else [high, out] = [low + ahead, -ahead];
      } while (high !== start || out !== -1);
      lines.push(line);
    }
    return lines;
  });
}
