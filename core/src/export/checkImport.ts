import { groupBy } from "../collections";
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import { FORMER_MEMBER } from "../model/values";
import { membersOf } from "../rules/members";
import { damagedAt, ImportProblem } from "./importProblem";

/** Each id must name a record of the file. */
export function checkReferences(data: FamilyData, namedInHistory: Iterable<string | null>): void {
  const plans = Object.values(data.steps).flatMap((step) => step.plans);
  const named = {
    goals: Object.values(data.goals).map((goal) => goal.childId),
    steps: plans.flatMap(({ plan }) => [plan.ownerId, ...(plan.turns ?? [])]),
    restDays: Object.values(data.rests).map((rest) => rest.memberId),
    weekReviews: Object.values(data.reviews).map((review) => review.authorId),
    history: [...namedInHistory],
  };
  for (const [list, ids] of Object.entries(named)) {
    const unknown = ids.find((id) => id && id !== FORMER_MEMBER && !data.members[id]);
    if (unknown) throw damagedAt(list, `no such member as ${unknown}`);
  }
  const unknownStep = Object.keys(data.history).find((id) => !data.steps[id]);
  if (unknownStep) throw damagedAt("history", `no such step as ${unknownStep}`);
}

/** The limits that changes keep to. As there, what is deleted does not count. */
export function checkCounts(data: FamilyData): void {
  const steps = Object.values(data.steps).filter(
    (step) => !step.deletedOn && !data.goals[step.goalId]?.deletedOn,
  );
  const perGoal = [...groupBy(steps, (step) => step.goalId).values()];
  const counts = [
    ["members", membersOf(data).length],
    ["goals", Object.values(data.goals).filter((goal) => !goal.deletedOn).length],
    ["steps", steps.length],
    ["stepsPerGoal", perGoal.reduce((most, { length }) => Math.max(most, length), 0)],
    ["rests", Object.values(data.rests).filter((rest) => !rest.cancelled).length],
  ] as const;
  for (const [limit, count] of counts) {
    if (count <= LIMITS[limit]) continue;
    throw new ImportProblem("export_too_large", `${limit}: more than ${LIMITS[limit]}.`);
  }
}
