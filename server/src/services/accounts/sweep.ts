import { purgePatch } from "@family-trail/core";
import { PURGE_AFTER_DAYS } from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import { ENDING_MS } from "./endings";
import type { Identity } from "./identity";
import { queueRevocations, revoke } from "./revocations";
import { DAY_MS, HOUR_MS } from "../../lib/clock";

function purge({ families }: ServerContext, familyId: string, memberId: string): Promise<null> {
  // The family's own id stands for an import that never finished.
  if (memberId === familyId) {
    return families.remove(familyId, async (_data, tx) => {
      await tx.pendingPurge.delete({ where: { familyId_memberId: { familyId, memberId } } });
      return null;
    });
  }
  return families.update(familyId, async (data, tx) => {
    await tx.pendingPurge.deleteMany({ where: { familyId, memberId } });
    const isRemoved = typeof data.members[memberId]?.removedAt === "number";
    return { patch: isRemoved ? purgePatch(data, memberId) : undefined, result: null };
  });
}

async function purgeWhatIsDue(context: ServerContext) {
  const { prisma, clock, logger } = context;
  const due = await prisma.pendingPurge.findMany({ where: { dueAt: { lte: new Date(clock()) } } });
  for (const { familyId, memberId } of due) {
    await purge(context, familyId, memberId).catch((error: unknown) =>
      logger.error({ error }, "data that was due for erasing was not erased"),
    );
  }
}

/** Accounts without a family: soon once signed out, and in any case after the purge period. */
async function deleteIdleAccounts(context: ServerContext) {
  const { prisma, clock } = context;
  const before = (ms: number) => ({ lt: new Date(clock() - ms) });
  const where = {
    familyId: null,
    OR: [
      { signedInAt: before(HOUR_MS), sessions: { none: {} } },
      { signedInAt: before(PURGE_AFTER_DAYS * DAY_MS) },
    ],
  };
  await prisma.$transaction(async (tx) => {
    const idle = await tx.account.findMany({ where });
    await tx.account.deleteMany({ where: { ...where, id: { in: idle.map(({ id }) => id) } } });
    await queueRevocations(context, tx, idle);
  });
}

export async function sweepAccounts(context: ServerContext, identity: Identity): Promise<void> {
  const { prisma, clock, logger } = context;
  const where = { expiresAt: { lte: new Date(clock()) } };
  await prisma.session.deleteMany({ where });
  await prisma.wipeNote.deleteMany({ where });
  await prisma.usedNonce.deleteMany({ where });
  await prisma.joinCode.deleteMany({ where });
  const { count } = await prisma.pendingRevocation.deleteMany({ where });
  if (count > 0) logger.error({ count }, "gave up revoking Apple tokens after 30 days");
  await prisma.joinMiss.deleteMany({ where: { missedAt: { lte: new Date(clock() - HOUR_MS) } } });
  await prisma.ending.deleteMany({ where: { endedAt: { lte: new Date(clock() - ENDING_MS) } } });
  await purgeWhatIsDue(context);
  await deleteIdleAccounts(context);
  await revoke(context, identity, await prisma.pendingRevocation.findMany());
}
