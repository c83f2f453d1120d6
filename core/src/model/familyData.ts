import type * as z from "zod/mini";
import type { familyDataSchema, patchSchema } from "./familySchemas";
import type { Family } from "./records";

/** All that a family shares. It is never mutated: rules cache on the identity of its parts. */
export type FamilyData = z.infer<typeof familyDataSchema>;

/** One step's history by month, "YYYY-MM". `history/packedMonth.ts` owns the strings' format. */
export type StepHistory = FamilyData["history"][string];

/** The records that changed, each whole. In `history`, the months that changed. */
export type Patch = z.infer<typeof patchSchema>;

export const TABLES = [
  "members",
  "photos",
  "goals",
  "steps",
  "history",
  "rests",
  "reviews",
] as const;

export function emptyFamilyData(family: Family): FamilyData {
  return {
    family,
    members: {},
    photos: {},
    goals: {},
    steps: {},
    history: {},
    rests: {},
    reviews: {},
    gone: {},
  };
}
