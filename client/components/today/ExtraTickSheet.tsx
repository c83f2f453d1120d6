import type { Day } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { ListRow, Sheet, TickBox } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { dayWord } from "./dayWords";
import { StepPicture } from "./StepPicture";
import type { Row } from "./useRow";
import { useTickRows } from "./useTickRows";

interface ExtraTickSheetProps {
  /** The steps that have a day off. */
  rows: Row[];
  day: Day;
  onClose: () => void;
}

export function ExtraTickSheet({ rows, day, onClose }: ExtraTickSheetProps) {
  const { t } = useTranslation();
  const tick = useTickRows();
  const when = dayWord(day, useToday());
  const { steps, goals } = useFamily((data) => data);
  return (
    <Sheet
      visible
      title={t("today.extra.title")}
      subtitle={t("today.extra.why", { when })}
      onClose={onClose}
    >
      {rows.map((row) => {
        const step = steps[row.stepId];
        if (!step) return null;
        const { id, title, goalId } = step;
        return (
          <ListRow
            key={id}
            start={<StepPicture step={step} size={26} />}
            title={title}
            detail={goals[goalId]?.title}
            end={<TickBox checked={false} />}
            onPress={() => tick([row], t("today.extra.toast", { title, when })) && onClose()}
          />
        );
      })}
    </Sheet>
  );
}
