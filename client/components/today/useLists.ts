import { type Day, type FamilyData, listsFor, membersOf, skippedList } from "@family-trail/core";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import type { ListScope } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";
import { ownedBy, rowsOfDay } from "./dayState";
import type { Row } from "./useRow";

const LIST_NAMES = ["day", "skipped", "stillOpen", "thisWeek", "later"] as const;

export type Lists = Record<(typeof LIST_NAMES)[number], Row[]>;

function listsOf(data: FamilyData, scope: ListScope, today: Day): Lists {
  const memberIds = scope.memberId ? [scope.memberId] : membersOf(data).map(({ id }) => id);
  const own = scope.day === today ? memberIds.map((id) => listsFor(data, id, today)) : [];
  return {
    day: scope.day === today ? own.flatMap((lists) => lists.today) : rowsOfDay(data, scope),
    skipped: ownedBy(skippedList(data, scope.day), scope.memberId),
    stillOpen: own.flatMap((lists) => lists.stillOpen),
    thisWeek: own.flatMap((lists) => lists.thisWeek),
    later: own.flatMap((lists) => lists.later),
  };
}

const isSameRow = (a: Row, b?: Row) =>
  a === b || shallowEqual({ ...a, tick: 0 }, { ...b, tick: 0 });

export const areSameRows = (a: Row[], b: Row[]): boolean =>
  a.length === b.length && a.every((row, index) => isSameRow(row, b[index]));

const areSameLists = (a: Lists, b: Lists) =>
  LIST_NAMES.every((name) => areSameRows(a[name], b[name]));

/** Core's lists. A tick that moves no row leaves them as they were, since each row reads its own. */
export function useLists({ memberId, day }: ListScope): Lists {
  const today = useToday();
  return useFamily(
    useCallback((data) => listsOf(data, { memberId, day }, today), [memberId, day, today]),
    areSameLists,
  );
}
