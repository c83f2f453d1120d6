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
  const latestId = useAppSelector((state) =>
    trailGoalId(selectFamily(state), scope, state.prefs.lastTickedGoalId),
  );
  // Another goal's scenery follows the counts. A first trail comes with its rows, or it would move them.
  const goalId = useDeferredValue(latestId) ?? latestId;
  if (!latestId || !goalId) return null;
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
