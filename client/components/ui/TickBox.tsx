import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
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

/** The curve overshoots far, so the small step up to full size becomes a swell. */
const SPRING = {
  transitionProperty: "transform",
  transitionDuration: 300,
  transitionTimingFunction: cubicBezier(0.3, 7, 0.5, 1),
} as const;

/** The drawing only: the row or button around it carries the role, label and press. */
export function TickBox({ checked, size = 30, square, style }: TickBoxProps) {
  const palette = usePalette();
  const calm = useReducedMotion();
  const look = {
    width: size,
    height: size,
    borderRadius: square ? size / 4 : radii.pill,
    borderColor: checked ? palette.accentStrong : palette.outline,
    backgroundColor: checked ? palette.accentStrong : "transparent",
    transform: [{ scale: checked ? 1 : 0.94 }],
  };
  return (
    <Animated.View aria-hidden style={[styles.ring, look, !calm && SPRING, style]}>
      {/* Kept mounted, so that a tick needs no layout. */}
      <Icon name="check" size={size * 0.6} color={checked ? palette.onAccent : "transparent"} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, alignItems: "center", justifyContent: "center" },
});
