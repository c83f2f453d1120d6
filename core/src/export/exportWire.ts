import * as z from "zod";
import { consentRecordSchema, joinCodeSchema } from "../accounts/familyWire";
import { planSettingsSchema } from "../model/plan";
import {
  familySchema,
  goalSchema,
  memberSchema,
  restSchema,
  stepSchema,
  treatSchema,
  weekReviewSchema,
} from "../model/records";
import { daySchema as day, idSchema as id, tagSchema } from "../model/values";

export const EXPORT_FORMAT = "family-trail-export";
/** Version 2 has every field of version 1. */
export const EXPORT_VERSION = 2;
/** Room for a family at its size limit, with the file indented. */
export const MOST_EXPORT_BYTES = 500_000_000;

const text = z.string();
const instant = z.iso.datetime({ offset: true });
const list = <Shape extends z.ZodRawShape>(shape: Shape) => z.array(z.object(shape));
const versions = <Shape extends z.ZodRawShape>(shape: Shape) =>
  list({ from: day, at: instant, ...shape });

/** When each field was last changed. One that is absent still has its first value. */
const editedAt = z.record(text, instant);
const created = { createdAt: instant, editedAt };
const deletable = {
  deletedAt: instant.nullable(),
  deleting: versions({ deleted: z.boolean() }).optional(),
};
const keptTexts = list({ authorId: id.nullable(), text, at: instant }).optional();

export const familyExportSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: instant,
  family: familySchema.omit({ stamps: true }).extend(created),
  members: list({
    ...memberSchema.omit({ stamps: true, hasSignIn: true, pinRequests: true }).shape,
    ...created,
    familyId: id,
    authUid: text.nullable(),
    avatarPath: text.nullable(),
    removedAt: instant.nullable(),
  }),
  /** Each picture as a data address, under the member's `avatarPath`. */
  avatars: z.record(text, text),
  consentRecords: list({ ...consentRecordSchema.shape, grantedAt: instant }),
  joinCodes: list({ ...joinCodeSchema.shape, expiresAt: instant, usedAt: instant.nullable() }),
  goals: list({
    ...goalSchema.omit({ stamps: true }).shape,
    ...created,
    ...deletable,
    familyId: id,
    status: z.enum(["active", "completed", "archived"]),
    archiving: versions({ archived: z.boolean() }),
    pausing: versions({ through: day.nullable() }).optional(),
    finishing: versions({ finished: z.boolean() }).optional(),
    treats: z.record(text, z.object({ treat: treatSchema.nullable(), at: instant })).optional(),
    lostNotes: keptTexts,
  }),
  steps: list({
    ...stepSchema.omit({ stamps: true, plans: true }).shape,
    ...created,
    ...deletable,
    ...planSettingsSchema.shape,
    order: z.int(),
    planVersions: versions({ ...planSettingsSchema.shape, editedAt }),
  }),
  weekReviews: list({
    ...weekReviewSchema.shape,
    familyId: id,
    updatedAt: instant,
    lostTexts: keptTexts,
  }),
  restDays: list({ ...restSchema.omit({ cancelled: true }).shape, at: instant }),
  /** Rests that were taken back. Their days that had already passed count against nobody. */
  cancelledRestDays: list({ ...restSchema.omit({ cancelled: true }).shape, at: instant }),
  completions: list({
    id: text,
    stepId: id,
    memberId: id,
    occurrenceDate: day,
    completedAt: instant,
    byMemberId: id,
    tickedOn: day,
    tag: tagSchema,
  }),
  cheers: list({
    id: text,
    familyId: id,
    fromId: id,
    toId: id,
    completionId: text,
    emoji: text,
    createdAt: instant,
  }),
  occurrenceChanges: list({
    stepId: id,
    date: day,
    skipped: z.boolean(),
    skippedAt: instant.nullable(),
    handedTo: id.nullable(),
    handedAt: instant.nullable(),
    movedTo: day.nullable(),
    movedFor: id.nullable(),
    movedAt: instant.nullable(),
  }),
});
export type FamilyExport = z.infer<typeof familyExportSchema>;

export const importQuerySchema = z.object({
  /** The caller, by their id in the file. */
  memberId: id,
});
