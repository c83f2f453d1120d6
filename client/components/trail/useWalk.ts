import { clampTo } from "@family-trail/core/trail";
import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { shallowEqual } from "react-redux";
import { useAnnouncement } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { spoken } from "@/src/i18n/lists";
import { haptic } from "@/src/services/haptics";
import { prefsChanged } from "@/src/store/prefsSlice";
import { type Leg, placeOn, standingAt } from "./leg";
import { siteAt } from "./sites";
import type { Trail } from "./useTrail";
import { headlineOf, treatWords } from "./words";

/** However much happened while away, the walk shows only its last few stones. */
const LONGEST_WALK = 5;
const HOP_MS = 480;
const STRIDE_MS = 260;

export interface Walk {
  leg: Leg;
  /** Whether the walker has just come to a landmark. */
  arrived: boolean;
}

/** The way to a stone, for a walker who is at `place` and was last headed for another. */
function legTo(stones: number, place: number, headedFor: number, calm: boolean): Leg {
  const from = clampTo(place, stones - LONGEST_WALK, stones + LONGEST_WALK);
  if (from === stones) return standingAt(stones);
  const strides = Math.min(Math.abs(stones - headedFor), LONGEST_WALK);
  const duration = Math.max(HOP_MS, strides * STRIDE_MS);
  return { ...(calm ? { from: stones, fades: true } : { from }), to: stones, duration };
}

/** Moves the walker from where this phone last showed it to where the goal stands. Key it by goal. */
export function useWalk(trail: Trail): Walk {
  const { goalId, stones } = trail;
  const site = siteAt(trail);
  const isEarned = site !== null && (site !== "end" || trail.arrivedBy !== "edit");
  const store = useAppStore();
  const focused = useIsFocused();
  const calm = useReducedMotion();
  const [start] = useState(() => {
    const seen = store.getState().prefs.seenProgress[goalId] ?? Math.max(0, stones - 1);
    return clampTo(seen, stones - LONGEST_WALK, stones);
  });
  const [walk, setWalk] = useState<Walk>({
    leg: focused ? legTo(stones, start, start, calm) : standingAt(start),
    arrived: false,
  });
  const latest = useRef({ leg: standingAt(start), startedAt: 0 });

  // Before the paint, so that the hop begins in the frame that shows its stone.
  useLayoutEffect(() => {
    if (!focused) return;
    const { leg: last, startedAt } = latest.current;
    // Another screen may have shown these stones already.
    const headedFor = store.getState().prefs.seenProgress[goalId] === stones ? stones : last.to;
    // From wherever it is, so that quick ticks turn one hop into a run.
    const elapsed = performance.now() - startedAt;
    const place = elapsed < last.duration ? placeOn(last, elapsed / last.duration) : headedFor;
    const leg = legTo(stones, place, headedFor, calm);
    latest.current = { leg, startedAt: performance.now() };
    if (leg.duration > 0 || last.to !== stones) {
      setWalk((shown) => (shallowEqual(shown.leg, leg) ? shown : { leg, arrived: false }));
    }

    const landing = setTimeout(() => {
      const arrived = stones > headedFor && isEarned;
      if (arrived) haptic("celebrate");
      if (last.duration + leg.duration > 0) {
        setWalk({ leg: standingAt(stones), arrived });
      }
      const { seenProgress } = store.getState().prefs;
      if (seenProgress[goalId] === stones) return;
      store.dispatch(prefsChanged({ seenProgress: { ...seenProgress, [goalId]: stones } }));
    }, leg.duration || HOP_MS);
    return () => clearTimeout(landing);
  }, [calm, focused, goalId, isEarned, stones, store]);

  const arrived = walk.arrived && walk.leg.to === stones;
  useAnnouncement(arrived ? spoken(headlineOf(trail), treatWords(trail)) : "");
  return { leg: walk.leg, arrived };
}
