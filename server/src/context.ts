import type { Clock } from "./lib/clock";
import type { PrismaClient } from "./generated/prisma/client";
import type { Logger } from "./lib/logger";
import type { LimitRate } from "./middleware/rateLimits";
import type { Authenticate } from "./services/accounts/authenticator";
import type { Families } from "./services/families/types";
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
  probeDatabase(): Promise<void>;
  clock: Clock;
  logger: Logger;
  families: Families;
  sockets: Sockets;
  authenticate: Authenticate;
  limitRate: LimitRate;
}
