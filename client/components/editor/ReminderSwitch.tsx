import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ReminderNote } from "@/components/reminders/ReminderNote";
import { AppText, SwitchRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { reminderObstacle } from "./readStepValues";
import type { StepFormProps } from "./useStepContext";

/** A reminder needs a time; this one is offered when there is none yet. */
const AFTER_SCHOOL = "17:00";

/** A reminder that could never fire cannot be switched on, and the reason stands beneath. */
export function ReminderSwitch({ form: { values, setValues }, context }: StepFormProps) {
  const { t } = useTranslation();
  const timeOfDay = values.timeOfDay ?? AFTER_SCHOOL;
  const obstacle = reminderObstacle(values, timeOfDay, context);
  const isOn = values.reminder && !!values.timeOfDay && !obstacle;
  return (
    <View style={isOn && styles.spaced}>
      <SwitchRow
        label={t("editor.step.reminder")}
        detail={t("editor.step.reminderDetail")}
        value={isOn}
        disabled={!!obstacle}
        onChange={(reminder) => setValues({ ...values, reminder, timeOfDay })}
      />
      {obstacle && (
        <AppText variant="caption" tone="secondary">
          {t(`editor.step.noReminder.${obstacle}`)}
        </AppText>
      )}
      {isOn && <ReminderNote timeOfDay={timeOfDay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.sm },
});
