import { createHttpServer } from "./app";
import { assembleServices } from "./assemble";
import type { ServerContext } from "./context";
import type { Clock } from "./lib/clock";
import { openDatabase } from "./lib/database";
import { chooseHost, drain, listenOn, urlOf } from "./lib/listen";
import { createLogger, type Logger } from "./lib/logger";
import type { Route } from "./lib/route";
import { admitPhones, createSocketServer } from "./realtime/phones";
import { openRelay } from "./realtime/relay";
import { allRoutes } from "./routes";
import { upgradeFamilies } from "./services/families/upgrade";
import { scheduleHousekeeping } from "./services/housekeeping";
import type { SyncService } from "./services/sync";
import type { Settings } from "./settings";

export interface LaunchOptions {
  clock?: Clock;
  logger?: Logger;
}

export interface RunningServer {
  url: string;
  /** What to open in a browser: `url`, with the local sign-in key when there is one. */
  link: string;
  context: ServerContext;
  sync: SyncService;
  routes: Route[];
  /** Runs the hourly chores now. */
  housekeep(): Promise<void>;
  /** Answers the requests under way, then lets go of the port and the database. */
  close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 8000;

/** Starts the whole server. What an operator can put right is thrown as a `LaunchError`. */
export async function launchServer(
  settings: Settings,
  { clock = Date.now, logger = createLogger(settings.LOG_LEVEL) }: LaunchOptions = {},
): Promise<RunningServer> {
  const closers: (() => unknown)[] = [];
  let closing: Promise<void> | undefined;
  async function closeInReverse(): Promise<void> {
    for (const closer of closers.reverse()) await closer();
  }
  const close = () => (closing ??= closeInReverse());

  try {
    const database = await openDatabase(settings, logger);
    closers.push(database.close);
    await upgradeFamilies(database);

    const io = createSocketServer();
    const { relay, endRelay } = await openRelay(io, database, logger);
    closers.push(endRelay);

    const ground = { settings, database, relay, clock, logger };
    const { context, sync, identity } = assembleServices(ground);
    closers.push(admitPhones(io, context));

    const routes = allRoutes(context, sync, identity);
    const http = createHttpServer(context, routes);
    const host = chooseHost(settings.HOST, identity.loopbackOnly);
    io.attach(http);
    const url = urlOf(host, await listenOn(http, settings.PORT, host));
    closers.push(async () => {
      const drained = drain(http, SHUTDOWN_GRACE_MS);
      // Closing the transports, not the sockets, is what makes phones reconnect by themselves.
      io.engine.close();
      await drained;
    });

    const housekeeping = scheduleHousekeeping(context, database, identity);
    closers.push(housekeeping.stop);
    await housekeeping.run();

    const link = identity.linkTo(url);
    return { url, link, context, sync, routes, housekeep: housekeeping.run, close };
  } catch (error) {
    await close();
    throw error;
  }
}
