import { type GoalOutline, weekLoad } from "@family-trail/core/planning";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Card, RowText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { weekdayName } from "@/src/i18n/dates";

const FULL_BAR = 44;
/** So that a week of one step a day does not look full. */
const LEAST_SCALE = 4;

/** What a new goal adds to its child's busiest day, beside the week as seven small bars. */
export function WeekLoad({ goal, name }: { goal: GoalOutline; name: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const largeText = useLargeText();
  const { week, busiest } = useFamily((data) => weekLoad(data, goal, today));
  if (!busiest) return null;

  const { planned, added } = busiest;
  const unit = FULL_BAR / Math.max(planned + added, LEAST_SCALE);
  return (
    <Card style={styles.card} testID="week-load">
      <RowText
        title={t("templates.load.added", { count: added, name })}
        detail={t("templates.load.total", {
          count: planned + added,
          weekday: weekdayName(busiest.weekday),
        })}
      />
      {!largeText && (
        <View aria-hidden style={styles.chart}>
          {week.map((day) => (
            <View key={day.weekday} style={styles.day}>
              <View style={[styles.bar, { backgroundColor: palette.border }]}>
                <View style={{ height: day.added * unit, backgroundColor: palette.accent }} />
                <View style={{ height: day.planned * unit, backgroundColor: palette.outline }} />
              </View>
              <AppText
                variant={day === busiest ? "label" : "caption"}
                tone={day === busiest ? "accent" : "secondary"}
                allowFontScaling={false}
                style={styles.letter}
              >
                {weekdayName(day.weekday, "narrow")}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  chart: { flexDirection: "row" },
  day: { width: 15, alignItems: "center", gap: 2 },
  bar: {
    width: 9,
    height: FULL_BAR,
    justifyContent: "flex-end",
    borderRadius: 4,
    overflow: "hidden",
  },
  letter: { fontSize: 11, lineHeight: 14 },
});
