import type { Change } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import { LIMITS } from "../model/limits";
import type { Goal, Step } from "../model/records";
import { earlierDay } from "../rules/days";
import { isAdult } from "../rules/members";
import { recurrenceRefusal } from "../rules/permissions";
import { currentPlan } from "../rules/plans";
import {
  type Handlers,
  need,
  needPresentMember,
  needUnusedId,
  refuseIf,
  refuseWith,
  sizeOf,
} from "./guards";
import { writeFields, writeVersion } from "./lastWrite";

const withGoal = (goal: Goal): Patch => ({ goals: { [goal.id]: goal } });
const withStep = (step: Step): Patch => ({ steps: { [step.id]: step } });

function needChild(data: FamilyData, change: Change, childId: string): void {
  needPresentMember(data, change, childId);
  refuseIf(isAdult(need(data, data.members, childId)), "notAChild");
}

function needRoomForStep(data: FamilyData, goalId: string): void {
  const steps = Object.values(data.steps);
  refuseIf(steps.length >= LIMITS.steps, "tooManySteps");
  const inGoal = steps.filter((step) => step.goalId === goalId && !step.deletedOn);
  refuseIf(inGoal.length >= LIMITS.stepsPerGoal, "tooManyStepsInGoal");
}

/** Deletion is a field of its own, so an edit never revives. */
function writeDeletion<Item extends Goal | Step>(item: Item, deleted: boolean, change: Change) {
  const deletedOn = deleted ? change.day : null;
  return { ...item, ...writeFields<Goal | Step>(item, { deletedOn }, change.at) };
}

export const planChanges: Handlers<
  | "goal.add"
  | "goal.edit"
  | "goal.archive"
  | "goal.delete"
  | "step.add"
  | "step.edit"
  | "step.delete"
> = {
  "goal.add": (data, change) => {
    const { goalId: id, fields, at } = change;
    if (data.goals[id]) return {};
    needUnusedId(data, id);
    needChild(data, change, fields.childId);
    refuseIf(sizeOf(data.goals) >= LIMITS.goals, "tooManyGoals");
    return withGoal({ id, ...fields, archiving: [], deletedOn: null, createdAt: at, stamps: {} });
  },

  "goal.edit": (data, change) => {
    const goal = need(data, data.goals, change.goalId);
    if (change.fields.childId) needChild(data, change, change.fields.childId);
    return withGoal(writeFields(goal, change.fields, change.at));
  },

  "goal.archive": (data, { goalId, archived, day, at }) => {
    const goal = need(data, data.goals, goalId);
    const archiving = writeVersion(goal.archiving, { from: day, at, archived });
    return withGoal({ ...goal, archiving });
  },

  "goal.delete": (data, change) =>
    withGoal(writeDeletion(need(data, data.goals, change.goalId), change.deleted, change)),

  "step.add": (data, change) => {
    const { stepId: id, goalId, fields, plan, day, at } = change;
    if (data.steps[id]) return {};
    needUnusedId(data, id);
    need(data, data.goals, goalId);
    needPresentMember(data, change, plan.ownerId);
    needRoomForStep(data, goalId);
    return withStep({
      id,
      goalId,
      ...fields,
      plans: [{ from: earlierDay(plan.firstDay, day), at, plan }],
      createdOn: day,
      createdAt: at,
      deletedOn: null,
      stamps: {},
    });
  },

  "step.edit": (data, change) => {
    const { stepId, fields, plan, day, at } = change;
    const step = writeFields(need(data, data.steps, stepId), fields, at);
    if (!plan) return withStep(step);
    needPresentMember(data, change, plan.ownerId);
    const [first = step.plans[0], ...later] = writeVersion(step.plans, { from: day, at, plan });
    const edited: Step = { ...step, plans: [first, ...later] };
    // A version that is offered back passed this check when it was made, before its later ticks.
    if (!change.firstBy) refuseWith(recurrenceRefusal(data, step, currentPlan(edited).recurrence));
    return withStep(edited);
  },

  "step.delete": (data, change) =>
    withStep(writeDeletion(need(data, data.steps, change.stepId), change.deleted, change)),
};
