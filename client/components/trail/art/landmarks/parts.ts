/** Pieces that several landmarks share. A landmark fits 150 by 160 units. */
import { INK, shaded } from "../colour";
import {
  bright,
  coat,
  glow,
  groundShadow,
  panes,
  shadeOver,
  stroke,
  type Drawing,
} from "../drawing";
import { archway, block, discs, each, polygon, repeated, spire } from "../outline";
import { placed } from "../drawing";
import { bush } from "../props/small";

export const footing = (radius: number): Drawing => [
  groundShadow(radius),
  glow(0, -22, radius * 1.7),
];

export const pennant = (x: number, y: number, colour: string): Drawing => [
  stroke(INK.slate, 1.5, `M${x} ${y}L${x} ${y - 17}`),
  coat(colour, polygon(x, y - 17, x + 14, y - 13, x, y - 8)),
];

/** A string of little flags that sags between two points, and lights up after dark. */
export function bunting(x: number, y: number, toX: number, toY: number): Drawing {
  const flag = (at: number) => {
    const t = (at + 1) / 7;
    return spire(x + (toX - x) * t, y + (toY - y) * t + 28 * t * (1 - t), 6, -8);
  };
  return [
    stroke(INK.slate, 1, `M${x} ${y}Q${(x + toX) / 2} ${(y + toY) / 2 + 14} ${toX} ${toY}`),
    coat(INK.red, each([0, 2, 4], flag), { night: "#ff9d8a" }),
    bright(INK.gold, each([1, 3, 5], flag)),
  ];
}

export const chimneySmoke = (x: number, y: number) =>
  coat(INK.white, discs(x, y, 3.5, x + 5, y - 9, 5, x + 14, y - 18, 6.5), { opacity: 0.7 });

export const hedges = (x: number, leaf: string = INK.leaf): Drawing =>
  placed(bush(leaf), -x, 3, 0.9).map((part, depth) => ({
    ...part,
    outline: part.outline + (placed(bush(leaf), x, 4, 0.75)[depth]?.outline ?? ""),
  }));

/** A house seen from its gable end, with a door and three windows. */
export function gabledHouse(wall: string, roof: string, width: number, height: number): Drawing {
  const half = width / 2;
  const peak = -height - half * 0.85;
  return [
    coat(wall, polygon(-half, 0, -half, -height, 0, peak, half, -height, half, 0)),
    stroke(
      shaded(wall, 0.12),
      1,
      repeated(height / 8, (n) => `M${1 - half} ${-6 - n * 8}L${half - 1} ${-6 - n * 8}`),
    ),
    shadeOver(
      polygon(
        -half,
        -height,
        0,
        peak,
        half,
        -height,
        half,
        0,
        half - 8,
        0,
        half - 8,
        6 - height,
        0,
        peak + 11,
        -half,
        10 - height,
      ),
    ),
    stroke(roof, 8, `M${-half - 5} ${3 - height}L0 ${peak - 2}L${half + 5} ${3 - height}`),
    coat(
      INK.cream,
      each([-1, 1], (side) => block(side * half * 0.6, -12, 15, 17)) + discs(0, -height - 5, 8),
    ),
    panes(
      each([-1, 1], (side) => block(side * half * 0.6, -14, 11, 13)) +
        discs(0, -height - 5, 5.5) +
        archway(0, 0, 15, 27),
    ),
  ];
}

export const campfire = (x: number, y: number): Drawing => [
  glow(x, y - 10, 52, "#ffab52"),
  stroke(INK.bark, 4, `M${x - 9} ${y}L${x + 9} ${y - 4}M${x - 9} ${y - 4}L${x + 9} ${y}`),
  ...placed(
    [
      bright("#ff8a3d", "M0 -25Q4 -17 8 -11Q10 -2 0 -2Q-10 -2 -7 -15L-4 -12Q-4 -19 0 -25Z"),
      bright(INK.lamplight, "M0 -14Q8 -3 0 -2Q-7 -3 0 -14Z"),
    ],
    x,
    y,
  ),
];
