import { isAction, type Middleware, SHOULD_AUTOBATCH } from "@reduxjs/toolkit";

let isLowPriority = false;

/**
 * What `work` dispatches changes the state, and is saved, at once. Subscribers hear of it in a later
 * task, through Redux Toolkit's auto-batching, so that a control can answer the finger first.
 */
export function notifyingLater(work: () => void): void {
  isLowPriority = true;
  try {
    work();
  } finally {
    isLowPriority = false;
  }
}

export const markLowPriority: Middleware = () => (next) => (action) =>
  next(
    isLowPriority && isAction(action) ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } } : action,
  );
