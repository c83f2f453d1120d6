import { groupBy, purgePatch, type FamilyData, type Patch } from "@family-trail/core";
import { organizerPatch, unlinkPatch } from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import type { Ending } from "../../generated/prisma/client";
import type { Transaction } from "../../lib/database";
import { eraseAccounts, eraseFamilyAccounts } from "../accounts/deletion";
import { detachMembers, membersLeft } from "../accounts/departures";
import { endingIdOf, type EndingKind } from "../accounts/endings";

export type RestoreContext = Pick<ServerContext, "prisma" | "families" | "clock" | "logger">;

const is = (kind: EndingKind) => (ending: Ending) => ending.kind === kind;

const subjectOf = (data: FamilyData, { subjectId }: Ending) =>
  Object.values(data.members).find(({ id }) => endingIdOf(id) === subjectId);

async function endMember(tx: Transaction, data: FamilyData, ending: Ending): Promise<Patch> {
  const member = subjectOf(data, ending);
  if (!member) return {};
  const [familyId, ids, now] = [data.family.id, [member.id], ending.endedAt.getTime()];
  const nobody = { familyId, now, removedIds: [], purgedIds: [], unlinkedIds: [] };

  // A family keeps its Organizer even where the successor is unknown, but the access ends.
  if (is("sign_in_unlinked")(ending) || member.role === "organizer") {
    const patch = unlinkPatch(member, now);
    const hasRejoined = patch.members?.[member.id]?.hasSignIn;
    if (member.hasSignIn && !hasRejoined) {
      await detachMembers(tx, familyId, ids, "sign_in_unlinked", now);
      return patch;
    }
  } else if (is("member_erased")(ending)) {
    await membersLeft(tx, { ...nobody, purgedIds: ids });
    return purgePatch(data, member.id);
  } else if (member.removedAt === null) {
    await membersLeft(tx, { ...nobody, removedIds: ids });
    return { members: { [member.id]: { ...member, removedAt: now, hasSignIn: false } } };
  }
  return {};
}

function handOver(data: FamilyData, ending: Ending): Patch {
  const [from, to] = [data.members[data.family.organizerId], subjectOf(data, ending)];
  return from && to && from !== to && to.removedAt === null ? organizerPatch(data, from, to) : {};
}

async function applyToFamily(
  context: RestoreContext,
  familyId: string,
  endings: Ending[],
  backedUpAt: number,
): Promise<void> {
  const { families } = context;
  if (endings.some(is("family_deleted"))) {
    await families.remove(familyId, (_data, tx) => eraseFamilyAccounts(context, tx, familyId));
    return;
  }
  const isHandOver = is("organizer_replaced");
  // The role moves first, since whoever held it at the backup may have left afterwards.
  for (const ending of endings.filter(isHandOver)) {
    if (ending.endedAt.getTime() < backedUpAt) continue;
    await families.update(familyId, async (data) => ({
      patch: handOver(data, ending),
      result: null,
    }));
  }
  for (const ending of endings.filter((each) => !isHandOver(each))) {
    await families.update(familyId, async (data, tx) => ({
      patch: await endMember(tx, data, ending),
      result: null,
    }));
  }
}

/** Ends again whatever a restore has brought back. What began after its ending is left alone. */
export async function applyEndings(context: RestoreContext, backedUpAt: number): Promise<void> {
  const { prisma } = context;
  const endings = await prisma.ending.findMany({ orderBy: { endedAt: "asc" } });
  const byFamily = groupBy(endings, (ending) => ending.familyId);
  for (const { id } of await prisma.familyCounter.findMany({ select: { id: true } })) {
    await applyToFamily(context, id, byFamily.get(endingIdOf(id)) ?? [], backedUpAt);
  }

  const deletions = endings.filter(is("account_deleted"));
  const deletedAt = new Map(deletions.map(({ subjectId, endedAt }) => [subjectId, endedAt]));
  for (const { id, signedInAt } of await prisma.account.findMany({ where: { familyId: null } })) {
    const endedAt = deletedAt.get(endingIdOf(id));
    if (endedAt && signedInAt <= endedAt)
      await eraseAccounts(context, prisma, { id }, "account_deleted");
  }
}
