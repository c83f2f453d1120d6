import { compareText } from "../collections";
import type { FamilyData } from "../model/familyData";
import type { Day } from "../model/values";
import { goalsOf } from "../rules/goals";
import { goalProgress } from "../rules/progress";
import { landmarksReached, nextLandmark } from "../trail/landmarks";
import { countryOf } from "../trail/places";
import { keepsakeAt, type Keepsake } from "./keepsakes";

export interface FoundKeepsake extends Keepsake {
  day: Day;
}

export interface NextKeepsake extends Keepsake {
  stonesLeft: number;
}

const goalsOfChild = (data: FamilyData, childId: string) =>
  goalsOf(data).filter((goal) => goal.childId === childId);

/** Newest first. */
export function keepsakesOf(data: FamilyData, childId: string): FoundKeepsake[] {
  return goalsOfChild(data, childId)
    .flatMap((goal) =>
      landmarksReached(data, goal.id).map(({ number, day }) => ({
        ...keepsakeAt(countryOf(goal), number),
        day,
      })),
    )
    .sort((a, b) => compareText(a.day, b.day))
    .reverse();
}

/** The nearest one on any trail that is under way. */
export function nextKeepsake(data: FamilyData, childId: string): NextKeepsake | undefined {
  return goalsOfChild(data, childId)
    .filter(({ id }) => goalProgress(data, id).status === "active")
    .map((goal) => {
      const { number, stonesLeft } = nextLandmark(data, goal.id);
      return { ...keepsakeAt(countryOf(goal), number), stonesLeft };
    })
    .sort((a, b) => a.stonesLeft - b.stonesLeft)[0];
}
