// A restore takes a family's records back in time, but not the question of who may see them.
import { memberSchema, type FamilyData, type Member } from "@family-trail/core";
import { linkPatch } from "@family-trail/core/accounts";
import type { Account } from "../../generated/prisma/client";
import type { Transaction } from "../../lib/database";
import { detachMembers } from "../accounts/departures";
import { applyEndings, type RestoreContext } from "./applyEndings";

/** What outlives the data that a restore replaces. */
export async function readAccess(prisma: Transaction) {
  const members = await prisma.familyRecord.findMany({ where: { kind: "members" } });
  return {
    endings: await prisma.ending.findMany(),
    wipeNotes: await prisma.wipeNote.findMany(),
    revocations: await prisma.pendingRevocation.findMany(),
    accounts: await prisma.account.findMany({ include: { sessions: true } }),
    openCodes: await prisma.joinCode.findMany({ where: { usedAt: null } }),
    members: new Map(members.map(({ familyId, id, body }) => [`${familyId}:${id}`, body])),
  };
}
type Access = Awaited<ReturnType<typeof readAccess>>;

/** A member as the restored family can take them, if it can. */
function rejoined(data: FamilyData, since: Member): Member | undefined {
  const known = data.members[since.id];
  if (known) return known.removedAt === null ? { ...known, ageBand: since.ageBand } : undefined;
  if (data.gone[since.id] || (since.role === "child" && !data.family.consentId)) return undefined;
  return since.role === "organizer" ? { ...since, role: "guardian" } : since;
}

/** Gives their place back to someone who joined after the backup. */
async function carryLink(
  { prisma, families }: RestoreContext,
  account: Account,
  record: string,
  backedUpAt: number,
): Promise<void> {
  const familyId = account.familyId ?? "";
  const since = memberSchema.parse(JSON.parse(record));
  const linkedAt = since.stamps.linked ?? 0;
  if (linkedAt < backedUpAt) return;
  if (!(await prisma.familyCounter.findUnique({ where: { id: familyId } }))) return;
  await families.update(familyId, async (data, tx) => {
    const member = rejoined(data, since);
    if (!member) return { result: null };
    await detachMembers(tx, familyId, [member.id], "sign_in_unlinked", linkedAt);
    await tx.account.deleteMany({ where: { id: account.id } });
    await tx.account.create({ data: account });
    return { patch: linkPatch(member, linkedAt), result: null };
  });
}

/** Brings the access of the replaced data to bear on the restored data. */
export async function carryAccessOver(context: RestoreContext, old: Access, backedUpAt: number) {
  const { prisma } = context;
  await prisma.ending.createMany({ data: old.endings, skipDuplicates: true });
  await prisma.wipeNote.createMany({ data: old.wipeNotes, skipDuplicates: true });
  await prisma.pendingRevocation.createMany({ data: old.revocations, skipDuplicates: true });

  // A code that was used or cancelled since would otherwise let its holder in again.
  const stillOpen = new Set(old.openCodes.map(({ code }) => code));
  for (const { code } of await prisma.joinCode.findMany({ where: { usedAt: null } })) {
    if (!stillOpen.has(code)) await prisma.joinCode.delete({ where: { code } });
  }

  for (const { sessions: _sessions, ...account } of old.accounts) {
    const record = old.members.get(`${account.familyId}:${account.memberId}`);
    if (record) await carryLink(context, account, record, backedUpAt);
  }
  await applyEndings(context, backedUpAt);

  for (const { id, familyId, memberId, sessions } of old.accounts) {
    const isUnchanged = await prisma.account.findFirst({ where: { id, familyId, memberId } });
    if (isUnchanged) await prisma.session.createMany({ data: sessions, skipDuplicates: true });
  }
}
