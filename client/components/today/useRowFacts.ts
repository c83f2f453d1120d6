import {
  type Actor,
  cheersOn,
  type Day,
  type FamilyData,
  isOnce,
  logOf,
  currentPlan,
  stepProgress,
  tickRefusal,
  ticksOf,
} from "@family-trail/core";
import { t } from "i18next";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useActor, useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import type { Row } from "./useTick";

function factsOf(data: FamilyData, { stepId, date, ownerId }: Row, actor: Actor, today: Day) {
  const step = data.steps[stepId];
  if (!step) return null;
  const tick = ticksOf(data, step, date)[0];
  const helperId = tick && tick.byMemberId !== tick.memberId ? tick.byMemberId : null;
  const cheers = tick ? cheersOn(data, tick) : [];
  const progress = stepProgress(data, step);
  const otherTicks = logOf(data, stepId).count - (tick ? 1 : 0);
  return {
    step,
    goalTitle: data.goals[step.goalId]?.title ?? "",
    ...progress,
    /** False for a once step, and for one that keeps going past its target. */
    isCounted: !isOnce(currentPlan(step)) && otherTicks < progress.target,
    /** The date that the tick credits, or null while the row is open. */
    doneOn: tick?.date ?? null,
    doneForId: tick?.memberId ?? ownerId,
    tickedBy: helperId && (data.members[helperId]?.displayName ?? t("today.row.someone")),
    cheerCount: cheers.length,
    cheerEmoji: cheers.at(-1)?.emoji ?? "",
    isViewers: (tick?.memberId ?? ownerId) === actor.member.id,
    mayTick: !tickRefusal(data, actor, { step, date: date ?? today, ownerId }, today),
  };
}

export type RowFacts = NonNullable<ReturnType<typeof factsOf>>;

/** All that a row shows, as flat values, so that only a change to this row renders it again. */
export function useRowFacts({ stepId, date, ownerId }: Row): RowFacts | null {
  const actor = useActor();
  const today = useToday();
  const select = useCallback(
    (data: FamilyData) => factsOf(data, { stepId, date, ownerId }, actor, today),
    [stepId, date, ownerId, actor, today],
  );
  return useFamily(select, shallowEqual);
}
