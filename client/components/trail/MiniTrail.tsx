import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Touchable } from "@/components/ui";
import { radii, shadows, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { StripScene } from "./StripScene";
import { useMeasuredSize } from "./useMeasuredSize";
import { useTrail, type Trail } from "./useTrail";
import { headlineOf, spokenProgress } from "./words";

interface MiniTrailProps {
  goalId: string;
  compact?: boolean;
}

/** The same whatever the goal or the text size, so that rows below never jump. */
const MINI_TRAIL_HEIGHT = { full: 176, compact: 84 };

/** The scene's height in drawing units. */
const UNITS_HIGH = { full: 165, compact: 146 };

const TrailCard = memo(function TrailCard({ trail, compact }: { trail: Trail; compact: boolean }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const [size, onLayout] = useMeasuredSize();
  const kind = compact ? "compact" : "full";
  const look = {
    height: MINI_TRAIL_HEIGHT[kind],
    backgroundColor: palette.raised,
    borderColor: palette.border,
  };
  const line = { numberOfLines: 1, maxFontSizeMultiplier: compact ? 1 : 1.2 };

  return (
    <Touchable
      role="button"
      testID="mini-trail"
      aria-label={t("trail.open", { title: trail.title, progress: spokenProgress(trail) })}
      onPress={() => navigation.navigate("GoalDetail", { goalId: trail.goalId })}
      style={[styles.card, look]}
    >
      <View onLayout={onLayout} style={styles.scene}>
        {size && (
          <StripScene
            key={trail.goalId}
            trail={trail}
            {...size}
            scale={size.height / UNITS_HIGH[kind]}
          />
        )}
      </View>
      <View style={compact ? [styles.tag, { backgroundColor: palette.raised }] : styles.caption}>
        <AppText
          {...line}
          variant={compact ? "label" : "bodyStrong"}
          style={[styles.title, compact && styles.small]}
        >
          {trail.title}
        </AppText>
        <AppText
          {...line}
          variant="caption"
          tone="secondary"
          style={compact && [styles.count, styles.small]}
        >
          {compact ? t("trail.count", { done: trail.done, total: trail.total }) : headlineOf(trail)}
        </AppText>
      </View>
    </Touchable>
  );
});

/** A goal's trail as a low card that opens Goal detail. */
export const MiniTrail = memo(function MiniTrail({ goalId, compact = false }: MiniTrailProps) {
  const trail = useTrail(goalId);
  return trail && <TrailCard trail={trail} compact={compact} />;
});

const styles = StyleSheet.create({
  card: { ...shadows.soft, overflow: "hidden", borderWidth: 1, borderRadius: radii.lg },
  scene: { flex: 1 },
  caption: { height: 52, justifyContent: "center", paddingHorizontal: 14 },
  tag: {
    position: "absolute",
    top: 5,
    start: 7,
    maxWidth: "68%",
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  title: { flexShrink: 1 },
  count: { flexShrink: 0, maxWidth: "62%" },
  small: { fontSize: 12, lineHeight: 18 },
});
