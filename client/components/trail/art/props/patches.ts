/** Wide, flat things. Each fits 108 by 50 units. */
import { blend, INK, shaded, sunlit } from "../colour";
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
import { archway, block, discs, each, oval, polygon, repeated, shifted, spire } from "../outline";

const SHORE =
  "M-50 -20C-52 -36 -26 -42 -4 -39C16 -44 50 -38 51 -22C53 -8 28 -2 6 -4C-18 0 -48 -5 -50 -20Z";

function pool(bank: string, water: string): Drawing {
  return [
    coat(bank, shifted(SHORE, 0, 2, 1.09)),
    coat(shaded(water, 0.14), SHORE, { night: "#24558f" }),
    coat(water, shifted(SHORE, 0, -2, 0.92), { night: "#3577b4" }),
    stroke(INK.white, 1.5, "M-34 -22L-20 -22M-26 -15L-8 -15M16 -31L30 -31", {
      opacity: 0.7,
      night: "#cfe6ff",
    }),
  ];
}

const reeds = (): Drawing => [
  stroke("#2f8a62", 1.5, "M-42 -28L-44 -44M-38 -30L-37 -48M-34 -31L-31 -42"),
  stroke(INK.bark, 3, "M-44 -42L-44.5 -47M-37 -45L-37 -50"),
];

export const duckPond = (bank: string): Drawing => [
  ...pool(bank, INK.water),
  ...reeds(),
  coat(INK.white, `M6 -22Q16 -20 24 -25Q24 -14 14 -14Q6 -14 6 -22Z${discs(8, -25, 4)}`),
  coat("#f79240", polygon(5, -27, 0, -24.5, 5, -23)),
];

export const lilyPond = (bank: string): Drawing => [
  ...pool(bank, "#62d3d8"),
  coat(INK.leaf, oval(14, -16, 10, 4) + oval(32, -23, 7, 3) + oval(-10, -29, 8, 3)),
  glow(14, -21, 26, "#ffb3d4"),
  bright("#ffb3d4", polygon(9, -16, 6, -23, 11, -21, 14, -27, 17, -21, 22, -23, 19, -16)),
  ...reeds(),
];

export const frozenPond = (): Drawing => [
  ...pool(INK.white, "#b5e4f7"),
  coat(INK.slate, oval(14, -24, 6, 9) + oval(29, -21, 4, 6)),
  coat(INK.white, oval(13, -22, 3.8, 6) + oval(28.4, -19.6, 2.5, 4)),
  coat("#f79240", polygon(10, -31, 5, -29, 10, -28) + polygon(26, -25, 23, -24, 26, -23)),
];

export const cropField = (soil: string, crop: string): Drawing => [
  coat(soil, "M-50 -4L-36 -40Q4 -46 42 -40L52 -4Q0 2 -50 -4Z"),
  ...[shaded(crop, 0.16), crop].map((colour, lit) =>
    stroke(
      colour,
      lit ? 4 : 7,
      repeated(
        6,
        (row) => `M${-40 + row * 16.4 - lit} ${-8 - lit}L${-30 + row * 13 - lit} ${-38 - lit}`,
      ),
    ),
  ),
];

export function cottages(roof: string, otherRoof: string): Drawing {
  return [
    groundShadow(50),
    glow(0, -14, 58),
    coat(INK.cream, block(-24, -2, 42, 24) + block(26, 0, 32, 28) + spire(26, -27.5, 32, 17)),
    shadeOver(block(-8, -2, 10, 24) + block(38, 0, 8, 28), 0.1),
    coat(roof, block(-24, -24, 50, 17, 34) + block(-14, -38, 5, 9)),
    stroke(otherRoof, 5, "M8 -27L26 -46L44 -27"),
    panes(each([-36, -14], (x) => block(x, -11, 7, 8)) + block(33, -11, 7, 9) + discs(26, -31, 3)),
    coat(INK.teal, archway(-25, -2, 8, 15) + archway(20, 0, 9, 17)),
  ];
}

export const rockyOutcrop = (rock: string): Drawing => [
  groundShadow(46),
  coat(rock, polygon(-44, 0, -36, -20, -22, -24, -16, -44, 6, -48, 16, -28, 34, -24, 44, 0)),
  coat(shaded(rock), polygon(6, -48, 16, -28, 34, -24, 44, 0, 8, 0, 2, -26)),
  stroke(sunlit(rock, 0.4), 2, "M-15 -36L-2 -37M-32 -14L-12 -15M-22 -7L-2 -7"),
  coat(blend(rock, INK.cream, 0.2), polygon(16, 2, 21, -8, 31, -9, 36, 2)),
];
