import type { Patch } from "@family-trail/core";

// A record's kind is its table in `FamilyData`. A page of history is the kind "history:YYYY-MM"
// under its step's id, so that purging an id is one delete across all kinds.
const HISTORY = "history:";

export interface WrittenRecord {
  kind: string;
  id: string;
  seq: number;
  /** JSON. */
  body: string;
}

export type ReadRecord = [kind: string, id: string, seq: number, value: unknown];

/** Each record takes a counter of its own, after `lastSeq`, so that a page can end anywhere. */
export function recordsOf({ family, history = {}, ...tables }: Patch, lastSeq: number) {
  const records: WrittenRecord[] = [];
  const add = (kind: string, id: string, value: unknown) =>
    records.push({ kind, id, seq: lastSeq + records.length + 1, body: JSON.stringify(value) });

  if (family) add("family", family.id, family);
  for (const [kind, table = {}] of Object.entries(tables)) {
    for (const [id, value] of Object.entries(table)) add(kind, id, value);
  }
  for (const [stepId, pages] of Object.entries(history)) {
    for (const [month, page] of Object.entries(pages)) add(HISTORY + month, stepId, page);
  }
  return records;
}

/** The reverse of `recordsOf`. Bodies were checked on their way in, so they are trusted here. */
export function patchOf(records: ReadRecord[]): Patch {
  const patch: Record<string, unknown> = {};
  const tables: Record<string, Record<string, unknown>> = {};
  const history: Record<string, Record<string, unknown>> = {};
  for (const [kind, id, , value] of records) {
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
