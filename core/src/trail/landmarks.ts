import type { FamilyData } from "../model/familyData";
import type { Day } from "../model/values";
import { countryOf, stopAt, type Country, type LandId, type LandmarkKind } from "./places";
import { STONES_PER_LANDMARK } from "./scenes";
import { storyOf } from "./story";
import type { SiteId } from "./treats";

export interface Landmark {
  /** From 1. */
  number: number;
  /** The stone that reaches it. */
  place: number;
  kind: LandmarkKind;
  land: LandId;
}

export function landmarkAt(country: Country, number: number): Landmark {
  const { kind, land } = stopAt(country, number - 1);
  return { number, place: number * STONES_PER_LANDMARK, kind, land };
}

const countryIn = (data: FamilyData, goalId: string) =>
  countryOf(data.goals[goalId] ?? { id: goalId, category: null });

/** There is always one, since the path goes on beyond the destination. */
export function nextLandmark(data: FamilyData, goalId: string): Landmark & { stonesLeft: number } {
  const stones = storyOf(data, goalId).ticks.length;
  const next = landmarkAt(countryIn(data, goalId), Math.floor(stones / STONES_PER_LANDMARK) + 1);
  return { ...next, stonesLeft: next.place - stones };
}

/** Null while it lies ahead. */
export function dayReached(data: FamilyData, goalId: string, site: SiteId): Day | null {
  const { ticks, arrival } = storyOf(data, goalId);
  return (
    (site === "end" ? arrival?.day : ticks.at(site * STONES_PER_LANDMARK - 1)?.tickedOn) ?? null
  );
}
