import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { Plan } from "../model/plan";
import type { GoalFields, Step, StepFields } from "../model/records";
import { LAST_DAY } from "../model/values";
import { isOnce } from "../rhythm";
import { isPresent } from "../rules/members";
import { assignmentOn } from "../rules/owners";
import { currentPlan, isOnceStep, ownersOf } from "../rules/plans";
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

/** A recurring step written by hand keeps going unless told otherwise, so that none ends unnoticed. */
export const USUAL_LENGTH = { targetCount: 10, keepGoing: true };

function withOwners(step: StepOutline, ids: string[]): StepOutline {
  const [ownerId = step.plan.ownerId] = ids;
  return { ...step, plan: { ...step.plan, ownerId, turns: ids.length > 1 ? ids : null } };
}

/** A saved step's plan, without those in its turns who have left the family. */
export function outlineOf(data: FamilyData, step: Step): StepOutline {
  const { id, title, picture, dueDate, timeOfDay, reminder, milestone } = step;
  const plan = currentPlan(step);
  return withOwners(
    { id, fields: { title, picture, dueDate, timeOfDay, reminder, milestone }, plan },
    ownersOf(plan).filter((memberId) => isPresent(data, memberId)),
  );
}

/** The outline to edit from: a once step that was handed over is its receiver's. */
export function outlineAsHeld(data: FamilyData, step: Step): StepOutline {
  const outline = outlineOf(data, step);
  return isOnceStep(step)
    ? withOwners(outline, [assignmentOn(data, step, LAST_DAY).ownerId])
    : outline;
}

/** The step with one member in another's place. Where both take turns, they swap. */
export function withMemberReplaced(step: StepOutline, fromId: string, toId: string): StepOutline {
  const owners = ownersOf(step.plan);
  if (!owners.includes(fromId)) return step;
  return withOwners(
    step,
    owners.map((id) => (id === fromId ? toId : id === toId ? fromId : id)),
  );
}

export const newStepDrafts = (goalId: string, steps: StepOutline[]): ChangeDraft[] =>
  steps.map(({ id, fields, plan }) =>
    stepDraft({ stepId: id, goalId }, isOnce(plan) ? fields : { ...fields, dueDate: null }, plan),
  );

export const newGoalDrafts = (goalId: string, { fields, steps }: GoalOutline): ChangeDraft[] => [
  goalDraft(goalId, { ...fields, stepOrder: steps.map(({ id }) => id) }),
  ...newStepDrafts(goalId, steps),
];
