import type { SyncRequest } from "@family-trail/core";
import { StoreBehindCheck, type OwedCheck } from "./owedCheck";
import { pull } from "./pull";
import { push } from "./push";
import type { Membership, SyncParts } from "./types";

/** `GET /sync` and `POST /sync`, free of HTTP and sessions. A refusal is an `HttpError`. */
export const createSyncService = (parts: SyncParts) => ({
  pull: pull.bind(null, parts),
  push(sender: Membership, request: SyncRequest, owedCheck?: OwedCheck) {
    const store = owedCheck ? new StoreBehindCheck(parts.store, owedCheck) : parts.store;
    return push({ ...parts, store }, sender, request);
  },
});

export type SyncService = ReturnType<typeof createSyncService>;
