import { INK, shaded } from "@/components/trail/art/colour";
import { coat, stroke } from "@/components/trail/art/drawing";
import { disc, oval, shifted } from "@/components/trail/art/outline";
import {
  arm,
  beak,
  birdFoot,
  cheeks,
  EGG,
  eyes,
  leg,
  mouth,
  nose,
  SMILES,
  torso,
  type Animal,
  type Mood,
} from "./parts";
import { both, symmetric, turned } from "./shapes";

export function penguin(): Animal {
  const [feathers, orange] = ["#3d4f7c", "#fba53b"];
  return {
    head: (mood) => [
      coat(
        feathers,
        oval(0, 2, 23, 21) + "M-3 -18Q-6 -23 -4 -26Q0 -24 0.6 -21Q3 -25.6 7 -25Q6 -20 3 -18Z",
      ),
      coat(INK.white, symmetric("M0 -2C3 -14 18.6 -12 18.6 4C18.6 16 10 22 0 22")),
      cheeks(13.4, 8.6),
      ...eyes(mood, 9, 1.4),
      ...beak(mood, 7.4, 5.4, orange),
    ],
    torso: [coat(feathers, EGG), coat(INK.white, oval(1, -23, 16, 17.5))],
    arm: [coat(shaded(feathers, 0.3), symmetric("M0 -3C6 -3 7.4 8 6 16C5 22 2.4 27 0 27"))],
    leg: birdFoot(orange),
    tail: [coat(shaded(feathers, 0.3), "M0 -6L0 9Q-10 12 -17 8Q-9 3 0 -6Z")],
  };
}

export function panda(): Animal {
  const [fur, black] = ["#fdfaf3", "#454560"];
  return {
    head: (mood) => [
      coat(black, both(disc(18, -16.5, 8.4))),
      coat(fur, symmetric("M0 -21C14 -21 22 -13 25 -1C28 13 15 20 0 20")),
      coat(black, both(shifted(oval(0, 0, 6.8, 8.2), 11, -0.2, 1, -0.5))),
      ...(mood === "content" ? [coat(INK.white, both(oval(10.4, -1, 3.9, 4.6)))] : []),
      cheeks(18, 9.6),
      ...eyes(mood, 10, -1.1, 1.08, INK.white),
      ...mouth(mood, 11.2),
      nose(6.8),
    ],
    torso: [
      coat(fur, oval(0, -24, 18.5, 17.5)),
      coat(black, symmetric("M0 -42C10 -42 17 -35 18.4 -26Q9 -24 0 -24")),
    ],
    arm: arm(black),
    leg: leg(black),
    tail: [coat(black, disc(-7, 0, 4.6))],
  };
}

const TRUNK = "M-5.4 3C-6 13 -3 23 7 23C12 23 15.4 20 16 16Q14 12.6 10.6 14.4C9 18 5 16.6 5.2 3";

/** A glad elephant swings it aside, which shows its mouth. */
const trunk = (mood: Mood) => shifted(TRUNK, 0, 0, 1, mood === "glad" ? -0.5 : 0);

export function elephant(): Animal {
  const hide = "#94b9e6";
  return {
    head: (mood) => [
      coat(shaded(hide, 0.1), both("M13 -13C22 -26 39 -20 38 -4C37.4 10 27 19 16 11Z")),
      coat("#f6c3d2", both("M17 -9C24 -19 34 -14.6 33.4 -4C33 6 26 12 18 7Z")),
      coat(hide, oval(0, -0.5, 21.5, 20.5)),
      stroke(shaded(hide, 0.3), 1.3, "M0 -21L0 -25.6M-2.4 -21L-4.6 -24.4M2.4 -21L4.6 -24.4"),
      cheeks(14.6, 6),
      ...eyes(mood, 10, -3),
      ...(mood === "glad"
        ? turned(mouth(mood, 0), [-4.6, 10.4, 0.25])
        : [stroke(shaded(hide, 0.6), 1.4, "M-11 10.4Q-8.6 13.6 -4.6 13.4")]),
      coat(hide, trunk(mood)),
      stroke(shaded(hide, 0.3), 1.2, trunk(mood)),
    ],
    torso: [coat(hide, oval(0, -24, 18.5, 17.5)), coat("#cfe2f8", oval(1, -20.5, 11, 11))],
    arm: arm(hide),
    leg: [
      coat(shaded(hide, 0.08), symmetric("M0 -5C4 -5 6 -2 6 1L6.4 11Q6.4 13.4 4 13.4L0 13.4")),
      coat(INK.cream, oval(0, 11.7, 1.6, 1.6) + both(oval(3.8, 11.7, 1.5, 1.6))),
    ],
    tail: [
      coat(shaded(hide, 0.16), "M0 2Q-10 4 -15.6 -2Q-22 -2 -22 -9Q-15 -10 -13.6 -4Q-9 0.6 0 -1.6Z"),
    ],
  };
}

export function dragon(): Animal {
  const [scales, pale, crest] = ["#35b9a2", "#fdf0b8", "#f7836b"];
  return {
    head: (mood) => [
      coat(INK.gold, both("M8 -18Q10 -28 18.6 -32Q20 -23 17 -14Z")),
      coat(
        crest,
        symmetric("M0 -28Q4.6 -24 5 -18L0 -18") + both("M20 -10L31 -11L27.4 -5L32 -1L22 4Z"),
      ),
      coat(scales, symmetric("M0 -20.6C13 -20.6 21 -14 23 -2C26 13 15 20 0 20")),
      coat("#9fe5cd", oval(0, 10.4, 14, 9)),
      coat(shaded(scales, 0.4), both(oval(4.2, 6, 1.2, 1.5))),
      cheeks(17.6, 5),
      ...eyes(mood, 10.5, -3.6, 1.08),
      ...mouth(mood, 11.4, SMILES.wide, 0.9),
    ],
    back: [coat(crest, both("M8 -32Q20 -50 38 -47Q34 -41 36 -34Q29 -35 27.6 -27Q21 -30 12 -21Z"))],
    torso: [
      ...torso(scales, pale),
      stroke("#ecc971", 1.2, "M-7 -24Q1 -22 9 -24M-7 -18Q1 -16 9 -18"),
    ],
    arm: arm(scales),
    leg: leg(scales),
    tail: [
      coat(crest, "M-26 -6L-35 -9L-34 -20L-24 -14ZM-20 -3L-17 -10L-12.6 -3L-8 -10.6L-4 -4Z"),
      coat(shaded(scales, 0.08), "M3 7C-14 12 -27 4 -30.6 -13C-22 -3 -12 -2 3 -9Z"),
    ],
  };
}
