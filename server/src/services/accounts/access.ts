import { randomBytes } from "node:crypto";
import {
  ID_LENGTH,
  idFromBytes,
  isAdult,
  isPresent,
  type FamilyData,
  type Member,
} from "@family-trail/core";
import type { Transaction } from "../../lib/database";
import { HttpError } from "../../lib/errors";
import type { Caller } from "./sessions";

export const randomId = (): string => idFromBytes(randomBytes(ID_LENGTH));

export const noFamily = () => new HttpError(403, "no_family", "Start or join a family first.");

export const alreadyInFamily = () =>
  new HttpError(409, "already_in_family", "This account already belongs to a family.");

export const consentNeeded = () =>
  new HttpError(403, "consent_needed", "Give consent before adding a child.");

export function familyIdOf(caller: Caller): string {
  if (!caller.membership) throw noFamily();
  return caller.membership.familyId;
}

export function memberOf(data: FamilyData, caller: Caller): Member {
  const member = data.members[caller.membership?.memberId ?? ""];
  if (!member || !isPresent(data, member.id)) throw noFamily();
  return member;
}

export function adultOf(data: FamilyData, caller: Caller): Member {
  const member = memberOf(data, caller);
  if (!isAdult(member)) throw new HttpError(403, "adults_only", "Only an adult can do this.");
  return member;
}

export function organizerOf(data: FamilyData, caller: Caller): Member {
  const member = memberOf(data, caller);
  if (member.id === data.family.organizerId) return member;
  throw new HttpError(403, "organizer_only", "Only the Organizer can do this.");
}

export function namedMember(data: FamilyData, memberId: string): Member {
  const member = data.members[memberId];
  if (member && isPresent(data, memberId)) return member;
  throw new HttpError(404, "unknown_member", "This family has no such member.");
}

/** Puts an account in a family. Of two requests that race, one is refused. */
export async function linkAccount(
  tx: Transaction,
  accountId: string,
  membership: { familyId: string; memberId: string },
): Promise<void> {
  const { count } = await tx.account.updateMany({
    where: { id: accountId, familyId: null },
    data: { ...membership, pendingSignature: null, pendingPolicy: null, pendingSince: null },
  });
  if (count === 0) throw alreadyInFamily();
}
