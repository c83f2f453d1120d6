import type { FamilyData, Undoable } from "@family-trail/core";
import { showToast } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { selectFamily } from "@/src/store/selectors";

/** A toast's words. A function gets the family after the edit, so that it can say what is true. */
export type Said = string | ((after: FamilyData) => string);

/** Makes an edit and says so in a toast that can undo it. Gives false if it was refused. */
export function useEditWithUndo(): (edit: Undoable, said: Said) => boolean {
  const store = useAppStore();
  const commit = useCommit();
  return ({ drafts, undo }, said) => {
    if (!commit(...drafts)) return false;
    const text = typeof said === "string" ? said : said(selectFamily(store.getState()));
    showToast(text, { undo: () => commit(...undo) });
    return true;
  };
}
