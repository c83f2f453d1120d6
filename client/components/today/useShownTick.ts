import { useState } from "react";
import { type Row, useTick } from "./useTick";

const afterPaint = (work: () => void) => requestAnimationFrame(() => setTimeout(work, 0));

/**
 * Whether a row looks ticked, and its tap. The look changes at once and the change is made one
 * frame later, so that the tick never waits for the rings, the trail or the disk. A refused change
 * takes the look back.
 */
export function useShownTick(row: Row, isDone: boolean): [boolean, () => void] {
  const setTicked = useTick();
  const [ahead, setAhead] = useState<boolean | null>(null);
  const shown = ahead ?? isDone;
  function tap() {
    setAhead(!shown);
    afterPaint(() => {
      setTicked(row, !shown);
      setAhead((latest) => (latest === shown ? latest : null));
    });
  }
  return [shown, tap];
}
