import { childrenOf, type Goal, isArchived, stepsOf } from "@family-trail/core";
import { pendingDrafts } from "@family-trail/core/planning";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow, Notice, SwitchRow } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import { useFamily } from "@/hooks/useFamily";
import { GoalForm } from "./GoalForm";
import { goalEditDrafts, goalValuesOf, readGoalValues } from "./goalValues";
import { useEditorForm } from "./useEditorForm";
import { useUndoable } from "./useUndoable";

export function SavedGoalEditor({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const data = useFamily((family) => family);
  const { deleteGoal } = useUndoable();
  const [opened] = useState(goal);
  const form = useEditorForm({
    initialValues: { ...goalValuesOf(opened), archived: isArchived(opened) },
    validate: (typed) => readGoalValues(typed).errors,
    onSave(typed, allowLeaving) {
      if (!commit(...goalEditDrafts(data, opened, typed))) return;
      allowLeaving();
      navigation.goBack();
    },
  });
  const { values, set } = form;

  function copy() {
    const sibling = childrenOf(data).find(({ id }) => id !== goal.childId);
    const params = { copyOf: goal.id, childId: sibling?.id };
    navigation.dispatch(StackActions.replace("GoalEditor", params));
  }

  function remove() {
    if (!deleteGoal(goal)) return;
    form.allowLeaving();
    navigation.dispatch(StackActions.popToTop());
  }

  const movedChild = values.childId !== opened.childId && stepsOf(data, goal.id).length > 0;
  const stepsChanged = pendingDrafts(data, goal.id, values.steps).length > 0;
  return (
    <GoalForm
      title={t("editor.goal.editTitle")}
      goalId={goal.id}
      form={form}
      childHint={movedChild ? t("editor.goal.childChanged") : undefined}
      saveHint={stepsChanged ? t("editor.steps.notSavedYet") : undefined}
      above={isArchived(opened) && <Notice icon="archive" text={t("editor.goal.archivedNotice")} />}
      below={
        <>
          <SwitchRow
            label={t("editor.goal.archive")}
            detail={t("editor.goal.archiveDetail")}
            value={values.archived}
            onChange={(archived) => set("archived", archived)}
          />
          <View>
            {" "}
            <ListRow
              icon="copy"
              title={t("editor.goal.copy")}
              detail={t("editor.goal.copyDetail")}
              onPress={copy}
            />
            <ListRow
              danger
              icon="trash-2"
              title={t("editor.goal.delete")}
              detail={t("editor.goal.deleteDetail")}
              end={null}
              onPress={remove}
            />
          </View>
        </>
      }
    />
  );
}
