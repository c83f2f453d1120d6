/** From the highlands, the deep woods and the heath. */
import { around, both, symmetric, turned } from "@/components/companions/art/shapes";
import { shaded, sunlit } from "@/components/trail/art/colour";
import { coat, stroke } from "@/components/trail/art/drawing";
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
import { gleam, inColours, PAINT, spiral } from "./paints";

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
  white,
  wood,
} = PAINT;

export const compass = inColours([gold, "#aab6cf", "#e59866", mint], (colour) => [
  stroke(shaded(colour, 0.16), 2.6, disc(0, -22, 5)),
  coat(colour, disc(0, 5, 23)),
  coat(cream, disc(0, 5, 17.6)),
  stroke(slate, 1.4, shifted(around(8, "M0 -15L0 -12.6"), 0, 5)),
  coat(red, polygon(8, -7, 3.6, 7.4, -3.6, 2.6)),
  coat(slate, polygon(-8, 17, 3.6, 7.4, -3.6, 2.6)),
  coat(white, disc(0, 5, 1.8)),
]);

export const feather = inColours([blue, "#d98a52", mint, pink], (colour) =>
  turned(
    [
      coat(
        colour,
        "M0 -33C9 -26 12 -17 12 -8L7 -3L12 -3C12 8 7 16 0 19C-6 17 -10 11 -11 5L-6 5L-12 0C-13 -14 -9 -25 0 -33Z",
      ),
      stroke(sunlit(colour, 0.65), 2.6, both("M0 -14L6.6 -20M0 -5L8.6 -12M0 11L7 5")),
      stroke(shaded(colour, 0.4), 1.8, "M0 -24L0 31"),
    ],
    [0, 1, 0.55],
  ),
);

export const mountainFlower = inColours([white, "#8f9cf5", "#f9b4d0", "#ffe07a"], (colour) => [
  stroke(leaf, 2.6, "M0 0Q-3 16 1 27"),
  coat(leaf, blade(0, 26, -19, 14, 7) + blade(0, 26, 19, 16, 7)),
  coat(shaded(colour, 0.16), shifted(around(6, "M0 0Q-10 -11 0 -21Q10 -11 0 0Z"), 0, -7, 1, 0.52)),
  coat(colour, shifted(around(6, "M0 0Q-9 -11 0 -21Q9 -11 0 0Z"), 0, -7)),
  coat(orange, shifted(around(5, disc(0, -3.4, 2.3)), 0, -7)),
  coat(gold, disc(0, -7, 2.6)),
]);

export const rucksack = inColours([red, teal, gold, blue], (colour) => [
  stroke(bark, 2.6, "M-6 -20C-6 -29 6 -29 6 -20"),
  coat(shaded(colour, 0.2), both("M16 4L22 4Q26 4 26 9L26 20Q26 24 21 24L16 24Z")),
  coat(colour, symmetric("M0 -21C14 -21 19 -14 19 -3L19 21Q19 27 13 27L0 27")),
  coat(shaded(colour, 0.2), symmetric("M0 -21C14 -21 19 -14 19 -6Q18 1 10 1L0 1")),
  coat(sunlit(colour, 0.45), symmetric("M0 10L12 10L12 19Q12 23 8 23L0 23")),
  stroke(bark, 3, both("M8 -8L8 4")),
  stroke(cream, 1.6, `M-7 14.6L7 14.6${both("M6 0L10 0")}`),
]);

export const acorn = inColours(["#dba25c", "#a9c95f", "#c97b4a", gold], (colour) =>
  turned(
    [
      stroke(bark, 3.6, "M0 -18Q0 -24 4 -26"),
      coat(colour, symmetric("M0 -6L16 -6C19 12 10 22 3 24L0 28")),
      coat(bark, symmetric("M0 -20C13 -20 21 -12 21 -4Q21 0 16 0L0 1")),
      stroke(
        wood,
        1.4,
        each([-12, -4, 4, 12], (x) => `M${x - 3} -6Q${x} -2 ${x + 3} -6`) +
          each([-8, 0, 8], (x) => `M${x - 3} -13Q${x} -9 ${x + 3} -13`),
      ),
      gleam("M-11 5Q-10 13 -6 17"),
    ],
    [0, 0, 0.2],
  ),
);

export const toadstool = inColours([red, orange, violet, mint], (colour) => [
  coat(sand, oval(0, 2, 22, 5)),
  coat(cream, symmetric("M0 0L7 0Q7 10 11 20Q12 27 0 27")),
  coat(colour, symmetric("M0 -25C15 -25 25 -12 27 -2Q27 3 18 2L0 1")),
  coat(white, discs(-14, -8, 4, -3, -17, 3.6, 12, -11, 4.6, 0, -5, 2.4, 21, -3, 1.8)),
  coat(green, both(polygon(7, 27, 10, 18, 13, 24, 18, 16, 18, 27))),
]);

export const pineCone = inColours([wood, "#cf9a5a", "#9a6a58", "#8fae62"], (colour) => {
  const row = (y: number, xs: number[]) =>
    each(xs, (x) => shifted("M-4.8 -3Q0 -5 4.8 -3Q5 3 0 5Q-5 3 -4.8 -3Z", x, y));
  return [
    stroke(
      leaf,
      1.8,
      "M4 -24L26 -19M10 -23L15 -28M15 -21.6L21 -26.6M20 -20.4L26 -24M14 -22L18 -15M20 -20.4L23 -14",
    ),
    stroke(bark, 3, "M0 -19Q0 -24 6 -24"),
    coat(shaded(colour, 0.4), symmetric("M0 -21C13 -21 20 -10 19 0C18 14 8 26 0 27")),
    coat(colour, row(-7, [-15, -5, 5, 15]) + row(8.6, [-12, -4, 4, 12]) + row(23, [0])),
    coat(
      sunlit(colour, 0.25),
      row(-15, [-10, 0, 10]) + row(1, [-10.6, 0, 10.6]) + row(16.4, [-6, 6]),
    ),
  ];
});

export const campLantern = inColours([teal, red, blue, slate], (colour) => [
  stroke(slate, 1.8, "M-11 -12C-15 -32 15 -32 11 -12"),
  coat(lamplight, symmetric("M0 -10L9 -10C17 0 17 10 10 20L0 20")),
  coat(orange, "M0 -3C9 7 7 16 0 16C-7 16 -9 7 0 -3Z"),
  coat(cream, "M0 6Q6 15 0 15Q-6 15 0 6Z"),
  coat(colour, dome(0, -9, 14, 9) + block(0, -16, 8, 5) + block(0, 27, 32, 8, 24)),
  stroke(gold, 2, both("M20 -4L25 -7M21 5L27 5M20 14L25 17")),
]);

export const kite = inColours([red, violet, teal, blue], (colour) => [
  stroke(stone, 1.6, "M-5 11C-4 26 -14 14 -17 20Q-20 27 -27 25"),
  coat(colour, polygon(18, -28, 25, -3, -5, 11, -8, -22)),
  coat(gold, polygon(18, -28, 25, -3, 9, -12.4) + polygon(-5, 11, -8, -22, 9, -12.4)),
  stroke(cream, 1.2, "M17.4 -27L-4.6 10M-7 -21.4L24 -3.6"),
  coat(
    colour,
    each([-8, -20], (x, n) => shifted(both(polygon(0, 0, 5, -3, 5, 3)), x, 19 + n * 4.4, 1, 1.1)),
  ),
]);

export const thistle = inColours([violet, "#e07fd0", "#7c8cf0", pink], (colour) => [
  stroke(leaf, 3, "M0 8L0 27"),
  coat(
    leaf,
    both(polygon(0, 27, 6, 16, 9, 19, 14, 10, 16, 14, 25, 8, 22, 18, 18, 18, 16, 24, 11, 23)),
  ),
  coat(colour, symmetric("M0 -28L3 -22L8 -27L9 -20L16 -23L14 -17L19 -17L7 -4L0 -4")),
  stroke(sunlit(colour, 0.5), 1.3, `M0 -9L0 -20${both("M3 -9L7 -18")}`),
  coat(green, symmetric("M0 -7L7 -7C16 2 11 13 0 13")),
  stroke(shaded(green, 0.25), 1.1, both("M-6 -4L8 8M1 -5L10 3M-9 2L1 11")),
]);

export const wool = inColours([pink, blue, gold, mint], (colour) => [
  stroke(wood, 2.2, "M-12 -6L-21 -24M4 -8L15 -25"),
  coat(bark, discs(-21, -24, 3, 15, -25, 3)),
  stroke(colour, 2.2, "M2 25Q16 29 21 23Q25 18 28 24"),
  coat(colour, disc(-3, 6, 21)),
  stroke(
    shaded(colour, 0.25),
    1.4,
    "M-19 -6Q2 -1 11 20M-13 -11Q7 -6 15 14M-4 -14Q12 -8 17 5M-10 -2Q-20 5 -21 14M-4 1Q-14 9 -16 21M1 6Q-8 14 -9 25M6 12Q-1 18 -1 26",
  ),
]);

export const snail = inColours([orange, violet, pink, blue], (colour) => [
  stroke(shaded(sand, 0.12), 2, "M17 -2L14 -12M23 -2L26 -12"),
  coat(
    sand,
    `M-28 26Q-18 17 10 16L12 4C12 -7 28 -7 28 4C28 20 24 27 12 27Z${discs(14, -13, 2.4, 26, -13, 2.4)}`,
  ),
  coat(colour, disc(-6, 3, 19)),
  stroke(shaded(colour, 0.3), 1.8, spiral(-6, 3, 18, 2.25)),
  coat(dark, discs(17.6, 3, 1.5, 24, 3, 1.5)),
  stroke(dark, 1.2, "M18.4 7.6Q21 10 23.4 7.6"),
]);
