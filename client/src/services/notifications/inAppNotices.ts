import type { LocalNotice } from "./notifier.types";

let present: ((notice: LocalNotice) => void) | null = null;

/** For a notice that the system will not show. It is dropped while no screen is up. */
export const showInApp = (notice: LocalNotice): void => present?.(notice);

export function presentInAppWith(presenter: (notice: LocalNotice) => void): () => void {
  present = presenter;
  return () => void (present = null);
}
