/** From the coast, the beach and the snowfield. */
import { around, both, symmetric, turned } from "@/components/companions/art/shapes";
import { shaded, sunlit } from "@/components/trail/art/colour";
import { coat, stroke } from "@/components/trail/art/drawing";
import {
  archway,
  block,
  disc,
  discs,
  dome,
  oval,
  polygon,
  shifted,
  sparkle,
} from "@/components/trail/art/outline";
import { gleam, inColours, PAINT } from "./paints";

const {
  bark,
  blue,
  cream,
  dark,
  gold,
  leaf,
  mint,
  orange,
  pink,
  red,
  sand,
  stone,
  teal,
  violet,
  water,
  white,
  wood,
} = PAINT;

export const shell = inColours([pink, "#ffb27a", "#b9a2f0", "#7fd6cf"], (colour) => [
  coat(shaded(colour, 0.16), symmetric("M0 12L10 14L12 24Q12 26 9 26L0 26")),
  coat(colour, symmetric("M0 -24Q6 -24 8 -20Q17 -22 20 -13Q28 -11 26 -2Q30 4 22 10L0 24")),
  coat(sunlit(colour, 0.4), `M0 22L-8 -20Q0 -28 8 -20Z${both("M0 22L20 -13Q28 -11 26 -2Z")}`),
  stroke(shaded(colour, 0.2), 1.3, both("M1 19L8 -19M2.4 19L19.4 -12M4 19.6L25 -1.4")),
]);

export const littleBoat = inColours([red, blue, leaf, violet], (colour) => [
  stroke(bark, 2.2, "M0 -26L0 14"),
  coat(white, "M2.6 -20Q19 -9 22 8L2.6 8Z"),
  coat(gold, "M-2.6 -15L-2.6 8L-20 8Q-14 -6 -2.6 -15ZM1 -28L11 -25L1 -21.6Z"),
  coat(colour, "M-26 12L26 12Q22 25 13 25L-13 25Q-22 25 -26 12ZM2.6 -5L17.2 -5L19.8 0L2.6 0Z"),
  coat(cream, discs(-10, 17, 2, 0, 17, 2, 10, 17, 2)),
  coat(
    water,
    "M-28 24Q-21 19 -14 23Q-7 26 0 22.6Q7 20 14 23Q21 26 28 22Q28 28 22 28L-24 28Q-28 28 -28 24Z",
  ),
]);

export const crab = inColours([red, orange, "#6aa7e8", pink], (colour) => [
  stroke(
    shaded(colour, 0.16),
    3,
    both("M16 14Q24 14 26 20M13 18Q20 20 20 26M8 20Q12 23 11 27M16 6Q22 3 21 -5M6 0L7 -8"),
  ),
  coat(
    colour,
    oval(0, 10, 19, 13) + both("M21 -3C10 -6 12 -20 19 -22L21 -13L26 -20C31 -14 30 -4 21 -3Z"),
  ),
  coat(white, both(disc(7, -8, 4.8))),
  coat(dark, both(disc(6.6, -7.6, 2.5))),
  stroke(dark, 1.6, "M-5 10Q0 15.6 5 10"),
  gleam("M-14 8Q-13 4 -9 2.4"),
]);

export const lifeRing = inColours([red, blue, orange, teal], (colour) => [
  stroke(sand, 2, around(4, "M0 -24C14 -34 34 -14 24 0")),
  stroke(shaded(cream, 0.2), 13.4, disc(0, 0, 18)),
  stroke(white, 12, disc(0, 0, 18)),
  coat(colour, around(4, "M-9.6 -23Q0 -27 9.6 -23L4.4 -10.4Q0 -12.2 -4.4 -10.4Z")),
  gleam("M-4 -20.4Q0 -21.4 4 -20.4"),
]);

export const starfish = inColours([gold, "#ff8f7a", "#b9a2f0", pink], (colour) =>
  turned(
    [
      coat(
        colour,
        around(5, "M0 2L-9 -10Q-6 -15 -3.4 -25Q0 -31 3.4 -25Q6 -15 9 -10Z") + disc(0, 0, 13),
      ),
      coat(sunlit(colour, 0.65), around(5, discs(0, -22, 1.2, 0, -17, 1.6, 0, -12, 1.4))),
      coat(dark, both(oval(4.6, -1.6, 1.6, 2))),
      stroke(dark, 1.4, "M-3 3.4Q0 6.4 3 3.4"),
    ],
    [0, 2, 0.14],
  ),
);

export const sandcastle = inColours([red, blue, violet, leaf], (colour) => [
  stroke(bark, 1.5, "M0 -27L0 -12"),
  coat(colour, polygon(0.6, -28, 13, -24, 0.6, -19.6)),
  coat(shaded(sand, 0.1), symmetric("M0 -14L2.6 -14L2.6 -10L6 -10L6 -14L10 -14L12 24L0 24")),
  coat(sand, symmetric("M0 8L11 8L12 -3L16 -3L16 1L20 1L20 -3L24 -3L26 22Q30 24 29 27L0 27")),
  coat(wood, archway(0, 27, 10, 14) + archway(0, 2, 5, 8) + both(archway(18.4, 14, 4, 7))),
  coat(sunlit(colour, 0.5), both(dome(14, 24, 3.4, 4))),
]);

export const bottle = inColours(["#8adbc8", "#9ccbf5", "#cdb8f5", "#f7bfd2"], (colour) =>
  turned(
    [
      coat(wood, block(0, -21, 7, 9, 9)),
      coat(colour, symmetric("M0 -24L6 -24Q8 -21 5 -19L5 -13Q13 -10 13 -2L13 21Q13 26 8 26L0 26")),
      coat(cream, block(1, 20, 11, 25) + oval(1, 20, 5.5, 2.2)),
      coat(sand, oval(1, -5, 5.5, 2.2)),
      coat(red, "M-4.6 5.6Q1 8 6.6 5.6L6.6 9.4Q1 11.8 -4.6 9.4Z"),
      gleam("M-9 18L-9 0Q-9 -5 -5 -7"),
    ],
    [0, 0, 0.55],
  ),
);

export const iceCream = inColours([pink, "#9be0c0", "#b07a5f", "#c3aef5"], (colour) => [
  coat(sand, "M-12 0L12 0L2 27Q0 30 -2 27Z"),
  stroke(wood, 1, "M-8 9L4 20M-3 5L7 14M8 9L-4 20M3 5L-7 14"),
  coat(colour, disc(0, -9, 14) + discs(-11, 0, 5, -3.6, 2, 5, 4, 1, 5, 11, 0, 5)),
  stroke(white, 1.6, "M-7 -12L-5 -14M2 -9L4 -7M7 -14L9 -13M-5 -4L-2 -4M8 -2L10 -4"),
  coat(red, disc(1, -24, 4.2)),
]);

export const snowflake = inColours(["#6cb8f0", "#a596ec", "#4fc9c4", "#f29cc3"], (colour) => [
  stroke(colour, 3, around(6, "M0 0L0 -26M-6 -23L0 -17L6 -23")),
  coat(colour, around(6, polygon(0, 0, -6, -10.4, 0, -13, 6, -10.4))),
  coat(white, around(6, polygon(0, 0, -2.2, -4.4, 0, -9, 2.2, -4.4))),
]);

export const mitten = inColours([red, teal, violet, blue], (colour) =>
  turned(
    [
      coat(colour, "M-12 16L-13 7C-27 0 -25 -14 -18 -11L-13 -6C-17 -34 19 -34 17 -6L14 16Z"),
      stroke(
        white,
        1.8,
        `M-10 8L-6 4L-2 8L2 4L6 8L10 4L13 7${shifted(around(3, "M0 -6L0 6"), 2, -11)}`,
      ),
      coat(cream, discs(-10, 19, 6, -3, 20, 6.4, 5, 20, 6.4, 12, 19, 6)),
    ],
    [2, 1, 0.2],
  ),
);

export const sledge = inColours([red, blue, leaf, violet], (colour) => [
  stroke(gold, 3, "M-25 23L16 23C28 23 30 11 24 11M-13 12L-15 23M7 12L9 23"),
  coat(cream, discs(-13, -11, 7, -5, -4, 6.6, 4, -2, 5.6)),
  coat(
    colour,
    "M-27 -17C-14 -23 -15 0 -3 0L7 0C14 0 12 -12 20 -12Q26 -11 23 -5C20 2 22 15 8 15L-13 15C-26 15 -22 -6 -27 -17Z",
  ),
  stroke(cream, 1.6, "M-20 -8C-18 4 -16 9 -10 9L7 9Q15 9 16.6 -1"),
  coat(water, sparkle(6, -20, 5) + sparkle(20, -23, 3.4)),
]);

export const cocoa = inColours([blue, red, mint, violet], (colour) => [
  stroke(stone, 2.2, "M-9 -16Q-13 -20 -9 -23Q-6 -25 -8 -28M3 -17Q-1 -21 3 -24Q6 -26 4 -28"),
  stroke(shaded(colour, 0.14), 4.6, "M14 1C28 -2 28 19 12 18"),
  coat(colour, "M-22 -6C-22 -14 16 -14 16 -6L15 16Q14 27 4 27L-10 27Q-20 27 -21 16Z"),
  coat(bark, oval(-3, -6, 16, 4.2)),
  coat(
    white,
    `${block(-8, -5, 7, 6)}${block(2, -4, 6, 5.6)}M-3 19C-17 10 -8 2 -3 8C2 2 11 10 -3 19Z`,
  ),
]);
