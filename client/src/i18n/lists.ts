import { t } from "i18next";

/** "Mia, Leo and Sam". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? "";
  if (items.length < 2) return last;
  return t("common.listEnd", { start: items.slice(0, -1).join(t("common.listSeparator")), last });
}
