import type { Day } from "@family-trail/core";
import { useSyncExternalStore } from "react";
import { shownToday, watchDay } from "@/src/services/localDay";

/** The phone's local date. It follows midnight, a resume, a new clock time and a new zone. */
export const useToday = (): Day => useSyncExternalStore(watchDay, shownToday);
