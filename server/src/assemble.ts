import type { ServerContext } from "./context";
import type { Clock } from "./lib/clock";
import type { Database } from "./lib/database";
import type { Logger } from "./lib/logger";
import { createRateLimits } from "./middleware/rateLimits";
import { createAuthenticator } from "./services/accounts/authenticator";
import { createIdentity } from "./services/accounts/identity";
import { createFamilies } from "./services/families";
import { createSyncService } from "./services/sync";
import { FamilyCache } from "./services/sync/familyCache";
import { createSqlStore } from "./services/sync/sqlStore";
import type { Relay } from "./services/sync/types";
import type { Settings } from "./settings";

interface ServerParts {
  settings: Settings;
  database: Database;
  relay: Relay;
  clock: Clock;
  logger: Logger;
}

/** Wires the services together. Nothing here listens or keeps a timer. */
export function assembleServices({ settings, database, relay, clock, logger }: ServerParts) {
  const cache = new FamilyCache(settings.FAMILY_CACHE_MB);
  const syncParts = { store: createSqlStore(database), cache, relay, clock, logger };
  const context: ServerContext = {
    settings,
    prisma: database.prisma,
    probeDatabase: database.probe,
    clock,
    logger,
    families: createFamilies(syncParts),
    sockets: relay,
    authenticate: createAuthenticator(database, clock, settings.SYNC_REQUESTS_PER_MINUTE),
    limitRate: createRateLimits(database.runSql, clock),
  };
  return { context, sync: createSyncService(syncParts), identity: createIdentity(context) };
}
