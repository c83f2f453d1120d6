import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/ui";
import { radii } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { dotted, spoken } from "@/src/i18n/lists";
import { siteAt } from "./sites";
import { StripScene } from "./StripScene";
import { StripWords } from "./StripWords";
import { useTrail } from "./useTrail";
import { countWords, headlineOf, pauseWords, spokenProgress } from "./words";

interface MiniTrailProps {
  goalId: string;
  compact?: boolean;
  /** Replaces opening Goal detail. */
  onPress?: () => void;
}

/** The same whatever the goal or the text size, so that rows below never jump. */
export const MINI_TRAIL_HEIGHT = { full: 128, compact: 88 };

/** A goal's trail as a low card that opens Goal detail. */
export const MiniTrail = memo(function MiniTrail({ goalId, compact, onPress }: MiniTrailProps) {
  const palette = usePalette();
  const navigation = useNavigation();
  const trail = useTrail(goalId);
  if (!trail) return null;
  return (
    <Touchable
      role="button"
      testID="mini-trail"
      aria-live={siteAt(trail) === null ? "off" : "polite"}
      aria-label={spoken(trail.title, spokenProgress(trail))}
      onPress={onPress ?? (() => navigation.navigate("GoalDetail", { goalId }))}
      style={[styles.card, { backgroundColor: palette.muted }]}
    >
      <StripScene
        trail={trail}
        place={trail.stones}
        height={MINI_TRAIL_HEIGHT[compact ? "compact" : "full"]}
      >
        <StripWords
          detail={dotted(trail.title, trail.look === "map" && countWords(trail))}
          headline={pauseWords(trail) ?? headlineOf(trail)}
        />
      </StripScene>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: radii.md },
});
