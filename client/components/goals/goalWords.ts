import { t } from "i18next";
import type { Trail } from "@/components/trail/useTrail";

/** "Mia · 7 of 30 steps". */
export const subtitleOf = ({ childName, done, total }: Trail): string =>
  total === 0
    ? childName
    : t("goals.detail.subtitle", {
        name: childName,
        progress: t("goals.stoneCount", { done, count: total }),
      });
