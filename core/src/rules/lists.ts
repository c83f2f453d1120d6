/** Rows are worked out per step and kept, so a tick leaves every other step's rows the same objects. */
import { compareText, distinctBy } from "../collections";
import { memoByIdentity, memoByKey, memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { weeklyQuota } from "../rhythm";
import { isClosedOn } from "./closings";
import { dayAfter, daysFrom, monthOf, sundayOf } from "./days";
import { nextDue, stepsFrom, stepsInMonth } from "./dueRange";
import { isPresent } from "./members";
import {
  forEachTicker,
  isPlannedOn,
  isSkippedOn,
  type Occurrence,
  occurrenceOf,
  occurrenceOn,
  onceOccurrence,
} from "./occurrences";
import { exceptionFor } from "./owners";
import { currentPlan, isOnceStep, planOn } from "./plans";

/** Sorts after every date and time. */
const ANY_TIME = "~";

type RowsOfStep = (data: FamilyData, step: Step, day: Day) => Occurrence[];

/** Keeps each step's rows until something that they rest on changes. */
function keptPerStep(rowsOf: RowsOfStep): RowsOfStep {
  const kept = memoBySources<Step, Map<Day, Occurrence[]>>();
  return (data, step, day) => {
    const sources = [data.history[step.id], data.goals[step.goalId], data.members, data.rests];
    const byDay = kept(step, sources, () => new Map());
    let rows = byDay.get(day);
    if (!rows) {
      rows = rowsOf(data, step, day).filter((row) => isPresent(data, row.ownerId));
      byDay.set(day, rows);
    }
    return rows;
  };
}

/** Everyone's rows by date, time and then the goals' own order. None of these changes with a tick. */
function listOf(stepsFor: (data: FamilyData, day: Day) => Step[], rowsOf: RowsOfStep) {
  const lists = memoByIdentity((data: FamilyData) =>
    memoByKey((day: Day) => {
      const rows: { row: Occurrence; when: string }[] = [];
      for (const step of stepsFor(data, day)) {
        for (const row of rowsOf(data, step, day)) {
          rows.push({ row, when: (row.date ?? ANY_TIME) + (step.timeOfDay ?? ANY_TIME) });
        }
      }
      return rows.sort((a, b) => compareText(a.when, b.when)).map(({ row }) => row);
    }),
  );
  return (data: FamilyData, day: Day): Occurrence[] => lists(data)(day);
}

const stepsAround = (data: FamilyData, day: Day) => stepsInMonth(data, monthOf(day));

/** A once step that was skipped waits off its day, and stays where it waited when it is ticked. */
function isPutOff(data: FamilyData, step: Step, { date, tick }: Occurrence): boolean {
  const exception = date && isOnceStep(step) ? exceptionFor(data, step, date) : undefined;
  return !!exception?.skipped && exception.skippedAt < (tick?.completedAt ?? Infinity);
}

/** One step's rows on one day: none, one, or one for each member that it was ticked for. */
export const rowsOn = keptPerStep((data, step, day) => {
  const row = occurrenceOn(data, step, day);
  return row && !isPutOff(data, step, row) ? forEachTicker(data, step, row) : [];
});

export const dayList = listOf(stepsAround, rowsOn);

/** What "Not today" took off that day's lists, so that it can be put back. */
export const skippedList = listOf(
  stepsAround,
  keptPerStep((data, step, day) =>
    isSkippedOn(data, step, day) && isPlannedOn(data, step, day) && !occurrenceOn(data, step, day)
      ? [occurrenceOf(data, step, day, day)]
      : [],
  ),
);

/** A once step that waits on no coming day's list. Ticked, it stays for the rest of that day. */
function waitingRows(data: FamilyData, step: Step, today: Day): Occurrence[] {
  const row = onceOccurrence(data, step, today);
  if (!row || isClosedOn(data, step, today)) return [];
  if (row.date && row.date >= today && !isPutOff(data, step, row)) return [];
  return forEachTicker(data, step, row).filter(({ tick }) => !tick || tick.tickedOn >= today);
}

export const stillOpenList = listOf(
  stepsFrom,
  keptPerStep((data, step, today) =>
    step.dueDate && step.dueDate <= today ? waitingRows(data, step, today) : [],
  ),
);

export function isFlexibleRow(
  data: FamilyData,
  { stepId, date }: Pick<Occurrence, "stepId" | "date">,
): boolean {
  const step = data.steps[stepId];
  return !!step && !!date && weeklyQuota(planOn(step, date)) !== null;
}

/** The rows of the days after today. A flexible step shows once a week, and not if today has it. */
export function rowsAhead(data: FamilyData, today: Day, through: Day): Occurrence[] {
  const rows = daysFrom(today, through).flatMap((day) => dayList(data, day));
  const flexible = rows.filter((row) => isFlexibleRow(data, row));
  const repeats = new Set(flexible);
  const firsts = distinctBy(
    flexible,
    (row) => row.stepId + row.ownerId + sundayOf(row.date ?? today),
  );
  for (const row of firsts) repeats.delete(row);
  return rows.filter((row) => row.date !== today && !repeats.has(row));
}

const thisWeekLists = memoByIdentity((data: FamilyData) =>
  memoByKey((today: Day) => rowsAhead(data, today, sundayOf(today))),
);
export const thisWeekList = (data: FamilyData, today: Day): Occurrence[] =>
  thisWeekLists(data)(today);

export const laterList = listOf(
  stepsFrom,
  keptPerStep((data, step, today) => {
    const nextMonday = dayAfter(sundayOf(today));
    if (isOnceStep(step)) {
      if (step.dueDate && step.dueDate <= today) return [];
      const dated =
        step.dueDate && step.dueDate >= nextMonday ? rowsOn(data, step, step.dueDate) : [];
      return [...dated, ...waitingRows(data, step, today).map((row) => ({ ...row, date: null }))];
    }
    const first = nextDue(data, step, nextMonday);
    if (!first) return [];
    // Everyone who takes turns sees their own next one.
    const turns = (currentPlan(step).turns ?? [])
      .filter((id) => isPresent(data, id))
      .flatMap((id) => nextDue(data, step, nextMonday, (row) => row.ownerId === id) ?? []);
    return distinctBy([...forEachTicker(data, step, first), ...turns], (row) => row.ownerId);
  }),
);

export interface MemberLists {
  today: Occurrence[];
  stillOpen: Occurrence[];
  thisWeek: Occurrence[];
  later: Occurrence[];
}

/** One member's lists, or with null everyone's. */
export function listsFor(data: FamilyData, memberId: string | null, today: Day): MemberLists {
  const own = (rows: Occurrence[]) =>
    memberId ? rows.filter((row) => row.ownerId === memberId) : rows;
  return {
    today: own(dayList(data, today)),
    stillOpen: own(stillOpenList(data, today)),
    thisWeek: own(thisWeekList(data, today)),
    later: own(laterList(data, today)),
  };
}

/** The first list that holds a step, so that a toast can say where it went. */
export function whereListed(data: FamilyData, stepId: string, today: Day) {
  const lists = listsFor(data, null, today);
  for (const list of ["today", "stillOpen", "thisWeek", "later"] as const) {
    const row = lists[list].find((each) => each.stepId === stepId);
    if (row) return { list, row };
  }
  return null;
}

export type PartOfDay = "morning" | "afternoon" | "evening" | "anyTime";

export function partOfDay(timeOfDay: string | null): PartOfDay {
  if (timeOfDay === null) return "anyTime";
  return timeOfDay < "12:00" ? "morning" : timeOfDay < "17:00" ? "afternoon" : "evening";
}
