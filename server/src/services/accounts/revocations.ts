import type { ServerContext } from "../../context";
import type { Account, PendingRevocation } from "../../generated/prisma/client";
import type { Transaction } from "../../lib/database";
import type { Identity } from "./identity";
import { DAY_MS } from "../../lib/clock";

const GIVE_UP_MS = 30 * DAY_MS;

/** Call in the transaction that deletes the accounts, so that a crash cannot lose their tokens. */
export function queueRevocations(
  { clock, logger }: Pick<ServerContext, "clock" | "logger">,
  tx: Transaction,
  accounts: Account[],
): Promise<PendingRevocation[]> {
  if (accounts.some((account) => account.provider === "apple" && !account.appleRefreshToken)) {
    logger.error("an Apple token cannot be revoked, since none was obtained at sign-in");
  }
  const expiresAt = new Date(clock() + GIVE_UP_MS);
  const data = accounts.flatMap(({ appleRefreshToken: token, appleClientId: clientId }) =>
    token && clientId ? { token, clientId, expiresAt } : [],
  );
  return tx.pendingRevocation.createManyAndReturn({ data, skipDuplicates: true });
}

/** A deletion never depends on Apple's good health: what fails is left for the hourly sweep. */
export async function revoke(
  { prisma, logger }: ServerContext,
  identity: Identity,
  pending: PendingRevocation[],
): Promise<void> {
  const revoking = pending.map(async ({ clientId, token }) => {
    try {
      await identity.revokeAppleToken(clientId, token);
      await prisma.pendingRevocation.deleteMany({ where: { token } });
    } catch (error) {
      logger.warn({ error }, "an Apple token was not revoked");
    }
  });
  await Promise.all(revoking);
}
