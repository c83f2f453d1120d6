import { showToast } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import type { Undoable } from "./planEdits";

/** Makes an edit and says so in a toast that can undo it. Gives false if it was refused. */
export function useEditWithUndo(): (edit: Undoable, said: string) => boolean {
  const commit = useCommit();
  return ({ drafts, undo }, said) => {
    const isMade = commit(...drafts);
    if (isMade) showToast(said, { undo: () => commit(...undo) });
    return isMade;
  };
}
