import { withFormerOwners } from "./formerOwners";
import { withGoal } from "./goalChanges";
import { type Handlers, need } from "./guards";
import { withLateDays } from "./lateDays";
import { withRest } from "./restChanges";
import { withStep } from "./stepChanges";

export const recallChanges: Handlers<"record.recall"> = {
  "record.recall": (data, { recordId, lateDays, formerOwners }) => {
    const [goal, rest] = [data.goals[recordId], data.rests[recordId]];
    if (goal) return withGoal(withLateDays(goal, lateDays));
    if (rest) return withRest(withLateDays(rest, lateDays));
    const step = need(data, data.steps, recordId);
    const known = formerOwners.filter(({ memberId }) => data.members[memberId]);
    return withStep(withFormerOwners(withLateDays(step, lateDays), known));
  },
};
