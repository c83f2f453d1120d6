import { goalsOf, stepsOf } from "@family-trail/core";
import {
  NOTHING_PENDING,
  outlineAsHeld,
  pendingDrafts,
  roomForSteps,
  type StepChange,
  withStepChange,
} from "@family-trail/core/planning";
import { GoneScreen } from "@/components/editor/GoneScreen";
import { StepEditor } from "@/components/editor/StepEditor";
import { useUndoable } from "@/components/editor/useUndoable";
import { useCommit } from "@/hooks/useCommit";
import { useFamily } from "@/hooks/useFamily";
import type { RouteProps } from "@/src/navigation/routes";

export function StepEditorScreen({ route: { params }, navigation }: RouteProps<"StepEditor">) {
  const data = useFamily((family) => family);
  const commit = useCommit();
  const { deleteStep } = useUndoable();

  if ("goal" in params) {
    const { goal, room } = params;
    return (
      <StepEditor
        {...params}
        handsBack
        onChange={(stepChange, allowLeaving) => {
          allowLeaving();
          navigation.popTo("GoalEditor", { stepChange }, { merge: true });
        }}
        onDuplicate={(copyOf) => navigation.replace("StepEditor", { goal, room, copyOf })}
      />
    );
  }

  const stepId = "stepId" in params ? params.stepId : undefined;
  const goalId = "goalId" in params ? params.goalId : data.steps[params.stepId]?.goalId;
  const goal = goalsOf(data).find(({ id }) => id === goalId);
  const step = goal && stepsOf(data, goal.id).find(({ id }) => id === stepId);
  if (!goal || (stepId && !step)) return <GoneScreen kind="step" />;

  const save = (change: StepChange) =>
    step && change.kind === "delete"
      ? deleteStep(step)
      : commit(...pendingDrafts(data, goal.id, withStepChange(NOTHING_PENDING, change)));

  return (
    <StepEditor
      key={stepId}
      {...params}
      goal={goal}
      room={roomForSteps(data, goal.id)}
      step={step && outlineAsHeld(data, step)}
      onChange={(change, allowLeaving) => {
        if (!save(change)) return;
        allowLeaving();
        navigation.goBack();
      }}
      onDuplicate={(copyOf) => navigation.replace("StepEditor", { goalId: goal.id, copyOf })}
    />
  );
}
