import { dayList, type FamilyData, type Occurrence, restOn } from "@family-trail/core";
import { t } from "i18next";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import type { ListScope } from "@/hooks/useShownList";

/** How a day stands for one member, or for everyone. */
export interface DayState {
  done: number;
  total: number;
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
    total: rows.length,
    resting: !!scope.memberId && !!restOn(data, scope.memberId, scope.day),
  };
}

export const useDayState = (scope: ListScope): DayState =>
  useFamily((data) => dayStateOf(data, scope), shallowEqual);

export const isAllDone = ({ done, total }: DayState): boolean => total > 0 && done === total;

export function dayStateWords(state: DayState): string {
  const { done, total, resting } = state;
  if (total === 0) return t(resting ? "today.status.resting" : "today.status.free");
  if (isAllDone(state)) return t("today.status.allDone");
  return done ? t("today.status.some", { done, total }) : t("today.status.none", { count: total });
}
