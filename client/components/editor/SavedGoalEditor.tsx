import { type Goal, isArchived, stepsOf } from "@family-trail/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow, Notice } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import { useFamily } from "@/hooks/useFamily";
import { GoalForm } from "./GoalForm";
import { goalEditDrafts, goalValuesOf, readGoalValues } from "./goalValues";
import { outlineOf } from "./stepValues";
import { useEditorForm } from "./useEditorForm";
import { useUndoable } from "./useUndoable";

export function SavedGoalEditor({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const { deleteStep, deleteGoal, archiveGoal, restoreGoal } = useUndoable();
  const goalId = goal.id;
  const steps = useFamily((data) => stepsOf(data, goalId));
  // Edits are measured from the goal as it was opened, not as a sync has changed it since.
  const [opened] = useState(goal);
  const form = useEditorForm({
    initialValues: goalValuesOf(opened),
    validate: (typed) => readGoalValues(typed).errors,
    onSave(typed, allowLeaving) {
      const edited = readGoalValues(typed).goal;
      if (!edited || !commit(...goalEditDrafts(opened, edited))) return;
      allowLeaving();
      navigation.goBack();
    },
  });

  function remove() {
    if (!deleteGoal(goal)) return;
    form.allowLeaving();
    navigation.dispatch(StackActions.popToTop());
  }

  const archived = isArchived(goal);
  const restore = { label: t("editor.goal.restore"), onPress: () => restoreGoal(goal) };
  const movedChild = form.values.childId !== opened.childId && steps.length > 0;
  return (
    <GoalForm
      title={t("editor.goal.editTitle")}
      form={form}
      childHint={movedChild ? t("editor.goal.childChanged") : undefined}
      steps={{
        steps: steps.map(outlineOf),
        hint: t("editor.steps.savedAtOnce"),
        onAdd: () => navigation.navigate("StepEditor", { goalId, ownerId: form.values.childId }),
        onEdit: ({ id }) => navigation.navigate("StepEditor", { stepId: id }),
        onDelete: ({ id, fields }) => deleteStep({ id, title: fields.title }),
        onReorder: (order) =>
          commit({ type: "goal.edit", goalId, fields: { stepOrder: order.map(({ id }) => id) } }),
      }}
      above={
        archived &&
        isArchived(opened) && (
          <Notice icon="archive" text={t("editor.goal.archivedNotice")} action={restore} />
        )
      }
      below={
        <View>
          {/* One row for both, so that Delete never slides under the finger. */}
          <ListRow
            icon={archived ? "rotate-ccw" : "archive"}
            title={t(archived ? "editor.goal.restore" : "editor.goal.archive")}
            detail={t(archived ? "editor.goal.archivedNotice" : "editor.goal.archiveDetail")}
            end={null}
            onPress={() => (archived ? restoreGoal : archiveGoal)(goal)}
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
      }
    />
  );
}
