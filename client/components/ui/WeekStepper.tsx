import { type Day, daysBetween, mondayOf, shiftDay } from "@family-trail/core";
import { t } from "i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { formatWeek } from "@/src/i18n/dates";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface WeekStepperProps {
  monday: Day;
  today: Day;
  /** The last week on offer. */
  max?: Day;
  onChange: (monday: Day) => void;
}

/** "Last week", "This week" or "In 3 weeks". */
export function weekInWords(monday: Day, today: Day): string {
  const weeks = daysBetween(mondayOf(today), monday) / 7;
  if (weeks === 0) return t("common.week.this");
  return t(weeks < 0 ? "common.week.ago" : "common.week.ahead", { count: Math.abs(weeks) });
}

export function WeekStepper({ monday, today, max, onChange }: WeekStepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t("common.week.earlier")}
        onPress={() => onChange(shiftDay(monday, -7))}
      />
      <View aria-live="polite" style={styles.words}>
        <AppText variant="bodyStrong" center maxFontSizeMultiplier={1.3}>
          {formatWeek(monday, today)}
        </AppText>
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
          {weekInWords(monday, today)}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label={t("common.week.later")}
        disabled={!!max && monday >= max}
        onPress={() => onChange(shiftDay(monday, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: spacing.sm,
  },
});
