import type { FamilyData } from "../model/familyData";
import type { Day } from "../model/values";
import { dayBefore, earlierDay } from "./days";
import { listedSteps } from "./goals";
import { dueOn, dueRangeOf, everInvolves } from "./occurrences";

/**
 * Days in a row, back from today, on which the member did everything that was due.
 * It walks each step over its own days only, and never past the latest miss found so far.
 */
export function streakOf(data: FamilyData, memberId: string, today: Day): number {
  const doneDays = new Set<Day>();
  let lastMiss = "";
  let todayIsOpen = false;
  // Newest steps first: they hold the latest miss, which shortens every other walk.
  for (const step of [...listedSteps(data)].reverse()) {
    const { first, last } = dueRangeOf(data, step);
    if (last <= lastMiss || !everInvolves(data, step, memberId)) continue;
    for (let day = earlierDay(last, today); day >= first && day > lastMiss; day = dayBefore(day)) {
      const due = dueOn(data, step, day);
      if (due?.ownerId !== memberId) continue;
      if (due.tick) doneDays.add(day);
      else if (day <= step.createdOn) continue;
      else if (day === today) todayIsOpen = true;
      else lastMiss = day;
    }
  }
  if (todayIsOpen) doneDays.delete(today);
  return [...doneDays].filter((day) => day > lastMiss).length;
}
