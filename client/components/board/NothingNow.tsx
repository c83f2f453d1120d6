import type { Day } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { isAllDone, useDayState } from "@/components/today/dayState";
import { useViewer } from "@/hooks/useFamily";
import { CompanionCard } from "./CompanionCard";

/** Says why a child has no step to do at the moment. */
export function NothingNow({ day }: { day: Day }) {
  const { t } = useTranslation();
  const state = useDayState({ memberId: useViewer().id, day });
  if (isAllDone(state)) return <CompanionCard pose="glad" title={t("child.nothing.allDone")} />;
  if (state.done > 0) return <CompanionCard pose="glad" title={t("child.nothing.doneForNow")} />;
  if (state.total > 0) return <CompanionCard pose="standing" title={t("child.nothing.justNow")} />;
  if (state.resting) return <CompanionCard pose="resting" title={t("child.nothing.restDay")} />;
  return <CompanionCard pose="walking" title={t("child.nothing.today")} />;
}
