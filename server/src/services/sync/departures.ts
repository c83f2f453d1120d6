import type { FamilyData, Patch } from "@family-trail/core";
import type { Departure } from "../families/types";

/** The members that a patch removes, purges or unlinks, if any. */
export function departureIn(before: FamilyData, patch: Patch, now: number): Departure | undefined {
  const purgedIds = Object.keys(patch.gone ?? {}).filter((id) => before.members[id]);
  const removedIds = Object.values(patch.members ?? {})
    .filter(
      ({ id, removedAt }) =>
        removedAt !== null && typeof before.members[id]?.removedAt !== "number",
    )
    .map(({ id }) => id);
  const unlinkedIds = Object.values(patch.members ?? {})
    .filter(({ id, hasSignIn }) => !hasSignIn && before.members[id]?.hasSignIn)
    .map(({ id }) => id)
    .filter((id) => !removedIds.includes(id));
  if (purgedIds.length + removedIds.length + unlinkedIds.length === 0) return undefined;
  return { familyId: before.family.id, removedIds, purgedIds, unlinkedIds, now };
}
