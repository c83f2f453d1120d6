import { type Change, type ChangeOf, changeSchema, type ChangeType } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import { problemsOf } from "../model/problems";
import type { Refusal } from "../model/refusals";
import { isAdult } from "../rules/members";
import { type Actor, mayMake } from "../rules/permissions";
import { familyChanges } from "./familyChanges";
import { type Handlers, need, Refused, refuseIf } from "./guards";
import { historyChanges } from "./historyChanges";
import { planChanges } from "./planChanges";

type OrRefusal<Success> = ({ ok: true } & Success) | { ok: false; refusal: Refusal };

/** Validates a change and cleans its text. Both the phone and the server do this before applying. */
export function readChange(input: unknown): OrRefusal<{ change: Change }> {
  const parsed = changeSchema.safeParse(input);
  if (parsed.success) return { ok: true, change: parsed.data };
  return { ok: false, refusal: { code: "invalid", problem: problemsOf(parsed.error)[0] } };
}

function actorOf(data: FamilyData, change: Change, senderId: string): Actor {
  const sender = data.members[senderId];
  if (!sender || sender.removedAt !== null) throw new Refused("notAMember");
  refuseIf((change.as ?? change.firstBy) && !isAdult(sender), "adultsOnly");
  if (!change.as) return { member: sender, inChildView: false };
  const child = need(data, data.members, change.as);
  refuseIf(isAdult(child), "notAChild");
  refuseIf(change.firstBy, "adultsOnly");
  return { member: child, inChildView: true };
}

const handlers: Handlers<ChangeType> = { ...familyChanges, ...planChanges, ...historyChanges };

const handle = <Type extends ChangeType>(
  type: Type,
  data: FamilyData,
  change: ChangeOf<Type>,
  actor: Actor,
) => handlers[type](data, change, actor);

/**
 * The one function that checks and applies a change, on the phone and on the server alike.
 * It gives the records that change; an empty patch means that the change was already true.
 */
export function applyChange(
  data: FamilyData,
  change: Change,
  senderId: string,
): OrRefusal<{ patch: Patch }> {
  try {
    const actor = actorOf(data, change, senderId);
    refuseIf(!mayMake(actor, change.type), "adultsOnly");
    return { ok: true, patch: handle(change.type, data, change, actor) };
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusal: { code: error.code } };
    throw error;
  }
}
