import type { Goal } from "@family-trail/core";
import {
  type GoalOutline,
  keptSteps,
  newGoalDrafts,
  outlineOfCopy,
} from "@family-trail/core/planning";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { newId } from "@/src/services/ids";
import { GoalForm } from "./GoalForm";
import { goalValuesOf, readGoalValues } from "./goalValues";
import { useEditorForm } from "./useEditorForm";

const blankGoal = (childId: string): GoalOutline => ({
  fields: { title: "", childId, category: null, templateId: null, targetDate: null, notes: null },
  steps: [],
});

/** Nothing is stored until the goal is saved, and then its steps go with it. */
export function NewGoalEditor({ childId, original }: { childId: string; original?: Goal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const today = useToday();
  const data = useFamily((family) => family);
  const [goalId] = useState(newId);
  const [start] = useState(() =>
    original ? outlineOfCopy(data, original, { childId, today, newId }) : blankGoal(childId),
  );
  const form = useEditorForm({
    initialValues: goalValuesOf(start.fields, start.steps),
    validate: (typed) => readGoalValues(typed).errors,
    onSave(typed, allowLeaving) {
      const fields = { ...start.fields, ...readGoalValues(typed).goal };
      const steps = keptSteps(data, goalId, typed.steps);
      if (!commit(...newGoalDrafts(goalId, { fields, steps }))) return;
      allowLeaving();
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate("GoalDetail", { goalId });
    },
  });

  return (
    <GoalForm
      title={t(original ? "editor.goal.copyTitle" : "editor.goal.newTitle")}
      goalId={goalId}
      form={form}
      above={original && <Notice icon="copy" text={t("editor.goal.copyNotice")} />}
    />
  );
}
