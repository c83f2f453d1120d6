import {
  applyChange,
  applyPatch,
  isAdult,
  newFamily,
  nextMemberColor,
  readChange,
  type ChangeDraft,
  type FamilyData,
} from "@family-trail/core";
import {
  mayBecomeOrganizer,
  organizerPatch,
  unlinkNowPatch,
  type Account,
  type FamilyStartRequest,
} from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import { HttpError } from "../../lib/errors";
import {
  adultOf,
  alreadyInFamily,
  consentNeeded,
  familyIdOf,
  namedMember,
  organizerOf,
  randomId,
} from "./access";
import { becomeOrganizer } from "./consent";
import { membersLeft } from "./departures";
import { recordEndings } from "./endings";
import { checkPhoto } from "../photos";
import { accountOf, type Caller } from "./sessions";

/** Goes through the same changes, and so the same consent gate, as a child added later. */
function withChild(data: FamilyData, child: NonNullable<FamilyStartRequest["firstChild"]>) {
  const { jpeg, ...fields } = child;
  const { organizerId, createdAt: at } = data.family;
  const memberId = randomId();
  const drafts: ChangeDraft[] = [
    { type: "member.add", memberId, fields: { ...fields, color: nextMemberColor(data) } },
  ];
  if (jpeg) drafts.push({ type: "photo.set", memberId, jpeg });
  return drafts.reduce((before, draft) => {
    const change = { ...draft, id: randomId(), at, day: new Date(at).toISOString().slice(0, 10) };
    const checked = change.type === "photo.set" ? checkPhoto(change) : readChange(change);
    if (!checked.ok) {
      throw new HttpError(400, "bad_photo", "The photo must be a JPEG of at most 256 pixels.");
    }
    const outcome = applyChange(before, checked.change, organizerId);
    if (!outcome.ok) {
      throw consentNeeded();
    }
    return applyPatch(before, outcome.patch);
  }, data);
}

/** Makes the caller the Organizer of a new family, with the consent that they gave beforehand. */
export async function startFamily(
  { families, clock }: ServerContext,
  caller: Caller,
  { familyName, displayName, firstChild }: FamilyStartRequest,
): Promise<Account> {
  if (caller.membership) throw alreadyInFamily();
  const membership = { familyId: randomId(), memberId: randomId() };
  const { familyId, memberId } = membership;
  await families.create(familyId, async (tx) => {
    const family = newFamily({
      familyId,
      name: familyName,
      organizerId: memberId,
      organizerName: displayName,
      consentId: caller.consentPending ? randomId() : null,
      at: clock(),
    });
    await becomeOrganizer(tx, caller.accountId, family.family);
    return firstChild ? withChild(family, firstChild) : family;
  });
  return { ...accountOf(caller), membership, consentPending: false };
}

export function handOverOrganizer(
  { families, clock }: ServerContext,
  caller: Caller,
  memberId: string,
): Promise<null> {
  const familyId = familyIdOf(caller);
  return families.update(familyId, async (data, tx) => {
    const organizer = organizerOf(data, caller);
    const successor = namedMember(data, memberId);
    if (!mayBecomeOrganizer(successor)) {
      throw new HttpError(409, "not_a_guardian", "The role goes to another adult with a sign-in.");
    }
    await recordEndings(tx, "organizer_replaced", { familyId, now: clock() }, [memberId]);
    return { patch: organizerPatch(data, organizer, successor), result: null };
  });
}

/** Signs a teen out everywhere. Their steps and history stay in the family. */
export async function unlinkTeen(
  { families, sockets, clock }: ServerContext,
  caller: Caller,
  memberId: string,
): Promise<null> {
  const familyId = familyIdOf(caller);
  await families.update(familyId, async (data, tx) => {
    adultOf(data, caller);
    const teen = namedMember(data, memberId);
    if (isAdult(teen)) throw new HttpError(409, "not_a_teen", "Only a teen can be unlinked.");
    await membersLeft(tx, { familyId, unlinkedIds: [memberId], now: clock() });
    return { patch: unlinkNowPatch(teen, clock()), result: null };
  });
  sockets.close({ familyId, memberId }, "sign_in_unlinked");
  return null;
}
