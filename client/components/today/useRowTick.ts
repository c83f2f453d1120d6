import { useReducer } from "react";
import { useFamily } from "@/hooks/useFamily";
import { holdScreensForAFrame } from "@/src/store/paintFirst";
import { isRowDone } from "./agenda";
import { type Row, useTick } from "./useTick";

/** Whether a row is ticked, and its tap. The row is drawn a frame before the rings and the trail. */
export function useRowTick(row: Row): [boolean, () => void] {
  const setTicked = useTick();
  const isDone = useFamily((data) => isRowDone(data, row));
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  function tap() {
    holdScreensForAFrame();
    setTicked(row, !isDone);
    redraw();
  }
  return [isDone, tap];
}
