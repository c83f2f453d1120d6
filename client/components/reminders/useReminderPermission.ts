import { useCallback, useEffect, useSyncExternalStore } from "react";
import { usePref } from "@/hooks/usePref";
import {
  askForPermission,
  checkPermission,
  knownPermission,
  watchPermission,
} from "@/src/services/notifications/permission";

export function useReminderPermission() {
  const permission = useSyncExternalStore(watchPermission, knownPermission);
  const [asked, setAsked] = usePref("reminderAsked");
  useEffect(() => void checkPermission(), []);
  const ask = useCallback(() => {
    setAsked(true);
    void askForPermission();
  }, [setAsked]);
  return { permission, asked, ask };
}
