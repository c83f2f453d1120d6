import {
  dayOf,
  daysBetween,
  earlierDay,
  laterDay,
  mondayOf,
  shiftDay,
  weekSummary,
  weekToReview,
} from "@family-trail/core";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MemberWeekCard } from "@/components/insights/MemberWeekCard";
import { SavedEntries } from "@/components/insights/SavedEntries";
import { REVIEW_DRAFT_PREFIX, weekRange } from "@/components/insights/weeks";
import { WentWellForm } from "@/components/insights/WentWellForm";
import { AppText, EmptyState, IconButton, Screen } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";

export function WeekReviewScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();
  const firstWeek = useFamily((data) => mondayOf(earlierDay(dayOf(data.family.createdAt), today)));
  // It opens on an unsaved draft's week, so that a new Monday does not hide the draft.
  const [weekStart, setWeekStart] = useState(() => {
    const draftWeeks = Object.keys(store.getState().prefs.drafts)
      .filter((key) => key.startsWith(REVIEW_DRAFT_PREFIX))
      .map((key) => key.slice(REVIEW_DRAFT_PREFIX.length));
    return draftWeeks.reduce(laterDay, "") || laterDay(weekToReview(today), firstWeek);
  });
  const summary = useFamily(useCallback((data) => weekSummary(data, weekStart), [weekStart]));
  const weeksAgo = daysBetween(weekStart, mondayOf(today)) / 7;
  const turn = (weeks: number) => () => setWeekStart(shiftDay(weekStart, 7 * weeks));

  return (
    <Screen title={t("review.title")}>
      <View style={styles.weeks}>
        <IconButton
          variant="tinted"
          icon="chevron-left"
          label={t("review.earlier")}
          onPress={turn(-1)}
        />
        <View aria-live="polite" style={styles.week}>
          <AppText variant="heading" center>
            {weeksAgo > 1
              ? t("review.weeksAgo", { count: weeksAgo })
              : t(weeksAgo === 1 ? "review.lastWeek" : "review.thisWeek")}
          </AppText>
          <AppText variant="caption" tone="secondary" center>
            {weekRange(weekStart)}
          </AppText>
        </View>
        <IconButton
          variant="tinted"
          icon="chevron-right"
          label={t("review.later")}
          disabled={weeksAgo <= 0}
          onPress={turn(1)}
        />
      </View>
      {summary.some(({ completed }) => completed > 0) ? (
        summary.map((week) => <MemberWeekCard key={week.member.id} {...week} />)
      ) : (
        <EmptyState
          icon="coffee"
          title={t("review.empty.title")}
          message={t("review.empty.message")}
        />
      )}
      <WentWellForm weekStart={weekStart} />
      <SavedEntries />
    </Screen>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: "row", alignItems: "center" },
  week: { flex: 1, paddingHorizontal: spacing.sm },
});
