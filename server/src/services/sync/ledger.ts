import type { PushMessage } from "@family-trail/core";
import type { Departure } from "../families/types";
import type { Position } from "./cursor";
import type { ReadRecord, WrittenRecord } from "./records";

/** The member that a session belongs to. */
export interface Seat {
  familyId: string;
  memberId: string;
}

export interface Visit {
  sessionId: string;
  now: number;
  /** When given, the request counts against this limit. */
  perMinute?: number;
}

export type Denial = { outcome: "turnedAway" } | { outcome: "limited"; waitMs: number };
export type Admission = { outcome: "admitted"; seat: Seat } | Denial;

export interface PageQuery {
  familyId: string;
  /** The head that the reader last saw. Their pushes are those after it. */
  since?: Position;
  /** Records after this counter. From 0, the family's own record comes first. */
  after: number;
  /** A page ends with the record that reaches this size. */
  pageBytes: number;
  recipientId?: string;
}

export type PageResult =
  | { outcome: "read"; head: Position; records: ReadRecord[]; pushes: PushMessage[] }
  | { outcome: "behind" }
  | { outcome: "missing" };

export interface Write {
  familyId: string;
  /** The head that the write was worked out on. */
  from: Position;
  /** The same as `from` when no record changes. */
  to: Position;
  records: WrittenRecord[];
  goneIds: string[];
  /** Absent from the server's own writes. */
  sender?: { visit: Visit; seat: Seat };
  /** The sender's cursor. */
  since?: Position;
  /** The changes that were taken to be new, and those of them that were accepted. */
  triedIds: string[];
  acceptedIds: string[];
  pushes: PushMessage[];
  departure?: Departure;
}

export type WriteResult =
  | { outcome: "done" }
  | { outcome: "stale" }
  | { outcome: "behind" }
  | { outcome: "repeated"; ids: string[] }
  | Denial;

/** What sync needs from storage. Each call is atomic, and a write is on disk when it is "done". */
export interface Ledger {
  admit(visit: Visit): Promise<Admission>;
  read(query: PageQuery): Promise<PageResult>;
  commit(write: Write): Promise<WriteResult>;
  /** Runs `work` while no other process can write to the family. */
  exclusively<Result>(familyId: string, work: (ledger: Ledger) => Promise<Result>): Promise<Result>;
}
