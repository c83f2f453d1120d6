/** What the animals have in common. A head is about 48 by 40 units, around its own middle. */
import { INK, shaded } from "@/components/trail/art/colour";
import { coat, stroke, type Drawing } from "@/components/trail/art/drawing";
import { discs, oval, shifted } from "@/components/trail/art/outline";
import { both, symmetric } from "./shapes";

/** There is no sad, hungry or waiting one. */
export type Mood = "content" | "asleep" | "glad";

export interface Animal {
  head: (mood: Mood) => Drawing;
  /** Upright, with its origin on the ground. */
  torso: Drawing;
  /** Behind the torso and the arms, such as wings or spines. */
  back?: Drawing;
  /** These hang from their origin. A foot points right. */
  arm: Drawing;
  leg: Drawing;
  /** Grows to the left of its origin. */
  tail?: Drawing;
}

export const DARK = "#33293f";
export const EAR_PINK = "#f9b4bd";

export function eyes(mood: Mood, x: number, y: number, size = 1, lids = DARK): Drawing {
  if (mood === "content") {
    const [dx, dy, radius] = [0.9 * size, -1.3 * size, 1.15 * size];
    return [
      coat(DARK, both(oval(x, y, 2.9 * size, 3.6 * size))),
      coat(INK.white, discs(x + dx, y + dy, radius, dx - x, y + dy, radius)),
    ];
  }
  const lid = mood === "glad" ? "M-3.3 1.4Q0 -4.2 3.3 1.4" : "M-3.4 0Q0 3.8 3.4 0";
  return [stroke(lids, 1.9, both(shifted(lid, x, y, size)))];
}

export const cheeks = (x: number, y: number) =>
  coat("#ff9ea6", both(oval(x, y, 3.8, 2.6)), { opacity: 0.85 });

export const SMILES = {
  /** Hangs from a nose. */
  muzzle: "M0 -2.5L0 0M-4.6 0.2Q-2.2 3.2 0 0Q2.2 3.2 4.6 0.2",
  plain: "M-4 0.4Q0 4 4 0.4",
  wide: "M-8 -0.6Q0 5 8 -0.6",
};

export function mouth(mood: Mood, y: number, smile = SMILES.muzzle, size = 1): Drawing {
  const at = (outline: string) => shifted(outline, 0, y, size);
  if (mood !== "glad") return [stroke(DARK, 1.4, at(smile))];
  return [
    coat("#6b2b45", at("M-4.6 -0.4Q0 0.8 4.6 -0.4C4.8 8 -4.8 8 -4.6 -0.4Z")),
    coat("#ff94a2", at("M-2.8 4.6Q0 1.6 2.8 4.6Q0 7.2 -2.8 4.6Z")),
  ];
}

export const nose = (y: number, size = 1, colour = DARK) =>
  coat(
    colour,
    shifted(symmetric("M0 -2.2C2 -2.2 3.5 -1.8 3.5 -0.6C3.5 1 1.4 2.5 0 2.5"), 0, y, size),
  );

export function beak(mood: Mood, y: number, width: number, colour: string): Drawing {
  const upper = symmetric(`M0 -3Q${width * 0.7} -3 ${width} 0Q${width / 2} 2.6 0 4.4`);
  const open = symmetric(`M0 0L${width - 0.8} 0Q${width - 1} 7.5 0 8.6`);
  return [
    ...(mood === "glad" ? [coat("#c9503f", shifted(open, 0, y))] : []),
    coat(colour, shifted(upper, 0, y)),
  ];
}

export const PEAR = symmetric("M0 -42C9 -42 13 -35 15.5 -25C18 -14 14 -7 0 -7");
export const EGG = symmetric("M0 -50C14 -50 21 -42 22.5 -27C24 -11 14 -3.5 0 -3.5");

export const torso = (fur: string, belly: string): Drawing => [
  coat(fur, PEAR),
  coat(belly, oval(1, -21, 9.5, 11.5)),
];

const ARM = symmetric("M0 -4C3 -4 4.6 -2 4.6 1L4.4 14C4.4 17 2.4 18.6 0 18.6");
const PAW = symmetric("M0 10.6Q2.4 10.6 4.5 11.6L4.4 14C4.4 17 2.4 18.6 0 18.6");

/** Limbs are a shade darker than the fur, which sets them off from the torso. */
export const arm = (fur: string, paw?: string): Drawing => [
  coat(shaded(fur, 0.08), ARM),
  ...(paw ? [coat(paw, PAW)] : []),
];

export const leg = (fur: string, foot = shaded(fur, 0.16)): Drawing => [
  coat(shaded(fur, 0.08), symmetric("M0 -5C4 -5 5.8 -2 5.6 1L4.6 10L0 10")),
  coat(foot, "M-4.8 8C-2 6.4 3 6 6 7.4C10 9.2 9.6 13.4 6 13.4L-2 13.4C-5 13.4 -5.4 10.6 -4.8 8Z"),
];

export const birdFoot = (colour: string): Drawing => [
  coat(
    colour,
    "M-2.4 2L2.4 2L2.8 8C7 8 10.4 10 10 12.2Q9 14 6.4 13Q4 14.4 1.6 13.1Q-1.6 14.2 -3.6 12.6Q-4.4 10.4 -2.4 8Z",
  ),
];
