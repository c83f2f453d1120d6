import { useEffect } from "react";
import { useAppStore } from "@/hooks/useAppStore";
import { navigationRef } from "@/src/navigation/navigationRef";
import { launchLink } from "@/src/services/auth/launchLink";
import { prefsChanged } from "@/src/store/prefsSlice";

/** Keeps the code of an invitation that the app is opened with, so that it outlasts signing in. */
export function useInvitations(): void {
  const store = useAppStore();
  useEffect(
    () =>
      launchLink.watchInvitations((invitation) => {
        const { status } = store.getState().account;
        if (status === "inFamily") return;
        store.dispatch(prefsChanged({ invitation, wantsToJoin: true }));
        if (status === "noFamily" && navigationRef.isReady()) navigationRef.navigate("CodeEntry");
      }),
    [store],
  );
}
