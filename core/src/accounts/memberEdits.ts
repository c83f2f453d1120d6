import { isEmpty } from "../collections";
import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { MemberFields, Step } from "../model/records";
import { listedSteps } from "../rules/goals";
import { currentPlan } from "../rules/plans";
import { changedFields } from "../sync/changedFields";

export interface MemberValues extends MemberFields {
  jpeg: string | null;
}

/** Adds a child, or sends only what differs from `before`, so that edits elsewhere survive. */
export function memberDrafts(
  memberId: string,
  { jpeg, ...fields }: MemberValues,
  before?: MemberValues,
): ChangeDraft[] {
  const photo: ChangeDraft[] =
    jpeg === (before?.jpeg ?? null) ? [] : [{ type: "photo.set", memberId, jpeg }];
  if (!before) return [{ type: "member.add", memberId, fields }, ...photo];
  const changed = changedFields<MemberFields>(before, fields);
  if (isEmpty(changed)) return photo;
  return [{ type: "member.edit", memberId, fields: changed }, ...photo];
}

export const stepsOwnedBy = (data: FamilyData, memberId: string): Step[] =>
  listedSteps(data).filter(
    (step) =>
      currentPlan(step).ownerId === memberId &&
      !step.deletedOn &&
      !data.goals[step.goalId]?.deletedOn,
  );

export const reassignDrafts = (steps: Step[], ownerId: string): ChangeDraft[] =>
  steps.map((step) => ({
    type: "step.edit",
    stepId: step.id,
    fields: {},
    plan: { ...currentPlan(step), ownerId },
  }));
