import type { SyncRequest } from "@family-trail/core";
import { pull } from "./pull";
import { push } from "./push";
import type { Membership, SyncParts } from "./types";

/** `GET /sync` and `POST /sync`, free of HTTP and sessions. A refusal is an `HttpError`. */
export const createSyncService = (parts: SyncParts) => ({
  pull: (member: Membership, since?: string) => pull(parts, member, since),
  push: (sender: Membership, request: SyncRequest) => push(parts, sender, request),
});

export type SyncService = ReturnType<typeof createSyncService>;
