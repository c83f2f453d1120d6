import type { ChangeDraft } from "@family-trail/core";
import { use, useCallback } from "react";
import { showToast } from "@/components/ui/toast";
import { wordRefusal } from "@/src/i18n/refusals";
import { commitDrafts } from "@/src/store/commitDrafts";
import { useAppDispatch } from "./useAppStore";
import { AsChild } from "./useFamily";

/**
 * Gives `commit(...drafts)`, which shows, saves and sends changes in the viewer's name. If any is
 * refused then none is made: a toast says why and it returns false, so that a form can stay open.
 */
export function useCommit(): (...drafts: ChangeDraft[]) => boolean {
  const dispatch = useAppDispatch();
  const childId = use(AsChild);
  return useCallback(
    (...drafts) => {
      const refusal = dispatch(commitDrafts(drafts, childId));
      if (refusal) showToast(wordRefusal(refusal));
      return !refusal;
    },
    [dispatch, childId],
  );
}
