/** From the jungle, the canyon and the savanna. */
import { around, both, symmetric, turned } from "@/components/companions/art/shapes";
import { shaded, sunlit } from "@/components/trail/art/colour";
import { coat, stroke } from "@/components/trail/art/drawing";
import {
  archway,
  blade,
  block,
  disc,
  discs,
  dome,
  each,
  oval,
  pair,
  polygon,
  repeated,
  shifted,
  sparkle,
} from "@/components/trail/art/outline";
import { inColours, PAINT, spiral } from "./paints";

const {
  bark,
  blue,
  cream,
  dark,
  gold,
  green,
  lamplight,
  leaf,
  mint,
  orange,
  pink,
  red,
  sand,
  slate,
  stone,
  teal,
  violet,
  water,
  white,
  wood,
} = PAINT;

export const toucan = inColours([orange, green, pink, water], (colour) => [
  stroke(wood, 3.4, "M-24 21L14 21"),
  coat(
    slate,
    "M-8 -24C3 -24 6 -14 5 -2C5 10 0 17 -9 18L-14 28L-22 26L-19 10C-24 -6 -22 -24 -8 -24Z",
  ),
  coat(cream, "M-6 -20C2 -21 5 -12 4.6 -2C2 5 -9 2 -11 -9Q-13 -19 -6 -20Z"),
  coat(
    colour,
    `M1 -22C14 -27 28 -19 28 -6Q16 -11 3 -9Z${oval(-7, 19.6, 2.4, 3)}${oval(-1, 19.6, 2.4, 3)}`,
  ),
  coat(red, "M21 -19.4Q28 -14.4 28 -6Q24 -7.8 20 -8.4Z"),
  coat(dark, `${disc(-4.6, -14, 2.2)}M-17 -5Q-5 2 -16 14Q-21 4 -17 -5Z`),
]);

export const pineapple = inColours([gold, orange, "#f7a3a3", "#d5dc5f"], (colour) => [
  coat(leaf, symmetric("M0 -29L4 -19L11 -25L9 -15L18 -17L9 -5L0 -5")),
  coat(colour, symmetric("M0 -9C12 -9 16 0 16 10C16 22 10 28 0 28")),
  stroke(shaded(colour, 0.24), 1.3, both("M-8 -6L15 16M2 -8L15 5M-14 1L10 24M-15 13L-1 27")),
]);

export const hibiscus = inColours(["#ff6f91", orange, violet, gold], (colour) => [
  coat(leaf, blade(0, 6, -28, 25, 13) + blade(0, 8, 28, 24, 12)),
  coat(colour, around(5, "M0 0C-20 -13 -11 -27 -2 -24C10 -29 19 -12 0 0Z")),
  coat(shaded(colour, 0.3), around(5, "M0 1Q-6 -6 0 -14Q6 -6 0 1Z")),
  stroke(cream, 2.2, "M0 0Q6 -4 10 -12"),
  coat(lamplight, discs(10, -15, 2, 14, -12, 1.8, 7, -13, 1.6)),
]);

export const chameleon = inColours([green, mint, orange, violet], (colour) => [
  stroke(wood, 3.4, "M-12 12L27 9"),
  stroke(
    shaded(colour, 0.12),
    4.6,
    "M-16 -4C-29 6 -26 25 -15 25C-6 25 -7 15 -14 17M-6 0L-8 6L-4 10M9 0L7 5L11 9",
  ),
  coat(colour, "M-20 0C-20 -20 -2 -24 8 -16L10 -23C22 -21 28 -12 28 -6Q22 1 11 0Q-4 7 -20 0Z"),
  stroke(sunlit(colour, 0.55), 2.6, "M-12 -12Q-9 -7 -11 -2M-5 -16Q-1 -9 -4 -1M2 -14Q5 -9 3 -3"),
  coat(white, disc(17, -11.6, 4.6)),
  coat(dark, disc(18, -11.6, 2.3)),
  stroke(dark, 1.2, "M17 -4.4Q21 -2.4 26 -5.6"),
]);

export const gem = inColours([water, "#f5739a", "#5fd39a", "#b196f5"], (colour) => [
  coat(colour, polygon(-14, -17, 14, -17, 26, -3, 0, 27, -26, -3)),
  coat(
    sunlit(colour, 0.55),
    polygon(-14, -17, -10, -3, -26, -3) + polygon(0, -17, 10, -3, -10, -3),
  ),
  coat(shaded(colour, 0.22), polygon(10, -3, 26, -3, 0, 27) + polygon(0, -17, 14, -17, 10, -3)),
  coat(sunlit(colour, 0.25), polygon(-10, -3, 10, -3, 0, 27)),
  coat(gold, sparkle(22, -22, 6) + sparkle(-21, 16, 4.6)),
]);

export const cactusFlower = inColours([pink, gold, red, violet], (colour) => [
  stroke(shaded(leaf, 0.1), 8, "M-4 3Q-17 4 -17 -8M4 -1Q17 0 17 -12"),
  coat(leaf, archway(0, 12, 18, 32)),
  stroke(sunlit(leaf, 0.5), 1.2, "M-3.4 -12L-3.4 8M3.4 -12L3.4 8"),
  coat(colour, shifted(around(5, disc(0, -4.4, 3.4)), 1, -20.6)),
  coat(cream, disc(1, -20.6, 2.2)),
  coat("#cf7550", block(0, 28, 19, 13, 25)),
  coat("#e8926a", block(0, 17, 29, 7)),
]);

export const fossil = inColours([sand, stone, "#e8a888", "#b9c9a8"], (colour) => [
  coat(shaded(colour, 0.2), "M-27 4L-19 -18L2 -25L22 -17L28 6L19 25L-16 27Z"),
  coat(sunlit(colour, 0.3), `${spiral(0, -1, 23, 2.25)}Z`),
  stroke(
    shaded(colour, 0.2),
    1.2,
    shifted(
      repeated(11, (n) =>
        shifted(`M${pair(0, 7 + n * 0.1)}L${pair(0, 12 + n * 0.9)}`, 0, 0, 1, 0.8 + n * 0.5),
      ),
      0,
      -1,
    ),
  ),
  stroke(shaded(colour, 0.45), 1.6, `${spiral(0, -1, 23, 2.25)}L0 10`),
]);

export const oldKey = inColours([gold, "#aab6cf", "#e59866", mint], (colour) =>
  turned(
    [
      coat(
        shaded(colour, 0.12),
        polygon(0, 16, 13, 16, 13, 21, 9, 21, 9, 24, 13, 24, 13, 29, 0, 29),
      ),
      coat(
        colour,
        discs(0, -24, 8.6, -8, -14, 8.6, 8, -14, 8.6, 0, 30, 3.2) +
          block(0, 30, 6.4, 44) +
          oval(0, 0, 6.4, 2.6),
      ),
      coat(shaded(colour, 0.4), discs(0, -24.6, 3.4, -8.6, -13.6, 3.4, 8.6, -13.6, 3.4)),
      coat(red, disc(0, -17, 2.6)),
    ],
    [0, 0, -0.65],
  ),
);

export const drum = inColours([red, teal, blue, violet], (colour) => [
  coat(wood, symmetric("M0 -20L21 -20C21 -4 14 4 8 8Q9 18 15 25Q8 28 0 28")),
  coat(
    colour,
    symmetric("M0 -20L21 -20Q21 -10 16.6 -3Q8 1 0 1") + symmetric("M0 17L10 16L12.6 21.4L0 23"),
  ),
  stroke(gold, 1.8, "M-18 -14L-13 -4L-7 -12L0 -2L7 -12L13 -4L18 -14M-7.6 8.6Q0 11 7.6 8.6"),
  coat(cream, oval(0, -20, 21.6, 6.6)),
]);

export const toyGiraffe = inColours([gold, "#f9b4c8", "#9fd8ee", "#b5dd8f"], (colour) => [
  stroke(bark, 2, "M6 -22L5 -27M11 -22L11 -27M-17 5Q-22 7 -22 13"),
  coat(
    colour,
    "M-18 23L-18 8Q-18 0 -8 0L0 -1L4 -17L-2 -22L5 -22Q12 -26 17 -20L23 -16Q25 -9 18 -9L13 -10L12 23L6 23L4 14L-10 14L-12 23Z",
  ),
  coat("#c97b4a", discs(-11, 6, 3, -2, 8, 2.6, 7, 5, 2.8, 7, -3, 2.2, 8, -9.4, 1.7)),
  coat(dark, disc(13, -17.6, 1.5)),
  coat(red, discs(-15, 23, 5, 9, 23, 5)),
  coat(cream, discs(-15, 23, 1.7, 9, 23, 1.7)),
]);

export const sunHat = inColours([red, teal, violet, blue], (colour) =>
  turned(
    [
      coat(sand, oval(0, 7, 29, 12)),
      coat(sunlit(sand, 0.35), "M-15 5C-17 -23 17 -23 15 5Q0 12 -15 5Z"),
      coat(colour, "M-15 -2Q0 4 15 -2L15.4 5Q0 12 -15.4 5ZM10 5L22 17L16 17L14 22Z"),
      coat(white, shifted(around(6, disc(0, -4, 2.4)), 10, 3)),
      coat(gold, disc(10, 3, 2.4)),
    ],
    [0, 6, -0.16],
  ),
);

export const watermelon = inColours(["#f7707c", gold, "#ff9a6b", pink], (colour) => {
  const slice = (radius: number) => shifted(dome(0, 0, radius), 0, 0, 1, Math.PI);
  const pip = (turn: number) => shifted("M0 10Q3.4 16 0 16.4Q-3.4 16 0 10Z", 0, 0, 1, turn);
  return turned(
    [
      coat(leaf, slice(29)),
      coat("#e6f7c4", slice(25.4)),
      coat(colour, slice(22.6)),
      coat(dark, each([-1.1, -0.55, 0, 0.55, 1.1], pip)),
    ],
    [0, -2, -0.3],
  );
});
