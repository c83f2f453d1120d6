import * as z from "zod/mini";
import {
  familySchema,
  goalSchema,
  memberSchema,
  photoSchema,
  restSchema,
  stepSchema,
  weekReviewSchema,
} from "./records";

const byId = <Value extends z.ZodMiniType>(value: Value) => z.record(z.string(), value);

export const familyDataSchema = z.object({
  family: familySchema,
  members: byId(memberSchema),
  photos: byId(photoSchema),
  goals: byId(goalSchema),
  steps: byId(stepSchema),
  history: byId(z.record(z.string(), z.string())),
  rests: byId(restSchema),
  reviews: byId(weekReviewSchema),
  /** Ids that were purged. They leave every table and can never come back. */
  gone: byId(z.literal(true)),
});

export const patchSchema = z.partial(familyDataSchema);
