import { type Change, type FamilyData, groupBy, logOf, TAG_LENGTH } from "@family-trail/core";
import { deepStrictEqual, ok } from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { type FieldWrite, fieldWritesOf } from "./fields";

interface Made {
  change: Change;
  /** What the phone showed when the change was made. */
  seen: FamilyData;
  senderId: string;
  isSaved: boolean;
}

interface Accepted {
  change: Change;
  senderId: string;
  stamp: number;
}

const historyOf = (data: FamilyData) => {
  const logs = Object.keys(data.history).map((stepId) => logOf(data, stepId));
  return {
    ticks: logs.flatMap((log) => log.ticks()).map((t) => `${t.stepId} ${t.date} ${t.tag}`),
    cheers: logs
      .flatMap((log) => log.cheers())
      .map((c) => `${c.stepId} ${c.date} ${c.toId} ${c.fromId}`),
  };
};

const isShownIn = (data: FamilyData, { read, value }: FieldWrite) =>
  isDeepStrictEqual(read(data), value);

/** What people did and what the server accepted, kept apart from both to check them against. */
export class Logbook {
  private readonly made = new Map<string, Made>();
  /** In order of arrival. A restore takes nothing from it: the phones must bring it all back. */
  private readonly accepted: Accepted[] = [];
  private knownToServer = new Set<string>();
  private readonly refused = new Set<string>();
  private latestStamp = 0;
  private wasRestored = false;

  constructor(private readonly start: FamilyData) {}

  get acceptedCount(): number {
    return this.accepted.length;
  }

  isKnownToServer(id: string): boolean {
    return this.knownToServer.has(id);
  }

  noteMade(change: Change, senderId: string, seen: FamilyData): void {
    this.made.set(change.id, { change, senderId, seen, isSaved: false });
  }

  noteSaved(id: string): void {
    const made = this.made.get(id);
    if (made) made.isSaved = true;
  }

  noteDiscarded(id: string): void {
    const made = this.made.get(id);
    if (made) made.isSaved = false;
  }

  /** A repeat means nothing, and what is offered back may only restore what is noted here. */
  noteAccepted(change: Change, senderId: string, serverTime: number): void {
    if (this.knownToServer.has(change.id)) return;
    const stamp = Math.min(change.at, Math.max(serverTime, this.latestStamp + 1));
    this.latestStamp = Math.max(this.latestStamp, stamp);
    if (!this.made.has(change.id)) return;
    this.knownToServer.add(change.id);
    this.accepted.push({ change, senderId, stamp });
  }

  /** An accepted change whose reply was lost comes again, and a restored server may refuse it. */
  noteRefused(id: string): void {
    this.refused.add(id);
  }

  /** Gives the function to call when that backup is restored. */
  noteBackup(): () => void {
    const [known, latestStamp] = [[...this.knownToServer], this.latestStamp];
    return () => {
      this.latestStamp = latestStamp;
      this.knownToServer = new Set(known);
      this.wasRestored = true;
    };
  }

  /** Throws unless the server holds exactly what the accepted changes come to. */
  audit(server: FamilyData, parkedIds: Set<string>): void {
    const acceptedIds = new Set(this.accepted.map(({ change }) => change.id));
    for (const [id, { change, isSaved }] of this.made) {
      const isAccountedFor = !isSaved || acceptedIds.has(id) || parkedIds.has(id);
      ok(isAccountedFor, `A saved ${change.type} was neither accepted nor parked.`);
    }
    this.auditHistory(server, parkedIds);
    this.auditFields(server);
  }

  private auditHistory(server: FamilyData, parkedIds: Set<string>): void {
    const [first, found] = [historyOf(this.start), historyOf(server)];
    const [ticks, cheers] = [new Set(first.ticks), new Set(first.cheers)];
    const unticks = new Set<string>();
    for (const { change, senderId } of this.accepted) {
      if (change.type === "tick.set") {
        const key = `${change.stepId} ${change.date} ${change.id.slice(0, TAG_LENGTH)}`;
        // Its reply was lost, then the server lost it, then refused it: the phone lists it as unsent.
        const isParked = parkedIds.has(change.id) && !this.knownToServer.has(change.id);
        if (!isParked || found.ticks.includes(key)) ticks.add(key);
      } else if (change.type === "tick.unset") {
        for (const { date, tag } of change.seen) unticks.add(`${change.stepId} ${date} ${tag}`);
      } else if (change.type === "cheer.send") {
        cheers.add(`${change.stepId} ${change.date} ${change.toId} ${change.as ?? senderId}`);
      } else if (change.type === "member.purge") {
        ok(server.gone[change.memberId] && !server.members[change.memberId], "A purge was lost.");
      }
    }
    const compare = (kind: string, held: string[], owed: string[]) => {
      const due = owed.filter((key) => !key.split(" ").some((id) => server.gone[id]));
      const lost = due.filter((key) => !held.includes(key));
      const stray = held.filter((key, index) => !due.includes(key) || held.indexOf(key) < index);
      ok(lost.length + stray.length === 0, `${kind} lost: [${lost}]; not due: [${stray}]`);
    };
    compare(
      "Ticks",
      found.ticks,
      [...ticks].filter((key) => !unticks.has(key)),
    );
    compare("Cheers", found.cheers, [...cheers]);
  }

  private auditFields(server: FamilyData): void {
    const writes = this.accepted.flatMap(({ change, senderId, stamp }) =>
      fieldWritesOf(change, senderId).map((write) => ({ ...write, stamp, id: change.id })),
    );
    const fields = groupBy(writes, ({ ownerId, name }) => `${name} of ${ownerId}`);
    for (const [field, rivals] of fields) {
      const last = rivals.reduce((best, write) => (write.stamp >= best.stamp ? write : best));
      const neverReturned =
        this.refused.has(last.id) &&
        !this.knownToServer.has(last.id) &&
        last.read(server) === undefined;
      if (server.gone[last.ownerId] || neverReturned) continue;
      // Only arrival orders equal stamps of phones that never saw each other, and a restore forgets it.
      const tied = rivals.filter(
        (write) => this.wasRestored && write.stamp === last.stamp && !this.hadSeen(last.id, write),
      );
      const winner = tied.find((write) => isShownIn(server, write)) ?? last;
      deepStrictEqual(winner.read(server), winner.value, `The last write did not win ${field}.`);

      // Texts are never repeated. A restored server stamps a resent change anew, which may reorder.
      if (this.wasRestored || !String(last.value).startsWith("Text ")) continue;
      const overwritten = rivals.some(({ id }) => this.hadSeen(id, last));
      ok(!overwritten, `An edit of ${field} lost to the very text that it replaced.`);
    }
  }

  private hadSeen(changeId: string, write: FieldWrite): boolean {
    const seen = this.made.get(changeId)?.seen;
    return !!seen && isShownIn(seen, write);
  }
}
