import { t } from "i18next";

type Part = string | null | undefined | false;

/** "17:00 · Learn to swim", without the parts that are missing. */
export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(" · ");

/** The same with commas, for sentences and screen readers. */
export const spoken = (...parts: Part[]): string =>
  parts.filter(Boolean).join(t("common.listSeparator"));

/** "Mia, Leo and Sam". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? "";
  if (items.length < 2) return last;
  return t("common.listEnd", { start: spoken(...items.slice(0, -1)), last });
}
