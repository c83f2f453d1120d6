import { INK, shaded } from "@/components/trail/art/colour";
import { coat, stroke } from "@/components/trail/art/drawing";
import { shifted } from "@/components/trail/art/outline";
import { arm, cheeks, EAR_PINK, eyes, leg, mouth, nose, torso, type Animal } from "./parts";
import { both, symmetric } from "./shapes";

export function cat(): Animal {
  const [fur, stripes] = ["#a3aec6", "#6f7b9c"];
  return {
    head: (mood) => [
      coat(fur, symmetric("M0 -18Q4 -18 7 -17.4Q13 -27 21 -29.6Q25.6 -21 23 -8C30 8 20 20 0 20")),
      coat(EAR_PINK, both("M12 -16.4Q15.4 -21.6 19.4 -23.6Q21.4 -18.6 20.2 -12Z")),
      coat(INK.white, symmetric("M0 -1C3 4 12 5 12 12C12 18 6 20 0 20")),
      stroke(stripes, 2.2, `M0 -16.6L0 -9.6${both("M5.4 -15.8L4.8 -11.4")}`),
      cheeks(16, 7.5),
      stroke(shaded(stripes, 0.3), 1, both("M21 5L30.4 3.2M21 8.6L30 10.4")),
      ...eyes(mood, 10.5, 0, 1.08),
      ...mouth(mood, 10.4),
      nose(6.6, 0.8, "#ec7f96"),
    ],
    torso: torso(fur, INK.white),
    arm: arm(fur, INK.white),
    leg: leg(fur, INK.white),
    tail: [
      coat(
        shaded(fur, 0.08),
        "M2 4C-16 7 -26 -3 -24 -17C-23.4 -22 -24 -25 -28 -26C-33 -28 -31 -34.6 -25.6 -33.4C-17 -31.4 -15.6 -24 -16.4 -16C-17 -7 -11 -2 2 -4Z",
      ),
      stroke(stripes, 2.4, "M-22.8 -17L-17.6 -16.4M-21.6 -7.4L-16.6 -9.4M-23.4 -26L-19.8 -28.6"),
    ],
  };
}

export function dog(): Animal {
  const [fur, patch] = ["#efbd72", "#96603c"];
  const ear = "M-3 -2C4 -6 11 0 13 10C15 20 11 26 6 25C0 24 1 10 -3 -2Z";
  return {
    head: (mood) => [
      coat(fur, symmetric("M0 -21C13 -21 20 -14 22 -2C25 13 14 20 0 20")),
      coat(INK.cream, symmetric("M0 -21L2.4 -20.9C3 -12 2.6 -4 5.6 1C15 4 15.4 20 0 20")),
      coat(patch, both(shifted(ear, 16, -16, 1, mood === "glad" ? -0.6 : 0))),
      cheeks(15, 7),
      ...eyes(mood, 10, -2.4),
      ...(mood === "content"
        ? [coat("#ff94a2", symmetric("M0 10.4L2.8 11.6C3.4 16 2 17.4 0 17.4"))]
        : []),
      ...mouth(mood, 10.2),
      nose(5.2, 1.25),
    ],
    torso: torso(fur, INK.cream),
    arm: arm(fur, INK.cream),
    leg: leg(fur, INK.cream),
    tail: [
      coat(patch, "M2 4C-14 6 -24 -5 -22 -20Q-20 -23 -17.6 -20C-15 -10 -9 -5 2 -5Z"),
      coat(INK.cream, "M-21.6 -11.6Q-22.6 -15.6 -22 -20Q-20 -23 -17.6 -20Q-16.8 -16.6 -15.2 -14Z"),
    ],
  };
}
