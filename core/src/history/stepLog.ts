import type { FamilyData, StepHistory } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { dateInMonth, dayInMonth, monthOf } from "../rules/days";
import { countDays, dayBit, daysUpTo, nthDateIn } from "./dayMask";
import { MonthLog } from "./monthLog";
import {
  type Cheer,
  completionsIn,
  type Exception,
  hasPart,
  inOrderMade,
  mentions,
  type Tick,
  tickedDaysOf,
} from "./packedMonth";
import { Timeline } from "./timeline";

/** The moves that hold, by the day they left and by the day they reached. */
export interface Moves {
  from: Map<Day, Exception>;
  onto: Map<Day, Exception>;
}

interface Known {
  months?: string[];
  count?: number;
  completions?: number;
  moves?: Moves;
  ticks?: Tick[];
  timeline?: Timeline;
  nthDays?: Map<number, Day | null>;
}

/** Answers questions about one step's history, reading only the months that a question needs. */
export class StepLog {
  private readonly known: Known = {};
  private readonly monthLogs = new Map<string, MonthLog>();

  /** It takes over what an earlier log of the step has decoded of months that are still the same. */
  constructor(
    private readonly stepId: string,
    private readonly history: StepHistory,
    earlier?: StepLog,
  ) {
    earlier?.monthLogs.forEach((monthLog, month) => {
      if (monthLog.text === history[month]) this.monthLogs.set(month, monthLog);
    });
  }

  /** The months that have any history, in order. */
  get months(): string[] {
    return (this.known.months ??= Object.keys(this.history).sort());
  }

  /** How many distinct dates have a tick. */
  get count(): number {
    return (this.known.count ??= Object.values(this.history).reduce(
      (count, packed) => count + countDays(tickedDaysOf(packed)),
      0,
    ));
  }

  /** More than `count` when a date was ticked for two members. */
  get completions(): number {
    return (this.known.completions ??= Object.values(this.history).reduce(
      (count, packed) => count + completionsIn(packed),
      0,
    ));
  }

  /** How many distinct dates before a day have a tick. */
  countBefore(day: Day): number {
    const month = monthOf(day);
    let count = this.count - countDays(this.tickedDaysIn(month) & ~daysUpTo(dateInMonth(day) - 1));
    for (let index = this.months.length - 1; index >= 0; index--) {
      const later = this.months[index];
      if (!later || later <= month) break;
      count -= countDays(this.tickedDaysIn(later));
    }
    return count;
  }

  month(month: string): MonthLog {
    let monthLog = this.monthLogs.get(month);
    if (!monthLog) {
      monthLog = new MonthLog(this.stepId, month, this.history[month] ?? "");
      this.monthLogs.set(month, monthLog);
    }
    return monthLog;
  }

  tickedDaysIn(month: string): number {
    return tickedDaysOf(this.history[month]);
  }

  isTicked(day: Day): boolean {
    return (this.tickedDaysIn(monthOf(day)) & dayBit(dateInMonth(day))) !== 0;
  }

  isTickedFor(memberId: string, day: Day): boolean {
    return this.month(monthOf(day)).isTickedFor(memberId, day);
  }

  /** More than one when phones ticked the same day without seeing each other. The first counts. */
  ticksOn(day: Day): Tick[] {
    if (!this.isTicked(day)) return [];
    return this.month(monthOf(day))
      .ticks()
      .filter((tick) => tick.date === day);
  }

  /** Every tick, in the order they were made. */
  ticks(): Tick[] {
    return (this.known.ticks ??= this.months
      .flatMap((month) => this.month(month).ticks())
      .sort(inOrderMade));
  }

  /** Each completion's first tick. */
  timeline(): Timeline {
    return (this.known.timeline ??= new Timeline(
      this.months.map((month) => this.month(month).run()),
    ));
  }

  /** The date that brought the count to `n`, or null while there are fewer. */
  nthDay(n: number): Day | null {
    const nthDays = (this.known.nthDays ??= new Map<number, Day | null>());
    let day = nthDays.get(n);
    if (day === undefined) nthDays.set(n, (day = this.findNthDay(n)));
    return day;
  }

  exceptionOn(day: Day): Exception | undefined {
    const month = monthOf(day);
    if (!this.history[month]) return undefined;
    return this.month(month)
      .exceptions()
      .find((exception) => exception.date === day);
  }

  exceptions(): Exception[] {
    return this.monthsWith("exceptions").flatMap((month) => month.exceptions());
  }

  moves(): Moves {
    return (this.known.moves ??= this.findMoves());
  }

  /** Hidden ones too. */
  cheers(fromMonth?: string): Cheer[] {
    return this.monthsWith("cheers", fromMonth).flatMap((month) => month.cheers());
  }

  mentionsIn(month: string, memberId: string): boolean {
    return mentions(this.history[month] ?? "", memberId);
  }

  private monthsWith(part: Parameters<typeof hasPart>[1], fromMonth = ""): MonthLog[] {
    return this.months
      .filter((month) => month >= fromMonth && hasPart(this.history[month] ?? "", part))
      .map((month) => this.month(month));
  }

  private findMoves(): Moves {
    const moves: Moves = { from: new Map(), onto: new Map() };
    for (const month of this.monthsWith("moves")) {
      for (const move of month.exceptions()) {
        if (!move.movedTo) continue;
        // Another phone had ticked it already, so there was nothing left to move.
        const wasDone = this.ticksOn(move.date).some((tick) => tick.completedAt < move.movedAt);
        if (wasDone && !this.isTicked(move.movedTo)) continue;
        moves.from.set(move.date, move);
        moves.onto.set(move.movedTo, move);
      }
    }
    return moves;
  }

  private findNthDay(n: number): Day | null {
    let left = n;
    for (const month of this.months) {
      const days = this.tickedDaysIn(month);
      const count = countDays(days);
      if (left <= count) return dayInMonth(month, nthDateIn(days, left));
      left -= count;
    }
    return null;
  }
}

const EMPTY_LOG = new StepLog("", {});
const logs = new WeakMap<StepHistory, StepLog>();
const latestLogs = new WeakMap<Step, StepLog>();

/** The same log for as long as the step's history is unchanged. */
export function logOf(data: FamilyData, stepId: string): StepLog {
  const history = data.history[stepId];
  if (!history) return EMPTY_LOG;
  let log = logs.get(history);
  if (!log) {
    const step = data.steps[stepId];
    log = new StepLog(stepId, history, step && latestLogs.get(step));
    logs.set(history, log);
    if (step) latestLogs.set(step, log);
  }
  return log;
}
