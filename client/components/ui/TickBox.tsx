import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { cubicBezier, useReducedMotion } from "react-native-reanimated";
import { radii } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { Icon } from "./Icon";

interface TickBoxProps {
  checked: boolean;
  size?: number;
  /** Square for agreeing and choosing several; round, the default, for a step. */
  square?: boolean;
  style?: StyleProp<ViewStyle>;
}

const RING = 2;
const SPRING = {
  transitionProperty: "transform",
  transitionDuration: 260,
  transitionTimingFunction: cubicBezier(0.3, 1.7, 0.6, 1),
} as const;

/** The drawing only: the row or button around it carries the role, label and press. */
export function TickBox({ checked, size = 30, square, style }: TickBoxProps) {
  const palette = usePalette();
  const calm = useReducedMotion();
  const borderRadius = square ? size / 4 : radii.pill;
  const borderColor = checked ? palette.accentStrong : palette.outline;
  return (
    <View
      aria-hidden
      style={[styles.ring, { width: size, height: size, borderRadius, borderColor }, style]}
    >
      <Animated.View
        style={[
          styles.filling,
          { borderRadius, backgroundColor: palette.accentStrong },
          !checked && styles.hidden,
          !calm && SPRING,
        ]}
      >
        <Icon name="check" size={size * 0.6} color={palette.onAccent} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: RING },
  filling: { position: "absolute", inset: -RING, alignItems: "center", justifyContent: "center" },
  // Kept mounted, so that a tick needs no layout.
  hidden: { opacity: 0, transform: [{ scale: 0.55 }] },
});
