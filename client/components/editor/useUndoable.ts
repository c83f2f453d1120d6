import type { ChangeDraft } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";

type Titled = { id: string; title: string };

/** Deleting and archiving act at once and offer Undo. Each returns whether it went through. */
export function useUndoable() {
  const { t } = useTranslation();
  const commit = useCommit();

  function act(message: string, draftFor: (done: boolean) => ChangeDraft): boolean {
    const made = commit(draftFor(true));
    if (made) showToast(message, { undo: () => commit(draftFor(false)) });
    return made;
  }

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
    archiveGoal: ({ id, title }: Titled) =>
      act(t("editor.goal.archived", { title }), (archived) => ({
        type: "goal.archive",
        goalId: id,
        archived,
      })),
    restoreGoal: ({ id, title }: Titled) =>
      act(t("editor.goal.restored", { title }), (restored) => ({
        type: "goal.archive",
        goalId: id,
        archived: !restored,
      })),
  };
}
