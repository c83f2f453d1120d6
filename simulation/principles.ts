/** What was earned stays, no day is unfair, and no open step is lost: on each phone and the server. */
import {
  type Change,
  type ChangeType,
  type Day,
  dayBefore,
  earlyFinishOf,
  type FamilyData,
  goalProgress,
  goalsOf,
  isGoalClosedOn,
  isOnceStep,
  isPresent,
  listedSteps,
  listsFor,
  logOf,
  membersOf,
  outcomeOn,
  stepsOf,
  streakOf,
} from "@family-trail/core";
import { ok } from "node:assert/strict";

const SPARE_STREAKS: ChangeType[] = [
  "step.add",
  "step.edit",
  "occurrence.skip",
  "occurrence.hand",
  "occurrence.move",
  "rest.set",
  "goal.pause",
  "member.remove",
  "member.purge",
];

/** A streak passes over an unfinished last day, so a miss on it has to be looked for. */
function streakThrough(data: FamilyData, memberId: string, day: Day): number {
  const isMissed = listedSteps(data).some(
    (step) => outcomeOn(data, step, memberId, day) === "missed",
  );
  return isMissed ? 0 : streakOf(data, memberId, day);
}

export function checkStones(before: FamilyData, after: FamilyData, { type }: Change): void {
  if (type === "tick.unset") return;
  for (const { id } of goalsOf(after)) {
    const [had, has] = [goalProgress(before, id).stones, goalProgress(after, id).stones];
    ok(has >= had, `A ${type} took a trail from ${had} stones to ${has}.`);
  }
}

export function checkStreaks(
  before: FamilyData,
  after: FamilyData,
  change: Change,
  today: Day,
): void {
  if (!SPARE_STREAKS.includes(change.type)) return;
  // A child who leaves takes their goals along, with the days that others did there.
  const helpers = listedSteps(before)
    .filter(({ goalId }) => !isPresent(after, before.goals[goalId]?.childId ?? ""))
    .flatMap(({ id }) =>
      logOf(before, id)
        .ticks()
        .map((tick) => tick.memberId),
    );
  for (const { id } of membersOf(after)) {
    if (helpers.includes(id)) continue;
    const had = streakThrough(before, id, dayBefore(today));
    const has = streakThrough(after, id, dayBefore(today));
    ok(
      has >= had,
      `On ${today} the streak of ${id} fell from ${had} to ${has} by ${JSON.stringify(change)}`,
    );
  }
}

export function checkOnceSteps(data: FamilyData, today: Day): void {
  const rows = Object.values(listsFor(data, null, today)).flat();
  for (const goal of goalsOf(data)) {
    if (isGoalClosedOn(goal, today) || earlyFinishOf(goal, today)) continue;
    for (const step of stepsOf(data, goal.id)) {
      if (!isOnceStep(step) || logOf(data, step.id).count > 0) continue;
      const count = rows.filter((row) => row.stepId === step.id).length;
      ok(
        count === 1,
        `On ${today} an open once step is on ${count} lists: ${JSON.stringify([step, goal])}`,
      );
    }
  }
}
