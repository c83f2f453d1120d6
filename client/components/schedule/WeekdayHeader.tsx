import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { weekdayName } from "@/src/i18n/dates";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The header and the rows share these, so that their columns line up. */
export const grid = StyleSheet.create({
  inset: { paddingHorizontal: spacing.md },
  week: { flexDirection: "row", gap: spacing.xs },
  cell: {
    flex: 1,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm - 2,
  },
});

interface WeekdayHeaderProps {
  todaysWeekday: number;
}

/** Screen readers skip it, because each row names its own days. */
export function WeekdayHeader({ todaysWeekday }: WeekdayHeaderProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[grid.week, grid.inset]}>
      {WEEKDAYS.map((weekday) => {
        const isToday = weekday === todaysWeekday;
        return (
          <View
            key={weekday}
            style={[grid.cell, isToday && { backgroundColor: palette.accentStrong }]}
          >
            <AppText
              variant="label"
              tone={isToday ? "onAccent" : "secondary"}
              allowFontScaling={false}
              style={styles.name}
            >
              {weekdayName(weekday, "short")}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 13 },
});
