import { distinctBy } from "../collections";
import type { Day } from "../model/values";
import { dateInMonth } from "../rules/days";
import { countDays, dayBit } from "./dayMask";
import {
  type Cheer,
  type Exception,
  hasCheers,
  hasExceptions,
  type Page,
  PageReader,
  type Tick,
  tickedDaysOf,
  type TickOutline,
} from "./page";
import type { Run } from "./timeline";

/** Answers questions about one page, decoding each of its parts when first needed. */
export class MonthLog {
  readonly tickedDays: number;
  private reader?: PageReader;
  private readonly known: Partial<Page> & { outline?: TickOutline; run?: Run } = {};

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
    return (this.known.cheers ??= hasCheers(this.text) ? this.read().cheers() : []);
  }

  exceptions(): Exception[] {
    return (this.known.exceptions ??= hasExceptions(this.text) ? this.read().exceptions() : []);
  }

  page(): Page {
    const unticks = (this.known.unticks ??= this.read().unticks());
    return { ticks: this.ticks(), unticks, cheers: this.cheers(), exceptions: this.exceptions() };
  }

  isTickedFor(memberId: string, day: Day): boolean {
    if (!(this.tickedDays & dayBit(dateInMonth(day)))) return false;
    const { soleMemberId } = this.outline();
    if (soleMemberId) return soleMemberId === memberId;
    return this.ticks().some((tick) => tick.date === day && tick.memberId === memberId);
  }

  /** Each date's first tick. */
  run(): Run {
    return (this.known.run ??= {
      ...this.outline(),
      length: countDays(this.tickedDays),
      decode: () => distinctBy(this.ticks(), (tick) => tick.date),
    });
  }

  private outline(): TickOutline {
    return (this.known.outline ??= this.read().outline());
  }

  private read(): PageReader {
    return (this.reader ??= new PageReader(this.stepId, this.month, this.text));
  }
}
