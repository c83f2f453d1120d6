import { useState } from "react";
import { type Row, useTick } from "./useTick";

/** The first frame colours the row; the tick box starts to fill in the second. */
const afterPaint = (work: () => void) =>
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(work, 0)));

/**
 * Whether a row looks ticked, and its tap. The look changes at once and the change is made two
 * frames later, so that the tick never waits for the rings, the trail or the disk. A refused change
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
