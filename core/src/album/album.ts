/** A child's keepsakes and finished trails, from the stones of their goals. Archived goals count. */
import { compareText } from "../collections";
import { memoByIdentity, memoByKey, memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Goal } from "../model/records";
import type { Day } from "../model/values";
import { isGoalClosedOn } from "../rules/closings";
import { goalsOf, stepsOf } from "../rules/goals";
import { dayList } from "../rules/lists";
import { currentPlan } from "../rules/plans";
import { isStepMet } from "../rules/progress";
import { dayReached, nextLandmark } from "../trail/landmarks";
import { countryOf } from "../trail/places";
import { STONES_PER_LANDMARK } from "../trail/scenes";
import { arrivalOf, storyOf, type TrailStory } from "../trail/story";
import type { SiteId } from "../trail/treats";
import { destinationKeepsake, keepsakeAt, type Keepsake } from "./keepsakes";

export interface FoundKeepsake extends Keepsake {
  day: Day;
  /** When its stone was laid, which orders those of one day. */
  at: number;
}

export interface NextKeepsake extends Keepsake {
  stonesLeft: number;
}

const goalsOfChild = (data: FamilyData, childId: string) =>
  goalsOf(data).filter((goal) => goal.childId === childId);

type Dated = { day: Day; at: number };
const oldestFirst = (a: Dated, b: Dated) => compareText(a.day, b.day) || a.at - b.at;
const newestFirst = <Item extends Dated>(items: Item[]) => items.sort(oldestFirst).reverse();

const sitesIn = memoByIdentity(({ ticks, arrival }: TrailStory) => {
  const landmarksBy = (place: number) => Math.floor(place / STONES_PER_LANDMARK);
  const sites = Array.from({ length: landmarksBy(ticks.length) }, (_, index): SiteId => index + 1);
  if (arrival) sites.splice(landmarksBy(arrival.place), 0, "end");
  return sites;
});

/** The landmarks that a trail has reached, and its destination, in the order of their stones. */
const sitesReached = (data: FamilyData, goal: Goal): SiteId[] => sitesIn(storyOf(data, goal.id));

const finders = memoBySources<Goal, (site: SiteId) => FoundKeepsake[]>();

/** Gives the keepsake of a site. Only the month that holds its stone is read. */
function finderOf(data: FamilyData, goal: Goal) {
  const story = storyOf(data, goal.id);
  const country = countryOf(goal);
  return finders(goal, [story], () =>
    memoByKey((site: SiteId) => {
      const day = dayReached(data, goal.id, site);
      const keepsake =
        site === "end"
          ? destinationKeepsake(country, story.way.destination)
          : keepsakeAt(country, site);
      const at = story.ticks.at(keepsake.place - 1)?.completedAt ?? 0;
      return day ? [{ ...keepsake, day, at }] : [];
    }),
  );
}

/** Oldest first. */
export const keepsakesOfGoal = (data: FamilyData, goal: Goal): FoundKeepsake[] =>
  sitesReached(data, goal).flatMap(finderOf(data, goal));

interface Pile {
  sites: SiteId[];
  foundAt: (site: SiteId) => FoundKeepsake[];
  left: number;
}

function takeNewest(piles: Pile[]): FoundKeepsake | undefined {
  let newest: { top: FoundKeepsake; pile: Pile } | undefined;
  for (const pile of piles) {
    const site = pile.sites[pile.left - 1];
    const top = site && pile.foundAt(site)[0];
    if (top && (!newest || oldestFirst(top, newest.top) >= 0)) newest = { top, pile };
  }
  if (newest) newest.pile.left--;
  return newest?.top;
}

/** Newest first. Each stays the same object until its own trail changes. */
export function keepsakesOf(data: FamilyData, childId: string, most = Infinity): FoundKeepsake[] {
  // Each is taken from the top of its trail's pile, so older ones are never looked at.
  const piles = goalsOfChild(data, childId).map((goal): Pile => {
    const [sites, foundAt] = [sitesReached(data, goal), finderOf(data, goal)];
    return { sites, foundAt, left: sites.length };
  });
  const found: FoundKeepsake[] = [];
  while (found.length < most) {
    const newest = takeNewest(piles);
    if (!newest) break;
    found.unshift(newest);
  }
  return newestFirst(found);
}

export const keepsakeCount = (data: FamilyData, childId: string): number =>
  goalsOfChild(data, childId).reduce((sum, goal) => sum + sitesReached(data, goal).length, 0);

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
    return arrival ? { ...arrival, goal } : [];
  });
  return newestFirst(arrivals).map(({ goal }) => goal);
}
