import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { navigationRef } from "@/src/navigation/navigationRef";
import { syncNow } from "@/src/services/sync";
import { selectActor, selectParked } from "@/src/store/selectors";

/** Tells of saves that fail after the tap: a change that the server refused, or a full disk. */
export function useFailureToasts(): void {
  const { t } = useTranslation();
  const store = useAppStore();

  useEffect(() => {
    let seen = store.getState();
    return store.subscribe(() => {
      const [before, state] = [seen, store.getState()];
      seen = state;
      if (state.health.disk === "full" && before.health.disk !== "full") {
        const action = { label: t("sync.tryAgain"), onPress: () => void syncNow() };
        showToast(t("sync.fullToast"), { action });
      }
      const [known, parked] = [selectParked(before), selectParked(state)];
      if (known === parked || before.account !== state.account) return;
      const old = new Set(known);
      const count = parked.filter((entry) => !old.has(entry)).length;
      if (count === 0) return;
      const review = {
        label: t("sync.review"),
        onPress: () => navigationRef.navigate("UnsentChanges"),
      };
      const action = selectActor(state).inChildView ? undefined : review;
      showToast(t("sync.refusedToast", { count }), { action });
    });
  }, [store, t]);
}
