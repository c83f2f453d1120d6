import { useKeepAwake } from "expo-keep-awake";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchAppState(listener: () => void) {
  const changes = AppState.addEventListener("change", listener);
  return () => changes.remove();
}

function WakeLock() {
  // A browser over plain HTTP grants no lock, and then has none to give back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on. A hidden page loses its lock, so it is taken anew on each return. */
export function StayAwake() {
  const inSight = useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
  return inSight && <WakeLock />;
}
