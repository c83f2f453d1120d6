/** Landmarks of farms, gardens and towns. */
import { INK } from "../colour";
import { coat, glow, panes, placed, shadeOver, stroke, type Drawing } from "../drawing";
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
  spire,
} from "../outline";
import { hayBale } from "../props/small";
import { pine } from "../props/trees";
import { bunting, chimneySmoke, footing, gabledHouse, hedges, pennant } from "./parts";

export const barn = (): Drawing => [
  ...footing(66),
  coat("#dfe5ee", block(52, -2, 32, 96)),
  coat("#5f8fb8", dome(52, -97, 18, 20)),
  shadeOver(block(62, -2, 12, 96) + repeated(4, (n) => block(52, -22 - n * 18, 32, 2))),
  coat("#dc5548", polygon(-46, 0, -46, -54, -32, -86, 0, -104, 32, -86, 46, -54, 46, 0)),
  shadeOver(polygon(34, 0, 34, -54, 24, -80, 0, -94, 0, -104, 32, -86, 46, -54, 46, 0)),
  stroke(INK.slate, 7, "M-51 -50L-34 -88L0 -107L34 -88L51 -50"),
  panes(block(0, 0, 44, 42) + archway(0, -60, 18, 22), "#a83c38"),
  stroke(
    INK.cream,
    3,
    `${block(0, -1, 44, 42)}M-22 -1L22 -43M22 -1L-22 -43${archway(0, -60, 18, 22)}`,
  ),
  stroke(INK.slate, 1.5, "M0 -110L0 -128M-9 -120L9 -120L5 -123M9 -120L5 -117"),
  coat(INK.gold, disc(0, -130, 3)),
  ...placed(hayBale(), -56, 5, 1.15),
];

export const logCabin = (): Drawing => [
  ...footing(54),
  ...placed(pine("#25806a"), -52, -6, 1.45),
  coat("#8d93a8", block(22, -50, 12, 34)),
  chimneySmoke(23, -92),
  ...gabledHouse("#c98c55", "#35756b", 76, 42),
  coat("#e9b877", discs(49, -4, 5, 59, -4, 5, 54, -12, 5)),
];

export const watermill = (): Drawing => [
  ...footing(54),
  coat(INK.water, oval(46, -2, 30, 8), { night: "#3577b4" }),
  ...gabledHouse("#fbe9cc", "#c4543f", 70, 52),
  stroke(
    INK.wood,
    2.5,
    repeated(8, (n) => shifted("M0 0L0 -29", 47, -29, 1, (n * Math.PI) / 4 + 0.3)),
  ),
  stroke(INK.bark, 4.5, disc(47, -29, 22) + disc(47, -29, 2)),
  coat(INK.white, discs(36, -2, 4, 45, -1, 5, 55, -2, 4)),
];

export const wishingWell = (): Drawing => [
  ...footing(42),
  stroke(INK.bark, 5, "M-25 -24L-25 -72M25 -24L25 -72M-25 -58L33 -58"),
  stroke(INK.cream, 1.5, "M0 -58L0 -46"),
  coat(INK.gold, block(0, -36, 10, 11, 13), { night: INK.lamplight }),
  coat(INK.stone, block(0, -2, 60, 26) + oval(0, -2, 30, 6)),
  stroke(
    "#9aa2b8",
    1.5,
    "M-30 -12Q0 -6 30 -12M-14 -9L-14 2M12 -9L12 2M0 -22L0 -10M-21 -24L-21 -11M21 -24L21 -11",
  ),
  coat("#e3e7f0", oval(0, -27, 33, 6)),
  coat(INK.blue, oval(0, -28, 24, 3.2), { night: "#8fe9ff" }),
  coat("#d9604f", block(0, -68, 80, 26, 44)),
  shadeOver(block(0, -68, 80, 4, 75) + block(0, -79, 65, 2, 62)),
  ...hedges(42),
];

export const fountain = (): Drawing => [
  ...footing(54),
  glow(0, -58, 62, "#8fe9ff"),
  coat("#cfd4e2", block(0, -4, 92, 13, 100) + oval(0, -4, 46, 8)),
  coat("#eef0f7", oval(0, -17, 52, 10)),
  coat(INK.water, oval(0, -18, 44, 7), { night: "#4cb4e6" }),
  coat("#eef0f7", block(0, -17, 15, 50, 6) + dome(0, -48, 27, -11) + dome(0, -71, 14, -7)),
  stroke(
    "#8fdcf3",
    3,
    each(
      [-1, 1],
      (s) =>
        `M0 -74Q${s * 6} -112 ${s * 19} -84M${s * 13} -71Q${s * 21} -68 ${s * 21} -52M${s * 26} -48Q${s * 36} -44 ${s * 36} -22`,
    ),
    { night: "#c8f4ff" },
  ),
  coat(INK.white, discs(0, -102, 2.5, -24, -76, 2, 24, -76, 2, -36, -19, 3.5, 36, -19, 3.5)),
];

export const gazebo = (): Drawing => [
  ...footing(52),
  coat(INK.lamplight, block(0, -6, 72, 56), { only: "night", night: INK.lamplight, opacity: 0.35 }),
  stroke(
    INK.white,
    4,
    each([-37, -15, 15, 37], (x) => `M${x} -6L${x} -62`),
  ),
  stroke(
    INK.white,
    1.5,
    each([-37, 15], (x) => `M${x} -24L${x + 22} -24L${x} -8M${x} -24L${x + 22} -8`),
  ),
  coat("#e3e7f0", block(0, 2, 92, 9, 84)),
  coat("#8a72d6", "M-50 -60Q-16 -72 0 -104Q16 -72 50 -60Z"),
  shadeOver("M0 -104Q16 -72 50 -60L16 -60Z"),
  coat(INK.gold, disc(0, -106, 4)),
  ...bunting(-37, -58, 37, -58),
  ...hedges(54),
];

export const marketStall = (): Drawing => [
  ...footing(54),
  stroke(INK.bark, 3.5, "M-40 -1L-40 -66M40 -1L40 -66"),
  coat("#f79240", discs(-29, -29, 5, -19, -29, 5, -24, -36, 5)),
  coat("#8cc653", discs(-5, -29, 5, 5, -29, 5, 0, -36, 5)),
  coat(INK.red, discs(19, -29, 5, 29, -29, 5, 24, -36, 5)),
  coat("#d9a465", block(0, 0, 84, 26)),
  shadeOver(block(0, -20, 84, 3) + block(0, -9, 84, 1.5)),
  ...[INK.teal, INK.cream].map((colour, odd) =>
    coat(
      colour,
      repeated(4 - odd, (n) => {
        const x = (n * 2 + odd - 3) * 14;
        return (
          polygon(x - 7, -64, x * 0.8 - 5.6, -88, x * 0.8 + 5.6, -88, x + 7, -64) + disc(x, -64, 7)
        );
      }),
    ),
  ),
  ...pennant(0, -88, INK.gold),
];

export const beachHuts = (): Drawing => [
  ...footing(66),
  ...[INK.blue, INK.red, INK.gold].map((paint, n) =>
    coat(paint, block(n * 44 - 44, 0, 37, 42) + spire(n * 44 - 44, -41.5, 37, 18)),
  ),
  coat(
    INK.white,
    each([-57, -31, -13, 13, 31, 57], (x) => block(x, 0, 3.5, 44)),
    { opacity: 0.55 },
  ),
  stroke(
    INK.white,
    4,
    each([-44, 0, 44], (x) => `M${x - 20} -41L${x} -61L${x + 20} -41`),
  ),
  panes(
    each([-44, 0, 44], (x) => block(x, 0, 14, 28) + disc(x, -42, 3.6)),
    INK.cream,
  ),
  ...pennant(0, -62, INK.teal),
];

export function bigWheel(): Drawing {
  const around = (from: number, draw: (x: number, y: number) => string) =>
    repeated(4, (n) => {
      const angle = ((n * 2 + from) * Math.PI) / 4 + 0.39;
      return draw(Math.round(Math.cos(angle) * 54), Math.round(Math.sin(angle) * 54) - 84);
    });
  const spoke = (x: number, y: number) => `M0 -84L${x} ${y}`;
  const car = (x: number, y: number) => dome(x, y + 2, 9, 6) + dome(x, y + 6, 9, -9);
  return [
    ...footing(44),
    glow(0, -84, 88, "#ff9fd0"),
    stroke(
      "#5f7fdc",
      2.5,
      around(0, spoke) + around(1, spoke) + disc(0, -84, 54) + disc(0, -84, 32),
      { night: "#ffe7b0" },
    ),
    stroke(INK.slate, 5, "M-28 -2L0 -84L28 -2M-34 -1L34 -1"),
    coat(INK.red, around(0, car) + disc(0, -84, 7), { night: "#ff8f9c" }),
    coat(INK.teal, around(1, car), { night: "#6fe9dc" }),
    panes(archway(0, -2, 16, 20), INK.gold),
  ];
}
