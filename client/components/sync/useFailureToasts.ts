import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { navigationRef } from "@/src/navigation/navigationRef";
import { syncNow } from "@/src/services/sync";
import { selectActor, selectLostTexts, selectParked } from "@/src/store/selectors";

function countNew<Item>(before: Item[], after: Item[], keyOf: (item: Item) => unknown): number {
  if (before === after) return 0;
  const known = new Set(before.map(keyOf));
  return after.filter((item) => !known.has(keyOf(item))).length;
}

/** Tells of saves that fail after the tap: a refused change, a replaced text or a full disk. */
export function useFailureToasts(): void {
  const { t } = useTranslation();
  const store = useAppStore();

  useEffect(() => {
    function offerReview(text: string) {
      const review = {
        label: t("sync.review"),
        onPress: () => navigationRef.navigate("UnsentChanges"),
      };
      showToast(text, { action: selectActor(store.getState()).inChildView ? undefined : review });
    }

    let seen = store.getState();
    return store.subscribe(() => {
      const [before, state] = [seen, store.getState()];
      seen = state;
      if (state.health.disk === "full" && before.health.disk !== "full") {
        const action = { label: t("sync.tryAgain"), onPress: () => void syncNow() };
        showToast(t("sync.fullToast"), { action });
      }
      if (before.account !== state.account) return;
      const count = countNew(selectParked(before), selectParked(state), (entry) => entry);
      const lost = countNew(selectLostTexts(before), selectLostTexts(state), ({ text }) => text);
      if (count > 0) offerReview(t("sync.refusedToast", { count }));
      else if (lost > 0 && !selectActor(state).inChildView) offerReview(t("sync.lost.toast"));
    });
  }, [store, t]);
}
