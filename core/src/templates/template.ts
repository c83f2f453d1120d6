import * as z from "zod/mini";
import { LIMITS } from "../model/limits";
import { planSchema } from "../model/plan";
import { goalFieldsSchema, stepFieldsSchema } from "../model/records";
import { CATEGORIES, paragraphSchema, timeSchema, titleSchema } from "../model/values";
import { rhythmSettingsSchema } from "../rhythm";

const templateStepSchema = z.strictObject({
  ...z.pick(stepFieldsSchema, { title: true, picture: true, milestone: true }).shape,
  ownerKind: z.enum(["child", "adult"]),
  ...rhythmSettingsSchema.shape,
  targetCount: planSchema.shape.targetCount,
  timeOfDay: z.optional(timeSchema),
  keepGoing: z.optional(z.boolean()),
  /** Days from the start: a once step's date, or a recurring step's first day. */
  startOffset: z.optional(z.int().check(z.minimum(0))),
});
export type TemplateStep = z.infer<typeof templateStepSchema>;

export const templateSchema = z.strictObject({
  id: goalFieldsSchema.shape.templateId.def.innerType,
  category: z.enum(CATEGORIES),
  title: titleSchema,
  picture: stepFieldsSchema.shape.picture,
  /** A rough guide in years. */
  ages: z.strictObject({ from: z.int(), to: z.int() }),
  /** What a parent might search for that the title does not say. */
  keywords: z.array(z.string()),
  /** For the adults. It becomes the goal's notes. */
  advice: paragraphSchema(LIMITS.notes),
  steps: z.array(templateStepSchema),
});
export type Template = z.infer<typeof templateSchema>;
