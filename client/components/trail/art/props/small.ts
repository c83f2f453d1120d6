/** Things on the ground. Each fits 30 by 24 units, and the tufts 13 by 10. */
import { INK, shaded, sunlit } from "../colour";
import { bright, coat, glow, groundShadow, panes, stroke, type Drawing } from "../drawing";
import { blade, block, disc, discs, dome, each, oval, polygon, spire } from "../outline";

export const bush = (leaf: string, berry?: string): Drawing => [
  groundShadow(14),
  coat(shaded(leaf, 0.14), dome(-7, 0, 8, 11) + dome(7, 0, 8, 12) + dome(0, 0, 10, 18)),
  coat(leaf, dome(-7, -1, 7, 10) + oval(-1, -10, 7, 8)),
  ...(berry ? [coat(berry, discs(-7, -5, 1.9, -1, -13, 1.9, 3, -6, 1.9, 9, -6, 1.7))] : []),
];

export const boulder = (rock: string = INK.stone): Drawing => [
  groundShadow(14),
  coat(rock, polygon(-13, 0, -10, -10, -2, -16, 7, -12, 11, 0)),
  coat(shaded(rock), polygon(-2, -16, 7, -12, 11, 0, 1, 0, 2, -9) + dome(11, 1, 5, 6)),
];

export const blooms = (petal: string, heart: string = INK.cream): Drawing => [
  stroke("#2f8a62", 1.5, "M-8 0L-9 -11M0 1L0 -17M8 0L9 -9M0 -3L4 -8"),
  coat(petal, discs(-9, -12, 4, 0, -18, 4.6, 9, -10, 3.8)),
  coat(heart, discs(-9, -12, 1.6, 0, -18, 1.9, 9, -10, 1.5)),
];

export const spikes = (petal: string): Drawing => [
  stroke("#4d9470", 1.5, "M-2 0L-9 -10M0 0L-3 -13M1 0L4 -13M3 0L10 -9"),
  stroke(petal, 4, "M-9 -10L-12 -16M-3 -13L-4 -21M4 -13L5 -21M10 -9L13 -15"),
];

export const fern = (leaf: string): Drawing => [
  groundShadow(11),
  coat(shaded(leaf), blade(0, 0, -15, -7, 5) + blade(0, 0, 15, -8, 5) + blade(0, 0, 1, -23, 5)),
  coat(leaf, blade(0, 0, -11, -18, 6) + blade(0, 0, 11, -19, 6)),
];

/** They shine after dark. */
export const toadstools = (): Drawing => [
  glow(0, -9, 24, "#7df3e1"),
  coat(INK.cream, block(-4, 0, 5, 10, 4) + block(8, 0, 3.5, 6)),
  coat(INK.red, dome(-4, -9, 9, 9) + dome(8, -5, 5.5, 6), { night: "#6fe9dc" }),
  bright(INK.white, discs(-8, -12, 1.4, -2, -15, 1.6, 1, -11, 1.1, 8, -8, 1.1)),
];

export const sheep = (): Drawing => [
  groundShadow(12),
  stroke(INK.slate, 2, "M-5 -6L-5 -1M5 -6L5 -1"),
  coat(INK.white, discs(-6, -10, 5.5, 0, -13, 6, 6, -11, 5.5, 0, -8, 5, 11, -13, 2)),
  coat(INK.slate, oval(-11, -12, 3.6, 4.4) + oval(-8, -15, 3, 1.4)),
];

export const fox = (): Drawing => [
  groundShadow(11),
  coat(
    "#ec8248",
    dome(-1, 0, 7, 15) +
      blade(3, -1, 15, -15, -7) +
      polygon(-11, -15, -8, -24, -4, -20, 0, -24, 2, -15, -5, -10),
  ),
  coat(
    INK.cream,
    polygon(-11, -15, -5, -14, 2, -15, -4, -4) + polygon(15, -15, 14.6, -8, 10.6, -11),
  ),
  coat(INK.slate, discs(-7, -17, 0.9, -2, -17, 0.9, -4.6, -13.4, 1.1)),
];

export const hayBale = (): Drawing => [
  groundShadow(14),
  coat("#dba03e", block(2, 0, 12, 18) + disc(7, -9, 9)),
  coat("#fbd97a", disc(-4, -9, 9)),
  stroke("#dba03e", 1, disc(-4, -9, 5.5) + disc(-4, -9, 2)),
];

export const pumpkin = (): Drawing => [
  groundShadow(12),
  coat("#dd6f2e", oval(0, -7, 11, 7.5)),
  coat("#f79240", oval(0, -7, 5, 7.5)),
  stroke("#4d8a55", 2, "M0 -14Q0 -18 3 -18"),
];

export const fence = (paint: string = INK.cream): Drawing => [
  groundShadow(14),
  stroke(shaded(paint, 0.14), 2, "M-14 -5L14 -5M-14 -11L14 -11"),
  stroke(paint, 3, "M-10 -1L-10 -15M0 -1L0 -15M10 -1L10 -15"),
];

export const parasol = (): Drawing => [
  coat(INK.blue, polygon(-12, 1, -7, -4, 14, -4, 10, 1)),
  stroke(INK.cream, 1.5, "M0 -1L0 -16"),
  coat(INK.red, dome(0, -14, 14, 10)),
  coat(INK.white, dome(0, -14, 5, 10)),
];

export const crystals = (gem: string): Drawing => [
  glow(0, -9, 26, gem),
  bright(
    shaded(gem, 0.2),
    polygon(-3, 0, -12, -9, -11, -14, -6, -12, 0, -3) +
      polygon(2, 0, 7, -12, 12, -13, 12, -8, 6, 0),
  ),
  bright(gem, polygon(-4, 0, -5, -16, 0, -22, 5, -16, 4, 0)),
  bright(sunlit(gem, 0.5), polygon(-4, 0, -5, -16, 0, -22, -1, 0)),
];

export const grass = (leaf: string): Drawing => [
  coat(leaf, polygon(-4, 0, -6, -7, -1.5, -2.5, 0, -10, 1.8, -2.5, 6, -7, 4, 0)),
];

export const specks = (colour: string): Drawing => [
  coat(
    colour,
    each([-4, 1, 5], (x, n) => oval(x, n === 1 ? -6 : -2, 2, 1.6)),
  ),
];

/** Fits 16 by 40 units. */
export const lampPost = (): Drawing => [
  glow(0, -27, 46),
  coat(INK.slate, block(0, 0, 2.5, 26) + block(0, 0, 7, 3, 4) + spire(0, -34, 13, 6)),
  panes(block(0, -25, 6, 9, 9), "#fff0b8"),
];

export const paperLantern = (): Drawing => [
  glow(3, -26, 46, "#ffb27a"),
  stroke(INK.bark, 2, "M-5 -1L-5 -33Q-4 -40 3 -37L3 -33"),
  coat(INK.red, oval(3, -26, 5.5, 7), { night: "#ffc07e" }),
];

export const torch = (): Drawing => [
  glow(0, -28, 46, "#ffb85c"),
  coat(INK.bark, block(0, 0, 2.5, 22) + block(0, -21, 4, 6, 8)),
  coat("#ff9d45", "M0 -39Q8 -29 0 -27Q-7 -29 0 -39Z", { night: INK.lamplight }),
];
