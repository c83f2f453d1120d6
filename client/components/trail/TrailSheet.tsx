import { storyOf, type SiteId } from "@family-trail/core/trail";
import { useTranslation } from "react-i18next";
import { GoalStep } from "@/components/goals/GoalStep";
import { Sheet } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { SiteSheet } from "./SiteSheet";
import { StoneSheet } from "./StoneSheet";
import type { Trail } from "./useTrail";

/** Something on the trail: a stone by its place, a flag by its step, or a landmark. */
export type Opened = { stone: number } | { flag: string } | { site: SiteId; editing?: boolean };
export type OnOpen = (opened: Opened) => void;

interface SheetProps {
  trail: Trail;
  onClose: () => void;
}

function FlagSheet({ stepId, ...sheet }: SheetProps & { stepId: string }) {
  const { t } = useTranslation();
  const step = useFamily((data) => data.steps[stepId]);
  const flag = useFamily((data) =>
    storyOf(data, sheet.trail.goalId).flags.find((each) => each.stepId === stepId),
  );
  if (!step || !flag) return null;
  if (flag.planted) return <StoneSheet {...sheet} place={flag.place} />;
  return (
    <Sheet visible title={t("trail.sheet.milestoneAhead")} onClose={sheet.onClose}>
      <GoalStep step={step} readOnly />
    </Sheet>
  );
}

export function TrailSheet({ opened, ...sheet }: SheetProps & { opened: Opened }) {
  if ("stone" in opened) return <StoneSheet key={opened.stone} {...sheet} place={opened.stone} />;
  if ("flag" in opened) return <FlagSheet key={opened.flag} {...sheet} stepId={opened.flag} />;
  return <SiteSheet {...sheet} {...opened} />;
}
