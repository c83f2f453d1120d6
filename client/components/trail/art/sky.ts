import type { Dice } from "@family-trail/core/trail";
import { INK } from "./colour";
import { bright, coat, glow, stroke, type Drawing } from "./drawing";
import { block, disc, dome, oval, repeated, shifted, sparkle } from "./outline";

/** From the top of the sky to the horizon. `haze` also tints whatever is far away. */
export const SKIES = {
  noon: { top: "#8fd3f4", haze: "#e6f8fb", dark: ["#0d1540", "#31508f"] },
  morning: { top: "#a9d8f5", haze: "#fff2d6", dark: ["#101342", "#4a4796"] },
  golden: { top: "#ffcfa0", haze: "#fff4d2", dark: ["#171240", "#7a4a8c"] },
  rose: { top: "#c9c2f5", haze: "#ffe6e4", dark: ["#151040", "#65479e"] },
  crisp: { top: "#86b6f0", haze: "#eaf3ff", dark: ["#07173a", "#1f6484"] },
} as const;

export type Sky = (typeof SKIES)[keyof typeof SKIES];

export interface SkyView {
  width: number;
  horizon: number;
  /** The side that the landmark leaves free, from 0 to 1. */
  openSide: number;
  dice: Dice;
}

const CLOUD =
  dome(-20, 0, 16, 12) + dome(-2, 0, 18, 23) + dome(18, 0, 17, 14) + oval(0, 0, 40, 3.5);
const CRESCENT = "M4 -17C-20 -19 -25 14 -2 17Q10 18 16 8C0 12 -9 -7 4 -17Z";
const BIRD = "M-6 -2Q-2 -4 0 1Q2 -4 6 -2";

function aurora({ width, horizon }: SkyView): Drawing {
  const curtain = (y: number) =>
    `M0 ${y}C${width * 0.3} ${y - 60} ${width * 0.55} ${y + 40} ${width} ${y - 36}L${width} ${y + 30}C${width * 0.6} ${y + 84} ${width * 0.3} ${y - 10} 0 ${y + 56}Z`;
  return [
    bright("#5df2c0", curtain(Math.round(horizon * 0.3)), {
      only: "night",
      fade: "clear",
      opacity: 0.55,
    }),
    bright("#b48cff", curtain(Math.round(horizon * 0.48)), {
      only: "night",
      fade: "clear",
      opacity: 0.35,
    }),
  ];
}

function rainbow({ width, horizon }: SkyView): Drawing {
  return ["#f9a3b4", "#fdd98a", "#a8e6b8", "#a3c8f7"].map((colour, band) => {
    const radius = horizon * 0.72 - band * 7;
    const arc = dome(width / 2, horizon, radius * 1.15, radius).slice(0, -1);
    return stroke(colour, 7, arc, { only: "day", opacity: 0.75 });
  });
}

export const SKY_SIGHTS = { aurora, rainbow };

export function paintSky(sky: Sky, view: SkyView, sight?: keyof typeof SKY_SIGHTS): Drawing {
  const { width, horizon, openSide, dice } = view;
  const whole = block(width / 2, horizon + 30, width, horizon + 30);
  const small = Math.min(1, horizon / 150);
  const [x, y] = [width * (0.16 + openSide * 0.68) + dice(-16, 16), horizon * dice(0.33, 0.4)];
  const anywhere = (draw: (x: number, y: number) => string) =>
    draw(dice(0, width), dice(4, horizon * 0.8));
  const clouds = repeated(width / 140, (n) =>
    shifted(
      CLOUD,
      n * 140 + dice(20, 110),
      horizon * (n % 2 ? dice(0.26, 0.34) : dice(0.44, 0.56)),
      dice(0.55, 0.95) * small,
    ),
  );
  const birds = repeated(3, (n) =>
    shifted(
      BIRD,
      width / 2 + (n - 2 + openSide * 2) * 17,
      horizon * dice(0.36, 0.5),
      dice(0.6, 0.9) * small,
    ),
  );
  return [
    coat(sky.top, whole, { fade: sky.haze, only: "day" }),
    bright(sky.dark[0], whole, { fade: sky.dark[1], only: "night" }),
    ...(sight ? SKY_SIGHTS[sight](view) : []),
    bright(
      "#cfdcff",
      repeated(width / 8, () => anywhere((sx, sy) => block(sx, sy, 1.3, 1.3))),
      { only: "night", opacity: 0.8 },
    ),
    bright(
      "#fff6d6",
      repeated(width / 44, () => anywhere((sx, sy) => sparkle(sx, sy, dice(2, 4.5)))),
      { only: "night" },
    ),
    coat("#fffbe0", disc(x, y, 74 * small), { halo: true, only: "day" }),
    coat("#fff6c9", disc(x, y, 29 * small), { opacity: 0.55, only: "day" }),
    coat("#ffe07a", disc(x, y, 21 * small), { only: "day" }),
    glow(x, y, 64 * small, "#b9ccff"),
    bright("#fff6d6", shifted(CRESCENT, x, y, small), { only: "night" }),
    coat(INK.white, clouds, { opacity: 0.9, only: "day" }),
    stroke(INK.slate, 1.2, birds, { opacity: 0.55, only: "day" }),
  ];
}

export const CLOUD_COLOUR = { day: INK.white, night: "#5a64ad" };

/**
 * The bank of cloud through which the trail climbs from one stretch to the next. Both stretches
 * draw it from the same dice, centred on their shared edge at `y`.
 */
export function paintCloudBank(width: number, y: number, dice: Dice): Drawing {
  const puffs = (reach: number) =>
    block(width / 2, y + 7, width, 14) +
    repeated(width / 34 + 1, (n) =>
      oval(n * 34 + dice(-8, 8), y + dice(-5, 5), dice(22, 32), reach * dice(0.6, 1)),
    );
  return [
    coat(INK.white, puffs(34), { night: "#4b56a0", opacity: 0.5 }),
    coat(CLOUD_COLOUR.day, puffs(21), { night: CLOUD_COLOUR.night }),
  ];
}

export function fireflies(width: number, top: number, bottom: number, dice: Dice): Drawing {
  const swarm = Array.from({ length: Math.ceil((width * (bottom - top)) / 8000) }, () => ({
    x: dice(0, width),
    y: dice(top, bottom),
  }));
  const dots = (radius: number) => swarm.map(({ x, y }) => disc(x, y, radius)).join("");
  return [
    bright("#e6ff9e", dots(4.5), { only: "night", opacity: 0.16 }),
    bright("#f4ffc2", dots(1.3), { only: "night" }),
  ];
}
