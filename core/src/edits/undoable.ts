import type { ChangeDraft } from "../model/changes";

/** Changes to make, and the changes that take them back. */
export interface Undoable {
  drafts: ChangeDraft[];
  undo: ChangeDraft[];
}

export const undoable = (draft: ChangeDraft, undo: ChangeDraft): Undoable => ({
  drafts: [draft],
  undo: [undo],
});

export const together = (edits: Undoable[]): Undoable => ({
  drafts: edits.flatMap((edit) => edit.drafts),
  undo: [...edits].reverse().flatMap((edit) => edit.undo),
});
