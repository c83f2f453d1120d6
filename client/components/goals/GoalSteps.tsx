import { stepsInTurn } from "@family-trail/core/trail";
import { memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { GoalStep } from "./GoalStep";

/** No more than this show under the trail, so the rest can follow the first frame. */
const FIRST_SHOWN = 3;

export const GoalSteps = memo(function GoalSteps({ goalId }: { goalId: string }) {
  const today = useToday();
  const steps = useFamily((data) => stepsInTurn(data, goalId, today), shallowEqual);
  const shown = useDeferredValue(Infinity, FIRST_SHOWN);
  if (steps.length === 0) return null;
  return (
    <View style={styles.list}>
      {steps.slice(0, shown).map((step) => (
        <GoalStep key={step.id} step={step} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
