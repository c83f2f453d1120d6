import {
  type Change,
  compareText,
  type FamilyData,
  groupBy,
  isOnceStep,
  logOf,
  lostTextsOf,
} from "@family-trail/core";
import { deepStrictEqual, ok } from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { type FieldWrite, fieldWritesOf } from "./fields";

interface Made {
  change: Change;
  /** What the phone showed when the change was made. */
  seen: FamilyData;
  senderId: string;
  /** Whether its phone had the right date and time. */
  isTimely: boolean;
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

const textOf = ({ value }: FieldWrite) => (value === null ? "" : JSON.stringify(value));

/** Equal stamps go to the longer value, and then to the one that sorts later. */
const inWinningOrder = <Write extends FieldWrite & { stamp: number }>(a: Write, b: Write) =>
  a.stamp - b.stamp || textOf(a).length - textOf(b).length || compareText(textOf(a), textOf(b));

/** What people did and what the server accepted, kept apart from both to check them against. */
export class Logbook {
  private readonly made = new Map<string, Made>();
  /** In order of arrival. A restore takes nothing from it: the phones must bring it all back. */
  private readonly accepted: Accepted[] = [];
  private knownToServer = new Set<string>();
  private readonly refused = new Set<string>();
  private wasRestored = false;

  constructor(private readonly start: FamilyData) {}

  get acceptedTypes(): Change["type"][] {
    return this.accepted.map(({ change }) => change.type);
  }

  isKnownToServer(id: string): boolean {
    return this.knownToServer.has(id);
  }

  isTimely({ id, at }: Change): boolean {
    const made = this.made.get(id);
    return !!made?.isTimely && made.change.at === at;
  }

  noteMade(made: Omit<Made, "isSaved">): void {
    this.made.set(made.change.id, { ...made, isSaved: false });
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
  noteAccepted(change: Change, senderId: string, stamp: number): void {
    if (!this.made.has(change.id) || this.knownToServer.has(change.id)) return;
    this.knownToServer.add(change.id);
    this.accepted.push({ change, senderId, stamp });
  }

  /** An accepted change whose reply was lost comes again, and a restored server may refuse it. */
  noteRefused(id: string): void {
    this.refused.add(id);
  }

  /** Gives the function to call when that backup is restored. */
  noteBackup(): () => void {
    const known = [...this.knownToServer];
    return () => {
      this.knownToServer = new Set(known);
      this.wasRestored = true;
    };
  }

  /** Throws unless the server holds exactly what the accepted changes come to. */
  audit(server: FamilyData, parkedIds: Set<string>): void {
    const acceptedIds = new Set(this.accepted.map(({ change }) => change.id));
    for (const [id, { change, isSaved, senderId }] of this.made) {
      // Removal wipes a phone, queue and all.
      if (server.members[senderId]?.removedAt !== null) continue;
      const isAccountedFor = !isSaved || acceptedIds.has(id) || parkedIds.has(id);
      ok(isAccountedFor, `A saved ${change.type} was neither accepted nor parked.`);
    }
    this.auditHistory(server, parkedIds);
    this.auditFields(server);
    this.auditTexts(server);
  }

  private auditHistory(server: FamilyData, parkedIds: Set<string>): void {
    const [first, found] = [historyOf(this.start), historyOf(server)];
    const [ticks, cheers] = [new Set(first.ticks), new Set(first.cheers)];
    const unticks = new Set<string>();
    const tickIds = new Map<string, string>();
    for (const { change, senderId } of this.accepted) {
      if (change.type === "tick.set") {
        const key = `${change.stepId} ${change.date} ${change.tag}`;
        ok((tickIds.get(key) ?? change.id) === change.id, "Two ticks of one day share a tag.");
        tickIds.set(key, change.id);
        // Its reply was lost, then the server lost it, then refused it: the phone lists it as unsent.
        const isParked = parkedIds.has(change.id) && !this.knownToServer.has(change.id);
        // A purge keeps one tick of each completion, which the count of stones checks.
        const mayBeSpare = server.gone[change.memberId];
        if (!(isParked || mayBeSpare) || found.ticks.includes(key)) ticks.add(key);
      } else if (change.type === "tick.unset") {
        for (const { date, tag } of change.seen) unticks.add(`${change.stepId} ${date} ${tag}`);
      } else if (change.type === "cheer.send") {
        const { stepId, date, toId } = change;
        const people = `${toId} ${change.as ?? senderId}`;
        const [key, step] = [`${stepId} ${date} ${people}`, server.steps[stepId]];
        // A once step takes one cheer from each sender, whatever the date.
        const isSecond =
          step &&
          isOnceStep(step) &&
          found.cheers.some((each) => each.startsWith(stepId) && each.endsWith(people));
        if (found.cheers.includes(key) || !(isSecond || this.wasLostAndRefused(change.id)))
          cheers.add(key);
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
    const moves = this.accepted.flatMap(({ change }) =>
      change.type === "occurrence.move"
        ? [change.stepId + change.date, change.stepId + change.to]
        : [],
    );
    // A skip or a hand-over travels with a move, so its date does not say where it is kept.
    const travels = (change: Change) =>
      (change.type === "occurrence.skip" || change.type === "occurrence.hand") &&
      moves.includes(change.stepId + change.date);
    const writes = this.accepted
      .filter(({ change }) => !travels(change))
      .flatMap(({ change, senderId, stamp }) =>
        fieldWritesOf(change, senderId).map((write) => ({
          ...write,
          id: change.id,
          // Any edit beats a first value.
          stamp: change.type.endsWith(".add") ? -1 : stamp,
        })),
      )
      .filter((write) => !this.wasLostAndRefused(write.id) || isShownIn(server, write));

    for (const [field, rivals] of groupBy(writes, ({ ownerId, name }) => `${name} of ${ownerId}`)) {
      const last = rivals.reduce((best, write) => (inWinningOrder(write, best) > 0 ? write : best));
      if (server.gone[last.ownerId] || server.gone[String(last.value)]) continue;
      deepStrictEqual(last.read(server), last.value, `The last write did not win ${field}.`);

      // Texts are never repeated. A restored server stamps a resent change anew, which may reorder.
      if (this.wasRestored || !String(last.value).startsWith("Text ")) continue;
      const overwritten = rivals.some(({ id }) => this.hadSeen(id, last));
      ok(!overwritten, `An edit of ${field} lost to the very text that it replaced.`);
    }
  }

  /** Notes and reviews are in use, on offer, dismissed, or replaced by someone who had read them. */
  private auditTexts(server: FamilyData): void {
    const held = JSON.stringify([server.goals, server.reviews]);
    const givenUp = this.accepted.flatMap(({ change, senderId }) => {
      const seen = this.made.get(change.id)?.seen;
      if (change.type !== "text.dismiss" || !seen)
        return "replaces" in change ? change.replaces : [];
      return lostTextsOf(seen, senderId).flatMap(({ at, text }) =>
        at === change.writtenAt ? text : [],
      );
    });
    const texts = this.accepted.flatMap(({ change, senderId }) =>
      fieldWritesOf(change, senderId)
        .filter(({ name, value }) => ["notes", "text"].includes(name) && value)
        .map(({ ownerId, value }) => ({
          ownerId,
          text: String(value),
          id: change.id,
          senderId,
        })),
    );
    for (const { ownerId, text, id, senderId } of texts) {
      if (server.gone[ownerId] || server.gone[senderId] || this.wasLostAndRefused(id)) continue;
      ok(held.includes(text) || givenUp.includes(text), `A text vanished from ${ownerId}: ${text}`);
    }
  }

  private wasLostAndRefused(id: string): boolean {
    return this.refused.has(id) && !this.knownToServer.has(id);
  }

  private hadSeen(changeId: string, write: FieldWrite): boolean {
    const seen = this.made.get(changeId)?.seen;
    return !!seen && isShownIn(seen, write);
  }
}
