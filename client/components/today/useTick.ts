import { type Occurrence, tickDraft, ticksOf, untickDraft } from "@family-trail/core";
import { useCallback } from "react";
import { useAppStore } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { haptic } from "@/src/services/haptics";
import { shownToday } from "@/src/services/localDay";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectFamily } from "@/src/store/selectors";

/** Which row this is. It leaves out the tick, so that it is the same before and after one. */
export type Row = Omit<Occurrence, "tick">;

/** Ticks or unticks a row, unless another phone just did the same. The function is stable. */
export function useTick(): (row: Row, ticked: boolean) => void {
  const store = useAppStore();
  const commit = useCommit();
  return useCallback(
    (row, ticked) => {
      const state = store.getState();
      const data = selectFamily(state);
      const step = data.steps[row.stepId];
      if (!step) return;
      const isDone = ticksOf(data, step, row.date).length > 0;
      if (isDone === ticked) return;
      if (!commit(isDone ? untickDraft(data, row) : tickDraft(row, shownToday()))) return;
      haptic(isDone ? "select" : "tick");
      if (state.prefs.lastTickedGoalId !== step.goalId) {
        store.dispatch(prefsChanged({ lastTickedGoalId: step.goalId }));
      }
    },
    [store, commit],
  );
}
