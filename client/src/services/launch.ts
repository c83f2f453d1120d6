/** Keeps work that the first screen does not need out of its way. */

/** A tab in the background draws no frames. */
const LONGEST_FRAME_MS = 1000;

let waiting: (() => void)[] | undefined;

export function beginLaunch(): void {
  waiting = [];
}

/** Runs once the first screen has been painted, and at once from then on. */
export function afterLaunch(work: () => void): void {
  if (waiting) waiting.push(work);
  else work();
}

function endLaunch(): void {
  const due = waiting;
  waiting = undefined;
  due?.forEach((work) => work());
}

/** Call it when the first screen has been mounted. */
export function endLaunchAfterPaint(): void {
  if (!waiting) return;
  requestAnimationFrame(() => setTimeout(endLaunch));
  setTimeout(endLaunch, LONGEST_FRAME_MS);
}
