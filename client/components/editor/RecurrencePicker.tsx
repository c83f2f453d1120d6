import { type Recurrence } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, Field } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface RecurrencePickerProps {
  value: Recurrence;
  onChange: (recurrence: Recurrence) => void;
  /** Whether the step's ticks rule a choice out. */
  isRuledOut: (recurrence: Recurrence) => boolean;
}

export function RecurrencePicker({ value, onChange, isRuledOut }: RecurrencePickerProps) {
  const { t } = useTranslation();
  const label = t("editor.step.recurrence");
  const reason = isRuledOut("once")
    ? t("editor.step.staysRecurring")
    : isRuledOut("daily")
      ? t("editor.step.staysOnce")
      : undefined;
  return (
    <Field label={label} hint={reason}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {(["once", "daily", "weekly"] as const).map((recurrence) => (
          <Chip
            key={recurrence}
            label={t(`editor.step.${recurrence}`)}
            icon={isRuledOut(recurrence) ? "lock" : undefined}
            selected={recurrence === value}
            disabled={isRuledOut(recurrence)}
            onPress={() => onChange(recurrence)}
            style={styles.choice}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  choice: { flexGrow: 1, paddingHorizontal: spacing.md },
});
