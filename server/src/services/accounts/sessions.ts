import { randomBytes } from "node:crypto";
import {
  FAREWELLS,
  issuerNameSchema,
  type Account,
  type Farewell,
  type IssuerName,
} from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import type { Account as AccountRow, Prisma } from "../../generated/prisma/client";
import type { Transaction } from "../../lib/database";
import { HttpError } from "../../lib/errors";
import { hashToken } from "./sessionToken";
import { DAY_MS } from "../../lib/clock";

/** The longest that browsers keep a cookie. Every launch of the app starts it again. */
export const SESSION_MS = 400 * DAY_MS;
const FAREWELL_ROUNDING_MS = 30 * DAY_MS;

const FAREWELL_MESSAGES: Record<Farewell, string> = {
  family_deleted: "The family was deleted.",
  member_removed: "This member was removed from the family.",
  account_deleted: "The account was deleted.",
  sign_in_unlinked: "This sign-in was unlinked from the family.",
};

export interface Caller extends Account {
  sessionId: string;
}

export function accountOf({ accountId, provider, membership, consentPending }: Caller): Account {
  return { accountId, provider, membership, consentPending };
}

export function describeAccount(row: AccountRow): Account {
  const { id, familyId, memberId } = row;
  return {
    accountId: id,
    provider: issuerNameSchema.parse(row.provider),
    membership: familyId && memberId ? { familyId, memberId } : null,
    consentPending: row.pendingSince !== null,
  };
}

const farewellIdOf = (sessionId: string) => hashToken(`farewell:${sessionId}`);

/**
 * Ends the sessions of some accounts and leaves word for their phones. Only the holder of a dead
 * token can find its row, and the rounded expiry does not say which rows left together.
 */
export async function dismiss(
  tx: Transaction,
  accounts: Prisma.AccountWhereInput,
  reason: Farewell,
  now: number,
): Promise<void> {
  const where = { account: accounts };
  const sessions = await tx.session.findMany({ where, select: { id: true } });
  const periods = Math.ceil((now + SESSION_MS) / FAREWELL_ROUNDING_MS);
  const expiresAt = new Date(periods * FAREWELL_ROUNDING_MS);
  const data = sessions.map(({ id }) => ({ id: farewellIdOf(id), reason, expiresAt }));
  await tx.farewell.createMany({ data, skipDuplicates: true });
  await tx.session.deleteMany({ where });
}

export async function openSession(
  { prisma, clock }: Pick<ServerContext, "prisma" | "clock">,
  id: string,
  provider: IssuerName,
): Promise<{ token: string; account: Account }> {
  const token = randomBytes(32).toString("base64url");
  const signedInAt = new Date(clock());
  const row = await prisma.account.upsert({
    where: { id },
    create: { id, provider, signedInAt },
    update: { signedInAt },
  });
  await prisma.session.create({
    data: { id: hashToken(token), accountId: id, expiresAt: new Date(clock() + SESSION_MS) },
  });
  return { token, account: describeAccount(row) };
}

export async function renewSession({ prisma, clock }: ServerContext, id: string): Promise<void> {
  const expiresAt = new Date(clock() + SESSION_MS);
  await prisma.session.updateMany({ where: { id }, data: { expiresAt } });
}

export async function closeSession({ prisma, sockets }: ServerContext, id: string): Promise<void> {
  await prisma.session.deleteMany({ where: { id } });
  sockets.close({ sessionId: id }, "signed_out");
}

/** An unknown token is only ever a 401, so that an empty or wrong database wipes no phone. */
export async function authenticate(
  { prisma, clock }: ServerContext,
  token: string | undefined,
): Promise<Caller> {
  if (token) {
    const id = hashToken(token);
    const session = await prisma.session.findUnique({ where: { id }, include: { account: true } });
    if (session && session.expiresAt.getTime() > clock()) {
      return { sessionId: id, ...describeAccount(session.account) };
    }
    const word = await prisma.farewell.findUnique({ where: { id: farewellIdOf(id) } });
    const reason = FAREWELLS.find((farewell) => farewell === word?.reason);
    if (reason) throw new HttpError(410, reason, FAREWELL_MESSAGES[reason]);
  }
  throw new HttpError(401, "signed_out", "Sign in first.");
}
