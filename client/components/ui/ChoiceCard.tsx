import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { Emoji } from "./Emoji";
import { RowText, rowLabel } from "./RowText";
import { TickBox } from "./TickBox";
import { Touchable } from "./Touchable";

interface ChoiceCardProps {
  title: string;
  detail?: string;
  emoji?: string;
  start?: ReactNode;
  selected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
  disabled?: boolean;
}

export function ChoiceCard({
  title,
  detail,
  emoji,
  start,
  selected,
  role = "radio",
  ...rest
}: ChoiceCardProps) {
  const palette = usePalette();
  const colors = selected
    ? { backgroundColor: palette.tintSoft, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      {...rest}
      role={role}
      aria-label={rowLabel(title, detail)}
      aria-checked={selected}
      style={[styles.card, colors, rest.disabled && styles.off]}
    >
      {emoji ? <Emoji>{emoji}</Emoji> : start}
      <RowText title={title} detail={detail} />
      <TickBox checked={selected} size={24} square={role === "checkbox"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.md,
  },
  off: { opacity: 0.5 },
});
