import type { ViewStyle } from "react-native";
import { motion } from "./motion";

/** One walk between two places. A place is a stone's number, or a fraction in mid-hop. */
export interface Leg {
  from: number;
  to: number;
  /** 0 for a walker who stands still. */
  duration: number;
  /** With reduced motion the walker fades in at the end of the leg. */
  fades?: boolean;
}

const POSES_PER_HOP = 10;

export const standingAt = (place: number): Leg => ({ from: place, to: place, duration: 0 });

/** The place after a share of the leg's time, with a soft start and a soft landing. */
export const placeOn = ({ from, to }: Leg, time: number): number =>
  time >= 1 ? to : from + ((to - from) * (1 - Math.cos(time * Math.PI))) / 2;

/** The style of something that moves with the walker. */
export function alongLeg(leg: Leg, poseAt: (place: number, time: number) => ViewStyle) {
  const hops = Math.ceil(Math.abs(leg.to - leg.from));
  return motion(leg.duration, Math.max(1, hops * POSES_PER_HOP), (time) =>
    poseAt(placeOn(leg, time), time),
  );
}
