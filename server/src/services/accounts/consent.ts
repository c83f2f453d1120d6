import type { Account, ConsentRecord } from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import { adultOf, randomId } from "./access";
import { accountOf, describeAccount, type Caller } from "./sessions";

export const consentMethodOf = (provider: string): string =>
  `reauthentication:${provider}+checkbox+typed-name`;

/** Call only after the adult has signed in again. Without a family yet, consent waits for one. */
export async function recordConsent(
  { prisma, families, clock }: ServerContext,
  caller: Caller,
  { signatureName, policyVersion }: Pick<ConsentRecord, "signatureName" | "policyVersion">,
): Promise<Account> {
  const grantedAt = new Date(clock());
  if (!caller.membership) {
    const data = {
      pendingSignature: signatureName,
      pendingPolicy: policyVersion,
      pendingSince: grantedAt,
    };
    return describeAccount(await prisma.account.update({ where: { id: caller.accountId }, data }));
  }
  const { familyId } = caller.membership;
  return families.update(familyId, async (data, tx) => {
    const adultMemberId = adultOf(data, caller).id;
    const result = accountOf(caller);
    if (data.family.consentId) return { result };
    const method = consentMethodOf(caller.provider);
    const id = randomId();
    await tx.consentRecord.create({
      data: { id, familyId, adultMemberId, signatureName, method, policyVersion, grantedAt },
    });
    return { patch: { family: { ...data.family, consentId: id } }, result };
  });
}
