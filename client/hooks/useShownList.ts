import { type Day, isAdult, isPresent } from "@family-trail/core";
import { useCallback } from "react";
import { dayAt, shownToday } from "@/src/services/localDay";
import { dayShown, memberShown } from "@/src/store/shownListSlice";
import { useAppDispatch, useAppSelector } from "./useAppStore";
import { useFamily, useViewer } from "./useFamily";
import { useToday } from "./useToday";

/** Whose list is meant, and on which day. A null member is everyone. */
export interface ListScope {
  memberId: string | null;
  day: Day;
}

/** What Today shows. Children see only themselves, and another day lasts until midnight at most. */
export function useShownList() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const viewer = useViewer();
  const { day: askedDay, askedAt } = useAppSelector((state) => state.shownList);
  const askedId = useAppSelector((state) => state.prefs.shownMemberId);
  const presentId = useFamily((data) => (askedId && isPresent(data, askedId) ? askedId : null));
  const memberId = isAdult(viewer) ? presentId : viewer.id;
  const day = askedDay && dayAt(askedAt) === today ? askedDay : today;
  return {
    memberId,
    day,
    /** Changes whenever the list is to open afresh. */
    openingKey: `${memberId} ${day} ${askedAt}`,
    showMember: useCallback((id: string | null) => void dispatch(memberShown(id)), [dispatch]),
    showDay: useCallback(
      (date: Day) => void dispatch(dayShown(date === shownToday() ? null : date)),
      [dispatch],
    ),
  };
}
