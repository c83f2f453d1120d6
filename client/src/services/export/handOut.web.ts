import type { HandOut } from "./handOut.types";

const DOWNLOAD_START_MS = 60_000;

export const handOut: HandOut = {
  async file(name, json) {
    const href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
  async text(text) {
    if (navigator.canShare?.({ text })) {
      // Closing the sheet rejects.
      await navigator.share({ text }).catch(() => undefined);
      return "shared";
    }
    await navigator.clipboard.writeText(text);
    return "copied";
  },
  tidyUp: () => undefined,
};
