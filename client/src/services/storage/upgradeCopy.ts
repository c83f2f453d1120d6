/** The one migration of a phone's storage, from format 1 to format 2. */
import {
  type Change,
  currentPlan,
  type FamilyData,
  forChildren,
  FORMAT,
  planDifference,
  upgradePatch,
  weekReviewId,
} from "@family-trail/core";
import { afterChange, type LocalCopy } from "@/src/store/localCopy";
import { STORED_VERSION } from "./shardStore";

/** Format 1 did not say what a writer had seen, so its edits would undo those made elsewhere. */
function upgradeChange(change: Change, seen: FamilyData, memberId: string): Change {
  switch (change.type) {
    case "step.edit": {
      const step = seen.steps[change.stepId];
      if (!step || !change.plan) return change;
      const plan = currentPlan(step);
      return { ...change, plan: planDifference(plan, { ...plan, ...change.plan }) };
    }
    case "goal.edit":
      if (change.fields.notes === undefined) return change;
      return { ...change, replaces: seen.goals[change.goalId]?.notes };
    case "review.write": {
      const review = seen.reviews[weekReviewId(change.weekStart, memberId)];
      return { ...change, replaces: review?.text ?? "" };
    }
    default:
      return change;
  }
}

/**
 * It writes nothing: the next save stores the result in one commit, so after a kill it runs again.
 * A full disk may take the queue alone, which is why the records carry a format of their own.
 */
export function upgradeCopy(copy: LocalCopy, storedVersion: number): LocalCopy {
  const { memberId } = copy;
  if (!copy.confirmed || copy.fetchedIn === FORMAT) return copy;
  const upgraded = upgradePatch(copy.confirmed);
  const isAdults = upgraded.members[memberId]?.ageBand === "Adult";
  const confirmed = isAdults ? upgraded : forChildren(upgraded);
  if (storedVersion === STORED_VERSION) return { ...copy, confirmed };

  let seen = confirmed;
  const queue = copy.queue.map((entry) => {
    const change = upgradeChange(entry.change, seen, memberId);
    seen = afterChange(seen, change, memberId) ?? seen;
    return { ...entry, change };
  });
  return { ...copy, confirmed, queue };
}
