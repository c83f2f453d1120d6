/** Landmarks of the open country. */
import { INK, shaded, sunlit } from "../colour";
import {
  bright,
  coat,
  glow,
  groundShadow,
  panes,
  placed,
  shadeOver,
  stroke,
  type Drawing,
} from "../drawing";
import { archway, block, disc, discs, dome, oval, polygon, repeated, spire } from "../outline";
import { crystals, fern } from "../props/small";
import { palm, pine } from "../props/trees";
import { bunting, campfire, footing, pennant } from "./parts";

export function balloon(): Drawing {
  const gore = (half: number) =>
    `M${-half / 4} -44C${-half * 0.5} -62 ${-half} -76 ${-half} -108C${-half} -138 ${-half / 2} -154 0 -154C${half / 2} -154 ${half} -138 ${half} -108C${half} -76 ${half * 0.5} -62 ${half / 4} -44Z`;
  return [
    groundShadow(34),
    glow(0, -88, 96, "#ffb85c"),
    stroke(INK.bark, 1, "M-11 -44L-11 -20M11 -44L11 -20M-12 -14Q-28 -2 -44 0M12 -14Q28 -2 44 0"),
    coat(INK.red, gore(50), { night: "#e8685a" }),
    coat(INK.cream, gore(38), { night: "#ffe7b0" }),
    coat(INK.gold, gore(24), { night: "#ffc453" }),
    coat(INK.red, gore(9), { night: "#f58a62" }),
    shadeOver("M12 -44C25 -62 50 -76 50 -108C50 -138 25 -154 0 -154C46 -134 40 -88 6 -44Z", 0.1),
    coat(INK.teal, block(0, -39, 22, 7, 27)),
    bright("#ff9d45", "M0 -39Q7 -28 0 -27Q-7 -28 0 -39Z"),
    coat(INK.wood, block(0, -3, 22, 17, 27)),
    stroke(INK.bark, 3, "M-13 -20L13 -20M-44 2L-45 -4M44 2L45 -4"),
    ...placed(pine("#25806a"), -60, -4, 0.8),
  ];
}

export const waterfall = (): Drawing => [
  coat(
    "#7c8ba8",
    polygon(-74, -4, -66, -62, -54, -70, -48, -116, 44, -124, 54, -84, 66, -74, 74, -4),
  ),
  shadeOver(
    polygon(18, -122, 44, -124, 54, -84, 66, -74, 74, -4, 30, -4, 38, -60) +
      polygon(-54, -70, -34, -62, -30, -4, -44, -4),
    0.2,
  ),
  coat(
    "#2fa56f",
    discs(-42, -116, 13, -26, -122, 14, 28, -126, 14, 43, -120, 11, -60, -68, 10, 58, -78, 10),
  ),
  coat("#5cc78a", discs(-44, -120, 8, -28, -127, 8, 26, -131, 8, -62, -71, 6)),
  glow(0, -46, 84, "#7fe8ff"),
  coat("#5ccbe8", oval(0, -6, 56, 12) + `M-17 -120Q0 -126 17 -121L22 -8L-22 -8Z`, {
    night: "#4cb4e6",
  }),
  stroke(
    "#dcf8ff",
    2.5,
    "M-10 -114L-11 -84M1 -104L1 -60M10 -116L11 -92M-12 -68L-14 -34M13 -74L15 -40M-1 -46L-1 -24M-42 -4L-30 -3M26 -1L40 -3",
    { night: "#dcf8ff" },
  ),
  bright(INK.white, discs(-21, -12, 7, -10, -14, 9, 3, -12, 8, 14, -14, 8, 24, -11, 5.5)),
  ...placed(palm("#2fa56f"), -62, 4, 1.05),
  ...placed(fern("#2fa56f"), 60, 5, 1.1),
];

export const campsite = (): Drawing => [
  groundShadow(56),
  ...placed(pine("#25806a"), -54, -8, 1.4),
  glow(-4, -22, 62),
  coat("#e0803a", polygon(-6, -62, 30, -58, 54, -4, 26, 0)),
  coat("#fbab52", spire(-6, 0, 76, 62)),
  panes("M-6 -46Q-10 -16 -24 0L12 0Q-2 -16 -6 -46Z", INK.bark),
  ...pennant(-6, -61, INK.teal),
  ...campfire(56, 8),
];

export function treehouse(): Drawing {
  const leaf = "#3fa878";
  return [
    groundShadow(46),
    coat(INK.bark, "M-20 0Q-9 -14 -10 -70L12 -70Q10 -14 22 0Z"),
    coat(shaded(leaf, 0.16), discs(-40, -92, 27, 40, -94, 28, 0, -116, 35, 0, -90, 30)),
    coat(leaf, discs(-42, -98, 22, -8, -123, 27, 30, -108, 23)),
    coat(sunlit(leaf), discs(-19, -134, 9, -50, -106, 6)),
    glow(0, -70, 58),
    coat("#e9b877", block(0, -50, 46, 34)),
    coat(INK.red, block(0, -82, 60, 20, 30)),
    panes(archway(-9, -50, 13, 24) + disc(11, -69, 6)),
    stroke(INK.wood, 4, "M-36 -49L36 -49M-24 -48L-8 -32M24 -48L9 -32"),
    stroke(
      INK.cream,
      1.5,
      `M-34 -48L-34 -2M-24 -48L-24 -2${repeated(5, (n) => `M-34 ${-8 - n * 8}L-24 ${-8 - n * 8}`)}M46 -68L46 -22M58 -72L58 -22`,
    ),
    stroke(INK.gold, 3.5, "M43 -21L61 -21"),
  ];
}

export const rockArch = (): Drawing => [
  groundShadow(64),
  coat(
    "#dd8a5b",
    "M-66 0L-58 -52L-44 -92L-8 -106L36 -98L56 -62L66 0L30 0C32 -46 20 -70 -2 -70C-24 -70 -32 -44 -30 0Z",
  ),
  shadeOver(
    "M36 -98L56 -62L66 0L46 0L42 -60ZM-30 0C-32 -44 -24 -70 -2 -70C-34 -78 -42 -40 -40 0Z",
    0.18,
  ),
  stroke("#f5b887", 2.5, "M-54 -46L-42 -48M-58 -24L-45 -25M-36 -84L-8 -92L20 -88M36 -40L50 -38"),
  ...campfire(50, 8),
];

export const crystalCave = (): Drawing => [
  groundShadow(66),
  coat("#8d93bd", polygon(-70, 0, -58, -44, -34, -62, -18, -96, 14, -102, 38, -68, 58, -50, 70, 0)),
  shadeOver(polygon(14, -102, 38, -68, 58, -50, 70, 0, 28, 0, 18, -60), 0.2),
  coat("#b2b7dc", polygon(-58, -44, -34, -62, -18, -96, -12, -64, -38, -42)),
  coat("#352f66", archway(0, 0, 46, 54), { night: "#6b4fc4" }),
  ...placed(crystals("#c79bff"), -42, 4, 1.7),
  ...placed(crystals("#6fe3ee"), 42, 5, 1.35),
];

export const standingStones = (): Drawing => [
  groundShadow(66),
  glow(0, -34, 74, "#8fe9ff"),
  coat("#a3abc0", block(-56, -5, 18, 42, 12) + block(56, -5, 19, 50, 12)),
  coat(
    INK.stone,
    block(-24, 0, 23, 68, 18) +
      block(24, 0, 23, 68, 18) +
      polygon(-42, -66, -40, -84, 40, -87, 43, -66),
  ),
  shadeOver(block(-17, 0, 7, 66) + block(31, 0, 8, 66) + block(0, -62, 66, 4)),
  stroke(
    "#8690ad",
    1.5,
    `${disc(-26, -40, 4)}M18 -46L23 -38L18 -30M-14 -76L-7 -80L0 -74L7 -80L14 -76`,
    { night: "#a6f1ff" },
  ),
  coat(INK.leaf, dome(-30, 1, 13, 7) + dome(50, -3, 12, 6)),
];

export const igloo = (): Drawing => [
  ...footing(58),
  coat(INK.white, dome(-4, 0, 52, 60)),
  shadeOver("M-4 -60C25 -60 48 -33 48 0L26 0Q28 -44 -4 -60Z", 0.1),
  stroke(
    "#b5d3ee",
    1.5,
    "M-53 -17Q-4 -10 45 -17M-45 -35Q-4 -28 37 -35M-30 -51Q-4 -46 22 -51M-34 -14L-36 0M28 -14L30 0M-24 -31L-27 -14M16 -31L19 -14M-4 -48L-4 -32",
  ),
  coat("#d5e7f8", archway(0, 2, 38, 35)),
  panes(archway(0, 2, 24, 27)),
  ...pennant(-4, -59, INK.red),
];

export const snowman = (): Drawing => [
  ...footing(36),
  stroke(INK.bark, 2.5, "M-18 -58L-44 -74M-36 -69L-38 -80M18 -58L44 -68M36 -65L44 -58"),
  coat("#cfe0f5", discs(0, -23, 28, 0, -57, 21, 0, -86, 16)),
  coat(INK.white, discs(-3, -25, 25, -2.5, -58, 18.5, -2, -87, 14)),
  stroke(INK.red, 6, "M-13 -73Q0 -67 13 -73M8 -70L13 -52"),
  coat(
    INK.slate,
    discs(-6, -90, 1.8, 4, -90, 1.8, -2, -58, 2, -2, -48, 2, -2, -30, 2) +
      block(0, -98, 34, 4) +
      block(0, -100, 20, 17, 22),
  ),
  coat("#f79240", polygon(-1, -87, -16, -82, -1, -82)),
];

export const sailingShip = (): Drawing => [
  coat(INK.water, oval(0, -10, 72, 13), { night: "#3577b4" }),
  glow(0, -34, 70),
  stroke(INK.bark, 3, "M0 -30L0 -130"),
  coat(INK.white, "M-5 -122Q-16 -76 -52 -46L-5 -46ZM5 -126Q52 -96 48 -46L5 -46Z"),
  coat(INK.red, "M5 -84L41 -84Q45 -76 46 -68L5 -68Z"),
  coat(INK.teal, "M-58 -40L56 -38Q50 -12 32 -10L-34 -10Q-52 -16 -58 -40Z"),
  stroke(INK.cream, 3.5, "M-58 -40L56 -38"),
  panes(discs(-24, -26, 3.6, 0, -26, 3.6, 24, -26, 3.6), INK.cream),
  coat(INK.wood, block(0, 2, 26, 12, 18)),
  ...pennant(0, -128, INK.gold),
];

export const lookout = (): Drawing => [
  groundShadow(40),
  glow(0, -96, 58),
  stroke(INK.wood, 2.5, "M-24 -8L19 -42L-15 -76M24 -8L-19 -42L15 -76M-19 -42L19 -42"),
  stroke(INK.bark, 5, "M-26 -1L-15 -80M26 -1L15 -80"),
  coat("#e9b877", block(0, -78, 44, 34)),
  panes(block(-10, -94, 15, 13) + block(10, -94, 15, 13)),
  stroke(
    INK.bark,
    2,
    `M-30 -79L30 -79M-30 -90L30 -90${repeated(7, (n) => `M${n * 10 - 30} -79L${n * 10 - 30} -90`)}`,
  ),
  coat(INK.teal, spire(0, -110, 66, 24)),
  ...pennant(0, -133, INK.red),
  ...bunting(30, -88, 72, -30),
  stroke(INK.bark, 2.5, "M72 -31L72 -2"),
];
