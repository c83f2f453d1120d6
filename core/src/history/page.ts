/**
 * A page holds all that happened to one step in one month, as one short string:
 *
 *   ticked days | people | ticks | unticks | cheers | exceptions
 *
 * Rows are joined by ";" and their cells by ",". Numbers are base 36, a person is an index into
 * `people`, and the ticked days are a bit mask, so counting needs no decoding. Years of history
 * then cost a launch little more than reading the strings.
 */
import type { Day } from "../model/values";
import { dateInMonth, dayInMonth } from "../rules/days";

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
const readRows = (section = "") => (section ? section.split(";").map((row) => row.split(",")) : []);

export const dayBit = (date: number): number => 1 << (date - 1);

/** The bit mask of the days that have a tick. `parseInt` stops at the first "|". */
export const tickedDaysOf = (page: string | undefined): number => (page ? readNumber(page) : 0);

export const hasExceptions = (page: string): boolean => !page.endsWith("|");
export const hasCheers = (page: string): boolean => page[page.lastIndexOf("|") - 1] !== "|";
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

export function decodePage(stepId: string, month: string, page = ""): Page {
  const [, peopleList = "", ticks, unticks, cheers, exceptions] = page.split("|");
  const people = peopleList.split(",");
  const person = (cell?: string) => people[readNumber(cell)] ?? "";
  const day = (cell?: string) => dayInMonth(month, readNumber(cell));
  return {
    ticks: readRows(ticks).map(([cell, tag = "", member, by, at, tickedOn]) => {
      const date = day(cell);
      return {
        stepId,
        date,
        tag,
        memberId: person(member),
        byMemberId: person(by),
        completedAt: readNumber(at),
        tickedOn: tickedOn ?? date,
      };
    }),
    unticks: readRows(unticks).map(([date, tag = ""]) => ({ date: day(date), tag })),
    cheers: readRows(cheers).map(([date, to, from, emoji = "", at]) => ({
      stepId,
      date: day(date),
      toId: person(to),
      fromId: person(from),
      emoji,
      createdAt: readNumber(at),
    })),
    exceptions: readRows(exceptions).map(([date, skipped, skippedAt, handedTo, handedAt]) => ({
      date: day(date),
      skipped: skipped === "1",
      skippedAt: readNumber(skippedAt),
      handedTo: handedTo ? person(handedTo) : null,
      handedAt: readNumber(handedAt),
    })),
  };
}
