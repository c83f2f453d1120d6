import type { Plan } from "../model/plan";
import type { PlanVersion, Step } from "../model/records";
import type { Day } from "../model/values";
import { isOnce } from "../rhythm";

/** The last of some dated versions that starts on or before a day. */
export function versionOn<Version extends { from: Day }>(
  versions: Version[] | undefined,
  day: Day,
) {
  if (!versions) return undefined;
  for (let index = versions.length - 1; index >= 0; index--) {
    const version = versions[index];
    if (version && version.from <= day) return version;
  }
  return undefined;
}

export const planVersionOn = (step: Step, day: Day): PlanVersion =>
  versionOn(step.plans, day) ?? step.plans[0];

export const planOn = (step: Step, day: Day): Plan => planVersionOn(step, day).plan;

/** The plan as last edited. */
export const currentPlan = (step: Step): Plan =>
  (step.plans[step.plans.length - 1] ?? step.plans[0]).plan;

export const isOnceStep = (step: Step): boolean => isOnce(currentPlan(step));

export const targetOf = (plan: Plan): number => (isOnce(plan) ? 1 : plan.targetCount);

/** Its owner, or everyone who takes turns at it. */
export const ownersOf = (plan: Plan): string[] =>
  plan.turns?.length ? plan.turns : [plan.ownerId];
