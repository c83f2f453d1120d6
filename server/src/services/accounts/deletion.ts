import { isAdult, purgePatch } from "@family-trail/core";
import { signInPatch, type Farewell } from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import type { PendingRevocation, Prisma } from "../../generated/prisma/client";
import type { Transaction } from "../../lib/database";
import { HttpError } from "../../lib/errors";
import { familyIdOf, memberOf, organizerOf } from "./access";
import { detachMembers } from "./departures";
import type { Identity } from "./identity";
import { accountTriesKey } from "./joinTries";
import { queueRevocations, revoke } from "./revocations";
import { dismiss, type Caller } from "./sessions";

async function eraseAccounts(
  context: ServerContext,
  tx: Transaction,
  where: Prisma.AccountWhereInput,
  reason: Farewell,
): Promise<PendingRevocation[]> {
  const accounts = await tx.account.findMany({ where });
  await dismiss(tx, where, reason, context.clock());
  await tx.account.deleteMany({ where });
  return queueRevocations(context, tx, accounts);
}

export async function deleteFamily(
  context: ServerContext,
  identity: Identity,
  caller: Caller,
): Promise<null> {
  const where = { familyId: familyIdOf(caller) };
  const pending = await context.families.remove(where.familyId, async (data, tx) => {
    organizerOf(data, caller);
    const keys = (await tx.account.findMany({ where })).map(({ id }) => accountTriesKey(id));
    await tx.joinMiss.deleteMany({ where: { who: { in: keys } } });
    await tx.joinCode.deleteMany({ where });
    await tx.consentRecord.deleteMany({ where });
    await tx.pendingPurge.deleteMany({ where });
    return eraseAccounts(context, tx, where, "family_deleted");
  });
  await revoke(context, identity, pending);
  return null;
}

/** An adult's own records go with their account. A teen's stay, since the adults manage them. */
export async function deleteAccount(
  context: ServerContext,
  identity: Identity,
  caller: Caller,
): Promise<null> {
  const { prisma, families, sockets, clock } = context;
  const { accountId: id, membership } = caller;
  const erase = (tx: Transaction, familyId: string | null) =>
    eraseAccounts(context, tx, { id, familyId }, "account_deleted");

  const pending = membership
    ? await families.update(membership.familyId, async (data, tx) => {
        const member = memberOf(data, caller);
        if (member.id === data.family.organizerId) {
          const advice = "Hand the Organizer role to another adult, or delete the family.";
          throw new HttpError(409, "organizer_stays", advice);
        }
        const result = await erase(tx, data.family.id);
        await detachMembers(tx, data.family.id, [member.id], "account_deleted", clock());
        const patch = isAdult(member) ? purgePatch(data, member.id) : signInPatch(member, false);
        return { patch, result };
      })
    : await prisma.$transaction((tx) => erase(tx, null));

  if (membership) sockets.close(membership, "account_deleted");
  await revoke(context, identity, pending);
  return null;
}
