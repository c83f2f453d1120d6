/** What progress adds to a scene: stones, flags, flowers and the ring around the next stone. */
import {
  cycled,
  flowersBeside,
  type Banner,
  type Disc,
  type Pennant,
  type Stone,
  type StoneFace,
} from "@family-trail/core/trail";
import { INK } from "./colour";
import { bright, coat, joined, placed, stroke, type Drawing } from "./drawing";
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

/** Draws something for each stone that has been laid. */
export const paintEachLaid = (
  stones: readonly Stone[],
  faces: readonly StoneFace[],
  paint: (stone: Stone, face: StoneFace) => Drawing[],
): Drawing => joined(stones.flatMap((stone, at) => (faces[at] ? paint(stone, faces[at]) : [])));

/** A rim in the owner's colour around a white face. The step's picture is laid on it as text. */
export const paintLaidStone = ({ x, y, radius }: Stone, { color }: StoneFace): Drawing[] => [
  [
    bright(color ?? INK.slate, oval(x, y, radius * 0.97, radius * 0.9)),
    bright(INK.white, oval(x, y - radius * 0.06, radius * 0.85, radius * 0.73)),
  ],
];

const PETALS = ["#ff6fa5", "#a98af5", "#ff9447"] as const;

function flower(colour: string): Drawing {
  const ring = (radius: number) =>
    repeated(5, (n) => disc(Math.sin(n * 1.257) * 4.4, -11 - Math.cos(n * 1.257) * 4.4, radius));
  return [
    bright(
      "#2f9a6a",
      blade(0, 2, -8, -3, 3) + blade(0, 2, 8, -3, 3) + polygon(-1, 2, 0, -11, 1, 2),
    ),
    bright(INK.white, ring(4.4)),
    bright(colour, ring(3.3)),
    bright("#ffe680", disc(0, -11, 2.6)),
  ];
}

export const paintFlowers = (stone: Stone, { cheers }: StoneFace): Drawing[] =>
  flowersBeside(stone, cheers).map(({ x, y, size }, n) =>
    placed(flower(cycled(PETALS, stone.place + n)), x, y, size),
  );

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

/** A flag without its name. It waits in the middle of its stone, and is planted on the rim. */
function paintPennant({ stone: { x, y, radius }, flag: { planted } }: Pennant): Drawing {
  const flag = flagOf(planted, "M0 0L0 -30", polygon(0, -29, 19, -22, 0, -15));
  const foot = planted
    ? { x: x + radius * 0.25, y: y - radius * 0.84 }
    : { x: x - radius * 0.2, y };
  return placed(flag, foot.x, foot.y, Math.max(0.7, radius / 27));
}

export const paintPennants = (pennants: readonly Pennant[]) => joined(pennants.map(paintPennant));
