import type { AccountsService, ServerContext } from "./context";
import type { Clock } from "./lib/clock";
import type { Database } from "./lib/database";
import type { Logger } from "./lib/logger";
import { createRateLimits } from "./middleware/rateLimits";
import { healthRoute } from "./routes/health";
import { syncRoutes } from "./routes/sync";
import { createAccounts } from "./routes/accounts";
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

/** Wires the services and their routes together. Nothing here listens or keeps a timer. */
export async function assembleServices({ settings, database, relay, clock, logger }: Ground) {
  const snapshots = new Snapshots(settings.FAMILY_CACHE_MB);
  const ledger = createSqlLedger(database, (tx, departure) =>
    accounts.familyHooks.membersLeft(tx, departure),
  );
  const context: ServerContext = {
    settings,
    prisma: database.prisma,
    clock,
    logger,
    families: createFamilies(ledger, snapshots, { relay, clock }),
    sockets: relay,
    limitRate: createRateLimits(database.runSql, clock),
  };
  const accounts: AccountsService = await createAccounts(context);
  const sync = createSyncService({
    ledger,
    snapshots,
    relay,
    clock,
    logger,
    requestsPerMinute: settings.SYNC_REQUESTS_PER_MINUTE,
    authenticate: (token) => accounts.authenticate(token),
    screening: accounts.familyHooks,
  });
  const routes = [...syncRoutes(sync), healthRoute(database.runSql), ...accounts.routes];
  return { context, accounts, sync, routes };
}
