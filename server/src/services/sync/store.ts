import type { Member, PushMessage } from "@family-trail/core";
import type { Departure } from "../families/types";
import type { Commit, Position, StoredRecord } from "./commits";

export interface RecordQuery {
  familyId: string;
  /** The latest commit that the reader has seen. Their pushes are those after it. */
  since?: Position;
  /** Records after this counter. From 0, the family's own record comes first. */
  after: number;
  /** The reader, unless it is the server itself. */
  memberId?: string;
}

export interface RecordsRead {
  /** The family's latest commit. */
  head: Position;
  latestStamp: number;
  /** Oldest write first, and no more than fit in one answer. */
  records: StoredRecord[];
  pushes: PushMessage[];
  reader: Member | null;
}

/** What sync needs from storage. Each call is atomic, and what was saved is on disk. */
export interface FamilyStore {
  read(query: RecordQuery): Promise<RecordsRead | "noFamily" | "unknownPosition">;
  /** Saves nothing if the family has moved on, is locked, or has had one of the changes before. */
  save(commit: Commit): Promise<boolean>;
}

/** One transaction, during which nobody else can write to the family. */
export interface LockedStore extends FamilyStore {
  save(commit: Commit): Promise<true>;
  /** Those of the ids that the family has had before. */
  findApplied(changeIds: string[]): Promise<string[]>;
  endAccess(departure: Departure): Promise<void>;
}

export interface LockableStore<Locked = LockedStore> extends FamilyStore {
  lock<Result>(familyId: string, work: (store: Locked) => Promise<Result>): Promise<Result>;
}
