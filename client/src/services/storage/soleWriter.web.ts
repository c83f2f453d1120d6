import type { SoleWriter } from "./soleWriter.types";

const reclaim = () => window.location.reload();

/**
 * Tabs share one localStorage, and it has no transactions. So the tab that was opened or returned
 * to last holds a lock, and the others stand by.
 */
export const soleWriter: SoleWriter = {
  reclaim,
  claim: (onLost) =>
    new Promise((resolve) => {
      // Without locks, as on plain HTTP, the check before each commit still notices another tab.
      if (!("locks" in navigator)) return resolve();
      const hold = () => {
        resolve();
        return new Promise<never>(() => undefined);
      };
      navigator.locks.request("family-trail-store", { steal: true }, hold).catch((error) => {
        resolve();
        if (!(error instanceof DOMException && error.name === "AbortError")) return;
        onLost();
        document.addEventListener("visibilitychange", () => document.hidden || reclaim());
      });
    }),
};
