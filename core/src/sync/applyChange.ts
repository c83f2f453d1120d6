import { isEmpty } from "../collections";
import {
  type Change,
  type ChangeOf,
  changeSchema,
  type ChangeType,
  type ReceivedChange,
} from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import { problemsOf } from "../model/problems";
import type { Refusal } from "../model/refusals";
import { isAdult } from "../rules/members";
import { mayMake } from "../rules/permissions";
import { familyChanges } from "./familyChanges";
import { formerOwnersPatch } from "./formerOwners";
import { goalChanges } from "./goalChanges";
import { type Handlers, need, Refused, refuseIf, type Sender } from "./guards";
import { historyChanges } from "./historyChanges";
import { lateDaysPatch } from "./lateDays";
import { occurrenceChanges } from "./occurrenceChanges";
import { applyPatch } from "./patches";
import { pinChanges } from "./pinChanges";
import { recallChanges } from "./recallChanges";
import { restChanges } from "./restChanges";
import { stepChanges } from "./stepChanges";
import { textChanges } from "./textChanges";

type OrRefusal<Success> = ({ ok: true } & Success) | { ok: false; refusal: Refusal };

/** Validates a change and cleans its text. Both the phone and the server do this before applying. */
export function readChange(input: unknown): OrRefusal<{ change: Change }> {
  const parsed = changeSchema.safeParse(input);
  if (parsed.success) return { ok: true, change: parsed.data };
  return { ok: false, refusal: { code: "invalid", problem: problemsOf(parsed.error)[0] } };
}

function actorOf(data: FamilyData, change: Change, senderId: string): Sender {
  const sender = data.members[senderId];
  if (!sender || sender.removedAt !== null) throw new Refused("notAMember");
  refuseIf((change.as ?? change.firstBy) && !isAdult(sender), "adultsOnly");
  if (!change.as) return { member: sender, inChildView: false, signedIn: sender };
  const child = need(data, data.members, change.as);
  refuseIf(isAdult(child), "notAChild");
  refuseIf(change.firstBy, "adultsOnly");
  return { member: child, inChildView: true, signedIn: sender };
}

const handlers: Handlers<ChangeType> = {
  ...familyChanges,
  ...goalChanges,
  ...stepChanges,
  ...historyChanges,
  ...occurrenceChanges,
  ...restChanges,
  ...textChanges,
  ...pinChanges,
  ...recallChanges,
};

const handle = <Type extends ChangeType>(
  type: Type,
  data: FamilyData,
  change: ChangeOf<Type>,
  actor: Sender,
) => handlers[type](data, change, actor);

/** Adds what keeps a change fair to those who could not have known of it. */
function withFairness(data: FamilyData, change: ReceivedChange, patch: Patch): Patch {
  const onlyAdds = change.type === "tick.set" || change.type === "cheer.send";
  if (onlyAdds || change.firstBy || isEmpty(patch)) return patch;
  let [whole, after] = [patch, applyPatch(data, patch)];
  for (const patchOf of [lateDaysPatch, formerOwnersPatch]) {
    const added = patchOf(data, after, change);
    [whole, after] = [applyPatch(whole, added), applyPatch(after, added)];
  }
  return whole;
}

/**
 * The one function that checks and applies a change, on the phone and on the server alike.
 * It gives the records that change; an empty patch means that the change was already true.
 */
export function applyChange(
  data: FamilyData,
  change: ReceivedChange,
  senderId: string,
): OrRefusal<{ patch: Patch }> {
  try {
    const actor = actorOf(data, change, senderId);
    refuseIf(!mayMake(actor, change.type), "adultsOnly");
    return {
      ok: true,
      patch: withFairness(data, change, handle(change.type, data, change, actor)),
    };
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const { code, problem } = error;
    return { ok: false, refusal: { code, ...(problem && { problem }) } };
  }
}
