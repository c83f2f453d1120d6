/**
 * A tap can take its own control away: a sheet closes, a screen leaves, a row is deleted. For a
 * moment a small shield then covers the spot, so that a double tap does not act on what lay beneath.
 */
import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

/** The phones' own double taps are this quick, and land within this many points. */
const DOUBLE_TAP_MS = 350;
const REACH = 32;

interface Tap {
  control: string;
  x: number;
  y: number;
}

let recent: Tap | null = null;
let shielded: Tap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function shield(tap: Tap | null) {
  if (shielded === tap) return;
  shielded = tap;
  listeners.forEach((listener) => listener());
}

function forgetSoon() {
  clearTimeout(timer);
  timer = setTimeout(() => shield((recent = null)), DOUBLE_TAP_MS);
}

/** Notes a press, and says whether it counts. A keyboard's press has no place, and always does. */
export function admitTap(
  control: string,
  event?: { nativeEvent: { pageX: number; pageY: number } },
): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // On a slow phone the second tap can land before the shield is drawn.
  if (x && y && shielded && Math.hypot(x - shielded.x, y - shielded.y) < REACH) return false;
  recent = x && y ? { control, x, y } : null;
  if (recent) forgetSoon();
  return true;
}

/** Says that what is under the finger has changed: anything, or only the given control. */
export function shieldRecentTap(control?: string): void {
  if (!recent || (control && control !== recent.control)) return;
  shield(recent);
  forgetSoon();
}

/** Mounted at the root and in each overlay, because nothing else can draw above a native modal. */
export function TapShield() {
  const tap = useSyncExternalStore(subscribe, () => shielded);
  if (!tap) return null;
  return (
    <View aria-hidden style={styles.screen}>
      <View
        onStartShouldSetResponder={() => true}
        style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
  shield: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
});
