import {
  type FamilyData,
  type Goal,
  goalProgress,
  goalsOf,
  isArchived,
  memoByIdentity,
  currentPlan,
  ownersOf,
  stepsOf,
} from "@family-trail/core";
import { rowsOfDay } from "./dayState";
import type { ListScope } from "@/hooks/useShownList";

const unarchived = memoByIdentity((goals: Goal[]) => goals.filter((goal) => !isArchived(goal)));

export const openGoals = (data: FamilyData): Goal[] => unarchived(goalsOf(data));

/** The goal is this member's, or they own one of its steps. */
export const hasPartIn = (data: FamilyData, goal: Goal, memberId: string): boolean =>
  goal.childId === memberId ||
  stepsOf(data, goal.id).some((step) => ownersOf(currentPlan(step)).includes(memberId));

/**
 * The goal whose trail stands over a list: the one last ticked if it belongs there, else the first
 * listed that is unfinished, else the member's newest. While the family has a goal there is always one.
 */
export function trailGoalId(
  data: FamilyData,
  { memberId, day }: ListScope,
  lastTickedId: string | null,
): string | undefined {
  const goals = openGoals(data);
  const open = (goalId?: string | null) => goals.find((goal) => goal.id === goalId);
  const listed = rowsOfDay(data, { memberId, day }).map((row) => data.steps[row.stepId]?.goalId);
  const belongs = (goal: Goal) =>
    !memberId || listed.includes(goal.id) || hasPartIn(data, goal, memberId);
  const last = open(lastTickedId);
  if (last && belongs(last)) return last.id;
  const isUnderWay = (goalId?: string) =>
    !!goalId && goalProgress(data, goalId).status === "active";
  return (
    listed.find(isUnderWay) ??
    listed.find(open) ??
    (goals.filter(belongs).at(-1) ?? goals.at(-1))?.id
  );
}
