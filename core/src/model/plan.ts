import * as z from "zod/mini";
import { hasSetDays, isOnce, rhythmProblem, timetableSchema } from "../rhythm";
import { LIMITS } from "./limits";
import type { Problem } from "./problems";
import { chosenIdSchema, daySchema, idSchema, listSchema } from "./values";

/** Who does a step and on which days. Each setting merges on its own, and changes only from today. */
export const planSettingsSchema = z.object({
  ownerId: chosenIdSchema,
  ...timetableSchema.shape,
  targetCount: z
    .int("badCount")
    .check(z.minimum(1, "badCount"), z.maximum(LIMITS.targetCount, "badCount")),
  keepGoing: z.boolean(),
  /** The members that it goes round, in order. They stand in for `ownerId`. */
  turns: z.nullish(listSchema(idSchema, LIMITS.members)),
  /** Each time, unless it says each week. */
  turnBy: z.nullish(z.enum(["time", "week"])),
  /** The day that turns count from. It is set by itself when their order changes. */
  turnsFrom: z.nullish(daySchema),
});
export type Plan = z.infer<typeof planSettingsSchema>;
export const PLAN_SETTINGS = z.keyof(planSettingsSchema).options;

/** What is wrong between settings that are each right on their own. */
export function planProblems(plan: Plan): Problem[] {
  const { firstDay, lastDay, turns } = plan;
  const problems: (Problem | null)[] = [
    rhythmProblem(plan),
    lastDay && lastDay < firstDay && !isOnce(plan)
      ? { field: "lastDay", code: "endsBeforeStart" }
      : null,
    turns && new Set(turns).size < 2 ? { field: "turns", code: "tooFewTurns" } : null,
    turns && !hasSetDays(plan) ? { field: "turns", code: "takesNoTurns" } : null,
  ];
  return problems.filter((problem) => problem !== null);
}

/** A whole plan, as a form or a new step gives it. */
export const planSchema = z.strictObject(planSettingsSchema.shape).check(
  z.superRefine((plan, context) => {
    for (const { field, code } of planProblems(plan)) {
      context.addIssue({ code: "custom", message: code, path: [field] });
    }
  }),
);

/** The settings that an edit changes. Null clears one. */
export const planEditSchema = z.partial(z.strictObject(planSettingsSchema.shape));
export type PlanEdit = z.infer<typeof planEditSchema>;
