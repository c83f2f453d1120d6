/** Bounds on when a step can have a row, so that no rule walks days or steps that cannot matter. */
import { logOf } from "../history/stepLog";
import { memoByIdentity, memoByKey, memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import { type Day, LAST_DAY } from "../model/values";
import { isOnce } from "../rhythm";
import { earlyFinishOf, isArchived, isClosedOn } from "./closings";
import { dayAfter, dayInMonth, earlierDay, laterDay, shiftDay } from "./days";
import { listedSteps } from "./goals";
import { dueOn, type Occurrence } from "./occurrences";
import { ownersOf, planVersionOn } from "./plans";

export interface DueRange {
  first: Day;
  last: Day;
}

/** The day from which the step is deleted, archived or finished early for good. */
function closingDayOf(data: FamilyData, step: Step): Day {
  const goal = data.goals[step.goalId];
  if (!goal || !isClosedOn(data, step, LAST_DAY)) return LAST_DAY;
  const finish = earlyFinishOf(goal);
  const days = [
    step.deletedOn,
    goal.deletedOn,
    isArchived(goal) ? goal.archiving.at(-1)?.from : null,
  ].filter((day) => typeof day === "string");
  if (days.length > 0 || !finish) return days.reduce(earlierDay, LAST_DAY);
  // It may have kept going after the finish, until its last edit.
  return laterDay(finish.from, planVersionOn(step, LAST_DAY).from);
}

function findDueRange(data: FamilyData, step: Step): DueRange {
  const log = logOf(data, step.id);
  let first = LAST_DAY;
  let last = "";
  step.plans.forEach(({ plan }, index) => {
    const start = isOnce(plan) ? step.dueDate : plan.firstDay;
    if (!start) return;
    const replacedOn = step.plans[index + 1]?.from ?? LAST_DAY;
    const metOn = (!plan.keepGoing && log.nthDay(plan.targetCount)) || LAST_DAY;
    const end = isOnce(plan) ? start : earlierDay(metOn, plan.lastDay ?? LAST_DAY);
    first = earlierDay(first, start);
    last = laterDay(last, earlierDay(replacedOn, end));
  });
  for (const day of log.moves().onto.keys())
    [first, last] = [earlierDay(first, day), laterDay(last, day)];
  return { first, last: earlierDay(last, closingDayOf(data, step)) };
}

const dueRanges = memoBySources<Step, DueRange>();

/** Days outside this range are never due. */
export const dueRangeOf = (data: FamilyData, step: Step): DueRange =>
  dueRanges(step, [data.goals[step.goalId], data.history[step.id]], () => findDueRange(data, step));

interface Lifetime {
  step: Step;
  closesOn: Day;
}

const lifetimes = memoBySources<Step[], Lifetime[]>();

function lifetimesOf(data: FamilyData): Lifetime[] {
  const steps = listedSteps(data);
  return lifetimes(steps, [], () =>
    steps.map((step) => ({ step, closesOn: closingDayOf(data, step) })),
  );
}

const unclosed = memoBySources<Lifetime[], Step[]>();

/** The listed steps without those that were closed for good before a day. */
export function stepsFrom(data: FamilyData, day: Day): Step[] {
  const all = lifetimesOf(data);
  return unclosed(all, [day], () =>
    all.filter(({ closesOn }) => closesOn >= day).map(({ step }) => step),
  );
}

// A month's label sorts before its days and after those of earlier months.
const stepsByMonth = memoByIdentity((data: FamilyData) =>
  memoByKey((month: string) => {
    const monthEnd = dayInMonth(month, 31);
    const isDueInMonth = ({ first, last }: DueRange) => first <= monthEnd && last > month;
    const steps: Step[] = [];
    for (const { step, closesOn } of lifetimesOf(data)) {
      const hasHistory = data.history[step.id]?.[month];
      if (hasHistory || (closesOn > month && isDueInMonth(dueRangeOf(data, step))))
        steps.push(step);
    }
    return steps;
  }),
);

/** The listed steps without those that are neither due nor have any history in a month. */
export const stepsInMonth = (data: FamilyData, month: string): Step[] => stepsByMonth(data)(month);

/** Ends the search for a step whose owner rests for ever. */
const SEARCH_DAYS = 800;

/** The step's first due occurrence on or after a day, or the first of those that are wanted. */
export function nextDue(
  data: FamilyData,
  step: Step,
  from: Day,
  isWanted?: (row: Occurrence) => boolean,
): Occurrence | null {
  const { first, last } = dueRangeOf(data, step);
  const start = laterDay(from, first);
  if (start > last) return null;
  const end = earlierDay(last, shiftDay(start, SEARCH_DAYS));
  for (let day = start; day <= end; day = dayAfter(day)) {
    const due = dueOn(data, step, day);
    if (due && (!isWanted || isWanted(due))) return due;
  }
  return null;
}

/** False only if none of the step's occurrences is the member's: in one month, or without it, ever. */
export function mayOwn(data: FamilyData, step: Step, memberId: string, month?: string): boolean {
  if (step.plans.some(({ plan }) => ownersOf(plan).includes(memberId))) return true;
  const log = logOf(data, step.id);
  // A once step's tick, and a moved occurrence's owner, may be kept under another month.
  const months = month && !step.dueDate && log.moves().onto.size === 0 ? [month] : log.months;
  return months.some((each) => log.mentionsIn(each, memberId));
}
