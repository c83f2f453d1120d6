import { useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { admitTap } from "@/components/ui/TapShield";
import { type MultiTouchableProps, TAP } from "./MultiTouchable.types";

/**
 * A control that answers while other fingers are down. React Native gives all touches to one
 * Pressable, but a gesture handler gets the finger that landed on it.
 */
export function MultiTouchable({ onPress, disabled = false, style, ...rest }: MultiTouchableProps) {
  const id = useId();
  const [pressed, setPressed] = useState(false);
  const tap = Gesture.Tap()
    .withTestId(rest["aria-label"])
    .enabled(!disabled)
    .maxDuration(TAP.maxMs)
    .maxDistance(TAP.maxDistance)
    .runOnJS(true)
    .onBegin(() => setPressed(true))
    .onStart(({ absoluteX: pageX, absoluteY: pageY }) => {
      if (admitTap(id, { nativeEvent: { pageX, pageY } })) onPress();
    })
    .onFinalize(() => setPressed(false));
  return (
    <GestureDetector gesture={tap}>
      <View
        {...rest}
        accessible
        aria-disabled={disabled}
        accessibilityActions={disabled ? [] : [{ name: "activate" }]}
        onAccessibilityAction={() => onPress()}
        style={[style, pressed && styles.pressed]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
