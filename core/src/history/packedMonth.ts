/**
 * All that happened to one step in one month, as one short string:
 *
 *   header | people | ticks | unticks | cheers | exceptions
 *
 * Rows are joined by ";" and their cells by ",". Numbers are base 36, and a person is an index into
 * `people`. The header holds a bit mask of the ticked days, the format's version, the number of
 * completions and a letter for each rare part that is there, so counting needs no decoding and
 * years of history cost a launch little more than reading the strings.
 *
 * There is room to grow: a reader passes over cells at the end of a row, and sections at the end.
 */
import { compareText, distinctBy, mapValues } from "../collections";
import { type Day, FORMER_MEMBER, ID_LENGTH } from "../model/values";
import { FORMAT } from "../model/format";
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

/** Ticks of one member and date are one completion. Nameless ones were several people's. */
export const completionKey = ({ memberId, date, tag }: Tick): string =>
  (memberId === FORMER_MEMBER ? tag : memberId) + date;

/** Remembers a removed tick, so that it stays removed if it is sent again. */
export interface Untick {
  date: Day;
  tag: string;
  /** Whom the tick was for, if it was ever seen. */
  memberId?: string;
}

export const isSameTick = (a: Untick, b: Untick): boolean => a.date === b.date && a.tag === b.tag;

export interface Cheer {
  stepId: string;
  date: Day;
  toId: string;
  fromId: string;
  emoji: string;
  createdAt: number;
}

/** "Not today", "Hand over" and "Move" for one occurrence, each with the stamp of its last write. */
export interface Exception {
  /** Where the occurrence was planned. */
  date: Day;
  skipped: boolean;
  skippedAt: number;
  handedTo: string | null;
  handedAt: number;
  movedTo: Day | null;
  /** Whose it was when it moved. */
  movedFor: string | null;
  movedAt: number;
}

export interface MonthHistory {
  /** In the order they were made. */
  ticks: Tick[];
  unticks: Untick[];
  cheers: Cheer[];
  exceptions: Exception[];
}

const RADIX = 36;
/** With one digit more, a stamp could lie beyond the last moment that a `Date` holds. */
const STAMP_DIGITS = 10;
const writeNumber = (value: number) => value.toString(RADIX);
const readNumber = (cell = "") => parseInt(cell, RADIX);
const writeRows = (rows: string[][]) => rows.map((cells) => cells.join(",")).join(";");

function readRows<Row>(section: string | undefined, read: (cells: string[]) => Row): Row[] {
  return section ? section.split(";").map((row) => read(row.split(","))) : [];
}

const SECTION = { people: 1, ticks: 2, unticks: 3, cheers: 4, exceptions: 5 };

const PART_LETTERS = { cheers: "c", exceptions: "e", moves: "m" };

/** The bit mask of the days that have a tick. `parseInt` stops at the first ",". */
export const tickedDaysOf = (packed: string | undefined): number =>
  packed ? readNumber(packed) : 0;

/** Where the cell that lies so many commas on starts. Rules read thousands, and splitting is slow. */
function cellAfter(text: string, commas: number, from = 0): number {
  let at = from;
  for (let passed = 0; passed < commas; passed++) at = text.indexOf(",", at) + 1;
  return at;
}

/** No number is longer than a stamp. */
const numberAt = (text: string, at: number) => readNumber(text.slice(at, at + STAMP_DIGITS));

export const completionsIn = (packed: string): number =>
  numberAt(packed, cellAfter(packed, 2)) || 0;

const HAS_PART = mapValues(PART_LETTERS, (letter) => new RegExp(`^\\w*,\\w*,\\w*,\\w*${letter}`));

export const hasPart = (packed: string, part: keyof typeof PART_LETTERS): boolean =>
  !!HAS_PART[part]?.test(packed);

export const mentions = (packed: string, memberId: string): boolean => packed.includes(memberId);

const [COUNT, DATE, TAG, CELL] = ["[0-9a-z]{1,3}", "[1-9a-v]", "[0-9a-z]{5}", "[^,;|]*"];
const STAMP = `[0-9a-z]{1,${STAMP_DIGITS}}`;
const MAYBE_DAY = "(?:20\\d\\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01]))?";
const MORE_CELLS = "(?:,[^;|]*)?";
const rowsOf = (row: string) => `(?:${row}(?:;${row})*)?`;
const READABLE = new RegExp(
  [
    `^[0-9a-z]{1,6},${FORMAT},${COUNT},[a-z]*${MORE_CELLS}`,
    "[0-9a-z,]*",
    rowsOf(`${DATE},${TAG},${COUNT},${COUNT},${STAMP}(?:,${MAYBE_DAY}${MORE_CELLS})?`),
    rowsOf(`${DATE},${TAG}${MORE_CELLS}`),
    rowsOf(`${DATE},${COUNT},${COUNT},${CELL},${STAMP}${MORE_CELLS}`),
    `${rowsOf(`${DATE},1?,${STAMP},${CELL},${STAMP},${MAYBE_DAY},${CELL},${STAMP}${MORE_CELLS}`)}(?:$|\\|)`,
  ].join("\\|"),
);

/** False for a garbled string, and for one of another version. */
export const isReadableMonth = (packed: unknown): packed is string =>
  typeof packed === "string" && READABLE.test(packed);

const writeDate = (row: { date: Day }) => writeNumber(dateInMonth(row.date));

/** The rows of ticks and of unticks both start with their date and tag. */
export const mayHaveHad = (packed: string, tick: Untick): boolean =>
  packed.includes(`${writeDate(tick)},${tick.tag}`);

/** Writes a member as their place among the people, whom they join if they are new. */
const personAmong = (people: string[]) => (id: string) =>
  writeNumber(people.includes(id) ? people.indexOf(id) : people.push(id) - 1);

const tickCells = (tick: Tick, person: (id: string) => string) => [
  writeDate(tick),
  tick.tag,
  person(tick.memberId),
  person(tick.byMemberId),
  writeNumber(tick.completedAt),
  ...(tick.tickedOn === tick.date ? [] : [tick.tickedOn]),
];

/** Adds a row after a month's other ticks, without reading them. Its day must have none yet. */
export function appendTick(packed: string, tick: Tick): string {
  const [headerText = "", peopleText = "", rows, ...otherSections] = packed.split("|");
  const people = peopleText.split(",");
  const row = tickCells(tick, personAmong(people)).join(",");
  const header = headerText.split(",");
  header[0] = writeNumber(tickedDaysOf(packed) | dayBit(dateInMonth(tick.date)));
  header[2] = writeNumber(completionsIn(packed) + 1);
  return [header.join(","), people.join(","), `${rows};${row}`, ...otherSections].join("|");
}

export function packMonth({ ticks, unticks, cheers, exceptions }: MonthHistory): string {
  const people: string[] = [];
  const person = personAmong(people);
  const sections = [
    ticks.map((tick) => tickCells(tick, person)),
    unticks.map((untick) => [
      writeDate(untick),
      untick.tag,
      ...(untick.memberId ? [person(untick.memberId)] : []),
    ]),
    cheers.map((cheer) => [
      writeDate(cheer),
      person(cheer.toId),
      person(cheer.fromId),
      cheer.emoji,
      writeNumber(cheer.createdAt),
    ]),
    exceptions.map((exception) => [
      writeDate(exception),
      exception.skipped ? "1" : "",
      writeNumber(exception.skippedAt),
      exception.handedTo ? person(exception.handedTo) : "",
      writeNumber(exception.handedAt),
      exception.movedTo ?? "",
      exception.movedFor ? person(exception.movedFor) : "",
      writeNumber(exception.movedAt),
    ]),
  ];
  const tickedDays = ticks.reduce((mask, tick) => mask | dayBit(dateInMonth(tick.date)), 0);
  const header = [
    writeNumber(tickedDays),
    FORMAT,
    writeNumber(distinctBy(ticks, completionKey).length),
    (cheers.length ? PART_LETTERS.cheers : "") +
      (exceptions.length ? PART_LETTERS.exceptions : "") +
      (exceptions.some(({ movedTo }) => movedTo) ? PART_LETTERS.moves : ""),
  ];
  return [header.join(","), people.join(","), ...sections.map(writeRows)].join("|");
}

/** What a month's first and last tick rows say of all its ticks. */
export interface TickOutline {
  firstAt: number;
  lastAt: number;
  /** Whom every tick was made for, or null if they differ. */
  soleMemberId: string | null;
}

/** The first tick's member is always person 0. */
const TICK_FOR_ANOTHER = /;\w+,\w+,[^0]/;

/** Of a month that has ticks. */
export function outlineOf(packed: string): TickOutline {
  const peopleAt = packed.indexOf("|") + 1;
  const ticksAt = packed.indexOf("|", peopleAt) + 1;
  const rows = packed.slice(ticksAt, packed.indexOf("|", ticksAt));
  const isShared = packed[peopleAt + ID_LENGTH] === "," && TICK_FOR_ANOTHER.test(rows);
  return {
    firstAt: numberAt(rows, cellAfter(rows, 4)),
    lastAt: numberAt(rows, cellAfter(rows, 4, rows.lastIndexOf(";") + 1)),
    soleMemberId: isShared ? null : packed.slice(peopleAt, peopleAt + ID_LENGTH),
  };
}

/** Decodes the parts of one month, each on its own. Cells are read by index, which Hermes does fastest. */
export class MonthReader {
  private readonly sections: string[];
  private readonly people: string[];

  constructor(
    private readonly stepId: string,
    private readonly month: string,
    packed: string,
  ) {
    this.sections = packed.split("|");
    this.people = this.sections[SECTION.people]?.split(",") ?? [];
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
        tickedOn: cells[5] || date,
      };
    });
  }

  unticks(): Untick[] {
    return readRows(this.sections[SECTION.unticks], (cells) => ({
      date: this.day(cells[0]),
      tag: cells[1] ?? "",
      ...(cells[2] && { memberId: this.person(cells[2]) }),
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
      movedTo: cells[5] || null,
      movedFor: cells[6] ? this.person(cells[6]) : null,
      movedAt: readNumber(cells[7]) || 0,
    }));
  }

  private person(cell?: string): string {
    return this.people[readNumber(cell)] ?? "";
  }

  private day(cell?: string): Day {
    return dayInMonth(this.month, readNumber(cell));
  }
}
