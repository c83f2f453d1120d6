import { isEmpty } from "../collections";
import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { MemberFields, Step } from "../model/records";
import { goalsOf, stepsOf } from "../rules/goals";
import { isPresent } from "../rules/members";
import { currentPlan, ownersOf } from "../rules/plans";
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

/** A member's steps and turns in other people's goals. Their own goals leave with them. */
const sharedSteps = (data: FamilyData, memberId: string): Step[] =>
  goalsOf(data)
    .filter((goal) => goal.childId !== memberId)
    .flatMap((goal) => stepsOf(data, goal.id))
    .filter((step) => ownersOf(currentPlan(step)).includes(memberId));

const othersOn = (data: FamilyData, step: Step, memberId: string): string[] =>
  ownersOf(currentPlan(step)).filter((id) => id !== memberId && isPresent(data, id));

/** The steps that would be nobody's if a member left. */
export const stepsLeftBy = (data: FamilyData, memberId: string): Step[] =>
  sharedSteps(data, memberId).filter((step) => othersOn(data, step, memberId).length === 0);

/** Takes a leaving member out of every turn, and gives their other steps to an heir if there is one. */
export const reassignDrafts = (
  data: FamilyData,
  memberId: string,
  heirId?: string,
): ChangeDraft[] =>
  sharedSteps(data, memberId).flatMap((step) => {
    const others = othersOn(data, step, memberId);
    const [ownerId = heirId] = others;
    const plan = new Set(others).size > 1 ? { turns: others } : { ownerId };
    return ownerId ? { type: "step.edit", stepId: step.id, fields: {}, plan } : [];
  });
