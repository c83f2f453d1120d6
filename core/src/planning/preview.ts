import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { applyChange } from "../sync/applyChange";
import { applyPatch } from "../sync/patches";

export const PREVIEW_GOAL = "previewGoal";

/**
 * The family as it would be after these changes, so that a forecast comes from the real rules. It
 * holds only the steps that they add and `edited`, which keeps it quick. Null if one is refused.
 */
export function previewOf(
  data: FamilyData,
  drafts: ChangeDraft[],
  today: Day,
  edited?: Step,
): FamilyData | null {
  let preview: FamilyData = { ...data, steps: edited ? { [edited.id]: edited } : {} };
  const envelope = { id: "preview", at: Number.MAX_SAFE_INTEGER, day: today };
  for (const draft of drafts) {
    const outcome = applyChange(preview, { ...draft, ...envelope }, data.family.organizerId);
    if (!outcome.ok) return null;
    preview = applyPatch(preview, outcome.patch);
  }
  return preview;
}
