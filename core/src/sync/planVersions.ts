/** How an edit enters a step's dated plans: for each setting and each day, the last write wins. */
import { isSameValue } from "../collections";
import { type Plan, PLAN_SETTINGS, type PlanEdit } from "../model/plan";
import type { PlanVersion, Step } from "../model/records";
import type { Day } from "../model/values";
import { cycleOf, cycleStart, hasSetDays, withWholeRhythm } from "../rhythm";
import { dayBefore, earlierDay, laterDay } from "../rules/days";
import { currentPlan, planOn, versionOn } from "../rules/plans";
import { winningFields } from "./lastWrite";

/** A cleared setting is left out, so that equal plans are equal records. */
const withSettings = (plan: Plan, settings: PlanEdit): Plan =>
  Object.fromEntries(
    PLAN_SETTINGS.map((key) => [
      key,
      settings[key] === undefined ? plan[key] : settings[key],
    ]).filter(([, value]) => value !== null && value !== undefined),
  ) as Plan;

/** A new step's plan, with the days that its cycle and its turns count from. */
export const startingPlan = (plan: Plan): Plan =>
  withSettings(plan, {
    ...(cycleOf(plan) && { cycleFrom: plan.cycleFrom ?? cycleStart(plan, plan.firstDay) }),
    ...(plan.turns && { turnsFrom: plan.turnsFrom ?? plan.firstDay }),
  });

/** An edit with the settings that follow from it. */
export function settingsWritten(step: Step, given: PlanEdit, day: Day): PlanEdit {
  const before = currentPlan(step);
  const edit = withWholeRhythm(given);
  if (edit.turns) edit.ownerId ??= edit.turns[0];
  else if (edit.ownerId || (before.turns && !hasSetDays(withSettings(before, edit))))
    edit.turns = null;

  const after = withSettings(before, edit);
  const startsAfresh = after.firstDay !== before.firstDay && after.firstDay >= day;
  if (cycleOf(after) && (startsAfresh || cycleOf(after) !== cycleOf(before))) {
    // Going back to yesterday's rhythm goes back to its cycle too.
    const yesterdays = planOn(step, dayBefore(day));
    const kept = !startsAfresh && cycleOf(yesterdays) === cycleOf(after) && yesterdays.cycleFrom;
    edit.cycleFrom ??= kept || cycleStart(after, day);
  }
  const orderOf = (plan: Plan) => [plan.turns, plan.turnBy ?? "time"];
  if (after.turns && (startsAfresh || !isSameValue(orderOf(after), orderOf(before)))) {
    edit.turnsFrom ??= laterDay(day, after.firstDay);
  }
  return edit;
}

/** The plan that an edit made on a day would give, so that a form can show its next dates. */
export const planAfterEdit = (step: Step, edit: PlanEdit, day: Day): Plan =>
  withSettings(currentPlan(step), settingsWritten(step, edit, day));

const isRepeat = (version: PlanVersion, before: PlanVersion | undefined) =>
  version.at === before?.at &&
  PLAN_SETTINGS.every(
    (key) =>
      version.stamps[key] === before.stamps[key] &&
      isSameValue(version.plan[key], before.plan[key]),
  );

function writeFrom(plans: Step["plans"], settings: PlanEdit, day: Day, at: number): Step["plans"] {
  const from = laterDay(day, plans[0].from);
  const write = (version: PlanVersion): PlanVersion => {
    const { winners, stamps } = winningFields(version.plan, version.stamps, settings, at);
    const plan = withSettings(version.plan, winners);
    return { ...version, at: Math.max(version.at, ...Object.values(stamps)), plan, stamps };
  };
  const [first = plans[0], ...later] = [
    ...plans.filter((version) => version.from < from),
    write({ ...(versionOn(plans, from) ?? plans[0]), from }),
    ...plans.filter((version) => version.from > from).map(write),
  ].filter((version, index, all) => !isRepeat(version, all[index - 1]));
  return [first, ...later];
}

/** Settings apply from the day of the edit, except that an earlier first day opens those days. */
export function writePlan(
  plans: Step["plans"],
  edit: PlanEdit,
  day: Day,
  at: number,
): Step["plans"] {
  const { firstDay, ...settings } = edit;
  const written = writeFrom(plans, settings, day, at);
  if (!firstDay) return written;
  const [first, ...later] = writeFrom(written, { firstDay }, earlierDay(day, firstDay), at);
  return [{ ...first, from: earlierDay(first.from, first.plan.firstDay) }, ...later];
}
