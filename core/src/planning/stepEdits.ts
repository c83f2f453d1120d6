import { isEmpty, pick } from "../collections";
import { planDifference } from "../edits/planEdits";
import { setSkipped } from "../edits/rowEdits";
import { logOf } from "../history/stepLog";
import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { Plan, PlanEdit } from "../model/plan";
import type { StepFields } from "../model/records";
import { isOnce } from "../rhythm";
import { changedFields } from "../sync/changedFields";
import type { StepOutline } from "./outlines";

/** Only what was changed, so that another phone's edit of any other setting survives. */
export interface StepEdit {
  fields: Partial<StepFields>;
  plan: PlanEdit;
}

export function planEditBetween(before: Plan, after: Plan): PlanEdit {
  const edit = planDifference(before, after);
  if (!isOnce(before) || isOnce(after)) return edit;
  // A once step holds these too, with values that nobody has seen or chosen.
  return { ...edit, ...pick(after, ["firstDay", "lastDay", "targetCount", "keepGoing"]) };
}

export function editBetween(
  before: Omit<StepOutline, "id">,
  after: Omit<StepOutline, "id">,
): StepEdit {
  const fields = changedFields(before.fields, after.fields);
  // A step that starts to recur keeps its old date, which its earlier days still rest on.
  if (!isOnce(after.plan)) delete fields.dueDate;
  else if (!isOnce(before.plan)) fields.dueDate = after.fields.dueDate;
  return { fields, plan: planEditBetween(before.plan, after.plan) };
}

export const withEdit = <Base extends StepEdit>(base: Base, edit: StepEdit | undefined): Base => ({
  ...base,
  fields: { ...base.fields, ...edit?.fields },
  plan: { ...base.plan, ...edit?.plan },
});

export function stepEditDrafts(
  data: FamilyData,
  stepId: string,
  { fields, plan }: StepEdit,
): ChangeDraft[] {
  if (isEmpty(fields) && isEmpty(plan)) return [];
  const edit: ChangeDraft = { type: "step.edit", stepId, fields, ...(!isEmpty(plan) && { plan }) };
  // A new due date wins over an earlier "Not this day" on it.
  const skip = fields.dueDate ? logOf(data, stepId).exceptionOn(fields.dueDate) : undefined;
  return skip?.skipped ? [edit, ...setSkipped(stepId, skip.date, false).drafts] : [edit];
}
