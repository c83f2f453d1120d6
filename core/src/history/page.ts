/**
 * A page holds all that happened to one step in one month, as one short string:
 *
 *   ticked days | people | ticks | unticks | cheers | exceptions
 *
 * Rows are joined by ";" and their cells by ",". Numbers are base 36, a person is an index into
 * `people`, and the ticked days are a bit mask, so counting needs no decoding. Years of history
 * then cost a launch little more than reading the strings.
 */
import { compareText } from "../collections";
import type { Day } from "../model/values";
import { dateInMonth, dayInMonth } from "../rules/days";
import { dayBit } from "./dayMask";

export interface Tick {
  stepId: string;
  /** The date of the row that was ticked. */
  date: Day;
  tag: string;
  /** Whom it was ticked for. */
  memberId: string;
  byMemberId: string;
  completedAt: number;
  /** The ticking phone's local date. */
  tickedOn: Day;
}

export const inOrderMade = (a: Tick, b: Tick): number =>
  a.completedAt - b.completedAt || compareText(a.date, b.date) || compareText(a.tag, b.tag);

/** Remembers a removed tick, so that it stays removed if it is sent again. */
export interface Untick {
  date: Day;
  tag: string;
}

export interface Cheer {
  stepId: string;
  date: Day;
  toId: string;
  fromId: string;
  emoji: string;
  createdAt: number;
}

/** "Not today" and "Hand over" for one occurrence, each with the stamp of its last write. */
export interface Exception {
  date: Day;
  skipped: boolean;
  skippedAt: number;
  handedTo: string | null;
  handedAt: number;
}

export interface Page {
  /** In the order they were made. */
  ticks: Tick[];
  unticks: Untick[];
  cheers: Cheer[];
  exceptions: Exception[];
}

const RADIX = 36;
const writeNumber = (value: number) => value.toString(RADIX);
const readNumber = (cell = "") => parseInt(cell, RADIX);
const writeRows = (rows: string[][]) => rows.map((cells) => cells.join(",")).join(";");

function readRows<Row>(section: string | undefined, read: (cells: string[]) => Row): Row[] {
  return section ? section.split(";").map((row) => read(row.split(","))) : [];
}

const SECTION = { people: 1, ticks: 2, unticks: 3, cheers: 4, exceptions: 5 };

/** The bit mask of the days that have a tick. `parseInt` stops at the first "|". */
export const tickedDaysOf = (page: string | undefined): number => (page ? readNumber(page) : 0);

export const hasExceptions = (page: string): boolean => page !== "" && !page.endsWith("|");
export const hasCheers = (page: string): boolean =>
  page !== "" && page[page.lastIndexOf("|") - 1] !== "|";
export const mentions = (page: string, memberId: string): boolean => page.includes(memberId);

export function encodePage({ ticks, unticks, cheers, exceptions }: Page): string {
  const people: string[] = [];
  const person = (id: string) =>
    writeNumber(people.includes(id) ? people.indexOf(id) : people.push(id) - 1);
  const date = (row: { date: Day }) => writeNumber(dateInMonth(row.date));
  const sections = [
    ticks.map((tick) => [
      date(tick),
      tick.tag,
      person(tick.memberId),
      person(tick.byMemberId),
      writeNumber(tick.completedAt),
      ...(tick.tickedOn === tick.date ? [] : [tick.tickedOn]),
    ]),
    unticks.map((untick) => [date(untick), untick.tag]),
    cheers.map((cheer) => [
      date(cheer),
      person(cheer.toId),
      person(cheer.fromId),
      cheer.emoji,
      writeNumber(cheer.createdAt),
    ]),
    exceptions.map((exception) => [
      date(exception),
      exception.skipped ? "1" : "",
      writeNumber(exception.skippedAt),
      exception.handedTo ? person(exception.handedTo) : "",
      writeNumber(exception.handedAt),
    ]),
  ];
  const tickedDays = ticks.reduce((mask, tick) => mask | dayBit(dateInMonth(tick.date)), 0);
  return [writeNumber(tickedDays), people.join(","), ...sections.map(writeRows)].join("|");
}

/** What a page's first and last tick rows say of all its ticks. */
export interface TickOutline {
  firstAt: number;
  lastAt: number;
  /** Whom every tick was made for, or null if they differ. */
  soleMemberId: string | null;
}

/** The first tick's member is always person 0. */
const TICK_FOR_ANOTHER = /;\w+,\w+,[^0]/;

/** Decodes the parts of one page, each on its own. Cells are read by index, which Hermes does fastest. */
export class PageReader {
  private readonly sections: string[];
  private readonly people: string[];

  constructor(
    private readonly stepId: string,
    private readonly month: string,
    page: string,
  ) {
    this.sections = page.split("|");
    this.people = this.sections[SECTION.people]?.split(",") ?? [];
  }

  outline(): TickOutline {
    const rows = this.sections[SECTION.ticks] ?? "";
    const madeAt = (row: string) => readNumber(row.split(/[,;]/, 5)[4]);
    return {
      firstAt: madeAt(rows),
      lastAt: madeAt(rows.slice(rows.lastIndexOf(";") + 1)),
      soleMemberId: TICK_FOR_ANOTHER.test(rows) ? null : this.person("0"),
    };
  }

  ticks(): Tick[] {
    return readRows(this.sections[SECTION.ticks], (cells) => {
      const date = this.day(cells[0]);
      return {
        stepId: this.stepId,
        date,
        tag: cells[1] ?? "",
        memberId: this.person(cells[2]),
        byMemberId: this.person(cells[3]),
        completedAt: readNumber(cells[4]),
        tickedOn: cells[5] ?? date,
      };
    });
  }

  unticks(): Untick[] {
    return readRows(this.sections[SECTION.unticks], (cells) => ({
      date: this.day(cells[0]),
      tag: cells[1] ?? "",
    }));
  }

  cheers(): Cheer[] {
    return readRows(this.sections[SECTION.cheers], (cells) => ({
      stepId: this.stepId,
      date: this.day(cells[0]),
      toId: this.person(cells[1]),
      fromId: this.person(cells[2]),
      emoji: cells[3] ?? "",
      createdAt: readNumber(cells[4]),
    }));
  }

  exceptions(): Exception[] {
    return readRows(this.sections[SECTION.exceptions], (cells) => ({
      date: this.day(cells[0]),
      skipped: cells[1] === "1",
      skippedAt: readNumber(cells[2]),
      handedTo: cells[3] ? this.person(cells[3]) : null,
      handedAt: readNumber(cells[4]),
    }));
  }

  private person(cell?: string): string {
    return this.people[readNumber(cell)] ?? "";
  }

  private day(cell?: string): Day {
    return dayInMonth(this.month, readNumber(cell));
  }
}
