/** From the meadow, the autumn valley and the blossom garden. */
import { around, both, symmetric, turned } from "@/components/companions/art/shapes";
import { shaded, sunlit } from "@/components/trail/art/colour";
import { coat, stroke } from "@/components/trail/art/drawing";
import {
  blade,
  block,
  disc,
  discs,
  each,
  oval,
  shifted,
  sparkle,
  spire,
} from "@/components/trail/art/outline";
import { gleam, inColours, PAINT } from "./paints";

const {
  bark,
  blue,
  cream,
  dark,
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

export const butterfly = inColours([orange, "#6aa7e8", pink, violet], (colour) =>
  turned(
    [
      coat(shaded(colour, 0.14), both("M1 1C24 -3 27 16 17 22C8 26 2 14 1 1Z")),
      coat(colour, both("M1 0C4 -18 22 -27 27 -18C31 -6 19 5 1 3Z")),
      coat(cream, both(discs(18, -11, 4.6, 10, -3.6, 2, 14, 13, 3.4))),
      stroke(slate, 1.4, both("M1 -12Q2 -21 7 -23")),
      coat(slate, oval(0, 4, 3, 13) + disc(0, -10, 4)),
    ],
    [0, 1, -0.16],
  ),
);

export const ladybird = inColours([red, gold, orange, pink], (colour) => [
  stroke(slate, 2, both("M18 -2L25 -6M20 8L27 9M16 18L22 24M4 -19Q5 -26 10 -26")),
  coat(dark, oval(0, -12, 12.6, 10)),
  coat(colour, symmetric("M0 -8L12 -11C28 0 23 27 0 27")),
  coat(dark, both(discs(9, 0, 3.4, 14, 10, 3, 6.6, 18, 3.2)) + spire(0, 27, 2.6, 38)),
  coat(white, both(disc(5, -15, 2.4))),
]);

export const clover = inColours([green, leaf, "#a9c95f", mint], (colour) => {
  const leaves = (size: number) =>
    shifted(around(4, symmetric("M0 -19C5 -27 19 -20 10 -10L0 0")), 0, -4, size, 0.6);
  return [
    stroke(shaded(colour, 0.25), 3, "M0 -2Q0 18 8 27"),
    coat(colour, leaves(1.02)),
    coat(sunlit(colour, 0.35), leaves(0.56)),
    stroke(shaded(colour, 0.25), 1.2, shifted(around(4, "M0 0L10 -10"), 0, -4, 1, 0.6)),
  ];
});

export const nest = inColours(["#9fe0e6", cream, "#f9c4d4", "#cdbcf5"], (colour) => [
  coat(bark, oval(0, 5, 26, 8)),
  coat(shaded(colour, 0.1), oval(0, -7, 8.6, 12)),
  coat(colour, both(shifted(oval(0, 0, 8.4, 11.4), 10.6, -1, 1, 0.25))),
  coat(
    shaded(colour, 0.35),
    discs(-13, -5, 1, -8, -1, 1.2, 12, -7, 1.2, 15, -1, 1, 1, -14, 1.1, -2, -10, 0.9),
  ),
  coat(wood, "M-27 4Q0 14 27 4C28 34 -28 34 -27 4Z"),
  stroke(sand, 1.4, "M-28 9Q-12 17 4 14M-2 18Q14 18 28 9M-20 18Q-8 24 6 22M11 22L21 18"),
  coat(green, blade(20, 6, 29, -7, 6)),
]);

export const mapleLeaf = inColours(["#e2603f", orange, gold, "#c9506f"], (colour) =>
  turned(
    [
      coat(
        colour,
        symmetric("M0 -29L5 -19L11 -21L9 -6L16 -13L18 -8L27 -9L23 1L27 4L13 13L15 19L0 16"),
      ),
      stroke(shaded(colour, 0.3), 1.6, `M0 -18L0 28${both("M0 11L17 -2M0 -2L5 -10")}`),
    ],
    [0, 0, 0.22],
  ),
);

export const pumpkin = inColours([orange, "#f3e3c0", "#ec6f45", gold], (colour) => [
  stroke("#4d8a55", 4.6, "M0 -10Q-1 -20 5 -22"),
  coat(green, blade(-1, -13, -19, -19, 8)),
  coat(shaded(colour, 0.16), both(oval(13, 8, 15, 18))),
  coat(shaded(colour, 0.06), both(oval(8, 8, 12.6, 19.4))),
  coat(sunlit(colour, 0.12), oval(0, 8, 9, 20)),
  gleam("M-4 0Q-3.6 -4 -2 -6"),
]);

export const umbrella = inColours([red, teal, violet, blue], (colour) => [
  ...turned(
    [
      stroke(bark, 2.8, "M0 -27L0 21C0 29 -10 29 -10 21"),
      coat(colour, symmetric("M0 -23C16 -23 27 -12 27 2Q18 -4 10 2Q5 -1.6 0 -1.6")),
      coat(cream, symmetric("M0 -23C7 -19 10 -10 10 2Q5 -1.6 0 -1.6")),
    ],
    [0, 0, 0.22],
  ),
  coat(
    water,
    each([-21, 17], (x, n) => shifted("M0 -5Q6 4 0 4Q-6 4 0 -5Z", x, 10 + n * 9)),
  ),
]);

export const rainBoot = inColours([gold, red, mint, blue], (colour) => [
  coat(water, oval(0, 24, 28, 4.6)),
  coat(colour, "M-18 -23L6 -23L5 2C10 8 24 6 24 20L-17 20Z"),
  coat(
    shaded(colour, 0.3),
    `${block(-6, -19, 27, 6)}M-18 19L25 19L24 24L-3 24L-5 22L-7 24L-18 24Z`,
  ),
  coat(white, discs(-11, -11, 2.4, -1, -7, 2.4, -10, 1, 2.4, 0, 8, 2.4, -10, 13, 2.4, 13, 14, 2.4)),
]);

export const blossom = inColours(["#fbaccb", white, "#d9c2fa", "#ffc9a3"], (colour) => {
  const thrice = (outline: string) =>
    shifted(outline, -9, 4, 1.15) +
    shifted(outline, 14, -14, 0.9, 0.5) +
    shifted(outline, 17, 14, 0.65);
  return [
    stroke(bark, 3, "M-26 25Q-6 8 14 -14M-8 10Q6 16 17 14M-4 0Q-10 -12 -14 -20"),
    coat(green, blade(-7, -8, 2, -25, 7) + blade(-18, 20, 1, 26, 6)),
    coat(
      colour,
      thrice(around(5, symmetric("M0 -11.6L2.6 -14C9 -10 7 -3 0 1"))) + oval(-15, -22, 4, 5),
    ),
    stroke("#d9578f", 1, thrice(around(5, "M0 0L0 -6"))),
    coat(gold, thrice(disc(0, 0, 2.6))),
  ];
});

export const fan = inColours([red, teal, violet, blue], (colour) => {
  const spread = (turns: number[], outline: string) =>
    each(turns, (turn) => shifted(outline, 0, 18, 1, turn));
  const fold = "M-2.4 -12L-6.8 -34Q0 -37.6 6.8 -34L2.4 -12Z";
  return [
    stroke(wood, 2, spread([-0.9, -0.45, 0, 0.45, 0.9], "M0 6L0 -14")),
    coat(colour, spread([-0.76, 0, 0.76], fold)),
    coat(sunlit(colour, 0.35), spread([-0.38, 0.38], fold)),
    coat(cream, spread([-0.76, -0.38, 0, 0.38, 0.76], sparkle(0, -28, 3.8))),
    coat(gold, disc(0, 18, 2.4)),
  ];
});

export const paperLantern = inColours([red, pink, mint, orange], (colour) => [
  stroke(gold, 2, "M0 -28L0 -20M0 16L0 28M0 20L-3.6 28M0 20L3.6 28"),
  coat(colour, oval(0, -3, 23, 18)),
  coat(sunlit(colour, 0.3), oval(0, -3, 15, 18)),
  coat(sunlit(colour, 0.6), oval(0, -3, 6, 18)),
  coat(bark, block(0, -18.6, 18, 4.6) + block(0, 17, 18, 4.6)),
]);

export const goldfish = inColours([orange, red, gold, "#6aa7e8"], (colour) => [
  coat(
    sunlit(colour, 0.35),
    "M-8 6C-14 -6 -22 -10 -28 -8Q-27 2 -22 6Q-27 11 -27 21C-20 22 -13 16 -8 6ZM-3 -5Q0 -20 14 -8ZM0 17L11 18Q6 28 -2 26Z",
  ),
  coat(colour, "M-13 6C-4 -14 22 -14 27 6C22 24 -4 25 -13 6Z"),
  stroke(sunlit(colour, 0.6), 1.4, "M0 -1Q-4 2 0 5M0 7Q-4 10 0 13M7 -4Q3 -1 7 2M7 4Q3 7 7 10"),
  coat(white, disc(17, 2, 4.2)),
  coat(dark, disc(17.8, 2, 2.2)),
  stroke(water, 1.5, discs(24, -14, 2.6, 19, -23, 3.8)),
]);
