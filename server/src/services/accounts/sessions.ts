import { hash, randomBytes } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import { idFromBytes, TAG_LENGTH } from "@family-trail/core";
import {
  WIPE_REASONS,
  issuerNameSchema,
  type Account,
  type WipeReason,
  type IssuerName,
} from "@family-trail/core/accounts";
import { parse as parseCookies } from "cookie";
import type { ServerContext } from "../../context";
import type { Account as AccountRow, Prisma } from "../../generated/prisma/client";
import { DAY_MS } from "../../lib/clock";
import type { Transaction } from "../../lib/database";
import { HttpError } from "../../lib/errors";
import type { OwedCheck } from "../sync/owedCheck";

/** The longest that browsers keep a cookie. Every launch of the app starts it again. */
export const SESSION_MS = 400 * DAY_MS;
const NOTE_ROUNDING_MS = 30 * DAY_MS;

const WIPE_MESSAGES: Record<WipeReason, string> = {
  family_deleted: "The family was deleted.",
  member_removed: "This member was removed from the family.",
  account_deleted: "The account was deleted.",
  sign_in_unlinked: "This sign-in was unlinked from the family.",
};

export interface Caller extends Account {
  sessionId: string;
  /** Only on a route that `mayOweCheck`, which must give and save nothing without it. */
  owedCheck?: OwedCheck;
}

export function hashToken(token: string): string {
  return hash("sha256", token);
}

/** Browsers share cookies between ports, so two servers on one machine need two names. */
export function sessionCookieName(headers: IncomingHttpHeaders): string {
  const port = /:(\d+)$/.exec(headers.host ?? "")?.[1];
  return port ? `trail_session_${port}` : "trail_session";
}

function isFromOwnPages({ origin, host }: IncomingHttpHeaders): boolean {
  return origin === undefined || (URL.canParse(origin) && new URL(origin).host === host);
}

/** The bearer token, or else the cookie, unless another site's page made the request. */
export function sessionTokenOf(headers: IncomingHttpHeaders): string | undefined {
  const bearer = /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];
  if (bearer) return bearer;
  if (!headers.cookie || !isFromOwnPages(headers)) return undefined;
  return parseCookies(headers.cookie)[sessionCookieName(headers)];
}

export function accountOf({ accountId, provider, membership, consentPending }: Caller): Account {
  return { accountId, provider, membership, consentPending };
}

export type AccountFacts = Pick<
  AccountRow,
  "id" | "provider" | "familyId" | "memberId" | "pendingSince"
>;

export function describeAccount(row: AccountFacts): Account {
  const { id, familyId, memberId } = row;
  return {
    accountId: id,
    provider: issuerNameSchema.parse(row.provider),
    membership: familyId && memberId ? { familyId, memberId } : null,
    consentPending: row.pendingSince !== null,
  };
}

/** No two phones share a session, so their tags differ as surely as random ones. */
export const usualTagOf = (sessionId: string): string =>
  idFromBytes(hash("sha256", `tag:${sessionId}`, "buffer")).slice(0, TAG_LENGTH);

const wipeNoteIdOf = (sessionId: string) => hashToken(`farewell:${sessionId}`);

/**
 * Ends the sessions of some accounts and leaves word for their phones. Only the holder of a dead
 * token can find its row, and the rounded expiry does not say which rows left together.
 */
export async function dismiss(
  tx: Transaction,
  accounts: Prisma.AccountWhereInput,
  reason: WipeReason,
  now: number,
): Promise<void> {
  const where = { account: accounts };
  const sessions = await tx.session.findMany({ where, select: { id: true } });
  const periods = Math.ceil((now + SESSION_MS) / NOTE_ROUNDING_MS);
  const expiresAt = new Date(periods * NOTE_ROUNDING_MS);
  const data = sessions.map(({ id }) => ({ id: wipeNoteIdOf(id), reason, expiresAt }));
  await tx.wipeNote.createMany({ data, skipDuplicates: true });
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
export const signedOut = () => new HttpError(401, "signed_out", "Sign in first.");

/** The refusal for a session that is not there. */
export async function whyEnded(prisma: Transaction, sessionId: string): Promise<HttpError> {
  const word = await prisma.wipeNote.findUnique({ where: { id: wipeNoteIdOf(sessionId) } });
  const reason = WIPE_REASONS.find((each) => each === word?.reason);
  return reason ? new HttpError(410, reason, WIPE_MESSAGES[reason]) : signedOut();
}
