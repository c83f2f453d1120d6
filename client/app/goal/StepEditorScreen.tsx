import { type Goal, goalsOf, type Step } from "@family-trail/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { DraftStepParams } from "@/components/editor/editorParams";
import { GoneScreen } from "@/components/editor/GoneScreen";
import { StepForm } from "@/components/editor/StepForm";
import {
  blankStepValues,
  outlineOf,
  stepEditDraft,
  stepValuesOf,
} from "@/components/editor/stepValues";
import { useUndoable } from "@/components/editor/useUndoable";
import { useCommit } from "@/hooks/useCommit";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import type { RouteProps } from "@/src/navigation/routes";
import { newId } from "@/src/services/ids";

export function StepEditorScreen({ route: { params } }: RouteProps<"StepEditor">) {
  const step = useFamily((data) => ("stepId" in params ? data.steps[params.stepId] : undefined));
  const goalId = "goalId" in params ? params.goalId : step?.goalId;
  const goal = useFamily((data) => goalsOf(data).find(({ id }) => id === goalId));

  if ("newGoalTitle" in params) return <DraftStepEditor {...params} />;
  if (!goal || step?.deletedOn) return <GoneScreen kind="step" />;
  if (step) return <SavedStepEditor key={step.id} step={step} goal={goal} />;
  return (
    <NewStepEditor goal={goal} ownerId={("ownerId" in params && params.ownerId) || goal.childId} />
  );
}

/** A step of a goal that is not saved yet: it is handed back to the Goal editor. */
function DraftStepEditor({ newGoalTitle, ownerId, draft }: DraftStepParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [id] = useState(() => draft?.id ?? newId());
  return (
    <StepForm
      title={t(draft ? "editor.step.editTitle" : "editor.step.newTitle")}
      goalTitle={newGoalTitle}
      initialValues={draft ? stepValuesOf(draft, today) : blankStepValues(ownerId, today)}
      onSave={(step, allowLeaving) => {
        allowLeaving();
        navigation.dispatch(
          StackActions.popTo("GoalEditor", { draftStep: { id, ...step } }, { merge: true }),
        );
      }}
    />
  );
}

function NewStepEditor({ goal, ownerId }: { goal: Goal; ownerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const today = useToday();
  const [stepId] = useState(newId);
  return (
    <StepForm
      title={t("editor.step.newTitle")}
      goalTitle={goal.title}
      initialValues={blankStepValues(ownerId, today)}
      onSave={(step, allowLeaving) => {
        if (!commit({ type: "step.add", stepId, goalId: goal.id, ...step })) return;
        allowLeaving();
        navigation.goBack();
      }}
    />
  );
}

function SavedStepEditor({ step, goal }: { step: Step; goal: Goal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const today = useToday();
  const { deleteStep } = useUndoable();
  // Edits are measured from the step as it was opened, not as a sync has changed it since.
  const [opened] = useState(() => outlineOf(step));

  function leave(allowLeaving: () => void) {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <StepForm
      title={t("editor.step.editTitle")}
      goalTitle={goal.title}
      initialValues={stepValuesOf(opened, today)}
      saved={step}
      onSave={(edited, allowLeaving) => {
        const draft = stepEditDraft(opened, { id: step.id, ...edited });
        if (!draft || commit(draft)) leave(allowLeaving);
      }}
      onDelete={(allowLeaving) => deleteStep(step) && leave(allowLeaving)}
    />
  );
}
