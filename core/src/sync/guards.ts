import type { Change, ChangeOf, ChangeType } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import type { RefusalCode } from "../model/refusals";
import { FORMER_MEMBER } from "../model/values";
import type { Actor } from "../rules/permissions";

/** Leaves a handler early; `applyChange` turns it into a refusal. */
export class Refused extends Error {
  constructor(readonly code: RefusalCode) {
    super(code);
  }
}

export function refuseIf(condition: unknown, code: RefusalCode): void {
  if (condition) throw new Refused(code);
}

export function refuseWith(code: RefusalCode | null): void {
  if (code) throw new Refused(code);
}

export type Handlers<Type extends ChangeType> = {
  [Each in Type]: (data: FamilyData, change: ChangeOf<Each>, actor: Actor) => Patch;
};

/** Ids are looked up in the sender's own family, so another family's id is simply unknown. */
export function need<Item>(data: FamilyData, table: Record<string, Item>, id: string): Item {
  const item = table[id];
  if (!item) throw new Refused(data.gone[id] ? "purged" : "unknownRecord");
  return item;
}

/** History may name removed members, and what is offered back may name purged ones. */
export function needKnownMember(data: FamilyData, change: Change, id: string): void {
  if (!(change.firstBy && id === FORMER_MEMBER)) need(data, data.members, id);
}

export function needPresentMember(data: FamilyData, change: Change, id: string): void {
  needKnownMember(data, change, id);
  refuseIf(!change.firstBy && data.members[id]?.removedAt !== null, "memberRemoved");
}

/** One id names one record in the whole family, since a purge removes it from every table. */
export function needUnusedId(data: FamilyData, id: string): void {
  refuseIf(data.gone[id], "purged");
  const used = data.members[id] ?? data.goals[id] ?? data.steps[id] ?? data.rests[id];
  refuseIf(used || id === FORMER_MEMBER, "invalid");
}

export const sizeOf = (table: object): number => Object.keys(table).length;
