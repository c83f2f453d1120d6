/** Limits on counts. They leave out what is deleted, and so also apply to restoring. */
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import { refuseIf } from "./guards";

/** The steps in use, were this goal in use too. */
const stepsWith = (data: FamilyData, goalId: string) =>
  Object.values(data.steps).filter(
    (step) => !step.deletedOn && (step.goalId === goalId || !data.goals[step.goalId]?.deletedOn),
  );

export function needRoomForStep(data: FamilyData, goalId: string): void {
  const steps = stepsWith(data, goalId);
  refuseIf(steps.length >= LIMITS.steps, "tooManySteps");
  const inGoal = steps.filter((step) => step.goalId === goalId);
  refuseIf(inGoal.length >= LIMITS.stepsPerGoal, "tooManyStepsInGoal");
}

export function needRoomForGoal(data: FamilyData, goalId: string): void {
  const goals = Object.values(data.goals).filter((goal) => !goal.deletedOn);
  refuseIf(goals.length >= LIMITS.goals, "tooManyGoals");
  if (data.goals[goalId]) refuseIf(stepsWith(data, goalId).length > LIMITS.steps, "tooManySteps");
}

export function needRoomForRest(data: FamilyData): void {
  const rests = Object.values(data.rests).filter((rest) => !rest.cancelled);
  refuseIf(rests.length >= LIMITS.rests, "tooManyRests");
}
