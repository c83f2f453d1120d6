import type { StepOutline } from "@family-trail/core/planning";
import { useTranslation } from "react-i18next";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { ownerWords, planSummary } from "./planWords";

/** The line under a planned step's title. */
export function useStepSummary({ fields, plan }: StepOutline): string {
  const { t } = useTranslation();
  const today = useToday();
  const ownerName = useFamily((data) => ownerWords(data, plan));
  const summary = planSummary({ ...fields, ownerName, plan, today });
  return fields.milestone ? t("editor.steps.milestone", { plan: summary }) : summary;
}
