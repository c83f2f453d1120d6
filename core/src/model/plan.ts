import * as z from "zod";
import { hasSetDays, isOnce, rhythmProblem, timetableSchema } from "../rhythm";
import { LIMITS } from "./limits";
import type { Problem } from "./problems";
import { chosenIdSchema, daySchema, idSchema, listSchema } from "./values";

/** Who does a step and on which days. Each setting merges on its own, and changes only from today. */
export const planSettingsSchema = z.object({
  ownerId: chosenIdSchema,
  ...timetableSchema.shape,
  targetCount: z.int("badCount").min(1, "badCount").max(LIMITS.targetCount, "badCount"),
  keepGoing: z.boolean(),
  /** The members that it goes round, in order. They stand in for `ownerId`. */
  turns: listSchema(idSchema, LIMITS.members).nullish(),
  /** Each time, unless it says each week. */
  turnBy: z.enum(["time", "week"]).nullish(),
  /** The day that turns count from. It is set by itself when their order changes. */
  turnsFrom: daySchema.nullish(),
});
export type Plan = z.infer<typeof planSettingsSchema>;
export const PLAN_SETTINGS = planSettingsSchema.keyof().options;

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
export const planSchema = z.strictObject(planSettingsSchema.shape).superRefine((plan, context) => {
  for (const { field, code } of planProblems(plan)) {
    context.addIssue({ code: "custom", message: code, path: [field] });
  }
});

/** The settings that an edit changes. Null clears one. */
export const planEditSchema = z.strictObject(planSettingsSchema.shape).partial();
export type PlanEdit = z.infer<typeof planEditSchema>;
