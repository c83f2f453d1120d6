import * as z from "zod/mini";
import { mondayOf } from "../rules/days";
import { LIMITS } from "./limits";
import { planEditSchema, planSchema } from "./plan";
import {
  formerOwnersSchema,
  goalFieldsSchema,
  lateDaysSchema,
  memberFieldsSchema,
  memberStyleSchema,
  restFieldsSchema,
  stepFieldsSchema,
  treatPlaceSchema,
  treatSchema,
} from "./records";
import {
  CHEER_EMOJI,
  type Day,
  daySchema,
  familyNameSchema,
  FIRST_DAY,
  idSchema,
  instantSchema,
  jpegSchema,
  listSchema,
  reviewTextSchema,
  tagSchema,
} from "./values";

const envelopeSchema = z.object({
  id: idSchema,
  /** The logical clock when the change was made. */
  at: instantSchema,
  /** The phone's local date when the change was made. */
  day: daySchema,
  /** In child view: the child who made it, on an adult's phone. */
  as: z.optional(idSchema),
  /** Set when an adult's phone offers back what a restored server lost: who first made it. */
  firstBy: z.optional(idSchema),
});
export type Envelope = z.infer<typeof envelopeSchema>;

const change = <Type extends string, Shape extends z.core.$ZodShape>(type: Type, shape: Shape) =>
  z.strictObject({ ...envelopeSchema.shape, type: z.literal(type), ...shape });

const occurrence = { stepId: idSchema, date: daySchema };
const dayInWeekSchema = daySchema.check(z.refine((day) => mondayOf(day) >= FIRST_DAY, "badDate"));

export const changeSchema = z.discriminatedUnion("type", [
  change("family.rename", { name: familyNameSchema }),
  change("member.add", { memberId: idSchema, fields: memberFieldsSchema }),
  change("member.edit", { memberId: idSchema, fields: z.partial(memberFieldsSchema) }),
  change("member.style", { memberId: idSchema, fields: memberStyleSchema }),
  change("member.remove", { memberId: idSchema }),
  change("member.unlink", { memberId: idSchema }),
  change("member.purge", { memberId: idSchema }),
  change("photo.set", { memberId: idSchema, jpeg: z.nullable(jpegSchema) }),
  change("pin.ask", { requestId: idSchema }),
  change("pin.answer", { memberId: idSchema, requestId: idSchema, approved: z.boolean() }),
  change("goal.add", { goalId: idSchema, fields: goalFieldsSchema }),
  change("goal.edit", {
    goalId: idSchema,
    fields: z.partial(goalFieldsSchema),
    /** The notes that the writer had seen. Any others that this overwrites are kept. */
    replaces: z.optional(goalFieldsSchema.shape.notes),
  }),
  change("goal.archive", { goalId: idSchema, archived: z.boolean() }),
  change("goal.pause", { goalId: idSchema, through: z.nullable(daySchema) }),
  change("goal.finish", { goalId: idSchema, finished: z.boolean() }),
  change("treat.set", {
    goalId: idSchema,
    place: treatPlaceSchema,
    treat: z.nullable(treatSchema),
  }),
  change("goal.delete", { goalId: idSchema, deleted: z.boolean() }),
  change("step.add", {
    stepId: idSchema,
    goalId: idSchema,
    fields: stepFieldsSchema,
    plan: planSchema,
  }),
  change("step.edit", {
    stepId: idSchema,
    fields: z.partial(stepFieldsSchema),
    plan: z.optional(planEditSchema),
  }),
  change("step.delete", { stepId: idSchema, deleted: z.boolean() }),
  // The tag tells ticks of one occurrence apart. It defaults to the start of the change's id.
  change("tick.set", { ...occurrence, memberId: idSchema, tag: z.optional(tagSchema) }),
  change("tick.unset", {
    stepId: idSchema,
    seen: listSchema(
      z.strictObject({ date: daySchema, tag: tagSchema, memberId: z.optional(idSchema) }),
      LIMITS.ticksPerUntick,
    ),
  }),
  change("occurrence.skip", { ...occurrence, skipped: z.boolean() }),
  change("occurrence.hand", { ...occurrence, toId: z.nullable(idSchema) }),
  // `date` is where it was planned, wherever it is now, and a null `to` puts it back there.
  change("occurrence.move", {
    ...occurrence,
    to: z.nullable(daySchema),
    ownerId: z.optional(idSchema),
  }),
  change("rest.set", { restId: idSchema, fields: restFieldsSchema }),
  change("cheer.send", { ...occurrence, toId: idSchema, emoji: z.enum(CHEER_EMOJI) }),
  change("review.write", {
    weekStart: dayInWeekSchema,
    text: reviewTextSchema,
    replaces: z.optional(reviewTextSchema),
  }),
  change("text.dismiss", {
    about: z.union([
      z.strictObject({ goalId: idSchema }),
      z.strictObject({ weekStart: dayInWeekSchema }),
    ]),
    writtenAt: instantSchema,
  }),
  // Gives a restored server what it had once worked out about a step, a goal or a rest.
  change("record.recall", {
    recordId: idSchema,
    lateDays: lateDaysSchema,
    formerOwners: formerOwnersSchema,
  }),
]);

export type Change = z.infer<typeof changeSchema>;
export type ChangeType = Change["type"];
export type ChangeOf<Type extends ChangeType> = Extract<Change, { type: Type }>;

/** The server adds the day on which a change reached it, if that was not the day it was made. */
export type ReceivedChange = Change & { arrivedOn?: Day };

/** What a screen asks for. The store adds the envelope. */
export type ChangeDraft = {
  [Type in ChangeType]: Omit<ChangeOf<Type>, keyof Envelope>;
}[ChangeType];
