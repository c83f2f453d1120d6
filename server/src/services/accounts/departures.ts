import { PURGE_AFTER_DAYS, type WipeReason } from "@family-trail/core/accounts";
import type { Transaction } from "../../lib/database";
import type { Departure } from "../families/types";
import { recordEndings } from "./endings";
import { dismiss } from "./sessions";
import { DAY_MS } from "../../lib/clock";

/** Takes away the access of some members: their sessions, and codes made for or by them. */
export async function detachMembers(
  tx: Transaction,
  familyId: string,
  memberIds: string[],
  reason: WipeReason,
  now: number,
): Promise<void> {
  const among = { in: memberIds };
  const accounts = { familyId, memberId: among };
  await dismiss(tx, accounts, reason, now);
  // The emptied account is deleted by the next sweep, which can call Apple outside a transaction.
  await tx.account.updateMany({ where: accounts, data: { familyId: null, memberId: null } });
  await tx.joinCode.deleteMany({
    where: { familyId, OR: [{ targetMemberId: among }, { issuedBy: among }] },
  });
}

export async function schedulePurge(
  tx: Transaction,
  familyId: string,
  memberIds: string[],
  removedAt: number,
): Promise<void> {
  const dueAt = new Date(removedAt + PURGE_AFTER_DAYS * DAY_MS);
  const data = memberIds.map((memberId) => ({ familyId, memberId, dueAt }));
  await tx.pendingPurge.createMany({ data, skipDuplicates: true });
}

/** Runs in the write's transaction. The members' sockets are closed after the commit. */
export async function membersLeft(
  tx: Transaction,
  departure: Pick<Departure, "familyId" | "now"> & Partial<Departure>,
): Promise<void> {
  const { familyId, removedIds = [], purgedIds = [], unlinkedIds = [], now } = departure;
  await detachMembers(tx, familyId, [...removedIds, ...purgedIds], "member_removed", now);
  await detachMembers(tx, familyId, unlinkedIds, "sign_in_unlinked", now);
  await recordEndings(tx, "member_removed", departure, removedIds);
  await recordEndings(tx, "member_erased", departure, purgedIds);
  await recordEndings(tx, "sign_in_unlinked", departure, unlinkedIds);
  // Counted on the server's clock, since `removedAt` comes from a phone's.
  await schedulePurge(tx, familyId, removedIds, now);
  await tx.pendingPurge.deleteMany({ where: { familyId, memberId: { in: purgedIds } } });
}
