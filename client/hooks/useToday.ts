import type { Day } from "@family-trail/core";
import { useSyncExternalStore } from "react";
import { currentTime, shownToday, watchClock } from "@/src/services/localDay";

/** The phone's local date. It follows midnight, a resume, a new clock time and a new zone. */
export const useToday = (): Day => useSyncExternalStore(watchClock, shownToday);

/** Something read from the time of day, "HH:mm". The component renders only when that changes. */
export const useClock = <Reading extends string | boolean>(
  read: (time: string) => Reading,
): Reading => useSyncExternalStore(watchClock, () => read(currentTime()));
