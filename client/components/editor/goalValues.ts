import {
  changedFields,
  type ChangeDraft,
  type FamilyData,
  type Goal,
  type GoalFields,
  goalFieldsSchema,
  isArchived,
  isEmpty,
} from "@family-trail/core";
import {
  NOTHING_PENDING,
  pendingDrafts,
  type PendingSteps,
  type StepOutline,
  withMemberReplaced,
} from "@family-trail/core/planning";
import * as z from "zod/mini";
import { fieldErrors } from "@/src/i18n/problems";

const typedFieldsSchema = z.omit(goalFieldsSchema, { templateId: true, stepOrder: true });

type TypedGoal = Omit<GoalFields, "templateId" | "stepOrder">;

export interface GoalValues extends Omit<TypedGoal, "notes"> {
  notes: string;
  archived: boolean;
  steps: PendingSteps;
}

export function goalValuesOf(goal: TypedGoal, added: StepOutline[] = []): GoalValues {
  const { title, childId, category, targetDate, notes } = goal;
  const steps = { ...NOTHING_PENDING, added };
  return { title, childId, category, targetDate, notes: notes ?? "", archived: false, steps };
}

export function readGoalValues({ steps, archived, ...typed }: GoalValues) {
  const { data, error } = typedFieldsSchema.safeParse(typed);
  return { errors: fieldErrors(error), goal: data ? { ...data, notes: data.notes || null } : null };
}

/** The child's steps that are not saved yet follow the goal to another child. */
export function withChild(values: GoalValues, childId: string): GoalValues {
  const added = values.steps.added.map((step) => withMemberReplaced(step, values.childId, childId));
  return { ...values, childId, steps: { ...values.steps, added } };
}

/** Measured from the goal as it was opened, not as a sync has changed it since. */
export function goalEditDrafts(data: FamilyData, opened: Goal, values: GoalValues): ChangeDraft[] {
  const goalId = opened.id;
  const { archived, steps } = values;
  const fields = changedFields<TypedGoal>(opened, readGoalValues(values).goal ?? opened);
  const drafts = pendingDrafts(data, goalId, steps);
  const seen = "notes" in fields && { replaces: opened.notes };
  if (!isEmpty(fields)) drafts.push({ type: "goal.edit", goalId, fields, ...seen });
  if (archived !== isArchived(opened)) drafts.push({ type: "goal.archive", goalId, archived });
  return drafts;
}
