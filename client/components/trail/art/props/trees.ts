/** Trees and other tall things. Each fits 42 by 66 units. */
import { INK, shaded, sunlit } from "../colour";
import { coat, groundShadow, placed, stroke, type Drawing } from "../drawing";
import { blade, block, discs, each, oval, polygon } from "../outline";

const trunk = (height: number) => coat(INK.bark, block(0, 0, 6, height, 4));

export function pine(leaf: string, snow = false): Drawing {
  const tiers = [
    { y: -9, half: 20, top: -40 },
    { y: -24, half: 16, top: -53 },
    { y: -39, half: 11.5, top: -66 },
  ];
  const boughs = tiers.map(
    ({ y, half, top }) => `M${-half} ${y}L0 ${top}L${half} ${y}Q0 ${y + 6} ${-half} ${y}Z`,
  );
  const shade = tiers.map(({ y, half, top }) => `M0 ${top}L${half} ${y}Q9 ${y + 3} 2 ${y + 3}Z`);
  const drifts =
    polygon(0, -67, 7, -50, 2, -53, -2, -48, -7, -50) +
    polygon(-9, -37, -2, -35, -6, -30, -13, -29) +
    polygon(-12, -22, -3, -20, -8, -15, -17, -14);
  return [
    groundShadow(17),
    trunk(12),
    coat(leaf, boughs.join("")),
    coat(shaded(leaf, 0.22), shade.join("")),
    ...(snow ? [coat(INK.white, drifts)] : []),
  ];
}

export function broadleaf(leaf: string, fruit?: string): Drawing {
  return [
    groundShadow(17),
    coat(INK.bark, block(0, 0, 7, 26, 4) + polygon(0, -11, 9, -23, 7, -24, 0, -16)),
    coat(shaded(leaf, 0.16), discs(-9, -31, 12, 9, -32, 12, 1, -46, 16, 0, -32, 12)),
    coat(leaf, discs(-10, -35, 11, -2, -48, 14, 4, -39, 11)),
    coat(sunlit(leaf), discs(-6, -53, 5.5, -14, -38, 3.4)),
    ...(fruit ? [coat(fruit, discs(-9, -31, 2.5, 6, -48, 2.5, 11, -33, 2.5, -3, -41, 2.5))] : []),
  ];
}

export function poplar(leaf: string): Drawing {
  return [
    groundShadow(11),
    trunk(12),
    coat(leaf, "M0 -66C9 -54 13 -34 12 -22Q10 -7 0 -7Q-10 -7 -12 -22C-13 -34 -9 -54 0 -66Z"),
    coat(shaded(leaf), "M0 -66C9 -54 13 -34 12 -22Q10 -7 0 -7Q7 -30 0 -66Z"),
  ];
}

export function birch(leaf: string): Drawing {
  return [
    groundShadow(13),
    coat(shaded(leaf, 0.12), oval(1, -42, 16, 23)),
    coat(leaf, oval(-2, -45, 13, 20)),
    stroke(INK.cream, 3, "M0 -1L0 -44M0 -24L7 -34M0 -32L-6 -40"),
    stroke(INK.slate, 1, "M-1 -6L1 -6M-1 -13L0 -13M0 -19L1 -19"),
  ];
}

export function palm(leaf: string): Drawing {
  const frond = (x: number, y: number) => blade(2, -50, x, y, 8);
  return [
    groundShadow(14),
    coat(INK.wood, "M-6 0Q-8 -28 0 -51L4 -50Q-2 -26 1 0Z"),
    coat(shaded(leaf), frond(-14, -32) + frond(17, -32) + frond(-9, -67) + frond(21, -58)),
    coat(leaf, frond(-22, -44) + frond(24, -43) + frond(11, -68) + frond(-19, -58)),
    coat(INK.bark, discs(-1, -47, 2.8, 4.5, -46.5, 2.8)),
  ];
}

export function cactus(leaf: string): Drawing {
  return [
    groundShadow(13),
    stroke(
      shaded(leaf, 0.14),
      7,
      "M0 -20L-7 -20Q-13 -20 -13 -27L-13 -36M0 -28L7 -28Q13 -28 13 -35L13 -43",
    ),
    stroke(leaf, 11, "M0 -5L0 -51"),
    stroke(sunlit(leaf, 0.35), 1.5, "M-2 -7L-2 -50"),
    coat(INK.pink, discs(13, -48, 2.8)),
  ];
}

export function acacia(leaf: string): Drawing {
  return [
    groundShadow(19),
    stroke(INK.bark, 3, "M0 -1L-1 -20L-11 -38M-1 -20L9 -36M3 -27L1 -46"),
    coat(shaded(leaf), oval(-7, -39, 15, 5.5) + oval(10, -37, 12, 5)),
    coat(leaf, oval(0, -47, 18, 7) + oval(-9, -42, 12, 4)),
  ];
}

export function bamboo(leaf: string): Drawing {
  const sprig = (x: number, y: number) =>
    blade(x, y, x - 12, y - 4, 3) + blade(x, y, x + 12, y - 7, 3);
  return [
    groundShadow(13),
    stroke(sunlit(leaf, 0.2), 3.5, "M-7 -1L-9 -50M0 -1L1 -61M7 -1L9 -42"),
    stroke(
      shaded(leaf),
      1,
      each([-12, -24, -36], (y) => `M-10 ${y}L-6 ${y}M-1 ${y - 5}L2 ${y - 5}M6 ${y}L10 ${y}`),
    ),
    coat(leaf, sprig(-9, -48) + sprig(1, -58) + sprig(9, -39) + sprig(-8, -28)),
  ];
}

/** Three of a kind, the front one between two others. It fits 84 by 78 units. */
export function grove(front: Drawing, behind: Drawing): Drawing {
  const other = placed(behind, 23, -6, 0.86);
  const pairBehind = placed(behind, -22, -11, 0.92).map((part, depth) => ({
    ...part,
    outline: part.outline + (other[depth]?.outline ?? ""),
  }));
  return [...pairBehind, ...placed(front, 0, 0, 1.12)];
}
