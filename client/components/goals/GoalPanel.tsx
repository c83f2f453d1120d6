import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import type { OnOpen } from "@/components/trail/TrailSheet";
import type { Trail } from "@/components/trail/useTrail";
import { useBottomClearance } from "@/components/ui";
import { shadows, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { GoalAbout } from "./GoalAbout";
import { GoalActions } from "./GoalActions";
import { GoalHistory } from "./GoalHistory";
import { GoalState } from "./GoalState";
import { GoalSteps } from "./GoalSteps";
import { GoalTreats } from "./GoalTreats";
import { PanelHead } from "./PanelHead";
import { PauseSheet } from "./PauseSheet";

interface GoalPanelProps {
  trail: Trail;
  /** Its height at rest, and when raised over the trail. */
  low: number;
  high: number;
  onOpen: OnOpen;
}

export const PANEL_CORNER = 22;

/** The sheet under the trail: what comes next, the steps, and what has happened so far. */
export function GoalPanel({ trail, low, high, onOpen }: GoalPanelProps) {
  const palette = usePalette();
  const clearance = useBottomClearance();
  const scrollRef = useRef<ScrollView>(null);
  const [raised, setRaised] = useState(false);
  const [pausing, setPausing] = useState(false);
  // What lies below the fold is not drawn until someone heads there.
  const [isWhole, setWhole] = useState(false);
  const rising = useAnimatedStyle(() => ({
    height: withTiming(raised ? high : low, { duration: 240 }),
  }));
  const onPause = () => setPausing(true);

  function showTrail() {
    setRaised(false);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Animated.View style={[styles.panel, { backgroundColor: palette.page }, rising]}>
      <View style={styles.column}>
        <PanelHead trail={trail} raised={raised} onToggle={() => setRaised(!raised)} />
      </View>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onScroll={() => setWhole(true)}
        onContentSizeChange={(_, height) => height > 0 && height < low && setWhole(true)}
        scrollEventThrottle={200}
        contentContainerStyle={[styles.column, styles.content, { paddingBottom: clearance }]}
      >
        <GoalState trail={trail} onPause={onPause} />
        <GoalSteps goalId={trail.goalId} />
        <GoalAbout trail={trail} onFinish={showTrail} />
        {(raised || isWhole) && (
          <>
            <GoalTreats trail={trail} onOpen={onOpen} />
            <GoalActions trail={trail} onPause={onPause} />
            <GoalHistory goalId={trail.goalId} look={trail.look} onOpen={onOpen} />
          </>
        )}
      </ScrollView>
      {pausing && <PauseSheet trail={trail} onClose={() => setPausing(false)} />}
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
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: 2 },
});
