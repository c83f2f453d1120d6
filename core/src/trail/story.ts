/** What a family's records put on a goal's trail. */
import type { Cheer, Tick } from "../history/packedMonth";
import type { Timeline } from "../history/timeline";
import { memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Look, Member, Step } from "../model/records";
import type { Day } from "../model/values";
import { cheersOfStep, cheersOn } from "../rules/completions";
import { everyStepOf, stepsOf } from "../rules/goals";
import { isPresent, membersOf } from "../rules/members";
import { currentPlan, isOnceStep, ownersOf } from "../rules/plans";
import {
  dayDone,
  goalProgress,
  isStepMet,
  stepProgress,
  stonesOf,
  stonesOfStep,
} from "../rules/progress";
import { findArrival, type Arrival } from "./arrival";
import type { NamedFlag } from "./banners";
import { placeFlags, type Flag, type Milestone } from "./flags";
import { endOf, landmarkAfter, type Scene, type Way } from "./scenes";

export interface TrailStory {
  /** One per stone, in order. */
  ticks: Timeline;
  flags: Flag[];
  way: Way;
  arrival: Arrival | null;
}

function isPracticeMet(data: FamilyData, goalId: string): boolean {
  const childId = data.goals[goalId]?.childId ?? "";
  const practice = stepsOf(data, goalId).filter(
    (step) => !isOnceStep(step) && ownersOf(currentPlan(step)).includes(childId),
  );
  return practice.length > 0 && practice.every((step) => isStepMet(data, step));
}

function wayOf(data: FamilyData, goalId: string, arrival: Arrival | null): Way {
  const { stones, ahead, done } = goalProgress(data, goalId);
  if (arrival) {
    return {
      destination: arrival.place,
      length: stones > arrival.place ? landmarkAfter(stones) : stones,
    };
  }
  // More practice brings the destination no nearer, so a child who goes on heads for a landmark.
  const goesOn = stones > done && isPracticeMet(data, goalId);
  const destination = (goesOn ? landmarkAfter(stones) : stones) + ahead;
  return { destination, length: destination };
}

function milestonesOf(data: FamilyData, goalId: string, ticks: Timeline): Milestone[] {
  return everyStepOf(data, goalId)
    .filter((step) => step.milestone)
    .flatMap((step): Milestone[] => {
      const { done, target } = stepProgress(data, step);
      const earning = done === target && stonesOfStep(data, step).at(target - 1);
      if (earning) return [{ stepId: step.id, earnedAt: ticks.indexOf(earning) + 1 }];
      const waits = stepsOf(data, goalId).includes(step) && !isStepMet(data, step);
      return waits ? [{ stepId: step.id, earnedAt: null }] : [];
    });
}

function tellStory(data: FamilyData, goalId: string): TrailStory {
  const goal = data.goals[goalId];
  const ticks = stonesOf(data, goalId);
  const arrival =
    goal && goalProgress(data, goalId).percent === 100 ? findArrival(data, goal, ticks) : null;
  const way = wayOf(data, goalId, arrival);
  const flags = placeFlags(milestonesOf(data, goalId, ticks), ticks.length, way.destination);
  return { ticks, flags, way, arrival };
}

const stories = memoBySources<Step[], TrailStory>();

/** The same object until the family's plans or the goal's own history change. */
export function storyOf(data: FamilyData, goalId: string): TrailStory {
  const steps = everyStepOf(data, goalId);
  const histories = steps.map((step) => data.history[step.id]);
  return stories(steps, histories, () => tellStory(data, goalId));
}

/** Null unless the goal is at 100%. */
export const arrivalOf = (data: FamilyData, goalId: string) => storyOf(data, goalId).arrival;

/** What a stone shows, in plain values that are cheap to compare. */
export interface StoneFace {
  title: string;
  picture: string;
  day: Day;
  /** Both are null for someone who has left the family. */
  ownerName: string | null;
  color: string | null;
  cheers: number;
}

export function stoneFace(data: FamilyData, tick: Tick): StoneFace {
  const step = data.steps[tick.stepId];
  const owner = isPresent(data, tick.memberId) ? data.members[tick.memberId] : undefined;
  return {
    title: step?.title ?? "",
    picture: step?.picture ?? "",
    day: step ? dayDone(step, tick) : tick.date,
    ownerName: owner?.displayName ?? null,
    color: owner?.color ?? null,
    cheers: cheersOn(data, tick).length,
  };
}

/** What progress has put on one scene. */
export interface SceneMarks {
  /** The last stone laid, held to the scene. It is before the scene while that is not reached. */
  walked: number;
  faces: StoneFace[];
  flags: NamedFlag[];
}

export function marksOn(data: FamilyData, goalId: string, scene: Scene): SceneMarks {
  const { ticks, flags } = storyOf(data, goalId);
  return {
    walked: Math.max(scene.before - 1, Math.min(ticks.length, endOf(scene))),
    faces: ticks.slice(scene.before, endOf(scene)).map((tick) => stoneFace(data, tick)),
    flags: flags
      .filter(({ place }) => place > scene.before && place <= endOf(scene))
      .map((flag) => ({ ...flag, title: data.steps[flag.stepId]?.title ?? "" })),
  };
}

export const nextMilestone = (data: FamilyData, goalId: string): Step | undefined =>
  stepsOf(data, goalId).find((step) => step.milestone && !isStepMet(data, step));

/** Everyone with a stone on the trail, in the family's own order rather than by count. */
export function walkersOf(data: FamilyData, goalId: string): Member[] {
  const ids = new Set(
    everyStepOf(data, goalId).flatMap((step) => stonesOfStep(data, step).memberIds()),
  );
  return membersOf(data).filter((member) => ids.has(member.id));
}

/** Newest first. */
export const cheersOfGoal = (data: FamilyData, goalId: string): Cheer[] =>
  everyStepOf(data, goalId)
    .flatMap((step) => cheersOfStep(data, step.id))
    .sort((a, b) => b.createdAt - a.createdAt);

/** How a child's trails are drawn, on every phone. */
export const lookOf = ({ look, ageBand }: Member): Look =>
  look ?? (ageBand === "Kid" ? "storybook" : "map");
