import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { MiniTrail } from "@/components/trail/MiniTrail";
import { spacing } from "@/constants/theme";
import { useAppSelector } from "@/hooks/useAppStore";
import type { ListScope } from "@/hooks/useShownList";
import { selectFamily } from "@/src/store/selectors";
import { AllDoneRibbon } from "./AllDoneRibbon";
import { trailGoalId } from "./trailGoal";

/** The trail over a list. */
export function PinnedTrail(scope: ListScope) {
  // Another goal's scenery is drawn after the tapped row has answered.
  const goalId = useDeferredValue(
    useAppSelector((state) =>
      trailGoalId(selectFamily(state), scope, state.prefs.lastTickedGoalId),
    ),
  );
  if (!goalId) return null;
  return (
    <View style={styles.pinned}>
      <MiniTrail goalId={goalId} compact />
      <AllDoneRibbon {...scope} />
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
