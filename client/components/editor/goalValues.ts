import {
  changedFields,
  type ChangeDraft,
  type Goal,
  goalDraft,
  type GoalFields,
  goalFieldsSchema,
  isEmpty,
} from "@family-trail/core";
import { fieldErrors } from "@/src/i18n/problems";
import type { StepOutline } from "./stepValues";

const typedFieldsSchema = goalFieldsSchema.omit({ templateId: true, stepOrder: true });

export type TypedGoal = Omit<GoalFields, "templateId" | "stepOrder">;

export interface GoalValues extends Omit<TypedGoal, "notes"> {
  notes: string;
  /** A new goal's steps, which are saved with it. A saved goal's steps are edited in the store. */
  drafts: StepOutline[];
}

export function blankGoalValues(childId: string): GoalValues {
  return { title: "", childId, category: null, targetDate: null, notes: "", drafts: [] };
}

export function goalValuesOf({ title, childId, category, targetDate, notes }: Goal): GoalValues {
  return { title, childId, category, targetDate, notes: notes ?? "", drafts: [] };
}

export function readGoalValues({ drafts, ...typed }: GoalValues) {
  const { data, error } = typedFieldsSchema.safeParse(typed);
  return {
    errors: fieldErrors(error),
    goal: data ? { ...data, notes: data.notes || null } : null,
    drafts,
  };
}

/** Steps drafted for the child follow the goal to another child. */
export function withChild(values: GoalValues, childId: string): GoalValues {
  const drafts = values.drafts.map((step) =>
    step.plan.ownerId === values.childId
      ? { ...step, plan: { ...step.plan, ownerId: childId } }
      : step,
  );
  return { ...values, childId, drafts };
}

/** Replaces the draft with the same id, or adds this one at `index`, which defaults to the end. */
export function withDraft(values: GoalValues, step: StepOutline, index = Infinity): GoalValues {
  const known = values.drafts.findIndex(({ id }) => id === step.id);
  const drafts = [...values.drafts];
  drafts.splice(known < 0 ? index : known, known < 0 ? 0 : 1, step);
  return { ...values, drafts };
}

export function newGoalDrafts(
  goalId: string,
  goal: TypedGoal,
  steps: StepOutline[],
): ChangeDraft[] {
  return [
    goalDraft(goalId, { ...goal, stepOrder: steps.map(({ id }) => id) }),
    ...steps.map(({ id, fields, plan }): ChangeDraft => ({
      type: "step.add",
      stepId: id,
      goalId,
      fields,
      plan,
    })),
  ];
}

export function goalEditDrafts(before: Goal, after: TypedGoal): ChangeDraft[] {
  const fields = changedFields<TypedGoal>(before, after);
  return isEmpty(fields) ? [] : [{ type: "goal.edit", goalId: before.id, fields }];
}
