import type { Size } from "@family-trail/core/trail";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/ui";
import { radii } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { dotted, spoken } from "@/src/i18n/lists";
import { siteAt } from "./sites";
import { Strip, StripFrame } from "./StripScene";
import { StripWords } from "./StripWords";
import { useTrail, type Trail } from "./useTrail";
import { useWalk } from "./useWalk";
import { countWords, headlineOf, pauseWords, spokenProgress } from "./words";

interface MiniTrailProps {
  goalId: string;
  compact?: boolean;
  /** Replaces opening Goal detail. */
  onPress?: () => void;
}

/** The same whatever the goal or the text size, so that rows below never jump. */
export const MINI_TRAIL_HEIGHT = { full: 128, compact: 88 };

function WalkedStrip({ trail, ...size }: Size & { trail: Trail }) {
  const walk = useWalk(trail);
  return (
    <Strip trail={trail} place={trail.stones} {...walk} {...size}>
      <StripWords
        detail={dotted(trail.title, trail.look === "map" && countWords(trail))}
        headline={pauseWords(trail) ?? headlineOf(trail)}
      />
    </Strip>
  );
}

const TrailCard = memo(function TrailCard({
  trail,
  compact,
  onPress,
}: Omit<MiniTrailProps, "goalId"> & { trail: Trail }) {
  const palette = usePalette();
  const navigation = useNavigation();
  return (
    <Touchable
      role="button"
      testID="mini-trail"
      aria-live={siteAt(trail) === null ? "off" : "polite"}
      aria-label={spoken(trail.title, spokenProgress(trail))}
      onPress={onPress ?? (() => navigation.navigate("GoalDetail", { goalId: trail.goalId }))}
      style={[styles.card, { backgroundColor: palette.muted }]}
    >
      {/* The frame outlasts a change of goal, so the next trail need not wait to be measured. */}
      <StripFrame height={MINI_TRAIL_HEIGHT[compact ? "compact" : "full"]}>
        {(size) => <WalkedStrip key={trail.goalId} trail={trail} {...size} />}
      </StripFrame>
    </Touchable>
  );
});

/** A goal's trail as a low card that opens Goal detail. */
export const MiniTrail = memo(function MiniTrail({ goalId, ...card }: MiniTrailProps) {
  const trail = useTrail(goalId);
  return trail && <TrailCard trail={trail} {...card} />;
});

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: radii.md },
});
