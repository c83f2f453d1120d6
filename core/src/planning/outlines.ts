import type { ChangeDraft } from "../model/changes";
import type { Plan } from "../model/plan";
import type { GoalFields, Step, StepFields } from "../model/records";
import { currentPlan } from "../rules/plans";
import { goalDraft, stepDraft } from "../sync/drafts";

/** A step as it is planned, saved or not, without its history. */
export interface StepOutline {
  id: string;
  fields: StepFields;
  plan: Plan;
}

export interface GoalOutline {
  fields: Omit<GoalFields, "stepOrder">;
  steps: StepOutline[];
}

export function outlineOf(step: Step): StepOutline {
  const { id, title, picture, dueDate, timeOfDay, reminder, milestone } = step;
  return {
    id,
    fields: { title, picture, dueDate, timeOfDay, reminder, milestone },
    plan: currentPlan(step),
  };
}

/** The step with one member in another's place. */
export function withMemberReplaced(step: StepOutline, fromId: string, toId: string): StepOutline {
  return step.plan.ownerId === fromId ? { ...step, plan: { ...step.plan, ownerId: toId } } : step;
}

export const newStepDrafts = (goalId: string, steps: StepOutline[]): ChangeDraft[] =>
  steps.map(({ id, fields, plan }) => stepDraft({ stepId: id, goalId }, fields, plan));

export const newGoalDrafts = (goalId: string, { fields, steps }: GoalOutline): ChangeDraft[] => [
  goalDraft(goalId, { ...fields, stepOrder: steps.map(({ id }) => id) }),
  ...newStepDrafts(goalId, steps),
];
