import { StyleSheet, View, type ViewProps } from "react-native";
import { radii, shadows, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface CardProps extends ViewProps {
  /** For something finished or worth a glance. */
  tinted?: boolean;
}

export function Card({ tinted, style, ...rest }: CardProps) {
  const palette = usePalette();
  const colors = tinted
    ? { backgroundColor: palette.tintSoft, borderColor: palette.tintBorder }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return <View {...rest} style={[styles.card, colors, style]} />;
}

const styles = StyleSheet.create({
  card: {
    ...shadows.soft,
    padding: spacing.lg,
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
});
