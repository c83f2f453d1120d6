import type { FamilyData, Patch } from "@family-trail/core";
import type { Departure } from "../families/types";

/** The members that a patch removes or purges, if any. */
export function departureIn(before: FamilyData, patch: Patch, now: number): Departure | undefined {
  const purgedIds = Object.keys(patch.gone ?? {}).filter((id) => before.members[id]);
  const removedIds = Object.values(patch.members ?? {})
    .filter(
      ({ id, removedAt }) =>
        removedAt !== null && typeof before.members[id]?.removedAt !== "number",
    )
    .map(({ id }) => id);
  if (purgedIds.length + removedIds.length === 0) return undefined;
  return { familyId: before.family.id, removedIds, purgedIds, now };
}
