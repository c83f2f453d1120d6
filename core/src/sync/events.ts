import type { Change, ChangeType } from "../model/changes";
import type { Patch } from "../model/familyData";
import type { FamilyEventName, PushMessage } from "../model/wire";

function eventNameFor(type: ChangeType): FamilyEventName {
  if (type === "tick.set") return "completion:set";
  if (type === "tick.unset") return "completion:removed";
  if (type === "cheer.send") return "cheer:new";
  return /^(goal|step|occurrence|treat)\./.test(type) ? "goal:changed" : "family:changed";
}

/** The socket event that announces a commit. A mixed commit is a "family:changed". */
export function eventNameOf(changes: Change[]): FamilyEventName {
  const [only, ...others] = new Set(changes.map((change) => eventNameFor(change.type)));
  return only && others.length === 0 ? only : "family:changed";
}

/** The notice that an applied change earns: only a new cheer does, and not one offered back. */
export function pushOf(change: Change, patch: Patch, senderId: string): PushMessage | null {
  if (change.type !== "cheer.send" || change.firstBy || !patch.history) return null;
  const { stepId, date, toId, emoji } = change;
  return { stepId, date, toId, emoji, fromId: change.as ?? senderId };
}
