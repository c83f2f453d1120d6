import {
  goalProgress,
  pausedThrough,
  restOn,
  type Day,
  type FamilyData,
  type Goal,
  type Progress,
} from "@family-trail/core";
import {
  countryOf,
  lookOf,
  nextMilestone,
  storyOf,
  type Arrival,
  type Way,
} from "@family-trail/core/trail";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import type { Subject } from "./art/looks";

/** A goal as its trail needs it, in values that are cheap to compare. */
export interface Trail extends Subject, Progress, Way {
  title: string;
  childId: string;
  childName: string;
  milestone: string | undefined;
  treats: Goal["treats"];
  /** Both are null unless the goal is at 100%. */
  arrivedAt: number | null;
  arrivedBy: Arrival["by"] | null;
  pausedThrough: Day | null;
  /** The child has a rest day, or the goal is paused. */
  resting: boolean;
}

function trailIn(data: FamilyData, goalId: string, today: Day): Trail | null {
  const goal = data.goals[goalId];
  const child = goal && data.members[goal.childId];
  if (!goal || !child || goal.deletedOn || child.removedAt !== null) return null;
  const { way, arrival } = storyOf(data, goalId);
  const paused = pausedThrough(goal, today);
  return {
    ...goalProgress(data, goalId),
    ...countryOf(goal),
    ...way,
    title: goal.title,
    childId: child.id,
    childName: child.displayName,
    color: child.color,
    look: lookOf(child),
    milestone: nextMilestone(data, goalId)?.title,
    treats: goal.treats,
    arrivedAt: arrival?.at ?? null,
    arrivedBy: arrival?.by ?? null,
    pausedThrough: paused,
    resting: !!paused || !!restOn(data, child.id, today),
  };
}

/** Null once the goal is gone, as when another phone deletes it. */
export function useTrail(goalId: string): Trail | null {
  const today = useToday();
  const select = useCallback((data: FamilyData) => trailIn(data, goalId, today), [goalId, today]);
  return useFamily(select, shallowEqual);
}
