import type { Template } from "@family-trail/core/templates";
import { t } from "i18next";

/** "9 steps · about 4 to 9 years". */
export const templateSummary = ({ steps, ages }: Template): string =>
  t("templates.summary", { steps: t("templates.steps", { count: steps.length }), ...ages });
