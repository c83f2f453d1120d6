import type { Day, Goal } from "@family-trail/core";
import type { StepChange, StepOutline } from "@family-trail/core/planning";

export type GoalEditorParams = {
  goalId?: string;
  childId?: string;
  /** Starts a new goal from this one's plan. */
  copyOf?: string;
  /** What the Step editor hands back. */
  stepChange?: StepChange;
};

type NewStepParams = { ownerId?: string; several?: boolean; copyOf?: StepOutline };

/** From the Goal editor, which takes the change back and holds it until the goal is saved. */
export type PendingStepParams = NewStepParams & {
  /** As it stands in the form. */
  goal: Pick<Goal, "id" | "title" | "childId">;
  /** How many more steps the goal can take. */
  room: number;
  step?: StepOutline;
};

export type StepEditorParams =
  /** With a date, the editor also offers what can be done to that day alone. */
  { stepId: string; date?: Day } | (NewStepParams & { goalId: string }) | PendingStepParams;
