import { unlinkPatch } from "../accounts/signInLinks";
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import type { Member, MemberFields } from "../model/records";
import { isAdult, membersOf } from "../rules/members";
import type { Actor } from "../rules/permissions";
import { type Handlers, need, needUnusedId, refuseIf } from "./guards";
import { beats, writeFields } from "./lastWrite";
import { purgePatch } from "./purge";

/** A member without a sign-in: a guardian if adult, else a child. */
export const newMember = (id: string, fields: MemberFields, createdAt: number): Member => ({
  id,
  ...fields,
  role: fields.ageBand === "Adult" ? "guardian" : "child",
  hasSignIn: false,
  createdAt,
  removedAt: null,
  stamps: {},
});

export const hasRoomForMember = (data: FamilyData): boolean =>
  membersOf(data).length < LIMITS.members;

function needRemovable(data: FamilyData, memberId: string, actor: Actor): void {
  refuseIf(memberId === data.family.organizerId, "organizerStays");
  refuseIf(memberId === actor.member.id, "cannotRemoveSelf");
}

export const familyChanges: Handlers<
  | "family.rename"
  | "member.add"
  | "member.edit"
  | "member.style"
  | "member.remove"
  | "member.unlink"
  | "member.purge"
  | "photo.set"
> = {
  "family.rename": (data, { name, at }) => ({ family: writeFields(data.family, { name }, at) }),

  "member.add": (data, { memberId, fields, at, firstBy }) => {
    if (data.members[memberId]) return {};
    needUnusedId(data, memberId);
    // Adults join with a code. One who is offered back gets their records, but no access.
    if (fields.ageBand === "Adult") refuseIf(!firstBy, "notAChild");
    else refuseIf(!data.family.consentId, "consentNeeded");
    refuseIf(!hasRoomForMember(data), "tooManyMembers");
    return { members: { [memberId]: newMember(memberId, fields, at) } };
  },

  "member.edit": (data, { memberId, fields, at }) => {
    const member = need(data, data.members, memberId);
    refuseIf(fields.ageBand && (fields.ageBand === "Adult") !== isAdult(member), "ageBandFixed");
    const edited = writeFields(member, fields, at);
    refuseIf(edited.ageBand === "Kid" && member.hasSignIn, "teenHasSignIn");
    return { members: { [memberId]: edited } };
  },

  "member.style": (data, { memberId, fields, at }, actor) => {
    refuseIf(!isAdult(actor.member) && memberId !== actor.member.id, "adultsOnly");
    return { members: { [memberId]: writeFields(need(data, data.members, memberId), fields, at) } };
  },

  "member.remove": (data, { memberId, at }, actor) => {
    const member = need(data, data.members, memberId);
    needRemovable(data, memberId, actor);
    if (member.removedAt !== null) return {};
    return { members: { [memberId]: { ...member, hasSignIn: false, removedAt: at } } };
  },

  // An adult's phone tells a restored server that a teen's sign-in had ended.
  "member.unlink": (data, { memberId, at }) => {
    const member = need(data, data.members, memberId);
    refuseIf(isAdult(member), "notAChild");
    return unlinkPatch(member, at);
  },

  "member.purge": (data, { memberId, firstBy }, actor) => {
    if (data.gone[memberId]) return {};
    // A restored server may never have known them; the tombstone stops others offering them back.
    if (firstBy && !data.members[memberId]) needUnusedId(data, memberId);
    else need(data, data.members, memberId);
    needRemovable(data, memberId, actor);
    return purgePatch(data, memberId);
  },

  "photo.set": (data, { memberId, jpeg, at }) => {
    need(data, data.members, memberId);
    const held = data.photos[memberId];
    if (held && !beats({ at, value: jpeg }, { at: held.at, value: held.jpeg })) return {};
    return { photos: { [memberId]: { jpeg, at } } };
  },
};
