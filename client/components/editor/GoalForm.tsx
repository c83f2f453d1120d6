import { CATEGORIES, childrenOf } from "@family-trail/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Chip, DateField, Field, Screen, TextField } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { withChild, type GoalValues } from "./goalValues";
import { OwnerPicker } from "./OwnerPicker";
import { StepList, type StepListProps } from "./StepList";
import { useDragScroll } from "./useDragScroll";
import type { EditorFormOf } from "./useEditorForm";

interface GoalFormProps {
  title: string;
  form: EditorFormOf<GoalValues>;
  steps: Omit<StepListProps, "page">;
  isNew?: boolean;
  childHint?: string;
  above?: ReactNode;
  below?: ReactNode;
}

export function GoalForm({ title, form, steps, isNew, childHint, above, below }: GoalFormProps) {
  const { t } = useTranslation();
  const children = useFamily(childrenOf);
  const { values, scrollRef, set, setValues, errorOf, anchor, save } = form;
  const { page, scrollLocked, onScroll } = useDragScroll(scrollRef);

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      scrollLocked={scrollLocked}
      onScroll={onScroll}
      contentStyle={styles.form}
      footer={<Button label={t("editor.goal.save")} onPress={save} />}
    >
      {above}
      <TextField
        label={t("editor.goal.title")}
        placeholder={t("editor.goal.titlePlaceholder")}
        value={values.title}
        error={errorOf("title", values.title.trim() !== "")}
        onChangeText={(text) => set("title", text)}
        autoFocus={isNew}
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
      <StepList {...steps} page={page} />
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
