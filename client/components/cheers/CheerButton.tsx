import {
  CHEER_EMOJI,
  type CheerEmoji,
  cheersOn,
  type CompletionKey,
  isPresent,
  logOf,
} from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { AppText, Emoji, Icon, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { useCommit } from "@/hooks/useCommit";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { haptic } from "@/src/services/haptics";
import { CheerChoice } from "./CheerChoice";

interface CheerButtonProps extends CompletionKey {
  /** For child view. */
  large?: boolean;
  /** For narrow rows. The choice of emoji then opens with a long press. */
  iconOnly?: boolean;
}

const [USUAL_EMOJI] = CHEER_EMOJI;

/** One tap on the word sends a cheer; the emoji beside it opens the choice. */
export function CheerButton({ stepId, memberId, date, large, iconOnly }: CheerButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const commit = useCommit();
  const viewerId = useViewer().id;
  const [choosing, setChoosing] = useState(false);
  const { cheerable, sent, ...names } = useFamily(
    (data) => ({
      cheerable:
        memberId !== viewerId &&
        isPresent(data, memberId) &&
        logOf(data, stepId).isTickedFor(memberId, date),
      sent: cheersOn(data, { stepId, memberId, date }).find((c) => c.fromId === viewerId)?.emoji,
      name: data.members[memberId]?.displayName ?? "",
      step: data.steps[stepId]?.title ?? "",
    }),
    shallowEqual,
  );
  if (!cheerable) return null;

  function send(emoji: CheerEmoji) {
    setChoosing(false);
    if (commit({ type: "cheer.send", stepId, date, toId: memberId, emoji })) haptic("select");
  }

  const choose = () => setChoosing(true);
  const chooseLabel = t("cheers.chooseLabel", names);
  const picture = <Emoji size={large ? 24 : 14}>{sent ?? USUAL_EMOJI}</Emoji>;
  const isSplit = !sent && !iconOnly;
  return (
    <View style={[styles.frame, !iconOnly && (large ? styles.large : styles.usual)]}>
      <View
        style={[
          styles.pill,
          large && styles.largePill,
          { backgroundColor: sent ? palette.muted : palette.tint },
        ]}
      />
      {isSplit && (
        <Touchable role="button" aria-label={chooseLabel} onPress={choose} style={styles.choice}>
          {picture}
          <Icon name="chevron-down" size={large ? 16 : 12} color={palette.accentStrong} />
        </Touchable>
      )}
      <Touchable
        role="button"
        aria-label={
          sent ? t("cheers.cheeredLabel", { ...names, emoji: sent }) : t("cheers.cheerLabel", names)
        }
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
            variant={large ? "heading" : "label"}
            tone={sent ? "secondary" : "accent"}
            maxFontSizeMultiplier={1.3}
            style={!large && styles.word}
          >
            {t(sent ? "cheers.cheered" : "cheers.cheer")}
          </AppText>
        )}
        {iconOnly && sent && <Icon name="check" size={12} color={palette.secondary} />}
      </Touchable>
      <CheerChoice
        visible={choosing}
        {...names}
        onChoose={send}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: sizes.touch, flexDirection: "row" },
  usual: { minWidth: 92 },
  large: { minWidth: 140, minHeight: sizes.control },
  pill: { position: "absolute", top: 9, bottom: 9, start: 0, end: 0, borderRadius: radii.pill },
  largePill: { top: 0, bottom: 0 },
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
