import { useRef } from "react";

/** A small finger bounces, and a young child taps twice to be sure. */
const BOUNCE_MS = 700;

/** Counts a run of quick taps as its first one. */
export function useSteadyTap(onTap: () => void): () => void {
  const lastTapAt = useRef(-Infinity);
  return () => {
    const since = Date.now() - lastTapAt.current;
    lastTapAt.current = Date.now();
    if (since < 0 || since >= BOUNCE_MS) onTap();
  };
}
