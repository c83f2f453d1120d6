import { clampTo, isAtLandmark, isFinishedByTick } from "@family-trail/core/trail";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import {
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useAppStore } from "@/hooks/useAppStore";
import { haptic } from "@/src/services/haptics";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectFamily } from "@/src/store/selectors";
import type { Trail } from "./useTrail";

/** However much happened while away, the walk shows only its last few stones. */
export const LONGEST_WALK = 5;
const HOP_MS = 480;
const STRIDE_MS = 260;

export interface Walk {
  /** The walker's stone; a fraction in mid-hop. */
  place: SharedValue<number>;
  opacity: SharedValue<number>;
  /** The stone at which the walker has just come to a landmark, if so. */
  arrivedAt: number | null;
}

/** Moves the walker from where this phone last showed it to where the goal stands. Key it by goal. */
export function useWalk({ goalId, done, total }: Trail): Walk {
  const store = useAppStore();
  const focused = useIsFocused();
  const calm = useReducedMotion();
  const [start] = useState(() => {
    const seen = store.getState().prefs.seenProgress[goalId] ?? Math.max(0, done - 1);
    return clampTo(seen, done - LONGEST_WALK, done);
  });
  const place = useSharedValue(start);
  const opacity = useSharedValue(1);
  const headedFor = useRef(start);
  const [arrivedAt, setArrivedAt] = useState<number | null>(null);

  useEffect(() => {
    if (!focused) return;
    const seen = store.getState().prefs.seenProgress[goalId];
    // Another screen may have shown these stones already.
    const from = seen === done ? done : headedFor.current;
    const stones = Math.min(Math.abs(done - from), LONGEST_WALK);
    const duration = Math.max(HOP_MS, stones * STRIDE_MS);
    headedFor.current = done;

    if (calm && stones > 0) {
      place.set(done);
      opacity.set(0);
      opacity.set(withTiming(1, { duration: HOP_MS, reduceMotion: ReduceMotion.Never }));
    } else {
      // From wherever it is, so that quick ticks turn one hop into a run.
      if (stones === 0 && Number.isInteger(place.get())) place.set(done);
      place.set(clampTo(place.get(), done - LONGEST_WALK, done + LONGEST_WALK));
      place.set(withTiming(done, { duration, easing: Easing.inOut(Easing.sin) }));
    }

    const landing = setTimeout(() => {
      const cutShort = done === total && !isFinishedByTick(selectFamily(store.getState()), goalId);
      const arrives = done > from && isAtLandmark(total, done) && !cutShort;
      if (arrives) haptic("celebrate");
      setArrivedAt(arrives ? done : null);
      const { seenProgress } = store.getState().prefs;
      if (seenProgress[goalId] === done) return;
      store.dispatch(prefsChanged({ seenProgress: { ...seenProgress, [goalId]: done } }));
    }, duration);
    return () => clearTimeout(landing);
  }, [calm, done, focused, goalId, opacity, place, store, total]);

  return { place, opacity, arrivedAt: arrivedAt === done ? done : null };
}
