import { distinctBy } from "../collections";
import type { FamilyData } from "../model/familyData";
import type { Day } from "../model/values";
import { daysFrom, shiftDay, weekdayOf } from "../rules/days";
import { dayList } from "../rules/lists";
import { type GoalOutline, newGoalDrafts } from "./outlines";
import { PREVIEW_GOAL, previewOf } from "./preview";

export interface DayLoad {
  weekday: number;
  /** The child's rows as things stand, and those that the new goal would add. */
  planned: number;
  added: number;
}

/** Long enough to meet alternate weeks, and steps that begin after a few days. */
const DAYS_AHEAD = 21;

const busiestFirst = (a: DayLoad, b: DayLoad) =>
  b.planned + b.added - (a.planned + a.added) || b.added - a.added;

/** How full a new goal would make its child's week: each weekday at its busiest, Monday first. */
export function weekLoad(data: FamilyData, goal: GoalOutline, today: Day) {
  const alone = previewOf(data, newGoalDrafts(PREVIEW_GOAL, goal), today);
  const rowsOn = (family: FamilyData | null, day: Day) =>
    family ? dayList(family, day).filter((row) => row.ownerId === goal.fields.childId).length : 0;
  const days = daysFrom(today, shiftDay(today, DAYS_AHEAD - 1))
    .map((day) => ({
      weekday: weekdayOf(day),
      planned: rowsOn(data, day),
      added: rowsOn(alone, day),
    }))
    .sort(busiestFirst);
  const week = distinctBy(days, ({ weekday }) => String(weekday));
  return { busiest: days[0], week: week.sort((a, b) => a.weekday - b.weekday) };
}
