/** Tall destinations. */
import { INK } from "../colour";
import { bright, coat, glow, panes, placed, shadeOver, stroke, type Drawing } from "../drawing";
import {
  archway,
  block,
  disc,
  discs,
  dome,
  each,
  oval,
  polygon,
  repeated,
  shifted,
  sparkle,
  spire,
} from "../outline";
import { boulder } from "../props/small";
import { palm } from "../props/trees";
import { bunting, footing, hedges, pennant } from "./parts";

export const lighthouse = (): Drawing => [
  ...footing(50),
  bright(
    INK.lamplight,
    polygon(0, -120, -190, -150, -190, -96) + polygon(0, -120, 190, -150, 190, -96),
    { only: "night", halo: true },
  ),
  glow(0, -120, 62),
  coat(INK.cream, block(36, 0, 44, 28)),
  coat(INK.teal, polygon(12, -26, 12, -44, 52, -44, 63, -26)),
  coat(INK.white, block(0, 0, 48, 106, 28)),
  coat(INK.red, block(0, -30, 42.4, 20, 38.6) + block(0, -70, 34.8, 20, 31)),
  shadeOver(polygon(10, 0, 6, -106, 14, -106, 24, 0)),
  bright("#ffe9a3", block(0, -108, 22, 23)),
  stroke(
    INK.slate,
    1.5,
    `M-19 -117L19 -117${each([-19, -11, 11, 19], (x) => `M${x} -108L${x} -117`)}M-11 -117L-11 -131M11 -117L11 -131`,
  ),
  coat(INK.teal, block(0, -103, 34, 6, 43) + dome(0, -130, 16, 14) + disc(0, -147, 3)),
  panes(
    archway(0, 0, 14, 22) +
      archway(0, -54, 7, 12) +
      disc(0, -97, 3) +
      block(36, -10, 8, 9) +
      block(49, -10, 8, 9),
  ),
  ...placed(boulder(), -34, 4, 1.2),
];

export const observatory = (): Drawing => [
  ...footing(56),
  coat(INK.gold, shifted(block(0, 0, 11, 62, 17), 4, -78, 1, 0.75)),
  coat(INK.slate, shifted(block(0, -54, 20, 9), 4, -78, 1, 0.75)),
  coat("#6f7fd1", dome(0, -58, 43, 47)),
  coat("#93a3ea", "M-43 -58C-43 -84 -24 -105 0 -105Q-24 -90 -22 -58Z"),
  panes("M8 -104Q24 -90 22 -58L34 -58Q35 -86 19 -100Z"),
  coat(INK.cream, block(0, 0, 82, 56) + block(-48, 0, 26, 30)),
  shadeOver(block(32, 0, 18, 56) + block(0, -46, 82, 8), 0.11),
  coat("#4d5aa8", block(0, -52, 92, 8) + block(-52, -28, 26, 6) + block(0, 4, 36, 5, 28)),
  panes(
    archway(0, -1, 18, 32) + each([-26, 26], (x) => archway(x, -18, 10, 20)) + disc(-51, -15, 4.5),
  ),
  glow(60, -138, 30),
  bright(INK.gold, sparkle(60, -138, 10) + sparkle(-40, -122, 6) + sparkle(20, -142, 4)),
];

export function windmill(): Drawing {
  const sails = (outline: string) =>
    repeated(4, (n) => shifted(outline, 0, -92, 1, 0.6 + (n * Math.PI) / 2));
  return [
    ...footing(46),
    coat(INK.cream, block(0, 0, 62, 88, 34)),
    coat("#d9b48a", block(0, 0, 62, 16, 57)),
    shadeOver(polygon(14, 0, 8, -88, 17, -88, 31, 0)),
    coat("#c4543f", dome(0, -86, 23, 24) + block(0, -36, 58, 5, 64)),
    panes(archway(0, 0, 17, 27) + archway(0, -48, 9, 15)),
    coat(INK.white, sails(polygon(0, -14, 0, -66, 19, -66, 14, -14))),
    stroke(
      INK.wood,
      1,
      sails(
        `${repeated(5, (n) => `M0 ${-14 - n * 13}L${14 + n * 1.25} ${-14 - n * 13}`)}M14 -14L19 -66`,
      ),
    ),
    stroke(INK.bark, 3, sails("M0 0L0 -68")),
    coat(INK.gold, disc(0, -92, 5.5)),
    ...hedges(40, "#e08a3c"),
  ];
}

export const clockTower = (): Drawing => [
  ...footing(64),
  coat("#ffe1b8", block(0, 0, 124, 42)),
  coat("#d9604f", block(0, -40, 134, 20, 110)),
  coat(INK.cream, block(0, 0, 42, 108)),
  shadeOver(block(16, 0, 10, 108) + block(25, 0, 8, 40)),
  coat(INK.teal, `M-27 -106Q-8 -118 0 -144Q8 -118 27 -106Z${block(0, -62, 48, 4)}`),
  glow(0, -86, 42),
  coat(INK.gold, disc(0, -86, 15)),
  coat(INK.white, disc(0, -86, 12), { night: "#fff3c4" }),
  stroke(INK.slate, 2, "M0 -94L0 -86L6 -83"),
  panes(
    archway(0, 0, 20, 32) +
      archway(0, -42, 8, 14) +
      each([-51, -35, 35, 51], (x) => archway(x, -12, 9, 18)),
  ),
  ...pennant(0, -141, INK.red),
  ...bunting(-72, -60, -21, -100),
  ...bunting(21, -100, 72, -60),
];

export const castle = (): Drawing => [
  ...footing(64),
  coat("#dcd8f0", block(0, 0, 40, 96)),
  shadeOver(block(14, 0, 12, 96)),
  coat(
    "#f1eefb",
    block(0, 0, 90, 46) +
      repeated(5, (n) => block(-26 + n * 13, -45, 8, 8)) +
      each([-46, 46], (x) => block(x, 0, 26, 70)),
  ),
  shadeOver(each([-37, 55], (x) => block(x, 0, 8, 70)) + block(-30, 0, 6, 46), 0.11),
  coat("#5f7fdc", spire(0, -94, 52, 44) + each([-46, 46], (x) => spire(x, -68, 36, 36))),
  shadeOver(
    polygon(0, -138, 26, -94, 6, -94) +
      each([-46, 46], (x) => polygon(x, -104, x + 18, -68, x + 4, -68)),
    0.2,
  ),
  coat("#c3bde0", archway(0, 0, 32, 37)),
  panes(
    archway(0, 0, 22, 31) +
      archway(-2, -66, 10, 18) +
      each([-48, 44], (x) => archway(x, -42, 8, 15) + archway(x, -16, 6, 11)),
  ),
  ...pennant(0, -137, INK.red),
  ...pennant(-46, -103, INK.gold),
  ...pennant(46, -103, INK.gold),
];

export function pagoda(): Drawing {
  const floors = [
    { y: -34, half: 58 },
    { y: -70, half: 47 },
    { y: -102, half: 36 },
  ];
  const onEach = (draw: (y: number, half: number) => string) =>
    floors.map(({ y, half }) => draw(y, half)).join("");
  return [
    ...footing(54),
    coat(
      INK.cream,
      onEach((y, half) => block(0, y + 32, half * 1.15, 34)),
    ),
    stroke(
      "#d9534f",
      4,
      onEach((y, half) =>
        each([-1, 1], (side) => `M${side * half * 0.56} ${y}L${side * half * 0.56} ${y + 30}`),
      ),
    ),
    panes(archway(0, -3, 20, 25) + disc(0, -60, 6) + disc(0, -94, 4.5)),
    coat(
      "#4a6494",
      onEach(
        (y, half) =>
          `M${-half} ${y - 8}Q${-half / 2} ${y - 5} ${-half / 3} ${y - 19}L${half / 3} ${y - 19}Q${half / 2} ${y - 5} ${half} ${y - 8}Q${half - 6} ${y + 1} ${half - 16} ${y + 1}L${16 - half} ${y + 1}Q${6 - half} ${y + 1} ${-half} ${y - 8}Z`,
      ) + spire(0, -120, 25, 12),
    ),
    coat(INK.gold, spire(0, -128, 5, 26) + discs(0, -134, 4, 0, -142, 3)),
    coat(INK.stone, block(0, 3, 82, 7, 76)),
    coat(
      INK.red,
      onEach((y, half) => each([-1, 1], (side) => oval(side * (half - 8), y + 7, 4, 5.5))),
      { night: "#ffc07e" },
    ),
  ];
}

export const treasure = (): Drawing => [
  ...footing(68),
  ...placed(palm("#3f9f74"), -52, -8, 2),
  bright("#ffe9a3", disc(6, -58, 84), { halo: true }),
  coat(INK.bark, "M-34 -44L-40 -84Q6 -112 52 -84L46 -44Z"),
  coat("#5e3b30", "M-28 -44L-33 -80Q6 -102 45 -80L40 -44Z"),
  stroke(INK.gold, 4, "M-34 -46L-40 -84Q6 -112 52 -84L46 -46"),
  bright("#f2ae30", dome(6, -42, 38, 24) + dome(54, 3, 20, 15) + dome(-36, 4, 15, 9)),
  bright(
    "#ffe07a",
    discs(
      -16,
      -52,
      5.5,
      -3,
      -61,
      6,
      13,
      -62,
      5.5,
      6,
      -50,
      5.5,
      28,
      -52,
      5.5,
      52,
      -7,
      4.5,
      62,
      -1,
      4,
    ),
  ),
  coat(INK.wood, block(6, 0, 74, 44, 82)),
  shadeOver(
    block(6, -14, 76, 1.5) + block(6, -28, 79, 1.5) + polygon(34, 0, 37, -44, 47, -44, 43, 0),
  ),
  coat(
    INK.gold,
    block(6, -39, 86, 7) + block(-18, 0, 8, 40) + block(30, 0, 8, 40) + archway(6, -20, 16, 22),
  ),
  coat(INK.bark, disc(6, -32, 2.6) + spire(6, -24, 5, 8)),
  bright("#4fd6cf", polygon(17, -62, 21, -69, 28, -69, 32, -62, 24.5, -53)),
  bright(
    "#fff6c9",
    sparkle(4, -122, 9) + sparkle(54, -108, 6) + sparkle(-12, -74, 5) + sparkle(66, -40, 4.5),
  ),
];
