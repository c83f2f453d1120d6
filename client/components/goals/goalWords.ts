import { t } from "i18next";
import type { Trail } from "@/components/trail/useTrail";
import { countWords } from "@/components/trail/words";
import { dotted } from "@/src/i18n/lists";

/** "Mia · 7 of 30 stones". */
export function subtitleOf(trail: Trail): string {
  const { childName, done, total, stones, look } = trail;
  const allCount = look === "storybook" && total > 0 && stones === done;
  return dotted(
    childName,
    allCount ? t("goals.stoneCount", { done, count: total }) : countWords(trail),
  );
}
