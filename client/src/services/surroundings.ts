import type { Surroundings } from "@/src/store/createAppStore";
import { newId } from "./ids";
import { shownToday } from "./localDay";

export const deviceSurroundings: Surroundings = { now: () => Date.now(), today: shownToday, newId };
