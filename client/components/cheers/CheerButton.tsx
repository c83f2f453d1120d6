import { CHEER_EMOJI, type CompletionKey } from "@family-trail/core";
import { t } from "i18next";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Emoji, Icon, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { CheerChoice } from "./CheerChoice";
import { useCheer } from "./useCheer";

interface CheerButtonProps extends CompletionKey {
  /** For narrow rows. The choice of emoji then opens with a long press. */
  iconOnly?: boolean;
}

const [USUAL_EMOJI] = CHEER_EMOJI;

/** One tap on the word sends a cheer; the emoji beside it opens the choice. */
export function CheerButton({ iconOnly, ...completion }: CheerButtonProps) {
  const palette = usePalette();
  const [choosing, setChoosing] = useState(false);
  const { cheerable, sent, names, label, send } = useCheer(completion);
  if (!cheerable) return null;

  const choose = () => setChoosing(true);
  const chooseLabel = t("cheers.chooseLabel", names);
  const picture = <Emoji size={14}>{sent ?? USUAL_EMOJI}</Emoji>;
  const isSplit = !sent && !iconOnly;
  return (
    <View style={[styles.frame, !iconOnly && styles.worded]}>
      <View style={[styles.pill, { backgroundColor: sent ? palette.muted : palette.tint }]} />
      {isSplit && (
        <Touchable role="button" aria-label={chooseLabel} onPress={choose} style={styles.choice}>
          {picture}
          <Icon name="chevron-down" size={12} color={palette.accentStrong} />
        </Touchable>
      )}
      <Touchable
        role="button"
        aria-label={label}
        disabled={!!sent}
        onPress={() => send(USUAL_EMOJI)}
        onLongPress={choose}
        accessibilityActions={sent ? [] : [{ name: "choose", label: chooseLabel }]}
        onAccessibilityAction={choose}
        style={[styles.send, isSplit && styles.sendHalf]}
      >
        {!isSplit && picture}
        {!iconOnly && (
          <AppText
            variant="label"
            tone={sent ? "secondary" : "accent"}
            maxFontSizeMultiplier={1.3}
            style={styles.word}
          >
            {t(sent ? "cheers.cheered" : "cheers.cheer")}
          </AppText>
        )}
        {iconOnly && sent && <Icon name="check" size={12} color={palette.secondary} />}
      </Touchable>
      <CheerChoice
        visible={choosing}
        {...names}
        onChoose={(emoji) => {
          setChoosing(false);
          send(emoji);
        }}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: sizes.touch, flexDirection: "row" },
  worded: { minWidth: 92 },
  pill: { position: "absolute", top: 9, bottom: 9, start: 0, end: 0, borderRadius: radii.pill },
  choice: {
    minWidth: sizes.touch,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingStart: spacing.xs,
  },
  send: {
    minWidth: sizes.touch,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    paddingHorizontal: spacing.xs,
  },
  sendHalf: { justifyContent: "flex-start", paddingStart: 0, paddingEnd: spacing.sm },
  word: { fontSize: 13 },
});
