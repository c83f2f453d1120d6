import { LIMITS } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Section, useAnnouncement } from "@/components/ui";
import { DraggableList } from "./DraggableList";
import { moveItem } from "./reorder";
import { StepListRow } from "./StepListRow";
import type { StepOutline } from "./stepValues";
import type { DragPage } from "./useDragScroll";

export interface StepListProps {
  steps: StepOutline[];
  hint?: string;
  onAdd: () => void;
  onEdit: (step: StepOutline) => void;
  onDelete: (step: StepOutline) => void;
  onReorder: (steps: StepOutline[]) => void;
  page: DragPage;
}

export function StepList({ steps, hint, onAdd, onEdit, onDelete, onReorder, page }: StepListProps) {
  const { t } = useTranslation();
  const [showArrows, setShowArrows] = useState(false);
  const [lastMove, setLastMove] = useState("");
  useAnnouncement(lastMove);
  const canReorder = steps.length > 1;
  const caption = steps.length === 0 ? t("editor.steps.empty") : (showArrows && lastMove) || hint;

  function move(from: number, to: number) {
    onReorder(moveItem(steps, from, to));
    setLastMove(
      t("editor.steps.moved", {
        title: steps[from]?.fields.title,
        place: to + 1,
        total: steps.length,
      }),
    );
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
      <View>
        {steps.length > 0 && (
          <DraggableList
            items={steps}
            onMove={move}
            page={page}
            renderItem={(step, { index, lifted, grip }) => (
              <StepListRow
                {...{ step, lifted }}
                grip={canReorder ? grip : undefined}
                arrows={
                  showArrows && canReorder
                    ? {
                        first: index === 0,
                        last: index === steps.length - 1,
                        move: (by) => move(index, index + by),
                      }
                    : undefined
                }
                onEdit={() => onEdit(step)}
                onDelete={() => onDelete(step)}
              />
            )}
          />
        )}
        <Button
          variant="secondary"
          icon="plus"
          label={t("editor.steps.add")}
          disabled={steps.length >= LIMITS.stepsPerGoal}
          onPress={onAdd}
        />
      </View>
      <AppText aria-live="polite" variant="caption" tone="secondary">
        {caption}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  arrowsButton: { paddingHorizontal: 0 },
});
