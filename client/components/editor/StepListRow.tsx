import type { StepOutline } from "@family-trail/core/planning";
import { t } from "i18next";
import { AppText, IconButton } from "@/components/ui";
import { usePalette } from "@/hooks/usePalette";
import { Grip } from "./SortableRows";
import { StepCard } from "./StepCard";
import { useStepSummary } from "./useStepSummary";

interface StepListRowProps {
  step: StepOutline;
  draggable: boolean;
  /** It goes when the goal is saved. */
  deleted: boolean;
  /** Whether the goal has room to keep it after all. */
  canKeep: boolean;
  /** Shows buttons that move the row, in place of the grip and the bin. */
  arrows?: { first: boolean; last: boolean; move: (by: 1 | -1) => void };
  onEdit: () => void;
  onDelete: () => void;
  onKeep: () => void;
}

export function StepListRow(props: StepListRowProps) {
  const { step, draggable, deleted, canKeep, arrows, onEdit, onDelete, onKeep } = props;
  const palette = usePalette();
  const plan = useStepSummary(step);
  const { title, picture } = step.fields;
  const kept = { detail: plan, label: t("editor.steps.edit", { title, plan }), onPress: onEdit };
  const going = {
    struck: true,
    detail: (
      <>
        {t("editor.steps.goesOnSave")}{" "}
        {canKeep && (
          <AppText variant="label" tone="accent">
            {t("common.undo")}
          </AppText>
        )}
      </>
    ),
    label: t("editor.steps.keep", { title }),
    disabled: !canKeep,
    onPress: onKeep,
  };

  return (
    <StepCard
      {...{ title, picture }}
      {...(deleted ? going : kept)}
      start={draggable && !arrows && <Grip />}
      end={
        arrows ? (
          <>
            <IconButton
              icon="arrow-up"
              label={t("editor.steps.up", { title })}
              disabled={arrows.first}
              onPress={() => arrows.move(-1)}
            />
            <IconButton
              icon="arrow-down"
              label={t("editor.steps.down", { title })}
              disabled={arrows.last}
              onPress={() => arrows.move(1)}
            />
          </>
        ) : (
          <IconButton
            icon="trash-2"
            color={palette.secondary}
            label={t("editor.steps.delete", { title })}
            disabled={deleted}
            onPress={onDelete}
          />
        )
      }
    />
  );
}
