import type { Patch } from "../model/familyData";
import type { Member } from "../model/records";

export function linkPatch(member: Member, at: number): Patch {
  const stamps = { ...member.stamps, linked: Math.max(at, (member.stamps.unlinked ?? 0) + 1) };
  return { members: { [member.id]: { ...member, stamps, hasSignIn: true } } };
}

/** Ends the sign-in that a member had at some moment. One that was linked later stays. */
export function unlinkPatch(member: Member, at: number): Patch {
  const { linked = 0, unlinked = 0 } = member.stamps;
  const stamps = { ...member.stamps, unlinked: Math.max(at, unlinked) };
  const hasSignIn = member.hasSignIn && linked > at;
  return { members: { [member.id]: { ...member, stamps, hasSignIn } } };
}

/** Ends the present sign-in, even if the clock has been put back since it was linked. */
export const unlinkNowPatch = (member: Member, now: number): Patch =>
  unlinkPatch(member, Math.max(now, member.stamps.linked ?? 0));
