import type { Phone } from "@/src/services/sync/phone";

/** On a phone, the app store brings updates and the system keeps the app's storage. */
export function maintainWebApp(_phone: Phone): void {}
