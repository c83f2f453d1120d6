import {
  currentPlan,
  isPresent,
  membersOf,
  ownersOf,
  setAsideSteps,
  type Step,
  stonesOfStep,
} from "@family-trail/core";
import type { StepChange } from "@family-trail/core/planning";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Emoji, Fold, ListRow, Sheet } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useLargeText } from "@/hooks/useTextScale";
import { formatDay } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";
import { OwnerPicker } from "./OwnerPicker";

interface SetAsideStepsProps {
  goalId: string;
  /** Those that are back in the list already. */
  restored: string[];
  hasRoom: boolean;
  onChange: (change: StepChange) => void;
}

/** Steps that were deleted or lost their owner, each of which can come back with its ticks. */
export function SetAsideSteps({ goalId, restored, hasRoom, onChange }: SetAsideStepsProps) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const data = useFamily((family) => family);
  const [open, setOpen] = useState(false);
  const [ownerless, setOwnerless] = useState<Step | null>(null);
  const steps = setAsideSteps(data, goalId).filter(({ id }) => !restored.includes(id));
  if (steps.length === 0) return null;

  function restore(step: Step) {
    const hasOwner = ownersOf(currentPlan(step)).some((id) => isPresent(data, id));
    if (hasOwner) onChange({ kind: "restore", stepId: step.id });
    else setOwnerless(step);
  }

  function giveTo({ id: stepId }: Step, ownerId: string) {
    onChange({ kind: "restore", stepId, edit: { fields: {}, plan: { ownerId } } });
    setOwnerless(null);
  }

  function row(step: Step) {
    const { title, deletedOn } = step;
    const stones = stonesOfStep(data, step).length;
    const button = (
      <Button
        compact
        variant="secondary"
        label={t("editor.setAside.restore")}
        aria-label={t("editor.setAside.restoreSpoken", { title })}
        disabled={!!deletedOn && !hasRoom}
        onPress={() => restore(step)}
      />
    );
    return (
      <Fragment key={step.id}>
        <ListRow
          start={!largeText && <Emoji>{step.picture}</Emoji>}
          title={title}
          detail={dotted(
            deletedOn
              ? t("editor.setAside.deletedOn", { day: formatDay(deletedOn, "dayMonth") })
              : t("editor.setAside.noOwner"),
            stones > 0 && t("editor.setAside.stones", { count: stones }),
          )}
          end={!largeText && button}
        />
        {largeText && button}
      </Fragment>
    );
  }

  return (
    <Fold
      title={t("editor.setAside.title")}
      count={steps.length}
      open={open}
      onToggle={() => setOpen(!open)}
    >
      <AppText variant="caption" tone="secondary">
        {t("editor.setAside.hint")}
      </AppText>
      {open && steps.map(row)}
      {ownerless && (
        <Sheet visible title={ownerless.title} onClose={() => setOwnerless(null)}>
          <OwnerPicker
            label={t("editor.setAside.newOwner")}
            members={membersOf(data)}
            value={null}
            onChange={(ownerId) => giveTo(ownerless, ownerId)}
          />
        </Sheet>
      )}
    </Fold>
  );
}
