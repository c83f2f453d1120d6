import { type Day, currentPlan, type Step, weekdayOf } from "@family-trail/core";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { comingStart } from "@/components/editor/planWords";
import { AppText, Emoji, Icon, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { formatDay, formatTime, weekdayName } from "@/src/i18n/dates";
import { dotted, formatList, spoken } from "@/src/i18n/lists";
import { grid, WEEKDAYS } from "./WeekdayHeader";

interface RoutineRowProps {
  step: Step;
  today: Day;
  /** Left out for those who may only look. */
  onEdit?: (stepId: string) => void;
}

/** The title has a line of its own, which leaves the seven cells the full width of a small phone. */
export const RoutineRow = memo(function RoutineRow({ step, today, onEdit }: RoutineRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const goalTitle = useFamily((data) => data.goals[step.goalId]?.title);
  const plan = currentPlan(step);
  const weekdays = plan.recurrence === "daily" ? WEEKDAYS : plan.weekdays;
  const start = comingStart(plan, today);
  const details = [
    step.timeOfDay && formatTime(step.timeOfDay),
    start && t("schedule.from", { day: formatDay(start) }),
    goalTitle,
  ];
  const days =
    weekdays.length === WEEKDAYS.length
      ? t("schedule.everyDay")
      : formatList(weekdays.map((weekday) => weekdayName(weekday)));
  const label = spoken(step.title, days, ...details);
  const look = [
    styles.row,
    grid.inset,
    { backgroundColor: palette.card, borderColor: palette.border },
  ];

  const content = (
    <>
      <View style={styles.head}>
        <View style={styles.words}>
          <AppText variant="bodyStrong">{step.title}</AppText>
          <AppText variant="caption" tone="secondary">
            {dotted(...details)}
          </AppText>
        </View>
        {onEdit && <Icon name="chevron-right" size={18} color={palette.secondary} />}
      </View>
      <View style={grid.week}>
        {WEEKDAYS.map((weekday) =>
          weekdays.includes(weekday) ? (
            <View
              key={weekday}
              testID={`weekday-${weekday}`}
              style={[
                grid.cell,
                { backgroundColor: palette.tint },
                weekday === weekdayOf(today) && [styles.today, { borderColor: palette.accent }],
              ]}
            >
              <Emoji size={17}>{step.picture}</Emoji>
            </View>
          ) : (
            <View key={weekday} style={grid.cell}>
              <View style={[styles.dot, { backgroundColor: palette.border }]} />
            </View>
          ),
        )}
      </View>
    </>
  );

  return onEdit ? (
    <Touchable role="button" aria-label={label} onPress={() => onEdit(step.id)} style={look}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={look}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: 6,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  head: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  words: { flex: 1 },
  today: { borderWidth: 1.5 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
