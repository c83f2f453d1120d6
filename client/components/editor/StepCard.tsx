import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Emoji, Touchable } from "@/components/ui";
import { radii, shadows, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";

interface StepCardProps {
  title: string;
  picture: string;
  detail: ReactNode;
  /** It will not be saved. It keeps its place, so that nothing slides under a finger. */
  struck?: boolean;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** A drawing after the words. Like the picture, it makes way for large text. */
  mark?: ReactNode;
  /** Controls of their own, on either side. */
  start?: ReactNode;
  end: ReactNode;
}

/** A step in a goal that is being planned. */
export function StepCard({
  title,
  picture,
  detail,
  struck,
  label,
  onPress,
  disabled,
  mark,
  start,
  end,
}: StepCardProps) {
  const palette = usePalette();
  const largeText = useLargeText();
  const look = struck
    ? [styles.dashed, { backgroundColor: palette.page, borderColor: palette.outline }]
    : [shadows.soft, { backgroundColor: palette.raised, borderColor: palette.border }];
  return (
    <View style={[styles.card, look]}>
      {start}
      <Touchable
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        style={[styles.body, !start && styles.inset]}
      >
        {!largeText && <Emoji>{picture}</Emoji>}
        <View style={styles.words}>
          <AppText
            variant="bodyStrong"
            tone={struck ? "secondary" : "text"}
            style={struck && styles.struck}
          >
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        </View>
        {!largeText && mark}
      </Touchable>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  dashed: { borderStyle: "dashed" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: spacing.md,
  },
  inset: { paddingStart: spacing.md },
  words: { flex: 1, gap: 1 },
  struck: { textDecorationLine: "line-through" },
});
