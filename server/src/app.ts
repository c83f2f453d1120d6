import { LIMITS } from "@family-trail/core";
import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import type { AccountsService } from "./context";
import type { Logger } from "./lib/logger";
import { mountRoutes, type Route } from "./lib/route";
import { answerFailures, refuseUnknownRoute } from "./middleware/failures";
import { securityHeaders } from "./middleware/securityHeaders";
import { webAppRoutes } from "./routes/webApp";
import type { Settings } from "./settings";

interface AppParts {
  routes: Route[];
  accounts: Pick<AccountsService, "checkTransport">;
  settings: Settings;
  logger: Logger;
}

export function buildApp({ routes, accounts, settings, logger }: AppParts): Express {
  const requireEncryption: RequestHandler = (request, _response, next) => {
    // A load balancer's probe comes from inside, over plain HTTP.
    if (request.path !== "/health") accounts.checkTransport(request);
    next();
  };

  return express()
    .set("trust proxy", settings.TRUSTED_PROXIES)
    .set("etag", false)
    .use(securityHeaders, requireEncryption)
    .use(compression(), express.json({ limit: LIMITS.requestBytes }))
    .use(mountRoutes(routes), webAppRoutes(settings.WEB_DIR))
    .use(refuseUnknownRoute, answerFailures(logger));
}
