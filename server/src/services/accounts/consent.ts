import type { Family } from "@family-trail/core";
import type { Account, ConsentRecord } from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../lib/database";
import { adultOf, consentNeeded, linkAccount, randomId } from "./access";
import { accountOf, describeAccount, type Caller } from "./sessions";

const consentMethodOf = (provider: string): string =>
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

/** Puts an account in a new family. The consent that it gave beforehand becomes the family's. */
export async function becomeOrganizer(tx: Transaction, accountId: string, family: Family) {
  const { id: familyId, organizerId: memberId, consentId } = family;
  const account = await tx.account.findUniqueOrThrow({ where: { id: accountId } });
  await linkAccount(tx, accountId, { familyId, memberId });
  if (!consentId) return;
  const { pendingSignature, pendingPolicy, pendingSince } = account;
  if (!pendingSignature || !pendingPolicy || !pendingSince) throw consentNeeded();
  await tx.consentRecord.create({
    data: {
      id: consentId,
      familyId,
      adultMemberId: memberId,
      signatureName: pendingSignature,
      method: consentMethodOf(account.provider),
      policyVersion: pendingPolicy,
      grantedAt: pendingSince,
    },
  });
}
