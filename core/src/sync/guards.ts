import type { Change, ChangeOf, ChangeType } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import type { Problem } from "../model/problems";
import type { Goal, Member, Step } from "../model/records";
import type { RefusalCode } from "../model/refusals";
import { type Day, FORMER_MEMBER, LAST_DAY } from "../model/values";
import type { Actor } from "../rules/permissions";

/** Leaves a handler early; `applyChange` turns it into a refusal. */
export class Refused extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly problem?: Problem,
  ) {
    super(code);
  }
}

export function refuseIf(condition: unknown, code: RefusalCode): void {
  if (condition) throw new Refused(code);
}

export function refuseWith(code: RefusalCode | null): void {
  if (code) throw new Refused(code);
}

export function refuseProblem(problem: Problem): never {
  throw new Refused("invalid", problem);
}

/** In child view, the member who is signed in is not the one who acts. */
export interface Sender extends Actor {
  signedIn: Member;
}

export type Handlers<Type extends ChangeType> = {
  [Each in Type]: (data: FamilyData, change: ChangeOf<Each>, actor: Sender) => Patch;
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

/** Who made a change, also when someone else offers it back. */
export function authorOf(data: FamilyData, change: Change, actor: Actor): string {
  const authorId = change.firstBy ?? actor.member.id;
  needKnownMember(data, change, authorId);
  return authorId;
}

/** Work on what is deleted is refused, so that its phone keeps it. Rows of earlier days are still there. */
function needUndeleted<Item extends Goal | Step>(item: Item, change: Change, date: Day): Item {
  refuseIf(!change.firstBy && item.deletedOn && item.deletedOn <= date, "deleted");
  return item;
}

export const needLiveGoal = (data: FamilyData, change: Change, id: string, date = LAST_DAY): Goal =>
  needUndeleted(need(data, data.goals, id), change, date);

export function needLiveStep(data: FamilyData, change: Change, id: string, date = LAST_DAY): Step {
  const step = needUndeleted(need(data, data.steps, id), change, date);
  needLiveGoal(data, change, step.goalId, date);
  return step;
}
