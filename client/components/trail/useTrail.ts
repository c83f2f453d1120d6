import { goalProgress, type FamilyData, type GoalStatus } from "@family-trail/core";
import { nextMilestone } from "@family-trail/core/trail";
import { useDeferredValue } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import type { SceneryId } from "./art/sceneries";

/** A goal as its trail needs it. The goal's id seeds the scenery. */
export interface Trail {
  goalId: string;
  title: string;
  childId: string;
  childName: string;
  scenery: SceneryId;
  done: number;
  total: number;
  percent: number;
  status: GoalStatus;
  milestone: string | undefined;
}

function trailIn(data: FamilyData, goalId: string): Trail | null {
  const goal = data.goals[goalId];
  const child = goal && data.members[goal.childId];
  if (!goal || !child || goal.deletedOn || child.removedAt !== null) return null;
  return {
    ...goalProgress(data, goalId),
    goalId,
    title: goal.title,
    childId: child.id,
    childName: child.displayName,
    scenery: goal.category ?? "scratch",
    milestone: nextMilestone(data, goalId)?.title,
  };
}

/**
 * Null once the goal is gone, as when another phone deletes it. The value is deferred, so a tick
 * is painted before any of the trail's work, even when it also changes which goal is shown.
 */
export const useTrail = (goalId: string) =>
  useDeferredValue(useFamily((data) => trailIn(data, goalId), shallowEqual));
