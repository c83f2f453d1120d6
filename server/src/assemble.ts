import type { ServerContext } from "./context";
import type { Clock } from "./lib/clock";
import type { Database } from "./lib/database";
import type { Logger } from "./lib/logger";
import { createRateLimits } from "./middleware/rateLimits";
import { createIdentity } from "./services/accounts/identity";
import { authenticate } from "./services/accounts/sessions";
import { createFamilies } from "./services/families";
import { createSyncService } from "./services/sync";
import type { Relay } from "./services/sync/announce";
import { Snapshots } from "./services/sync/snapshots";
import { createSqlLedger } from "./services/sync/sqlLedger";
import type { Settings } from "./settings";

interface Ground {
  settings: Settings;
  database: Database;
  relay: Relay;
  clock: Clock;
  logger: Logger;
}

/** Wires the services together. Nothing here listens or keeps a timer. */
export function assembleServices({ settings, database, relay, clock, logger }: Ground) {
  const snapshots = new Snapshots(settings.FAMILY_CACHE_MB);
  const ledger = createSqlLedger(database);
  const context: ServerContext = {
    settings,
    prisma: database.prisma,
    clock,
    logger,
    families: createFamilies(ledger, snapshots, { relay, clock }),
    sockets: relay,
    limitRate: createRateLimits(database.runSql, clock),
  };
  const sync = createSyncService({
    ledger,
    snapshots,
    relay,
    clock,
    logger,
    requestsPerMinute: settings.SYNC_REQUESTS_PER_MINUTE,
    authenticate: (token) => authenticate(context, token),
  });
  return { context, sync, identity: createIdentity(context) };
}
