import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Chip, Field } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useTextScale } from "@/hooks/useTextScale";
import { weekdayName } from "@/src/i18n/dates";

interface WeekdayPickerProps {
  label: string;
  /** Allows one day only. */
  single?: boolean;
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekdayPicker({ label, single, value, onChange, error }: WeekdayPickerProps) {
  const room = Math.min(useWindowDimensions().width, sizes.column) - 2 * spacing.gutter;
  // Seven thumb-sized days do not fit across a small phone, so there they take two rows.
  const oneRow = room >= WEEKDAYS.length * (sizes.touch * useTextScale() + spacing.xs) - spacing.xs;
  const toggle = (day: number) =>
    onChange(WEEKDAYS.filter((other) => value.includes(other) !== (other === day)));

  return (
    <Field label={label} error={error}>
      <View role={single ? "radiogroup" : "group"} aria-label={label} style={styles.days}>
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            role={single ? "radio" : "checkbox"}
            label={weekdayName(day, "short")}
            aria-label={weekdayName(day)}
            selected={value.includes(day)}
            onPress={() => (single ? onChange([day]) : toggle(day))}
            style={[styles.day, oneRow ? styles.seventh : styles.quarter]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  day: { paddingHorizontal: 0 },
  seventh: { flex: 1 },
  quarter: { width: "23.5%" },
});
