import { randomInt } from "node:crypto";
import {
  hasRoomForMember,
  newMember,
  nextMemberColor,
  type FamilyData,
  type Member,
} from "@family-trail/core";
import {
  CODE_HOURS,
  CODE_LENGTH,
  codeKindFor,
  isUsableCode,
  joinCodeSchema,
  linkPatch,
  type Account,
  type CodePreview,
  type CodeRequest,
  type JoinCode,
  type JoinRequest,
} from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import type { JoinCode as JoinCodeRow } from "../../generated/prisma/client";
import { HttpError } from "../../lib/errors";
import { adultOf, alreadyInFamily, familyIdOf, linkAccount, namedMember, randomId } from "./access";
import { countTry } from "./joinTries";
import { accountOf, type Caller } from "./sessions";
import { HOUR_MS } from "../../lib/clock";

/** A–Z and 2–9, less the I and O that people read as 1 and 0. */
const CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
const MOST_OPEN_INVITES = 20;

const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    "",
  );

const invalidCode = () => new HttpError(400, "code_invalid", "Code invalid or expired");
const familyFull = () => new HttpError(409, "family_full", "This family has no room for more.");

const describeCode = (row: JoinCodeRow): JoinCode =>
  joinCodeSchema.parse({
    ...row,
    expiresAt: row.expiresAt.getTime(),
    usedAt: row.usedAt?.getTime() ?? null,
  });

const stillOpen = (now: number) => ({ usedAt: null, expiresAt: { gt: new Date(now) } });

/** A new code for a member takes the place of their earlier one. */
export function issueCode(
  { families, clock }: ServerContext,
  caller: Caller,
  { kind, targetMemberId }: CodeRequest,
): Promise<JoinCode> {
  const familyId = familyIdOf(caller);
  return families.update(familyId, async (data, tx) => {
    const issuedBy = adultOf(data, caller).id;
    const siblings = { familyId, targetMemberId, ...stillOpen(clock()) };
    if (targetMemberId || kind === "teen") {
      if (!targetMemberId || codeKindFor(namedMember(data, targetMemberId)) !== kind) {
        const needed = kind === "teen" ? "a Teen" : "an adult";
        throw new HttpError(409, "no_code_for_member", `This needs ${needed} without a sign-in.`);
      }
      await tx.joinCode.deleteMany({ where: siblings });
    } else if (!hasRoomForMember(data)) {
      throw familyFull();
    } else if ((await tx.joinCode.count({ where: siblings })) >= MOST_OPEN_INVITES) {
      throw new HttpError(409, "too_many_codes", "Cancel one of the open codes first.");
    }
    const expiresAt = new Date(clock() + CODE_HOURS * HOUR_MS);
    const row = await tx.joinCode.create({
      data: { code: randomCode(), familyId, kind, targetMemberId, issuedBy, expiresAt },
    });
    return { result: describeCode(row) };
  });
}

export async function codesOf({ prisma }: ServerContext, familyId: string): Promise<JoinCode[]> {
  const rows = await prisma.joinCode.findMany({
    where: { familyId },
    orderBy: { expiresAt: "asc" },
  });
  return rows.map(describeCode);
}

export async function openCodes(context: ServerContext, caller: Caller): Promise<JoinCode[]> {
  const familyId = familyIdOf(caller);
  const data = await context.families.read(familyId);
  adultOf(data, caller);
  const codes = await codesOf(context, familyId);
  return codes.filter((code) => isUsableCode(data, code, context.clock()));
}

export async function cancelCode(
  { prisma, families }: ServerContext,
  caller: Caller,
  code: string,
): Promise<null> {
  const familyId = familyIdOf(caller);
  adultOf(await families.read(familyId), caller);
  await prisma.joinCode.deleteMany({ where: { code, familyId, usedAt: null } });
  return null;
}

function joinerOf(data: FamilyData, code: JoinCodeRow, name: string | undefined, now: number) {
  if (code.targetMemberId) {
    const target: Member | undefined = data.members[code.targetMemberId];
    if (!target || codeKindFor(target) !== code.kind) throw invalidCode();
    return target;
  }
  if (!hasRoomForMember(data)) throw familyFull();
  if (!name) throw new HttpError(422, "name_needed", "Say what the family should call you.");
  const color = nextMemberColor(data);
  return newMember(randomId(), { displayName: name, ageBand: "Adult", color }, now);
}

async function openCodeNamed(
  { prisma, clock }: ServerContext,
  typed: string,
): Promise<JoinCodeRow> {
  const where = { code: typed, ...stillOpen(clock()) };
  const code = /^\w+$/.test(typed) && (await prisma.joinCode.findFirst({ where }));
  if (!code) throw invalidCode();
  return code;
}

async function redeem(context: ServerContext, caller: Caller, request: JoinRequest) {
  const now = context.clock();
  const where = { code: request.code, ...stillOpen(now) };
  const code = await openCodeNamed(context, request.code);
  const { familyId } = code;
  return context.families.update(familyId, async (data, tx) => {
    const { count } = await tx.joinCode.updateMany({ where, data: { usedAt: new Date(now) } });
    if (count === 0) throw invalidCode();
    const member = joinerOf(data, code, request.displayName, now);
    const membership = { familyId, memberId: member.id };
    await linkAccount(tx, caller.accountId, membership);
    return { patch: linkPatch(member, now), result: membership };
  });
}

/** Looking a code up and using it share one count of wrong tries. */
async function asOneTry<Result>(
  context: ServerContext,
  caller: Caller,
  deviceId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  if (caller.membership) throw alreadyInFamily();
  const takeBackTry = await countTry(context, caller.accountId, deviceId);
  try {
    const result = await work();
    await takeBackTry();
    return result;
  } catch (error) {
    if (!(error instanceof HttpError && error.code === "code_invalid")) await takeBackTry();
    throw error;
  }
}

export const joinFamily = (
  context: ServerContext,
  caller: Caller,
  request: JoinRequest,
): Promise<Account> =>
  asOneTry(context, caller, request.deviceId, async () => ({
    ...accountOf(caller),
    membership: await redeem(context, caller, request),
    consentPending: false,
  }));

export const previewCode = (
  context: ServerContext,
  caller: Caller,
  request: JoinRequest,
): Promise<CodePreview> =>
  asOneTry(context, caller, request.deviceId, async () => {
    const code = describeCode(await openCodeNamed(context, request.code));
    const data = await context.families.read(code.familyId);
    const { kind, targetMemberId } = code;
    if (!isUsableCode(data, code, context.clock()))
      throw targetMemberId ? invalidCode() : familyFull();
    const memberName = data.members[targetMemberId ?? ""]?.displayName ?? null;
    return { kind, familyName: data.family.name, memberName };
  });
