import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { radii, springs } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { Icon } from "./Icon";

interface TickBoxProps {
  checked: boolean;
  size?: number;
  /** Square for agreeing and choosing several; round, the default, for a step. */
  square?: boolean;
}

/** The drawing only: the row or button around it carries the role, label and press. */
export function TickBox({ checked, size = 30, square }: TickBoxProps) {
  const palette = usePalette();
  const calm = useReducedMotion();
  const fill = useSharedValue(checked ? 1 : 0);

  useEffect(() => {
    const fade = { duration: 140, reduceMotion: ReduceMotion.Never };
    fill.set(checked && !calm ? withSpring(1, springs.pop) : withTiming(checked ? 1 : 0, fade));
  }, [calm, checked, fill]);

  const filling = useAnimatedStyle(() => ({
    opacity: Math.min(1, fill.get()),
    transform: [{ scale: calm ? 1 : 0.5 + fill.get() / 2 }],
  }));
  const shape = [styles.layer, { borderRadius: square ? size / 4 : radii.pill }];

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View
        style={[
          shape,
          styles.ring,
          { borderColor: checked ? palette.accentStrong : palette.outline },
        ]}
      />
      <Animated.View style={[shape, { backgroundColor: palette.accentStrong }, filling]}>
        <Icon name="check" size={size * 0.6} color={palette.onAccent} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  ring: { borderWidth: 2 },
});
