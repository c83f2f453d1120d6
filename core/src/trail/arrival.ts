/** When and where a finished goal reached its destination. */
import type { Timeline } from "../history/timeline";
import type { FamilyData } from "../model/familyData";
import type { Goal, PlanVersion, Step } from "../model/records";
import type { Day } from "../model/values";
import { earlyFinishOf, isMetEarly } from "../rules/closings";
import { dayOf } from "../rules/days";
import { everyStepOf } from "../rules/goals";
import { currentPlan, ownersOf, targetOf } from "../rules/plans";
import { stonesOfStep } from "../rules/progress";

interface Closing {
  at: number;
  day: Day;
  /** "edit" is a lowered target, a deleted step or a removed owner, which nobody celebrates. */
  by: "tick" | "weDidIt" | "edit";
}

export interface Arrival extends Closing {
  /** How many stones were laid by then. */
  place: number;
}

const byTime = (a: Closing, b: Closing) => a.at - b.at;

const closingBy = (by: Closing["by"], version?: { at: number; from: Day } | null): Closing[] =>
  version ? [{ by, at: version.at, day: version.from }] : [];

const retargeted = (version?: PlanVersion): Closing[] =>
  closingBy("edit", version && { ...version, at: version.stamps.targetCount ?? 0 });

function leftBy(data: FamilyData, step: Step): Closing[] {
  // Whoever was purged left at a time that is no longer known.
  const times = ownersOf(currentPlan(step)).map((id) => data.members[id]?.removedAt);
  const at = Math.max(...times.map((time) => time ?? step.createdAt));
  return times.includes(null) ? [] : [{ by: "edit", at, day: dayOf(at) }];
}

/** Each time that the step stopped waiting for ticks. A target that was met already gives none. */
function closingsOf(data: FamilyData, goal: Goal, step: Step): Closing[] {
  const stones = stonesOfStep(data, step);
  const forGood = [
    ...closingBy("weDidIt", isMetEarly(goal, step) ? earlyFinishOf(goal) : null),
    ...closingBy("edit", step.deletedOn ? step.deleting?.at(-1) : null),
    ...leftBy(data, step),
  ];
  return step.plans.flatMap(({ plan, stamps }, index) => {
    const tick = stones.at(targetOf(plan) - 1);
    const met: Closing[] = tick ? [{ by: "tick", at: tick.completedAt, day: tick.tickedOn }] : [];
    const [first] = [...met, ...forGood, ...retargeted(step.plans[index + 1])].sort(byTime);
    if (!first || first.at > (stamps.targetCount ?? 0)) return first ?? [];
    // An edit on a step's first day leaves no earlier target to compare with.
    return index === 0 && first.by === "tick" ? retargeted(step.plans[0]) : [];
  });
}

/** For a goal at 100%. Later ticks and edits that leave it finished do not move its destination. */
export function findArrival(data: FamilyData, goal: Goal, ticks: Timeline): Arrival | null {
  const last = everyStepOf(data, goal.id)
    .flatMap((step) => closingsOf(data, goal, step))
    .sort(byTime)
    .at(-1);
  return last ? { ...last, place: ticks.countBy(last.at) } : null;
}
