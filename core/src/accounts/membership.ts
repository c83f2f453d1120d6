import type { FamilyData, Patch } from "../model/familyData";
import type { Member } from "../model/records";
import { isAdult } from "../rules/members";
import { hasRoomForMember } from "../sync/familyChanges";
import type { JoinCode } from "./familyWire";

/** The kind of code that would give this member a sign-in. A Kid never gets one. */
export function codeKindFor(member: Member | undefined): JoinCode["kind"] | null {
  if (!member || member.hasSignIn || member.removedAt !== null) return null;
  if (isAdult(member)) return "adult";
  return member.ageBand === "Teen" ? "teen" : null;
}

export function isUsableCode(data: FamilyData, code: JoinCode, now: number): boolean {
  const { kind, targetMemberId, usedAt, expiresAt } = code;
  if (usedAt !== null || expiresAt <= now) return false;
  return targetMemberId
    ? codeKindFor(data.members[targetMemberId]) === kind
    : hasRoomForMember(data);
}

export const mayBecomeOrganizer = (member: Member): boolean =>
  member.role === "guardian" && member.hasSignIn;

/** Whether to offer removing or erasing a member. People leave by deleting their own account. */
export const mayRemove = (actor: Member, member: Member): boolean =>
  isAdult(actor) && member.id !== actor.id && member.role !== "organizer";

export const organizerPatch = (data: FamilyData, from: Member, to: Member): Patch => ({
  family: { ...data.family, organizerId: to.id },
  members: { [from.id]: { ...from, role: "guardian" }, [to.id]: { ...to, role: "organizer" } },
});
