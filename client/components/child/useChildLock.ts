import { useAppSelector, useAppStore } from "@/hooks/useAppStore";
import { reauthenticate } from "@/components/auth/reauthenticate";
import { type Prefs, prefsChanged } from "@/src/store/prefsSlice";
import { afterWrongTry, lockWith, opens } from "./pinLock";

/** The ways into and out of child view. The navigator follows the preference that they set. */
export function useChildLock() {
  const store = useAppStore();
  const hasPin = useAppSelector((state) => state.prefs.childViewLock !== null);
  const save = (prefs: Partial<Prefs>) => void store.dispatch(prefsChanged(prefs));

  return {
    hasPin,
    enter: (childId: string) => save({ childViewMemberId: childId }),
    enterWithNewPin: (childId: string, pin: string) =>
      save({ childViewLock: lockWith(pin), childViewMemberId: childId }),

    /** Gives false for a wrong PIN, and for any PIN while a wait is running. */
    leaveWithPin(pin: string): boolean {
      const lock = store.getState().prefs.childViewLock;
      if (!lock || Date.now() < lock.waitUntil) return false;
      const isRight = opens(lock, pin);
      save(
        isRight
          ? { childViewMemberId: null, childViewLock: { ...lock, wrongTries: 0, waitUntil: 0 } }
          : { childViewLock: afterWrongTry(lock, Date.now()) },
      );
      return isRight;
    },

    /** The PIN is dropped, so the next hand-over asks for a new one. */
    async leaveBySigningIn() {
      if (await reauthenticate()) save({ childViewMemberId: null, childViewLock: null });
    },
  };
}
