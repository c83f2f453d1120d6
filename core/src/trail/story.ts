/** What a family's records put on a goal's trail. */
import type { Cheer } from "../history/packedMonth";
import type { Timeline } from "../history/timeline";
import { memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Plan } from "../model/plan";
import type { Member, Step } from "../model/records";
import { cheersOfStep, cheersOn } from "../rules/completions";
import { stepsOf } from "../rules/goals";
import { membersOf } from "../rules/members";
import { currentPlan, targetOf } from "../rules/plans";
import { earnedByStep, earnedTicks, goalProgress, stepProgress } from "../rules/progress";
import { placeFlags, type Flag } from "./flags";

export interface TrailStory {
  /** One per filled stone, in order. */
  ticks: Timeline;
  flags: Flag[];
}

function tellStory(data: FamilyData, goalId: string): TrailStory {
  const ticks = earnedTicks(data, goalId);
  const milestones = stepsOf(data, goalId)
    .filter((step) => step.milestone)
    .map((step) => {
      const { done, target } = stepProgress(data, step);
      const last = done === target && earnedByStep(data, step).at(-1);
      return { stepId: step.id, earnedAt: last ? ticks.indexOf(last) + 1 : null };
    });
  return { ticks, flags: placeFlags(milestones, ticks.length, goalProgress(data, goalId).total) };
}

const stories = memoBySources<Step[], TrailStory>();

/** The same object until the goal's own steps or their history change. */
export function storyOf(data: FamilyData, goalId: string): TrailStory {
  const steps = stepsOf(data, goalId);
  const histories = steps.map((step) => data.history[step.id]);
  return stories(steps, histories, () => tellStory(data, goalId));
}

/** What a filled stone shows, in plain values that are cheap to compare. */
export function stoneFace(data: FamilyData, goalId: string, place: number) {
  const [tick] = storyOf(data, goalId).ticks.slice(place - 1, place);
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
  const ids = new Set(
    stepsOf(data, goalId).flatMap((step) => earnedByStep(data, step).memberIds()),
  );
  return membersOf(data).filter((member) => ids.has(member.id));
}

/** Newest first. */
export const cheersOfGoal = (data: FamilyData, goalId: string): Cheer[] =>
  stepsOf(data, goalId)
    .flatMap((step) => cheersOfStep(data, step.id))
    .sort((a, b) => b.createdAt - a.createdAt);

/** An edit on a step's first day leaves no earlier plan to compare with. */
const mayHaveShrunk = (plan: Plan, before?: Plan) => !before || targetOf(plan) < targetOf(before);

/** True when a tick finished the goal, and false when the trail was cut short to meet the walker. */
export function isFinishedByTick(data: FamilyData, goalId: string): boolean {
  const last = storyOf(data, goalId).ticks.at(-1);
  if (!last || goalProgress(data, goalId).status !== "completed") return false;
  const reshapedAt = (step: Step) => [
    ...step.plans
      .filter(({ plan }, index) => mayHaveShrunk(plan, step.plans[index - 1]?.plan))
      .map((version) => version.stamps.targetCount ?? step.createdAt),
    step.stamps.deletedOn ?? 0,
    data.members[currentPlan(step).ownerId]?.removedAt ?? 0,
  ];
  return Object.values(data.steps)
    .filter((step) => step.goalId === goalId)
    .flatMap(reshapedAt)
    .every((at) => at <= last.completedAt);
}
