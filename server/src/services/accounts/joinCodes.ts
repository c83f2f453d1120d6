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
  joinCodeSchema,
  linkPatch,
  type Account,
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
  adultOf(await context.families.read(familyId), caller);
  const codes = await codesOf(context, familyId);
  return codes.filter(({ usedAt, expiresAt }) => usedAt === null && expiresAt > context.clock());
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

async function redeem(context: ServerContext, caller: Caller, request: JoinRequest) {
  const now = context.clock();
  const where = { code: request.code, ...stillOpen(now) };
  const code = /^\w+$/.test(request.code) && (await context.prisma.joinCode.findFirst({ where }));
  if (!code) throw invalidCode();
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

export async function joinFamily(
  context: ServerContext,
  caller: Caller,
  request: JoinRequest,
): Promise<Account> {
  if (caller.membership) throw alreadyInFamily();
  const takeBackTry = await countTry(context, caller.accountId, request.deviceId);
  try {
    const membership = await redeem(context, caller, request);
    await takeBackTry();
    return { ...accountOf(caller), membership, consentPending: false };
  } catch (error) {
    if (!(error instanceof HttpError && error.code === "code_invalid")) await takeBackTry();
    throw error;
  }
}
