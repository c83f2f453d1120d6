import { type Cheer, dayOf } from "@family-trail/core";
import { t } from "i18next";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { AppText, Card, Emoji, MemberAvatar } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { formatDay } from "@/src/i18n/dates";
import { spoken } from "@/src/i18n/lists";

interface CheerRowProps {
  cheer: Cheer;
  unread: boolean;
}

export const CheerRow = memo(function CheerRow({ cheer, unread }: CheerRowProps) {
  const palette = usePalette();
  const largeText = useLargeText();
  const viewerId = useViewer().id;
  const { step, ...names } = useFamily(
    ({ members, steps }) => ({
      from: members[cheer.fromId]?.displayName ?? "",
      to: members[cheer.toId]?.displayName ?? "",
      step: steps[cheer.stepId],
    }),
    shallowEqual,
  );
  const wording =
    cheer.toId === viewerId ? "toYou" : cheer.fromId === viewerId ? "fromYou" : "toChild";
  const title = t(`cheers.${wording}`, names);
  const day = formatDay(dayOf(cheer.createdAt));
  const label = spoken(unread && t("cheers.new"), title, cheer.emoji, step?.title, day);
  return (
    <Card accessible role="group" aria-label={label} tinted={unread} style={styles.row}>
      {!largeText && <MemberAvatar memberId={cheer.fromId} />}
      <View style={styles.words}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">
          {step?.picture} {step?.title}
        </AppText>
        <View style={styles.foot}>
          <AppText variant="caption" tone="secondary">
            {day}
          </AppText>
          {unread && (
            <AppText
              variant="label"
              tone="onAccent"
              style={[styles.mark, { backgroundColor: palette.accentStrong }]}
            >
              {t("cheers.new")}
            </AppText>
          )}
        </View>
      </View>
      <Emoji size={32}>{cheer.emoji}</Emoji>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  words: { flex: 1, gap: 1 },
  foot: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  mark: {
    overflow: "hidden",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    fontSize: 12,
    lineHeight: 18,
  },
});
