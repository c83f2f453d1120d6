import { StyleSheet } from "react-native";
import { PictureLine } from "@/components/today/PictureLine";
import type { Row } from "@/components/today/useRow";
import { AppText, Icon } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { MultiTouchable } from "./MultiTouchable";
import { useSteadyTap } from "./useSteadyTap";

interface PictureFoldProps {
  title: string;
  rows: Row[];
  open: boolean;
  onToggle: () => void;
}

/** The head of a fold, with the pictures of what it holds. */
export function PictureFold({ title, rows, open, onToggle }: PictureFoldProps) {
  const palette = usePalette();
  return (
    <MultiTouchable
      role="button"
      aria-label={title}
      aria-expanded={open}
      onPress={useSteadyTap(onToggle)}
      style={[styles.fold, { backgroundColor: palette.muted }]}
    >
      <AppText variant="label" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <PictureLine rows={rows} />
      <Icon name={open ? "chevron-up" : "chevron-down"} size={18} color={palette.secondary} />
    </MultiTouchable>
  );
}

const styles = StyleSheet.create({
  fold: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
});
