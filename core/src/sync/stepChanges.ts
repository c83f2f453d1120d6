import type { ChangeOf } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import { type PlanEdit, planProblems } from "../model/plan";
import type { Step } from "../model/records";
import { earlierDay } from "../rules/days";
import { isDateLocked, recurrenceRefusal } from "../rules/permissions";
import { currentPlan } from "../rules/plans";
import { writeDeletion } from "./deletion";
import {
  type Handlers,
  need,
  needLiveGoal,
  needLiveStep,
  needPresentMember,
  needUnusedId,
  refuseIf,
  refuseProblem,
  refuseWith,
} from "./guards";
import { writeFields } from "./lastWrite";
import { settingsWritten, startingPlan, writePlan } from "./planVersions";
import { needRoomForStep } from "./room";

export const withStep = (step: Step): Patch => ({ steps: { [step.id]: step } });

function needOwners(
  data: FamilyData,
  change: ChangeOf<"step.add" | "step.edit">,
  plan: PlanEdit,
): void {
  for (const id of [plan.ownerId ?? [], plan.turns ?? []].flat())
    needPresentMember(data, change, id);
}

export const stepChanges: Handlers<"step.add" | "step.edit" | "step.delete"> = {
  "step.add": (data, change) => {
    const { stepId: id, goalId, fields, plan, day, at } = change;
    if (data.steps[id]) return {};
    needUnusedId(data, id);
    needLiveGoal(data, change, goalId);
    needOwners(data, change, plan);
    needRoomForStep(data, goalId);
    return withStep({
      id,
      goalId,
      ...fields,
      plans: [{ from: earlierDay(plan.firstDay, day), at, plan: startingPlan(plan), stamps: {} }],
      createdOn: day,
      createdAt: at,
      deletedOn: null,
      stamps: {},
    });
  },

  "step.edit": (data, change) => {
    const { stepId, fields, plan, day, at, firstBy } = change;
    const before = needLiveStep(data, change, stepId);
    const step = writeFields(before, fields, at);
    if (plan) {
      needOwners(data, change, plan);
      step.plans = writePlan(
        step.plans,
        firstBy ? plan : settingsWritten(before, plan, day),
        day,
        at,
      );
    }
    // What is offered back comes setting by setting, and passed these checks when it was made.
    if (firstBy) return withStep(step);
    refuseWith(recurrenceRefusal(data, before, currentPlan(step).recurrence));
    refuseIf(step.dueDate !== before.dueDate && isDateLocked(data, before), "dateLocked");
    const written = step.plans.filter((version) => !before.plans.includes(version));
    const [problem] = written.flatMap((version) => planProblems(version.plan));
    if (problem) refuseProblem({ ...problem, field: `plan.${problem.field}` });
    return withStep(step);
  },

  "step.delete": (data, change) => {
    const step = need(data, data.steps, change.stepId);
    const written = writeDeletion(step, change);
    if (step.deletedOn && !written.deletedOn) {
      needLiveGoal(data, change, step.goalId);
      needRoomForStep(data, step.goalId);
    }
    return withStep(written);
  },
};
