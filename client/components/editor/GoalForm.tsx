import { CATEGORIES, childrenOf } from "@family-trail/core";
import { type StepChange, withStepChange } from "@family-trail/core/planning";
import { useNavigation, useRoute } from "@react-navigation/native";
import { type ReactNode, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Chip, DateField, Field, Screen, TextField } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import type { RouteProps } from "@/src/navigation/routes";
import { withChild, type GoalValues } from "./goalValues";
import { OwnerPicker } from "./OwnerPicker";
import { StepList } from "./StepList";
import type { EditorFormOf } from "./useEditorForm";

interface GoalFormProps {
  title: string;
  goalId: string;
  form: EditorFormOf<GoalValues>;
  childHint?: string;
  saveHint?: string;
  above?: ReactNode;
  below?: ReactNode;
}

/** Everything in it, the steps too, is saved together or not at all. */
export function GoalForm({
  title,
  goalId,
  form,
  childHint,
  saveHint,
  above,
  below,
}: GoalFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<"GoalEditor">["navigation"]>();
  const handedBack = useRoute<RouteProps<"GoalEditor">["route"]>().params?.stepChange;
  const children = useFamily(childrenOf);
  const { values, scrollRef, set, setValues, errorOf, anchor, save } = form;

  const changeSteps = useCallback(
    (change: StepChange) =>
      setValues((current) => ({ ...current, steps: withStepChange(current.steps, change) })),
    [setValues],
  );
  useEffect(() => {
    if (!handedBack) return;
    void changeSteps(handedBack);
    navigation.setParams({ stepChange: undefined });
  }, [handedBack, changeSteps, navigation]);

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      contentStyle={styles.form}
      footer={
        <>
          {!!saveHint && (
            <AppText
              aria-live="polite"
              variant="caption"
              tone="secondary"
              center
              maxFontSizeMultiplier={1.3}
            >
              {saveHint}
            </AppText>
          )}
          <Button label={t("editor.goal.save")} onPress={save} />
        </>
      }
    >
      {above}
      <TextField
        label={t("editor.goal.title")}
        placeholder={t("editor.goal.titlePlaceholder")}
        value={values.title}
        error={errorOf("title", values.title.trim() !== "")}
        onChangeText={(text) => set("title", text)}
        autoFocus={values.title === ""}
        returnKeyType="done"
      />
      <OwnerPicker
        label={t("editor.goal.child")}
        members={children}
        value={values.childId}
        hint={childHint}
        error={errorOf("childId")}
        onChange={(childId) => setValues(withChild(values, childId))}
      />
      <StepList
        goal={{ id: goalId, title: values.title, childId: values.childId }}
        pending={values.steps}
        onChange={changeSteps}
        scrollRef={scrollRef}
      />
      <View {...anchor("targetDate", "notes")} style={styles.form}>
        <DateField
          clearable
          label={t("editor.goal.targetDate")}
          hint={t("editor.goal.targetDateHint")}
          value={values.targetDate}
          error={errorOf("targetDate")}
          onChange={(day) => set("targetDate", day)}
        />
        <TextField
          multiline
          label={t("editor.goal.notes")}
          hint={t("editor.goal.notesHint")}
          value={values.notes}
          error={errorOf("notes", true)}
          onChangeText={(text) => set("notes", text)}
        />
      </View>
      <Field label={t("editor.goal.category")} hint={t("editor.goal.categoryHint")}>
        <View role="radiogroup" aria-label={t("editor.goal.category")} style={styles.categories}>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={t(`templates.categories.${category}`)}
              selected={category === values.category}
              onPress={() => set("category", category === values.category ? null : category)}
            />
          ))}
        </View>
      </Field>
      {below}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
  categories: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
