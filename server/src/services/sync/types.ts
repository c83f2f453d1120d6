import type { FamilyEvent, FamilyEventName } from "@family-trail/core";
import type { Sockets, SocketTarget } from "../../context";
import type { Clock } from "../../lib/clock";
import type { Logger } from "../../lib/logger";
import type { FamilyCache } from "./familyCache";
import type { LockableStore } from "./store";

export interface Membership {
  familyId: string;
  memberId: string;
}

/** The way to a family's connected phones. */
export interface Relay extends Sockets {
  emit(targets: SocketTarget[], name: FamilyEventName, event: FamilyEvent): void;
}

export interface SyncParts<Store = LockableStore> {
  store: Store;
  cache: FamilyCache;
  relay: Relay;
  clock: Clock;
  logger: Pick<Logger, "error">;
}
