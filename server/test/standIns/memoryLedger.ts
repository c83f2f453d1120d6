import type { PushMessage } from "@family-trail/core";
import { ORIGIN, type Position } from "../../src/services/sync/cursor";
import type {
  Admission,
  Ledger,
  PageQuery,
  PageResult,
  Seat,
  Visit,
  Write,
  WriteResult,
} from "../../src/services/sync/ledger";
import type { ReadRecord, WrittenRecord } from "../../src/services/sync/records";

interface StoredFamily {
  head: Position;
  marks: Map<number, string>;
  /** By kind and id, oldest write first. */
  records: Map<string, WrittenRecord>;
  appliedIds: Set<string>;
  pushes: { seq: number; message: PushMessage }[];
}

/** All that the stand-in database holds. `structuredClone` of it is a backup. */
export interface MemoryTables {
  families: Map<string, StoredFamily>;
  /** By session id. A session that ended keeps the reason that it is owed. */
  sessions: Map<string, Seat | { farewell: string }>;
}

export const emptyStoredFamily = (): StoredFamily => ({
  head: ORIGIN,
  marks: new Map(),
  records: new Map(),
  appliedIds: new Set(),
  pushes: [],
});

const isKnown = (family: StoredFamily, place?: Position) =>
  !place || family.marks.get(place.seq) === place.mark;

function storeRecords(family: StoredFamily, { to, records, pushes, goneIds }: Write): void {
  family.head = to;
  family.marks.set(to.seq, to.mark);
  for (const record of records) {
    family.records.delete(`${record.kind} ${record.id}`);
    family.records.set(`${record.kind} ${record.id}`, record);
  }
  family.pushes.push(...pushes.map((message) => ({ seq: to.seq, message })));
  if (goneIds.length === 0) return;

  for (const [key, { kind, id }] of family.records) {
    if (goneIds.includes(id) && kind !== "gone" && kind !== "family") family.records.delete(key);
  }
  family.pushes = family.pushes.filter(
    ({ message: { toId, fromId, stepId } }) =>
      ![toId, fromId, stepId].some((id) => goneIds.includes(id)),
  );
}

/** The SQL ledger's behaviour on plain maps. The contract suite holds the two together. */
export class MemoryLedger implements Ledger {
  tables: MemoryTables = { families: new Map(), sessions: new Map() };
  private readonly windows = new Map<string, { hits: number; resetAt: number }>();

  /** Ends the sessions of one member, or of a whole family. */
  endSessions(familyId: string, memberId: string | undefined, farewell: string): void {
    for (const [sessionId, seat] of this.tables.sessions) {
      if ("farewell" in seat || seat.familyId !== familyId) continue;
      if (!memberId || seat.memberId === memberId)
        this.tables.sessions.set(sessionId, { farewell });
    }
  }

  async admit(visit: Visit): Promise<Admission> {
    return this.admitNow(visit);
  }

  async read({ familyId, since, after, pageBytes, recipientId }: PageQuery): Promise<PageResult> {
    const family = this.tables.families.get(familyId);
    if (!family) return { outcome: "missing" };
    if (!isKnown(family, since)) return { outcome: "behind" };

    const own = family.records.get(`family ${familyId}`);
    const page = own && after === 0 ? [own] : [];
    let bytes = 0;
    for (const record of family.records.values()) {
      if (record.seq <= after || bytes >= pageBytes) continue;
      page.push(record);
      bytes += record.body.length;
    }
    return {
      outcome: "read",
      head: family.head,
      records: page.map(({ kind, id, seq, body }): ReadRecord => [kind, id, seq, JSON.parse(body)]),
      pushes: family.pushes
        .filter(({ seq, message }) => since && seq > since.seq && message.toId === recipientId)
        .map(({ message }) => message),
    };
  }

  async commit(write: Write): Promise<WriteResult> {
    const { familyId, from, to, sender, departure } = write;
    if (sender) {
      const admission = this.admitNow(sender.visit);
      if (admission.outcome !== "admitted") return admission;
      const { seat } = admission;
      if (seat.familyId !== familyId || seat.memberId !== sender.seat.memberId) {
        return { outcome: "turnedAway" };
      }
    }
    const family = this.tables.families.get(familyId);
    if (family?.head.seq !== from.seq || family.head.mark !== from.mark)
      return { outcome: "stale" };
    if (!isKnown(family, write.since)) return { outcome: "behind" };
    const ids = write.triedIds.filter((id) => family.appliedIds.has(id));
    if (ids.length > 0) return { outcome: "repeated", ids };

    for (const id of write.acceptedIds) family.appliedIds.add(id);
    if (to.seq !== from.seq) storeRecords(family, write);
    for (const memberId of departure ? [...departure.removedIds, ...departure.purgedIds] : []) {
      this.endSessions(familyId, memberId, "member_removed");
    }
    return { outcome: "done" };
  }

  exclusively<Result>(
    _familyId: string,
    work: (ledger: Ledger) => Promise<Result>,
  ): Promise<Result> {
    return work(this);
  }

  private admitNow({ sessionId, now, perMinute }: Visit): Admission {
    const seat = this.tables.sessions.get(sessionId);
    if (!seat || "farewell" in seat) return { outcome: "turnedAway" };
    if (perMinute === undefined) return { outcome: "admitted", seat };

    const open = this.windows.get(sessionId);
    const window = open && open.resetAt > now ? open : { hits: 0, resetAt: now + 60_000 };
    this.windows.set(sessionId, window);
    return ++window.hits > perMinute
      ? { outcome: "limited", waitMs: window.resetAt - now }
      : { outcome: "admitted", seat };
  }
}
