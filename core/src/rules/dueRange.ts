/** Bounds on when a step can have a row, so that no rule walks days or steps that cannot matter. */
import { logOf } from "../history/stepLog";
import { memoByIdentity, memoByKey, memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { dayAfter, dayInMonth, earlierDay, laterDay } from "./days";
import { listedSteps } from "./goals";
import { dueOn, type Occurrence } from "./occurrences";
import { isArchived, isOnce } from "./plans";

export interface DueRange {
  first: Day;
  last: Day;
}

const LAST_DAY = "2099-12-31";

/** The day from which the step is deleted or archived for good. */
function closingDayOf(data: FamilyData, step: Step): Day {
  const goal = data.goals[step.goalId];
  const archivedOn = goal && isArchived(goal) ? goal.archiving.at(-1)?.from : null;
  return earlierDay(
    step.deletedOn ?? LAST_DAY,
    earlierDay(goal?.deletedOn ?? LAST_DAY, archivedOn ?? LAST_DAY),
  );
}

function findDueRange(data: FamilyData, step: Step): DueRange {
  let first = LAST_DAY;
  let last = "";
  step.plans.forEach(({ plan }, index) => {
    const start = isOnce(plan) ? step.dueDate : plan.firstDay;
    if (!start) return;
    const replacedOn = step.plans[index + 1]?.from ?? LAST_DAY;
    const end = isOnce(plan)
      ? start
      : !plan.keepGoing && logOf(data, step.id).nthDay(plan.targetCount);
    first = earlierDay(first, start);
    last = laterDay(last, earlierDay(replacedOn, end || LAST_DAY));
  });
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

/** The listed steps without those that were deleted or archived for good before a day. */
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
      const hasPage = data.history[step.id]?.[month];
      if (hasPage || (closesOn > month && isDueInMonth(dueRangeOf(data, step)))) steps.push(step);
    }
    return steps;
  }),
);

/** The listed steps without those that are neither due nor have any history in a month. */
export const stepsInMonth = (data: FamilyData, month: string): Step[] => stepsByMonth(data)(month);

/** The step's first due occurrence on or after a day. */
export function nextDue(data: FamilyData, step: Step, from: Day): Occurrence | null {
  const { first, last } = dueRangeOf(data, step);
  for (let day = laterDay(from, first); day <= last; day = dayAfter(day)) {
    const due = dueOn(data, step, day);
    if (due) return due;
  }
  return null;
}

/** False only if none of the step's occurrences is the member's: in one month, or without it, ever. */
export function mayOwn(data: FamilyData, step: Step, memberId: string, month?: string): boolean {
  if (step.plans.some(({ plan }) => plan.ownerId === memberId)) return true;
  const log = logOf(data, step.id);
  // A once step goes to whom it was ticked for, whichever month holds that tick.
  const months = month && !step.dueDate ? [month] : log.months;
  return months.some((each) => log.mentionsIn(each, memberId));
}
