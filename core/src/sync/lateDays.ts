/**
 * A change can alter days that are over: it names them, or it reaches the server late. Such days
 * are noted on the record that changed, so that a row which nobody saw costs no streak.
 */
import { isSameValue } from "../collections";
import type { ReceivedChange } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import { LIMITS } from "../model/limits";
import type { Goal, Rest, Step } from "../model/records";
import type { Day } from "../model/values";
import { earlyFinishOf, isGoalClosedOn } from "../rules/closings";
import { dayBefore, daysFrom, earlierDay, laterDay, shiftDay } from "../rules/days";
import { isMiss } from "../rules/misses";
import { dueOn } from "../rules/occurrences";
import { restCovers } from "../rules/rests";

/** Bounds the work of one change. */
const DAYS_LOOKED_BACK = 400;

const daysOver = (from: Day, arrivedOn: Day): Day[] =>
  daysFrom(laterDay(from, shiftDay(arrivedOn, -DAYS_LOOKED_BACK)), dayBefore(arrivedOn));

/** The same record if it has all the days already. */
export function withLateDays<Item extends Goal | Step | Rest>(item: Item, days: Day[]): Item {
  const all = new Set([...(item.lateDays ?? []), ...days]);
  if (all.size === (item.lateDays?.length ?? 0)) return item;
  return { ...item, lateDays: [...all].sort().slice(-LIMITS.lateDays) };
}

function ofStep(before: FamilyData, after: FamilyData, stepId: string, days: Day[]): Patch {
  const [was, step] = [before.steps[stepId], after.steps[stepId]];
  if (!step) return {};
  const late = days.filter((day) => {
    const [rowBefore, row] = [was && dueOn(before, was, day), dueOn(after, step, day)];
    if (rowBefore?.tick) return !row;
    if (!row || !isMiss(after, step, row, day)) return false;
    return !was || rowBefore?.ownerId !== row.ownerId || !isMiss(before, was, rowBefore, day);
  });
  return late.length ? { steps: { [stepId]: withLateDays(step, late) } } : {};
}

function ofGoal(was: Goal | undefined, goal: Goal | undefined, days: Day[]): Patch {
  if (!was || !goal) return {};
  const stateOn = (of: Goal, day: Day) => [isGoalClosedOn(of, day), earlyFinishOf(of, day)?.at];
  const late = days.filter((day) => !isSameValue(stateOn(was, day), stateOn(goal, day)));
  return late.length ? { goals: { [goal.id]: withLateDays(goal, late) } } : {};
}

function ofRest(was: Rest | undefined, rest: Rest | undefined, arrivedOn: Day): Patch {
  if (!was || !rest) return {};
  const isLifted = (day: Day) =>
    restCovers(was, day) && (!restCovers(rest, day) || (was.withGoals && !rest.withGoals));
  const late = daysOver(was.createdOn ?? was.from, arrivedOn).filter(isLifted);
  return late.length ? { rests: { [rest.id]: withLateDays(rest, late) } } : {};
}

/** The records whose late days grow by a change that took the family from `before` to `after`. */
export function lateDaysPatch(
  before: FamilyData,
  after: FamilyData,
  change: ReceivedChange,
): Patch {
  const { day, arrivedOn = day } = change;
  const over = (...days: (Day | null | undefined)[]) =>
    days.flatMap((each) => (each && each < arrivedOn ? each : []));
  switch (change.type) {
    case "step.add":
    case "step.delete":
      return ofStep(before, after, change.stepId, daysOver(day, arrivedOn));
    case "step.edit": {
      const days = daysOver(earlierDay(day, change.plan?.firstDay ?? day), arrivedOn);
      return ofStep(before, after, change.stepId, [
        ...days,
        ...over(after.steps[change.stepId]?.dueDate),
      ]);
    }
    case "occurrence.skip":
    case "occurrence.hand":
      return ofStep(
        before,
        after,
        change.stepId,
        over(change.date, after.steps[change.stepId]?.dueDate),
      );
    case "occurrence.move":
      return ofStep(before, after, change.stepId, over(change.date, change.to));
    // With one tick fewer, the days after a target was reached become due.
    case "tick.unset": {
      const dates = change.seen.map(({ date }) => date);
      const days = daysOver(dates.reduce(earlierDay, arrivedOn), arrivedOn);
      return ofStep(
        before,
        after,
        change.stepId,
        days.filter((each) => !dates.includes(each)),
      );
    }
    case "goal.archive":
    case "goal.pause":
    case "goal.finish":
    case "goal.delete":
      return ofGoal(
        before.goals[change.goalId],
        after.goals[change.goalId],
        daysOver(day, arrivedOn),
      );
    case "rest.set":
      return ofRest(before.rests[change.restId], after.rests[change.restId], arrivedOn);
    default:
      return {};
  }
}
