import {
  dayList,
  type FamilyData,
  isFlexibleRow,
  type Occurrence,
  restOn,
} from "@family-trail/core";
import { t } from "i18next";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import type { ListScope } from "@/hooks/useShownList";

/** How a day stands for one member, or for everyone. */
export interface DayState {
  done: number;
  /** An open flexible row is left out, so that it never keeps a day from being complete. */
  total: number;
  hasRows: boolean;
  resting: boolean;
}

export const ownedBy = <Row extends { ownerId: string }>(rows: Row[], memberId: string | null) =>
  memberId ? rows.filter((row) => row.ownerId === memberId) : rows;

export const rowsOfDay = (data: FamilyData, { memberId, day }: ListScope): Occurrence[] =>
  ownedBy(dayList(data, day), memberId);

export function dayStateOf(data: FamilyData, scope: ListScope): DayState {
  const rows = rowsOfDay(data, scope);
  return {
    done: rows.filter((row) => row.tick).length,
    total: rows.filter((row) => row.tick || !isFlexibleRow(data, row)).length,
    hasRows: rows.length > 0,
    resting: !!scope.memberId && !!restOn(data, scope.memberId, scope.day),
  };
}

export const useDayState = ({ memberId, day }: ListScope): DayState =>
  useFamily(
    useCallback((data) => dayStateOf(data, { memberId, day }), [memberId, day]),
    shallowEqual,
  );

export const isAllDone = ({ done, total }: DayState): boolean => total > 0 && done === total;

export function dayStateWords(state: DayState): string {
  const { done, total, hasRows, resting } = state;
  if (total === 0 && resting) return t("today.status.resting");
  if (total === 0) return t(hasRows ? "today.status.nothingDue" : "today.status.free");
  if (isAllDone(state)) return t("today.status.allDone");
  return done ? t("today.status.some", { done, total }) : t("today.status.none", { count: total });
}
