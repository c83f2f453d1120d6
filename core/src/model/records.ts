import * as z from "zod/mini";
import { daysBetween } from "../rules/days";
import { LIMITS } from "./limits";
import { planSettingsSchema } from "./plan";
import {
  CATEGORIES,
  chosenIdSchema,
  type Day,
  daySchema,
  familyNameSchema,
  idSchema,
  instantSchema,
  jpegSchema,
  lineSchema,
  listSchema,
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

const deletable = {
  /** The day since which it has been deleted, as `deleting` has it. */
  deletedOn: z.nullable(daySchema),
  deleting: z.optional(z.array(z.object({ ...dated, deleted: z.boolean() }))),
};

/** Days whose rows this record changed only after they were over. They count against nobody. */
export const lateDaysSchema = listSchema(daySchema, LIMITS.lateDays);

/** Words that lost to a write which had not seen them. Without an author they are any adult's. */
const lostTextSchema = z.object({
  authorId: z.nullable(idSchema),
  text: z.string(),
  at: instantSchema,
});
export type LostText = z.infer<typeof lostTextSchema>;

export const familySchema = z.object({
  ...created,
  name: familyNameSchema,
  organizerId: idSchema,
  consentId: z.nullable(idSchema),
});
export type Family = z.infer<typeof familySchema>;

export const memberFieldsSchema = z.strictObject({
  displayName: memberNameSchema,
  ageBand: z.enum(["Kid", "Teen", "Adult"]),
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
});
export type MemberFields = z.infer<typeof memberFieldsSchema>;

export const LOOKS = ["storybook", "map"] as const;
export type Look = (typeof LOOKS)[number];

/** What a child may choose for themself. Without a choice, the app has a default. */
export const memberStyleSchema = z.strictObject({
  companion: z.nullish(z.string().check(z.regex(/^[\w-]{1,30}$/))),
  look: z.nullish(z.enum(LOOKS)),
});
export type MemberStyle = z.infer<typeof memberStyleSchema>;

/** A locked phone of this adult's asks to be let out without the PIN. */
const pinRequestSchema = z.object({
  id: idSchema,
  askedAt: instantSchema,
  answer: z.nullable(z.enum(["approved", "cancelled"])),
});
export type PinRequest = z.infer<typeof pinRequestSchema>;

/** Account ids stay on the server, so every phone of a family can hold the same records. */
export const memberSchema = z.object({
  ...created,
  ...memberFieldsSchema.shape,
  ...memberStyleSchema.shape,
  role: z.enum(["organizer", "guardian", "child"]),
  hasSignIn: z.boolean(),
  removedAt: z.nullable(instantSchema),
  pinRequests: z.optional(z.array(pinRequestSchema)),
});
export type Member = z.infer<typeof memberSchema>;

/** A member's avatar, under the member's id. */
export const photoSchema = z.object({ jpeg: z.nullable(jpegSchema), at: instantSchema });
export type Photo = z.infer<typeof photoSchema>;

export const goalFieldsSchema = z.strictObject({
  title: titleSchema,
  childId: chosenIdSchema,
  category: z.nullable(z.enum(CATEGORIES)),
  templateId: z.nullable(z.string().check(z.regex(/^[\w-]{1,60}$/))),
  targetDate: z.nullable(daySchema),
  /** For adults: a child's phone gets null. */
  notes: z.nullable(paragraphSchema(LIMITS.notes)),
  /** Steps that it leaves out follow, oldest first. */
  stepOrder: listSchema(idSchema, LIMITS.stepsPerGoal),
});
export type GoalFields = z.infer<typeof goalFieldsSchema>;

/** A landmark's number, or "end". */
export const treatPlaceSchema = z.string().check(z.regex(/^(end|0|[1-9]\d{0,4})$/));
export const treatSchema = z.object({
  title: lineSchema(LIMITS.treatTitle),
  picture: lineSchema(LIMITS.picture),
});
export type Treat = z.infer<typeof treatSchema>;

export const goalSchema = z.object({
  ...created,
  ...goalFieldsSchema.shape,
  ...deletable,
  archiving: z.array(z.object({ ...dated, archived: z.boolean() })),
  pausing: z.optional(z.array(z.object({ ...dated, through: z.nullable(daySchema) }))),
  /** "We did it", and taking it back. */
  finishing: z.optional(z.array(z.object({ ...dated, finished: z.boolean() }))),
  /** By place. One that was taken away stays as null, with its stamp. */
  treats: z.optional(
    z.record(z.string(), z.object({ treat: z.nullable(treatSchema), at: instantSchema })),
  ),
  /** The id that the goal had before an import, which keeps its trail the same. */
  trailSeed: z.optional(idSchema),
  notesBy: z.optional(idSchema),
  lostNotes: z.optional(z.array(lostTextSchema)),
  lateDays: z.optional(lateDaysSchema),
});
export type Goal = z.infer<typeof goalSchema>;

/** The whole plan from a day on. `stamps` says which write gave each setting its value. */
const planVersionSchema = z.object({ ...dated, plan: planSettingsSchema, stamps: stampsSchema });
export type PlanVersion = z.infer<typeof planVersionSchema>;

/** Someone whom an edit or a hand-over may have taken rows from, and when. */
export const formerOwnersSchema = listSchema(
  z.object({ memberId: idSchema, until: daySchema }),
  LIMITS.members,
);
export type FormerOwner = z.infer<typeof formerOwnersSchema>[number];

export const stepFieldsSchema = z.strictObject({
  title: titleSchema,
  picture: lineSchema(LIMITS.picture),
  dueDate: z.nullable(daySchema),
  timeOfDay: z.nullable(timeSchema),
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
  ...deletable,
  formerOwners: z.optional(formerOwnersSchema),
  lateDays: z.optional(lateDaysSchema),
});
export type Step = z.infer<typeof stepSchema>;

/** Days on which no recurring step is due for one member, both ends included. */
export const restFieldsSchema = z
  .strictObject({
    memberId: idSchema,
    from: daySchema,
    to: daySchema,
    cancelled: z.boolean(),
    /** The range comes again every so many weeks, through `until` if that is given. */
    repeatWeeks: z.nullish(
      z
        .int("badInterval")
        .check(z.minimum(1, "badInterval"), z.maximum(LIMITS.everyWeeks, "badInterval")),
    ),
    until: z.nullish(daySchema),
    /** A child's rest takes along the adults' steps in that child's goals. */
    withGoals: z.optional(z.boolean()),
    /** Such as "at the other home". */
    label: z.nullish(lineSchema(LIMITS.restLabel)),
  })
  .check(
    z.refine((rest) => rest.from <= rest.to, { error: "endsBeforeStart", path: ["to"] }),
    z.refine(({ from, until }) => !until || from <= until, {
      error: "endsBeforeStart",
      path: ["until"],
    }),
    z.refine((rest) => daysBetween(rest.from, rest.to) < LIMITS.restDays, {
      error: "restTooLong",
      path: ["to"],
      params: { max: LIMITS.restDays },
    }),
    z.refine(
      ({ from, to, repeatWeeks }) => !repeatWeeks || daysBetween(from, to) < 7 * repeatWeeks,
      {
        error: "restOverlapsItself",
        path: ["repeatWeeks"],
      },
    ),
  );
export type RestFields = z.infer<typeof restFieldsSchema>;

export const restSchema = z.object({
  id: idSchema,
  ...restFieldsSchema.shape,
  at: instantSchema,
  /** Rows before this day were on a list before the rest covered them. */
  createdOn: z.optional(daySchema),
  lateDays: z.optional(lateDaysSchema),
});
export type Rest = z.infer<typeof restSchema>;

export const weekReviewSchema = z.object({
  id: z.string(),
  weekStart: daySchema,
  authorId: idSchema,
  text: reviewTextSchema,
  updatedAt: instantSchema,
  lostTexts: z.optional(z.array(lostTextSchema)),
});
export type WeekReview = z.infer<typeof weekReviewSchema>;

export const weekReviewId = (weekStart: Day, authorId: string): string =>
  `${weekStart}:${authorId}`;
