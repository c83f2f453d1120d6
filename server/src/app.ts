import { LIMITS } from "@family-trail/core";
import compression from "compression";
import express, { type Express } from "express";
import type { Logger } from "./lib/logger";
import { mountRoutes, type Route } from "./lib/route";
import { answerFailures, refuseUnknownRoute } from "./middleware/failures";
import { securityHeaders } from "./middleware/securityHeaders";
import { webAppRoutes } from "./routes/webApp";
import type { Settings } from "./settings";

export function buildApp(routes: Route[], settings: Settings, logger: Logger): Express {
  return express()
    .set("trust proxy", settings.TRUSTED_PROXIES)
    .set("etag", false)
    .use(securityHeaders, compression(), express.json({ limit: LIMITS.requestBytes }))
    .use(mountRoutes(routes), webAppRoutes(settings.WEB_DIR))
    .use(refuseUnknownRoute, answerFailures(logger));
}
