import { type FamilyData, goalProgress, listsFor } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { Companion } from "@/components/companions/Companion";
import { AllDoneRibbon } from "@/components/today/AllDoneRibbon";
import { openGoals } from "@/components/today/trailGoal";
import { tickOf } from "@/components/today/useRow";
import { MINI_TRAIL_HEIGHT, MiniTrail } from "@/components/trail/MiniTrail";
import { radii } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import type { Arrangement } from "./childDay";
import { useOpenAsChild } from "./useOpenAsChild";

interface ColumnTrailProps {
  arrangement: Arrangement;
  compact: boolean;
}

/**
 * The child's own goal that they last ticked today, else one that is under way. A tick in a
 * sibling's goal shows that trail until the tiles are next arranged, so that it is seen to count.
 */
function shownGoalId(data: FamilyData, childId: string, arranged: Arrangement) {
  const ownIds = openGoals(data).flatMap((goal) => (goal.childId === childId ? goal.id : []));
  const { today, stillOpen, later } = listsFor(data, childId, arranged.day);
  const listed = [...today, ...stillOpen, ...later]
    .map((row) => ({ ...row, goalId: data.steps[row.stepId]?.goalId ?? "" }))
    .filter((row) => ownIds.includes(row.goalId) || (row.tick && !tickOf(arranged.data, row)))
    .sort((a, b) => (b.tick?.completedAt ?? 0) - (a.tick?.completedAt ?? 0));
  return (
    listed[0]?.goalId ??
    ownIds.find((id) => goalProgress(data, id).status === "active") ??
    ownIds.at(-1)
  );
}

/** The small trail over a child's steps. A child without a goal has their companion there. */
export function ColumnTrail({ arrangement, compact }: ColumnTrailProps) {
  const palette = usePalette();
  const navigation = useNavigation();
  const asChild = useOpenAsChild();
  const childId = useViewer().id;
  // Another goal's scenery is drawn after the tapped tile has answered.
  const goalId = useDeferredValue(
    useFamily(
      useCallback((data) => shownGoalId(data, childId, arrangement), [childId, arrangement]),
    ),
  );
  const height = MINI_TRAIL_HEIGHT[compact ? "compact" : "full"];
  return (
    <View>
      {goalId ? (
        <MiniTrail
          goalId={goalId}
          compact={compact}
          onPress={asChild(() => navigation.navigate("GoalDetail", { goalId }))}
        />
      ) : (
        <View style={[styles.meadow, { height, backgroundColor: palette.tint }]}>
          <Companion memberId={childId} size={height * 0.8} />
        </View>
      )}
      <AllDoneRibbon memberId={childId} day={arrangement.day} />
    </View>
  );
}

const styles = StyleSheet.create({
  meadow: { alignItems: "center", justifyContent: "center", borderRadius: radii.lg },
});
