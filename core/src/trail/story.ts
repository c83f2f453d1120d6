/** What a family's records put on a goal's trail. */
import type { Cheer, Tick } from "../history/page";
import { logOf, type StepLog } from "../history/stepLog";
import { memoByIdentity } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Member, Step } from "../model/records";
import { cheersOfStep, cheersOn } from "../rules/completions";
import { stepsOf } from "../rules/goals";
import { membersOf } from "../rules/members";
import { planOf } from "../rules/plans";
import { earnedTicks, goalProgress, stepProgress } from "../rules/progress";
import { placeFlags, type Flag } from "./flags";

export interface TrailStory {
  /** One per filled stone, in order. */
  ticks: Tick[];
  flags: Flag[];
}

function tellStory(data: FamilyData, goalId: string): TrailStory {
  const ticks = earnedTicks(data, goalId);
  const lastStone = new Map(ticks.map((tick, index) => [tick.stepId, index + 1]));
  const milestones = stepsOf(data, goalId)
    .filter((step) => step.milestone)
    .map((step) => {
      const { done, target } = stepProgress(data, step);
      return { stepId: step.id, earnedAt: (done === target && lastStone.get(step.id)) || null };
    });
  return { ticks, flags: placeFlags(milestones, ticks.length, goalProgress(data, goalId).total) };
}

const storySlot = memoByIdentity(
  (_steps: Step[]): { logs?: StepLog[]; story?: TrailStory } => ({}),
);

/** The same object until the goal's own steps or their history change. */
export function storyOf(data: FamilyData, goalId: string): TrailStory {
  const steps = stepsOf(data, goalId);
  const slot = storySlot(steps);
  const logs = steps.map((step) => logOf(data, step.id));
  if (!slot.story || logs.some((log, index) => log !== slot.logs?.[index])) {
    slot.logs = logs;
    slot.story = tellStory(data, goalId);
  }
  return slot.story;
}

/** What a filled stone shows, in plain values that are cheap to compare. */
export function stoneFace(data: FamilyData, goalId: string, place: number) {
  const tick = storyOf(data, goalId).ticks[place - 1];
  const step = tick && data.steps[tick.stepId];
  if (!tick || !step) return null;
  const owner = data.members[tick.memberId];
  return {
    title: step.title,
    picture: step.picture,
    date: tick.date,
    ownerName: owner?.displayName ?? null,
    color: owner?.color ?? null,
    cheers: cheersOn(data, tick).length,
  };
}

export function nextMilestone(data: FamilyData, goalId: string): Step | undefined {
  return stepsOf(data, goalId).find((step) => {
    const { done, target } = stepProgress(data, step);
    return step.milestone && done < target;
  });
}

/** Everyone with a stone on the trail, in the family's own order rather than by count. */
export function walkersOf(data: FamilyData, goalId: string): Member[] {
  const ids = new Set(storyOf(data, goalId).ticks.map((tick) => tick.memberId));
  return membersOf(data).filter((member) => ids.has(member.id));
}

/** Newest first. */
export const cheersOfGoal = (data: FamilyData, goalId: string): Cheer[] =>
  stepsOf(data, goalId)
    .flatMap((step) => cheersOfStep(data, step.id))
    .sort((a, b) => b.createdAt - a.createdAt);

/** True when a tick finished the goal, and false when the trail was cut short to meet the walker. */
export function isFinishedByTick(data: FamilyData, goalId: string): boolean {
  const last = storyOf(data, goalId).ticks.at(-1);
  if (!last || goalProgress(data, goalId).status !== "completed") return false;
  const reshapedAt = (step: Step) => [
    ...step.plans.map((version) => version.at),
    step.stamps.deletedOn ?? 0,
    data.members[planOf(step).ownerId]?.removedAt ?? 0,
  ];
  return Object.values(data.steps)
    .filter((step) => step.goalId === goalId)
    .flatMap(reshapedAt)
    .every((at) => at <= last.completedAt);
}
