import { PURGE_AFTER_DAYS, type Farewell } from "@family-trail/core/accounts";
import type { Transaction } from "../../lib/database";
import type { Departure } from "../families/types";
import { dismiss } from "./sessions";
import { DAY_MS } from "../../lib/clock";

/** Takes away the access of some members: their sessions, and codes made for or by them. */
export async function detachMembers(
  tx: Transaction,
  familyId: string,
  memberIds: string[],
  reason: Farewell,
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

/** Runs in the write's transaction. The members' sockets are closed after the commit. */
export async function membersLeft(tx: Transaction, departure: Departure): Promise<void> {
  const { familyId, removedIds, purgedIds, now } = departure;
  await detachMembers(tx, familyId, [...removedIds, ...purgedIds], "member_removed", now);
  // Counted on the server's clock, since `removedAt` comes from a phone's.
  const dueAt = new Date(now + PURGE_AFTER_DAYS * DAY_MS);
  const data = removedIds.map((memberId) => ({ familyId, memberId, dueAt }));
  await tx.pendingPurge.createMany({ data, skipDuplicates: true });
  await tx.pendingPurge.deleteMany({ where: { familyId, memberId: { in: purgedIds } } });
}
