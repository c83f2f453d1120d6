import { type Day, restOn } from "@family-trail/core";
import { t } from "i18next";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import { isAllDone, listedRows, type ListName, ownedBy, type Tally, tallyOf } from "./agenda";
import type { Row } from "./useTick";

/** Whose list is meant, and on which day. A null member is everyone. */
export interface ListScope {
  memberId: string | null;
  day: Day;
}

export const useRows = (name: ListName, { memberId, day }: ListScope): Row[] =>
  useFamily((data) => ownedBy(listedRows(data, name, day), memberId), shallowEqual);

export interface DayState extends Tally {
  resting: boolean;
}

export const useDayState = ({ memberId, day }: ListScope): DayState =>
  useFamily(
    (data) => ({
      ...tallyOf(data, memberId, day),
      resting: !!memberId && !!restOn(data, memberId, day),
    }),
    shallowEqual,
  );

export function dayStateWords(state: DayState): string {
  const { done, total, resting } = state;
  if (total === 0) return t(resting ? "today.status.resting" : "today.status.free");
  if (isAllDone(state)) return t("today.status.allDone");
  return done ? t("today.status.some", { done, total }) : t("today.status.none", { count: total });
}
