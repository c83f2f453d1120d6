import { cheersOn } from "@family-trail/core";
import { storyOf, walkedRoute, type Course } from "@family-trail/core/trail";
import { useDeferredValue, useMemo } from "react";
import { useFamily } from "@/hooks/useFamily";

import { paintFlowers, paintNextStone } from "./art/markers";
import { paintWalked } from "./art/path";

const sameValues = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** What progress adds to one stretch. It changes only when something on that stretch does. */
export function useMarkers(goalId: string, course: Course) {
  const { before, count } = course.stretch;
  const latest = useFamily((data) => {
    const { ticks, flags } = storyOf(data, goalId);
    return {
      done: Math.max(before - 1, Math.min(ticks.length, before + count)),
      cheers: ticks.slice(before, before + count).map((tick) => cheersOn(data, tick).length),
      flags: flags
        .filter(({ place }) => place > before && place <= before + count)
        .map((flag) => ({ ...flag, title: data.steps[flag.stepId]?.title ?? "" })),
    };
  }, sameValues);
  const state = useDeferredValue(latest);

  return useMemo(() => {
    const next = course.stones[state.done - before];
    const markers = [
      ...paintWalked(walkedRoute(course, state.done)),
      ...(next ? paintNextStone(next) : []),
      ...paintFlowers(course.stones, state.cheers),
    ];
    return { markers, flags: state.flags, done: state.done };
  }, [before, course, state]);
}
