import { tickRows } from "@family-trail/core";
import { useAppStore } from "@/hooks/useAppStore";
import { haptic } from "@/src/services/haptics";
import { newId } from "@/src/services/ids";
import { shownToday } from "@/src/services/localDay";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectFamily } from "@/src/store/selectors";
import { tagForTick } from "@/src/store/tagForTick";
import { useEditWithUndo } from "./useEditWithUndo";
import { type Row, tickOf } from "./useRow";

/** Ticks rows that are not under the finger, with a toast and one Undo. Gives false if it did not. */
export function useTickRows(): (rows: Row[], said: string) => boolean {
  const store = useAppStore();
  const make = useEditWithUndo();
  return (rows, said) => {
    const data = selectFamily(store.getState());
    const asNow = rows.map((row) => ({ ...row, tick: tickOf(data, row) ?? null }));
    const edit = tickRows(asNow, shownToday(), (tick) =>
      tagForTick(store.getState(), tick, newId()),
    );
    if (edit.drafts.length === 0 || !make(edit, said)) return false;
    haptic("tick");
    const last = data.steps[rows.at(-1)?.stepId ?? ""];
    store.dispatch(prefsChanged({ lastTickedGoalId: last?.goalId ?? null }));
    return true;
  };
}
