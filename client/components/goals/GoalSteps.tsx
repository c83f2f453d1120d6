import {
  dayOf,
  isArchived,
  occurrenceOn,
  onceOccurrence,
  currentPlan,
  stepProgress,
  stepsOf,
  type Day,
  type FamilyData,
  type Step,
} from "@family-trail/core";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { planSummary } from "@/components/editor/planWords";
import { StepPicture } from "@/components/today/StepPicture";
import { StepRow } from "@/components/today/StepRow";
import { useNameOf } from "@/components/trail/useNameOf";
import { Card, Icon, RowText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { dotted } from "@/src/i18n/lists";

/** The row that can be ticked now: today's, or a once step's only one. */
function rowOf(data: FamilyData, step: Step, today: Day) {
  const goal = data.goals[step.goalId];
  if (!goal || isArchived(goal)) return null;
  const row = onceOccurrence(data, step, today) ?? occurrenceOn(data, step, today);
  return row && { stepId: row.stepId, date: row.date, ownerId: row.ownerId };
}

const tickedToday = (data: FamilyData, step: Step, today: Day) => {
  const tick = onceOccurrence(data, step, today)?.tick;
  return !!tick && dayOf(tick.completedAt) === today;
};

const GoalStep = memo(function GoalStep({ step, today }: { step: Step; today: Day }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const largeText = useLargeText();
  const nameOf = useNameOf();
  const row = useFamily((data) => rowOf(data, step, today), shallowEqual);
  const count = useFamily((data) => stepProgress(data, step), shallowEqual);
  if (row) return <StepRow row={row} detail={nameOf(row.ownerId)} />;

  // The count is said after it, so the summary leaves out how many times.
  const plan = { ...currentPlan(step), targetCount: 0 };
  const rhythm = planSummary({ ...step, plan, today, ownerName: nameOf(plan.ownerId) });
  return (
    <Card style={styles.resting}>
      {!largeText && <StepPicture step={step} size={26} />}
      <RowText
        title={step.title}
        detail={dotted(
          rhythm,
          t("trail.count", { done: count.done, total: count.target }).replaceAll(" ", "\u00a0"),
        )}
      />
      {count.done === count.target && <Icon name="check" color={palette.accentStrong} />}
    </Card>
  );
});

/** A goal's steps: those on today's lists, then those still to come, then those finished earlier. */
export const GoalSteps = memo(function GoalSteps({ goalId }: { goalId: string }) {
  const today = useToday();
  const steps = useFamily((data) => {
    const all = stepsOf(data, goalId);
    const due = all.filter((step) => occurrenceOn(data, step, today));
    const toCome = all.filter((step) => {
      const { done, target } = stepProgress(data, step);
      // A step finished today keeps its place, so that rows do not jump under a finger.
      return done < target || tickedToday(data, step, today);
    });
    return [...new Set([...due, ...toCome, ...all])];
  }, shallowEqual);
  if (steps.length === 0) return null;
  return (
    <View style={styles.list}>
      {steps.map((step) => (
        <GoalStep key={step.id} step={step} today={today} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  resting: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
  },
});
