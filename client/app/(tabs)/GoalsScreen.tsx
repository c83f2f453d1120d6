import type { Member } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GoalList, type GoalView } from "@/components/goals/GoalList";
import { NewGoalSheet } from "@/components/goals/NewGoalSheet";
import { useMayPlan } from "@/components/goals/useMayPlan";
import { TourTarget } from "@/components/tour/TourTarget";
import { Chip, IconButton, Screen } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { TabHeader } from "@/src/navigation/TabHeader";

const VIEWS: GoalView[] = ["cards", "trails"];

export function GoalsScreen() {
  const { t } = useTranslation();
  const mayPlan = useMayPlan();
  const [view, setView] = useState<GoalView>("cards");
  const [adding, setAdding] = useState<{ child?: Member } | null>(null);

  const plus = mayPlan && (
    <TourTarget id="goals">
      <IconButton
        icon="plus"
        variant="filled"
        label={t("goals.add")}
        onPress={() => setAdding({})}
      />
    </TourTarget>
  );
  const views = (
    <View role="radiogroup" aria-label={t("goals.views.label")} style={styles.views}>
      {VIEWS.map((name) => (
        <Chip
          key={name}
          label={t(`goals.views.${name}`)}
          selected={view === name}
          onPress={() => setView(name)}
        />
      ))}
    </View>
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<TabHeader title={t("goals.title")} pill={plus} />}
    >
      {mayPlan ? (
        <GoalList view={view} header={views} onAdd={(child) => setAdding({ child })} />
      ) : (
        <GoalList view={view} header={<TourTarget id="goals">{views}</TourTarget>} />
      )}
      {adding && <NewGoalSheet child={adding.child} onClose={() => setAdding(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
