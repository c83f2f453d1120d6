/** What lies between the ground and the sky. */
import type { Dice, Point } from "@family-trail/core/trail";
import { blend, INK, shaded } from "./colour";
import { coat, stroke, type Drawing } from "./drawing";
import { block, disc, dome, polygon, repeated, shifted, slope, spire } from "./outline";

export interface Distance {
  width: number;
  /** Where it meets the ground. */
  base: number;
  /** How far it may rise. */
  rise: number;
  colour: string;
  haze: string;
  dice: Dice;
}

/** A gently uneven line across the picture, between `y` and `swell` above it. */
export function skyline(
  width: number,
  y: number,
  swell: number,
  span: number,
  dice: Dice,
): Point[] {
  const start = -dice(0, span);
  const high = dice() < 0.5 ? 0 : 1;
  return Array.from({ length: Math.ceil(width / span) + 2 }, (_, n) => ({
    x: start + n * span,
    y: y - swell * (n % 2 === high ? dice(0.7, 1) : dice(0, 0.3)),
  }));
}

/** The same shapes twice: tall and pale behind, lower and stronger in front. */
function inTwoRows(view: Distance, row: (colour: string, rise: number) => Drawing): Drawing {
  return [
    ...row(blend(view.colour, view.haze, 0.55), view.rise),
    ...row(view.colour, view.rise * 0.66),
  ];
}

function across({ width, dice }: Distance, span: number): number[] {
  const start = -dice(0, span / 2);
  return Array.from(
    { length: Math.ceil(width / span) + 1 },
    (_, n) => start + (n + dice(-0.15, 0.15)) * span,
  );
}

const hills = (view: Distance): Drawing =>
  inTwoRows(view, (colour, rise) => [
    coat(
      colour,
      slope(
        skyline(view.width, view.base - rise * 0.25, rise * 0.5, 120, view.dice),
        view.base + 30,
      ),
      { fade: blend(colour, view.haze, 0.5) },
    ),
  ]);

const PEAK = polygon(
  -1.25,
  0.2,
  -0.52,
  -0.52,
  -0.4,
  -0.56,
  0,
  -1,
  0.34,
  -0.62,
  0.5,
  -0.56,
  1.25,
  0.2,
);
const PEAK_SHADE = polygon(
  0,
  -1,
  0.34,
  -0.62,
  0.5,
  -0.56,
  0.9,
  -0.16,
  0.3,
  0.2,
  0.1,
  -0.3,
  -0.1,
  -0.6,
);
const PEAK_SNOW = polygon(
  0,
  -1,
  0.3,
  -0.7,
  0.2,
  -0.6,
  0.1,
  -0.7,
  0,
  -0.6,
  -0.1,
  -0.7,
  -0.3,
  -0.6,
  -0.3,
  -0.7,
);

const peaks = (view: Distance): Drawing =>
  inTwoRows(view, (colour, rise) => {
    const row = across(view, rise * 1.5).map((x) => ({ x, size: rise * view.dice(0.78, 1.12) }));
    const all = (outline: string) =>
      row.map(({ x, size }) => shifted(outline, x, view.base, size)).join("");
    return [
      coat(colour, all(PEAK), { fade: blend(colour, view.haze, 0.55) }),
      coat(INK.white, all(PEAK_SNOW), { night: "#8fa6d9" }),
      coat(shaded(colour, 0.5), all(PEAK_SHADE), { fade: "clear", opacity: 0.35 }),
    ];
  });

const mesas = (view: Distance): Drawing =>
  inTwoRows(view, (colour, rise) => {
    const row = across(view, rise * 1.7).map((x) => ({
      x,
      half: rise * view.dice(0.16, 0.42),
      top: view.base - rise * view.dice(0.55, 0.95),
    }));
    const [foot, floor] = [view.base - rise * 0.3, view.base + 20];
    return [
      coat(
        colour,
        row
          .map(({ x, half, top }) =>
            polygon(
              x - half - rise * 0.7,
              floor,
              x - half - 5,
              foot,
              x - half,
              top + 4,
              x - half + 5,
              top,
              x + half - 4,
              top,
              x + half,
              top + 5,
              x + half + 5,
              foot,
              x + half + rise * 0.7,
              floor,
            ),
          )
          .join(""),
        { fade: blend(colour, view.haze, 0.45) },
      ),
      coat(
        shaded(colour, 0.5),
        row
          .map(({ x, half, top }) =>
            polygon(
              x + half * 0.4,
              top,
              x + half - 4,
              top,
              x + half,
              top + 5,
              x + half + 5,
              foot,
              x + half + rise * 0.7,
              floor,
              x + half * 0.6,
              floor,
            ),
          )
          .join(""),
        { fade: "clear", opacity: 0.3 },
      ),
    ];
  });

const crags = (view: Distance): Drawing =>
  inTwoRows(view, (colour, rise) => [
    coat(
      colour,
      across(view, rise * 0.8)
        .map((x) => {
          const height = rise * view.dice(0.6, 1.2) + 20;
          return (
            dome(x, view.base + 20, rise * 0.34, height) +
            dome(x + rise * 0.26, view.base + 20, rise * 0.3, height * 0.7)
          );
        })
        .join(""),
      { fade: blend(colour, view.haze, 0.75) },
    ),
  ]);

function sea({ width, base, rise, colour, haze, dice }: Distance): Drawing {
  const level = base - rise * 0.55;
  const small = rise / 100;
  const boats = [dice(0.08, 0.3), dice(0.42, 0.55), dice(0.7, 0.92)].map((share) => ({
    x: width * share,
    y: level + dice(8, 24) * small,
  }));
  const fleet = (outline: string) =>
    boats.map(({ x, y }) => shifted(outline, x, y, small * (0.5 + (y - level) / 40))).join("");
  const ripples = repeated(width / 22, () =>
    shifted("M0 0L14 0", dice(0, width), dice(level + 5, base), dice(0.4, 1.3)),
  );
  return [
    coat(
      blend("#4f9fb0", haze, 0.45),
      slope(skyline(width, level + 10, rise * 0.34, 80, dice), level + 12),
    ),
    coat(colour, block(width / 2, base + 30, width, base + 30 - level), { fade: "#a6ecec" }),
    stroke(INK.white, 1.2, ripples, { opacity: 0.6, night: "#a9c4ff" }),
    coat(INK.white, fleet(polygon(-1, -4, -1, -24, -13, -4) + polygon(1, -4, 1, -19, 10, -4)), {
      night: "#b9c6ee",
    }),
    coat(INK.red, fleet(block(0, 2, 16, 4.5, 25))),
  ];
}

function rooftops(view: Distance): Drawing {
  const { base, rise, dice } = view;
  const small = rise / 100;
  const houses = across(view, 27 * small).map((x) => ({
    x,
    height: dice(26, 52) * small,
    wide: dice(20, 26) * small,
  }));
  const all = (draw: (house: (typeof houses)[number], n: number) => string) =>
    houses.map(draw).join("");
  return [
    ...hills({ ...view, rise: rise * 1.2 }),
    coat(
      "#eef0ee",
      all(({ x, height, wide }, n) => (n % 2 ? "" : block(x, base + 10, wide, height + 10))),
    ),
    coat(
      "#e3dcdc",
      all(({ x, height, wide }, n) => (n % 2 ? block(x, base + 10, wide, height + 10) : "")),
    ),
    coat(
      "#dbaaa2",
      all(({ x, height, wide }, n) => (n % 3 ? spire(x, base - height, wide + 4, 13 * small) : "")),
    ),
    coat(
      "#9fbccb",
      all(({ x, height, wide }, n) =>
        n % 3 ? "" : block(x, base - height, wide + 4, 10 * small, wide / 2),
      ),
    ),
    coat(
      "#bcc6d4",
      all(({ x, height }) =>
        repeated(4, (n) =>
          dice() < 0.25
            ? ""
            : block(
                x + (n % 2 ? 5 : -5) * small,
                base - height + (n < 2 ? 11 : 22) * small,
                4 * small,
                6 * small,
              ),
        ),
      ),
      { night: INK.lamplight },
    ),
  ];
}

export const DISTANCES = { hills, peaks, mesas, crags, sea, rooftops };

/** A wood along the edge of the ground, too far off for single trees to show. */
export function treeLine(shape: "pointed" | "round", view: Distance): Drawing {
  const { base, rise, colour, dice } = view;
  const phase = dice(0, 6);
  const trees = across(view, 9).map((x) => {
    const height = rise * (0.17 + 0.13 * Math.sin(phase + x / 47)) * dice(0.75, 1.2);
    return shape === "pointed"
      ? spire(x, base + 12, 17, height * 1.3 + 14)
      : disc(x, base + 10 - height, 9) + block(x, base + 16, 14, height + 6);
  });
  return [coat(colour, trees.join(""))];
}
