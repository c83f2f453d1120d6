import type { discardCopy as onPhones } from "./discardCopy";

export const discardCopy: typeof onPhones = (uri) => URL.revokeObjectURL(uri);
