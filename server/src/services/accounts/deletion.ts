import {
  applyChange,
  applyPatch,
  asReceived,
  dayOf,
  type FamilyData,
  isAdult,
  type Patch,
  purgePatch,
} from "@family-trail/core";
import {
  reassignDrafts,
  unlinkNowPatch,
  type AccountDeletion,
  type WipeReason,
} from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import type { PendingRevocation, Prisma } from "../../generated/prisma/client";
import type { Transaction } from "../../lib/database";
import { HttpError } from "../../lib/errors";
import { familyIdOf, memberOf, organizerOf, randomId } from "./access";
import { membersLeft } from "./departures";
import { recordEndings } from "./endings";
import type { Identity } from "./identity";
import { accountTriesKey } from "./joinTries";
import { queueRevocations, revoke } from "./revocations";
import { dismiss, type Caller } from "./sessions";

export async function eraseAccounts(
  context: Pick<ServerContext, "clock" | "logger">,
  tx: Transaction,
  where: Prisma.AccountWhereInput,
  reason: WipeReason,
): Promise<PendingRevocation[]> {
  const accounts = await tx.account.findMany({ where });
  await dismiss(tx, where, reason, context.clock());
  await tx.account.deleteMany({ where });
  return queueRevocations(context, tx, accounts);
}

/** Erases what is kept of a family outside its own records. */
export async function eraseFamilyAccounts(
  context: Pick<ServerContext, "clock" | "logger">,
  tx: Transaction,
  familyId: string,
): Promise<PendingRevocation[]> {
  const where = { familyId };
  const keys = (await tx.account.findMany({ where })).map(({ id }) => accountTriesKey(id));
  await tx.joinMiss.deleteMany({ where: { who: { in: keys } } });
  await tx.joinCode.deleteMany({ where });
  await tx.consentRecord.deleteMany({ where });
  await tx.pendingPurge.deleteMany({ where });
  // Large events wait here on their way to other processes, with the names that they carry.
  await tx.$executeRaw`DELETE FROM socket_io_attachments
    WHERE position(convert_to(${familyId}, 'UTF8') IN payload) > 0`;
  return eraseAccounts(context, tx, where, "family_deleted");
}

export async function deleteFamily(
  context: ServerContext,
  identity: Identity,
  caller: Caller,
): Promise<null> {
  const familyId = familyIdOf(caller);
  const pending = await context.families.remove(familyId, async (data, tx) => {
    organizerOf(data, caller);
    await recordEndings(tx, "family_deleted", { familyId, now: context.clock() }, [familyId]);
    return eraseFamilyAccounts(context, tx, familyId);
  });
  await revoke(context, identity, pending);
  return null;
}

/** Their steps change hands only if they really go. */
function leavingPatch(
  data: FamilyData,
  memberId: string,
  request: AccountDeletion,
  now: number,
): Patch {
  let [after, patch]: [FamilyData, Patch] = [data, {}];
  for (const draft of reassignDrafts(data, memberId, request.heirId)) {
    const change = { ...draft, id: randomId(), at: now, day: request.day ?? dayOf(now) };
    const outcome = applyChange(after, asReceived(after, change, now), memberId);
    if (!outcome.ok) throw new HttpError(409, "unknown_member", "The heir is not in the family.");
    [after, patch] = [applyPatch(after, outcome.patch), applyPatch(patch, outcome.patch)];
  }
  return applyPatch(patch, purgePatch(after, memberId));
}

/** An adult's own records go with their account. A teen's stay, since the adults manage them. */
export async function deleteAccount(
  context: ServerContext,
  identity: Identity,
  caller: Caller,
  request: AccountDeletion,
): Promise<null> {
  const { prisma, families, sockets, clock } = context;
  const { accountId: id, membership } = caller;
  async function erase(tx: Transaction, familyId: string | null) {
    await recordEndings(tx, "account_deleted", { now: clock() }, [id]);
    return eraseAccounts(context, tx, { id, familyId }, "account_deleted");
  }

  const pending = membership
    ? await families.update(membership.familyId, async (data, tx) => {
        const member = memberOf(data, caller);
        if (member.id === data.family.organizerId) {
          const advice = "Hand the Organizer role to another adult, or delete the family.";
          throw new HttpError(409, "organizer_stays", advice);
        }
        const result = await erase(tx, data.family.id);
        const how = isAdult(member) ? "purgedIds" : "unlinkedIds";
        await membersLeft(tx, { familyId: data.family.id, [how]: [member.id], now: clock() });
        const patch = isAdult(member)
          ? leavingPatch(data, member.id, request, clock())
          : unlinkNowPatch(member, clock());
        return { patch, result };
      })
    : await prisma.$transaction((tx) => erase(tx, null));

  if (membership) sockets.close(membership, "account_deleted");
  await revoke(context, identity, pending);
  return null;
}
