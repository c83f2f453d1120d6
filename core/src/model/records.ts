import * as z from "zod";
import { daysBetween } from "../rules/days";
import { LIMITS } from "./limits";
import {
  CATEGORIES,
  type Day,
  daySchema,
  familyNameSchema,
  idSchema,
  instantSchema,
  jpegSchema,
  lineSchema,
  memberNameSchema,
  paragraphSchema,
  reviewTextSchema,
  timeSchema,
  titleSchema,
} from "./values";

/** When each field was last edited. A field that is absent still has its first value. */
const stampsSchema = z.record(z.string(), instantSchema);

/** A value that holds from one day on, until a later version. */
const dated = { from: daySchema, at: instantSchema };

const created = { id: idSchema, createdAt: instantSchema, stamps: stampsSchema };

export const familySchema = z.object({
  ...created,
  name: familyNameSchema,
  organizerId: idSchema,
  consentId: idSchema.nullable(),
});
export type Family = z.infer<typeof familySchema>;

export const memberFieldsSchema = z.strictObject({
  displayName: memberNameSchema,
  ageBand: z.enum(["Kid", "Teen", "Adult"]),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
});
export type MemberFields = z.infer<typeof memberFieldsSchema>;

/** Account ids stay on the server, so every phone of a family can hold the same records. */
export const memberSchema = z.object({
  ...created,
  ...memberFieldsSchema.shape,
  role: z.enum(["organizer", "guardian", "child"]),
  hasSignIn: z.boolean(),
  removedAt: instantSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

/** A member's avatar, under the member's id. */
export const photoSchema = z.object({ jpeg: jpegSchema.nullable(), at: instantSchema });
export type Photo = z.infer<typeof photoSchema>;

export const goalFieldsSchema = z.strictObject({
  title: titleSchema,
  childId: z.string("required").min(1, "required").pipe(idSchema),
  category: z.enum(CATEGORIES).nullable(),
  templateId: z
    .string()
    .regex(/^[\w-]{1,60}$/)
    .nullable(),
  targetDate: daySchema.nullable(),
  notes: paragraphSchema(LIMITS.notes).nullable(),
  /** Steps that it leaves out follow, oldest first. */
  stepOrder: z.array(idSchema).max(LIMITS.stepsPerGoal),
});
export type GoalFields = z.infer<typeof goalFieldsSchema>;

export const goalSchema = z.object({
  ...created,
  ...goalFieldsSchema.shape,
  archiving: z.array(z.object({ ...dated, archived: z.boolean() })),
  deletedOn: daySchema.nullable(),
});
export type Goal = z.infer<typeof goalSchema>;

export const RECURRENCES = ["once", "daily", "weekly"] as const;
export type Recurrence = (typeof RECURRENCES)[number];

/** Who does a step and on which days. It changes as a whole, and only from today. */
export const planSchema = z
  .strictObject({
    ownerId: z.string("required").min(1, "required").pipe(idSchema),
    recurrence: z.enum(RECURRENCES),
    weekdays: z
      .array(z.int().min(1).max(7))
      .overwrite((days) => [...new Set(days)].sort((a, b) => a - b)),
    targetCount: z.int("badCount").min(1, "badCount").max(LIMITS.targetCount, "badCount"),
    keepGoing: z.boolean(),
    firstDay: daySchema,
  })
  .refine((plan) => plan.recurrence !== "weekly" || plan.weekdays.length > 0, {
    error: "noWeekday",
    path: ["weekdays"],
  });
export type Plan = z.infer<typeof planSchema>;

const planVersionSchema = z.object({ ...dated, plan: planSchema });

export const stepFieldsSchema = z.strictObject({
  title: titleSchema,
  picture: lineSchema(LIMITS.picture),
  dueDate: daySchema.nullable(),
  timeOfDay: timeSchema.nullable(),
  reminder: z.boolean(),
  milestone: z.boolean(),
});
export type StepFields = z.infer<typeof stepFieldsSchema>;

export const stepSchema = z.object({
  ...created,
  ...stepFieldsSchema.shape,
  goalId: idSchema,
  createdOn: daySchema,
  /** Oldest first. */
  plans: z.tuple([planVersionSchema], planVersionSchema),
  deletedOn: daySchema.nullable(),
});
export type Step = z.infer<typeof stepSchema>;

/** Days on which nothing is due for one member, both ends included. */
export const restFieldsSchema = z
  .strictObject({ memberId: idSchema, from: daySchema, to: daySchema, cancelled: z.boolean() })
  .refine((rest) => rest.from <= rest.to, { error: "endsBeforeStart", path: ["to"] })
  .refine((rest) => daysBetween(rest.from, rest.to) < LIMITS.restDays, {
    error: "restTooLong",
    path: ["to"],
    params: { max: LIMITS.restDays },
  });

export const restSchema = z.object({ id: idSchema, ...restFieldsSchema.shape, at: instantSchema });
export type Rest = z.infer<typeof restSchema>;

export const weekReviewSchema = z.object({
  id: z.string(),
  weekStart: daySchema,
  authorId: idSchema,
  text: reviewTextSchema,
  updatedAt: instantSchema,
});
export type WeekReview = z.infer<typeof weekReviewSchema>;

export const weekReviewId = (weekStart: Day, authorId: string): string =>
  `${weekStart}:${authorId}`;
