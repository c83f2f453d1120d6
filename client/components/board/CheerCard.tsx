import type { CheerEmoji, Tick } from "@family-trail/core";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useCheer } from "@/components/cheers/useCheer";
import { Emoji, MemberAvatar, RowText, TickBox } from "@/components/ui";
import { radii, shadows, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { MultiTouchable } from "./MultiTouchable";

interface CheerCardProps {
  tick: Tick;
  emoji: CheerEmoji;
}

/** Someone's finished step. All of it is the button that cheers them. */
export const CheerCard = memo(function CheerCard({ tick, emoji }: CheerCardProps) {
  const palette = usePalette();
  const picture = useFamily((data) => data.steps[tick.stepId]?.picture ?? "");
  const { sent, names, label, send } = useCheer(tick);
  const ground = sent
    ? { backgroundColor: palette.tintSoft, borderColor: palette.accent }
    : { backgroundColor: palette.raised, borderColor: palette.border };
  return (
    <MultiTouchable
      role="button"
      aria-label={label}
      disabled={!!sent}
      onPress={() => send(emoji)}
      style={[styles.card, ground]}
    >
      <View style={styles.pictures}>
        <MemberAvatar memberId={tick.memberId} size={42} />
        <View style={styles.picture}>
          <Emoji size={24}>{picture}</Emoji>
        </View>
      </View>
      <RowText title={names.name} detail={names.step} />
      <View style={[styles.cheer, { backgroundColor: palette.tint }]}>
        <Emoji size={24}>{sent ?? emoji}</Emoji>
        {!!sent && <TickBox checked size={20} style={styles.sent} />}
      </View>
    </MultiTouchable>
  );
});

const styles = StyleSheet.create({
  card: {
    ...shadows.soft,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: 10,
    borderWidth: 2,
    borderRadius: radii.lg,
  },
  pictures: { width: 56 },
  picture: { position: "absolute", end: 0, bottom: -8 },
  cheer: { width: 46, height: 46, justifyContent: "center", borderRadius: radii.pill },
  sent: { position: "absolute", top: -5, end: -5 },
});
