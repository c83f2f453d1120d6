import {
  comingDays,
  type Day,
  dayAfter,
  type FamilyData,
  listedSteps,
  weekSummary,
} from "@family-trail/core";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ComingDay } from "@/components/insights/ComingDay";
import { MemberFigures } from "@/components/insights/MemberFigures";
import { AppText, EmptyState, Screen } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import type { RouteProps } from "@/src/navigation/routes";

/** The first day starts open unless it would push the other six far down the page. */
const OPEN_UP_TO_ROWS = 25;

function insightsOn(data: FamilyData, today: Day) {
  const days = comingDays(data, today);
  const comingRows = days.flatMap(({ rows }) => rows);
  const figures = weekSummary(data, today).map(({ member, completed, steps }) => ({
    member,
    completed,
    steps,
    coming: comingRows.filter((row) => row.ownerId === member.id).length,
  }));
  return { figures, days, hasSteps: listedSteps(data).length > 0 };
}

export function InsightsScreen({ navigation }: RouteProps<"Insights">) {
  const { t } = useTranslation();
  const today = useToday();
  const { figures, days, hasSteps } = useFamily(
    useCallback((data) => insightsOn(data, today), [today]),
  );

  if (!hasSteps) {
    return (
      <Screen title={t("insights.title")}>
        <EmptyState
          icon="bar-chart-2"
          title={t("insights.empty.title")}
          message={t("insights.empty.message")}
          action={{
            label: t("insights.empty.action"),
            onPress: () => navigation.popTo("Tabs", { screen: "Goals" }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t("insights.title")}>
      {figures.map((own) => (
        <MemberFigures key={own.member.id} {...own} />
      ))}
      <AppText variant="caption" tone="secondary">
        {t("insights.streakHint")}
      </AppText>
      <View>
        <AppText variant="title" role="heading" aria-level={2}>
          {t("insights.nextDays")}
        </AppText>
        {days.length === 0 && <AppText tone="secondary">{t("insights.nothingComing")}</AppText>}
        {days.map(({ day, rows }, index) => (
          <ComingDay
            key={day}
            title={day === dayAfter(today) ? t("insights.tomorrow") : formatDay(day)}
            rows={rows}
            startsOpen={index === 0 && rows.length <= OPEN_UP_TO_ROWS}
          />
        ))}
      </View>
    </Screen>
  );
}
