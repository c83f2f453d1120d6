import {
  applyChange,
  applyPatch,
  holdToServerTime,
  pushOf,
  readChange,
  type Change,
  type ChangeResult,
  type FamilyData,
  type Patch,
  type PushMessage,
  type Refusal,
  type SyncRequest,
} from "@family-trail/core";
import type { Logger } from "../../lib/logger";
import type { Departure } from "../families/types";
import { cleanChange, vetChange } from "../photos";

interface BatchRules {
  senderId: string;
  now: number;
  /** Changes that an earlier request applied. */
  repeatedIds: Set<string>;
  logger: Pick<Logger, "error">;
}

/** What one request's changes come to, before any of it is stored. */
export interface Batch {
  data: FamilyData;
  patch: Patch;
  results: ChangeResult[];
  triedIds: string[];
  accepted: Change[];
  pushes: PushMessage[];
}

/** Applies changes in order. Each stands or falls alone. */
export function applyBatch(data: FamilyData, inputs: SyncRequest["changes"], rules: BatchRules) {
  const { senderId, now, repeatedIds, logger } = rules;
  const batch: Batch = { data, patch: {}, results: [], triedIds: [], accepted: [], pushes: [] };
  const appliedIds = new Set(repeatedIds);

  function take(input: unknown): Refusal | undefined {
    const read = readChange(input);
    if (!read.ok) return read.refusal;
    batch.triedIds.push(read.change.id);
    const objection = vetChange(read.change);
    if (objection) return objection;

    const change = holdToServerTime(cleanChange(read.change), now);
    const applied = applyChange(batch.data, change, senderId);
    if (!applied.ok) return applied.refusal;

    batch.data = applyPatch(batch.data, applied.patch);
    batch.patch = applyPatch(batch.patch, applied.patch);
    batch.accepted.push(change);
    appliedIds.add(change.id);
    const push = pushOf(change, applied.patch, senderId);
    // Someone without a sign-in has no device, and finds the cheer in the inbox.
    if (push && batch.data.members[push.toId]?.hasSignIn) batch.pushes.push(push);
    return undefined;
  }

  for (const input of inputs) {
    try {
      const refusal = appliedIds.has(input.id) ? undefined : take(input);
      batch.results.push({ id: input.id, ...(refusal && { refusal }) });
    } catch (error) {
      // A 500 would be retried for ever, and hold up the rest of that phone's queue.
      logger.error({ error }, "a change could not be applied");
      batch.results.push({ id: input.id, refusal: { code: "invalid" } });
    }
  }
  return batch;
}

/** The members that a patch removes or purges, if any. */
export function departureIn(before: FamilyData, patch: Patch, now: number): Departure | undefined {
  const purgedIds = Object.keys(patch.gone ?? {}).filter((id) => before.members[id]);
  const removedIds = Object.values(patch.members ?? {})
    .filter(({ id, removedAt }) => removedAt !== null && before.members[id]?.removedAt === null)
    .map(({ id }) => id);
  if (purgedIds.length + removedIds.length === 0) return undefined;
  return { familyId: before.family.id, removedIds, purgedIds, now };
}
