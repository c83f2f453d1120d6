import {
  type Actor,
  cheersOn,
  currentPlan,
  type Day,
  type FamilyData,
  isOnce,
  logOf,
  type Occurrence,
  stepProgress,
  tickDraft,
  tickRefusal,
  ticksOf,
  untickDraft,
} from "@family-trail/core";
import { t } from "i18next";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useAppStore } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { useActor, useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { haptic } from "@/src/services/haptics";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectFamily } from "@/src/store/selectors";

/** Which row this is. It leaves out the tick, so that it is the same before and after one. */
export type Row = Omit<Occurrence, "tick">;

export const rowKey = ({ stepId, date, ownerId }: Row): string => `${stepId}:${date}:${ownerId}`;

export function tickOf(data: FamilyData, { stepId, date }: Row) {
  const step = data.steps[stepId];
  return step && ticksOf(data, step, date)[0];
}

function factsOf(data: FamilyData, row: Row, actor: Actor, today: Day) {
  const { stepId, date, ownerId } = row;
  const step = data.steps[stepId];
  if (!step) return null;
  const tick = tickOf(data, row);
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
    isDone: !!tick,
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

export type ShownRow = NonNullable<ReturnType<typeof factsOf>>;

/**
 * All that a row shows, and its tap. The facts are flat values, so that only a change to this row
 * renders it again.
 */
export function useRow(row: Row): [facts: ShownRow | null, toggle: () => void] {
  const store = useAppStore();
  const commit = useCommit();
  const actor = useActor();
  const today = useToday();
  const facts = useFamily(
    useCallback((data: FamilyData) => factsOf(data, row, actor, today), [row, actor, today]),
    shallowEqual,
  );

  function toggle() {
    const state = store.getState();
    const data = selectFamily(state);
    const isDone = !!tickOf(data, row);
    // Another phone has just done what this tap meant to.
    if (isDone !== facts?.isDone) return;
    if (!commit(isDone ? untickDraft(data, row) : tickDraft(row, today))) return;
    haptic(isDone ? "select" : "tick");
    const { goalId } = facts.step;
    if (state.prefs.lastTickedGoalId !== goalId) {
      store.dispatch(prefsChanged({ lastTickedGoalId: goalId }));
    }
  }

  return [facts, toggle];
}
