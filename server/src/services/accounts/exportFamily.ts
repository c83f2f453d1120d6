import { exportJsonOf } from "@family-trail/core/export";
import type { ServerContext } from "../../context";
import { adultOf, familyIdOf } from "./access";
import { codesOf } from "./joinCodes";
import type { Caller } from "./sessions";

/** The export as JSON, in pieces. */
export async function exportFamily(
  context: ServerContext,
  caller: Caller,
): Promise<Iterable<string>> {
  const { prisma, families, clock } = context;
  const familyId = familyIdOf(caller);
  const data = await families.read(familyId);
  adultOf(data, caller);
  const accounts = await prisma.account.findMany({ where: { familyId } });
  const consents = await prisma.consentRecord.findMany({ where: { familyId } });
  const records = {
    authUids: Object.fromEntries(accounts.map(({ memberId, id }) => [memberId ?? "", id])),
    consentRecords: consents.map((row) => ({ ...row, grantedAt: row.grantedAt.getTime() })),
    joinCodes: await codesOf(context, familyId),
  };
  return exportJsonOf(data, records, clock());
}
