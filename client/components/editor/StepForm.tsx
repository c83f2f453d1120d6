import {
  logOf,
  membersOf,
  recurrenceRefusal,
  type Recurrence,
  type Step,
} from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ReminderNote } from "@/components/reminders/ReminderNote";
import {
  AppText,
  Button,
  DateField,
  Screen,
  SwitchRow,
  TextField,
  TimeField,
} from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { CountField } from "./CountField";
import { OwnerPicker } from "./OwnerPicker";
import { PicturePicker } from "./PicturePicker";
import { planSentence } from "./planWords";
import { RecurrencePicker } from "./RecurrencePicker";
import {
  pictureOf,
  planFrom,
  readStepValues,
  remindsOf,
  type StepOutline,
  type StepValues,
} from "./stepValues";
import { useEditorForm } from "./useEditorForm";
import { WeekdayPicker } from "./WeekdayPicker";

interface StepFormProps {
  title: string;
  goalTitle: string;
  initialValues: StepValues;
  /** The step being edited, when it has been saved before. */
  saved?: Step;
  onSave: (step: Omit<StepOutline, "id">, allowLeaving: () => void) => void;
  onDelete?: (allowLeaving: () => void) => void;
}

/** A reminder needs a time; this one is offered when there is none yet. */
const AFTER_SCHOOL = "17:00";

export function StepForm({
  title,
  goalTitle,
  initialValues,
  saved,
  onSave,
  onDelete,
}: StepFormProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const data = useFamily((family) => family);
  const keyboardOpen = useKeyboardOpen();
  // Pinned over large text or the keyboard, the sentence would leave no room for the form.
  const cramped = useLargeText() || keyboardOpen;
  const { values, scrollRef, set, setValues, errorOf, anchor, save, allowLeaving } = useEditorForm({
    initialValues,
    validate: (typed) => readStepValues(typed, today).errors,
    onSave(typed, allow) {
      const { step } = readStepValues(typed, today);
      if (step) onSave(step, allow);
    },
  });

  const isRuledOut = (recurrence: Recurrence) =>
    !!saved && !!recurrenceRefusal(data, saved, recurrence);
  const ownerName = data.members[values.ownerId]?.displayName ?? "";
  const sentence = (
    <View
      aria-live="polite"
      style={[
        styles.sentence,
        { backgroundColor: palette.tintSoft, borderColor: palette.tintBorder },
      ]}
    >
      <AppText variant="label" tone="accent" center testID="plan-sentence">
        {planSentence(
          { ...values, ownerName, plan: planFrom(values), today },
          saved && logOf(data, saved.id),
        )}
      </AppText>
    </View>
  );

  return (
    <Screen
      title={title}
      subtitle={goalTitle}
      scrollRef={scrollRef}
      contentStyle={styles.form}
      footer={
        <>
          {!cramped && sentence}
          <Button label={t("editor.step.save")} onPress={save} />
        </>
      }
    >
      <TextField
        label={t("editor.step.title")}
        placeholder={t("editor.step.titlePlaceholder")}
        value={values.title}
        error={errorOf("title", values.title.trim() !== "")}
        onChangeText={(text) => set("title", text)}
        autoFocus={initialValues.title === ""}
        returnKeyType="done"
        start={
          <PicturePicker
            value={pictureOf(values)}
            title={values.title}
            onChange={(picture) => set("picture", picture)}
          />
        }
      />
      <OwnerPicker
        label={t("editor.step.owner")}
        members={membersOf(data)}
        value={values.ownerId}
        error={errorOf("ownerId")}
        onChange={(ownerId) => set("ownerId", ownerId)}
      />
      <View {...anchor("weekdays", "dueDate", "firstDay", "targetCount")} style={styles.form}>
        <RecurrencePicker
          value={values.recurrence}
          isRuledOut={isRuledOut}
          onChange={(recurrence) => set("recurrence", recurrence)}
        />
        {values.recurrence === "weekly" && (
          <WeekdayPicker
            value={values.weekdays}
            error={errorOf("weekdays")}
            onChange={(weekdays) => set("weekdays", weekdays)}
          />
        )}
        {values.recurrence === "once" ? (
          <DateField
            clearable
            label={t("editor.step.dueDate")}
            placeholder={t("editor.step.noDueDate")}
            hint={values.dueDate ? undefined : t("editor.step.dueDateHint")}
            value={values.dueDate}
            error={errorOf("dueDate")}
            onChange={(day) => set("dueDate", day)}
          />
        ) : (
          <>
            <CountField
              value={values.targetCount}
              error={errorOf("targetCount", values.targetCount !== "")}
              onChange={(count) => set("targetCount", count)}
            />
            <SwitchRow
              label={t("editor.step.keepGoing")}
              detail={t("editor.step.keepGoingDetail")}
              value={values.keepGoing}
              onChange={(on) => set("keepGoing", on)}
            />
            <DateField
              label={t("editor.step.firstDay")}
              value={values.firstDay}
              error={errorOf("firstDay")}
              onChange={(day) => set("firstDay", day)}
            />
          </>
        )}
      </View>
      <TimeField
        clearable
        label={t("editor.step.time")}
        placeholder={t("editor.step.noTime")}
        value={values.timeOfDay}
        error={errorOf("timeOfDay")}
        onChange={(time) => set("timeOfDay", time)}
      />
      <View style={styles.switches}>
        <SwitchRow
          label={t("editor.step.reminder")}
          detail={t("editor.step.reminderDetail")}
          value={remindsOf(values)}
          onChange={(reminder) =>
            setValues({ ...values, reminder, timeOfDay: values.timeOfDay ?? AFTER_SCHOOL })
          }
        />
        {values.reminder && values.timeOfDay && <ReminderNote timeOfDay={values.timeOfDay} />}
        <SwitchRow
          label={t("editor.step.milestone")}
          detail={t("editor.step.milestoneDetail")}
          value={values.milestone}
          onChange={(on) => set("milestone", on)}
        />
      </View>
      {cramped && sentence}
      {saved && (
        <AppText variant="caption" tone="secondary">
          {t("editor.step.fromToday")}
        </AppText>
      )}
      {onDelete && (
        <Button
          variant="danger"
          icon="trash-2"
          label={t("editor.step.delete")}
          onPress={() => onDelete(allowLeaving)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
  switches: { gap: spacing.sm },
  sentence: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
