import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import { newId } from "@/src/services/ids";
import { GoalForm } from "./GoalForm";
import { blankGoalValues, newGoalDrafts, readGoalValues, withDraft } from "./goalValues";
import type { StepOutline } from "./stepValues";
import { useEditorForm } from "./useEditorForm";

interface NewGoalEditorProps {
  childId: string;
  /** The draft that the Step editor last handed back. */
  draftStep?: StepOutline;
}

/** Nothing is stored until the goal is saved, and then its steps go with it. */
export function NewGoalEditor({ childId, draftStep }: NewGoalEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const [goalId] = useState(newId);
  const form = useEditorForm({
    initialValues: blankGoalValues(childId),
    validate: (typed) => readGoalValues(typed).errors,
    onSave(typed, allowLeaving) {
      const { goal, drafts } = readGoalValues(typed);
      if (!goal || !commit(...newGoalDrafts(goalId, goal, drafts))) return;
      allowLeaving();
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate("GoalDetail", { goalId });
    },
  });
  const { values, set, setValues } = form;

  useEffect(() => {
    if (draftStep) setValues((current) => withDraft(current, draftStep));
  }, [draftStep, setValues]);

  const openDraft = (draft?: StepOutline) =>
    navigation.navigate("StepEditor", {
      newGoalTitle: values.title,
      ownerId: values.childId,
      draft,
    });

  function deleteDraft(step: StepOutline) {
    const index = values.drafts.indexOf(step);
    set(
      "drafts",
      values.drafts.filter((other) => other !== step),
    );
    showToast(t("editor.deleted", { title: step.fields.title }), {
      undo: () => setValues((current) => withDraft(current, step, index)),
    });
  }

  return (
    <GoalForm
      isNew
      title={t("editor.goal.newTitle")}
      form={form}
      steps={{
        steps: values.drafts,
        onAdd: openDraft,
        onEdit: openDraft,
        onDelete: deleteDraft,
        onReorder: (drafts) => set("drafts", drafts),
      }}
    />
  );
}
