import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { Goal, Step } from "../model/records";
import type { Day } from "../model/values";
import { daysBetween, laterDay, shiftDay } from "../rules/days";
import { stepsOf } from "../rules/goals";
import {
  type GoalOutline,
  newGoalDrafts,
  outlineOf,
  type StepOutline,
  withMemberReplaced,
} from "./outlines";

interface CopyRequest {
  childId: string;
  today: Day;
  newId: () => string;
}

/** Dates that lie ahead stay. One that has passed is as far off as it was when first planned. */
function startedAfresh(step: Step, today: Day): Omit<StepOutline, "id"> {
  const { fields, plan } = outlineOf(step);
  const dueDate =
    fields.dueDate && fields.dueDate < today
      ? shiftDay(today, Math.max(0, daysBetween(step.createdOn, fields.dueDate)))
      : fields.dueDate;
  return {
    fields: { ...fields, dueDate },
    plan: { ...plan, firstDay: laterDay(plan.firstDay, today) },
  };
}

/** A goal's plan without its history, from today, for the same child or another. */
export function outlineOfCopy(data: FamilyData, goal: Goal, request: CopyRequest): GoalOutline {
  const { childId, today, newId } = request;
  const { title, category, templateId, notes } = goal;
  const targetDate = goal.targetDate && goal.targetDate > today ? goal.targetDate : null;
  return {
    fields: { title, childId, category, templateId, targetDate, notes },
    steps: stepsOf(data, goal.id).map((step) =>
      withMemberReplaced({ id: newId(), ...startedAfresh(step, today) }, goal.childId, childId),
    ),
  };
}

/** The changes that save such a copy. */
export function copyGoal(
  data: FamilyData,
  goal: Goal,
  request: CopyRequest,
): { goalId: string; drafts: ChangeDraft[] } {
  const goalId = request.newId();
  return { goalId, drafts: newGoalDrafts(goalId, outlineOfCopy(data, goal, request)) };
}
