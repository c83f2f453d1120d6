import type { IncomingMessage } from "node:http";
import type { Clock } from "./lib/clock";
import type { PrismaClient } from "./generated/prisma/client";
import type { Logger } from "./lib/logger";
import type { Route } from "./lib/route";
import type { LimitRate } from "./middleware/rateLimits";
import type { Families, FamilyHooks } from "./services/families/types";
import type { Settings } from "./settings";

export type SocketTarget = { sessionId: string } | { familyId: string; memberId?: string };

export interface Sockets {
  /** Tells the matching phones why, on every process, and disconnects them. Call after commit. */
  close(target: SocketTarget, reason: string): void;
}

/** What the server hands to the services that are built on it. */
export interface ServerContext {
  settings: Settings;
  prisma: PrismaClient;
  clock: Clock;
  logger: Logger;
  families: Families;
  sockets: Sockets;
  limitRate: LimitRate;
}

/** What the server needs from the accounts service. */
export interface AccountsService {
  routes: Route[];
  familyHooks: FamilyHooks;
  /** Throws the 401 or 410 that a dead session is owed. */
  authenticate(token: string | undefined): Promise<unknown>;
  /** Throws when a request that must be encrypted is not. */
  checkTransport(request: IncomingMessage): void;
  /** True while the local identity provider is on. */
  loopbackOnly: boolean;
  /** The address to open in a browser, given the server's own. */
  link(url: string): string;
  /** Deletes what has expired. Runs at start and every hour, possibly on several processes. */
  sweep(): Promise<void>;
}
