import { pull } from "./pull";
import { push } from "./push";
import type { SyncParts } from "./types";

/** `GET /sync` and `POST /sync`, free of HTTP and sessions. A refusal is an `HttpError`. */
export const createSyncService = (parts: SyncParts) => ({
  pull: pull.bind(null, parts),
  push: push.bind(null, parts),
});

export type SyncService = ReturnType<typeof createSyncService>;
