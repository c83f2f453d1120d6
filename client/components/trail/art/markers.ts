/** What progress adds to a scene: flags, flowers and the ring around the next stone. */
import {
  cycled,
  flowersBeside,
  type Banner,
  type Disc,
  type Stone,
} from "@family-trail/core/trail";
import { INK } from "./colour";
import { bright, coat, joined, stroke, type Drawing } from "./drawing";
import { blade, disc, oval, pair, polygon, repeated } from "./outline";

/** Stones are seen at a slant, so they are this much less deep than wide. */
export const STONE_SLANT = 0.86;

const face = ({ x, y, radius }: Disc, inset: number, drop = 0) =>
  oval(x, y + drop, radius * inset, radius * inset * STONE_SLANT * 0.9);

/** Every stone as it waits. Filled ones are drawn over these. */
export const paintEmptyStones = (stones: readonly Stone[]): Drawing => [
  coat("#cdb68a", stones.map((stone) => face(stone, 0.72, 2.5)).join(""), { night: "#3a4078" }),
  coat("#f0e2c2", stones.map((stone) => face(stone, 0.72, -1)).join(""), { night: "#8e96cf" }),
];

export const paintNextStone = (stone: Stone): Drawing => [
  coat(INK.white, face(stone, 0.72, -1), { night: "#d5dbff" }),
  stroke(INK.teal, 2.5, face(stone, 0.9, 0.5), { night: "#5eead4" }),
];

const PETALS = ["#ff6fa5", "#a98af5", "#ff9447"] as const;

export function paintFlowers(stones: readonly Stone[], cheers: readonly number[]): Drawing {
  const flowers = stones.flatMap((stone, at) =>
    flowersBeside(stone, cheers[at] ?? 0).map(({ x, y }, n): Drawing => {
      const ring = (radius: number) =>
        repeated(5, (petal) =>
          disc(x + Math.sin(petal * 1.257) * 4.4, y - 11 - Math.cos(petal * 1.257) * 4.4, radius),
        );
      return [
        bright(
          "#2f9a6a",
          blade(x, y + 2, x - 8, y - 3, 3) +
            blade(x, y + 2, x + 8, y - 3, 3) +
            polygon(x - 1, y + 2, x, y - 11, x + 1, y + 2),
        ),
        bright(INK.white, ring(4.4)),
        bright(cycled(PETALS, stone.place + n), ring(3.3)),
        bright("#ffe680", disc(x, y - 11, 2.6)),
      ];
    }),
  );
  return joined(flowers);
}

export const FLAG_INK = { planted: "#4a2c00", waiting: "#33415c", waitingAtNight: "#eef1ff" };

function flagOf(planted: boolean, pole: string, cloth: string): Drawing {
  return [
    planted
      ? bright("#ffcb45", cloth)
      : coat(INK.white, cloth, { night: "#222a5c", opacity: 0.92 }),
    stroke(planted ? "#a8650a" : INK.slate, 1.5, cloth, { night: planted ? "#ffe9a3" : "#c3caf5" }),
    stroke(planted ? INK.bark : INK.slate, 2.5, pole, { night: "#c3caf5" }),
  ];
}

/** A swallow-tailed flag, wide enough to carry its milestone's name. */
export function paintBanners(banners: readonly Banner[]): Drawing {
  return joined(
    banners.map(({ x, y, width, height, pole, flag }) => {
      const out = pole.x === x ? 1 : -1;
      const tail = pole.x + out * width;
      return flagOf(
        flag.planted,
        `M${pair(pole.x, pole.y)}L${pair(pole.x, y - 3)}`,
        polygon(
          pole.x,
          y,
          tail,
          y,
          tail - out * 7,
          y + height / 2,
          tail,
          y + height,
          pole.x,
          y + height,
        ),
      );
    }),
  );
}

/** For a flag with no room for its name, as on the low card. */
export function paintPennant({ x, y, radius }: Stone, planted: boolean): Drawing {
  const foot = x + radius + 2;
  return flagOf(
    planted,
    `M${pair(foot, y - 8)}L${pair(foot, y - 46)}`,
    polygon(foot, y - 45, foot + 21, y - 37, foot, y - 29),
  );
}
