import { dateInMonth, type Day, weekdayOf } from "@family-trail/core";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { weekdayName } from "@/src/i18n/dates";
import { GRID_INSETS, useGridLayout } from "./useGridLayout";

interface WeekdayHeaderProps {
  days: Day[];
  today: Day;
}

/** Screen readers skip it, because each cell names its own day. */
export function WeekdayHeader({ days, today }: WeekdayHeaderProps) {
  const palette = usePalette();
  const { cellWidth } = useGridLayout();
  return (
    <View aria-hidden style={[styles.week, GRID_INSETS, { borderColor: palette.border }]}>
      {days.map((day) => (
        <View
          key={day}
          style={[
            styles.day,
            { width: cellWidth },
            day === today && { backgroundColor: palette.accentStrong },
          ]}
        >
          <AppText
            variant="caption"
            tone={day === today ? "onAccent" : "secondary"}
            maxFontSizeMultiplier={1.3}
          >
            {weekdayName(weekdayOf(day), "narrow")}
          </AppText>
          <AppText
            variant="label"
            tone={day === today ? "onAccent" : "text"}
            maxFontSizeMultiplier={1.3}
          >
            {dateInMonth(day)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: "row",
    justifyContent: "flex-end",
    paddingBottom: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  day: { alignItems: "center", paddingVertical: 2, borderRadius: radii.sm },
});
