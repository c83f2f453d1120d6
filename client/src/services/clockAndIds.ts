import type { ClockAndIds } from "@/src/store/createAppStore";
import { newId } from "./ids";
import { shownToday } from "./localDay";

export const deviceClockAndIds: ClockAndIds = { now: () => Date.now(), today: shownToday, newId };
