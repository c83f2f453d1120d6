import { t } from "i18next";
import { isolated } from "./direction";

type Part = string | null | undefined | false;

const given = (parts: Part[]) => parts.flatMap((part) => (part ? isolated(part) : []));

/** "17:00 · Learn to swim", without the parts that are missing. */
export const dotted = (...parts: Part[]): string => given(parts).join(" · ");

/** The same with commas, for sentences and screen readers. */
export const spoken = (...parts: Part[]): string => given(parts).join(t("common.listSeparator"));

/** "Mia, Leo and Sam". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? "";
  if (items.length < 2) return last;
  return t("common.listEnd", { start: spoken(...items.slice(0, -1)), last });
}
