import {
  type Actor,
  cheersOn,
  type Day,
  type FamilyData,
  isOnceStep,
  isPresent,
  logOf,
  mondayOf,
  type Occurrence,
  rowFacts,
  stepProgress,
  type Tick,
  tickRefusal,
  ticksOf,
} from "@family-trail/core";
import { t } from "i18next";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useActor, useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";

/** Which row this is. It leaves out the tick, so that it is the same before and after one. */
export type Row = Omit<Occurrence, "tick">;

export const rowKey = ({ stepId, date, ownerId }: Row): string => `${stepId}:${date}:${ownerId}`;

/** The tick that makes a row done: its owner's, if two phones ticked it for different members. */
export function tickOf(data: FamilyData, { stepId, date, ownerId }: Row): Tick | undefined {
  const step = data.steps[stepId];
  const ticks = step ? ticksOf(data, step, date) : [];
  return ticks.find((tick) => tick.memberId === ownerId) ?? ticks[0];
}

export function mayTap(data: FamilyData, row: Row, actor: Actor, today: Day): boolean {
  const step = data.steps[row.stepId];
  const date = row.date ?? today;
  return !!step && !tickRefusal(data, actor, { step, date, ownerId: row.ownerId }, today);
}

function factsOf(data: FamilyData, row: Row, actor: Actor, today: Day) {
  const { stepId, date, ownerId, movedFrom, coveringFor, extra } = row;
  const step = data.steps[stepId];
  if (!step) return null;
  const nameOf = (id: string) => data.members[id]?.displayName ?? t("today.row.someone");
  const tick = tickOf(data, row);
  const cheers = tick ? cheersOn(data, tick) : [];
  const progress = stepProgress(data, step);
  const otherTicks = logOf(data, stepId).count - (tick ? 1 : 0);
  const { week, nextTurn, isLastTime } = rowFacts(data, row);
  return {
    step,
    today,
    goalTitle: data.goals[step.goalId]?.title ?? "",
    ...progress,
    /** False for a once step, and for one that keeps going past its target. */
    isCounted: !isOnceStep(step) && otherTicks < progress.target,
    weekDone: week?.done ?? 0,
    /** Zero unless the step is flexible. */
    weekQuota: week?.of ?? 0,
    isThisWeek: !!week && mondayOf(date ?? today) === mondayOf(today),
    isExtra: !!extra,
    isLastTime,
    movedFrom,
    coveringFor: coveringFor && isPresent(data, coveringFor) && nameOf(coveringFor),
    nextTurnName: nextTurn && nameOf(nextTurn.ownerId),
    nextTurnOn: nextTurn?.date,
    isDone: !!tick,
    /** The date that the tick credits, or null while the row is open. */
    doneOn: tick?.date ?? null,
    doneForId: tick?.memberId ?? ownerId,
    tickedBy: tick && tick.byMemberId !== tick.memberId && nameOf(tick.byMemberId),
    cheerCount: cheers.length,
    cheerEmoji: cheers.at(-1)?.emoji ?? "",
    isViewers: (tick?.memberId ?? ownerId) === actor.member.id,
    mayTick: mayTap(data, row, actor, today),
  };
}

export type ShownRow = NonNullable<ReturnType<typeof factsOf>>;

/** All that a row shows. The facts are flat values, so that only a change to this row renders it again. */
export function useRow(row: Row): ShownRow | null {
  const actor = useActor();
  const today = useToday();
  return useFamily(
    useCallback((data: FamilyData) => factsOf(data, row, actor, today), [row, actor, today]),
    shallowEqual,
  );
}
