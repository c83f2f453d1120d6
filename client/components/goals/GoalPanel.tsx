import { walkersOf } from "@family-trail/core/trail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { shallowEqual } from "react-redux";
import { useUndoable } from "@/components/editor/useUndoable";
import type { Trail } from "@/components/trail/useTrail";
import { headlineOf } from "@/components/trail/words";
import { AppText, IconButton, MemberAvatar, Notice, useBottomClearance } from "@/components/ui";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { formatList } from "@/src/i18n/lists";
import { GoalAbout } from "./GoalAbout";
import { GoalHistory } from "./GoalHistory";
import { GoalSteps } from "./GoalSteps";
import { useMayPlan } from "./useMayPlan";

interface GoalPanelProps {
  trail: Trail;
  /** Its height at rest, and when raised over the trail. */
  low: number;
  high: number;
  onStone: (place: number) => void;
}

export const PANEL_CORNER = 22;
const MOST_FACES = 4;

function Helpers({ goalId }: { goalId: string }) {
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
}

/** The sheet under the trail: what comes next, the steps, and what has happened so far. */
export function GoalPanel({ trail, low, high, onStone }: GoalPanelProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const clearance = useBottomClearance();
  const { restoreGoal } = useUndoable();
  const mayPlan = useMayPlan();
  const [raised, setRaised] = useState(false);
  // History lies below the fold, so ticks do not draw it until someone heads there.
  const [scrolled, setScrolled] = useState(false);
  const rising = useAnimatedStyle(() => ({
    height: withTiming(raised ? high : low, { duration: 240 }),
  }));
  const { goalId, milestone } = trail;
  const restore = {
    label: t("goals.detail.restore"),
    onPress: () => restoreGoal({ id: goalId, title: trail.title }),
  };

  return (
    <Animated.View style={[styles.panel, { backgroundColor: palette.page }, rising]}>
      <View style={[styles.column, styles.head]}>
        <View style={styles.words}>
          <AppText
            variant="heading"
            role="heading"
            aria-live="polite"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {headlineOf(trail)}
          </AppText>
          {milestone !== undefined && (
            <AppText
              variant="caption"
              tone="secondary"
              numberOfLines={raised ? 3 : 1}
              maxFontSizeMultiplier={1.3}
            >
              {t("trail.nextMilestone", { milestone })}
            </AppText>
          )}
        </View>
        <Helpers goalId={goalId} />
        <IconButton
          icon={raised ? "chevron-down" : "chevron-up"}
          label={t(raised ? "goals.detail.less" : "goals.detail.more")}
          onPress={() => setRaised(!raised)}
        />
      </View>
      <ScrollView
        tabIndex={0}
        onScroll={() => setScrolled(true)}
        scrollEventThrottle={200}
        contentContainerStyle={[styles.column, styles.content, { paddingBottom: clearance }]}
      >
        {trail.status === "archived" && (
          <Notice
            icon="archive"
            text={t("goals.detail.isArchived")}
            action={mayPlan ? restore : undefined}
          />
        )}
        <GoalSteps goalId={goalId} />
        <GoalAbout trail={trail} />
        {(raised || scrolled) && <GoalHistory goalId={goalId} onStone={onStone} />}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.floating,
    position: "absolute",
    bottom: 0,
    start: 0,
    end: 0,
    borderTopStartRadius: PANEL_CORNER,
    borderTopEndRadius: PANEL_CORNER,
  },
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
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
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: 2 },
});
