import { CHEER_EMOJI, type CheerEmoji } from "@family-trail/core";
import { t } from "i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Emoji, Sheet, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface CheerChoiceProps {
  visible: boolean;
  name: string;
  step: string;
  onChoose: (emoji: CheerEmoji) => void;
  onClose: () => void;
}

export function CheerChoice({ visible, name, step, onChoose, onClose }: CheerChoiceProps) {
  const palette = usePalette();
  if (!visible) return null;
  return (
    <Sheet visible title={t("cheers.chooseTitle", { name })} subtitle={step} onClose={onClose}>
      <View style={styles.grid}>
        {CHEER_EMOJI.map((emoji) => (
          <Touchable
            key={emoji}
            role="button"
            aria-label={t(`cheers.emoji.${emoji}`)}
            onPress={() => onChoose(emoji)}
            style={[styles.tile, { backgroundColor: palette.muted }]}
          >
            <Emoji size={36}>{emoji}</Emoji>
            <AppText variant="label" center maxFontSizeMultiplier={1.2}>
              {t(`cheers.emoji.${emoji}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexBasis: "30%",
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
});
