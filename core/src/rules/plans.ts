import type { Goal, Plan, Step } from "../model/records";
import type { Day } from "../model/values";
import { weekdayOf } from "./days";

function versionOn<Version extends { from: Day }>(versions: Version[], day: Day) {
  for (let index = versions.length - 1; index >= 0; index--) {
    const version = versions[index];
    if (version && version.from <= day) return version;
  }
  return undefined;
}

export const planOn = (step: Step, day: Day): Plan =>
  (versionOn(step.plans, day) ?? step.plans[0]).plan;

/** The plan as last edited. */
export const currentPlan = (step: Step): Plan => (step.plans.at(-1) ?? step.plans[0]).plan;

export const isOnce = (plan: Plan): boolean => plan.recurrence === "once";

export const targetOf = (plan: Plan): number => (isOnce(plan) ? 1 : plan.targetCount);

/** Whether a recurring plan names this day, whatever has been ticked. */
export const recursOn = (plan: Plan, day: Day): boolean =>
  day >= plan.firstDay &&
  (plan.recurrence === "daily" ||
    (plan.recurrence === "weekly" && plan.weekdays.includes(weekdayOf(day))));

export const isArchivedOn = (goal: Goal, day: Day): boolean =>
  versionOn(goal.archiving, day)?.archived ?? false;

export const isArchived = (goal: Goal): boolean => goal.archiving.at(-1)?.archived ?? false;
