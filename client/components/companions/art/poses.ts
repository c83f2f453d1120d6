/** Puts an animal's parts together. It faces right, and wears its child's colour. */
import type { CompanionId } from "@family-trail/core/album";
import { INK, shaded, sunlit } from "@/components/trail/art/colour";
import { coat, joined, shadeOver, stroke, type Drawing } from "@/components/trail/art/drawing";
import { discs, oval, shifted, sparkle } from "@/components/trail/art/outline";
import * as faraway from "./faraway";
import type { Animal, Mood } from "./parts";
import * as pets from "./pets";
import { flipped, turned, type Joint } from "./shapes";
import { rimmed, undimmed } from "./finish";
import * as woodland from "./woodland";

const ANIMALS: Record<CompanionId, () => Animal> = { ...woodland, ...pets, ...faraway };

export const POSES = ["standing", "walking", "resting", "glad"] as const;
export type Pose = (typeof POSES)[number];

/** Every pose fits a square of this side, with its feet `ground` from the top. */
export const COMPANION_BOX = { side: 104, ground: 100 };

type Pair = readonly [left: Joint, right: Joint];

interface Stance {
  mood: Mood;
  /** Moves everything but the shadow. */
  body: Joint;
  head: Joint;
  tail: Joint;
  scarfEnd: Joint;
  arms: Pair;
  legs: Pair;
}

const STANCES: Record<Exclude<Pose, "resting">, Stance> = {
  standing: {
    mood: "content",
    body: [0, 0, 0],
    head: [0.5, -55, 0.06],
    tail: [-11, -15, 0],
    scarfEnd: [-7, -33, 0.1],
    arms: [
      [-12, -32, 0.5],
      [12, -32, -0.5],
    ],
    legs: [
      [-7.5, -13, 0],
      [7.5, -13, 0],
    ],
  },
  walking: {
    mood: "content",
    body: [0, -1, 0.08],
    head: [1.5, -55, -0.03],
    tail: [-11, -15, -0.16],
    scarfEnd: [-10, -35, 1.25],
    arms: [
      [-11, -31, 0.85],
      [11, -32, -1.15],
    ],
    legs: [
      [-6, -12, 0.7],
      [7, -13.5, -0.6],
    ],
  },
  glad: {
    mood: "glad",
    body: [0, -5, -0.03],
    head: [0, -54, -0.07],
    tail: [-11, -14, -0.14],
    scarfEnd: [-7, -33, 0.45],
    arms: [
      [-14, -30, 2.05],
      [14, -30, -2.05],
    ],
    legs: [
      [-8, -13, 0.5],
      [8, -13, -0.5],
    ],
  },
};

const SCARF = "M-16 -41L16 -41Q19 -37 16.6 -33.6Q0 -25.6 -16.6 -33.6Q-19 -37 -16 -41Z";
const SCARF_END = "M-3 0L3 0L4.6 15Q0 17 -4.6 15Z";

function upright(animal: Animal, pose: keyof typeof STANCES, colour: string): Drawing {
  const { mood, body, head, tail, scarfEnd, arms, legs } = STANCES[pose];
  const leftLeg = pose === "walking" ? animal.leg : flipped(animal.leg);
  const looseEnd = [
    coat(shaded(colour, 0.12), SCARF_END),
    stroke(sunlit(colour, 0.7), 1.5, "M-3.3 11.4Q0 12.6 3.3 11.4"),
  ];
  const parts = [
    ...turned(animal.tail ?? [], tail),
    ...(animal.back ?? []),
    ...joined([turned(leftLeg, legs[0]), turned(animal.leg, legs[1])]),
    ...joined(arms.map((joint) => turned(animal.arm, joint))),
    ...animal.torso,
    ...turned(looseEnd, scarfEnd),
    coat(colour, SCARF),
    ...turned(animal.head(mood), head),
  ];
  return turned(parts, body);
}

/** Tucked up under a quilt, with its head on a pillow. */
const asleep = (animal: Animal, colour: string): Drawing => [
  ...turned(animal.tail ?? [], [-25, -12, 0.55]),
  coat(
    "#fff1cf",
    "M-6 -18C10 -27 36 -27 46 -21Q50 -23 48.6 -17.6Q51 -10 48.4 -4Q50.4 1.6 44 -0.6Q20 2.6 -6 0Z",
  ),
  ...turned(animal.head("asleep"), [13, -32, 0.22]),
  coat(
    colour,
    "M-39 0C-43 -16 -32 -31 -18 -29C-9 -27.6 -6 -14 6 -10.6C14 -8.4 24 -9 27 0Q-6 3 -39 0Z",
  ),
  coat(
    sunlit(colour, 0.75),
    "M-18 -29C-9 -31 -3 -17 7 -13.6C16 -10.6 27 -11 30.6 -0.4L24 0.4C21 -6 13 -4.6 4 -7.4C-7 -11 -10 -25 -18 -29Z",
  ),
  coat(
    sunlit(colour, 0.6),
    sparkle(-27, -18, 4) +
      sparkle(-15, -9, 4) +
      discs(-32, -6, 1.4, -18, -19, 1.2, -4, -4, 1.4, -23, -5, 1),
  ),
];

const SNORE = "M-3 -3L3 -3L-3 3L3 3";

function paintAir(pose: Pose): Drawing {
  if (pose === "resting") {
    return [stroke("#8395d6", 1.8, shifted(SNORE, 41, -73, 0.8) + shifted(SNORE, 46, -85, 1.15))];
  }
  if (pose !== "glad") return [];
  return [
    coat(INK.gold, sparkle(-39, -80, 6.5) + sparkle(41, -84, 5) + sparkle(43, -25, 4.5)),
    coat(INK.pink, discs(-31, -92, 1.8, 46, -71, 1.9, 34, -13, 1.6)),
  ];
}

/** With its feet on the origin. It keeps its colours after dark. */
export function paintCompanion(id: CompanionId, pose: Pose, colour: string): Drawing {
  const animal = ANIMALS[id]();
  const figure = pose === "resting" ? asleep(animal, colour) : upright(animal, pose, colour);
  const shadow = { standing: 23, walking: 23, glad: 17, resting: 46 }[pose];
  return undimmed([shadeOver(oval(2, 0, shadow, 3.8), 0.18), ...rimmed(figure), ...paintAir(pose)]);
}
