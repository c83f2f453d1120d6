import { applyPatch, emptyFamilyData, type FamilyData, type Patch } from "@family-trail/core";
import { LRUCache } from "lru-cache";
import { advance, writeCursor, type Position } from "./cursor";
import type { Ledger, Write } from "./ledger";
import { missingFamily, PAGE_BYTES, readPage } from "./pages";
import { recordsOf } from "./records";

/** A family as of one commit. */
export interface Snapshot {
  data: FamilyData;
  head: Position;
  /** The length of the JSON that went into it, which errs on the high side. */
  weight: number;
}

/** Records take about this many bytes of heap for each character of their JSON. */
const HEAP_PER_CHARACTER = 3;

/** The write that takes a family from `head` through a patch. */
export function writeOf(familyId: string, head: Position, patch: Patch): Write {
  const records = recordsOf(patch, head.seq);
  return {
    familyId,
    from: head,
    to: advance(head, records.length),
    records,
    goneIds: Object.keys(patch.gone ?? {}),
    triedIds: [],
    acceptedIds: [],
    pushes: [],
  };
}

/**
 * The families that were written to lately. A snapshot is only ever a guess at the head: the
 * ledger refuses a write that was worked out on a wrong one, and reads never come from here.
 */
export class Snapshots {
  private readonly cache: LRUCache<string, Snapshot>;
  private readonly turns = new Map<string, Promise<unknown>>();

  constructor(megabytes: number) {
    this.cache = new LRUCache({
      maxSize: megabytes * 1024 * 1024,
      sizeCalculation: ({ weight }) => weight * HEAP_PER_CHARACTER,
    });
  }

  guess(familyId: string): Snapshot | undefined {
    return this.cache.get(familyId);
  }

  /** Follows the ledger to its head, as a phone would. */
  async catchUp(ledger: Ledger, familyId: string): Promise<Snapshot> {
    const known = this.guess(familyId);
    let { data, weight = 0 }: Partial<Snapshot> = known ?? {};
    let since = known ? writeCursor(known.head) : "";
    for (;;) {
      const page = await readPage(ledger, { familyId, pageBytes: PAGE_BYTES }, since);
      if (page.behind) [data, weight] = [undefined, 0];
      data ??= page.patch.family && emptyFamilyData(page.patch.family);
      if (!data) throw missingFamily();
      data = applyPatch(data, page.patch);
      weight += JSON.stringify(page.patch).length;
      since = page.cursor;
      if (page.more) continue;

      const snapshot = { data, head: page.head, weight };
      this.cache.set(familyId, snapshot);
      return snapshot;
    }
  }

  /** Notes that `write` took `before` to `data`. */
  moveOn(before: Snapshot, write: Write, data: FamilyData): void {
    const weight = write.records.reduce((sum, { body }) => sum + body.length, before.weight);
    this.cache.set(write.familyId, { data, head: write.to, weight });
  }

  forget(familyId: string): void {
    this.cache.delete(familyId);
  }

  /** Lets this process's writes to one family take turns, so that they never race each other. */
  async inTurn<Result>(familyId: string, work: () => Promise<Result>): Promise<Result> {
    const turn = this.turns.get(familyId)?.then(work, work) ?? work();
    this.turns.set(familyId, turn);
    try {
      return await turn;
    } finally {
      if (this.turns.get(familyId) === turn) this.turns.delete(familyId);
    }
  }
}
