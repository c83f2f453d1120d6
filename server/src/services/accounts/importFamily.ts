import type { IncomingMessage } from "node:http";
import { setImmediate } from "node:timers/promises";
import { LIMITS, mapValues, TABLES, type FamilyData, type Patch } from "@family-trail/core";
import type { Account } from "@family-trail/core/accounts";
import {
  damagedAt,
  ExportReader,
  ImportProblem,
  MOST_EXPORT_BYTES,
} from "@family-trail/core/export";
import type { ServerContext } from "../../context";
import { HOUR_MS } from "../../lib/clock";
import { HttpError } from "../../lib/errors";
import { readJpeg } from "../photos";
import { alreadyInFamily, consentNeeded, randomId } from "./access";
import { becomeOrganizer } from "./consent";
import { schedulePurge } from "./departures";
import { fileTooLarge, streamExport } from "./exportStream";
import { accountOf, type Caller } from "./sessions";

/** Each holds a whole family in memory. */
const MOST_AT_ONCE = 2;
const importing = new Set<string>();

/** The embedded database serves one commit at a time, so each is kept short. */
const COMMIT_BYTES = 64_000;

async function readFamily(upload: IncomingMessage, memberId: string, now: number) {
  if (Number(upload.headers["content-length"]) > MOST_EXPORT_BYTES) throw fileTooLarge();
  const reader = new ExportReader(now);
  await streamExport(upload, reader);
  const finishing = reader.finish({ memberId, consentId: randomId(), newId: randomId });
  let progress = finishing.next();
  while (!progress.done) progress = await setImmediate(finishing.next());

  const photos = mapValues(progress.value.photos, ({ jpeg, at }) => {
    const picture = readJpeg(jpeg ?? "");
    if (picture && picture.longestSide <= LIMITS.photoPixels) return { jpeg: picture.jpeg, at };
    throw damagedAt("avatars", `not a JPEG of at most ${LIMITS.photoPixels} pixels`);
  });
  return { ...progress.value, photos };
}

function* inSmallPatches(data: FamilyData): Generator<Patch> {
  for (const table of TABLES) {
    let [records, bytes] = [{}, 0];
    for (const [id, record] of Object.entries(data[table])) {
      Object.assign(records, { [id]: record });
      bytes += JSON.stringify(record).length;
      if (bytes < COMMIT_BYTES) continue;
      yield { [table]: records };
      [records, bytes] = [{}, 0];
    }
    if (bytes > 0) yield { [table]: records };
  }
}

/** Nobody can reach the family until the last commit lets the caller in. */
async function store(context: ServerContext, caller: Caller, data: FamilyData): Promise<void> {
  const { families, clock } = context;
  const { family } = data;
  const unfinished = { familyId: family.id, memberId: family.id };
  await families.create(family.id, async (tx) => {
    // If the server stops half-way, the sweep erases what was stored.
    await tx.pendingPurge.create({ data: { ...unfinished, dueAt: new Date(clock() + HOUR_MS) } });
    return { family };
  });
  for (const patch of inSmallPatches(data)) {
    await families.update(family.id, async () => ({ patch, result: null }));
    await setImmediate();
  }
  await families.update(family.id, async (_data, tx) => {
    await tx.pendingPurge.delete({ where: { familyId_memberId: unfinished } });
    await becomeOrganizer(tx, caller.accountId, family);
    for (const { id, removedAt } of Object.values(data.members)) {
      if (removedAt !== null) await schedulePurge(tx, family.id, [id], removedAt);
    }
    return { result: null };
  });
}

/** Starts a family from an export. The caller is its Organizer, and the others rejoin by code. */
export async function importFamily(
  context: ServerContext,
  caller: Caller,
  upload: IncomingMessage,
  memberId: string,
): Promise<Account> {
  if (caller.membership) throw alreadyInFamily();
  if (!caller.consentPending) throw consentNeeded();
  if (importing.has(caller.accountId) || importing.size >= MOST_AT_ONCE) {
    throw new HttpError(429, "rate_limited", "Another import is under way.", 30);
  }
  importing.add(caller.accountId);
  try {
    const data = await readFamily(upload, memberId, context.clock());
    await store(context, caller, data);
    const membership = { familyId: data.family.id, memberId: data.family.organizerId };
    return { ...accountOf(caller), membership, consentPending: false };
  } catch (error) {
    if (!(error instanceof ImportProblem)) throw error;
    throw new HttpError(error.code === "export_too_large" ? 413 : 400, error.code, error.message);
  } finally {
    importing.delete(caller.accountId);
  }
}
