import {
  type Day,
  dayList,
  type FamilyData,
  laterList,
  memoByIdentity,
  skippedList,
  type Step,
  stillOpenList,
  thisWeekList,
  ticksOf,
} from "@family-trail/core";
import type { Row } from "./useTick";

const LISTS = {
  day: dayList,
  skipped: skippedList,
  stillOpen: stillOpenList,
  thisWeek: thisWeekList,
  later: laterList,
};
export type ListName = keyof typeof LISTS;

export const rowKey = ({ stepId, date, ownerId }: Row): string => `${stepId}:${date}:${ownerId}`;

const keysOf = (rows: Row[]) => rows.map(rowKey).join();

const knownLists = memoByIdentity(
  (_steps: FamilyData["steps"]) => new Map<string, { data: FamilyData; rows: Row[] }>(),
);
const alone = memoByIdentity((step: Step) => ({ [step.id]: step }));

/** A step's history can move only that step's rows, so only steps with new history are asked. */
function stillHolds(
  rows: Row[],
  before: FamilyData,
  data: FamilyData,
  list: (data: FamilyData) => Row[],
) {
  if (before === data) return true;
  if (
    before.goals !== data.goals ||
    before.members !== data.members ||
    before.rests !== data.rests
  ) {
    return false;
  }
  return Object.values(data.steps).every(
    (step) =>
      before.history[step.id] === data.history[step.id] ||
      keysOf(list({ ...data, steps: alone(step) })) ===
        keysOf(rows.filter((row) => row.stepId === step.id)),
  );
}

/** One of core's lists, for everyone. It stays the same array through ticks that move no row. */
export function listedRows(data: FamilyData, name: ListName, day: Day): Row[] {
  const list = (of: FamilyData) => LISTS[name](of, day);
  const lists = knownLists(data.steps);
  const known = lists.get(name + day);
  const rows =
    known && stillHolds(known.rows, known.data, data, list)
      ? known.rows
      : list(data).map(({ tick, ...row }) => row);
  lists.set(name + day, { data, rows });
  return rows;
}

/** A member's rows, or with null everyone's. */
export const ownedBy = (rows: Row[], memberId: string | null): Row[] =>
  memberId ? rows.filter((row) => row.ownerId === memberId) : rows;

export function isRowDone(data: FamilyData, { stepId, date }: Row): boolean {
  const step = data.steps[stepId];
  return !!step && ticksOf(data, step, date).length > 0;
}

export interface Tally {
  done: number;
  total: number;
}

export function tallyOf(data: FamilyData, memberId: string | null, day: Day): Tally {
  const rows = ownedBy(listedRows(data, "day", day), memberId);
  return { done: rows.filter((row) => isRowDone(data, row)).length, total: rows.length };
}

export const isAllDone = ({ done, total }: Tally): boolean => total > 0 && done === total;
