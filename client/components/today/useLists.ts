import { type Day, distinctBy, type FamilyData, listsFor, oneMoreList } from "@family-trail/core";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import type { ListScope } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";
import { ownedBy, rowsOfDay } from "./dayState";
import { type Row, rowKey } from "./useRow";

/** `oneMore` holds the extra ticks, offered or made, and `day` the rest of the day's rows. */
export type Lists = Record<"day" | "oneMore" | "stillOpen" | "thisWeek" | "later", Row[]>;

function listsOf(data: FamilyData, scope: ListScope, today: Day): Lists {
  const isToday = scope.day === today;
  const { today: rows, ...folds } = isToday
    ? listsFor(data, scope.memberId, today)
    : { today: rowsOfDay(data, scope), stillOpen: [], thisWeek: [], later: [] };
  const offered = isToday ? ownedBy(oneMoreList(data, today), scope.memberId) : [];
  return {
    ...folds,
    day: rows.filter((row) => !row.extra),
    oneMore: distinctBy([...offered, ...rows.filter((row) => row.extra)], rowKey),
  };
}

const isSameRow = (a: Row, b?: Row) =>
  a === b || shallowEqual({ ...a, tick: null }, { ...b, tick: null });

/** Ticks make no difference, since each row reads its own. */
export const areSameRows = (a: Row[], b: Row[] = []): boolean =>
  a.length === b.length && a.every((row, index) => isSameRow(row, b[index]));

const areSameLists = (a: Record<string, Row[]>, b: Record<string, Row[]>) =>
  Object.entries(a).every(([name, rows]) => areSameRows(rows, b[name]));

/** Core's lists. A tick that moves no row leaves them as they were. */
export function useLists({ memberId, day }: ListScope): Lists {
  const today = useToday();
  return useFamily<Lists>(
    useCallback((data) => listsOf(data, { memberId, day }, today), [memberId, day, today]),
    areSameLists,
  );
}

/** One more of core's lists, in the same way. */
export const useList = (list: (data: FamilyData, day: Day) => Row[], scope: ListScope): Row[] =>
  useFamily((data) => ownedBy(list(data, scope.day), scope.memberId), areSameRows);
