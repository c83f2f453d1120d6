import { clampTo, isAtLandmark, isFinishedByTick } from "@family-trail/core/trail";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useAppStore } from "@/hooks/useAppStore";
import { haptic } from "@/src/services/haptics";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectFamily } from "@/src/store/selectors";
import { type Leg, placeOn, standingAt } from "./leg";
import type { Trail } from "./useTrail";

/** However much happened while away, the walk shows only its last few stones. */
const LONGEST_WALK = 5;
const HOP_MS = 480;
const STRIDE_MS = 260;

export interface Walk {
  leg: Leg;
  /** The stone at which the walker has just come to a landmark, if so. */
  arrivedAt: number | null;
}

/** Moves the walker from where this phone last showed it to where the goal stands. Key it by goal. */
export function useWalk({ goalId, done, total }: Trail): Walk {
  const store = useAppStore();
  const focused = useIsFocused();
  const calm = useReducedMotion();
  const [walk, setWalk] = useState<Walk>(() => {
    const seen = store.getState().prefs.seenProgress[goalId] ?? Math.max(0, done - 1);
    return { leg: standingAt(clampTo(seen, done - LONGEST_WALK, done)), arrivedAt: null };
  });
  const latest = useRef({ leg: walk.leg, startedAt: 0 });

  useEffect(() => {
    if (!focused) return;
    const { leg: last, startedAt } = latest.current;
    // Another screen may have shown these stones already.
    const headedFor = store.getState().prefs.seenProgress[goalId] === done ? done : last.to;
    // From wherever it is, so that quick ticks turn one hop into a run.
    const elapsed = performance.now() - startedAt;
    const place = elapsed < last.duration ? placeOn(last, elapsed / last.duration) : headedFor;
    const from = clampTo(place, done - LONGEST_WALK, done + LONGEST_WALK);
    const duration = Math.max(
      HOP_MS,
      Math.min(Math.abs(done - headedFor), LONGEST_WALK) * STRIDE_MS,
    );

    const moving = calm ? { from: done, fades: true } : { from };
    const leg = from === done ? standingAt(done) : { ...moving, to: done, duration };
    latest.current = { leg, startedAt: performance.now() };
    if (leg.duration > 0 || last.to !== done) setWalk({ leg, arrivedAt: null });

    const landing = setTimeout(() => {
      const cutShort = done === total && !isFinishedByTick(selectFamily(store.getState()), goalId);
      const arrives = done > headedFor && isAtLandmark(total, done) && !cutShort;
      if (arrives) haptic("celebrate");
      if (last.duration + leg.duration > 0) {
        setWalk({ leg: standingAt(done), arrivedAt: arrives ? done : null });
      }
      const { seenProgress } = store.getState().prefs;
      if (seenProgress[goalId] === done) return;
      store.dispatch(prefsChanged({ seenProgress: { ...seenProgress, [goalId]: done } }));
    }, duration);
    return () => clearTimeout(landing);
  }, [calm, done, focused, goalId, store, total]);

  return { leg: walk.leg, arrivedAt: walk.arrivedAt === done ? done : null };
}
