import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `light` and `outline` are for the teal gradient. */
  variant?: "primary" | "secondary" | "quiet" | "danger" | "light" | "outline";
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** A fuller label for screen readers, where the visible one leans on its surroundings. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = "primary",
  icon,
  loading = false,
  disabled = false,
  compact,
  style,
  ...rest
}: ButtonProps) {
  const palette = usePalette();
  const { color, ...ground } = {
    primary: { backgroundColor: palette.accentStrong, color: palette.onAccent },
    secondary: { backgroundColor: palette.tint, color: palette.accentStrong },
    quiet: { color: palette.accentStrong },
    danger: { backgroundColor: palette.dangerTint, color: palette.danger },
    light: { backgroundColor: palette.onGradient, color: palette.gradientEnd },
    outline: { borderWidth: 1.5, borderColor: palette.onGradient, color: palette.onGradient },
  }[variant];

  return (
    <Touchable
      {...rest}
      role="button"
      aria-label={rest["aria-label"] ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, compact && styles.compact, ground, disabled && styles.off, style]}
    >
      {loading ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={compact ? 17 : 20} color={color} />
      )}
      <AppText variant={compact ? "label" : "bodyStrong"} center style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: spacing.lg, borderRadius: sizes.touch / 2 },
  label: { flexShrink: 1 },
  off: { opacity: 0.45 },
});
