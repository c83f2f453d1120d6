import { useCallback } from "react";
import { type PrefKey, type Prefs, prefsChanged } from "@/src/store/prefsSlice";
import { useAppSelector, useAppStore } from "./useAppStore";

type Update<Value> = Value | ((before: Value) => Value);

/** Like `useState`, but kept on this phone across launches. */
export function usePref<Key extends PrefKey>(
  key: Key,
): [Prefs[Key], (update: Update<Prefs[Key]>) => void] {
  const store = useAppStore();
  const value = useAppSelector((state) => state.prefs[key]);
  const setValue = useCallback(
    (update: Update<Prefs[Key]>) => {
      const next = typeof update === "function" ? update(store.getState().prefs[key]) : update;
      store.dispatch(prefsChanged({ [key]: next }));
    },
    [store, key],
  );
  return [value, setValue];
}
