import type { Surroundings } from "@/src/store/createAppStore";
import { newId } from "./ids";
import { currentDay } from "./localDay";

export const deviceSurroundings: Surroundings = { now: () => Date.now(), today: currentDay, newId };
