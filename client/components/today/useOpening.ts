import { type Day, dayList, type FamilyData, partOfDay } from "@family-trail/core";
import { useCallback, useEffect, useRef, useState } from "react";
import { useAppStore } from "@/hooks/useAppStore";
import { currentTime, watchClock } from "@/src/services/localDay";
import { selectFamily, selectQueuedCount } from "@/src/store/selectors";
import { dayShown } from "@/src/store/shownListSlice";

/** Left alone for this long, in the background or not, a list opens afresh on today. */
const AWAY_MS = 5 * 60_000;

/** How things stood when a list was opened. It is arranged by this, so that no tick moves a row. */
export interface Opening {
  data: FamilyData;
  /** "HH:mm" */
  time: string;
  /** To be called on each touch. */
  noteUse: () => void;
  isUsed: () => boolean;
}

const hasTickSince = (data: FamilyData, day: Day, instant: number) =>
  dayList(data, day).some(({ tick }) => !!tick && tick.completedAt >= instant);

export function useOpening(day: Day): Opening {
  const store = useAppStore();
  const [{ at, time }] = useState(() => ({ at: Date.now(), time: currentTime() }));
  const [data, setData] = useState(() => selectFamily(store.getState()));
  const usedAt = useRef(0);
  const noteUse = useCallback(() => void (usedAt.current = Date.now()), []);

  useEffect(() => {
    let before = store.getState();
    return store.subscribe(() => {
      const state = store.getState();
      // A keyboard or a screen reader makes changes without a touch.
      if (selectQueuedCount(state) > selectQueuedCount(before)) noteUse();
      // What other phones did earlier in the day arrives only after the list has opened.
      const family = selectFamily(state);
      const isCatchingUp = !usedAt.current && family !== selectFamily(before);
      if (isCatchingUp && !hasTickSince(family, day, at)) setData(family);
      before = state;
    });
  }, [store, day, at, noteUse]);

  useEffect(() => {
    function reopenIfAway() {
      const state = store.getState();
      const { day: askedDay, askedAt } = state.shownList;
      if (Date.now() - Math.max(at, usedAt.current, askedAt) < AWAY_MS) return;
      // A screen reader keeps its place in a list that would open just as it is.
      const isAsOpened =
        selectFamily(state) === data && partOfDay(currentTime()) === partOfDay(time);
      if (askedDay || usedAt.current || !isAsOpened) store.dispatch(dayShown(null));
    }
    reopenIfAway();
    return watchClock(reopenIfAway);
  }, [store, at, data, time]);

  return { data, time, noteUse, isUsed: () => usedAt.current > 0 };
}
