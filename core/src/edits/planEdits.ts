import { isEmpty, pick } from "../collections";
import type { Plan, PlanEdit } from "../model/plan";
import type { Goal, Step } from "../model/records";
import type { Day } from "../model/values";
import { rhythmOf, settingsOf } from "../rhythm";
import { pausedThrough } from "../rules/closings";
import { currentPlan } from "../rules/plans";
import { changedFields } from "../sync/changedFields";
import { planAfterEdit } from "../sync/planVersions";
import { together, type Undoable, undoable } from "./undoable";

/** Every setting that a person chooses, with one value for each way of saying the same. */
const chosenSettings = (plan: Plan) => ({
  ...pick(plan, ["ownerId", "targetCount", "keepGoing", "firstDay"]),
  ...settingsOf(rhythmOf(plan)),
  lastDay: plan.lastDay ?? null,
  turns: plan.turns ?? null,
  turnBy: plan.turns ? (plan.turnBy ?? "time") : null,
});

/** Only the settings that differ, so that another phone's edit of a different one survives. */
export function planDifference(before: Plan, after: Plan): PlanEdit {
  const edit: PlanEdit = changedFields(chosenSettings(before), chosenSettings(after));
  const rhythm = rhythmOf(after);
  return {
    ...edit,
    ...(rhythm.kind !== rhythmOf(before).kind && settingsOf(rhythm)),
    ...(edit.ownerId && after.turns && { turns: after.turns }),
  };
}

/** Its Undo also goes back to the same weeks and the same turn. */
export function editPlan(step: Step, plan: PlanEdit, today: Day): Undoable {
  if (isEmpty(plan)) return together([]);
  const edit = { type: "step.edit", stepId: step.id, fields: {} } as const;
  const before = currentPlan(step);
  const back = planDifference(planAfterEdit(step, plan, today), before);
  return undoable(
    { ...edit, plan },
    { ...edit, plan: { ...back, ...pick(before, ["cycleFrom", "turnsFrom"]) } },
  );
}

/** Null ends the pause from today. */
export function pauseGoal(goal: Goal, through: Day | null, today: Day): Undoable {
  const pause = { type: "goal.pause", goalId: goal.id } as const;
  return undoable({ ...pause, through }, { ...pause, through: pausedThrough(goal, today) });
}

/** "We did it", or taking it back. */
export function finishGoal(goalId: string, finished: boolean): Undoable {
  const finish = { type: "goal.finish", goalId } as const;
  return undoable({ ...finish, finished }, { ...finish, finished: !finished });
}
