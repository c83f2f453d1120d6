import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MiniTrail } from "@/components/trail/MiniTrail";
import { AppText, Emoji, useAnnouncement } from "@/components/ui";
import { radii, shadows, spacing } from "@/constants/theme";
import { useAppSelector } from "@/hooks/useAppStore";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useToday } from "@/hooks/useToday";
import { isAllDone, tallyOf } from "./agenda";
import { trailGoalId } from "./trailGoal";
import type { ListScope } from "./useAgenda";

interface PinnedTrailProps extends ListScope {
  compact: boolean;
}

/** The strip of sky that the tall card lets slide out of view once it is pinned. */
export const TUCKED_SKY = 34;

/** The trail over a list. "All done" lies on top of it, where it is always seen and moves no row. */
export function PinnedTrail({ compact, ...scope }: PinnedTrailProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const lastTickedId = useAppSelector((state) => state.prefs.lastTickedGoalId);
  const goalId = useFamily((data) => trailGoalId(data, scope, lastTickedId));
  const allDone = useFamily((data) => isAllDone(tallyOf(data, scope.memberId, scope.day)));
  if (!goalId) return null;
  return (
    <View style={[styles.pinned, { backgroundColor: palette.page }]}>
      <View style={!compact && styles.tucked}>
        <MiniTrail goalId={goalId} compact={compact} />
      </View>
      <View
        aria-live="polite"
        style={[styles.ribbonPlace, compact ? styles.overTitle : styles.inCaption]}
      >
        {allDone && (
          <Ribbon
            text={t(scope.day === today ? "today.status.allDoneToday" : "today.status.allDone")}
          />
        )}
      </View>
    </View>
  );
}

function Ribbon({ text }: { text: string }) {
  const palette = usePalette();
  useAnnouncement(text);
  return (
    <View style={[styles.ribbon, { backgroundColor: palette.accentStrong }]}>
      <Emoji size={15}>🎉</Emoji>
      <AppText variant="label" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  tucked: { marginTop: -TUCKED_SKY },
  ribbonPlace: { position: "absolute", pointerEvents: "none" },
  overTitle: { start: spacing.gutter + 4, top: 3 },
  inCaption: { end: spacing.gutter + 6, bottom: 13 },
  ribbon: {
    ...shadows.floating,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
