import type { FamilyData } from "@family-trail/core";
import { CONSENT_POLICY_VERSION } from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import { linkAccount } from "./access";
import { accountIdOf } from "./identity";
import { localSubjectOf } from "./identity/localProvider";
import { openSession } from "./sessions";

/** A session for the account that the local provider gives to this name. */
export function localSession(context: ServerContext, name: string): ReturnType<typeof openSession> {
  return openSession(context, accountIdOf("local", localSubjectOf(name)), "local");
}

/**
 * Stores a made-up family for the demo, a test or a benchmark. Each member with a sign-in gets the
 * local account named by `signInName`. Gives their session tokens by member id.
 */
export async function seedFamily(
  context: ServerContext,
  data: FamilyData,
  signInName: (displayName: string) => string = (displayName) => displayName,
): Promise<Record<string, string>> {
  const { id: familyId, consentId, organizerId, createdAt } = data.family;
  const sessions = await Promise.all(
    Object.values(data.members)
      .filter((member) => member.hasSignIn)
      .map(async ({ id, displayName }) => ({
        memberId: id,
        ...(await localSession(context, signInName(displayName))),
      })),
  );
  await context.families.create(familyId, async (tx) => {
    for (const { account, memberId } of sessions) {
      await linkAccount(tx, account.accountId, { familyId, memberId });
    }
    if (consentId) {
      await tx.consentRecord.create({
        data: {
          id: consentId,
          familyId,
          adultMemberId: organizerId,
          signatureName: data.members[organizerId]?.displayName ?? "",
          method: "made-up",
          policyVersion: CONSENT_POLICY_VERSION,
          grantedAt: new Date(createdAt),
        },
      });
    }
    return data;
  });
  return Object.fromEntries(sessions.map(({ memberId, token }) => [memberId, token]));
}
