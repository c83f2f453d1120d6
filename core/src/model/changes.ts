import * as z from "zod";
import {
  goalFieldsSchema,
  memberFieldsSchema,
  planSchema,
  restFieldsSchema,
  stepFieldsSchema,
} from "./records";
import {
  CHEER_EMOJI,
  daySchema,
  familyNameSchema,
  idSchema,
  instantSchema,
  jpegSchema,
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
  as: idSchema.optional(),
  /** Set when an adult's phone offers back what a restored server lost: who first made it. */
  firstBy: idSchema.optional(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

const change = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.strictObject({ ...envelopeSchema.shape, type: z.literal(type), ...shape });

const occurrence = { stepId: idSchema, date: daySchema };

export const changeSchema = z.discriminatedUnion("type", [
  change("family.rename", { name: familyNameSchema }),
  change("member.add", { memberId: idSchema, fields: memberFieldsSchema }),
  change("member.edit", { memberId: idSchema, fields: memberFieldsSchema.partial() }),
  change("member.remove", { memberId: idSchema }),
  change("member.purge", { memberId: idSchema }),
  change("photo.set", { memberId: idSchema, jpeg: jpegSchema.nullable() }),
  change("goal.add", { goalId: idSchema, fields: goalFieldsSchema }),
  change("goal.edit", { goalId: idSchema, fields: goalFieldsSchema.partial() }),
  change("goal.archive", { goalId: idSchema, archived: z.boolean() }),
  change("goal.delete", { goalId: idSchema, deleted: z.boolean() }),
  change("step.add", {
    stepId: idSchema,
    goalId: idSchema,
    fields: stepFieldsSchema,
    plan: planSchema,
  }),
  change("step.edit", {
    stepId: idSchema,
    fields: stepFieldsSchema.partial(),
    plan: planSchema.optional(),
  }),
  change("step.delete", { stepId: idSchema, deleted: z.boolean() }),
  // The tag tells ticks of one occurrence apart. It defaults to the start of the change's id.
  change("tick.set", { ...occurrence, memberId: idSchema, tag: tagSchema.optional() }),
  change("tick.unset", {
    stepId: idSchema,
    seen: z.array(z.strictObject({ date: daySchema, tag: tagSchema })).max(1000),
  }),
  change("occurrence.skip", { ...occurrence, skipped: z.boolean() }),
  change("occurrence.hand", { ...occurrence, toId: idSchema.nullable() }),
  change("rest.set", { restId: idSchema, fields: restFieldsSchema }),
  change("cheer.send", { ...occurrence, toId: idSchema, emoji: z.enum(CHEER_EMOJI) }),
  change("review.write", { weekStart: daySchema, text: reviewTextSchema }),
]);

export type Change = z.infer<typeof changeSchema>;
export type ChangeType = Change["type"];
export type ChangeOf<Type extends ChangeType> = Extract<Change, { type: Type }>;

/** What a screen asks for. The store adds the envelope. */
export type ChangeDraft = {
  [Type in ChangeType]: Omit<ChangeOf<Type>, keyof Envelope>;
}[ChangeType];
