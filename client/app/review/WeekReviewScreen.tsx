import {
  dayOf,
  earlierDay,
  laterDay,
  mondayOf,
  weekSummary,
  weekToReview,
} from "@family-trail/core";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { MemberWeekCard } from "@/components/insights/MemberWeekCard";
import { SavedEntries } from "@/components/insights/SavedEntries";
import { WentWellForm } from "@/components/insights/WentWellForm";
import { LostTexts } from "@/components/sync/LostTextCard";
import { EmptyState, Screen } from "@/components/ui";
import { WeekStepper } from "@/components/ui/WeekStepper";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";

export function WeekReviewScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const firstWeek = useFamily((data) => mondayOf(earlierDay(dayOf(data.family.createdAt), today)));
  const [weekStart, setWeekStart] = useState(laterDay(weekToReview(today), firstWeek));
  const summary = useFamily(useCallback((data) => weekSummary(data, weekStart), [weekStart]));

  return (
    <Screen title={t("review.title")}>
      <WeekStepper monday={weekStart} today={today} max={mondayOf(today)} onChange={setWeekStart} />
      {summary.some(({ completed }) => completed > 0) ? (
        summary.map((week) => <MemberWeekCard key={week.member.id} {...week} />)
      ) : (
        <EmptyState
          icon="coffee"
          title={t("review.empty.title")}
          message={t("review.empty.message")}
        />
      )}
      <LostTexts about={{ weekStart }} />
      <WentWellForm weekStart={weekStart} today={today} onChangeWeek={setWeekStart} />
      <SavedEntries />
    </Screen>
  );
}
