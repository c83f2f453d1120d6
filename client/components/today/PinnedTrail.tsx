import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MiniTrail } from "@/components/trail/MiniTrail";
import { AppText, Emoji, useAnnouncement } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useAppSelector } from "@/hooks/useAppStore";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import type { ListScope } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";
import { selectFamily } from "@/src/store/selectors";
import { dayStateOf, isAllDone } from "./dayState";
import { trailGoalId } from "./trailGoal";

/** The trail over a list. "All done" hangs on its edge, where it is always seen and moves no row. */
export function PinnedTrail(scope: ListScope) {
  const { t } = useTranslation();
  const isToday = scope.day === useToday();
  // Another goal's scenery is drawn after the tapped row has answered.
  const goalId = useDeferredValue(
    useAppSelector((state) =>
      trailGoalId(selectFamily(state), scope, state.prefs.lastTickedGoalId),
    ),
  );
  const allDone = useFamily((data) => isAllDone(dayStateOf(data, scope)));
  if (!goalId) return null;
  return (
    <View style={styles.pinned}>
      <MiniTrail goalId={goalId} compact />
      <View aria-live="polite" style={styles.ribbonPlace}>
        {allDone && (
          <Ribbon text={t(isToday ? "today.status.allDoneToday" : "today.status.allDone")} />
        )}
      </View>
    </View>
  );
}

function Ribbon({ text }: { text: string }) {
  const palette = usePalette();
  useAnnouncement(text);
  return (
    <View
      style={[styles.ribbon, { backgroundColor: palette.accentStrong, borderColor: palette.page }]}
    >
      <Emoji size={13}>🎉</Emoji>
      <AppText variant="label" tone="onAccent" maxFontSizeMultiplier={1.2} style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  ribbonPlace: { position: "absolute", end: spacing.md, bottom: 0, pointerEvents: "none" },
  ribbon: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  words: { fontSize: 13 },
});
