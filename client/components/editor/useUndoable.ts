import type { ChangeDraft } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { useEditWithUndo } from "@/components/today/useEditWithUndo";

type Titled = { id: string; title: string };

/** These act at once and offer Undo. Each returns whether it went through. */
export function useUndoable() {
  const { t } = useTranslation();
  const make = useEditWithUndo();
  const act = (message: string, draftFor: (done: boolean) => ChangeDraft) =>
    make({ drafts: [draftFor(true)], undo: [draftFor(false)] }, message);

  return {
    deleteStep: ({ id, title }: Titled) =>
      act(t("editor.deleted", { title }), (deleted) => ({
        type: "step.delete",
        stepId: id,
        deleted,
      })),
    deleteGoal: ({ id, title }: Titled) =>
      act(t("editor.deleted", { title }), (deleted) => ({
        type: "goal.delete",
        goalId: id,
        deleted,
      })),
    restoreGoal: ({ id, title }: Titled) =>
      act(t("editor.goal.restored", { title }), (restored) => ({
        type: "goal.archive",
        goalId: id,
        archived: !restored,
      })),
  };
}
