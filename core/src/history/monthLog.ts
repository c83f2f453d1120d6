import { distinctBy } from "../collections";
import type { Day } from "../model/values";
import { dateInMonth } from "../rules/days";
import { dayBit } from "./dayMask";
import {
  appendTick,
  type Cheer,
  completionKey,
  completionsIn,
  type Exception,
  hasPart,
  inOrderMade,
  isSameTick,
  mayHaveHad,
  type MonthHistory,
  MonthReader,
  outlineOf,
  packMonth,
  type Tick,
  tickedDaysOf,
  type TickOutline,
  type Untick,
} from "./packedMonth";
import type { Run } from "./timeline";

/** Answers questions about one month of a step, decoding each of its parts when first needed. */
export class MonthLog {
  readonly tickedDays: number;
  private reader?: MonthReader;
  private readonly known: Partial<MonthHistory> & { outline?: TickOutline; run?: Run } = {};

  constructor(
    private readonly stepId: string,
    private readonly month: string,
    readonly text: string,
  ) {
    this.tickedDays = tickedDaysOf(text);
  }

  ticks(): Tick[] {
    return (this.known.ticks ??= this.read().ticks());
  }

  /** Hidden ones too. */
  cheers(): Cheer[] {
    return (this.known.cheers ??= hasPart(this.text, "cheers") ? this.read().cheers() : []);
  }

  exceptions(): Exception[] {
    return (this.known.exceptions ??= hasPart(this.text, "exceptions")
      ? this.read().exceptions()
      : []);
  }

  whole(): MonthHistory {
    const unticks = (this.known.unticks ??= this.read().unticks());
    return { ticks: this.ticks(), unticks, cheers: this.cheers(), exceptions: this.exceptions() };
  }

  /** Whether the tick is here, or was removed. */
  hasHad(tick: Untick): boolean {
    if (!mayHaveHad(this.text, tick)) return false;
    const { ticks, unticks } = this.whole();
    return [...ticks, ...unticks].some((known) => isSameTick(known, tick));
  }

  /** The packed month with one more tick. The usual one is the latest, and the first of its day. */
  withTick(tick: Tick): string {
    const isNewDay = !(this.tickedDays & dayBit(dateInMonth(tick.date)));
    if (this.tickedDays && isNewDay && tick.completedAt > this.outline().lastAt) {
      return appendTick(this.text, tick);
    }
    return packMonth({ ...this.whole(), ticks: [...this.ticks(), tick].sort(inOrderMade) });
  }

  isTickedFor(memberId: string, day: Day): boolean {
    if (!(this.tickedDays & dayBit(dateInMonth(day)))) return false;
    const { soleMemberId } = this.outline();
    if (soleMemberId) return soleMemberId === memberId;
    return this.ticks().some((tick) => tick.date === day && tick.memberId === memberId);
  }

  /** Each completion's first tick. */
  run(): Run {
    if (this.known.run) return this.known.run;
    const { firstAt, lastAt, soleMemberId } = this.outline();
    const length = completionsIn(this.text);
    const decode = () =>
      this.ticks().length === length ? this.ticks() : distinctBy(this.ticks(), completionKey);
    return (this.known.run = { firstAt, lastAt, soleMemberId, length, decode });
  }

  private outline(): TickOutline {
    return (this.known.outline ??= outlineOf(this.text));
  }

  private read(): MonthReader {
    return (this.reader ??= new MonthReader(this.stepId, this.month, this.text));
  }
}
