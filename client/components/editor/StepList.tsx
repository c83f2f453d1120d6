import { LIMITS } from "@family-trail/core";
import {
  type PendingSteps,
  roomForSteps,
  shownSteps,
  type StepChange,
} from "@family-trail/core/planning";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet, View } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import { AppText, Button, Section, useAnnouncement } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import type { PendingStepParams } from "./editorParams";
import { SetAsideSteps } from "./SetAsideSteps";
import { SortableRows } from "./SortableRows";
import { StepListRow } from "./StepListRow";

interface StepListProps {
  goal: PendingStepParams["goal"];
  pending: PendingSteps;
  onChange: (change: StepChange) => void;
  scrollRef: AnimatedRef<ScrollView>;
}

export function StepList({ goal, pending, onChange, scrollRef }: StepListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useFamily((family) => family);
  const steps = useMemo(() => shownSteps(data, goal.id, pending), [data, goal.id, pending]);
  const [showArrows, setShowArrows] = useState(false);
  const [lastMove, setLastMove] = useState("");
  useAnnouncement(lastMove);

  const room = roomForSteps(data, goal.id, pending);
  const canReorder = steps.length > 1;
  const caption =
    (steps.length === 0 && t("editor.steps.empty")) ||
    (showArrows && lastMove) ||
    (room <= 0 && t("editor.steps.full", LIMITS));

  const open = (params: Partial<PendingStepParams>) =>
    navigation.navigate("StepEditor", { goal, room, ...params });

  function move(from: number, to: number) {
    const order = steps.map(({ id }) => id);
    order.splice(to, 0, ...order.splice(from, 1));
    onChange({ kind: "reorder", order });
    const title = steps[from]?.fields.title;
    setLastMove(t("editor.steps.moved", { title, place: to + 1, total: steps.length }));
  }

  const arrowsButton = (
    <Button
      compact
      variant="quiet"
      label={t(showArrows ? "common.done" : "editor.steps.reorder")}
      aria-label={t(showArrows ? "editor.steps.reorderDone" : "editor.steps.reorder")}
      onPress={() => setShowArrows(!showArrows)}
      style={styles.arrowsButton}
    />
  );

  return (
    <Section title={t("editor.steps.title")} end={canReorder && arrowsButton}>
      {steps.length > 0 && (
        <SortableRows
          items={steps}
          scrollRef={scrollRef}
          onMove={move}
          renderItem={({ item: step, index }) => (
            <StepListRow
              step={step}
              draggable={canReorder}
              deleted={pending.deleted.includes(step.id)}
              arrows={
                showArrows && canReorder
                  ? {
                      first: index === 0,
                      last: index === steps.length - 1,
                      move: (by) => move(index, index + by),
                    }
                  : undefined
              }
              onEdit={() => open({ step })}
              onDelete={() => onChange({ kind: "delete", stepId: step.id })}
              canKeep={room > 0}
              onKeep={() => onChange({ kind: "keep", stepId: step.id })}
            />
          )}
        />
      )}
      <View style={styles.adding}>
        <Button
          variant="secondary"
          icon="plus"
          label={t("editor.steps.add")}
          disabled={room <= 0}
          onPress={() => open({})}
          style={styles.add}
        />
        <Button
          variant="secondary"
          icon="list"
          label={t("editor.steps.addSeveral")}
          disabled={room <= 0}
          onPress={() => open({ several: true })}
          style={styles.add}
        />
      </View>
      <AppText aria-live="polite" variant="caption" tone="secondary">
        {caption}
      </AppText>
      <SetAsideSteps
        goalId={goal.id}
        restored={pending.restored}
        hasRoom={room > 0}
        onChange={onChange}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  arrowsButton: { paddingHorizontal: 0 },
  adding: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  add: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: spacing.sm },
});
