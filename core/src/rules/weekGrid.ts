/** The Schedule: each member's recurring steps over one week, as they really fall. */
import { compareText, groupBy } from "../collections";
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Member, Step } from "../model/records";
import type { Day } from "../model/values";
import { daysFrom, monthOf, sundayOf } from "./days";
import { stepsInMonth } from "./dueRange";
import { isFlexibleRow, type PartOfDay, partOfDay, rowsOn } from "./lists";
import { membersOf } from "./members";
import { isPlannedOn, isSkippedOn } from "./occurrences";
import { assignmentOn } from "./owners";
import { isOnceStep } from "./plans";

/** "offered" is a day on which a flexible step may be done, and "partly" is for several steps. */
export type DayMark = "done" | "partly" | "open" | "offered" | "moved" | "skipped" | "resting";

/** Monday first. */
export type WeekMarks = (DayMark | null)[];

export interface StepLine {
  step: Step;
  marks: WeekMarks;
}

/** Steps of one part of the day, shown as one line until it is opened. */
export interface FoldedLine {
  part: PartOfDay;
  lines: StepLine[];
  marks: WeekMarks;
}

export interface MemberBlock {
  member: Member;
  lines: (StepLine | FoldedLine)[];
}

function marksOn(data: FamilyData, step: Step, day: Day, today: Day): [string, DayMark][] {
  const rows = rowsOn(data, step, day);
  const marks = rows.flatMap((row): [string, DayMark][] => {
    if (row.tick || !isFlexibleRow(data, row)) return [[row.ownerId, row.tick ? "done" : "open"]];
    return day < today ? [] : [[row.ownerId, "offered"]];
  });
  if (!isPlannedOn(data, step, day)) {
    const movedTo = logOf(data, step.id).moves().from.get(day)?.movedTo;
    return movedTo ? [[assignmentOn(data, step, movedTo).ownerId, "moved"], ...marks] : marks;
  }
  const { ownerId, coveringFor } = assignmentOn(data, step, day);
  if (rows.length === 0)
    marks.push([ownerId, isSkippedOn(data, step, day) ? "skipped" : "resting"]);
  return coveringFor ? [[coveringFor, "resting"], ...marks] : marks;
}

/** Each member's steps of these days, unfolded and in the order of a day. Once steps too. */
export function linesByMember(data: FamilyData, days: Day[], today: Day): Map<string, StepLine[]> {
  const timeOf = (step: Step) => step.timeOfDay ?? "24:00";
  const steps = [
    ...new Set([...new Set(days.map(monthOf))].flatMap((month) => stepsInMonth(data, month))),
  ].sort((a, b) => compareText(timeOf(a), timeOf(b)));
  const lines = new Map(membersOf(data).map(({ id }): [string, StepLine[]] => [id, []]));
  for (const step of steps) {
    days.forEach((day, index) => {
      for (const [memberId, mark] of marksOn(data, step, day, today)) {
        const own = lines.get(memberId);
        if (own?.at(-1)?.step !== step) own?.push({ step, marks: days.map(() => null) });
        own?.at(-1)?.marks.splice(index, 1, mark);
      }
    });
  }
  return lines;
}

const STRONGEST_FIRST: DayMark[] = ["open", "done", "offered", "resting", "skipped", "moved"];

function folded(part: PartOfDay, lines: StepLine[], days: Day[]): FoldedLine {
  const marks = days.map((_, index) => {
    const all = lines.map((line) => line.marks[index]);
    if (all.includes("done") && all.includes("open")) return "partly";
    return STRONGEST_FIRST.find((mark) => all.includes(mark)) ?? null;
  });
  return { part, lines, marks };
}

const ROUTINE_FROM = 3;
/** About what two phone screens hold. */
const MOST_LINES = 24;

/** The largest set of steps that fall on the very same days, if there are enough for a routine. */
function routineAmong(lines: StepLine[]): StepLine[] {
  const daysOf = ({ marks }: StepLine) =>
    marks.map((mark) => (mark === "done" ? "open" : mark)).join();
  const [largest = []] = [...groupBy(lines, daysOf).values()].sort((a, b) => b.length - a.length);
  return largest.length >= ROUTINE_FROM ? largest : [];
}

/** Routines are folded. In a week that is still too long, so are whole parts of a day. */
export function weekGrid(data: FamilyData, monday: Day, today: Day): MemberBlock[] {
  const days = daysFrom(monday, sundayOf(monday));
  const byMember = linesByMember(data, days, today);
  const recurring = ({ id }: Member) =>
    (byMember.get(id) ?? []).filter(({ step }) => !isOnceStep(step));
  const parts = membersOf(data).flatMap((member) =>
    [...groupBy(recurring(member), ({ step }) => partOfDay(step.timeOfDay))].map(
      ([part, lines]) => ({
        member,
        part,
        lines,
        toFold: part === "anyTime" ? [] : routineAmong(lines),
      }),
    ),
  );
  const heightOf = ({ lines, toFold }: (typeof parts)[number]) =>
    lines.length - Math.max(0, toFold.length - 1);
  let height = parts.reduce((sum, each) => sum + heightOf(each), 0);
  for (const tallest of [...parts].sort((a, b) => heightOf(b) - heightOf(a))) {
    if (height <= MOST_LINES || heightOf(tallest) < 2) break;
    height -= heightOf(tallest) - 1;
    tallest.toFold = tallest.lines;
  }
  return [...groupBy(parts, ({ member }) => member)].map(([member, own]) => ({
    member,
    lines: own.flatMap(({ part, lines, toFold }) =>
      lines.flatMap((line): MemberBlock["lines"] => {
        if (line === toFold[0]) return [folded(part, toFold, days)];
        return toFold.includes(line) ? [] : [line];
      }),
    ),
  }));
}
