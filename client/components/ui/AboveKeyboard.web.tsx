// react-native-web's KeyboardAvoidingView does nothing, and a phone's browser lays its keyboard
// over the page. Only the visual viewport tells how much is covered.
import { useSyncExternalStore } from "react";
import { View } from "react-native";
import type * as Phone from "./AboveKeyboard";

function coveredHeight(): number {
  if (visualViewport?.scale !== 1) return 0;
  const seenTo = visualViewport.offsetTop + visualViewport.height;
  return Math.max(0, Math.floor(document.documentElement.clientHeight - seenTo));
}

/** Measuring forces a layout, so it is done on the viewport's events and not on each render. */
let covered = 0;

function watchViewport(onChange: () => void) {
  const listening = new AbortController();
  for (const event of ["resize", "scroll"]) {
    visualViewport?.addEventListener(event, onChange, { signal: listening.signal });
  }
  return () => listening.abort();
}

watchViewport(() => (covered = coveredHeight()));

export const AboveKeyboard: typeof Phone.AboveKeyboard = ({ style, ...props }) => {
  const paddingBottom = useSyncExternalStore(watchViewport, () => covered);
  return <View {...props} style={[style, { paddingBottom }]} />;
};
