import * as z from "zod/mini";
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
const list = <Shape extends z.core.$ZodShape>(shape: Shape) => z.array(z.object(shape));
const versions = <Shape extends z.core.$ZodShape>(shape: Shape) =>
  list({ from: day, at: instant, ...shape });

/** When each field was last changed. One that is absent still has its first value. */
const editedAt = z.record(text, instant);
const created = { createdAt: instant, editedAt };
const deletable = {
  deletedAt: z.nullable(instant),
  deleting: z.optional(versions({ deleted: z.boolean() })),
};
const keptTexts = z.optional(list({ authorId: z.nullable(id), text, at: instant }));

export const familyExportSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: instant,
  family: z.extend(z.omit(familySchema, { stamps: true }), created),
  members: list({
    ...z.omit(memberSchema, { stamps: true, hasSignIn: true, pinRequests: true }).shape,
    ...created,
    familyId: id,
    authUid: z.nullable(text),
    avatarPath: z.nullable(text),
    removedAt: z.nullable(instant),
  }),
  /** Each picture as a data address, under the member's `avatarPath`. */
  avatars: z.record(text, text),
  consentRecords: list({ ...consentRecordSchema.shape, grantedAt: instant }),
  joinCodes: list({ ...joinCodeSchema.shape, expiresAt: instant, usedAt: z.nullable(instant) }),
  goals: list({
    ...z.omit(goalSchema, { stamps: true }).shape,
    ...created,
    ...deletable,
    familyId: id,
    status: z.enum(["active", "completed", "archived"]),
    archiving: versions({ archived: z.boolean() }),
    pausing: z.optional(versions({ through: z.nullable(day) })),
    finishing: z.optional(versions({ finished: z.boolean() })),
    treats: z.optional(z.record(text, z.object({ treat: z.nullable(treatSchema), at: instant }))),
    lostNotes: keptTexts,
  }),
  steps: list({
    ...z.omit(stepSchema, { stamps: true, plans: true }).shape,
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
  restDays: list({ ...z.omit(restSchema, { cancelled: true }).shape, at: instant }),
  /** Rests that were taken back. Their days that had already passed count against nobody. */
  cancelledRestDays: list({ ...z.omit(restSchema, { cancelled: true }).shape, at: instant }),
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
    skippedAt: z.nullable(instant),
    handedTo: z.nullable(id),
    handedAt: z.nullable(instant),
    movedTo: z.nullable(day),
    movedFor: z.nullable(id),
    movedAt: z.nullable(instant),
  }),
});
export type FamilyExport = z.infer<typeof familyExportSchema>;

export const importQuerySchema = z.object({
  /** The caller, by their id in the file. */
  memberId: id,
});
