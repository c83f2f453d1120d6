import { createServer, type Server } from "node:http";
import compression from "compression";
import express from "express";
import type { ServerContext } from "./context";
import type { Route } from "./lib/route";
import { answerFailures, refuseUnknownRoute } from "./middleware/failures";
import { requireProtocol } from "./middleware/protocol";
import { securityHeaders } from "./middleware/securityHeaders";
import { publicPageRoutes } from "./routes/publicPages";
import { webAppRoutes } from "./routes/webApp";

/** Longer than the usual proxies' idle time-outs, so that they never reuse a closed connection. */
const KEEP_ALIVE_MS = 125_000;

export function createHttpServer(
  { settings, authenticate, logger }: Pick<ServerContext, "settings" | "authenticate" | "logger">,
  routes: Route[],
): Server {
  const app = express()
    .set("trust proxy", settings.TRUSTED_PROXIES)
    .disable("x-powered-by")
    .use(securityHeaders, requireProtocol(settings));
  for (const { method, path, handlers } of routes) app[method](path, handlers(authenticate));
  app.use(
    compression(),
    publicPageRoutes(settings),
    webAppRoutes(settings.WEB_DIR),
    refuseUnknownRoute,
    answerFailures(logger),
  );
  return createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
}
