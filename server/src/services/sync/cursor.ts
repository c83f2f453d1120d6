import { randomUUID } from "node:crypto";

/**
 * One commit of a family. The counter alone would not do: after a restore it passes the same
 * numbers again, with other writes. The random mark tells the two histories apart.
 */
export interface Position {
  seq: number;
  mark: string;
}

/** How far a reader has come. `after` trails the head only between the pages of a long pull. */
export interface Cursor {
  head: Position;
  after: number;
}

/** The head of a family that has no records yet. No history contains it. */
export const ORIGIN: Position = { seq: 0, mark: "" };

export function advance(from: Position, recordCount: number): Position {
  if (recordCount === 0) return from;
  // The last group of a UUID is 48 random bits, from a pool that is cheaper than `randomBytes`.
  return { seq: from.seq + recordCount, mark: randomUUID().slice(-12) };
}

export function writeCursor(head: Position, after = head.seq): string {
  return `${head.seq}.${head.mark}${after < head.seq ? `.${after}` : ""}`;
}

/** Nothing for a first sync. Text that we never issued is a place that no history contains. */
export function readCursor(text: string): Cursor | undefined {
  if (!text) return undefined;
  const [, seq, mark, after] = /^(\d{1,9})\.([0-9a-f]+)(?:\.(\d{1,9}))?$/.exec(text) ?? [];
  if (!mark) return { head: ORIGIN, after: 0 };
  return { head: { seq: Number(seq), mark }, after: Number(after ?? seq) };
}
