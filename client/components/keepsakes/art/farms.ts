/** From the farmland, the orchard and the village. */
import { around, both, symmetric, turned } from "@/components/companions/art/shapes";
import { shaded } from "@/components/trail/art/colour";
import { coat, shadeOver, stroke } from "@/components/trail/art/drawing";
import {
  blade,
  block,
  disc,
  discs,
  dome,
  each,
  oval,
  polygon,
  shifted,
} from "@/components/trail/art/outline";
import { gleam, inColours, PAINT } from "./paints";

const {
  bark,
  blue,
  cream,
  dark,
  glass,
  gold,
  green,
  leaf,
  mint,
  orange,
  pink,
  red,
  sand,
  slate,
  teal,
  violet,
  water,
  white,
  wood,
} = PAINT;

export const chick = inColours([cream, "#b8e6ea", "#f9c4d4", "#d5c6f7"], (colour) => [
  coat(
    "#ffd84d",
    disc(0, -6, 17) +
      both(blade(12, 4, 27, -6, 8)) +
      blade(0, -20, 6, -29, 4) +
      blade(0, -20, -5, -28, 4),
  ),
  coat(colour, "M-21 3L-14 10L-7 4L0 11L7 4L14 10L21 3C23 36 -23 36 -21 3Z"),
  coat(dark, both(oval(6.6, -9, 1.9, 2.4))),
  coat(orange, polygon(-4, -4, 0, -7, 4, -4, 0, 0)),
  coat(shaded(colour, 0.16), discs(-10, 18, 2, 3, 22, 1.6, 12, 16, 2.2)),
]);

export const sunflower = inColours([gold, orange, "#ffe680", "#e9795f"], (colour) => {
  const petals = around(10, "M0 -6Q-8 -14 0 -22Q8 -14 0 -6Z");
  return [
    stroke(leaf, 3.4, "M0 6L0 27"),
    coat(leaf, both(blade(0, 27, 21, 16, 8))),
    coat(shaded(colour, 0.14), shifted(petals, 0, -7, 1, 0.31)),
    coat(colour, shifted(petals, 0, -7)),
    coat(bark, disc(0, -7, 10)),
    coat(sand, shifted(around(7, disc(0, -5.6, 1.1)) + disc(0, 0, 1.1), 0, -7)),
  ];
});

export const tractor = inColours([red, leaf, blue, orange], (colour) => [
  stroke(slate, 3, "M16 -2L16 -13L19 -16"),
  coat(colour, "M-22 -19L2 -19L6 -3L23 -2Q27 -1 27 4L27 16L-22 16Z"),
  coat(glass, polygon(-17, -15, -1, -15, 2, -3, -17, -3)),
  coat(cream, block(-10, -18, 30, 5, 26) + block(25, 6, 4, 5)),
  coat(dark, discs(-13, 13, 14.6, 18, 19, 8.6)),
  coat(gold, discs(-13, 13, 7.6, 18, 19, 4.2)),
  coat(dark, discs(-13, 13, 2.2, 18, 19, 1.4)),
]);

export const carrot = inColours([orange, "#a66bc9", gold, red], (colour) =>
  turned(
    [
      coat(
        green,
        each([-0.6, 0, 0.6], (turn) =>
          shifted("M0 0C-10 -12 -4 -20 0 -20C4 -20 10 -12 0 0Z", 0, -12, 1, turn),
        ),
      ),
      coat(colour, symmetric("M0 -14C8 -14 12 -10 11 -3C10 10 4 32 0 32")),
      stroke(shaded(colour, 0.25), 1.4, "M-10 -2L-3 -1M9 5L2 6M-6.4 13L-1 13.6M4.6 21L1 21.4"),
    ],
    [0, 1, 0.55],
  ),
);

export const apple = inColours([red, "#9ccf55", gold, "#f58f9f"], (colour) => [
  stroke(bark, 3, "M0 -10Q0 -20 -4 -25"),
  coat(leaf, blade(0, -17, 19, -26, 9)),
  coat(colour, symmetric("M0 -11C12 -19 25 -11 24 4C23 18 13 31 0 25")),
  shadeOver("M20 -8C30 6 18 33 0 25C14 24 23 8 20 -8Z"),
  gleam("M-17 4Q-18 -5 -11 -8"),
]);

export const cherries = inColours(["#e5485f", "#a8406f", "#f9a857", "#f7808f"], (colour) => [
  stroke("#4d8a55", 2.2, "M-13 4Q-9 -14 3 -23Q12 -10 13 6"),
  coat(leaf, blade(3, -22, 26, -18, 10)),
  coat(shaded(colour, 0.12), disc(13.6, 15, 12.6)),
  coat(colour, disc(-13, 12, 13)),
  gleam("M-21 11Q-20 6 -16 4.6M6.6 14Q7 10 10.6 8.4"),
]);

export const bee = inColours([gold, "#ffb04d", "#ffe680", "#f5c98f"], (colour) => [
  coat(glass, "M-2 -6C-24 -14 -14 -32 -4 -22Q0 -17 0 -10C2 -32 24 -24 4 -6Z"),
  stroke(slate, 1.5, "M17 -5Q18 -13 23 -15M21 -2Q24 -8 28 -8"),
  coat(colour, oval(2, 8, 24, 17)),
  coat(
    dark,
    "M-21 4L-28 9L-21 12ZM-14 -4.6L-8 -7.4Q-13 8 -8 23.4L-14 20.6Q-18 8 -14 -4.6ZM-1 -8.8L6 -8.8Q1 8 6 24.8L-1 24.8Q-6 8 -1 -8.8Z" +
      oval(17, 5, 2, 2.6),
  ),
  stroke(dark, 1.4, "M15 12.6Q19 16 22.6 11.6"),
]);

export const jam = inColours(["#e5485f", "#8a5fc9", orange, "#9ccf55"], (colour) => [
  coat(glass, symmetric("M0 -16L14 -16Q20 -10 20 -4L20 20Q20 28 12 28L0 28")),
  coat(colour, symmetric("M0 -6L17.4 -6L17.4 19Q17.4 25.4 11 25.4L0 25.4")),
  coat(
    cream,
    oval(0, 10, 11.6, 9) + symmetric("M0 -26L14 -26Q17 -25 16 -18L23 -10Q17 -6 12 -11Q6 -5 0 -10"),
  ),
  coat(
    colour,
    `M0 15.6C-11 9 -4 2 0 7C4 2 11 9 0 15.6Z${discs(-9, -22, 1.5, 0, -22, 1.5, 9, -22, 1.5)}`,
  ),
  stroke(shaded(colour, 0.2), 2, "M-16 -17.4L16 -17.4"),
]);

export const bell = inColours([red, blue, leaf, violet], (colour) =>
  turned(
    [
      coat(bark, disc(0, 22, 5.4)),
      coat(gold, symmetric("M0 -18C12 -18 15 -8 15 2Q16 10 22 15Q24 20 18 20L0 20")),
      stroke(shaded(gold, 0.22), 1.8, "M-17 12Q0 9 17 12"),
      coat(colour, both("M0 -20C8 -32 20 -28 16 -19Q12 -13 0 -20Z")),
      coat(shaded(colour, 0.2), disc(0, -20, 3.8)),
      gleam("M-10 3Q-10 -6 -7 -10"),
    ],
    [0, 1, 0.16],
  ),
);

export const cupcake = inColours([pink, "#9be0c0", "#c3aef5", "#b07a5f"], (colour) => [
  coat(water, block(0, 28, 26, 22, 38)),
  stroke(white, 1.6, `M0 10L0 26${both("M7 10L5 26M14 10L10 26")}`, { opacity: 0.7 }),
  coat(colour, oval(0, 3, 23, 7.6) + oval(0, -6, 17, 7.6) + oval(0, -13, 10, 6)),
  stroke(shaded(colour, 0.16), 1.4, "M-15 -2Q-2 3 10 0M-9 -10Q0 -6 6 -8.4"),
  coat(cream, discs(-15, 4, 1.3, -4, 6, 1.3, 9, 5, 1.3, 17, 2, 1.3, 11, -6, 1.3, -6, -4, 1.3)),
  coat(red, disc(0, -22, 5)),
]);

export const pinwheel = inColours([red, blue, violet, teal], (colour) => [
  stroke(wood, 3, "M0 -4L0 27"),
  coat(gold, shifted(around(4, polygon(0, 0, 0, -23, -11, -11)), 0, -6, 1, 0.4)),
  coat(colour, shifted(around(4, "M0 0L0 -23C12 -19 12 -6 0 0Z"), 0, -6, 1, 0.4)),
  coat(cream, disc(0, -6, 3.2)),
]);

export const teapot = inColours([blue, pink, mint, gold], (colour) => [
  stroke(shaded(colour, 0.14), 4, "M-15 -2C-31 -6 -30 19 -14 17"),
  coat(
    shaded(colour, 0.14),
    `M14 6Q20 5 20 -3Q22 -9 29 -7C24 -2 28 16 14 20Z${block(-1, 27, 22, 5)}${dome(-1, -9, 11, 8)}${disc(-1, -19, 3.6)}`,
  ),
  coat(colour, "M-12 -10L10 -10C23 -2 22 18 10 24L-12 24C-24 18 -25 -2 -12 -10Z"),
  coat(white, shifted(around(6, oval(0, -5.6, 2.6, 3.6)), -1, 7)),
  coat(orange, disc(-1, 7, 2.8)),
]);
