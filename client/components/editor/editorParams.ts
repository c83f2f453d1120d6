import type { Day } from "@family-trail/core";
import type { StepOutline } from "@family-trail/core/planning";

export type GoalEditorParams = { goalId?: string; childId?: string; draftStep?: StepOutline };

/** For a step of a goal that is not saved yet. It comes back as the Goal editor's `draftStep`. */
export type DraftStepParams = { newGoalTitle: string; ownerId: string; draft?: StepOutline };

export type StepEditorParams =
  /** With a date, the editor also offers what can be done to that day alone. */
  { stepId: string; date?: Day } | { goalId: string; ownerId?: string } | DraftStepParams;
