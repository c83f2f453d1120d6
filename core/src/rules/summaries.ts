import { compareText, distinctBy, groupBy } from "../collections";
import { completionKey } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Member, Step } from "../model/records";
import type { Day } from "../model/values";
import { cheersOn } from "./completions";
import { daysFrom, mondayOf, monthOf, shiftDay, sundayOf } from "./days";
import { listedSteps } from "./goals";
import { rowsAhead } from "./lists";
import { membersOf } from "./members";
import type { Occurrence } from "./occurrences";
import { isOnceStep } from "./plans";
import { stonesOfStep } from "./progress";

export interface MemberWeek {
  member: Member;
  completed: number;
  /** Completions on each day, Monday first. */
  byDay: number[];
  /** What was done and how often: milestones first, then the most frequent. */
  steps: { step: Step; count: number }[];
  cheers: number;
}

/** A once step belongs to the day it was ticked, however early or late; any other to its row's day. */
function doneDuring(data: FamilyData, step: Step, days: Day[], months: string[]) {
  const log = logOf(data, step.id);
  if (isOnceStep(step)) {
    const ticks = stonesOfStep(data, step).slice();
    return ticks.flatMap((tick) =>
      days.includes(tick.tickedOn) ? { step, day: tick.tickedOn, tick } : [],
    );
  }
  if (!months.some((month) => log.tickedDaysIn(month))) return [];
  return days.flatMap((day) =>
    distinctBy(log.ticksOn(day), completionKey).map((tick) => ({ step, day, tick })),
  );
}

/** What each member did in the Monday-to-Sunday week that holds a day. */
export function weekSummary(data: FamilyData, dayInWeek: Day): MemberWeek[] {
  const days = daysFrom(mondayOf(dayInWeek), sundayOf(dayInWeek));
  const months = [...new Set(days.map(monthOf))];
  const doneByMember = groupBy(
    listedSteps(data).flatMap((step) => doneDuring(data, step, days, months)),
    ({ tick }) => tick.memberId,
  );
  return membersOf(data).map((member) => {
    const done = doneByMember.get(member.id) ?? [];
    return {
      member,
      completed: done.length,
      byDay: days.map((day) => done.filter((entry) => entry.day === day).length),
      steps: [...groupBy(done, ({ step }) => step)]
        .map(([step, times]) => ({ step, count: times.length }))
        .sort((a, b) => Number(b.step.milestone) - Number(a.step.milestone) || b.count - a.count),
      cheers: done.reduce((sum, { tick }) => sum + cheersOn(data, tick).length, 0),
    };
  });
}

/** Everyone's open rows on the seven days after today. Days without any are left out. */
export function comingDays(data: FamilyData, today: Day): { day: Day; rows: Occurrence[] }[] {
  const open = rowsAhead(data, today, shiftDay(today, 7)).filter((row) => !row.tick);
  return [...groupBy(open, (row) => row.date ?? today)].map(([day, rows]) => ({ day, rows }));
}

/** The Monday of the last whole week. */
export const weekToReview = (today: Day): Day => shiftDay(mondayOf(today), -7);

/** Saved "What went well" entries, newest week first. An emptied entry is gone. */
export function reviewsByWeek(reviews: FamilyData["reviews"]) {
  const written = Object.values(reviews)
    .filter((review) => review.text !== "")
    .sort((a, b) => compareText(b.weekStart, a.weekStart) || a.updatedAt - b.updatedAt);
  return [...groupBy(written, (review) => review.weekStart)].map(([weekStart, entries]) => ({
    weekStart,
    entries,
  }));
}
