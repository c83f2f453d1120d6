import { distinctBy } from "../collections";
import type { FamilyData } from "../model/familyData";
import type { Day } from "../model/values";
import { daysFrom, monthOf, shiftDay, weekdayOf } from "../rules/days";
import { mayOwn, stepsInMonth } from "../rules/dueRange";
import { rowsOn } from "../rules/lists";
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

const countRows = (data: FamilyData, childId: string, day: Day) =>
  stepsInMonth(data, monthOf(day))
    .filter((step) => mayOwn(data, step, childId, monthOf(day)))
    .flatMap((step) => rowsOn(data, step, day))
    .filter((row) => row.ownerId === childId).length;

/** How full a new goal would make its child's week: each weekday at its busiest, Monday first. */
export function weekLoad(data: FamilyData, goal: GoalOutline, today: Day) {
  const alone = previewOf(data, newGoalDrafts(PREVIEW_GOAL, goal), today);
  const days = daysFrom(today, shiftDay(today, DAYS_AHEAD - 1))
    .map((day) => ({
      weekday: weekdayOf(day),
      planned: countRows(data, goal.fields.childId, day),
      added: alone ? countRows(alone, goal.fields.childId, day) : 0,
    }))
    .sort(busiestFirst);
  const week = distinctBy(days, ({ weekday }) => String(weekday));
  return { busiest: days[0], week: week.sort((a, b) => a.weekday - b.weekday) };
}
