import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { mayTalkTo, serverUrl } from "@/src/services/http/serverAddress";

const hasChanged = (before: NetInfoState, now: NetInfoState) =>
  before.type !== now.type ||
  before.isConnected !== now.isConnected ||
  (before.isInternetReachable !== null && before.isInternetReachable === !now.isInternetReachable);

/** Calls back when open connections may be dead, or new ones may work. A request then tells which. */
export function watchNetwork(onChange: () => void): void {
  // Left alone, NetInfo would test the connection by calling Google.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityShouldRun: () => mayTalkTo(serverUrl),
  });
  let last: NetInfoState | undefined;
  NetInfo.addEventListener((state) => {
    if (last && hasChanged(last, state)) onChange();
    last = state;
  });
  AppState.addEventListener("change", (state) => state === "active" && onChange());
}
