/** A child's keepsakes and finished trails, from the stones of their goals. Archived goals count. */
import { compareText } from "../collections";
import { memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Goal } from "../model/records";
import type { Day } from "../model/values";
import { isGoalClosedOn } from "../rules/closings";
import { goalsOf, stepsOf } from "../rules/goals";
import { dayList } from "../rules/lists";
import { currentPlan } from "../rules/plans";
import { isStepMet } from "../rules/progress";
import { landmarksReached, nextLandmark } from "../trail/landmarks";
import { countryOf } from "../trail/places";
import { arrivalOf, storyOf } from "../trail/story";
import { destinationKeepsake, keepsakeAt, type Keepsake } from "./keepsakes";

export interface FoundKeepsake extends Keepsake {
  day: Day;
}

export interface NextKeepsake extends Keepsake {
  stonesLeft: number;
}

const goalsOfChild = (data: FamilyData, childId: string) =>
  goalsOf(data).filter((goal) => goal.childId === childId);

/** Of two on one day, the one that was later in the list comes first. */
const newestFirst = <Dated extends { day: Day }>(items: Dated[]) =>
  items.sort((a, b) => compareText(a.day, b.day)).reverse();

const found = memoBySources<Goal, FoundKeepsake[]>();

/** In the order found. The same array until the goal's own trail changes. */
export function keepsakesOfGoal(data: FamilyData, goal: Goal): FoundKeepsake[] {
  const story = storyOf(data, goal.id);
  return found(goal, [story], () => {
    const { arrival } = story;
    const country = countryOf(goal);
    return [
      ...landmarksReached(data, goal.id).map(({ number, day }) => ({
        ...keepsakeAt(country, number),
        day,
      })),
      ...(arrival ? [{ ...destinationKeepsake(country, arrival.place), day: arrival.day }] : []),
    ].sort((a, b) => a.place - b.place);
  });
}

/** Newest first. */
export const keepsakesOf = (data: FamilyData, childId: string): FoundKeepsake[] =>
  newestFirst(goalsOfChild(data, childId).flatMap((goal) => keepsakesOfGoal(data, goal)));

/** Goals with something left to tick, which a finished one has if its habit is kept. */
export const goalsUnderWay = (data: FamilyData, childId: string, today: Day): Goal[] =>
  goalsOfChild(data, childId).filter(
    (goal) =>
      !isGoalClosedOn(goal, today) &&
      stepsOf(data, goal.id).some((step) => currentPlan(step).keepGoing || !isStepMet(data, step)),
  );

function nextOnTrail(data: FamilyData, goal: Goal): NextKeepsake {
  const { ticks, way, arrival } = storyOf(data, goal.id);
  const landmark = nextLandmark(data, goal.id);
  const keepsake =
    !arrival && way.destination < landmark.place
      ? destinationKeepsake(countryOf(goal), way.destination)
      : keepsakeAt(countryOf(goal), landmark.number);
  return { ...keepsake, stonesLeft: keepsake.place - ticks.length };
}

/** The nearest one. Trails on the child's list today come first, so a stalled one cannot hold the place. */
export function nextKeepsake(
  data: FamilyData,
  childId: string,
  today: Day,
): NextKeepsake | undefined {
  const listed = new Set(
    dayList(data, today).map((row) => row.ownerId === childId && data.steps[row.stepId]?.goalId),
  );
  const isIdle = ({ goalId }: Keepsake) => Number(!listed.has(goalId));
  return goalsUnderWay(data, childId, today)
    .map((goal) => nextOnTrail(data, goal))
    .sort((a, b) => isIdle(a) - isIdle(b) || a.stonesLeft - b.stonesLeft)[0];
}

/** The latest to be finished comes first. */
export function finishedGoals(data: FamilyData, childId: string): Goal[] {
  const arrivals = goalsOfChild(data, childId).flatMap((goal) => {
    const arrival = arrivalOf(data, goal.id);
    return arrival ? { goal, day: arrival.day } : [];
  });
  return newestFirst(arrivals).map(({ goal }) => goal);
}
