import * as z from "zod";
import { CATEGORIES } from "../model/values";
import { RECURRENCES } from "../rhythm";
import { consentRecordSchema, joinCodeSchema } from "./familyWire";

const text = z.string();
const day = z.iso.date();
const instant = z.iso.datetime();
const list = <Shape extends z.ZodRawShape>(shape: Shape) => z.array(z.object(shape));

const planShape = {
  ownerId: text,
  recurrence: z.enum(RECURRENCES),
  weekdays: z.array(z.int()),
  targetCount: z.int(),
  keepGoing: z.boolean(),
  firstDay: day,
};

export const familyExportSchema = z.object({
  format: z.literal("family-trail-export"),
  version: z.literal(1),
  exportedAt: instant,
  family: z.object({
    id: text,
    name: text,
    organizerId: text,
    createdAt: instant,
    consentId: text.nullable(),
  }),
  members: list({
    id: text,
    familyId: text,
    displayName: text,
    role: z.enum(["organizer", "guardian", "child"]),
    ageBand: z.enum(["Kid", "Teen", "Adult"]),
    authUid: text.nullable(),
    avatarPath: text.nullable(),
    color: text,
    removedAt: instant.nullable(),
  }),
  /** Each picture as a data address, under the member's `avatarPath`. */
  avatars: z.record(text, text),
  consentRecords: list({ ...consentRecordSchema.shape, grantedAt: instant }),
  joinCodes: list({ ...joinCodeSchema.shape, expiresAt: instant, usedAt: instant.nullable() }),
  goals: list({
    id: text,
    familyId: text,
    childId: text,
    title: text,
    category: z.enum(CATEGORIES).nullable(),
    templateId: text.nullable(),
    targetDate: day.nullable(),
    notes: text.nullable(),
    status: z.enum(["active", "completed", "archived"]),
    createdAt: instant,
    deletedAt: instant.nullable(),
  }),
  steps: list({
    id: text,
    goalId: text,
    title: text,
    picture: text,
    ...planShape,
    dueDate: day.nullable(),
    timeOfDay: text.nullable(),
    reminder: z.boolean(),
    milestone: z.boolean(),
    order: z.int(),
    deletedAt: instant.nullable(),
    planVersions: list({ from: day, ...planShape }),
  }),
  completions: list({
    id: text,
    stepId: text,
    memberId: text,
    occurrenceDate: day,
    completedAt: instant,
    byMemberId: text,
  }),
  cheers: list({
    id: text,
    familyId: text,
    fromId: text,
    toId: text,
    completionId: text,
    emoji: text,
    createdAt: instant,
  }),
  weekReviews: list({
    id: text,
    familyId: text,
    weekStart: day,
    text,
    authorId: text,
    updatedAt: instant,
  }),
  restDays: list({ id: text, memberId: text, from: day, to: day }),
  occurrenceChanges: list({
    stepId: text,
    date: day,
    skipped: z.boolean(),
    handedTo: text.nullable(),
  }),
});
export type FamilyExport = z.infer<typeof familyExportSchema>;
