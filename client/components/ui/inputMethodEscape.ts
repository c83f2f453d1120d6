/** A phone's keyboard keeps the Escape of its input method to itself. */
export function leaveEscapeToInputMethod(): (() => void) | void {}
