import { setImmediate } from "node:timers/promises";
import { applyPatch, emptyFamilyData, type FamilyData } from "@family-trail/core";
import { LRUCache } from "lru-cache";
import { growthOf, writeCursor, type Commit, type Position } from "./commits";
import { missingFamily, readSince } from "./pull";
import type { FamilyStore } from "./store";

/** A family as of one commit. */
export interface Snapshot {
  data: FamilyData;
  head: Position;
  latestStamp: number;
  /** The size of its records. */
  bytes: number;
}

/** Records take about this many bytes of heap for each byte of their JSON. */
const HEAP_PER_BYTE = 3;

/**
 * The families that were used lately, so that a tick need not read its family first. A snapshot
 * may be out of date: the store saves no commit made on such a one, and pulls never come from here.
 */
export class FamilyCache {
  private readonly snapshots: LRUCache<string, Snapshot>;
  private readonly turns = new Map<string, Promise<unknown>>();

  constructor(megabytes: number) {
    this.snapshots = new LRUCache({
      maxSize: megabytes * 1024 * 1024,
      sizeCalculation: ({ bytes }) => bytes * HEAP_PER_BYTE,
    });
  }

  get(familyId: string): Snapshot | undefined {
    return this.snapshots.get(familyId);
  }

  /** Reads what the snapshot lacks, as a phone would. */
  async catchUp(store: FamilyStore, familyId: string): Promise<Snapshot> {
    let snapshot = this.get(familyId);
    let since = snapshot ? writeCursor(snapshot.head) : "";
    for (;;) {
      const { patch, head, latestStamp, ...read } = await readSince(store, { familyId }, since);
      const known = read.behind ? undefined : snapshot;
      const data = known?.data ?? (patch.family && emptyFamilyData(patch.family));
      if (!data) throw missingFamily();
      const bytes = (known?.bytes ?? 0) + growthOf(known?.data ?? {}, patch);
      snapshot = { data: applyPatch(data, patch), head, latestStamp, bytes };
      since = read.cursor;
      if (!read.more) break;
      // The embedded database answers without giving other requests a turn.
      await setImmediate();
    }
    this.snapshots.set(familyId, snapshot);
    return snapshot;
  }

  /** Notes what a saved commit made of its family. */
  advance(commit: Commit, { data, bytes }: Pick<Snapshot, "data" | "bytes">): void {
    const { familyId, to: head, latestStamp } = commit;
    this.snapshots.set(familyId, { data, head, latestStamp, bytes });
  }

  forget(familyId: string): void {
    this.snapshots.delete(familyId);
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
