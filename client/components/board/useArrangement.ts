import { partOfDay } from "@family-trail/core";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppStore } from "@/hooks/useAppStore";
import { currentTime, shownToday } from "@/src/services/localDay";
import { selectFamily } from "@/src/store/selectors";
import type { Arrangement } from "./childDay";
import { IDLE_MS, useWhileIdle } from "./idleness";

/** Follows the clock and the family only while nobody taps, so that no tile moves under a finger. */
export function useArrangement(): Arrangement {
  const store = useAppStore();
  const read = (): Arrangement => ({
    day: shownToday(),
    part: partOfDay(currentTime()),
    data: selectFamily(store.getState()),
  });
  const [arrangement, setArrangement] = useState(read);
  useWhileIdle(IDLE_MS.rearrange, () => {
    const now = read();
    if (!shallowEqual(now, arrangement)) setArrangement(now);
  });
  return arrangement;
}
