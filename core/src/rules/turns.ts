import { modulo } from "../collections";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { countBetween, hasSetDays, recursOn } from "../rhythm";
import { dayAfter, earlierDay, laterDay, weekNumber } from "./days";
import { isPresent } from "./members";
import { planOn } from "./plans";
import { restOn } from "./rests";

/** The calendar's occurrences between two days, under whichever plans held then. */
function occurrencesBetween(step: Step, from: Day, before: Day) {
  let total = { times: 0, weeks: 0, lastWeek: NaN };
  step.plans.forEach((version, index) => {
    const start = index === 0 ? from : laterDay(from, version.from);
    const end = earlierDay(before, step.plans[index + 1]?.from ?? before);
    const part = start < end && countBetween(version.plan, start, end);
    if (!part) return;
    total = {
      times: total.times + part.times,
      weeks: total.weeks + part.weeks - Number(part.firstWeek === total.lastWeek),
      lastWeek: part.lastWeek,
    };
  });
  return total;
}

/** How many turns have passed by a day. Days that an earlier first day opened count backwards. */
function turnsPassed(step: Step, start: Day, day: Day, isByWeek: boolean): number {
  const { times, weeks, lastWeek } = occurrencesBetween(
    step,
    earlierDay(start, day),
    laterDay(start, day),
  );
  if (!isByWeek) return day < start ? -times : times;
  if (day >= start) return weeks - Number(lastWeek === weekNumber(day));
  return Number(lastWeek === weekNumber(start) && recursLaterInWeek(step, start)) - weeks;
}

function recursLaterInWeek(step: Step, from: Day): boolean {
  for (let day = from; weekNumber(day) === weekNumber(from); day = dayAfter(day)) {
    if (recursOn(planOn(step, day), day)) return true;
  }
  return false;
}

/** The members in turn, starting with the one whose turn it is on a day. Null without turns. */
export function turnOrderOn(step: Step, day: Day): string[] | null {
  const plan = planOn(step, day);
  const { turns, turnBy, turnsFrom, firstDay } = plan;
  if (!turns?.length || !hasSetDays(plan)) return null;
  const passed = turnsPassed(step, turnsFrom ?? firstDay, day, turnBy === "week");
  const place = modulo(passed, turns.length);
  return [...turns.slice(place), ...turns.slice(0, place)];
}

/** The first in an order of turns who is there and not resting; failing that, the first who is there. */
export function firstFree(data: FamilyData, order: string[], day: Day): string | undefined {
  const present = order.filter((id) => isPresent(data, id));
  return present.find((id) => !restOn(data, id, day)) ?? present[0];
}
