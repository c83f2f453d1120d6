import { setImmediate } from "node:timers/promises";
import {
  applyChange,
  applyPatch,
  asReceived,
  LIMITS,
  logOf,
  pushOf,
  readChange,
  readPatch,
  type Change,
  type ChangeResult,
  type FamilyData,
  type Patch,
  type PushMessage,
  type Refusal,
  type SyncRequest,
} from "@family-trail/core";
import { HttpError } from "../../lib/errors";
import type { Logger } from "../../lib/logger";
import { checkPhoto } from "../photos";
import { growthOf, serverTimeOf, type JsonOf } from "./commits";
import type { Snapshot } from "./familyCache";

/** What one request's changes come to, before any of it is saved. */
export interface Batch extends Omit<Snapshot, "head"> {
  patch: Patch;
  results: ChangeResult[];
  accepted: Change[];
  pushes: PushMessage[];
}

interface BatchOptions {
  senderId: string;
  now: number;
  /** Changes that an earlier request applied. */
  appliedIds: string[];
  jsonOf: JsonOf;
  logger: Pick<Logger, "error">;
}

/** After this much work, other requests get a turn. */
const TURN_MS = 20;
/** A phone gives up after 20 s, and a batch may be worked out twice. */
const MOST_BATCH_MS = 8000;

/** A full family can still take things away, and unlock its phones. */
function passesWhenFull(data: FamilyData, change: Change): boolean {
  switch (change.type) {
    case "tick.unset":
      return change.seen.some(({ date, tag }) =>
        logOf(data, change.stepId)
          .ticksOn(date)
          .some((tick) => tick.tag === tag),
      );
    case "member.remove":
    case "member.purge":
      return change.memberId in data.members;
    case "goal.delete":
    case "step.delete":
      return change.deleted;
    case "pin.ask":
    case "pin.answer":
      return true;
    default:
      return false;
  }
}

/** Checks one change and adds it to the batch, or says why not. */
function addChange(
  batch: Batch,
  input: unknown,
  { senderId, now, jsonOf }: BatchOptions,
): Refusal | undefined {
  let read = readChange(input);
  if (read.ok && read.change.type === "photo.set") read = checkPhoto(read.change);
  if (!read.ok) return read.refusal;

  // Stamps that are held back keep their order, even when the clock has not moved.
  const serverTime = serverTimeOf(now, batch.latestStamp + 1);
  const change = asReceived(batch.data, read.change, serverTime);
  const applied = applyChange(batch.data, change, senderId);
  if (!applied.ok) return applied.refusal;

  const { patch } = applied;
  if (readPatch(patch).passedOver) throw new Error("A phone could not read the changed record.");
  const bytes = batch.bytes + growthOf(batch.data, patch, jsonOf);
  if (bytes > Math.max(batch.bytes, LIMITS.familyBytes) && !passesWhenFull(batch.data, change)) {
    return { code: "familyTooLarge" };
  }

  batch.bytes = bytes;
  batch.data = applyPatch(batch.data, patch);
  batch.patch = applyPatch(batch.patch, patch);
  batch.latestStamp = Math.min(serverTime, Math.max(batch.latestStamp, change.at));
  batch.accepted.push(change);
  const push = pushOf(change, patch, senderId);
  // Someone without a sign-in has no device, and finds the cheer in the inbox.
  if (push && batch.data.members[push.toId]?.hasSignIn) batch.pushes.push(push);
  return undefined;
}

/** Applies changes in order. Each stands or falls alone. */
export async function applyBatch(
  { data, bytes, latestStamp }: Snapshot,
  changes: SyncRequest["changes"],
  options: BatchOptions,
): Promise<Batch> {
  const batch: Batch = {
    data,
    bytes,
    latestStamp,
    patch: {},
    results: [],
    accepted: [],
    pushes: [],
  };
  const doneIds = new Set(options.appliedIds);
  const startedAt = performance.now();
  let turnStartedAt = startedAt;

  for (const input of changes) {
    if (batch.results.length > 0 && performance.now() - turnStartedAt > TURN_MS) {
      await setImmediate();
      turnStartedAt = performance.now();
      if (turnStartedAt - startedAt > MOST_BATCH_MS) {
        throw new HttpError(413, "too_large", "These changes take too long. Send fewer at a time.");
      }
    }
    const { id } = input;
    try {
      const refusal = doneIds.has(id) ? undefined : addChange(batch, input, options);
      if (!refusal) doneIds.add(id);
      batch.results.push(refusal ? { id, refusal } : { id });
    } catch (error) {
      // A 500 would be retried for ever, and hold up the rest of that phone's queue.
      options.logger.error({ error }, "a change could not be applied");
      batch.results.push({ id, refusal: { code: "invalid" } });
    }
  }
  return batch;
}
