import type { Day } from "@family-trail/core";
import { useCallback } from "react";
import { dayShown, memberShown } from "@/src/store/shownListSlice";
import { useAppDispatch, useAppSelector } from "./useAppStore";

/** Whose list Today shows, and for which day. Null means the default. */
export function useShownList() {
  const dispatch = useAppDispatch();
  const { memberId, day } = useAppSelector((state) => state.shownList);
  const showMember = useCallback((id: string | null) => void dispatch(memberShown(id)), [dispatch]);
  const showDay = useCallback((date: Day | null) => void dispatch(dayShown(date)), [dispatch]);
  return { memberId, day, showMember, showDay };
}
