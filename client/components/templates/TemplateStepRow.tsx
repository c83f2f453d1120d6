import type { ChosenStep } from "@family-trail/core/templates";
import { t } from "i18next";
import { StepCard } from "@/components/editor/StepCard";
import { useStepSummary } from "@/components/editor/useStepSummary";
import { IconButton, MemberAvatar, TickBox } from "@/components/ui";
import { usePalette } from "@/hooks/usePalette";

interface TemplateStepRowProps {
  step: ChosenStep;
  onOpen: () => void;
  onLeaveOut: (leftOut: boolean) => void;
}

export function TemplateStepRow({ step, onOpen, onLeaveOut }: TemplateStepRowProps) {
  const palette = usePalette();
  const summary = useStepSummary(step);
  const { leftOut, done } = step;
  const { title } = step.fields;
  const detail = leftOut ? t("templates.leftOut") : done ? t("templates.done") : summary;
  const mark = done ? (
    <TickBox checked size={30} />
  ) : (
    <MemberAvatar memberId={step.plan.ownerId} size={30} />
  );
  return (
    <StepCard
      {...step.fields}
      detail={detail}
      struck={leftOut}
      label={t("templates.stepLabel", { title, plan: detail })}
      onPress={onOpen}
      mark={!leftOut && mark}
      end={
        <IconButton
          icon={leftOut ? "plus-circle" : "minus-circle"}
          color={leftOut ? palette.accentStrong : palette.secondary}
          label={t(leftOut ? "templates.putBack" : "templates.leaveOut", { title })}
          onPress={() => onLeaveOut(!leftOut)}
        />
      }
    />
  );
}
