// The stored form of a family: a chain of commits, each of which writes some records.
import { randomUUID } from "node:crypto";
import { applyPatch, TABLES, type Patch, type PushMessage } from "@family-trail/core";

/**
 * One commit of a family. The counter alone would not do: after a restore it passes the same
 * numbers again, with other writes. The random mark tells the two histories apart.
 */
export interface Position {
  seq: number;
  mark: string;
}

/** Where a family stands before its first commit. No history contains it. */
export const ORIGIN: Position = { seq: 0, mark: "" };

/** How far a reader has come. `after` trails the head only between the answers of a long pull. */
export function writeCursor(head: Position, after = head.seq): string {
  return `${head.seq}.${head.mark}${after < head.seq ? `.${after}` : ""}`;
}

/** A first sync has no position. Text that we never issued names one that no history contains. */
export function readCursor(text: string): { since?: Position; after: number } {
  if (!text) return { after: 0 };
  const [, seq, mark, after = seq] = /^(\d{1,9})\.([0-9a-f]+)(?:\.(\d{1,9}))?$/.exec(text) ?? [];
  const since = mark && { seq: Number(seq), mark };
  const isOurs = since && writeCursor(since, Number(after)) === text;
  return isOurs ? { since, after: Number(after) } : { since: ORIGIN, after: 0 };
}

// A record's kind is its table in `FamilyData`. A month of history is the kind "history:YYYY-MM"
// under its step's id, so that purging an id is one delete across all kinds.
const HISTORY = "history:";

type FamilyRecord = [kind: string, id: string, value: unknown];
export type StoredRecord = [...FamilyRecord, seq: number];

function recordsOf({ family, history = {}, ...tables }: Patch): FamilyRecord[] {
  const records: FamilyRecord[] = family ? [["family", family.id, family]] : [];
  for (const [kind, table = {}] of Object.entries(tables)) {
    for (const [id, value] of Object.entries(table)) records.push([kind, id, value]);
  }
  for (const [stepId, months] of Object.entries(history)) {
    for (const [month, text] of Object.entries(months))
      records.push([HISTORY + month, stepId, text]);
  }
  return records;
}

/** The reverse of `recordsOf`. Values were checked on their way in, so they are trusted here. */
export function patchOf(records: StoredRecord[]): Patch {
  const patch: Record<string, unknown> = {};
  const tables: Record<string, Record<string, unknown>> = {};
  const history: Record<string, Record<string, unknown>> = {};
  for (const [kind, id, value] of records) {
    if (kind === "family") {
      patch.family = value;
    } else if (kind.startsWith(HISTORY)) {
      patch.history = history;
      (history[id] ??= {})[kind.slice(HISTORY.length)] = value;
    } else {
      patch[kind] = tables[kind] ??= {};
      tables[kind][id] = value;
    }
  }
  return patch;
}

function valueIn(data: Patch, kind: string, id: string): unknown {
  const tables: Record<string, Record<string, unknown> | undefined> = data;
  if (kind.startsWith(HISTORY)) return data.history?.[id]?.[kind.slice(HISTORY.length)];
  return kind === "family" ? data.family : tables[kind]?.[id];
}

/** One that remembers lets a record be weighed and stored from the same text. */
export type JsonOf = (value: unknown) => string;

const bytesOf = (jsonOf: JsonOf, kind: string, id: string, value: unknown): number =>
  value === undefined ? 0 : kind.length + id.length + Buffer.byteLength(jsonOf(value));

/** How many bytes a patch adds to a family's records. Less than none if it frees some. */
export function growthOf(data: Patch, patch: Patch, jsonOf: JsonOf = JSON.stringify): number {
  let growth = 0;
  for (const [kind, id, value] of recordsOf(patch)) {
    growth += bytesOf(jsonOf, kind, id, value) - bytesOf(jsonOf, kind, id, valueIn(data, kind, id));
  }
  for (const id of Object.keys(patch.gone ?? {})) {
    for (const table of TABLES) {
      const held = data[table]?.[id];
      for (const purged of held ? recordsOf({ [table]: { [id]: held } }) : []) {
        growth -= bytesOf(jsonOf, ...purged);
      }
    }
  }
  return growth;
}

export interface Commit {
  familyId: string;
  /** The commit that this one was worked out on. */
  from: Position;
  /** The same as `from` when no record changes. */
  to: Position;
  /** Each takes a counter of its own, so that an answer can end anywhere. `body` is JSON. */
  records: { kind: string; id: string; seq: number; body: string }[];
  goneIds: string[];
  changeIds: string[];
  pushes: PushMessage[];
  /** The greatest stamp that the family has accepted. */
  latestStamp: number;
  savedAt: number;
}

type CommitFacts = Omit<Commit, "to" | "records" | "goneIds">;

export function commitOf(
  patch: Patch,
  facts: CommitFacts,
  jsonOf: JsonOf = JSON.stringify,
): Commit {
  const { seq } = facts.from;
  const records = recordsOf(patch).map(([kind, id, value], index) => ({
    kind,
    id,
    seq: seq + index + 1,
    body: jsonOf(value),
  }));
  // The last group of a UUID is 48 random bits, from a pool that is cheaper than `randomBytes`.
  const next = { seq: seq + records.length, mark: randomUUID().slice(-12) };
  const to = records.length > 0 ? next : facts.from;
  return { to, records, goneIds: Object.keys(patch.gone ?? {}), ...facts };
}

/** A commit that the server makes by itself, from no change of a phone's. */
export function ownCommitOf(
  familyId: string,
  { head, latestStamp }: { head: Position; latestStamp: number },
  patch: Patch,
  now: number,
): Commit {
  const facts = { familyId, from: head, changeIds: [], pushes: [], latestStamp, savedAt: now };
  // Merging drops any record that the same patch purges.
  return commitOf(applyPatch({}, patch), facts);
}

/** A stamp further ahead than this was given by a clock that has since been put right. */
const MOST_AHEAD_MS = 10 * 60_000;

/** The server's time for one family. It runs ahead of the clock to stay level with its stamps. */
export const serverTimeOf = (now: number, latestStamp: number): number =>
  latestStamp > now && latestStamp - now < MOST_AHEAD_MS ? latestStamp : now;
