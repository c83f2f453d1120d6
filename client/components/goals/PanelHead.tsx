import { keepsakeAt } from "@family-trail/core/album";
import { walkersOf } from "@family-trail/core/trail";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { KeepsakePicture } from "@/components/keepsakes/KeepsakePicture";
import { PopIn } from "@/components/trail/PopIn";
import { siteAt } from "@/components/trail/sites";
import type { Trail } from "@/components/trail/useTrail";
import { countWords, headlineOf, treatWords } from "@/components/trail/words";
import { AppText, IconButton, MemberAvatar } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { formatList } from "@/src/i18n/lists";

const MOST_FACES = 4;

const Helpers = memo(function Helpers({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const members = useFamily((data) => walkersOf(data, goalId), shallowEqual);
  if (members.length === 0) return null;
  const names = formatList(members.map(({ displayName }) => displayName));
  return (
    <View
      accessible
      role="img"
      aria-label={t("goals.detail.helped", { names })}
      style={styles.faces}
    >
      {members.slice(0, MOST_FACES).map(({ id }) => (
        <View key={id} style={[styles.face, { borderColor: palette.page }]}>
          <MemberAvatar memberId={id} size={24} />
        </View>
      ))}
    </View>
  );
});

interface PanelHeadProps {
  trail: Trail;
  raised: boolean;
  onToggle: () => void;
}

/** What comes next on the trail, or what a landmark has just left. */
export function PanelHead({ trail, raised, onToggle }: PanelHeadProps) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const { milestone } = trail;
  const site = siteAt(trail);
  const keepsake = typeof site === "number" && keepsakeAt(trail, site);
  const news = [
    treatWords(trail),
    keepsake && t("trail.site.found", { keepsake: t(`album.names.${keepsake.kind}`) }),
    milestone !== undefined && t("trail.nextMilestone", { milestone }),
  ].filter(Boolean);
  return (
    <View style={styles.head}>
      <View accessible aria-live="polite" style={styles.words}>
        <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {headlineOf(trail)}
        </AppText>
        <AppText
          variant="caption"
          tone="secondary"
          numberOfLines={raised ? 4 : 1}
          maxFontSizeMultiplier={1.3}
        >
          {(raised ? news.join("\n") : news[0]) || countWords(trail)}
        </AppText>
      </View>
      {keepsake ? (
        <PopIn>
          <KeepsakePicture {...keepsake} size={44} />
        </PopIn>
      ) : (
        !largeText && <Helpers goalId={trail.goalId} />
      )}
      <IconButton
        icon={raised ? "chevron-down" : "chevron-up"}
        label={t(raised ? "goals.detail.less" : "goals.detail.more")}
        onPress={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  words: { flex: 1 },
  faces: { flexDirection: "row", paddingStart: spacing.md },
  face: { marginStart: -9, borderWidth: 2, borderRadius: radii.pill },
});
