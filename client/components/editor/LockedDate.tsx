import type { Day } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { Field, ListRow } from "@/components/ui";
import { formatDay } from "@/src/i18n/dates";

/** The date of a once step that has been ticked, and why it cannot change. */
export function LockedDate({ day }: { day: Day | null }) {
  const { t } = useTranslation();
  return (
    <Field label={t("editor.step.dueDate")} hint={t("editor.step.dateLocked")}>
      <ListRow icon="lock" title={day ? formatDay(day, "long") : t("editor.step.noDueDate")} />
    </Field>
  );
}
