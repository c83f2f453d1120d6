import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { prefsChanged } from "@/src/store/prefsSlice";

/** The ways into child view and the board. The navigator follows what they set. */
export function useChildLock() {
  const dispatch = useAppDispatch();
  return {
    hasPin: useAppSelector((state) => state.prefs.childViewLock !== null),
    enter(childId: string) {
      dispatch(prefsChanged({ childViewMemberId: childId, boardOpen: false }));
    },
    openBoard(boardChildIds: string[]) {
      const childViewMemberId = boardChildIds[0] ?? null;
      dispatch(prefsChanged({ childViewMemberId, boardOpen: true, boardChildIds }));
    },
  };
}
