import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { Emoji } from "./Emoji";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts as a button. */
  selected?: boolean;
  role?: "radio" | "checkbox" | "button";
  icon?: IconName;
  emoji?: string;
  start?: ReactNode;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected,
  role = selected === undefined ? "button" : "radio",
  icon,
  emoji,
  start,
  style,
  ...rest
}: ChipProps) {
  const palette = usePalette();
  const color = selected ? palette.onAccent : palette.text;
  const backgroundColor = selected ? palette.accentStrong : palette.muted;
  return (
    <Touchable
      {...rest}
      role={role}
      aria-label={rest["aria-label"] ?? label}
      aria-checked={role === "button" ? undefined : !!selected}
      style={[styles.chip, { backgroundColor }, rest.disabled && styles.off, style]}
    >
      {start}
      {icon && <Icon name={icon} size={16} color={color} />}
      {!!emoji && <Emoji size={16}>{emoji}</Emoji>}
      <AppText variant="label" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touch / 2,
  },
  label: { flexShrink: 1 },
  off: { opacity: 0.45 },
});
