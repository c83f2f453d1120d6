import type { Day } from "@family-trail/core";
import { startedAfresh, type StepChange, type StepOutline } from "@family-trail/core/planning";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, ListRow, Screen, SwitchRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useLargeText } from "@/hooks/useTextScale";
import { newId } from "@/src/services/ids";
import type { PendingStepParams } from "./editorParams";
import { OneDayOffer } from "./OneDayOffer";
import { PlanFields } from "./PlanFields";
import { PlanSentence } from "./PlanSentence";
import { editFrom, stepErrors, stepsFrom } from "./readStepValues";
import { StepTitles } from "./StepTitles";
import { asRoutine, blankStepValues, stepValuesOf } from "./stepValues";
import { useEditorForm } from "./useEditorForm";
import { useStepContext } from "./useStepContext";

interface StepEditorProps extends PendingStepParams {
  /** The day that was tapped to get here. */
  date?: Day;
  /** The change goes back to the Goal editor and is not saved yet, which the button must not claim. */
  handsBack?: boolean;
  onChange: (change: StepChange, allowLeaving: () => void) => void;
  onDuplicate: (step: StepOutline) => void;
}

/** Edits `step`, or without one writes a new step or several. */
export function StepEditor(props: StepEditorProps) {
  const { goal, room, step, date, copyOf, ownerId, several, handsBack, onChange, onDuplicate } =
    props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useStepContext(goal, step?.id);
  const keyboardOpen = useKeyboardOpen();
  // Pinned over large text or the keyboard, the sentence would leave no room for the form.
  const cramped = useLargeText() || keyboardOpen;
  const start = step ?? copyOf;
  const { data, today } = context;
  const blank = blankStepValues(ownerId ?? goal.childId, today);
  const form = useEditorForm({
    initialValues: start ? stepValuesOf(start, today) : several ? asRoutine(blank, today) : blank,
    validate: (typed) => stepErrors(typed, context, room),
    onSave(typed, allowLeaving, opened) {
      const change: StepChange = step
        ? {
            kind: "edit",
            stepId: step.id,
            edit: editFrom(opened, typed, context),
          }
        : {
            kind: "add",
            steps: stepsFrom(typed, context).map((each) => ({ ...each, id: newId() })),
          };
      onChange(change, allowLeaving);
    },
  });
  const { values, set } = form;
  const isList = values.list !== null;
  const count = Math.max(1, values.list?.lines.length ?? 1);
  const sentence = <PlanSentence form={form} context={context} />;
  const handBackLabel = step ? t("editor.step.update") : t("editor.step.addToGoal", { count });

  return (
    <Screen
      title={t(
        `editor.step.${step ? "editTitle" : isList ? "severalTitle" : copyOf ? "copyTitle" : "newTitle"}`,
      )}
      subtitle={goal.title}
      headerEnd={
        !start &&
        !isList && (
          <Button
            compact
            variant="quiet"
            label={t("editor.several.open")}
            aria-label={t("editor.steps.addSeveral")}
            onPress={() => form.setValues(asRoutine(values, today))}
            style={styles.several}
          />
        )
      }
      scrollRef={form.scrollRef}
      contentStyle={styles.form}
      footer={
        <>
          {!cramped && sentence}
          <Button
            label={handsBack ? handBackLabel : t("editor.step.save", { count })}
            onPress={form.save}
          />
        </>
      }
    >
      {date && context.saved && (
        // Whatever was typed stays open, to be saved or dropped on its own.
        <OneDayOffer
          step={context.saved}
          date={date}
          onDone={() => !form.dirty && navigation.goBack()}
        />
      )}
      <StepTitles form={form} room={room} />
      <PlanFields form={form} context={context} />
      {!isList && (
        <SwitchRow
          label={t("editor.step.milestone")}
          detail={t("editor.step.milestoneDetail")}
          value={values.milestone}
          onChange={(on) => set("milestone", on)}
        />
      )}
      {cramped && sentence}
      {context.saved && (
        <AppText variant="caption" tone="secondary">
          {t("editor.step.fromToday")}
        </AppText>
      )}
      {step && (
        <View>
          <ListRow
            icon="copy"
            title={t("editor.step.duplicate")}
            disabled={room <= 0}
            onPress={() => onDuplicate(startedAfresh(data, step, today))}
          />
          <ListRow
            danger
            icon="trash-2"
            title={t("editor.step.delete")}
            end={null}
            onPress={() => onChange({ kind: "delete", stepId: step.id }, form.allowLeaving)}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
  several: { paddingHorizontal: spacing.sm },
});
