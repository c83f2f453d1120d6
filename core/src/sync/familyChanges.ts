import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import { type Member, type MemberFields, weekReviewId } from "../model/records";
import { mondayOf } from "../rules/days";
import { isAdult, membersOf } from "../rules/members";
import type { Actor } from "../rules/permissions";
import {
  type Handlers,
  need,
  needKnownMember,
  needPresentMember,
  needUnusedId,
  refuseIf,
  sizeOf,
} from "./guards";
import { writeFields } from "./lastWrite";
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
  | "member.remove"
  | "member.purge"
  | "photo.set"
  | "rest.set"
  | "review.write"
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

  "member.remove": (data, { memberId, at }, actor) => {
    const member = need(data, data.members, memberId);
    needRemovable(data, memberId, actor);
    if (member.removedAt !== null) return {};
    return { members: { [memberId]: { ...member, hasSignIn: false, removedAt: at } } };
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
    return at < (data.photos[memberId]?.at ?? 0) ? {} : { photos: { [memberId]: { jpeg, at } } };
  },

  "rest.set": (data, change) => {
    const { restId, fields, at } = change;
    needPresentMember(data, change, fields.memberId);
    const known = data.rests[restId];
    if (!known) {
      needUnusedId(data, restId);
      refuseIf(sizeOf(data.rests) >= LIMITS.rests, "tooManyRests");
    }
    return known && at < known.at ? {} : { rests: { [restId]: { id: restId, ...fields, at } } };
  },

  "review.write": (data, change, actor) => {
    const authorId = change.firstBy ?? actor.member.id;
    needKnownMember(data, change, authorId);
    const weekStart = mondayOf(change.weekStart);
    const id = weekReviewId(weekStart, authorId);
    if (change.at < (data.reviews[id]?.updatedAt ?? 0)) return {};
    return {
      reviews: { [id]: { id, weekStart, authorId, text: change.text, updatedAt: change.at } },
    };
  },
};
