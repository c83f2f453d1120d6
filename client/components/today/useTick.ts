import { tickDraft, untickDraft } from "@family-trail/core";
import { useReducer } from "react";
import { useAppStore } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { useFamily } from "@/hooks/useFamily";
import { haptic } from "@/src/services/haptics";
import { shownToday } from "@/src/services/localDay";
import { notifyingLater } from "@/src/store/notifyingLater";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectFamily } from "@/src/store/selectors";
import { type Row, tickOf } from "./useRow";

/** Whether a row is done, and its tap. A tap renders the caller first, and all else a frame later. */
export function useTick(row: Row): [isDone: boolean, toggle: () => void] {
  const store = useAppStore();
  const commit = useCommit();
  const isDone = useFamily((data) => !!tickOf(data, row));
  const [, renderNow] = useReducer((taps: number) => taps + 1, 0);

  function toggle() {
    const state = store.getState();
    const data = selectFamily(state);
    // Another phone has just done what this tap meant to.
    if (!!tickOf(data, row) !== isDone) return;
    if (!commit(isDone ? untickDraft(data, row) : tickDraft(row, shownToday()))) return;
    haptic(isDone ? "select" : "tick");
    renderNow();
    const goalId = data.steps[row.stepId]?.goalId ?? null;
    if (state.prefs.lastTickedGoalId !== goalId) {
      store.dispatch(prefsChanged({ lastTickedGoalId: goalId }));
    }
  }

  return [isDone, () => notifyingLater(toggle)];
}
