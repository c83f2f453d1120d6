import { INK, shaded } from "@/components/trail/art/colour";
import { coat, stroke } from "@/components/trail/art/drawing";
import { disc, discs, oval, pair, repeated, shifted } from "@/components/trail/art/outline";
import {
  arm,
  beak,
  birdFoot,
  cheeks,
  EAR_PINK,
  EGG,
  eyes,
  leg,
  mouth,
  nose,
  SMILES,
  torso,
  type Animal,
} from "./parts";
import { both, mirrored, symmetric } from "./shapes";

export function fox(): Animal {
  const [fur, socks] = ["#f2853f", "#74432f"];
  return {
    head: (mood) => [
      coat(shaded(fur, 0.06), both("M4 -17C8 -27 15 -34 22 -36C27 -28 26 -16 21 -6Z")),
      coat(socks, both("M10.5 -16C13 -22 16.5 -27 20.4 -29.4C22.6 -24 22 -17 19.5 -10Z")),
      coat(fur, symmetric("M0 -20C12 -20 20 -14 22.5 -4C23.5 0 26 3 29.5 5C25 15 11 20 0 20")),
      coat(INK.cream, symmetric("M0 7C5 7 6 2 12 2C18 2 23 5 29.5 5C25 15 11 20 0 20")),
      cheeks(16.5, 7.5),
      ...eyes(mood, 10, -2),
      ...mouth(mood, 11.4),
      nose(7),
    ],
    torso: torso(fur, INK.cream),
    arm: arm(fur, socks),
    leg: leg(fur, socks),
    tail: [
      coat(
        shaded(fur, 0.06),
        "M3 4C-16 11 -35 1 -35 -17C-35 -25 -33 -31 -34 -37C-21 -35 -12 -27 -11 -17C-10 -9 -5 -6 3 -6Z",
      ),
      coat(
        INK.cream,
        "M-35 -17C-35 -25 -33 -31 -34 -37C-25 -35.6 -18 -31.4 -14.2 -25.6L-20 -25L-21 -19L-27 -22L-30 -15.6Z",
      ),
    ],
  };
}

export function rabbit(): Animal {
  const fur = "#f3e6dc";
  const ear = (width: number, length: number) =>
    symmetric(`M0 ${-length}C${width} ${-length} ${width * 1.3} ${-length / 2} ${width / 2} 0L0 0`);
  const ears = (outline: string, droop: number) =>
    shifted(outline, 8, -12, 1, 0.14) + mirrored(shifted(outline, 8, -12, 1, droop));
  return {
    head: (mood) => {
      const droop = mood === "asleep" ? 1 : 0.36;
      return [
        coat(shaded(fur, 0.05), ears(ear(7.4, 27), droop)),
        coat(EAR_PINK, ears(ear(3.6, 22.5), droop)),
        coat(fur, symmetric("M0 -17C12 -17 19 -10 21.5 0C25 13 14 20 0 20")),
        coat(INK.white, oval(0, 10.5, 9.5, 7.5)),
        cheeks(15, 8.5),
        ...eyes(mood, 9.5, 1),
        ...mouth(mood, 10.6),
        nose(6.8, 0.8, "#ec7f96"),
      ];
    },
    torso: torso(fur, INK.white),
    arm: arm(fur),
    leg: leg(fur, shaded(fur, 0.12)),
    tail: [coat(INK.white, discs(-7, -1, 6.5, -11, -4, 4, -12, 1, 4, -7, 4, 4, -6, -6, 3.6))],
  };
}

export function bear(): Animal {
  const [fur, pale] = ["#b97c4e", "#f6dcb4"];
  return {
    head: (mood) => [
      coat(shaded(fur, 0.08), both(disc(17.5, -17, 8.4))),
      coat(pale, both(disc(17.8, -17, 4.4))),
      coat(fur, symmetric("M0 -21C14 -21 22 -13 24.5 -1C27 13 15 20 0 20")),
      coat(pale, oval(0, 9, 10.5, 8.6)),
      cheeks(17, 7),
      ...eyes(mood, 10.5, -2),
      ...mouth(mood, 10.2),
      nose(5.2, 1.2),
    ],
    torso: [coat(fur, oval(0, -24, 18.5, 17.5)), coat(pale, oval(1, -20.5, 11, 11))],
    arm: arm(fur),
    leg: leg(fur),
    tail: [coat(shaded(fur, 0.12), disc(-7, 0, 5))],
  };
}

/** A ball of spines, each swept a little to one side. */
function spines(x: number, y: number, radius: number, count: number): string {
  const at = (step: number, reach: number) => {
    const angle = (step * 2 * Math.PI) / count;
    return pair(x + Math.sin(angle) * radius * reach, y - Math.cos(angle) * radius * reach * 0.88);
  };
  const spine = (n: number) =>
    `Q${at(n + 0.15, 0.93)} ${at(n + 0.5, 1)}Q${at(n + 0.85, 0.93)} ${at(n + 1, 0.8)}`;
  return `M${at(0, 0.8)}${repeated(count, spine)}Z`;
}

export function hedgehog(): Animal {
  const [skin, spine] = ["#f7dcb2", "#7d563f"];
  return {
    head: (mood) => [
      coat(spine, spines(0, -6, 33, 17)),
      coat("#a6764f", spines(0, -4, 26.5, 15)),
      coat(skin, symmetric("M0 -8C4 -15 18 -16 20.5 -1C23 13 12 20 0 20")),
      cheeks(14.5, 8.5),
      ...eyes(mood, 9, 1),
      ...mouth(mood, 11.6, SMILES.plain),
      nose(7.4),
    ],
    back: [coat(spine, spines(-2, -27, 27, 15))],
    torso: torso("#e8bf8a", INK.cream),
    arm: arm(skin),
    leg: leg("#e8bf8a"),
  };
}

export function owl(): Animal {
  const [feathers, pale] = ["#9a7fd6", "#f3ecff"];
  const tuck = (x: number, y: number) => shifted("M-2.6 0Q0 3.6 2.6 0", x, y);
  return {
    head: (mood) => [
      coat(
        feathers,
        symmetric("M0 -19Q9 -19 14 -21Q20 -23 24 -28Q27 -19 23.5 -11C29 6 22 21 0 21"),
      ),
      coat(pale, symmetric("M0 -6C5 -16 22 -13 22 1C22 13 10 17 0 15")),
      ...(mood === "content" ? [coat(INK.gold, both(disc(10.5, 0, 6.8)))] : []),
      cheeks(15.5, 9),
      ...eyes(mood, 10.5, 0, 1.35),
      ...beak(mood, 6.5, 3.8, "#f59e3b"),
    ],
    torso: [
      coat(feathers, EGG),
      coat(pale, oval(1, -21, 14, 15)),
      stroke(
        feathers,
        1.4,
        tuck(-6, -22) + tuck(1, -22) + tuck(8, -22) + tuck(-2.5, -15) + tuck(4.5, -15),
      ),
    ],
    arm: [
      coat(shaded(feathers, 0.22), symmetric("M0 -3C7 -3 10 8 9 20Q7 23 4.6 20.6Q3.4 27 0 27")),
    ],
    leg: birdFoot("#f59e3b"),
    tail: [coat(shaded(feathers, 0.22), "M0 -4L0 8L-14 11Q-18 9 -14.6 6.4Q-19 3.6 -14 1.6Z")],
  };
}

export function frog(): Animal {
  const [skin, pale] = ["#6cc757", "#eef9c4"];
  return {
    head: (mood) => [
      coat(skin, symmetric("M0 -10L4 -10C4 -26 25 -26 24 -8C33 4 27 20 0 20")),
      coat(pale, symmetric("M0 12Q14 12 24.6 9.6C21 16 13 20 0 20")),
      ...(mood === "content" ? [coat(INK.white, both(disc(14, -11.5, 6.8)))] : []),
      cheeks(19.5, 3.5),
      ...eyes(mood, 13.6, -11.2, 1.25),
      ...mouth(mood, 4, SMILES.wide, 1.6),
      coat(shaded(skin, 0.4), both(disc(2.6, -1.6, 0.9))),
    ],
    torso: torso(skin, pale),
    arm: [
      coat(
        shaded(skin, 0.08),
        oval(0, 7, 3.6, 11) + discs(-3.6, 17, 2.4, 0, 19, 2.5, 3.6, 17, 2.4),
      ),
    ],
    leg: [coat(shaded(skin, 0.08), oval(2.6, 0.6, 8, 7.4)), ...birdFoot(shaded(skin, 0.16))],
  };
}
