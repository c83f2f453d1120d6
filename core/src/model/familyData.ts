import * as z from "zod";
import {
  type Family,
  familySchema,
  goalSchema,
  memberSchema,
  photoSchema,
  restSchema,
  stepSchema,
  weekReviewSchema,
} from "./records";

const byId = <Value extends z.ZodType>(value: Value) => z.record(z.string(), value);

/** One step's history by month, "YYYY-MM". `history/packedMonth.ts` owns the strings' format. */
const stepHistorySchema = z.record(z.string(), z.string());
export type StepHistory = z.infer<typeof stepHistorySchema>;

export const familyDataSchema = z.object({
  family: familySchema,
  members: byId(memberSchema),
  photos: byId(photoSchema),
  goals: byId(goalSchema),
  steps: byId(stepSchema),
  history: byId(stepHistorySchema),
  rests: byId(restSchema),
  reviews: byId(weekReviewSchema),
  /** Ids that were purged. They leave every table and can never come back. */
  gone: byId(z.literal(true)),
});
/** All that a family shares. It is never mutated: rules cache on the identity of its parts. */
export type FamilyData = z.infer<typeof familyDataSchema>;

/** The records that changed, each whole. In `history`, the months that changed. */
export const patchSchema = familyDataSchema.partial();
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
