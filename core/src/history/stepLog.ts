import { compareText } from "../collections";
import type { FamilyData, StepHistory } from "../model/familyData";
import type { Day } from "../model/values";
import { dateInMonth, dayInMonth, monthOf } from "../rules/days";
import {
  type Cheer,
  dayBit,
  decodePage,
  type Exception,
  hasCheers,
  hasExceptions,
  mentions,
  type Page,
  type Tick,
  tickedDaysOf,
} from "./page";

export const inOrderMade = (a: Tick, b: Tick): number =>
  a.completedAt - b.completedAt || compareText(a.date, b.date) || compareText(a.tag, b.tag);

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest; rest &= rest - 1) count++;
  return count;
}

/** Answers questions about one step's history, decoding only the pages that a question needs. */
export class StepLog {
  /** How many distinct dates have a tick. */
  readonly count: number = 0;
  readonly months: string[];
  private readonly pages = new Map<string, Page>();
  private readonly nthDays = new Map<number, Day | null>();

  constructor(
    private readonly stepId: string,
    private readonly history: StepHistory,
  ) {
    this.months = Object.keys(history).sort();
    for (const month of this.months) this.count += countBits(tickedDaysOf(history[month]));
  }

  page(month: string): Page {
    let page = this.pages.get(month);
    if (!page) this.pages.set(month, (page = decodePage(this.stepId, month, this.history[month])));
    return page;
  }

  isTicked(day: Day): boolean {
    return (tickedDaysOf(this.history[monthOf(day)]) & dayBit(dateInMonth(day))) !== 0;
  }

  /** More than one when phones ticked the same day without seeing each other. The first counts. */
  ticksOn(day: Day): Tick[] {
    return this.isTicked(day) ? this.page(monthOf(day)).ticks.filter((t) => t.date === day) : [];
  }

  ticks(): Tick[] {
    return this.months.flatMap((month) => this.page(month).ticks).sort(inOrderMade);
  }

  /** The date that brought the count to `n`, or null while there are fewer. */
  nthDay(n: number): Day | null {
    if (n > this.count) return null;
    let day = this.nthDays.get(n);
    if (day === undefined) this.nthDays.set(n, (day = this.findNthDay(n)));
    return day;
  }

  exceptionOn(day: Day): Exception | undefined {
    const month = monthOf(day);
    const page = this.history[month];
    if (!page || !hasExceptions(page)) return undefined;
    return this.page(month).exceptions.find((exception) => exception.date === day);
  }

  /** Hidden ones too. */
  cheers(): Cheer[] {
    return this.monthsWhere(hasCheers).flatMap((month) => this.page(month).cheers);
  }

  monthsMentioning(memberId: string): string[] {
    return this.monthsWhere((page) => mentions(page, memberId));
  }

  private monthsWhere(test: (page: string) => boolean): string[] {
    return this.months.filter((month) => test(this.history[month] ?? ""));
  }

  private findNthDay(n: number): Day | null {
    let left = n;
    for (const month of this.months) {
      const mask = tickedDaysOf(this.history[month]);
      for (let date = 1; date <= 31; date++) {
        if (mask & dayBit(date) && --left === 0) return dayInMonth(month, date);
      }
    }
    return null;
  }
}

const EMPTY_LOG = new StepLog("", {});
const logs = new WeakMap<StepHistory, StepLog>();

/** The same log for as long as the step's history is unchanged. */
export function logOf(data: FamilyData, stepId: string): StepLog {
  const history = data.history[stepId];
  if (!history) return EMPTY_LOG;
  let log = logs.get(history);
  if (!log) logs.set(history, (log = new StepLog(stepId, history)));
  return log;
}
