import { t } from "i18next";
import { showToast } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { type Prefs, prefsChanged } from "@/src/store/prefsSlice";
import { afterWrongTry, lockWith, opens } from "./pinLock";
import { selectOwnRequest, withdrawRequest } from "./unlockRequest";

const UNLOCKED = { childViewMemberId: null, boardOpen: false };

/** Setting the PIN, and the ways out of child view and the board. */
export function usePin() {
  const store = useAppStore();
  const save = (prefs: Partial<Prefs>) => void store.dispatch(prefsChanged(prefs));

  return {
    setPin: (pin: string) => save({ childViewLock: lockWith(pin) }),

    /** Gives false for a wrong PIN, and for any PIN while a wait is running. */
    leaveWithPin(pin: string): boolean {
      const lock = store.getState().prefs.childViewLock;
      if (!lock || Date.now() < lock.waitUntil) return false;
      if (!opens(lock, pin)) {
        save({ childViewLock: afterWrongTry(lock, Date.now()) });
        return false;
      }
      if (selectOwnRequest(store.getState())) showToast(t("child.forgot.withdrawn"));
      store.dispatch(withdrawRequest);
      save({ ...UNLOCKED, childViewLock: { ...lock, wrongTries: 0, waitUntil: 0 } });
      return true;
    },

    /** For a request to unlock that has been granted. */
    leaveWithNewPin(pin: string) {
      store.dispatch(withdrawRequest);
      save({ ...UNLOCKED, childViewLock: lockWith(pin) });
    },
  };
}
