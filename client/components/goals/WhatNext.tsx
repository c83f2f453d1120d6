import {
  currentPlan,
  editPlan,
  isOnceStep,
  ownersOf,
  stepsOf,
  type Step,
} from "@family-trail/core";
import { copyGoal } from "@family-trail/core/planning";
import { relatedTemplates } from "@family-trail/core/templates";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { useEditWithUndo } from "@/components/today/useEditWithUndo";
import { useNameOf } from "@/components/trail/useNameOf";
import type { Trail } from "@/components/trail/useTrail";
import { AppText, Card, Emoji, ListRow, Sheet, SwitchRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { useFamily } from "@/hooks/useFamily";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { formatList } from "@/src/i18n/lists";
import { newId } from "@/src/services/ids";
import { selectFamily } from "@/src/store/selectors";

const isKept = (step: Step) => currentPlan(step).keepGoing && !currentPlan(step).lastDay;

function HabitSheet({ habits, onClose }: { habits: Step[]; onClose: () => void }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const today = useToday();
  const nameOf = useNameOf();
  const keep = (step: Step, keepGoing: boolean) =>
    commit(
      ...editPlan(step, keepGoing ? { keepGoing, lastDay: null } : { keepGoing }, today).drafts,
    );
  return (
    <Sheet
      visible
      title={t("goals.next.habit")}
      subtitle={t("goals.next.habitHint")}
      onClose={onClose}
    >
      {habits.map((step) => (
        <SwitchRow
          key={step.id}
          start={<Emoji>{step.picture}</Emoji>}
          label={step.title}
          detail={formatList(ownersOf(currentPlan(step)).map(nameOf))}
          value={isKept(step)}
          onChange={(keepGoing) => keep(step, keepGoing)}
        />
      ))}
    </Sheet>
  );
}

/** What a finished trail can lead to. */
export function WhatNext({ trail: { goalId, childId, title } }: { trail: Trail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const make = useEditWithUndo();
  const today = useToday();
  const hasIcons = !useLargeText();
  const [choosing, setChoosing] = useState(false);
  const goal = useFamily((data) => data.goals[goalId]);
  const habits = useFamily((data) => stepsOf(data, goalId)).filter((step) => !isOnceStep(step));
  const related = useFamily((data) => (goal ? relatedTemplates(data, goal) : []), shallowEqual);

  function startAgain() {
    // The first of two quick taps has already left this screen.
    if (!goal || !navigation.isFocused()) return;
    const copy = copyGoal(selectFamily(store.getState()), goal, { childId, today, newId });
    const undo = [{ type: "goal.delete", goalId: copy.goalId, deleted: true } as const];
    if (!make({ drafts: copy.drafts, undo }, t("goals.next.started", { title }))) return;
    navigation.dispatch(StackActions.replace("GoalDetail", { goalId: copy.goalId }));
  }

  return (
    <Card tinted style={styles.card}>
      <AppText variant="bodyStrong" role="heading" aria-level={2} tone="accent">
        {t("goals.next.title")}
      </AppText>
      {habits.length > 0 && (
        <ListRow
          icon={hasIcons ? "repeat" : undefined}
          title={t("goals.next.habit")}
          detail={t("goals.next.kept", { count: habits.filter(isKept).length })}
          onPress={() => setChoosing(true)}
        />
      )}
      <ListRow
        icon={hasIcons ? "rotate-ccw" : undefined}
        title={t("goals.next.again")}
        detail={t("goals.next.againDetail")}
        onPress={startAgain}
      />
      {related.map((template) => (
        <ListRow
          key={template.id}
          icon={hasIcons ? "compass" : undefined}
          title={template.title}
          detail={t("goals.next.related")}
          onPress={() =>
            navigation.navigate("TemplatePreview", { templateId: template.id, childId })
          }
        />
      ))}
      {choosing && <HabitSheet habits={habits} onClose={() => setChoosing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md },
});
