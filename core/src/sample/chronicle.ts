import type { ChangeDraft } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import type { MemberFields } from "../model/records";
import { CHEER_EMOJI, type Day, ID_LENGTH, idFromBytes, TAG_LENGTH } from "../model/values";
import { momentOf } from "../rules/days";
import { nextMemberColor } from "../rules/members";
import type { Occurrence } from "../rules/occurrences";
import { applyChange } from "../sync/applyChange";
import { nextStamp } from "../sync/clock";
import { tickDraft } from "../sync/drafts";
import { newMember } from "../sync/familyChanges";
import { newFamily } from "../sync/newFamily";
import { applyPatch } from "../sync/patches";
import { type Dice, seededDice } from "../trail/random";

export interface SampleOptions {
  today: Day;
  /** The same seed and day give the same family. */
  seed?: number;
}

/** Ticks made again after an untick, or in a launch that has not reached the server. */
const RANDOM_TAG_SHARE = 0.05;
const SHARED_TABLET_SHARE = 0.2;

/** Lives a made-up family's days through core's own changes, so its records are all valid. */
export class Chronicle {
  data: FamilyData;
  readonly organizerId: string;
  readonly random: Dice;
  private stamp = 0;

  constructor(
    name: string,
    organizerName: string,
    public day: Day,
    seed = 1,
  ) {
    this.random = seededDice(String(seed));
    this.organizerId = this.newId();
    const ids = { familyId: this.newId(), consentId: this.newId(), organizerId: this.organizerId };
    this.data = newFamily({ ...ids, name, organizerName, at: this.clock("00:00") });
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.random() * items.length)];
    if (item === undefined) throw new Error("There is nothing to pick from.");
    return item;
  }

  newId = (): string => idFromBytes(new Uint8Array(ID_LENGTH).map(() => this.random() * 252));

  /** Moves the clock on to a time of the current day, and gives a fresh stamp. */
  clock(time: string): number {
    this.stamp = nextStamp(this.stamp, momentOf(this.day, time).getTime() + this.random() * 60_000);
    return this.stamp;
  }

  /** Joining with a sign-in is the server's doing, so members are written rather than sent. */
  addMember(displayName: string, ageBand: MemberFields["ageBand"]): string {
    const fields = { displayName, ageBand, color: nextMemberColor(this.data) };
    const member = newMember(this.newId(), fields, ++this.stamp);
    const members = { [member.id]: { ...member, hasSignIn: ageBand !== "Kid" } };
    this.data = applyPatch(this.data, { members });
    return member.id;
  }

  make(draft: ChangeDraft, byId = this.organizerId): void {
    this.data = applyPatch(this.data, this.patchOf(draft, byId));
  }

  /** Ticks rows of different steps, each at its step's time. */
  tick(rows: Occurrence[]): void {
    this.changeEach(rows, (row) => {
      this.clock(this.data.steps[row.stepId]?.timeOfDay ?? "00:00");
      const draft = { ...tickDraft(row, this.day), tag: this.tagFor(row.ownerId) };
      return this.patchOf(draft, row.ownerId);
    });
  }

  /** The usual tag of the member's phone or of a shared tablet, or else a random one. */
  tagFor(memberId: string): string {
    const roll = this.random();
    const phone = roll < SHARED_TABLET_SHARE ? this.data.family.id : memberId;
    return (roll < 1 - RANDOM_TAG_SHARE ? phone : this.newId()).slice(0, TAG_LENGTH);
  }

  cheerFor(toId: string) {
    const fromId = this.pick(Object.keys(this.data.members).filter((id) => id !== toId));
    return { toId, fromId, emoji: this.pick(CHEER_EMOJI) };
  }

  /** Somebody else cheers rows of different steps that were just ticked. */
  cheer(...rows: Occurrence[]): void {
    this.changeEach(rows, ({ stepId, date, ownerId: toId }) => {
      const { fromId, emoji } = this.cheerFor(toId);
      return this.patchOf(
        { type: "cheer.send", stepId, date: date ?? this.day, toId, emoji },
        fromId,
      );
    });
  }

  /** As one patch, since applying each would copy the table of histories each time. */
  private changeEach(rows: Occurrence[], patchFor: (row: Occurrence) => Patch): void {
    const history: FamilyData["history"] = {};
    for (const row of rows) Object.assign(history, patchFor(row).history);
    this.data = applyPatch(this.data, { history });
  }

  private patchOf(draft: ChangeDraft, byId: string): Patch {
    const envelope = { id: this.newId(), at: ++this.stamp, day: this.day };
    const outcome = this.data.members[byId]?.hasSignIn
      ? applyChange(this.data, { ...draft, ...envelope }, byId)
      : applyChange(this.data, { ...draft, ...envelope, as: byId }, this.organizerId);
    if (!outcome.ok) throw new Error(`${draft.type} was refused: ${outcome.refusal.code}`);
    return outcome.patch;
  }
}
