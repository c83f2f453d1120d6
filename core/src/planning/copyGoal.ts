import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { Goal } from "../model/records";
import type { Day } from "../model/values";
import { cycleOf, nextDates } from "../rhythm";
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
export function startedAfresh(data: FamilyData, step: StepOutline, today: Day): StepOutline {
  const { id, fields, plan } = step;
  const plannedOn = data.steps[id]?.createdOn ?? today;
  const dueDate =
    fields.dueDate && fields.dueDate < today
      ? shiftDay(today, Math.max(0, daysBetween(plannedOn, fields.dueDate)))
      : fields.dueDate;
  const lastDay = plan.lastDay && plan.lastDay >= today ? plan.lastDay : null;
  const { cycleFrom, turnsFrom, ...settings } = plan;
  // Starting on its next date keeps alternate weeks the same weeks.
  const [firstDay = laterDay(plan.firstDay, today)] = cycleOf(plan)
    ? nextDates({ ...plan, lastDay }, today, 1)
    : [];
  return {
    id,
    fields: { ...fields, dueDate },
    plan: { ...settings, firstDay, lastDay },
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
      withMemberReplaced(
        { ...startedAfresh(data, outlineOf(data, step), today), id: newId() },
        goal.childId,
        childId,
      ),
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
